import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';
import { onePerDay } from '../../diary/records/checkIn';
import { englishName, isBuiltIn } from '../../diary/records/chip';
import type { Consumption } from '../../diary/records/consumption';
import { foodsOf } from '../../diary/foods';
import { chipsHeld, withMealIntakes, type ReadChips } from '../../diary/mealIntakes';
import type { Meal } from '../../diary/records/meal';
import type { DiaryRecord } from '../../diary/records/types';
import { profileOf } from '../../diary/slice';
import { withTickedIntakes } from '../../diary/ticks';
import { partsOf, type Job } from '../../job';
import { wallClock, type Moment } from '../../time/moment';
import { COLUMNS, FIELDS, guardText, kindOf, NO_FOODS } from '../import/formats/ownColumns';

const STEP_RECORDS = 200;
const STEP_MEALS = 25;

/** Excel needs it to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const twoDigits = (number: number) => String(Math.floor(number)).padStart(2, '0');

function isoText(moment: Moment): string {
  const clock = wallClock(moment)
    .toISOString()
    .replace(/(\.000)?Z$/, '');
  const east = Math.abs(moment.offset);
  return `${clock}${moment.offset < 0 ? '-' : '+'}${twoDigits(east / 60)}:${twoDigits(east % 60)}`;
}

/** A day is written as its noon, because a spreadsheet would rewrite a bare date in its own order. */
function momentOf(record: DiaryRecord): Moment | null {
  if ('at' in record) return record;
  return 'day' in record ? { at: Date.parse(`${record.day}T12:00Z`), offset: 0 } : null;
}

interface Names {
  consumptions: Consumption[];
  heldBy(meal: Meal): string[];
  nameOf(id: string | null): string | null;
}

function rowOf(record: DiaryRecord, { consumptions, heldBy, nameOf }: Names): string[] {
  const { type, id, importId, kind, at, offset, day, ...more } = record as Record<string, unknown>;
  const moment = momentOf(record);
  const cells: Record<string, string | undefined> = {
    time: moment ? isoText(moment) : '',
    kind: kindOf(record),
    id: guardText(record.id),
  };

  for (const [field, column, spelling] of FIELDS[record.type] ?? []) {
    const cell = (cells[column] = spelling.write(more[field]));
    // Reading trims a cell and unifies its line ends, so text that would change stays in `more` as well.
    if (!/\s$|\r/.test(cell)) delete more[field];
  }

  const names = (ids: (string | null)[]) => guardText(ids.map(nameOf).join('|'));
  if (record.type === 'event') {
    if (record.source === 'app') delete more.source;
    if (!record.ticks) delete more.ticks;
    if (record.ticked.length || record.unticked.length) cells.foods = names(foodsOf(record, consumptions)) || NO_FOODS;
    else for (const field of ['ticked', 'unticked']) delete more[field];
  } else if (record.type === 'consumption') {
    cells.foods = names([record.chipId]);
    if (record.chipId && isBuiltIn(record.chipId) && cells.foods.toLowerCase() === record.chipId) delete more.chipId;
  } else if (record.type === 'meal') cells.foods = names(heldBy(record));
  else if (record.type === 'dose' || record.type === 'missedDose') cells.name = names([record.medicineId]);
  else if (record.type === 'chip') cells.name = guardText(englishName(record));

  if (Object.keys(more).length) cells.more = JSON.stringify(more);
  return COLUMNS.map((column) => cells[column] ?? '');
}

const lines = (text: string) => utf8ToBytes(`${text}\r\n`);

/** Every record as a row, in time order. Chips, medicines, food tests and settings come last. */
export function* exportCsv(records: readonly DiaryRecord[], read: ReadChips = () => undefined): Job<Uint8Array> {
  const { chips, medicines, twins } = profileOf(records);
  const checkIns = onePerDay(records.filter((record) => record.type === 'checkIn'));
  const sorted = [...records.filter(({ type }) => type !== 'checkIn'), ...checkIns]
    .map((record) => ({ record, at: momentOf(record)?.at ?? Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => a.at - b.at)
    .map(({ record }) => record);
  const known = new Map([
    ...chips.map((chip) => [chip.id, englishName(chip)] as const),
    ...medicines.map(({ id, name }) => [id, name] as const),
  ]);
  const entries = {
    events: sorted.filter((record) => record.type === 'event'),
    consumptions: sorted.filter((record) => record.type === 'consumption'),
  };
  const meals = sorted.filter((record) => record.type === 'meal');
  // The reader remembers, so this is where the time goes.
  for (const [part] of partsOf(meals, STEP_MEALS)) {
    yield 0;
    part.forEach(read);
  }
  const names: Names = {
    consumptions: withMealIntakes({ ...withTickedIntakes(entries, chips, (id) => id), meals, chips }, read)
      .consumptions,
    heldBy: (meal) => chipsHeld(read(meal), chips).map(({ id }) => id),
    nameOf: (id) => id && (known.get(twins[id] ?? id) ?? id),
  };
  const parts = [lines(BYTE_ORDER_MARK + COLUMNS.join())];
  for (const [part, progress] of partsOf(sorted, STEP_RECORDS)) {
    yield progress;
    const rows = part.map((record) => rowOf(record, names));
    // Where the list separator is a semicolon or a tab, a spreadsheet would start a new cell there.
    parts.push(lines(Papa.unparse(rows, { quotes: (cell: string) => /[;\t]/.test(cell) })));
  }
  return concatBytes(...parts);
}
