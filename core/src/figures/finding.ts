import type { DayLog } from '../diary/days';
import type { Day } from '../time/day';

/**
 * - notRecorded: the user had not yet used this detail, so its absence says nothing.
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
  /** Its first use, where that came partway through the range. Nothing before it is in `outOf`. */
  since: Day | null;
  /** `count` over `outOf`. Null too in its first days, when the first use itself would make it high. */
  share: number | null;
  /** On how many days. */
  days: number;
  lastDay: Day | null;
}

/** Something given as a level: `mean` and `worst` are of the days on which one was given. */
export interface ScaleFinding extends Finding {
  mean: number | null;
  worst: number | null;
}

export const ratio = (part: number, whole: number): number | null => (whole ? part / whole : null);

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const meanOf = (values: readonly number[]): number | null => ratio(sumOf(values, Number), values.length);

const FIRST_DAYS = 7;

type Count = (log: DayLog) => number | boolean;

/** For each day, how often the detail was noted and how often it could have been. */
export function findingOf(
  logs: readonly DayLog[],
  firstUse: Day | undefined,
  seenOn: Count,
  chancesOn: Count,
): Finding {
  const able = logs.filter(chancesOn);
  const tracked = able.filter(({ day }) => firstUse && day >= firstUse);
  const seen = tracked.filter(seenOn);
  const [count, outOf] = [sumOf(seen, (log) => Number(seenOn(log))), sumOf(tracked, (log) => Number(chancesOn(log)))];
  const since = firstUse && tracked.length < able.length ? firstUse : null;
  return {
    status: count ? 'seen' : !firstUse ? 'notRecorded' : outOf ? 'none' : 'notLogged',
    count,
    outOf,
    since,
    share: since && tracked.length < FIRST_DAYS ? null : ratio(count, outOf),
    days: seen.length,
    lastDay: seen.at(-1)?.day ?? null,
  };
}

export const withLevels = (finding: Finding, levels: readonly number[]): ScaleFinding => ({
  ...finding,
  mean: meanOf(levels),
  worst: levels.length ? Math.max(...levels) : null,
});
