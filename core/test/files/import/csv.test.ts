import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readCsv } from '../../../src/files/import/files/csv';
import { MAX_CELLS } from '../../../src/files/import/files/limits';
import { openFiles } from '../../../src/files/import/files/open';
import { MAX_ROWS } from '../../../src/files/import/problems';
import { finish } from '../../../src/job';
import { file, noPause, read } from './support';

const rowsOf = (text) => finish(readCsv('diary.csv', text, () => undefined));

const piece = fc.constantFrom('milk', 'é', '"', ',', '\n', 'a long note '.repeat(300));
const cell = fc.array(piece, { maxLength: 4 }).map((pieces) => `<${pieces.join('')}>`);
const table = fc.array(fc.array(cell, { minLength: 3, maxLength: 3 }), { minLength: 1, maxLength: 120, size: 'max' });

test('rows keep their cells and their lines wherever a step ends', () => {
  fc.assert(
    fc.property(table, (rows) => {
      const written = rows.map((cells) => `${Papa.unparse([cells])}\n`);
      const lineOf = (index) => written.slice(0, index).join('').split('\n').length;
      expect(rowsOf(written.join(''))).toEqual(rows.map((cells, index) => ({ line: lineOf(index), cells })));
    }),
    { seed: 4, numRuns: 40 },
  );
});

test.each([',', ';', '\t', ', '])('a quoted note of 1,000 lines comes over whole, between "%s"', async (separator) => {
  const note = Array.from({ length: 1000 }, (_, line) => `${line}, said "${'ouch; '.repeat(20)}"`).join('\n');
  const rows = [
    ['My diary'],
    ['Time', 'Type', 'Notes'],
    ['2026-03-02 08:30', 4, `"${note.replaceAll('"', '""')}"`],
    ['2026-03-03 09:00', 5, ''],
    ['later', 4, ''],
  ];
  const diary = await read(rows.map((cells) => cells.join(separator)).join('\r\n'));
  expect(diary.of('event').map((event) => event.note)).toEqual([note, '']);
  expect(diary.skippedLines).toEqual([1004]);
});

test.each(['plain', '"quoted"'])('a quotation that is never closed costs only its line, before %s notes', (note) => {
  const rows = rowsOf(`Time,Type,Notes\n08:00,4,"open\n${`09:00,5,${note}\n`.repeat(50_000)}`);
  expect(rows.filter(({ broken }) => broken)).toEqual([{ line: 2, cells: ['08:00,4,"open'], broken: true }]);
  expect(rows.slice(2).filter(({ cells }) => cells.length === 3)).toHaveLength(50_000);
});

test('commas in titles and between semicolons are not the separator', () => {
  const rows = rowsOf(`Smith, Jo\nDay;Type;Weight;Heat;A;B;C\n${'2.3.26;4;70,5;36,6;;;\n'.repeat(12)}`);
  expect(rows.at(-1).cells.slice(0, 4)).toEqual(['2.3.26', '4', '70,5', '36,6']);
});

test.each([
  ['utf-8', Buffer.from('Café,4')],
  ['utf-16le', Buffer.from('\uFEFFCafé,4', 'utf16le')],
  ['windows-1252', Buffer.from('Café,4', 'latin1')],
])('a file in %s is read as that, and says so', async (encoding, bytes) => {
  expect(await openFiles([file(bytes)], noPause)).toMatchObject([{ encoding, rows: [{ cells: ['Café', '4'] }] }]);
});

test.each([
  ['thousand rows', ['a,b\n'.repeat(MAX_ROWS / 2), 'a,b\n'.repeat(MAX_ROWS / 2 + 1)]],
  ['million cells', [`a${','.repeat(9999)}\n`.repeat(MAX_CELLS / 10_000 + 1)]],
  ['Line 2 of diary.csv has more than', [`a,b\nc,${'d'.repeat(600_000)}\n`]],
])('past a limit the refusal says "%s"', async (cause, texts) => {
  const files = texts.map((text) => file(text));
  await expect(openFiles(files, noPause)).rejects.toThrow(cause);
});
