import { isConfirmedEmpty, isLogged, type DayLog } from '../../diary/days';
import { isSevere } from '../../diary/strength';
import { worstOn } from '../../diary/worst';
import { runEndingOn } from '../runs';
import { hadPain } from '../signs';
import { addDays, type Day } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import type { Occurrence } from './signs';

const GAP_DAYS = 3;

/** A gap that is still going on. An unlogged day ends it: there may have been a stool. */
export function gapWithPain(logs: readonly DayLog[], today: Day, now: number): Occurrence[] {
  const lastStoolDay = logs.filter(({ stools }) => stools.length).at(-1);
  if (now - (lastStoolDay?.stools.at(-1)?.at ?? -Infinity) < GAP_DAYS * DAY_MS) return [];

  const isEmpty = (log: DayLog) => isLogged(log) && !log.stools.length;
  const untilToday = runEndingOn(logs, today, isEmpty);
  const gap = untilToday.length ? untilToday : runEndingOn(logs, addDays(today, -1), isEmpty);
  // Else someone who logs only food and pain would seem never to go.
  const isKnown = gap.some(isConfirmedEmpty) || (lastStoolDay && addDays(lastStoolDay.day, 1) === gap[0]?.day);
  if (gap.length < GAP_DAYS || !isKnown) return [];

  return gap
    .slice(-GAP_DAYS)
    .filter(hadPain)
    .map((log) => ({
      seen: { sign: 'gapWithPain', days: gap.length },
      id: log.day,
      at: now,
      grade: isSevere(worstOn(log, 'pain')?.strength) ? 2 : 1,
    }));
}
