import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readCsv } from '../../../src/files/import/files/csv';
import { finish } from '../../../src/job';

const piece = fc.constantFrom('milk', 'é', '"', ',', '\n', 'a long note '.repeat(300));
const cell = fc.array(piece, { maxLength: 4 }).map((pieces) => `<${pieces.join('')}>`);
const table = fc.array(fc.array(cell, { minLength: 3, maxLength: 3 }), { minLength: 1, maxLength: 120, size: 'max' });

test('rows keep their cells and their lines wherever a step or a window ends', () => {
  fc.assert(
    fc.property(table, (rows) => {
      const written = rows.map((cells) => `${Papa.unparse([cells])}\n`);
      const lineOf = (index) => written.slice(0, index).join('').split('\n').length;
      expect(finish(readCsv('diary.csv', written.join('')))).toEqual(
        rows.map((cells, index) => ({ line: lineOf(index), cells })),
      );
    }),
    { seed: 4, numRuns: 40 },
  );
});

test('the screen can draw after every few hundred rows', () => {
  const rows = 20_000;
  const progress = [...readCsv('diary.csv', '2026-03-02 08:30,4,after coffee\n'.repeat(rows))];
  const rowsAStep = progress.map((share, index) => rows * (share - (progress[index - 1] ?? 0)));
  expect(progress.at(-1)).toBe(1);
  expect(Math.max(...rowsAStep)).toBeLessThan(500);
});
