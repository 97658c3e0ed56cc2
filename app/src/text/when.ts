import { formatDate, formatDay } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';

/** With its year, unless that is today's. */
export const shortDay = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4) ? formatDay(day) : formatDate(day);

/** The day comes first, since a phone cuts a long toast short. */
export function savedText(what: string, elsewhere?: { day: Day; today: Day }): string {
  if (!elsewhere) return t`Saved: ${what}`;
  const day = shortDay(elsewhere.day, elsewhere.today);
  return t`Saved to ${day}: ${what}`;
}

export const futureText = (): string => t`That time is in the future. Choose an earlier one.`;
