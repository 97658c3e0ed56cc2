import { LONGEST_INTERVAL, type Medicine } from '@gut-diary/core/diary/records/medicine';
import { nextDueDay } from '@gut-diary/core/diary/treatments';
import { daysText } from '@gut-diary/core/figures/messages';
import type { Day } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { askToRemind } from '@/platform/reminder';
import { showErrorToast } from '@/platform/toast';
import { Labelled } from '@/ui/Card';
import { Chip, Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { List, SwitchRow } from '@/ui/List';
import { Columns } from '@/ui/Stack';
import { Stepper } from '@/ui/Stepper';

interface Props {
  medicine: Medicine;
  today: Day;
  onChange: (fields: Partial<Medicine>) => void;
}

/** For a dose every so many days or weeks. */
export function Interval({ medicine, today, onChange }: Props) {
  const { everyDays, remind } = medicine;
  const [unit, setUnit] = useState(everyDays % 7 ? 1 : 7);
  const label = t({ message: 'Every', comment: 'Before a number of days or weeks' });
  const due = nextDueDay(medicine, today);

  async function setRemind(on: boolean) {
    if (on && !(await askToRemind())) showErrorToast(t`Allow notifications for Gut Diary in your phone’s settings.`);
    else onChange({ remind: on });
  }

  return (
    <>
      <Labelled label={label}>
        <Columns>
          <Stepper
            label={t`the time between doses`}
            value={everyDays / unit}
            min={unit === 1 ? 2 : 1}
            max={LONGEST_INTERVAL / unit}
            format={(count) => (unit === 1 ? daysText(count) : plural(count, { one: '# week', other: '# weeks' }))}
            onChange={(count) => onChange({ everyDays: count * unit })}
          />
          <Choice
            fill
            label={label}
            options={[
              { value: 1, label: t`Days` },
              { value: 7, label: t`Weeks` },
            ]}
            value={unit}
            onChange={(chosen) => {
              setUnit(chosen);
              onChange({ everyDays: Math.min(LONGEST_INTERVAL, Math.max(2, (everyDays / unit) * chosen)) });
            }}
          />
        </Columns>
      </Labelled>
      {due && <DateField label={t`Next dose`} mode="date" value={due} onChange={(dueFrom) => onChange({ dueFrom })} />}
      {process.env.EXPO_OS !== 'web' && (
        <List>
          <SwitchRow
            title={t`Remind me on the day`}
            detail={t`At 9 in the morning, without naming it`}
            on={remind}
            onChange={setRemind}
          />
        </List>
      )}
    </>
  );
}

export function LastDay({ medicine: { startDay, stopDay }, today, onChange }: Props) {
  return (
    <>
      <Chip
        label={t`Has a stop date`}
        checked={stopDay !== null}
        onPress={() => onChange({ stopDay: stopDay ? null : startDay && startDay > today ? startDay : today })}
        style={{ alignSelf: 'flex-start' }}
      />
      {stopDay !== null && (
        <DateField label={t`Last day`} mode="date" value={stopDay} onChange={(day) => onChange({ stopDay: day })} />
      )}
    </>
  );
}
