import { areMostKnown, countsForRates, isConfirmedEmpty, isLogged, type DayLog } from '../diary/days';
import type { FirstUses } from '../diary/details';
import { dayCount, type Day, type DayRange } from '../time/day';
import { sumOf } from './finding';

/** What a logged day says of its stools. One with only food, say, leaves them unknown. */
export type DayState = 'stools' | 'noStool' | 'unknown';

/** Every count of days, in any figure or chart, comes from `states`. */
export interface Days {
  /** A day that is not here is not logged. */
  states: Partial<Record<Day, DayState>>;
  inRange: number;
  logged: number;
  /** Those whose stools are known: what stools a day is divided by. */
  forRates: number;
  noStool: number;
  /** Those of `noStool` of which the user said so. On the others they logged an event, and no stool. */
  confirmedEmpty: number;
  /** So many are missing that the others cannot stand for the range. It then has counts, and no rate a day. */
  isPatchy: boolean;
}

/** From this many days, a stretch of diary stands for itself, even if it then stops. */
const ENOUGH_DAYS = 7;

/** Someone who goes this often on half of the days will hardly have had none on the others. */
const SURELY_DAILY = 1.5;

/** Someone who logs only their rare stools has one on every known day. Days before the diary began are not missing. */
function isPatchy(logged: readonly DayLog[], range: DayRange, { stool, gas }: FirstUses, today?: Day): boolean {
  const known = logged.filter(countsForRates);
  const [first, last] = [logged[0]?.day, logged.at(-1)?.day];
  if (!first || !last || !known.length) return false;
  const hadBegun = [stool, gas].some((day) => day && day < range.from);
  const days = dayCount(
    known.length >= ENOUGH_DAYS
      ? { from: first, to: last }
      : { from: hadBegun ? range.from : first, to: today ? range.to : last },
  );
  const isOften = sumOf(known, ({ stools }) => stools.length) >= SURELY_DAILY * known.length;
  return !areMostKnown(known.length, days) && !(isOften && known.length >= days / 2);
}

export function daysOf(logs: readonly DayLog[], range: DayRange, firstUses: FirstUses, today?: Day): Days {
  function stateOf(log: DayLog): DayState {
    if (log.stools.length) return 'stools';
    if (isConfirmedEmpty(log)) return 'noStool';
    // Today's may still come, and someone who logs only gas says nothing of theirs.
    return countsForRates(log) && log.day !== today && firstUses.stool ? 'noStool' : 'unknown';
  }
  const logged = logs.filter(isLogged);
  const states = logged.map((log) => [log.day, stateOf(log)] as const);
  const count = (wanted: DayState) => states.filter(([, state]) => state === wanted).length;
  return {
    states: Object.fromEntries(states),
    inRange: dayCount(range),
    logged: states.length,
    forRates: count('stools') + count('noStool'),
    noStool: count('noStool'),
    confirmedEmpty: logs.filter(isConfirmedEmpty).length,
    isPatchy: isPatchy(logged, range, firstUses, today),
  };
}

/** The days whose stools are known. */
export const knownAmong = (logs: readonly DayLog[], { states }: Days): DayLog[] =>
  logs.filter(({ day }) => states[day] === 'stools' || states[day] === 'noStool');
