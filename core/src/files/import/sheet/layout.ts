import type { Job } from '../../../job';
import { parseEitherOrder } from '../cells/date';
import { layoutOf, type Context } from '../context';
import { symptomNamed } from '../formats/symptoms';
import { refusals } from '../messages';
import { Refusal } from '../problems';
import { NO_COLUMN, Unanswered, type Answers, type Question } from '../questions';
import type { Row, Table } from '../table';
import { besides, mentions, startsWith } from '../words/match';
import { assignRoles, hasWords, isNutrient, shownUse } from './assignRoles';
import { columnsOf, mostly, optionOf, splitHeader, withRole, type Column } from './columns';
import { withWholeDates } from './dateParts';
import { kindNamed, type Role } from './roles';
import {
  areOneForEachStool,
  countColumn,
  hasOnlyLowNumbers,
  marksStools,
  namesStools,
  typeColumns,
} from './stoolColumns';
import { isClock, timeColumns, withOwnClocks } from './timeColumns';

/** Which column of someone's own spreadsheet holds what. */
export interface Layout extends Table {
  header: Row | null;
  date: Column;
  clock: Column | null;
  /** Holds AM or PM for the clock column. */
  half: Column | null;
  /** The times of single columns, as with "Lunch" and "Lunch time". */
  ownClocks: Map<Column, Column>;
  /** Of Bristol types. Some sheets have one for each stool of a day. */
  types: Column[];
  /** Says how many stools there were. */
  count: Column | null;
  areRowsStools: boolean;
  others: Column[];
}

/** The roles that make entries by themselves. */
const CONTENT = new Set<Role['is'] | undefined>(['food', 'tick', 'medicine', 'symptoms', 'subject', 'stool', 'period']);

const hasContent = ({ role, sample }: Column) =>
  CONTENT.has(role?.is) ||
  (role?.is === 'rating' && role.symptom !== undefined && role.symptom !== 'stress') ||
  (role?.is === 'kind' && sample.some((cell) => kindNamed(cell) === 'stool' || symptomNamed(cell)));

/** The column that gives the stools a day, should the sheet have no types. */
function loneCountColumn(columns: Column[], dates: Column[]): Column | null {
  if (dates.every(({ name }) => startsWith(name, 'week', 'month') && !mentions(name, 'day'))) return null;
  const mayCountPortions = withRole(columns, 'food') ?? withRole(columns, 'medicine');
  return countColumn(columns.filter((column) => !mayCountPortions || column.role || namesStools(column)));
}

/** On a tie, the one to the left. */
const nearest = (among: Column[], { index }: Column) =>
  [...among].sort((a, b) => Math.abs(a.index - index) - Math.abs(b.index - index))[0] ?? null;

/** The table under its column names, with a whole date in one column. */
function* dated(source: Table) {
  const table = { ...source, ...splitHeader(source) };
  if (!table.rows.length) throw new Refusal(refusals.noRows(table.name));
  let columns = columnsOf(table.header, table.rows);
  let times = timeColumns(columns);
  const joined = times.stamps.length || times.days.length ? null : yield* withWholeDates(table.rows, columns);
  if (joined) times = timeColumns((columns = columnsOf(table.header, (table.rows = joined))));
  if (!times.stamps.length && !times.days.length) throw new Refusal(refusals.noDates(table.name));
  return { table, columns, ...times };
}

/** Puts the questions about one table's columns, and keeps those that were answered. */
function questioner(table: Table & { header: Row | null }, columns: Column[], answers: Answers) {
  const about = { file: table.name, layout: layoutOf(table) };
  const answered: Question[] = [];
  const numbered = (number: number) => {
    const column = columns[number - 1];
    if (!column) throw new Refusal(refusals.noSuchColumn(table.name, number));
    return column;
  };
  for (const number of Object.keys(answers.columns?.uses ?? {})) numbered(Number(number));

  /** The user's answer, else the one likely column, else a question. With `NO_COLUMN`, the preview can change that. */
  function choose(topic: 'timeColumn' | 'bristolColumn', offered: Column[], likely: Column[], given = answers[topic]) {
    const answer = given ?? (likely.length === 1 ? likely[0]?.number : undefined);
    const question: Question = { ...about, topic, options: offered.map(optionOf), mayBeNone: !likely.length, answer };
    if (answer === undefined) throw new Unanswered(question);
    if (offered.length) answered.push(question);
    return answer === NO_COLUMN ? [] : [numbered(answer)];
  }
  return { about, answered, choose };
}

type Choose = ReturnType<typeof questioner>['choose'];

function findTypes(columns: Column[], rows: Row[], dailyCount: Column | null, answers: Answers, choose: Choose) {
  const told = columns.filter(({ role }) => role?.is === 'bristol');
  if (told.length) return told;
  const { possible, likely: named } = typeColumns(columns.filter(({ number }) => !answers.columns?.uses[number]));
  const answer = answers.columns?.uses[answers.bristolColumn ?? NO_COLUMN] ? undefined : answers.bristolColumn;
  if (!answer && areOneForEachStool(named, rows)) return named;
  const likely = named.filter((column) => column !== dailyCount || !hasOnlyLowNumbers(column));
  // Whoever has gone through the columns has passed over the others, and a food logger has no stools.
  const isSettled = answers.columns !== undefined || columns.some(isNutrient) || withRole(columns, 'stool');
  const mayHaveTypes = named.length || (!isSettled && possible.some((it) => it !== dailyCount || !namesStools(it)));
  // The answer may have been meant for another table of the import.
  if (answer === NO_COLUMN && likely.length) return choose('bristolColumn', possible, likely, likely[0]?.number);
  return choose('bristolColumn', possible, likely, answer ?? (mayHaveTypes ? undefined : NO_COLUMN));
}

export function* findLayout(source: Table, { collect, answersFor, readFood }: Context): Job<Layout> {
  const { table, columns, stamps, days, clocks } = yield* dated(source);
  const answers = answersFor(layoutOf(table));
  const { about, answered, choose } = questioner(table, columns, answers);

  const timely = columns.filter((column) => [...stamps, ...days, ...clocks].includes(column));
  const halves = columns.filter((it) => clocks.length && mostly(it, (cell) => /^[ap]\.?m\.?$/i.test(cell)));
  // A column of labels such as "Lunch" gives the time, and says what its rows are.
  const isOther = (column: Column) => !timely.includes(column) || mostly(column, kindNamed);
  const rest = columns.filter((column) => column.sample.length && isOther(column) && !halves.includes(column));
  assignRoles(rest, answers.columns?.uses ?? {}, readFood);
  for (const column of rest.filter(marksStools)) column.role = { is: 'stool' };

  const loneCount = loneCountColumn(rest, [...stamps, ...days]);
  const dailyCount = stamps.length || clocks.length ? null : loneCount;
  const { ownClocks, shared } = withOwnClocks(clocks, days.length ? rest : [], table.rows);
  const times = timely.filter((column) => [...stamps, ...(shared.length ? shared : days)].includes(column));
  const [time] = choose('timeColumn', times, stamps.length === 1 && !shared.length ? stamps : times);
  const isClockOnly = time !== undefined && (clocks.includes(time) || mostly(time, isClock));
  const date = isClockOnly ? nearest(days.length ? days : stamps, time) : time;
  if (!date || !mostly(date, parseEitherOrder)) throw new Refusal(refusals.notTimes(table.name, time?.number ?? 0));
  const clock = isClockOnly ? time : stamps.includes(date) ? null : nearest(shared, date);

  const types = findTypes(rest, table.rows, dailyCount, answers, choose);
  const count = types.length ? countColumn(rest.filter((column) => !types.includes(column))) : loneCount;
  const others = columns.filter((it) => rest.includes(it) && it !== count && !types.includes(it));
  // Types and counts tell more than a mark does.
  for (const column of others) if (column.role?.is === 'stool' && (types.length || count)) column.role = null;
  const hasStools = types.length > 0 || count !== null || withRole(others, 'stool') !== undefined;
  const isTimeOfStool = [date, clock].some(
    (it) => it && namesStools(it) && !besides(it.name, 'stool', 'stools', 'when', 'dateFiller'),
  );
  const areRowsStools = !hasStools && (answers.columns?.areRowsStools ?? isTimeOfStool);

  const shown = rest.filter((column) => column !== clock && column.role?.is !== 'amount');
  const use = (it: Column) => (types.includes(it) ? 'bristol' : it === count ? 'count' : shownUse(it.role));
  const question: Question = {
    ...about,
    topic: 'columns',
    columns: shown.map((column) => ({ ...optionOf(column), use: use(column) })),
    hasStools,
    answer: { uses: {}, ...answers.columns, areRowsStools },
  };
  if (!hasStools && !areRowsStools && !others.some(hasContent)) {
    const isOfMeals = others.some((it) => it.role?.is === 'kind' || (it.role?.is === 'amount' && isNutrient(it)));
    const mayNameFoods = others.some((it) => (!it.role || it.role.is === 'person') && hasWords(it));
    if (isOfMeals && !mayNameFoods) throw new Refusal(refusals.noFoods(table.name));
    throw answers.columns ? new Refusal(refusals.nothingKnown(table.name)) : new Unanswered(question);
  }

  collect.answered.push(...answered, question);
  const used = [date, clock, ...ownClocks.values(), ...rest];
  const spare = timely.filter((column) => !used.includes(column));
  const half = halves.find((column) => column !== clock) ?? null;
  for (const column of spare) column.role = null;
  return { ...table, date, clock, half, ownClocks, types, count, areRowsStools, others: [...spare, ...others] };
}
