import { parseClock, partOfDay } from '../cells/clock';
import { parseEitherOrder } from '../cells/date';
import { is, mentions } from '../words/match';
import { mostly, type Column } from './columns';
import { kindNamed } from './roles';

export const isClock = (cell: string) => parseClock(cell) ?? partOfDay(cell);

/** The columns that could say when something happened: with a date and a time, a date alone, or a time alone. */
export function timeColumns(columns: Column[]): Record<'stamps' | 'days' | 'clocks', Column[]> {
  // A number is a date or a time only under a name that says so: 45000 may be steps, and 12.30 a price.
  const isClear = (column: Column) =>
    mentions(column.name, 'when') || !mostly(column, (cell) => /^\d+([.,]\d+)?$/.test(cell));
  const timely = columns.filter((column) => !mentions(column.name, 'duration', 'notAClock') && isClear(column));
  const dated = timely.filter((column) => mostly(column, parseEitherOrder));
  const stamps = dated.filter((column) => mostly(column, (cell) => parseEitherOrder(cell)?.clock?.sinceMidnight));
  // A column called "Time" is the time even where it cannot be read, so that its rows are listed, not put at noon.
  const isTime = (column: Column) => is(column.name, 'clock') && column.sample.length && !dated.includes(column);
  const exact = timely.filter((column) => mostly(column, parseClock) || isTime(column));
  // "Breakfast: toast" under Food is a meal, and no time.
  const isVague = (column: Column) => mostly(column, isClock) && (!column.role || mostly(column, kindNamed));
  return {
    stamps,
    days: dated.filter((column) => !stamps.includes(column)),
    clocks: exact.length || stamps.length ? exact : timely.filter(isVague),
  };
}
