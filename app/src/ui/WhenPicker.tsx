import { formatDay, formatHour, formatTime } from '@gut-diary/core/text/format';
import { dayOf, type Day } from '@gut-diary/core/time/day';
import { localMoment, type Moment } from '@gut-diary/core/time/moment';
import { clockOn, timeText, withClock, type When } from '@gut-diary/core/time/when';
import { t } from '@lingui/core/macro';
import { futureText } from '@/text/when';
import { Choice } from './Chip';
import { DateField } from './DateField';
import { Columns, Stack } from './Stack';
import { ErrorText, Text } from './Text';

interface Props<Value> {
  moment: Moment;
  now: number;
  isFuture: boolean;
  dayStartHour: number;
  /** On a day's page the date is a day of the diary, which every time stays within. Elsewhere it is the calendar's. */
  onPage: boolean;
  onChange: (value: Value) => void;
}

/** Takes the `picker` of `useWhen`. */
export function WhenPicker({ value, ...props }: Props<When> & { value: When }) {
  const isRelative = 'minutesAgo' in value;
  return (
    <Stack gap="s">
      <Choice<number | 'other'>
        label={t`When`}
        options={[
          { value: 0, label: t`Now` },
          { value: 15, label: t`15 min ago` },
          { value: 60, label: t`1 h ago` },
          { value: 'other', label: t({ message: 'Other', context: 'time' }), spokenLabel: t`Other date and time` },
        ]}
        value={isRelative ? value.minutesAgo : 'other'}
        onChange={(choice) => props.onChange(choice === 'other' ? props.moment : { minutesAgo: choice })}
        fill
      />
      {!isRelative && <MomentFields {...props} />}
    </Stack>
  );
}

export function MomentFields({ moment, now, isFuture, dayStartHour, onPage, onChange }: Props<Moment>) {
  const startHour = onPage ? dayStartHour : 0;
  const [date, today] = [dayOf(moment, startHour), dayOf(localMoment(now), startHour)];
  const choose = (day: Day, time: string) => onChange(withClock(moment, clockOn(day, time, startHour)));
  return (
    <Stack gap="xs">
      <Columns>
        <DateField
          mode="date"
          label={t`Date`}
          value={date}
          latest={date > today ? date : today}
          onChange={(day) => choose(day, timeText(moment))}
        />
        <DateField mode="time" label={t`Time`} value={timeText(moment)} onChange={(time) => choose(date, time)} />
      </Columns>
      <NightNote moment={moment} dayStartHour={dayStartHour} />
      {isFuture && <ErrorText>{futureText()}</ErrorText>}
    </Stack>
  );
}

function NightNote({ moment, dayStartHour }: { moment: Moment; dayStartHour: number }) {
  const [date, day] = [formatDay(dayOf(moment, 0)), formatDay(dayOf(moment, dayStartHour))];
  const [time, start] = [formatTime(moment), formatHour(dayStartHour)];
  if (date === day) return null;
  return (
    <Text variant="small" color="muted">
      {t`${time} on ${date} counts as ${day}: days start at ${start}.`}
    </Text>
  );
}
