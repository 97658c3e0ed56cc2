// People start treatments at their worst, and bad spells end by themselves. So the weeks after a step are held
// against the calm weeks before it, and never against the spell.
import { meanOf, sumOf } from '../../figures/finding';
import type { Daily } from './measures';

const LEAST_DAYS_A_WEEK = 3;

/** A week within this many of its errors of the calmer ones belongs with them. */
const ALIKE = 2.8;

/** A shift must be this share of the lower level. */
const LEAST_SHARE = 0.25;

/** And this many of its errors: more after a short history, and for a lesser sign, of which there are many. */
const leastErrors = (weeksBefore: number, isMain: boolean) => 1.68 + 2.5 / weeksBefore + (isMain ? 0 : 1.2);

const known = (days: Daily) => days.filter((value) => value !== null);
const mean = (values: number[]) => meanOf(values) ?? 0;

/** Counted from the step, on either side. */
const weeksOf = (days: Daily): number[][] =>
  Array.from({ length: Math.ceil(days.length / 7) }, (_, week) => known(days.slice(7 * week, 7 * week + 7))).filter(
    ({ length }) => length >= LEAST_DAYS_A_WEEK,
  );

/** How far a week's mean strays by chance, from the scatter within these weeks. */
function weekError(weeks: number[][]): number {
  const squares = sumOf(weeks, (week) => sumOf(week, (value) => (value - mean(week)) ** 2));
  const days = sumOf(weeks, ({ length }) => length);
  return Math.sqrt(squares / (days - weeks.length) / (days / weeks.length));
}

const levelOf = (weeks: number[][]) => mean(weeks.map(mean));

/** The calmest weeks, up to the first that stands out from those below it. */
function calmAmong(weeks: number[][], error: number): number[][] {
  const sorted = [...weeks].sort((a, b) => mean(a) - mean(b));
  const standsOut = (week: number[], place: number) =>
    place > 0 && mean(week) > levelOf(sorted.slice(0, place)) + ALIKE * error + 1e-9;
  return sorted.slice(0, sorted.some(standsOut) ? sorted.findIndex(standsOut) : undefined);
}

/** Takes burdens in time order. Null is no more than the usual ups and downs. */
export function shiftOf(daysBefore: Daily, daysAfter: Daily, isMain: boolean): 'better' | 'worse' | null {
  const [before, after] = [weeksOf([...daysBefore].reverse()), weeksOf(daysAfter)];
  if (!before.length || after.length < 2) return null;
  function isAbove(high: number[][], low: number[][], errors: number): boolean {
    const error = weekError([...high, ...low]) * Math.sqrt(1 / high.length + 1 / low.length);
    const least = Math.max(errors * error, LEAST_SHARE * levelOf(low), 1e-9);
    return levelOf(high) - levelOf(low) > least;
  }
  const calm = calmAmong(before, weekError([...before, ...after]));
  if (isAbove(calm, after, leastErrors(before.length, isMain))) return 'better';
  // A flare can come by chance, so this takes more, and every week after must be worse than any before.
  const isAlwaysWorse = Math.min(...after.map(mean)) > Math.max(...before.map(mean));
  return isAlwaysWorse && isAbove(after, before, leastErrors(before.length, false)) ? 'worse' : null;
}
