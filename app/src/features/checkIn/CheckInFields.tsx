import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { NOTE_LIMIT } from '@gut-diary/core/diary/edits/logEvent';
import { checkInText as text } from '@/text/checkIn';
import { formatNumber } from '@/text/format';
import { Labelled } from '@/ui/Card';
import { Chip, Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const PAIN = Array.from({ length: 11 }, (_, value) => ({
  value,
  label: formatNumber(value),
  spokenLabel: text.painLevel(value),
}));
const SEVERITIES = text.severities.map((label, value) => ({ value, label }));
const REASONS = (['illness', 'travel', 'other'] as const).map((value) => ({ value, label: text.reasons[value] }));

interface Props {
  checkIn: CheckIn;
  hasStools: boolean;
  onChange: (change: Partial<CheckIn>) => void;
}

export function CheckInFields({ checkIn, hasStools, onChange }: Props) {
  const question = <Key extends 'pain' | 'bloating' | 'nausea' | 'leftOut'>(
    key: Key,
    options: { value: NonNullable<CheckIn[Key]>; label: string }[],
  ) => (
    <Labelled label={text[key]}>
      <Choice
        fill={key !== 'pain'}
        label={text[key]}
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
        {text.intro}
      </Text>
      <Inline wrap>
        {!hasStools && (
          <Chip
            label={text.noStool}
            checked={checkIn.noStool}
            onPress={() => onChange({ noStool: !checkIn.noStool })}
          />
        )}
        <Chip label={text.period} checked={checkIn.period} onPress={() => onChange({ period: !checkIn.period })} />
      </Inline>
      {question('pain', PAIN)}
      {question('bloating', SEVERITIES)}
      {question('nausea', SEVERITIES)}
      {question('leftOut', REASONS)}
      <Field
        label={text.note}
        value={checkIn.note}
        // A longer note from a file is never cut.
        maxLength={Math.max(NOTE_LIMIT, checkIn.note.length)}
        multiline
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
