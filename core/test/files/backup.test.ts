import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { makeBackup, openBackup } from '../../src/files/backup/file';
import { BACKED_UP_KEY, dueReminder, REMINDED_KEY } from '../../src/files/backup/reminder';
import { previewRestore, restore } from '../../src/files/backup/restore';
import { finish } from '../../src/job';
import { sampleDiary } from '../../src/sample/sampleDiary';
import { newKey } from '../../src/sync/key';
import { changeSyncState } from '../../src/sync/state';
import { deleteAll } from '../../src/sync/wipe';
import { DAY_MS } from '../../src/time/moment';
import { stool, testDiary } from '../support/diary';
import { deviceOn, KEY, syncInOrder, versionsOf } from '../sync/support/device';
import { memoryCloud } from '../sync/support/memoryCloud';

const entry = (id, fields) => stool('2026-03-02T08:00', 4, { id, ...fields });
const backUp = (diary) => makeBackup(diary, KEY, randomBytes, () => undefined);
const open = (bytes, key = KEY) => finish(openBackup(bytes, key));

test('a backup brings every record to a new phone, and shows none of it', async () => {
  const note = 'Żurek 🍲 "twice"\n\u2028\ud800 '.repeat(20_000);
  const { diary } = await testDiary([...sampleDiary(Date.UTC(2026, 5, 1)), entry('long', { note }), entry('gone')]);
  await diary.write((writer) => writer.remove(['gone']));
  const bytes = await backUp(diary);
  const { diary: fresh } = await testDiary();
  await restore(fresh, open(bytes), { bringBackDeleted: false, now: 0 });
  expect(await versionsOf(fresh)).toEqual(await versionsOf(diary));
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/bristol|coffee|twice/);
});

test('an empty diary makes a backup that opens', async () => {
  expect(open(await backUp((await testDiary()).diary))).toEqual([]);
});

test('a restore that Delete all overtakes fails, and does not bring only a part', async () => {
  const { diary } = await testDiary([entry('held')]);
  const versions = open(await backUp((await testDiary([entry('held'), entry('missing')])).diary));
  const restoring = restore(diary, versions, { bringBackDeleted: false, now: 0 }, () => deleteAll(diary));
  await expect(restoring).rejects.toThrow('deleted');
  expect(await versionsOf(diary)).toEqual([]);
});

test('a restore keeps newer edits, and brings deleted entries back only when asked, on every device', async () => {
  const cloud = memoryCloud();
  const phone = await deviceOn(cloud, { records: [entry('edited'), entry('deleted')] });
  const tablet = await deviceOn(cloud);
  const versions = open(await backUp(phone.diary));
  phone.clock.now += DAY_MS;
  await phone.put(entry('edited', { bristol: 6 }), entry('newer'));
  await phone.remove('deleted');
  await syncInOrder(phone, tablet);
  const before = await phone.versions();

  expect(await previewRestore(phone.diary, versions, () => undefined)).toEqual({
    added: 0,
    updated: 0,
    kept: 1,
    removed: 0,
    deleted: 1,
  });
  await restore(phone.diary, versions, { bringBackDeleted: false, now: 0 });
  expect(await phone.versions()).toEqual(before);
  await restore(phone.diary, versions, { bringBackDeleted: true, now: 0 });
  await syncInOrder(phone, tablet);
  expect(await tablet.ids()).toEqual(['deleted', 'edited', 'newer']);
  expect((await tablet.diary.read((reader) => reader.record('event', 'edited'))).bristol).toBe(6);
});

test('a save gets through while a restore is prepared, and stays', async () => {
  const versions = open(await backUp((await testDiary([entry('a'), entry('b')])).diary));
  const { diary, clock } = await testDiary();
  clock.now += DAY_MS;
  const save = () => diary.write((writer) => writer.put([entry('a', { bristol: 7 })]));
  await restore(diary, versions, { bringBackDeleted: false, now: clock.now }, save);
  expect((await versionsOf(diary)).map(({ body }) => JSON.parse(body).bristol)).toEqual([7, 4]);
});

test('a file that is not whole, not ours or not for this key gives nothing, and says why', async () => {
  const records = ['a', 'b'].map((id) => entry(id, { note: 'x'.repeat(200_000) }));
  const bytes = Buffer.from(await backUp((await testDiary(records)).diary));
  const start = bytes.indexOf('\n') + 1;
  const part = 4 + bytes.readUint32BE(start);
  const [header, first, second, end] = [0, start, start + part, start + 2 * part].map((from, at, all) =>
    bytes.subarray(from, all[at + 1]),
  );
  expect(open(Buffer.concat([header, first, second, end]))).toHaveLength(2);

  for (const parts of [[], [first, second], [first, end], [second, first, end], [first, second, end, end]])
    expect(open(Buffer.concat([header, ...parts]))).toBe('damaged');
  for (let length = 20; length < bytes.length; length += 397) expect(open(bytes.subarray(0, length))).toBe('damaged');
  for (let at = start; at < bytes.length; at += 257)
    expect(open(bytes.map((byte, place) => byte ^ Number(place === at)))).toBe('damaged');
  expect(open(bytes, newKey(randomBytes))).toBe('otherKey');
  expect(open(Buffer.from('gut-diary-backup 3 anything'))).toBe('tooNew');
  for (const text of ['', 'date,time,bristol']) expect(open(Buffer.from(text))).toBe('notABackup');
});

describe('the reminder', () => {
  const due = (diary, day) => diary.read((reader) => dueReminder(reader, day * DAY_MS));
  const note = (diary, key, day) => diary.write((writer) => writer.setLocal(key, day * DAY_MS));

  test('comes a month after the first entry, a backup or being put off, and never for an empty diary', async () => {
    const { diary, clock } = await testDiary();
    clock.now = 100 * DAY_MS;
    expect(await due(diary, 100)).toBeNull();
    await diary.write((writer) => writer.put([entry('a')]));
    expect([await due(diary, 129), await due(diary, 130)]).toEqual([null, 'backUp']);
    await note(diary, BACKED_UP_KEY, 131);
    expect([await due(diary, 160), await due(diary, 161)]).toEqual([null, 'backUp']);
    await note(diary, REMINDED_KEY, 161);
    expect([await due(diary, 190), await due(diary, 191)]).toEqual([null, 'backUp']);
  });

  test('is silent while sync works, and speaks once it has failed for a week', async () => {
    const { diary } = await deviceOn(memoryCloud(), { records: [entry('a')] });
    expect(await due(diary, 100)).toBeNull();
    await diary.write((writer) => changeSyncState(writer, { problem: 'full', syncedAt: 100 * DAY_MS }));
    expect([await due(diary, 106), await due(diary, 107)]).toEqual([null, 'syncStalled']);
  });
});
