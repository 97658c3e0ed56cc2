import { areMostKnown, countsForRates, isConfirmedEmpty, type DayLog } from '../../diary/days';
import { typesOn } from '../bristolFigures';
import { meanOf, sumOf } from '../finding';
import { addDays, dayCount, lastDays, type Day, type DayRange } from '../../time/day';
import { isImported, type Change, type Occurrence } from './signs';

const WEEKS = 3;
const BASELINE_DAYS = 56;
export const CHANGE_LOOKBACK_DAYS = WEEKS * 7 + BASELINE_DAYS;

/** Fewer known days, or stools, say too little. */
const LEAST = { week: { days: 4, stools: 2 }, baseline: { days: 14, stools: 10 } };

/** The mean Bristol type and the stools a day; NaN, which passes no comparison, where too little is known. */
interface Habit {
  type: number;
  rate: number;
  /** As `rate`, but where many days are missing they may have had no stool. */
  lowestRate: number;
  /** How far the type has to move to be a change: further for someone whose stools vary a lot anyway. */
  margin: number;
}

/** Every week has to meet one. A move into the normal range is no warning. */
const CHANGES: [Change, (week: Habit, usual: Habit) => boolean][] = [
  ['looser', (week, usual) => week.type >= usual.type + usual.margin && week.type > 4.5],
  ['harder', (week, usual) => week.type <= usual.type - usual.margin && week.type < 2.5],
  ['moreOften', (week, usual) => week.rate >= Math.max(1.5 * usual.rate, usual.rate + 1.5)],
  ['lessOften', (week, usual) => week.rate <= usual.lowestRate / 2 && week.rate < 0.5],
];

function habitOf(logs: readonly DayLog[], least: { days: number; stools: number }): Habit {
  const [first, last] = [logs[0], logs.at(-1)];
  if (!first || !last || logs.length < least.days) return { type: NaN, rate: NaN, lowestRate: NaN, margin: NaN };
  const days = dayCount({ from: first.day, to: last.day });
  const count = sumOf(logs, ({ stools }) => stools.length);
  const types = logs.flatMap(typesOn);
  const type = meanOf(types.length < least.stools ? [] : types) ?? NaN;
  return {
    type,
    margin: Math.max(1, Math.sqrt(meanOf(types.map((each) => (each - type) ** 2)) ?? NaN)),
    rate: count / logs.length,
    lowestRate: count / (areMostKnown(logs.length, days) ? logs.length : days),
  };
}

const hasOwnEntry = ({ stools, gas, bloodAlone, checkIn }: DayLog) =>
  [...stools, ...gas, ...bloodAlone, ...(checkIn ? [checkIn] : [])].some((record) => !isImported(record));

/** Three full weeks that each differ in the same way from the eight before, or from the usual that the user gave. */
export function lastingChange(
  logs: readonly DayLog[],
  usualRate: number | null,
  today: Day,
  now: number,
): Occurrence[] {
  const known = ({ from, to }: DayRange) =>
    logs.filter((log) => log.day >= from && log.day <= to && countsForRates(log));
  const weeks = Array.from({ length: WEEKS }, (_, back) => known(lastDays(7, addDays(today, -1 - 7 * back))));
  // Someone who logs only gas would seem never to go.
  const logsStools = logs.some((log) => log.stools.length || isConfirmedEmpty(log));
  if (!logsStools || !weeks[0]?.some(hasOwnEntry)) return [];

  const baseline = habitOf(known(lastDays(BASELINE_DAYS, addDays(today, -1 - 7 * WEEKS))), LEAST.baseline);
  const usual = usualRate === null ? baseline : { ...baseline, rate: usualRate, lowestRate: usualRate };
  const habits = weeks.map((week) => habitOf(week, LEAST.week));
  const [change] = CHANGES.find(([, differs]) => habits.every((week) => differs(week, usual))) ?? [];
  return change ? [{ seen: { sign: 'lastingChange', change }, id: today, at: now, grade: 1 }] : [];
}
