import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { BUILT_IN_CHIPS } from '../../src/diary/records/chip';
import { setting } from '../../src/diary/records/settings';
import { finish } from '../../src/job';
import { dueReminder } from '../../src/files/backup/reminder';
import { isStuck } from '../../src/sync/state';
import { SyncError } from '../../src/sync/cloud';
import { sealBatch } from '../../src/sync/batch';
import { disconnect, ignoreOtherDiaries } from '../../src/sync/connect';
import { keyIdsIn, newFileName } from '../../src/sync/fileName';
import { newKey } from '../../src/sync/key';
import { importInto } from '../files/import/support';
import { checkIn, food, gas, stool } from '../support/diary';
import { contentsOf, deviceOn, KEY, syncInOrder } from './support/device';
import { memoryCloud } from './support/memoryCloud';

const entry = (id, fields) => stool('2026-03-02T08:00', 4, { id, ...fields });
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function pair(records = []) {
  const cloud = memoryCloud();
  const [phone, tablet] = [await deviceOn(cloud, { records }), await deviceOn(cloud)];
  await syncInOrder(phone, tablet);
  return { cloud, phone, tablet };
}

/** As another version of the app would upload them. */
async function upload(cloud, records) {
  const name = newFileName(KEY.id, 0, randomBytes);
  const versions = records.map(([id, type, record]) => ({ id, type, updatedAt: 5, body: JSON.stringify(record) }));
  await cloud.save(name, finish(sealBatch(KEY, name, versions, randomBytes)));
}

const newestFile = (cloud) => [...cloud.files.values()].at(-1);

test('two diaries that join keep all their entries, one set of chips, and each setting', async () => {
  const cloud = memoryCloud();
  const slowCoffee = { ...BUILT_IN_CHIPS.find(({ id }) => id === 'coffee'), digestionHours: 9 };
  const phone = await deviceOn(cloud, { records: [entry('a'), slowCoffee, setting('dayStartHour', 3)] });
  const tablet = await deviceOn(cloud, { records: [entry('b'), setting('nickname', 'Fern')] });
  await syncInOrder(phone, tablet, phone);
  for (const { diary } of [phone, tablet]) {
    const { events, chips, settings } = await diary.read((reader) => reader.slice(MARCH));
    expect(events.map(({ id }) => id).sort()).toEqual(['a', 'b']);
    expect(chips).toEqual(BUILT_IN_CHIPS.map((chip) => (chip.id === 'coffee' ? slowCoffee : chip)));
    expect(settings).toMatchObject({ dayStartHour: 3, nickname: 'Fern' });
  }
});

test('a stool, gas and a meal are the same size in the cloud', async () => {
  const { cloud, phone } = await pair();
  for (const record of [
    entry('a', { note: 'after the curry' }),
    gas('2026-03-02T09:00', 2),
    food('2026-03-02T10:00', 'coffee'),
  ]) {
    await phone.put(record);
    await phone.sync();
  }
  expect([...cloud.files.values()].map(({ bytes }) => bytes.length)).toEqual([1024, 1024, 1024, 1024]);
});

test('logging goes on while the cloud hangs, and an edit made meanwhile is not taken for sent', async () => {
  const { cloud, phone, tablet } = await pair();
  await phone.put(entry('a'));
  phone.link.cloud = {
    ...cloud,
    save: (...file) => phone.put(entry('a', { bristol: 6 })).then(() => cloud.save(...file)),
  };
  await syncInOrder(phone, phone, tablet);
  expect((await tablet.diary.read((reader) => reader.record('event', 'a'))).bristol).toBe(6);
});

describe('a file that was tampered with', () => {
  test.each([
    ['altered', (file) => (file.bytes = file.bytes.map((byte, at) => byte ^ Number(at === 500)))],
    ['cut', (file) => (file.bytes = file.bytes.slice(0, -1))],
    ['emptied', (file) => (file.bytes = new Uint8Array())],
  ])('is refused, reported and left in place when %s, and merged once it is whole', async (_, tamper) => {
    const { cloud, phone, tablet } = await pair();
    await phone.put(entry('hidden'));
    await phone.sync();
    const file = newestFile(cloud);
    const { bytes } = file;
    tamper(file);
    await phone.put(entry('later'));
    await syncInOrder(phone, tablet, tablet);
    expect([await tablet.ids(), (await tablet.state()).findings.damaged]).toEqual([['later'], 1]);
    expect([...cloud.files.values()]).toContain(file);
    file.bytes = bytes;
    await tablet.sync();
    expect([await tablet.ids(), (await tablet.state()).findings.damaged]).toEqual([['hidden', 'later'], 0]);
  });

  test('cannot pass for Delete all by taking the name of a later generation', async () => {
    const { cloud, tablet } = await pair([entry('a')]);
    await cloud.save(newFileName(KEY.id, 1, randomBytes), [...cloud.files.values()][0].bytes);
    await tablet.sync();
    expect([await tablet.ids(), (await tablet.state()).findings.damaged]).toEqual([['a'], 1]);
  });

  test('keeps a device from joining while it hides the generation', async () => {
    const cloud = memoryCloud();
    await cloud.save(newFileName(KEY.id, 1, randomBytes), randomBytes(1024));
    const phone = await deviceOn(cloud, { records: [entry('a')] });
    await expect(phone.sync()).rejects.toMatchObject({ problem: 'damaged' });
    expect(cloud.files.size).toBe(1);
  });
});

test('a file that the cloud loses is uploaded again', async () => {
  const { cloud, phone } = await pair([entry('a')]);
  await cloud.delete([[...cloud.files.keys()].at(-1)]);
  await phone.sync();
  expect(contentsOf(cloud).map(({ id }) => id)).toEqual(['a']);
});

describe('another key', () => {
  async function strangers() {
    const cloud = memoryCloud();
    const phone = await deviceOn(cloud, { records: [entry('a')] });
    const tablet = await deviceOn(cloud, { records: [entry('b')], key: newKey(randomBytes) });
    await syncInOrder(phone, tablet, phone);
    return { cloud, phone, tablet };
  }

  test('merges nothing and is reported, until the user leaves it alone', async () => {
    const { phone, tablet } = await strangers();
    expect([await phone.ids(), (await phone.state()).findings.otherKeyIds]).toEqual([['a'], [tablet.link.key.id]]);
    await ignoreOtherDiaries(phone.diary);
    await phone.sync();
    expect((await phone.state()).findings.otherKeyIds).toEqual([]);
  });

  test('brings both diaries together once its code is entered, and leaves no second copy', async () => {
    const { cloud, phone, tablet } = await strangers();
    tablet.link.key = KEY;
    await tablet.connect();
    await syncInOrder(tablet, phone);
    expect([await phone.ids(), await tablet.ids(), keyIdsIn([...cloud.files.values()]).keyIds]).toEqual([
      ['a', 'b'],
      ['a', 'b'],
      [KEY.id],
    ]);
    expect((await phone.state()).findings.otherKeyIds).toEqual([]);
  });
});

describe('compaction', () => {
  test('keeps the number of files small', async () => {
    const { cloud, phone, tablet } = await pair();
    for (let count = 0; count < 80; count++) await phone.put(entry(`e${count}`)).then(phone.sync);
    await tablet.sync();
    expect(cloud.files.size).toBeLessThanOrEqual(33);
    expect(await tablet.ids()).toHaveLength(80);
  });

  test('takes what was deleted out of the cloud with the same sync, and keeps its tombstone', async () => {
    const { cloud, phone } = await pair([entry('a', { note: 'private' }), entry('b')]);
    await phone.remove('a');
    await phone.sync();
    expect(JSON.stringify(contentsOf(cloud))).not.toContain('private');
    expect(contentsOf(cloud)).toContainEqual(expect.objectContaining({ id: 'a', body: null }));
  });

  test('deletes nothing if the cloud does not give the new file back whole', async () => {
    const { cloud, phone } = await pair([entry('a'), entry('b')]);
    await phone.remove('a');
    phone.link.cloud = { ...cloud, save: (name, bytes) => cloud.save(name, bytes.slice(1)) };
    await expect(phone.sync()).rejects.toThrow();
    expect(contentsOf(cloud).map(({ id }) => id)).toContain('b');
  });
});

describe('what a newer version wrote', () => {
  test('survives an edit and a compaction by this one', async () => {
    const { cloud, phone } = await pair();
    const records = [
      ['a', 'event', { ...entry('a'), colour: { hue: 30 } }],
      ['b', 'weight', { id: 'b', kilograms: 61, day: 'now' }],
      ['c', 'event', { ...entry('c'), source: 'ring' }],
    ];
    await upload(cloud, [...records, ['d', 'event', entry('d')]]);
    await phone.sync();
    await phone.put(entry('a', { bristol: 2 }));
    await phone.remove('d');
    await phone.sync();

    const newcomer = await deviceOn(cloud);
    await newcomer.sync();
    const [a, b, c] = (await newcomer.versions()).map(({ body }) => JSON.parse(body));
    expect([a, b, c]).toEqual([{ ...records[0][2], bristol: 2 }, records[1][2], records[2][2]]);
  });

  test('in a later file format is reported and left alone', async () => {
    const { cloud, phone } = await pair();
    await cloud.save(newFileName(KEY.id, 0, randomBytes).replace('v2', 'v3'), randomBytes(10));
    await phone.sync();
    expect([(await phone.state()).findings, cloud.files.size]).toEqual([{ damaged: 0, tooNew: 1, otherKeyIds: [] }, 2]);
  });
});

test('a record that breaks the rules never reaches a screen, and one that lacks a default gets it', async () => {
  const { cloud, phone } = await pair();
  const { ticked, ...withoutTicked } = entry('sparse');
  await upload(cloud, [
    ['type9', 'event', { ...entry('type9'), bristol: 9 }],
    ['nameless', 'chip', { type: 'chip', id: 'nameless', label: 5 }],
    ['disguised', 'chip', entry('disguised')],
    ['text', 'event', 'not a record'],
    ['setting:constructor', 'setting', { type: 'setting', id: 'setting:constructor', key: 'constructor', value: 1 }],
    ['sparse', 'event', withoutTicked],
  ]);
  await phone.sync();
  const { events, chips } = await phone.diary.read((reader) => reader.slice(MARCH));
  expect([events, chips]).toEqual([[{ ...withoutTicked, ticked }], BUILT_IN_CHIPS]);
});

test('turned off, it makes no request; turned on again, it carries on', async () => {
  const { cloud, phone, tablet } = await pair([entry('a')]);
  await disconnect(phone.diary);
  await phone.put(entry('b'));
  cloud.requests = 0;
  await phone.sync();
  expect(cloud.requests).toBe(0);
  await phone.connect();
  await syncInOrder(phone, tablet);
  expect(contentsOf(cloud).map(({ id }) => id)).toEqual(['a', 'b']);
});

test('importing a file on a device that has not synced yet undoes no edit, deletion or check-in', async () => {
  const file = 'Time,Type,Pain (0-10)\n2026-03-01 08:00,3,\n2026-03-02 08:00,4,\n2026-03-03 08:00,5,2';
  const cloud = memoryCloud();
  const phone = await deviceOn(cloud, { records: [checkIn('2026-03-03', { note: 'by hand' })] });
  const march = () => phone.diary.read((reader) => reader.slice(MARCH));
  await importInto(phone.diary, file);
  const [edited, deleted] = (await march()).events;
  await phone.put({ ...edited, bristol: 7 });
  await phone.remove(deleted.id);

  const tablet = await deviceOn(cloud);
  tablet.clock.now += 3_600_000;
  await importInto(tablet.diary, file);
  await syncInOrder(phone, tablet, phone);
  expect(await march()).toMatchObject({ events: [{ bristol: 7 }, { bristol: 5 }], checkIns: [{ note: 'by hand' }] });
});

describe('sync says what is true', () => {
  const reminderOn = ({ diary, clock }) => diary.read((reader) => dueReminder(reader, clock.now));

  test('of a cloud that hangs through every visit', async () => {
    const { cloud, phone } = await pair([entry('a')]);
    const began = phone.clock.now;
    await new Promise((asked) => {
      phone.link.cloud = { ...cloud, fetchChanges: () => new Promise(() => asked()) };
      void phone.sync();
    });
    const state = await phone.state();
    expect([isStuck(state, began + 60_000), isStuck(state, began + 3_600_000)]).toEqual([false, true]);
    phone.clock.now += 41 * 86_400_000;
    expect(await reminderOn(phone)).toBe('syncStalled');
  });

  test('of a wait that the cloud asks for, until it is over', async () => {
    const { cloud, phone } = await pair();
    phone.link.cloud = { ...cloud, fetchChanges: () => Promise.reject(new SyncError('busy', 120_000)) };
    await expect(phone.sync()).rejects.toThrow();
    expect(await phone.state()).toMatchObject({ problem: 'busy', waitUntil: phone.clock.now + 120_000 });
    phone.link.cloud = cloud;
    await phone.sync();
    expect(await phone.state()).toMatchObject({ problem: null, waitUntil: null, tryingSince: null });
  });
});
