import { daysToRemind } from '@gut-diary/core/diary/treatments';
import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { scheduleDueDays } from '@/platform/reminder';
import { onForeground, useToday } from '@/state/clock';
import { useIsSample, useProfile } from '@/state/diary';

/** Keeps the system's reminders in step with the due days. Each return sets them anew, in case one was dropped. */
export function DueReminders() {
  const isSample = useIsSample();
  const days = daysToRemind(useProfile().medicines, useToday()).join();

  useEffect(() => {
    if (isSample) return;
    // It may show on a locked screen, so it says nothing of health.
    const words = { title: t`Reminder`, body: t`Something that you planned is due today.` };
    const schedule = () => void scheduleDueDays(days ? days.split(',') : [], words).catch(() => undefined);
    schedule();
    return onForeground(schedule);
  }, [days, isSample]);

  return null;
}
