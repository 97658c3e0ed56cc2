import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import { nextDueDay } from '@gut-diary/core/diary/treatments';
import { intervalText } from '@gut-diary/core/figures/messages';
import { formatDate, formatDates } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';

function datesOf({ startDay, stopDay }: Medicine): string | null {
  if (!startDay) return null;
  const from = formatDate(startDay);
  return stopDay ? formatDates({ from: startDay, to: stopDay }) : t({ message: `from ${from}`, comment: 'A date' });
}

/** 300 mg, every 8 weeks, next on 6 Jan 2027 */
export function courseText(course: Medicine, today: Day): string {
  const isDaily = course.everyDays === 1;
  const due = isDaily ? null : nextDueDay(course, today);
  const date = due && formatDate(due);
  return [course.dose, !isDaily && intervalText(course.everyDays), date ? t`next on ${date}` : datesOf(course)]
    .filter(Boolean)
    .join(', ');
}
