// Periods are read from marks on check-ins: a first day and a last, or each day by itself, as files give them.
import { addDays, dayNumber, daysIn, type Day, type DayRange } from '../time/day';
import { onePerDay, type CheckIn } from './records/checkIn';

export interface Period extends DayRange {
  /** No last day was given, so `to` is assumed, and may be a day to come. */
  isOpen: boolean;
}

/** A period that is never ended counts for the usual length. */
export const ASSUMED_DAYS = 5;

/** A last day belongs to a period that began up to this many days before, counting both. */
const LONGEST_DAYS = 14;

/** After this, the next period was probably not logged. */
const LONGEST_CYCLE = 45;

/** Marks with up to this many days between them are one bleed, and start no new cycle. */
const PAUSE_DAYS = 3;

/** The marks that can bear on a range. */
export const marksRange = ({ from, to }: DayRange): [first: number, last: number] => [
  dayNumber(from) - LONGEST_CYCLE - LONGEST_DAYS - PAUSE_DAYS,
  dayNumber(to) + LONGEST_DAYS,
];

const later = (a: Day, b: Day) => (a > b ? a : b);

/** In order. */
export function periodsIn(checkIns: readonly CheckIn[]): Period[] {
  const periods: Period[] = [];
  const marks = onePerDay(checkIns.filter(({ period }) => period)).sort((a, b) => (a.day < b.day ? -1 : 1));
  for (const { day, periodEdge } of marks) {
    const last = periods.at(-1);
    const [to, isOpen] = periodEdge === 'start' ? [addDays(day, ASSUMED_DAYS - 1), true] : [day, false];
    const touches = last && dayNumber(day) <= dayNumber(last.to) + 1;
    if (last && periodEdge === 'end' && (touches || dayNumber(day) - dayNumber(last.from) < LONGEST_DAYS))
      Object.assign(last, { to, isOpen });
    else if (touches) Object.assign(last, { to: later(last.to, to), isOpen: last.isOpen || isOpen });
    else periods.push({ from: day, to, isOpen });
  }
  return periods;
}

export const periodOn = (periods: readonly Period[], day: Day): Period | undefined =>
  periods.find(({ from, to }) => from <= day && day <= to);

/** Those of a range, leaving out the days to come that an open period assumes. */
export const periodDays = (periods: readonly Period[], range: DayRange, today = range.to): Day[] =>
  periods.flatMap(daysIn).filter((day) => day >= range.from && day <= range.to && day <= today);

/** 1 on the first day of a period. Null where no recent one is known. */
export function cycleDayOf(periods: readonly Period[], day: Day): number | null {
  const begun = periods.filter(({ from }) => from <= day);
  let start = begun.pop()?.from;
  if (!start) return null;
  for (const { from, to } of begun.reverse()) {
    if (dayNumber(start) - dayNumber(to) > PAUSE_DAYS + 1) break;
    start = from;
  }
  const count = dayNumber(day) - dayNumber(start) + 1;
  return count <= LONGEST_CYCLE ? count : null;
}
