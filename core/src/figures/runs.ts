import type { DayLog } from '../diary/days';
import { addDays, type Day } from '../time/day';

/** The days in a row, up to and including `last`, that all pass the test. Takes and gives day order. */
export function runEndingOn(logs: readonly DayLog[], last: Day, passes: (log: DayLog) => boolean): DayLog[] {
  const byDay = new Map(logs.map((log) => [log.day, log]));
  const run: DayLog[] = [];
  for (let log = byDay.get(last); log && passes(log); log = byDay.get(addDays(log.day, -1))) run.unshift(log);
  return run;
}
