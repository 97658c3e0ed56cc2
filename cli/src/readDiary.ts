import { columnName } from '@gut-diary/core/files/import/messages';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { parseArgs } from 'node:util';
import type { DiaryRecord } from '@gut-diary/core/diary/records/types';
import { profileOf } from '@gut-diary/core/diary/slice';
import { isTableName, openFiles } from '@gut-diary/core/files/import/files/open';
import { Refusal } from '@gut-diary/core/files/import/problems';
import {
  COLUMN_USES,
  EVERYONE,
  NO_COLUMN,
  Unanswered,
  type Answers,
  type ColumnOption,
  type ColumnUses,
  type Question,
} from '@gut-diary/core/files/import/questions';
import { readTables } from '@gut-diary/core/files/import/read';
import type { Reading } from '@gut-diary/core/files/import/reading';
import { strayDays } from '@gut-diary/core/files/import/strayDays';
import { tally, type Tally } from '@gut-diary/core/diary/tally';
import { mealReader } from '@gut-diary/core/food/knowledge';
import { finish } from '@gut-diary/core/job';
import { dayFromNumber, dayNumber, dayNumberOf, type DayRange } from '@gut-diary/core/time/day';
import { UsageError } from './usageError';

/** For `parseArgs`: the flags that answer what the app would ask. */
export const READ_OPTIONS = {
  'time-column': { type: 'string' },
  'bristol-column': { type: 'string' },
  'date-order': { type: 'string' },
  column: { type: 'string', multiple: true },
  'rows-are-stools': { type: 'boolean' },
  person: { type: 'string' },
} as const;

export type ReadFlags = ReturnType<typeof parseArgs<{ options: typeof READ_OPTIONS }>>['values'];

export interface ReadDiary extends Pick<Reading, 'sources' | 'skipped' | 'notices'> {
  records: DiaryRecord[];
  counts: Tally;
  /** Without the days whose year looks mistyped, which `counts.span` takes in. Null for a diary with no entries. */
  span: DayRange | null;
}

function usesOf({ column = [], 'rows-are-stools': areRowsStools }: ReadFlags): ColumnUses | undefined {
  const uses: ColumnUses['uses'] = {};
  for (const flag of column) {
    const [, number, word] = /^([1-9]\d*)=(.*)$/.exec(flag) ?? [];
    const use = COLUMN_USES.find((known) => known === word);
    if (!use) throw new UsageError(`--column takes N=USE, where USE is one of: ${COLUMN_USES.join(', ')}.`);
    uses[Number(number)] = use;
  }
  return column.length || areRowsStools ? { uses, areRowsStools } : undefined;
}

function answersOf(flags: ReadFlags): Answers {
  const column = (flag: 'time-column' | 'bristol-column') => {
    const text = flags[flag];
    if (text !== undefined && !(/^[1-9]\d*$/.test(text) || (text === '0' && flag === 'bristol-column')))
      throw new UsageError(`--${flag} takes a column number, from 1.`);
    return text === undefined ? undefined : Number(text);
  };
  const dateOrder = flags['date-order'];
  if (dateOrder !== undefined && dateOrder !== 'dmy' && dateOrder !== 'mdy')
    throw new UsageError('--date-order takes dmy or mdy.');
  return {
    timeColumn: column('time-column'),
    bristolColumn: column('bristol-column'),
    dateOrder,
    columns: usesOf(flags),
    person: flags.person,
  };
}

const listed = (columns: ColumnOption[]) =>
  columns.map((column) => `\n  ${column.number}  ${columnName(column)} (${column.examples[0]})`).join('');

function ask(question: Question): string {
  switch (question.topic) {
    case 'dateOrder': {
      const { example, readings } = question;
      return `is ${example} ${readings.dmy} or ${readings.mdy}? Say with --date-order dmy or --date-order mdy.`;
    }
    case 'person': {
      const people = question.people.map(({ name, rows }) => `\n  ${name} (${rows})`).join('');
      return `whose rows? Say with --person NAME, or --person '${EVERYONE}' for all.${people}`;
    }
    case 'columns':
      return `what does each column hold? Say with --column N=USE (${COLUMN_USES.join(', ')}), or with --rows-are-stools.${listed(question.columns)}`;
    case 'timeColumn':
      return `which column holds when it happened? Say with --time-column N.${listed(question.options)}`;
    case 'bristolColumn': {
      const none = question.mayBeNone ? `\n  ${NO_COLUMN}  none of these` : '';
      return `which column holds the Bristol type? Say with --bristol-column N.${listed(question.options)}${none}`;
    }
  }
}

function filesAt(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new UsageError(`There is no file or folder ${path}.`);
  if (!stats.isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => isTableName(name) || /^[^.~].*\.(xlsx|zip)$/i.test(name));
  if (!names.length) throw new UsageError(`${path} holds no CSV, TSV or xlsx file.`);
  return names.sort().map((name) => join(path, name));
}

function mainSpan(records: readonly DiaryRecord[], dayStartHour: number): DayRange | null {
  const days = new Set(
    records.flatMap((record) =>
      'at' in record ? dayNumberOf(record, dayStartHour) : record.type === 'checkIn' ? dayNumber(record.day) : [],
    ),
  );
  for (const day of strayDays(days)) days.delete(day);
  const sorted = [...days].sort((a, b) => a - b).map(dayFromNumber);
  const [from, to] = [sorted[0], sorted.at(-1)];
  return from && to ? { from, to } : null;
}

/** A file, or all the files of a folder, through the app's own import into an empty diary. */
export async function readDiary(path: string, flags: ReadFlags = {}): Promise<ReadDiary> {
  const answers = answersOf(flags);
  const empty = profileOf([]);
  const files = filesAt(path).map((file) => ({
    name: basename(file),
    size: statSync(file).size,
    read: async () => readFileSync(file),
  }));
  try {
    const tables = await openFiles(files, () => undefined);
    const { entries, definitions, sources, skipped, notices } = finish(
      readTables(tables, empty, mealReader, () => answers),
    );
    const records = [...definitions, ...entries.flat()];
    const { dayStartHour } = profileOf(records).settings;
    const counts = tally(records, dayStartHour);
    return { records, span: mainSpan(records, dayStartHour), counts, sources, skipped, notices };
  } catch (error) {
    if (error instanceof Unanswered) throw new UsageError(`${error.question.file}: ${ask(error.question)}`);
    throw error instanceof Refusal ? new UsageError(error.message) : error;
  }
}
