import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { chipName } from '../../src/diary/records/chip';
import { setting } from '../../src/diary/records/settings';
import { openDiary } from '../../src/diary/store/diary';
import { migrate, NewerDatabaseError } from '../../src/diary/store/migrations';
import { openDatabase } from '../support/database';
import { checkIn, food, stool, testDiary } from '../support/diary';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const marchEvents = async (diary) => (await diary.read((reader) => reader.slice(MARCH))).events;
const versionOf = async (diary, id) => (await diary.read((reader) => reader.versions([id]))).get(id);
const scratchFile = () => join(mkdtempSync(join(tmpdir(), 'diary-')), 'diary.db');

test('a new diary has the eight built-in chips and nothing else', async () => {
  const { diary } = await testDiary();
  const { chips } = await diary.read((reader) => reader.profile());
  expect(chips.map((chip) => `${chipName(chip)} ${chip.digestionHours}`).join(', ')).toBe(
    'gluten 24, lactose 8, FODMAPs 12, alcohol 12, coffee 6, spicy 12, fried 12, sugar 6',
  );
  expect(await diary.read((reader) => reader.span())).toBeNull();
});

test('a slice holds the days of its range by the clock where each entry was made', async () => {
  const { diary } = await testDiary([
    stool('2026-02-28T23:50-11:00', 1),
    stool('2026-03-01T00:10+14:00', 2),
    stool('2026-03-31T23:50-12:00', 3),
    stool('2026-04-01T00:10+09:00', 4),
    food('2026-02-27T20:00', 'gluten', 72),
    checkIn('2026-04-09', { noStool: true }),
  ]);
  const slice = await diary.read((reader) => reader.slice(MARCH));
  expect(slice.events.map(({ bristol }) => bristol)).toEqual([2, 3]);
  expect(slice.consumptions).toHaveLength(1);
  expect(await diary.read((reader) => reader.span())).toEqual({ from: '2026-02-27', to: '2026-04-09' });
});

test('entries come in the order of their times, and of their saving where times are equal', async () => {
  const [late, ...tied] = ['09:00', '08:00', '08:00', '08:00'].map((time, index) =>
    stool(`2026-03-10T${time}`, 4, { id: `id-${9 - index}` }),
  );
  const { diary } = await testDiary([late, ...tied]);
  expect(await marchEvents(diary)).toEqual([...tied, late]);
});

test('the profile is read once between writes, and never shows a write that failed', async () => {
  const { diary, database } = await testDiary();
  const startHour = async (reader) => (await reader.slice(MARCH)).settings.dayStartHour;
  const before = await diary.read(startHour);
  const all = vi.spyOn(database, 'all');
  await diary.read((reader) => reader.profile());
  expect(all).not.toHaveBeenCalled();

  const failing = diary.write(async (writer) => {
    await writer.put([setting('dayStartHour', 5)]);
    throw new Error(`Stopped at ${await startHour(writer)}`);
  });
  await expect(failing).rejects.toThrow('Stopped at 5');
  expect(await diary.read(startHour)).toBe(before);
  await diary.write((writer) => writer.put([setting('dayStartHour', 5)]));
  expect(await diary.read(startHour)).toBe(5);
});

test('a slice longer than one page loses and repeats nothing', async () => {
  const stools = Array.from({ length: 2100 }, (_, index) => stool(`2026-03-${10 + (index % 3)}T08:00`, 4));
  const { diary } = await testDiary(stools);
  expect((await marchEvents(diary)).map(({ id }) => id).sort()).toEqual(stools.map(({ id }) => id).sort());
});

test('one invalid record keeps the whole write out, and the error shows no value', async () => {
  const { diary } = await testDiary();
  const listener = vi.fn();
  diary.subscribe(listener);
  const write = diary.write(async (writer) => {
    await writer.put([stool('2026-03-02T08:00', 4)]);
    await writer.put([{ ...stool('2026-03-02T09:00', 4), kind: 'gas', note: 'private' }]);
  });
  await expect(write).rejects.toThrow(/^bristol: Only a bowel movement has a Bristol type$/);
  expect(await marchEvents(diary)).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
});

test('a full disk fails the write, keeps what was there, and works again with room', async () => {
  const kept = stool('2026-03-02T08:00', 4);
  const { diary, database } = await testDiary([kept]);
  const long = stool('2026-03-03T08:00', 5, { note: 'x'.repeat(50_000) });
  await database.exec('PRAGMA max_page_count = 1');
  await expect(diary.write((writer) => writer.put([long]))).rejects.toThrow(/full/);
  expect(await marchEvents(diary)).toEqual([kept]);
  await database.exec('PRAGMA max_page_count = 10000');
  await diary.write((writer) => writer.put([long]));
  expect(await marchEvents(diary)).toEqual([kept, long]);
});

test('an unreadable database is an error, and is left untouched', async () => {
  const file = scratchFile();
  const damaged = Buffer.alloc(8192, 7);
  writeFileSync(file, damaged);
  await expect(openDiary(openDatabase(file), Date.now)).rejects.toThrow(/not a database/);
  expect(readFileSync(file)).toEqual(damaged);
});

test('a failed migration changes nothing, and a newer database is refused', async () => {
  const database = openDatabase();
  const first = 'CREATE TABLE a (x);';
  await migrate(database, [first]);
  await expect(migrate(database, [first, 'DROP TABLE a;', 'nonsense;'])).rejects.toThrow();
  expect(await database.all('SELECT * FROM a', [])).toEqual([]);
  await expect(migrate(database, [])).rejects.toThrow(NewerDatabaseError);
});

test('deleting leaves no content in the file, and Undo brings the entry back', async () => {
  const file = scratchFile();
  const entry = stool('2026-03-02T08:00', 6, { note: 'a private remark' });
  const { diary } = await testDiary([entry], openDatabase(file));
  expect(readFileSync(file).includes(entry.note)).toBe(true);
  const removed = await diary.write((writer) => writer.remove([entry.id]));
  expect(readFileSync(file).includes(entry.note)).toBe(false);
  await diary.write((writer) => writer.put(removed));
  expect(await marchEvents(diary)).toEqual([entry]);
});

test('an edit outranks the old version when the clock has gone back', async () => {
  const entry = stool('2026-03-02T08:00', 4);
  const { diary, clock } = await testDiary([entry]);
  const before = await versionOf(diary, entry.id);
  clock.now -= 1e9;
  await diary.write((writer) => writer.put([{ ...entry, bristol: 6 }]));
  expect((await versionOf(diary, entry.id)).updatedAt).toBeGreaterThan(before.updatedAt);
});

test('fields and settings from a newer version survive an edit', async () => {
  const entry = stool('2026-03-02T08:00', 4);
  const future = { type: 'setting', id: 'setting:diagnoses', key: 'diagnoses', value: ['new'] };
  const { diary } = await testDiary([future, { ...future, id: 'odd', key: 'constructor' }, setting('dayStartHour', 4)]);
  const body = JSON.stringify({ ...entry, colour: 'green' });
  await diary.write((writer) =>
    writer.merge([{ id: entry.id, type: 'event', updatedAt: 1, body, history: null }], { unsent: false }),
  );
  await diary.write((writer) => writer.put([{ ...entry, bristol: 6 }]));
  expect(await marchEvents(diary)).toMatchObject([{ bristol: 6, colour: 'green' }]);
  expect((await diary.read((reader) => reader.profile())).settings).toMatchObject({ diagnoses: [], dayStartHour: 4 });
});

test('a field that was added since a record was written reads as its default', async () => {
  const { untimed, ticked, ...older } = stool('2026-03-02T08:00', 4);
  const { diary } = await testDiary();
  const version = { id: older.id, type: 'event', updatedAt: 1, body: JSON.stringify(older), history: null };
  await diary.write((writer) => writer.merge([version], { unsent: false }));
  expect(await marchEvents(diary)).toEqual([{ ...older, untimed: false, ticked: [] }]);
});

test('wiping keeps only the kept local values', async () => {
  const { diary } = await testDiary([stool('2026-03-02T08:00', 4)]);
  await diary.write(async (writer) => {
    await writer.setLocal('kept.trial', 1);
    await writer.setLocal('insights', 2);
    await writer.wipe();
  });
  expect(await marchEvents(diary)).toEqual([]);
  expect(
    await diary.read(async (reader) => [await reader.local('kept.trial'), await reader.local('insights')]),
  ).toEqual([1, null]);
});
