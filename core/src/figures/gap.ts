import type { DayLog } from '../diary/days';
import { dayNumber } from '../time/day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/moment';

export interface Gap {
  hours: number;
  /** It runs into unlogged days or the edge of the range, or unlogged days or unknown times may hide a longer one. */
  atLeast: boolean;
}

function unbrokenRuns(logs: readonly DayLog[]): DayLog[][] {
  const runs: DayLog[][] = [];
  let previous = -Infinity;
  for (const log of logs) {
    const number = dayNumber(log.day);
    if (number > previous + 1) runs.push([]);
    runs.at(-1)?.push(log);
    previous = number;
  }
  return runs;
}

/** The longest time without a stool among the days whose stools are known. It never spans any other day. */
export function longestGap(logs: readonly DayLog[], dayStartHour: number): Gap | null {
  let longest: Gap = { hours: 0, atLeast: false };
  const consider = (from: number, to: number, atLeast: boolean) => {
    const hours = (to - from) / HOUR_MS;
    if (hours > longest.hours) longest = { hours, atLeast };
  };
  const startOf = ({ day }: DayLog, offset = 0) =>
    dayNumber(day) * DAY_MS + dayStartHour * HOUR_MS - offset * MINUTE_MS;
  // A stool with no clock time could have been at any hour of its day.
  const timesOf = (log: DayLog) => {
    const offset = log.stools.find(({ untimed }) => untimed)?.offset;
    if (offset === undefined) return log.stools.map(({ at, offset }) => ({ earliest: at, latest: at, offset }));
    return [{ earliest: startOf(log, offset), latest: startOf(log, offset) + DAY_MS, offset }];
  };

  for (const run of unbrokenRuns(logs)) {
    const stools = run.flatMap(timesOf);
    stools.forEach(({ earliest }, index) => consider(stools[index - 1]?.latest ?? earliest, earliest, false));

    const empty = run.filter((log) => !log.stools.length);
    const [firstEmpty, lastEmpty, first, last] = [empty[0], empty.at(-1), stools[0], stools.at(-1)];
    if (!firstEmpty || !lastEmpty) continue;
    const [start, end] = [startOf(firstEmpty, first?.offset), startOf(lastEmpty, last?.offset) + DAY_MS];
    consider(start, first?.earliest ?? end, true);
    consider(last?.latest ?? start, end, true);
  }
  if (!longest.hours) return null;

  const times = logs.flatMap(timesOf);
  const mayHideLonger = times.some(
    ({ latest }, index) => (latest - (times[index - 1]?.earliest ?? latest)) / HOUR_MS > longest.hours,
  );
  return mayHideLonger ? { ...longest, atLeast: true } : longest;
}
