import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { dueReminder } from '../../src/files/backup/reminder';
import { SyncError } from '../../src/sync/cloud';
import { disconnect, survey } from '../../src/sync/connect';
import { decide } from '../../src/sync/generation';
import { deleteAll, finishWipe, wipeRecords } from '../../src/sync/wipe';
import { openDatabase } from '../support/database';
import { checkIn, food, stool, testDiary } from '../support/diary';
import { contentsOf, deviceOn, KEY, syncInOrder } from './support/device';
import { memoryCloud } from './support/memoryCloud';

const entry = (id, fields) => stool('2026-03-02T08:00', 4, { id, ...fields });
const kiwi = { type: 'chip', id: 'kiwi', label: 'kiwi' };

const reminderOn = ({ diary, clock }) => diary.read((reader) => dueReminder(reader, clock.now));

async function pair(database?) {
  const cloud = memoryCloud();
  const records = [entry('old', { note: 'private words' }), checkIn('2026-03-02', { pain: 3 }), kiwi];
  const [phone, tablet] = [await deviceOn(cloud, { records, database }), await deviceOn(cloud)];
  await syncInOrder(phone, tablet);
  return { cloud, phone, tablet };
}

test('empties the device at once, and the cloud and the other device at their next sync', async () => {
  const { cloud, phone, tablet } = await pair();
  await deleteAll(phone.diary);
  expect(await phone.versions()).toEqual([]);
  await syncInOrder(phone, tablet);
  expect([await tablet.versions(), contentsOf(cloud), cloud.files.size]).toEqual([[], [], 1]);
  expect([await phone.state(), (await tablet.state()).mode]).toEqual([null, 'on']);
});

test('leaves nothing of the diary in the database file', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'gut-diary-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const database = openDatabase(join(folder, 'diary.db'));
  const { phone } = await pair(database);
  const legible = () =>
    readdirSync(folder, { withFileTypes: true })
      .filter((file) => file.isFile())
      .some(({ name }) =>
        /private words|2026-03-02|kiwi|first account/.test(readFileSync(join(folder, name), 'latin1')),
      );
  expect(legible()).toBe(true);
  await deleteAll(phone.diary);
  await finishWipe(phone.diary, async () => undefined);
  await phone.sync();
  database.close();
  expect(legible()).toBe(false);
});

test('finishes outside the database after an interruption, and only once', async () => {
  const { diary } = await testDiary([entry('a')]);
  await deleteAll(diary);
  await expect(finishWipe(diary, () => Promise.reject(new Error('killed')))).rejects.toThrow();
  const clear = vi.fn();
  await finishWipe(diary, clear);
  await finishWipe(diary, clear);
  expect(clear.mock.calls).toEqual([['here']]);
});

test('tapped while another device’s is being finished here, it is still finished in full', async () => {
  const { diary } = await testDiary([entry('a')]);
  await diary.write((writer) => wipeRecords(writer, 'elsewhere'));
  const clear = vi.fn().mockImplementationOnce(() => deleteAll(diary));
  await finishWipe(diary, clear);
  expect(clear.mock.calls).toEqual([['elsewhere'], ['here']]);
});

test('started offline, it finishes later and spares what was logged since', async () => {
  const { cloud, phone, tablet } = await pair();
  phone.link.cloud = { ...cloud, fetchChanges: () => Promise.reject(new SyncError('unreachable')) };
  await deleteAll(phone.diary);
  await expect(phone.sync()).rejects.toThrow();
  await phone.put(entry('since'));
  phone.link.cloud = cloud;
  await syncInOrder(phone, tablet);
  expect([await phone.ids(), await tablet.ids(), contentsOf(cloud)]).toEqual([['since'], [], []]);
});

test('makes room for its marker in a full cloud', async () => {
  const { cloud, phone, tablet } = await pair();
  cloud.capacity = cloud.files.size;
  await deleteAll(phone.diary);
  await syncInOrder(phone, tablet);
  expect(await tablet.versions()).toEqual([]);
});

test('is not undone by a sync that was under way', async () => {
  const { cloud, phone, tablet } = await pair();
  await tablet.put(entry('arriving'));
  await tablet.sync();
  phone.link.cloud = { ...cloud, read: (ref) => deleteAll(phone.diary).then(() => cloud.read(ref)) };
  await phone.sync();
  expect(await phone.versions()).toEqual([]);
});

test('a device that had sync off meanwhile keeps everything until its user answers', async () => {
  const { phone, tablet } = await pair();
  await disconnect(tablet.diary);
  const diary = await tablet.versions();
  await deleteAll(phone.diary);
  await phone.sync();
  await tablet.connect();
  await tablet.sync();
  expect([await tablet.versions(), await reminderOn(tablet)]).toEqual([diary, 'undecided']);
  await decide(tablet.diary, 'keep');
  await phone.connect();
  await syncInOrder(tablet, phone);
  expect(await phone.versions()).toEqual(diary);
});

test('made offline, it leaves the other device to ask about all that it had not seen', async () => {
  const { phone, tablet } = await pair();
  await phone.put(entry('edited'), entry('removed'));
  await syncInOrder(phone, tablet);
  await phone.put(entry('old', { bristol: 1 }));
  await phone.remove('removed');
  await deleteAll(phone.diary);
  await tablet.put(entry('later'), entry('edited', { note: 'unread' }));
  await syncInOrder(tablet, phone, tablet);
  expect([(await tablet.state()).undecided, await tablet.ids()]).toEqual(Array(2).fill(['edited', 'later']));
});

test('the other device says that it was emptied, and the cloud then holds no diary', async () => {
  const { cloud, phone, tablet } = await pair();
  await deleteAll(phone.diary);
  await syncInOrder(phone, tablet);
  expect(await reminderOn(tablet)).toBe('emptied');
  expect(await survey(cloud)).toMatchObject({ keyIds: [], deletedKeyIds: [KEY.id] });
  await tablet.put(entry('new')).then(tablet.sync);
  expect((await survey(cloud)).keyIds).toEqual([KEY.id]);
});

test('takes nothing from a device that joins afterwards', async () => {
  const { cloud, phone, tablet } = await pair();
  await deleteAll(phone.diary);
  await phone.sync();
  await syncInOrder(await deviceOn(cloud, { records: [entry('new')] }), tablet);
  expect(await tablet.ids()).toEqual(['new']);
});

describe('entries that the other device never uploaded', () => {
  async function asked() {
    const { cloud, phone, tablet } = await pair();
    await tablet.put(food('2026-03-03T08:00', 'kiwi', 8, { id: 'unsent' }));
    await deleteAll(phone.diary);
    await syncInOrder(phone, tablet, tablet);
    expect([(await tablet.state()).undecided, await tablet.ids(), contentsOf(cloud)]).toEqual([
      ['unsent'],
      ['kiwi', 'unsent'],
      [],
    ]);
    await tablet.put(entry('since'));
    return async (answer) => {
      await decide(tablet.diary, answer);
      await tablet.sync();
      return [await tablet.ids(), contentsOf(cloud).length];
    };
  }

  test('can be kept, with the foods that they name', async () =>
    expect(await (await asked())('keep')).toEqual([['kiwi', 'since', 'unsent'], 3]));

  test('can be deleted, without those logged since the question', async () =>
    expect(await (await asked())('delete')).toEqual([['since'], 1]));
});
