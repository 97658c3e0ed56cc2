import { afterEach, expect, test, vi } from 'vitest';
import { stool } from '../support/diary';
import { make } from './support';

const DIARY = [stool('2026-03-05T09:00', 4, { note: 'Πόνος' })];

const fileOf = async (records) => Buffer.from((await make(records)).bytes).toString('latin1');

afterEach(() => vi.useRealTimers());

test('the file has plain cross-references, which readers from before PDF 1.5 need', async () => {
  const file = await fileOf(DIARY);
  const start = Number(/startxref\n(\d+)\n%%EOF$/.exec(file)[1]);
  expect(file.slice(start, start + 5)).toBe('xref\n');
});

test('the same diary gives the same bytes at another time', async () => {
  const first = await fileOf(DIARY);
  vi.setSystemTime('2031-01-01');
  expect(await fileOf(DIARY)).toBe(first);
});
