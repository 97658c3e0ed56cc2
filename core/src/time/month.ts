import { addDays, daysIn, weekdayOf, type Day, type DayRange } from './day';

/** A calendar month, "YYYY-MM". */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

export const monthRange = (month: Month): DayRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** The month as rows of seven, with null where a cell belongs to a neighbouring month. */
export function weeksOf(month: Month, firstWeekday: number): (Day | null)[][] {
  const range = monthRange(month);
  const days = daysIn(range);
  const lead = (weekdayOf(range.from) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - lead] ?? null),
  );
}
