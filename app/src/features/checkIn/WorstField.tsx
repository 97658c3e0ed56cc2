import { gradeName, gradeOf, GRADES, strengthText } from '@gut-diary/core/diary/strength';
import { symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { formatNumber } from '@gut-diary/core/text/format';
import type { Worst } from '@gut-diary/core/diary/worst';
import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

export const ASKED = ['pain', 'bloating', 'nausea'] as const;

interface Props {
  name: (typeof ASKED)[number];
  /** What the day's entries say already. The answer can only be worse. */
  logged: Worst | undefined;
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Pain is asked from 0 to 10, as clinics ask it, and the others in words. */
export function WorstField({ name, logged, value, onChange }: Props) {
  const isPain = name === 'pain';
  const label = isPain ? t`Worst pain, 0 (none) to 10 (worst imaginable)` : symptomLabel(name);
  const options = isPain
    ? Array.from({ length: 11 }, (_, pain) => ({ label: formatNumber(pain), spokenLabel: t`Pain ${pain} of 10` }))
    : ([0, ...GRADES] as const).map((grade) => ({ label: gradeName(grade) }));
  const given = logged?.strength ? (isPain ? logged.strength : gradeOf(logged.strength)) : null;
  const least = given ?? (logged ? 1 : 0);
  const shown = value !== null && value >= least ? value : given;
  const strength = logged && strengthText(logged.strength);
  return (
    <Labelled label={label}>
      <ChipGroup role="radiogroup" label={label}>
        {options.map((option, level) => (
          <Chip
            key={level}
            {...option}
            role="radio"
            accessibilityHint={label}
            checked={level === shown}
            disabled={level < least}
            onPress={() => onChange(level === shown || level === given ? null : level)}
            style={isPain ? styles.number : styles.word}
          />
        ))}
      </ChipGroup>
      {strength && (
        <Text variant="small" color="muted">
          {t`Already logged: ${strength}.`}
        </Text>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, flexBasis: '14%' },
  word: { flexGrow: 1, paddingHorizontal: space.s },
});
