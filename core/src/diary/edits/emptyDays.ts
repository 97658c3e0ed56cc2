import { dayLogs, isConfirmedEmpty, isLogged } from '../days';
import type { DiarySlice } from '../slice';
import type { Writer } from '../store/writer';
import { addDays, daysIn, lastDays, type Day, type DayRange } from '../../time/day';
import { answerCheckIn } from './checkIn';

/** A local key: the last day that the user chose not to confirm. */
export const DECLINED_KEY = 'emptyDays.1';

/** Further back, nobody remembers. */
const DAYS_ASKED = 3;

export const emptyDaysRange = (today: Day): DayRange => lastDays(7, addDays(today, -1));

/** Recent days with no stool and no word on it, once the diary was in use. Takes the slice for `emptyDaysRange`. */
export function daysToConfirm(slice: DiarySlice, declinedUpTo: Day | null): Day[] {
  const logs = dayLogs(slice);
  const firstLogged = logs.find(isLogged)?.day;
  if (!firstLogged) return [];
  const settled = new Set(logs.filter((log) => log.stools.length || isConfirmedEmpty(log)).map(({ day }) => day));
  return daysIn(lastDays(DAYS_ASKED, slice.range.to)).filter(
    (day) => day > firstLogged && day > (declinedUpTo ?? '') && !settled.has(day),
  );
}

/** Confirms that these days had no bowel movement, or takes that back. The rest of each check-in stays. */
export async function markEmpty(writer: Writer, days: readonly Day[], noStool: boolean): Promise<void> {
  for (const day of days) await answerCheckIn(writer, day, { noStool });
}
