import { partsOf, stage, type Job } from '../../../job';
import { DAY_MS } from '../../../time/moment';
import { refusals } from '../messages';
import { Refusal } from '../problems';
import { HEADER_SEARCH_ROWS, type Row, type Table } from '../table';
import { MAX_CELLS, type CountRow } from './limits';
import { readWorkbook, textRuns, unescapeCell, type Workbook } from './workbook';
import { readXml, type Attributes } from './xml';

const STEP_ROWS = 250;

/** A cell that holds only a time is dated at the start of the workbook's calendar, in 1899 or 1904. */
const FIRST_REAL_YEAR = 1905;

/** A text, or a date as milliseconds on a clock with no zone. */
type Value = string | number;

interface SheetRow {
  line: number;
  values: Value[];
}

function valueOf({ t: type = 'n', s: style = '0' }: Attributes, raw: string, book: Workbook): Value {
  if (!raw || type === 'e') return '';
  if (type === 'b') return String(raw === '1' || raw === 'true');
  if (type === 'd' && /T[\d:.]+Z?$/.test(raw)) return Date.parse(raw.replace(/Z?$/, 'Z'));
  if (type === 'n') {
    const number = Number(raw);
    return book.isDateStyle[Number(style)] ? Math.floor((number - book.serialOf1970) * DAY_MS) : String(number);
  }
  const text = type === 's' ? book.strings[Number(raw)] : raw;
  if (text === undefined) throw new RangeError('A shared text is missing');
  return text.trim();
}

/** "C7" is in column 2. */
function columnOf(address: string): number {
  let number = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) number = number * 26 + address.charCodeAt(at) - 64;
  return number - 1;
}

function* readSheet(file: string, xml: Uint8Array, book: Workbook, count: CountRow): Job<SheetRow[]> {
  const [rows, runs] = [[] as SheetRow[], textRuns()];
  let row: SheetRow = { line: 0, values: [] };
  let cell: Attributes = {};
  let [column, gaps] = [-1, 0];

  function place(value: Value): void {
    if (value === '') return;
    if ((gaps += column - row.values.length) > MAX_CELLS / 2) throw new Refusal(refusals.vast(file));
    if (!row.values.length) rows.push(row);
    while (row.values.length < column) row.values.push('');
    row.values[column] = value;
  }

  yield* readXml(xml, {
    // Rows and cells may leave out their address where they follow the one before.
    open(name, attributes) {
      if (name === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
      } else if (name === 'row') {
        row = { line: Number(attributes().r ?? row.line + 1), values: [] };
        column = -1;
      }
    },
    close(name, text) {
      if (name === 'v') place(valueOf(cell, unescapeCell(text), book));
      else if (name === 'is') place(runs.take().trim());
      else if (name === 'row' && row.values.length) count(row.values.length);
      else runs.close(name, text);
    },
  });
  return rows;
}

function textOf(value: Value, hasClock: boolean): string {
  if (typeof value === 'string') return value;
  // To the second, since a workbook keeps times as fractions of a day.
  const date = new Date(Math.round(value / 1000) * 1000);
  if (Number.isNaN(date.getTime())) return '';
  const [day = '', clock = ''] = date.toISOString().split(/[T.]/);
  if (date.getUTCFullYear() < FIRST_REAL_YEAR) return clock;
  return hasClock || clock !== '00:00:00' ? `${day} ${clock}` : day;
}

function* spelled(sheet: SheetRow[]): Job<Row[]> {
  // Midnight is a time only in a column where most dates have one.
  const clocks: number[] = [];
  for (const { values } of sheet.slice(0, STEP_ROWS))
    values.forEach((value, column) => {
      if (typeof value === 'number') clocks[column] = (clocks[column] ?? 0) + (value % DAY_MS ? 1 : -1);
    });
  const rows: Row[] = [];
  let width = 0;
  for (const [part, progress] of partsOf(sheet, STEP_ROWS)) {
    yield progress;
    for (const { line, values } of part) {
      const cells = values.map((value, column) => textOf(value, (clocks[column] ?? 0) > 0));
      if (cells.some(Boolean)) rows.push({ line, cells });
      width = Math.max(width, cells.length);
    }
  }
  // As in a CSV file saved from it, a column with no name is still a column.
  for (const { cells } of rows.slice(0, HEADER_SEARCH_ROWS)) while (cells.length < width) cells.push('');
  return rows;
}

/** Each sheet of an unpacked workbook, with its cells as a CSV file would spell them. */
export function* readXlsx(file: string, parts: Map<string, Uint8Array>, count: CountRow): Job<Table[]> {
  const book = yield* stage(0, 0, readWorkbook(parts));
  const tables: Table[] = [];
  for (const [index, { name, xml }] of book.sheets.entries()) {
    const at = (share: number) => (index + share) / book.sheets.length;
    const sheet = yield* stage(at(0), at(0.8), readSheet(file, xml, book, count));
    const rows = yield* stage(at(0.8), at(1), spelled(sheet));
    tables.push({ name: book.sheets.length > 1 ? `${file} (${name})` : file, rows, packed: true });
  }
  if (!tables.length) throw new Refusal(refusals.empty(file));
  return tables;
}
