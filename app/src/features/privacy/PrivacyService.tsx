import { useEffect } from 'react';
import { scheduleReminder } from '@/platform/reminder';
import { onForeground } from '@/state/clock';
import { useReminderTime } from './preferences';
import { reminderWords } from './reminderWords';

/** Keeps the system's reminder in step with the choice. Each return sets it anew, in case it failed or was dropped. */
export function PrivacyService() {
  const time = useReminderTime().data;

  useEffect(() => {
    if (time === undefined) return;
    const reminder = time === null ? null : { time, ...reminderWords() };
    const schedule = () => void scheduleReminder(reminder).catch(() => undefined);
    schedule();
    return onForeground(schedule);
  }, [time]);

  return null;
}
