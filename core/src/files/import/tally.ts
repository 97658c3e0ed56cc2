import { partsOf, type Job } from '../../job';
import { dayFromNumber, dayNumber, dayNumberOf, type DayRange } from '../../time/day';
import type { Entry } from './reading';

const STEP_ENTRIES = 1000;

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
  /** From the first day with an entry to the last, or null without one. */
  span: DayRange | null;
}

export function* tally(entries: readonly Entry[], dayStartHour: number): Job<Tally> {
  const counts = { bowel: 0, gas: 0, doses: 0, checkIns: 0, other: 0 };
  const mealTimes = new Set<number>();
  let [first, last] = [Infinity, -Infinity];
  for (const [part, progress] of partsOf(entries, STEP_ENTRIES)) {
    yield progress;
    for (const entry of part) {
      const record = entry[0];
      if (record.type === 'consumption') mealTimes.add(record.at);
      else if (record.type === 'event') counts[record.kind]++;
      else counts[record.type === 'dose' ? 'doses' : record.type === 'checkIn' ? 'checkIns' : 'other']++;
      if (!('at' in record) && record.type !== 'checkIn') continue;
      const day = 'at' in record ? dayNumberOf(record, dayStartHour) : dayNumber(record.day);
      if (day < first) first = day;
      if (day > last) last = day;
    }
  }
  const meals = mealTimes.size;
  const total = Object.values(counts).reduce((sum, count) => sum + count, meals);
  return {
    ...counts,
    meals,
    total,
    span: first > last ? null : { from: dayFromNumber(first), to: dayFromNumber(last) },
  };
}
