// Each folder under frozen/ was written by a released version. Never rewrite one: add another when a format changes.
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openBackup } from '../../src/files/backup/file';
import { restore } from '../../src/files/backup/restore';
import { finish } from '../../src/job';
import { readCode } from '../../src/sync/key';
import { readSyncState } from '../../src/sync/state';
import { openDatabase } from '../support/database';
import { testDiary } from '../support/diary';
import { deviceOn, versionsOf } from '../sync/support/device';
import { memoryCloud } from '../sync/support/memoryCloud';

const FROZEN = import.meta.dirname;
const key = readCode('Q5FP-7TPE-GEFK-QMT6-S722-RT4M-EQQV-2Z6C');

describe.each(['0.1'])('what format %s stored still opens', (format) => {
  const path = (...names) => join(FROZEN, format, ...names);

  async function expectEverything(diary) {
    const slice = await diary.read((reader) => reader.slice({ from: '2026-03-01', to: '2026-03-31' }));
    const shown = Object.values(slice).flat();
    for (const record of JSON.parse(readFileSync(path('records.json'), 'utf8'))) {
      if (record.type === 'setting') expect(slice.settings[record.key]).toEqual(record.value);
      else expect(shown).toContainEqual(expect.objectContaining(record));
    }
    expect(await versionsOf(diary)).toContainEqual(expect.objectContaining({ id: 'deleted', body: null }));
  }

  test('a database', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'gut-diary-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    copyFileSync(path('diary.db'), join(folder, 'diary.db'));
    const { diary, database } = await testDiary([], openDatabase(join(folder, 'diary.db')));
    await expectEverything(diary);
    expect(await diary.read(readSyncState)).toMatchObject({ mode: 'on', keyId: key.id, generation: 0 });
    database.close();
  });

  test('a backup', async () => {
    const { diary } = await testDiary();
    const versions = finish(openBackup(readFileSync(path('backup.gutdiary')), key));
    await restore(diary, versions, { bringBackDeleted: false, now: 0 });
    await expectEverything(diary);
  });

  test('a cloud folder', async () => {
    const cloud = memoryCloud();
    for (const name of readdirSync(path('cloud'))) await cloud.save(name, readFileSync(path('cloud', name)));
    const device = await deviceOn(cloud, { key });
    await device.sync();
    await expectEverything(device.diary);
  });
});
