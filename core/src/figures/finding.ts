import type { DayLog } from '../diary/days';
import type { Day } from '../time/day';
import type { Scale } from './details';

/**
 * - notRecorded: the user has never used this detail, so its absence says nothing.
 * - notLogged: they use it, but nothing in the range could have carried it.
 * - none: it could have been noted, and was not.
 */
export type Status = 'notRecorded' | 'notLogged' | 'none' | 'seen';

/** How often something was noted in a range. Show its figures only when the status is "seen". */
export interface Finding {
  status: Status;
  count: number;
  /** How many stools, or days, could have carried it. */
  outOf: number;
  /** `count` over `outOf`. */
  share: number | null;
  /** On how many days. */
  days: number;
  lastDay: Day | null;
}

/** A check-in's scale: `count` is the days above 0, out of the days on which it was answered. */
export interface ScaleFinding extends Finding {
  mean: number | null;
  worst: number | null;
}

export const ratio = (part: number, whole: number): number | null => (whole ? part / whole : null);

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const meanOf = (values: readonly number[]): number | null => ratio(sumOf(values, Number), values.length);

/** Takes the days that could have carried the detail, in order. */
export function findingOf(
  logs: readonly DayLog[],
  isUsed: boolean,
  countOn: (log: DayLog) => number,
  outOf = logs.length,
): Finding {
  const seen = logs.filter(countOn);
  const count = sumOf(seen, countOn);
  const status = count ? 'seen' : !isUsed ? 'notRecorded' : logs.length ? 'none' : 'notLogged';
  return { status, count, outOf, share: ratio(count, outOf), days: seen.length, lastDay: seen.at(-1)?.day ?? null };
}

export function scaleFindingOf(logs: readonly DayLog[], isUsed: boolean, scale: Scale): ScaleFinding {
  const levelOn = (log: DayLog) => log.checkIn?.[scale] ?? null;
  const answered = logs.filter((log) => levelOn(log) !== null);
  const levels = answered.flatMap((log) => levelOn(log) ?? []);
  return {
    ...findingOf(answered, isUsed, (log) => (levelOn(log) ? 1 : 0)),
    mean: meanOf(levels),
    worst: levels.length ? Math.max(...levels) : null,
  };
}
