import type { Job } from '../../../job';
import { parseClock, partOfDay } from '../cells/clock';
import { parseEitherOrder } from '../cells/date';
import { meansNoStool, parseBristol } from '../cells/values';
import { layoutOf, type Context } from '../context';
import { refusals } from '../messages';
import { Refusal } from '../problems';
import { NO_COLUMN, Unanswered, type Question } from '../questions';
import type { Row, Table } from '../table';
import { BRISTOL_NAME, columnsOf, isNamed, mostly, splitHeader, STOOL_NAME, TIME_NAME, type Column } from './columns';
import { withWholeDates } from './dateParts';
import { countColumn, namesStools } from './stoolCounts';

const NOT_A_TIME_OF_DAY =
  /duration|dauer|how long|spent|taken|length|sleep|slept|wake|woke|\bbed|since|per day|weight|\bkg|\btemp|steps|calor/;
const COUNT_NAME =
  /count|number|\bno\b|#|how many|times|frequency|per day|total|average|\b(stools|poops|poos|bms|movements)\b|size|amount|colou?r/;

/** Which column of someone's own spreadsheet holds what. */
export interface Layout extends Table {
  header: Row | null;
  date: Column;
  clock: Column | null;
  /** Holds AM or PM for the clock column. */
  half: Column | null;
  bristol: Column | null;
  /** Says how many stools there were. */
  count: Column | null;
  others: Column[];
}

const isClock = (cell: string) => parseClock(cell) ?? partOfDay(cell);

/** The columns that could say when something happened. */
function timeColumns(columns: Column[]) {
  // A number is a date or a time only under a name that says so: 45000 may be steps, and 12.30 a price.
  const isClear = (column: Column) =>
    isNamed(column, TIME_NAME) || !mostly(column, (cell) => /^\d+([.,]\d+)?$/.test(cell));
  const timely = columns.filter((column) => !isNamed(column, NOT_A_TIME_OF_DAY) && isClear(column));
  const dated = timely.filter((column) => mostly(column, parseEitherOrder));
  const stamps = dated.filter((column) => mostly(column, (cell) => parseEitherOrder(cell)?.clock?.sinceMidnight));
  // A column called "Time" is the time even where it cannot be read, so that its rows are listed, not put at noon.
  const isTime = (column: Column) =>
    isNamed(column, /^(time|uhrzeit)$/) && column.sample.length && !dated.includes(column);
  const exact = timely.filter((column) => mostly(column, parseClock) || isTime(column));
  return {
    stamps,
    days: dated.filter((column) => !stamps.includes(column)),
    clocks: exact.length || stamps.length ? exact : timely.filter((column) => mostly(column, isClock)),
  };
}

/** The columns that could hold the Bristol type, and those among them that something points to. */
function typeColumns(columns: Column[]): { possible: Column[]; likely: Column[] } {
  const typed = columns.filter((column) => mostly(column, (cell) => parseBristol(cell) ?? meansNoStool(cell)));
  const unclaimed = typed.filter(({ role }) => !role);
  const likely =
    [
      columns.filter((column) => isNamed(column, BRISTOL_NAME) && column.sample.length),
      typed.filter((column) => mostly(column, (cell) => parseBristol(cell, true))),
      unclaimed.filter((column) => isNamed(column, STOOL_NAME) && !isNamed(column, COUNT_NAME)),
    ].find((found) => found.length) ?? [];
  return { likely, possible: columns.filter((column) => unclaimed.includes(column) || likely.includes(column)) };
}

/** The column that gives the stools a day, should the sheet have no types. */
function loneCountColumn(columns: Column[], dates: Column[]): Column | null {
  if (dates.every((column) => isNamed(column, /^(week|month|woche|monat)\b(?!.*day)/))) return null;
  const mayCountPortions = columns.some(({ role }) => role?.is === 'food' || role?.is === 'medicine');
  return countColumn(mayCountPortions ? columns.filter(namesStools) : columns);
}

/** Under "BM" in a sheet with a row a day, these may as well be counts as types. */
const hasOnlyLowNumbers = ({ sample }: Column) => sample.every((cell) => /^[0-3]$/.test(cell));

const optionsOf = (columns: Column[]) => columns.map(({ number, name, examples }) => ({ number, name, examples }));

/** On a tie, the one to the left. */
const nearest = (among: Column[], { index }: Column) =>
  [...among].sort((a, b) => Math.abs(a.index - index) - Math.abs(b.index - index))[0] ?? null;

export function* findLayout(source: Table, { collect, answersFor }: Context): Job<Layout> {
  const table = { ...source, ...splitHeader(source) };
  const { name: file } = table;
  if (!table.rows.length) throw new Refusal(refusals.noRows(file));
  let columns = columnsOf(table.header, table.rows);
  let { stamps, days, clocks } = timeColumns(columns);
  const joined = stamps.length || days.length ? null : yield* withWholeDates(table.rows, columns);
  if (joined) {
    columns = columnsOf(table.header, (table.rows = joined));
    ({ stamps, days, clocks } = timeColumns(columns));
  }
  const layout = layoutOf(table);
  const answers = answersFor(layout);
  const answered: Question[] = [];

  if (!stamps.length && !days.length) throw new Refusal(refusals.noDates(file));
  const timeless = columns.filter((column) => ![...stamps, ...days, ...clocks].includes(column));
  const loneCount = loneCountColumn(timeless, [...stamps, ...days]);
  const dailyCount = stamps.length || clocks.length ? null : loneCount;
  const { possible, likely: named } = typeColumns(timeless);
  const likely = named.filter((column) => column !== dailyCount || !hasOnlyLowNumbers(column));
  const mayHaveTypes = named.length || possible.some((column) => column !== dailyCount || !namesStools(column));
  const hasTypes = answers.bristolColumn === NO_COLUMN ? likely.length : answers.bristolColumn || mayHaveTypes;
  if (!hasTypes && !loneCount && !columns.some(({ role }) => role?.is === 'food' || role?.is === 'tick'))
    throw new Refusal(refusals.noTypes(file));

  /** The user's answer, else the one likely column, else a question. */
  function choose(topic: 'timeColumn' | 'bristolColumn', offered: Column[], first: Column[]): Column {
    const answer = answers[topic] || (first.length === 1 ? first[0]?.number : undefined);
    const question: Question = { topic, file, layout, options: optionsOf(offered), mayBeNone: !first.length, answer };
    if (answer === undefined) throw new Unanswered(question);
    const chosen = columns[answer - 1];
    if (!chosen) throw new Refusal(refusals.noSuchColumn(file, answer));
    answered.push(question);
    return chosen;
  }

  const times = columns.filter((column) => [...stamps, ...(clocks.length ? clocks : days)].includes(column));
  const time = choose('timeColumn', times, stamps.length === 1 && !clocks.length ? stamps : times);
  const isClockOnly = clocks.includes(time) || mostly(time, isClock);
  const date = isClockOnly ? nearest(days.length ? days : stamps, time) : time;
  if (!date || !mostly(date, parseEitherOrder)) throw new Refusal(refusals.notTimes(file, time.number));
  const clock = isClockOnly ? time : stamps.includes(time) ? null : nearest(clocks, time);
  const half =
    columns.find((column) => clock && column !== clock && mostly(column, (cell) => /^[ap]\.?m\.?$/i.test(cell))) ??
    null;
  const bristol = hasTypes ? choose('bristolColumn', possible, likely) : null;
  // So that the preview can put right a column of types that was taken for counts.
  if (!bristol && possible.length)
    answered.push({
      topic: 'bristolColumn',
      file,
      layout,
      options: optionsOf(possible),
      mayBeNone: true,
      answer: NO_COLUMN,
    });

  collect.answered.push(...answered);
  const rest = columns.filter((column) => ![date, clock, half, bristol].includes(column) && column.sample.length);
  const count = bristol ? countColumn(rest) : loneCount;
  return { ...table, date, clock, half, bristol, count, others: rest.filter((column) => column !== count) };
}
