// Each folder here was written by that release. Never rewrite one: add another when a format changes.
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dayLogs } from '../../src/diary/days';
import { amend } from '../../src/diary/edits/amend';
import { answerCheckIn } from '../../src/diary/edits/checkIn';
import { sliceOf } from '../../src/diary/slice';
import { pantryOf } from '../../src/evidence/foods/pantry';
import * as catalogue from '../../src/food/knowledge';
import { openBackup } from '../../src/files/backup/file';
import { previewRestore, restore } from '../../src/files/backup/restore';
import { undoImport } from '../../src/files/import/history';
import { finish } from '../../src/job';
import { HOUR_MS } from '../../src/time/moment';
import { readCode } from '../../src/sync/key';
import { readSyncState } from '../../src/sync/state';
import { file, importInto, noPause } from '../files/import/support';
import { openDatabase } from '../support/database';
import { checkIn, testDiary } from '../support/diary';
import { deviceOn, syncInOrder, versionsOf } from '../sync/support/device';
import { memoryCloud } from '../sync/support/memoryCloud';

const key = readCode('Q5FP-7TPE-GEFK-QMT6-S722-RT4M-EQQV-2Z6C');

const pathOf = (...names) => join(import.meta.dirname, ...names);
const march = (diary) => diary.read((reader) => reader.slice({ from: '2026-03-01', to: '2026-03-31' }));
const backupOf = (release) => finish(openBackup(readFileSync(pathOf(release, 'backup.gutdiary')), key));
const csvOf = (name) => file(readFileSync(pathOf('0.3.1', name)));

function databaseOf(release) {
  const folder = mkdtempSync(join(tmpdir(), 'gut-diary-'));
  copyFileSync(pathOf(release, 'diary.db'), join(folder, 'diary.db'));
  const database = openDatabase(join(folder, 'diary.db'));
  onTestFinished(() => (database.close(), rmSync(folder, { recursive: true })));
  return database;
}

async function cloudOf(release) {
  const cloud = memoryCloud();
  for (const name of readdirSync(pathOf(release, 'cloud')))
    await cloud.save(name, readFileSync(pathOf(release, 'cloud', name)));
  return cloud;
}

/** `records.json` lists what the diary holds, in today's form. */
async function expectRecords(diary, release, except?) {
  const expected = JSON.parse(readFileSync(pathOf(release, 'records.json'), 'utf8')).filter(({ id }) => id !== except);
  const records = await diary.read((reader) => reader.all());
  expect(records).toHaveLength(expected.length);
  for (const record of expected) expect(records).toContainEqual(expect.objectContaining(record));
}

describe.each(['0.1', '0.3.1'])('what version %s stored opens whole', (release) => {
  async function expectEverything(diary) {
    await expectRecords(diary, release);
    expect(await versionsOf(diary)).toContainEqual(expect.objectContaining({ id: 'deleted', body: null }));
  }

  test('a database', async () => {
    const { diary } = await testDiary([], databaseOf(release));
    await expectEverything(diary);
    expect(await diary.read(readSyncState)).toMatchObject({ mode: 'on', keyId: key.id, generation: 0 });
  });

  test('a backup', async () => {
    const { diary } = await testDiary();
    await restore(diary, backupOf(release), { bringBackDeleted: false, now: 0 });
    await expectEverything(diary);
  });

  test('a cloud folder', async () => {
    const device = await deviceOn(await cloudOf(release), { key });
    await device.sync();
    await expectEverything(device.diary);
  });
});

describe('from version 0.3.1', () => {
  test('a CSV export opens whole, and Import and Restore count it alike', async () => {
    const { diary } = await testDiary();
    const { added } = await previewRestore(
      diary,
      backupOf('0.3.1').filter(({ id }) => id !== 'set-aside'),
      noPause,
    );
    expect([(await importInto(diary, csvOf('export.csv'))).count, added]).toEqual([19, 19]);
    await expectRecords(diary, '0.3.1', 'set-aside');
  });

  test('stand-ins become fields, twins become one, and what was set aside is read', async () => {
    const { events, chips, consumptions } = await march((await testDiary([], databaseOf('0.3.1'))).diary);
    const facts = events.map(({ kind, bristol, untimed, note }) =>
      [kind, bristol, untimed && 'untimed', note.slice(0, 10)].filter(Boolean).join(' '),
    );
    expect(facts).toEqual([
      ...['bowel 6 After the ', 'blood', 'gas', 'bowel 3', 'bowel 5', 'bowel 6 untimed Felt rough', 'bowel 4 untimed'],
      ...['bowel untimed', 'bowel untimed', 'bowel untimed', 'bowel'],
    ]);
    expect(chips.flatMap(({ label }) => label ?? [])).toEqual(['Chilli', 'Onion', 'Shallot', 'Kale']);
    expect(consumptions.filter(({ chipId }) => chipId === 'onion-a')).toHaveLength(3);
  });

  test('the files that it imported are known again, and those imports can be undone', async () => {
    const { diary } = await testDiary([], databaseOf('0.3.1'));
    for (const name of ['untimed.csv', 'counted.csv', 'export.csv'])
      expect((await importInto(diary, csvOf(name), { addDoubles: true })).count).toBe(0);
    await diary.write((writer) => undoImport(writer, 'import-counted.csv'));
    expect((await march(diary)).events).toHaveLength(8);
  });

  test('its uploads merge with what an updated device has written meanwhile', async () => {
    const cloud = await cloudOf('0.3.1');
    const updated = await deviceOn(cloud, { key });
    updated.clock.now += 86_400_000;
    await updated.diary.write((writer) => answerCheckIn(writer, '2026-03-03', { nausea: 1, note: 'Queasy' }));
    await syncInOrder(updated);
    expect((await march(updated.diary)).checkIns[0]).toMatchObject({
      pain: 4,
      bloating: 2,
      nausea: 1,
      note: 'Tight all day\nQueasy',
    });
  });
});

describe('a meal that version 0.3.1 imported', () => {
  const ID = 'in-16th7cf1c423gx';
  const NOON = Date.parse('2026-03-10T12:00Z');
  const upgraded = async () => (await testDiary([], databaseOf('0.3.1'))).diary;
  const mealIn = async (diary) => (await march(diary)).meals[0];
  const edit = async (diary, change) => {
    const meal = await mealIn(diary);
    await diary.write((writer) => amend(writer, meal, { ...meal, ...change }));
  };

  /** What the day lists, and the chips that are still on by themselves, each with its hours after noon. */
  async function food(diary) {
    const slice = await diary.read((reader) => reader.slice({ from: '2026-03-10', to: '2026-03-10' }));
    const said = (it) => `${it.chipId ?? it.words} ${(it.at - NOON) / HOUR_MS}`;
    const listed = dayLogs(slice).flatMap(({ timed }) => timed.filter(({ words }) => words));
    return {
      listed: listed.map(said),
      chips: slice.consumptions
        .filter(({ words }) => words)
        .map(said)
        .sort(),
    };
  }
  const WHOLE = { listed: ['pizza, beer 0'], chips: ['alcohol 0', 'gluten 0', 'lactose 0'] };
  const NONE = { listed: [], chips: [] };

  test('is one meal with its words and its chips, however it arrives, and its file is known again', async () => {
    const [restored, exported] = [(await testDiary()).diary, (await testDiary()).diary];
    await restore(restored, backupOf('0.3.1'), { bringBackDeleted: false, now: 0 });
    await importInto(exported, csvOf('export.csv'));
    const synced = await deviceOn(await cloudOf('0.3.1'), { key });
    await synced.sync();
    const { diary: fresh } = await testDiary();
    await importInto(fresh, csvOf('untimed.csv'));
    const { importId, at, offset, ...expected } = await mealIn(fresh);

    for (const diary of [await upgraded(), restored, exported, synced.diary]) {
      expect(await mealIn(diary)).toEqual({ ...expected, id: ID, at: NOON, offset: 0 });
      expect((await importInto(diary, csvOf('untimed.csv'), { addDoubles: true })).count).toBe(0);
      expect(await food(diary)).toEqual(WHOLE);
    }
  });

  test('is analysed by its words, and by a chip that the user gave to an unknown one', () => {
    const part = (number, words, chipId) => ({
      type: 'consumption',
      id: `${ID}.${number}`,
      words,
      chipId,
      at: NOON,
      offset: 0,
      hours: 9,
    });
    const parts = [part(0, 'Milk', 'lactose'), part(1, 'Lactose Free', null), part(2, 'Zorblat', 'spicy')];
    const { servings } = finish(pantryOf(sliceOf(parts, { from: '2026-03-10', to: '2026-03-10' }), catalogue));
    expect(servings.map(({ chipId }) => chipId).filter((id) => id === 'lactose' || id === 'spicy')).toEqual(['spicy']);
  });

  test('goes with its import, unless it has been edited', async () => {
    const [untouched, edited] = [await upgraded(), await upgraded()];
    await edit(edited, { size: 'large' });
    for (const diary of [untouched, edited]) await diary.write((writer) => undoImport(writer, 'import-untimed.csv'));
    expect([await food(untouched), await food(edited)]).toEqual([NONE, WHOLE]);
  });

  test('keeps a chip and a time that the user gave to one part', async () => {
    const diary = await upgraded();
    const part = await diary.read((reader) => reader.record('consumption', `${ID}.1`));
    await diary.write((writer) => writer.put([{ ...part, chipId: 'fried', at: NOON + HOUR_MS, approximate: false }]));
    expect(await food(diary)).toEqual({
      listed: ['gluten 0', 'alcohol 0', 'pizza, beer 1'],
      chips: ['alcohol 0', 'fried 1', 'gluten 0'],
    });
  });

  test('takes its chips to a new time, and loses them to new words', async () => {
    const diary = await upgraded();
    await edit(diary, { at: NOON + 7 * HOUR_MS, approximate: false });
    expect(await food(diary)).toEqual({ listed: ['pizza, beer 7'], chips: ['alcohol 7', 'gluten 7', 'lactose 7'] });
    await edit(diary, { words: 'salad' });
    expect(await food(diary)).toEqual({ listed: ['salad 7'], chips: [] });
    expect((await importInto(diary, csvOf('untimed.csv'))).count).toBe(0);
  });

  test('is deleted whole, and comes back by Undo or when an import is asked to', async () => {
    const diary = await upgraded();
    const remove = () => diary.write((writer) => writer.remove([ID]));
    const removed = await remove();
    expect(await food(diary)).toEqual(NONE);
    await diary.write((writer) => writer.put(removed));
    expect(await food(diary)).toEqual(WHOLE);
    await remove();
    expect((await importInto(diary, csvOf('untimed.csv'))).count).toBe(0);
    await importInto(diary, csvOf('untimed.csv'), { restoreDeleted: true });
    expect((await march(diary)).meals).toMatchObject([{ id: ID, words: 'pizza, beer' }]);
  });

  test('keeps the edits of two devices, and stays one where a third has imported the file anew', async () => {
    const cloud = await cloudOf('0.3.1');
    const devices = [await deviceOn(cloud, { key }), await deviceOn(cloud, { key }), await deviceOn(cloud, { key })];
    const [phone, tablet, third] = devices;
    await syncInOrder(phone, tablet);
    await edit(phone.diary, { at: NOON + HOUR_MS });
    await edit(tablet.diary, { size: 'large' });
    await importInto(third.diary, csvOf('untimed.csv'));
    await syncInOrder(...devices, ...devices);
    for (const { diary } of devices) {
      expect((await food(diary)).listed).toEqual(['pizza, beer 1']);
      expect((await mealIn(diary)).size).toBe('large');
    }
  });
});

test('symptoms that version 0.3.1 flattened into a check-in are not added to it again', async () => {
  const { diary } = await testDiary([checkIn('2026-03-04', { bloating: 2, pain: 1 })]);
  const rows = [
    '09:00, Symptom, Bloating, Intensity: 2, Cramps, Intensity: 6',
    '17:30, Symptom, Bloating, Intensity: 5',
  ];
  await importInto(diary, rows.map((row) => `03/04/2026, ${row}`).join('\n'));
  expect((await march(diary)).symptoms).toMatchObject([{ name: 'pain', severity: 6 }]);
});
