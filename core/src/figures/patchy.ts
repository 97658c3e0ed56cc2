import { areMostKnown } from '../diary/days';
import { dayCount, type Day } from '../time/day';
import type { Summary } from './summary';

/** Someone who goes this often on known days will hardly have had none on the others. */
const SURELY_DAILY = 1.5;

/**
 * The days not known, where they are so many that the stools a day may be too high. Else 0.
 * Days before the diary `began` are not missing from it.
 */
export function daysInDoubt({ range, days, stools }: Summary, began: Day = range.from): number {
  const all = dayCount({ from: began > range.from ? began : range.from, to: range.to });
  const isInDoubt = stools.perDay !== null && stools.perDay < SURELY_DAILY && !areMostKnown(days.forRates, all);
  return isInDoubt ? all - days.forRates : 0;
}
