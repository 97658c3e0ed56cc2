import { parseClock, partOfDay, partOfDayIn } from '../cells/clock';
import { parseEitherOrder } from '../cells/date';
import type { Row } from '../table';
import { is, mentions } from '../words/match';
import { mostly, type Column } from './columns';
import { kindNamed } from './roles';
import { areOneForEachStool, namesStools, typeColumns } from './stoolColumns';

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

/** Gives columns the clocks that are theirs alone. Those that are `shared` could be the time of the whole row. */
export function withOwnClocks(clocks: Column[], columns: Column[], rows: Row[]) {
  const ownClocks = new Map<Column, Column>();
  if (clocks.length < 2) return { ownClocks, shared: clocks };
  const types = typeColumns(columns).likely;
  const foods = columns.filter(({ role }) => role?.is === 'food');
  const symptoms = columns.filter(({ role }) => role?.is === 'symptoms' || (role?.is === 'rating' && role.symptom));

  // "Lunch time, Lunch, Dinner time, Dinner", or the same for each stool.
  const meals = foods.filter(({ name }) => partOfDayIn(name));
  const paired = [areOneForEachStool(types, rows) ? types : [], meals].find(({ length }) => length === clocks.length);
  // "Meal time, Food, Symptom time, Symptoms".
  const ownersOf = (clock: Column) =>
    mentions(clock.name, 'symptoms')
      ? symptoms
      : namesStools(clock)
        ? types
        : mentions(clock.name, 'food')
          ? foods
          : [];
  const owners = clocks.map((clock, index) => paired?.slice(index, index + 1) ?? ownersOf(clock));
  const unowned = clocks.filter((_, index) => !owners[index]?.length);
  if (unowned.length > 1 || new Set(owners).size < clocks.length) return { ownClocks, shared: clocks };
  for (const [index, clock] of clocks.entries()) for (const owner of owners[index] ?? []) ownClocks.set(owner, clock);
  return { ownClocks, shared: unowned };
}
