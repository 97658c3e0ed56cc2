import type { DiaryRecord } from '../diary/records';
import { dayFromNumber, dayNumber, dayNumberOf, type DayRange } from '../time/day';
import type { Entry } from './reading';

export interface Tally {
  bowel: number;
  gas: number;
  /** Foods that share a time are one meal. */
  meals: number;
  doses: number;
  checkIns: number;
  /** Chips, medicines, food tests and settings. */
  other: number;
  total: number;
}

export function tally(entries: readonly Entry[]): Tally {
  const counts = { bowel: 0, gas: 0, doses: 0, checkIns: 0, other: 0 };
  const mealTimes = new Set<number>();
  for (const entry of entries) {
    const record = entry[0];
    if (record.type === 'consumption') mealTimes.add(record.at);
    else if (record.type === 'event') counts[record.kind]++;
    else counts[record.type === 'dose' ? 'doses' : record.type === 'checkIn' ? 'checkIns' : 'other']++;
  }
  const meals = mealTimes.size;
  return { ...counts, meals, total: Object.values(counts).reduce((sum, count) => sum + count, meals) };
}

/** From the first day with an entry to the last, or null without one. */
export function spanOf(records: readonly DiaryRecord[], dayStartHour: number): DayRange | null {
  let [first, last] = [Infinity, -Infinity];
  for (const record of records) {
    if (!('at' in record) && record.type !== 'checkIn') continue;
    const day = 'at' in record ? dayNumberOf(record, dayStartHour) : dayNumber(record.day);
    if (day < first) first = day;
    if (day > last) last = day;
  }
  return first > last ? null : { from: dayFromNumber(first), to: dayFromNumber(last) };
}
