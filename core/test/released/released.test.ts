// Each folder here was written by that release. Never rewrite one: add another when a format changes.
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { answerCheckIn } from '../../src/diary/edits/checkIn';
import { openBackup } from '../../src/files/backup/file';
import { previewRestore, restore } from '../../src/files/backup/restore';
import { undoImport } from '../../src/files/import/history';
import { finish } from '../../src/job';
import { readCode } from '../../src/sync/key';
import { readSyncState } from '../../src/sync/state';
import { file, importInto, noPause } from '../files/import/support';
import { openDatabase } from '../support/database';
import { testDiary } from '../support/diary';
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
