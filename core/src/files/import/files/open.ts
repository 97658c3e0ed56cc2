import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { between, runJob, stage, type Job, type Pause } from '../../../job';
import { refusals, wrongKinds } from '../messages';
import { checkSize, Refusal } from '../problems';
import type { Table } from '../table';
import { readCsv } from './csv';
import { rowCounter, type CountRow } from './limits';
import { readXlsx } from './xlsx';
import { listZip, unzip } from './zip';

export interface SourceFile {
  name: string;
  /** In bytes. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** Picks the tables out of a folder or an archive, leaving hidden files and Excel's lock files. */
export const isTableName = (path: string): boolean => /(^|\/)[^./~][^/]*\.(csv|tsv)$/i.test(path);

/** How the files that people pick by mistake begin. */
const WRONG_KINDS: [RegExp, (file: string) => string][] = [
  [/^%PDF/, wrongKinds.pdf],
  [/^(‰PNG|ÿØÿ|GIF8|RIFF|.{4}ftyp)/, wrongKinds.picture],
  [/^ÐÏ/, wrongKinds.oldExcel],
  [/^SQLite format/, wrongKinds.database],
  [/^\s*<[?!a-z]/i, wrongKinds.markup],
  [/^\s*(\[\s*)?\{\s*"/, wrongKinds.json],
  [/(\0[^\0]*){4}/, wrongKinds.binary],
];

export interface OpenedTable extends Table {
  /** How a text file was read. Only 'windows-1252' is a guess, which the user should be told of. */
  encoding?: string;
}

function* readText(name: string, bytes: Uint8Array, packed: boolean, count: CountRow): Job<OpenedTable> {
  const encoding = getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = legacyHookDecode(bytes, encoding);
  if (text.startsWith('gut-diary-backup ')) throw new Refusal(refusals.backup(name));
  const [, wrongKind] = WRONG_KINDS.find(([start]) => start.test(text.slice(0, 1000))) ?? [];
  if (wrongKind) throw new Refusal(wrongKind(name));
  return { name, packed, encoding, rows: yield* readCsv(name, text, count) };
}

/** The libraries' errors mean nothing to a user. One thrown by `pause` is not about the file. */
async function unlessDamaged<T>(name: string, pause: Pause, work: (pause: Pause) => Promise<T>): Promise<T> {
  let isPaused = false;
  try {
    return await work(async (progress) => {
      isPaused = true;
      await pause(progress);
      isPaused = false;
    });
  } catch (error) {
    throw isPaused || error instanceof Refusal ? error : new Refusal(refusals.damaged(name));
  }
}

const total = (sizes: number[]) => sizes.reduce((sum, size) => sum + size, 0);

/** The tables in CSV and TSV files, workbooks, and archives of CSV files. A file's content decides, not its name. */
export async function openFiles(files: readonly SourceFile[], pause: Pause): Promise<OpenedTable[]> {
  let size = total(files.map((file) => file.size));
  checkSize(size);
  const count = rowCounter();

  async function openZip(name: string, bytes: Uint8Array, pause: Pause): Promise<OpenedTable[]> {
    const listed = listZip(bytes);
    const isWorkbook = listed.has('xl/workbook.xml');
    const wanted = [...listed].filter(([path]) => (isWorkbook ? /^xl\/.*\.(xml|rels)$/.test(path) : isTableName(path)));
    if (!wanted.length) throw new Refusal(wrongKinds.archive(name));
    checkSize((size += total(wanted.map(([, unpacked]) => unpacked)) - bytes.length));
    const parts = await runJob(stage(0, 0.3, unzip(bytes, new Map(wanted))), pause);
    const later = between(0.3, 1, pause);
    if (isWorkbook) return runJob(readXlsx(name, parts, count), later);
    const tables: OpenedTable[] = [];
    for (const [path, part] of parts) tables.push(await runJob(readText(path, part, true, count), later));
    return tables;
  }

  const tables: OpenedTable[] = [];
  for (const [index, file] of files.entries()) {
    const bytes = await file.read();
    const share = between(index / files.length, (index + 1) / files.length, pause);
    const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
    if (isZip) tables.push(...(await unlessDamaged(file.name, share, (inner) => openZip(file.name, bytes, inner))));
    else tables.push(await runJob(readText(file.name, bytes, false, count), share));
  }
  return tables;
}
