import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { Zip, ZipPassThrough } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { runJob, stage, type Job, type Pause } from '../../job';
import { DAY_MS } from '../../time/moment';
import { refusals } from '../messages';
import { Refusal } from '../problems';
import type { Row, Table } from '../table';
import { joined } from './zip';

const STEP_BYTES = 2 ** 17;
const STEP_ROWS = 250;
const MAX_CELLS = 60_000_000;

/** A cell that holds only a time is dated at the start of the workbook's calendar, in 1899 or 1904. */
const FIRST_REAL_YEAR = 1905;

/** The reader unpacks large entries in a Worker, which phones lack, so it is handed an archive with no compression. */
function* uncompressed(parts: Map<string, Uint8Array>): Job<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of parts) {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    for (let at = 0; at <= bytes.length; at += STEP_BYTES) {
      entry.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES > bytes.length);
      yield 0;
    }
  }
  archive.end();
  return joined(chunks);
}

/** The reader fills in every cell up to the furthest one, so one stray value can take all the memory there is. */
function isVast(sheet: Uint8Array): boolean {
  const xml = isomorphicDecode(sheet);
  const isFilled = (columns: string) => new RegExp(`<c r="${columns}\\d+"[^>/]*>`).test(xml);
  const lastCell = xml.lastIndexOf('<c r="', xml.lastIndexOf('</c>'));
  const rows = Number(/\d+/.exec(xml.slice(lastCell, lastCell + 20))?.[0]);
  return rows * (isFilled('[A-Z]{3}') ? 16_384 : isFilled('[B-Z][A-Z]') ? 702 : 52) > MAX_CELLS;
}

/** To the second, since a workbook keeps times as fractions of a day. */
const toSecond = (date: Date) => new Date(Math.round(date.getTime() / 1000) * 1000);

function textOf(cell: unknown, hasClock: boolean): string {
  if (!(cell instanceof Date)) return String(cell ?? '').trim();
  if (Number.isNaN(cell.getTime())) return '';
  const date = toSecond(cell);
  const [day = '', clock = ''] = date.toISOString().split(/[T.]/);
  if (date.getUTCFullYear() < FIRST_REAL_YEAR) return clock;
  return hasClock || clock !== '00:00:00' ? `${day} ${clock}` : day;
}

function* rowsOf(data: unknown[][]): Job<Row[]> {
  // Midnight is a time only in a column where most dates have one.
  const clocks: number[] = [];
  for (const cells of data.slice(0, STEP_ROWS))
    cells.forEach((cell, column) => {
      if (cell instanceof Date) clocks[column] = (clocks[column] ?? 0) + (cell.getTime() % DAY_MS ? 1 : -1);
    });
  const rows: Row[] = [];
  for (const [index, values] of data.entries()) {
    const cells = values.map((cell, column) => textOf(cell, (clocks[column] ?? 0) > 0));
    if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
    if (index % STEP_ROWS === 0) yield index / data.length;
  }
  return rows;
}

/** Each sheet of an unpacked workbook, with its cells as a CSV file would spell them. */
export async function readXlsx(name: string, parts: Map<string, Uint8Array>, pause: Pause): Promise<Table[]> {
  if ([...parts].some(([path, xml]) => path.startsWith('xl/worksheets/') && isVast(xml)))
    throw new Refusal(refusals.vast(name));
  const sheets = await readWorkbook((await runJob(uncompressed(parts), pause)).buffer as ArrayBuffer);
  const tables: Table[] = [];
  for (const { sheet, data } of sheets)
    tables.push({
      name: sheets.length > 1 ? `${name} (${sheet})` : name,
      rows: await runJob(stage(0.8, 1, rowsOf(data)), pause),
      packed: true,
    });
  return tables;
}
