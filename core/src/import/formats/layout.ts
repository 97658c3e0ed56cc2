import { parseClock, partOfDay } from '../cells/clock';
import { parseEitherOrder } from '../cells/date';
import { isBlank, meansNoStool, parseBristol } from '../cells/values';
import { layoutOf, type Context } from '../context';
import { refusals, unnamedColumn } from '../messages';
import { Refusal } from '../problems';
import { Unanswered, type ColumnOption, type Question } from '../questions';
import { HEADER_SEARCH_ROWS, plain, type Row, type Table } from '../table';
import { roleOf, type Role } from './roles';

const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 200;

const TIME_NAME = /date|day|time|when|hour|datum|zeit|tag\b/;
const NOT_A_TIME_OF_DAY =
  /duration|dauer|how long|spent|length|sleep|slept|wake|woke|\bbed|minutes|since|weight|\bkg|temp|steps|calor|\bml\b/;
const BRISTOL_NAME = /bristol|\bbs[fc]?s\b/;
const STOOL_NAME = /\btype?\b|stool|stuhl|poo|\bbm\b|bowel|consistenc|konsistenz|\bform\b/;
const COUNT_NAME =
  /count|number|\bno\b|#|how many|times|frequency|per day|total|\b(stools|poops|poos|bms|movements)\b|size|amount|colou?r/;

export interface Column extends ColumnOption {
  index: number;
  role: Role | null;
  /** Its first cells that are not blank. */
  sample: string[];
}

/** Which column of someone's own spreadsheet holds what. */
export interface Layout extends Table {
  header: Row | null;
  date: Column;
  clock: Column | null;
  bristol: Column | null;
  others: Column[];
}

const mostly = ({ sample }: Column, test: (cell: string) => unknown) =>
  sample.length > 0 && sample.filter(test).length * 2 >= sample.length;

const isDated = ({ cells }: Row) => cells.some((cell) => parseEitherOrder(cell));

/** Of the rows with no date near the top, the one that looks most like column names. */
function splitHeader({ rows }: Table): { header: Row | null; rows: Row[] } {
  const isKnown = (name: string) =>
    roleOf(name) || [TIME_NAME, BRISTOL_NAME, STOOL_NAME].some((it) => it.test(plain(name)));
  let [start, best] = [-1, 1];
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const filled = row.cells.filter(Boolean);
    // Export details can hold a date too, but never beside a type.
    if (isDated(row) && filled.some((cell) => parseBristol(cell))) break;
    const score = isDated(row) ? 0 : filled.length + filled.filter(isKnown).length;
    if (isDated(row) && start >= 0 && filled.length > 2) break;
    if (filled.length > 1 && score > best) [start, best] = [index, score];
  }
  return { header: rows[start] ?? null, rows: rows.slice(start + 1) };
}

function columnsOf(header: Row | null, rows: Row[]): Column[] {
  const width = Math.max(header?.cells.length ?? 0, ...rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) => {
    const sample: string[] = [];
    for (let at = 0; at < rows.length && sample.length < SAMPLE_ROWS; at++) {
      const cell = rows[at]?.cells[index];
      if (cell && !isBlank(cell)) sample.push(cell);
    }
    const name = header?.cells[index] ?? '';
    const number = index + 1;
    return {
      index,
      number,
      name: name || unnamedColumn(number),
      role: roleOf(name),
      sample,
      examples: sample.slice(0, 3),
    };
  });
}

export function findLayout(source: Table, { collect, answersFor }: Context): Layout {
  const table = { ...source, ...splitHeader(source) };
  const { name: file } = table;
  if (!table.rows.length) throw new Refusal(refusals.noRows(file));
  const columns = columnsOf(table.header, table.rows);
  const layout = layoutOf(table);
  const named = (pattern: RegExp) => (column: Column) => pattern.test(plain(column.name));

  /** The user's answer, else the one likely column, else a question. */
  function choose(topic: 'timeColumn' | 'bristolColumn', offered: Column[], likely: Column[]): Column {
    const answer = answersFor(layout)[topic] ?? (likely.length === 1 ? likely[0]?.number : undefined);
    const options = offered.map(({ number, name, examples }) => ({ number, name, examples }));
    const question: Question = { topic, file, layout, options, answer };
    if (answer === undefined) throw new Unanswered(question);
    const chosen = columns[answer - 1];
    if (!chosen) throw new Refusal(refusals.noSuchColumn(file, answer));
    collect.answered.push(question);
    return chosen;
  }

  // A number is a date or a time only under a name that says so: 45000 may be steps, and 12.30 a price.
  const isClear = (column: Column) =>
    named(TIME_NAME)(column) || !mostly(column, (cell) => /^\d+([.,]\d+)?$/.test(cell));
  const timely = columns.filter((column) => !named(NOT_A_TIME_OF_DAY)(column) && isClear(column));
  const dated = timely.filter((column) => mostly(column, parseEitherOrder));
  if (!dated.length) throw new Refusal(refusals.noDates(file));
  const stamped = dated.filter((column) => mostly(column, (cell) => parseEitherOrder(cell)?.clock));
  const days = dated.filter((column) => !stamped.includes(column));
  const exact = timely.filter((column) => !dated.includes(column) && mostly(column, parseClock));
  const rough = timely.filter((column) => mostly(column, (cell) => parseClock(cell) ?? partOfDay(cell)));
  const clocks = exact.length || stamped.length ? exact : rough;
  const times = [...stamped, ...(clocks.length ? clocks : days)].sort((a, b) => a.index - b.index);
  const isOneTime = stamped.length === 1 && !clocks.length;
  const time = choose('timeColumn', times, isOneTime ? stamped : times);

  const nearest = (among: Column[]) =>
    [...among].sort((a, b) => Math.abs(a.index - time.index + 0.1) - Math.abs(b.index - time.index + 0.1))[0];
  const isClock = !dated.includes(time) && mostly(time, (cell) => parseClock(cell) ?? partOfDay(cell));
  const date = isClock ? nearest(days.length ? days : dated) : time;
  if (!date || !mostly(date, parseEitherOrder)) throw new Refusal(refusals.notTimes(file, time.number));
  const clock = isClock ? time : stamped.includes(time) ? null : (nearest(clocks) ?? null);

  const rest = columns.filter((column) => column !== date && column !== clock);
  const typed = rest.filter((column) => mostly(column, (cell) => parseBristol(cell) ?? meansNoStool(cell)));
  const unclaimed = typed.filter(({ role }) => !role);
  const likely =
    [
      rest.filter((column) => named(BRISTOL_NAME)(column) && column.sample.length),
      typed.filter((column) => mostly(column, (cell) => parseBristol(cell, true))),
      unclaimed.filter((column) => named(STOOL_NAME)(column) && !named(COUNT_NAME)(column)),
    ].find((found) => found.length) ?? [];
  const hasTypes = likely.length > 0 || unclaimed.length > 0 || answersFor(layout).bristolColumn !== undefined;
  const offered = rest.filter((column) => typed.includes(column) || likely.includes(column));
  const bristol = hasTypes ? choose('bristolColumn', offered, likely) : null;
  if (!bristol && !rest.some(({ role }) => role?.is === 'food')) throw new Refusal(refusals.noTypes(file));

  return {
    ...table,
    date,
    clock,
    bristol,
    others: rest.filter((column) => column !== bristol && column.sample.length),
  };
}
