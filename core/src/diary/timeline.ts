// A day told as meals, each with what followed it.
import type { Day } from '../time/day';
import { MINUTE_MS } from '../time/moment';
import { dayLogs, emptyDayLog, type DayLog } from './days';
import type { Consumption } from './records/consumption';
import type { Meal } from './records/meal';
import type { TimedRecord } from './records/types';
import type { DiarySlice } from './slice';

export const logOn = (slice: DiarySlice, day: Day): DayLog =>
  dayLogs(slice).find((log) => log.day === day) ?? emptyDayLog(day, slice.periods);

export type Eaten = Consumption | Meal;

export const isEaten = (record: TimedRecord): record is Eaten =>
  record.type === 'consumption' || record.type === 'meal';

export const isUntimed = (record: TimedRecord): boolean => 'untimed' in record && record.untimed;

/** Foods this close to the first, with nothing between them, are one sitting. */
const SITTING_MS = 30 * MINUTE_MS;

export interface Stretch {
  /** Empty for what came before the day's first meal, and for entries with no time, which follow no meal. */
  eaten: Eaten[];
  after: TimedRecord[];
}

/** Takes a day's records in time order. */
export function stretchesOf(timed: readonly TimedRecord[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const record of timed.filter((record) => !isUntimed(record))) {
    const last = stretches.at(-1);
    if (!isEaten(record)) {
      if (last) last.after.push(record);
      else stretches.push({ eaten: [], after: [record] });
    } else if (last?.eaten[0] && !last.after.length && record.at - last.eaten[0].at <= SITTING_MS)
      last.eaten.push(record);
    else stretches.push({ eaten: [record], after: [] });
  }
  const untimed = timed.filter(isUntimed);
  return untimed.length ? [...stretches, { eaten: [], after: untimed }] : stretches;
}

/** The milliseconds from a food to what came after it, or null where either time is a guess. */
export function timeBetween(eaten: TimedRecord | undefined, later: TimedRecord): number | null {
  const isGuess = !eaten || ('approximate' in eaten && eaten.approximate) || isUntimed(later);
  return isGuess || later.at - eaten.at < MINUTE_MS ? null : later.at - eaten.at;
}
