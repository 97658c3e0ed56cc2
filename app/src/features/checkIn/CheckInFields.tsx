import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { Labelled } from '@/ui/Card';
import { Chip, Choice } from '@/ui/Chip';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Props {
  checkIn: CheckIn;
  hasStools: boolean;
  onChange: (change: Partial<CheckIn>) => void;
}

export function CheckInFields({ checkIn, hasStools, onChange }: Props) {
  const pains = Array.from({ length: 11 }, (_, pain) => ({
    value: pain,
    label: formatNumber(pain),
    spokenLabel: t`Pain ${pain} of 10`,
  }));
  const severities = [
    t({ message: 'None', context: 'symptom' }),
    t({ message: 'Mild', context: 'symptom' }),
    t({ message: 'Moderate', context: 'symptom' }),
    t({ message: 'Severe', context: 'symptom' }),
  ].map((label, value) => ({ value, label }));

  const question = <Key extends 'pain' | 'bloating' | 'nausea' | 'leftOut'>(
    key: Key,
    label: string,
    options: { value: NonNullable<CheckIn[Key]>; label: string }[],
  ) => (
    <Labelled label={label}>
      <Choice
        fill={key !== 'pain'}
        label={label}
        options={options}
        value={checkIn[key] ?? null}
        onChange={(value) => onChange({ [key]: value })}
        onClear={() => onChange({ [key]: null })}
      />
    </Labelled>
  );

  return (
    <>
      <Text variant="small" color="muted">
        {t`All of this is optional. Tap an answer again to clear it.`}
      </Text>
      <Inline wrap>
        {!hasStools && (
          <Chip
            label={t`No bowel movement`}
            checked={checkIn.noStool}
            onPress={() => onChange({ noStool: !checkIn.noStool })}
          />
        )}
        <Chip
          label={t({ message: 'Period', context: 'menstruation' })}
          checked={checkIn.period}
          onPress={() => onChange({ period: !checkIn.period })}
        />
      </Inline>
      {question('pain', t`Worst pain, 0 (none) to 10 (worst imaginable)`, pains)}
      {question('bloating', t`Bloating`, severities)}
      {question('nausea', t`Nausea`, severities)}
      {question('leftOut', t`Leave this day out of the trigger analysis`, [
        { value: 'illness', label: t`Illness` },
        { value: 'travel', label: t`Travel` },
        { value: 'other', label: t`Other reason` },
      ])}
    </>
  );
}
