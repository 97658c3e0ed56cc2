import { clockText, localMoment, type Moment } from '@gut-diary/core/time/moment';
import { isTooLate, momentOf, withClock, type When } from '@gut-diary/core/time/when';
import { whenText } from '@/text/when';
import { Choice } from './Chip';
import { DateField } from './DateField';
import { Columns, Stack } from './Stack';
import { ErrorText } from './Text';

const OPTIONS = [
  { value: 0, label: whenText.now },
  { value: 15, label: whenText.quarterHour },
  { value: 60, label: whenText.hour },
  { value: 'other', label: whenText.other, spokenLabel: whenText.otherSpoken },
] as const;

interface Props<Value> {
  value: Value;
  now: number;
  onChange: (value: Value) => void;
}

export function WhenPicker({ value, now, onChange }: Props<When>) {
  const isRelative = 'minutesAgo' in value;
  return (
    <Stack gap="s">
      <Choice<number | 'other'>
        label={whenText.label}
        options={OPTIONS}
        value={isRelative ? value.minutesAgo : 'other'}
        onChange={(choice) => onChange(choice === 'other' ? momentOf(value, Date.now()) : { minutesAgo: choice })}
        fill
      />
      {!isRelative && <MomentFields value={value} now={now} onChange={onChange} />}
    </Stack>
  );
}

export function MomentFields({ value, now, onChange }: Props<Moment>) {
  const [date = '', time = ''] = clockText(value).split('T');
  const today = clockText(localMoment(now)).slice(0, 10);
  return (
    <Stack gap="xs">
      <Columns>
        <DateField
          mode="date"
          label={whenText.date}
          value={date}
          latest={date > today ? date : today}
          onChange={(next) => onChange(withClock(value, `${next}T${time}`))}
        />
        <DateField
          mode="time"
          label={whenText.time}
          value={time}
          onChange={(next) => onChange(withClock(value, `${date}T${next}`))}
        />
      </Columns>
      {isTooLate(value, now) && <ErrorText>{whenText.future}</ErrorText>}
    </Stack>
  );
}
