import { blankCheckIn, checkInId, saysSomething, type CheckIn } from '../records/checkIn';
import { dayLogs, isConfirmedEmpty, isLogged } from '../days';
import type { DiarySlice } from '../slice';
import type { Writer } from '../store/writer';
import { addDays, daysIn, lastDays, type Day, type DayRange } from '../../time/day';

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

/** A check-in with nothing in it is not kept. One that came from an import is the user's own from here on. */
export async function saveCheckIn(writer: Writer, checkIn: CheckIn): Promise<void> {
  if (saysSomething(checkIn) || checkIn.leftOut) await writer.put([{ ...checkIn, importId: undefined }]);
  else await writer.remove([checkIn.id]);
}

/** Confirms that these days had no bowel movement, or takes that back. The rest of each check-in stays. */
export async function markEmpty(writer: Writer, days: readonly Day[], noStool: boolean): Promise<void> {
  for (const day of days) {
    const stored = await writer.record('checkIn', checkInId(day));
    await saveCheckIn(writer, { ...(stored ?? blankCheckIn(day)), noStool });
  }
}
