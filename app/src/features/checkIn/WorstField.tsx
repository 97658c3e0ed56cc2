import { symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { gradeName, gradeOf, GRADES, strengthText } from '@gut-diary/core/diary/strength';
import type { Worst } from '@gut-diary/core/diary/worst';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { Text } from '@/ui/Text';

export const ASKED = ['pain', 'bloating', 'nausea'] as const;

interface Props {
  name: (typeof ASKED)[number];
  /** What the day's entries say already. The answer can only be worse. */
  logged: Worst | undefined;
  value: number | null;
  onChange: (value: number | null) => void;
}

interface ScaleProps {
  label: string;
  least: number;
  value: number | null;
  onChange: (level: number) => void;
}

/** Pain is asked from 0 to 10, as clinics ask it, and the others in words. */
export function WorstField({ name, logged, value, onChange }: Props) {
  const isPain = name === 'pain';
  const label = isPain ? t`Worst pain, 0 (none) to 10 (worst imaginable)` : symptomLabel(name);
  const given = logged?.strength ? (isPain ? logged.strength : gradeOf(logged.strength)) : null;
  const least = given ?? (logged ? 1 : 0);
  const shown = value !== null && value >= least ? value : given;
  const strength = logged && strengthText(logged.strength);
  const Scale = isPain ? Numbers : Words;
  return (
    <Labelled label={label}>
      <Scale
        label={label}
        least={least}
        value={shown}
        onChange={(level) => onChange(level === shown || level === given ? null : level)}
      />
      {strength && (
        <Text variant="small" color="muted">
          {logged.strength ? t`Already logged: ${strength}.` : t`Already logged, with no strength.`}
        </Text>
      )}
    </Labelled>
  );
}

function Words({ least, ...props }: ScaleProps) {
  const options = ([0, ...GRADES] as const).slice(least).map((value) => ({ value, label: gradeName(value) }));
  return <Choice<number> fill options={options} {...props} />;
}

const Numbers = ({ label, least, value, onChange }: ScaleProps) => (
  <ChipGroup role="radiogroup" label={label}>
    {Array.from({ length: 11 }, (_, pain) => (
      <Chip
        key={pain}
        role="radio"
        label={formatNumber(pain)}
        spokenLabel={t`Pain ${pain} of 10`}
        accessibilityHint={label}
        checked={pain === value}
        disabled={pain < least}
        onPress={() => onChange(pain)}
        style={{ flexGrow: 1, flexBasis: '14%' }}
      />
    ))}
  </ChipGroup>
);
