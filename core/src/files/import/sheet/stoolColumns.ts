// The columns that tell of stools: their types, their number, or only that there was one.
import { PARTS_OF_DAY, partOfDayIn } from '../cells/clock';
import { meansNoStool, parseBristol, parseYesNo, splitList } from '../cells/values';
import type { Row } from '../table';
import { besides, fold, is, mentions, startsWith } from '../words/match';
import { cellOf, mostly, SAMPLE_ROWS, withRole, type Column } from './columns';
import { bareName } from './roles';
import { parseCount } from './stoolCounts';

/** "4, 6" is two stools. "4,6" may be a decimal, and "4 - smooth, soft" is one. */
export function typesIn(cell: string): string[] {
  const parts = cell.length > 2 ? splitList(cell, /, |[;+\n]/) : [];
  return parts.length > 1 && parts.every((part) => parseBristol(part)) ? parts : [cell];
}

export const namesStools = ({ name }: Column): boolean => mentions(name, 'stool', 'stools');

/** Under "BM" in a sheet with a row a day, these may as well be counts as types. */
export const hasOnlyLowNumbers = ({ sample }: Column): boolean => sample.every((cell) => /^[0-3]$/.test(cell));

const isType = (cell: string) => typesIn(cell).every((part) => parseBristol(part)) || meansNoStool(cell);

const mayCount = ({ name }: Column) => mentions(name, 'howMany', 'stools', 'measure', 'amount') || /total/i.test(name);

const isStoolish = (column: Column) => mentions(column.name, 'bristol', 'type', 'stool') && !mayCount(column);

/** The columns that could hold the Bristol type, and those among them that something points to. */
export function typeColumns(columns: Column[]): { possible: Column[]; likely: Column[] } {
  const open = columns.filter(({ role }) => role?.is !== 'unused' && role?.is !== 'subject');
  const typed = open.filter((column) => mostly(column, isType));
  const unclaimed = typed.filter(
    (column) =>
      !column.role &&
      (isStoolish(column) ||
        (!mentions(column.name, 'notAType') &&
          !is(column.name, 'number') &&
          column.sample.some((cell) => parseBristol(cell)))),
  );
  const likely =
    [
      open.filter(({ name, role }) => mentions(name, 'bristol') && role?.is !== 'note'),
      typed.filter((column) => mostly(column, (cell) => parseBristol(cell, true))),
      unclaimed.filter((column) => isStoolish(column) && (/\d/.test(column.name) || !mentions(column.name, 'number'))),
    ].find((found) => found.length) ?? [];
  return { likely, possible: columns.filter((column) => unclaimed.includes(column) || likely.includes(column)) };
}

/** "BM 1" and "BM 2", or "BM morning" and "BM evening". "Type 1" and "Type 2" may be a tally, which has gaps. */
export function areOneForEachStool(columns: Column[], rows: Row[]): boolean {
  const stems = new Set(columns.map(({ name }) => besides(name, 'ordinal', ...PARTS_OF_DAY)));
  if (columns.length < 2 || stems.size > 1) return false;
  if (columns.every(({ name }) => partOfDayIn(name))) return !columns.every(hasOnlyLowNumbers);
  if (!columns.some(({ name }) => mentions(bareName(name), 'type', 'bristol'))) return true;
  const first = rows.slice(0, SAMPLE_ROWS);
  const withGaps = first.filter((row) => {
    const filled = columns.map((column) => Boolean(parseBristol(cellOf(row, column))));
    return filled.some((isFilled, at) => isFilled && filled[at - 1] === false);
  });
  return withGaps.length * 10 <= first.length;
}

/** How much of it goes up, or down, by one from row to row. Some rows may have been deleted or mistyped. */
function shareCountedOn({ sample }: Column, { mayRestart = false } = {}): number {
  const steps = sample
    .slice(1)
    .map((cell, above) => (mayRestart && cell === '1' ? 1 : Number(cell) - Number(sample[above])));
  return Math.max(...[1, -1].map((size) => steps.filter((step) => step === size).length)) / steps.length;
}

/** "BMs", "Stool (count)" or "No. of stools", but not "Stool #", which numbers the rows. */
function namesCount(name: string): boolean {
  const isOnlyThat = (text: string) => !besides(text, 'stool', 'stools', 'howMany', 'number', 'perDay');
  const text = isOnlyThat(name) ? name : bareName(name);
  if (!isOnlyThat(text)) return false;
  const isNumberOf =
    mentions(text, 'stool') && (startsWith(text, 'number') || is(/\((.*)\)/.exec(text)?.[1] ?? '', 'number'));
  return mentions(text, 'howMany', 'stools') || isNumberOf || /^((daily|total) )?bm(?! ?(#|n|\d))/.test(fold(text));
}

export function countColumn(columns: Column[]): Column | null {
  const counts = (column: Column) =>
    mostly(column, (cell) => parseCount(cell) !== null) && !(column.sample.length > 4 && shareCountedOn(column) > 0.75);
  return withRole(columns, 'count') ?? columns.find((it) => !it.role && namesCount(it.name) && counts(it)) ?? null;
}

/** "Poop no.", which numbers the stools, or "BM?" with yes and no. */
export function marksStools(column: Column): boolean {
  const { name, role, sample } = column;
  if (role || !namesStools(column) || besides(name, 'stool', 'stools', 'number', 'asking', 'perDay')) return false;
  if (sample.some((cell) => is(cell, 'yes'))) return mostly(column, (cell) => parseYesNo(cell) !== null);
  const isNumbering = mentions(name, 'number') && !namesCount(name) && !/\d/.test(name);
  return isNumbering && (sample.length === 1 || shareCountedOn(column, { mayRestart: true }) > 0.75);
}
