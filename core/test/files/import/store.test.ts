import { afterEach, expect, test, vi } from 'vitest';
import { dueReminder } from '../../../src/files/backup/reminder';
import { saveCheckIn } from '../../../src/diary/edits/emptyDays';
import { setting } from '../../../src/diary/records/settings';
import { allRecords } from '../../../src/files/export/csv';
import { IMPORTS_KEY, undoImport } from '../../../src/files/import/history';
import { derivedId } from '../../../src/files/import/ids';
import { deleteAll } from '../../../src/sync/wipe';
import { DAY_MS } from '../../../src/time/moment';
import { checkIn, food, stool, testDiary } from '../../support/diary';
import { importInto, read, sample } from './support';

afterEach(() => vi.unstubAllEnvs());

const stored = (diary) => diary.read(allRecords);
const undo = (diary, { id }) => diary.write((writer) => undoImport(writer, id));
const sheet = (...rows) => ['Time,Type,Foods', ...rows].join('\n');

test.each(['diary.csv', 'mysymptoms.csv', 'bearable.csv', 'cara-care', 'poop-tracker'])(
  'importing %s again adds nothing, even in another time zone',
  async (name) => {
    const { diary } = await testDiary();
    vi.stubEnv('TZ', 'Europe/London');
    expect((await importInto(diary, sample(name))).count).toBeGreaterThan(0);
    const first = await stored(diary);
    vi.stubEnv('TZ', 'Europe/Athens');
    expect((await importInto(diary, sample(name))).count).toBe(0);
    expect(await stored(diary)).toEqual(first);
  },
);

test('ids never change between versions', async () => {
  expect((await read(sheet('2026-03-02 08:00,4,'))).records[0].id).toBe('in-023wdfh19q1su9');
});

test('ids do not clash over decades of entries', () => {
  const ids = Array.from({ length: 50_000 }, (_, index) => derivedId(`bowel|${29_000_000 + index * 7}|${index % 7}|0`));
  expect(new Set(ids).size).toBe(ids.length);
});

test('overlapping files add nothing twice, while two entries at one minute both stay', async () => {
  const { diary } = await testDiary();
  const twice = ['2026-03-02 08:00,4,', '2026-03-02 08:00,4,'];
  expect((await importInto(diary, sheet('2026-03-01 08:00,3,', ...twice))).count).toBe(3);
  expect((await importInto(diary, sheet('2026-03-03 08:00,5,', ...twice))).count).toBe(1);
});

test('a later Poop Tracker export leaves the times that came first', async () => {
  const { diary } = await testDiary();
  await importInto(diary, sample('poop-tracker/earlier.csv'));
  const before = await stored(diary);
  expect((await importInto(diary, sample('poop-tracker/later.csv'))).count).toBe(1);
  expect(await stored(diary)).toEqual(expect.arrayContaining(before));
});

test('an edit stands, and a deleted entry comes back only when asked for', async () => {
  const { diary } = await testDiary();
  const text = sheet('2026-03-01 08:00,3,', '2026-03-02 08:00,4,');
  await importInto(diary, text);
  const [edited, deleted] = await stored(diary);
  await diary.write((writer) => writer.put([{ ...edited, bristol: 7 }]).then(() => writer.remove([deleted.id])));
  expect((await importInto(diary, text)).count).toBe(0);
  await importInto(diary, text, { restoreDeleted: true });
  expect((await stored(diary)).map(({ bristol }) => bristol)).toEqual([7, 4]);
});

test('the user’s review decides a food’s chips, and the meal is known again without it', async () => {
  const { diary } = await testDiary();
  const text = sheet('2026-03-01 08:00,,Latte');
  await importInto(diary, text, { review: ([latte]) => [{ ...latte, chipIds: ['coffee'], ownChip: true }] });
  const [coffee, own, chip] = await stored(diary);
  expect([coffee, own]).toMatchObject([{ chipId: 'coffee', hours: 6, words: 'Latte' }, { chipId: chip.id }]);
  expect(chip).toMatchObject({ type: 'chip', label: 'Latte' });
  expect((await importInto(diary, text)).count).toBe(0);
});

test('an import fills the gaps of a check-in, and undoing it puts the diary back as it was', async () => {
  const own = [stool('2026-03-04T06:00', 3), checkIn('2026-03-04', { pain: 1, note: 'mine' })];
  const { diary } = await testDiary(own);
  const done = await importInto(diary, sample('mysymptoms.csv'));
  expect(await stored(diary)).toContainEqual(expect.objectContaining({ pain: 1, bloating: 2, note: 'mine' }));
  await undo(diary, done);
  expect(await stored(diary)).toEqual(own);
  expect(await diary.read((reader) => reader.local(IMPORTS_KEY))).toBeNull();
  expect((await importInto(diary, sample('mysymptoms.csv'), { restoreDeleted: true })).count).toBe(done.count);
  expect(await stored(diary)).toContainEqual(expect.objectContaining({ name: 'Loperamide' }));
});

test('undoing keeps another import, and a chip that the user has logged since', async () => {
  const { diary } = await testDiary();
  const first = await importInto(diary, 'time,kind,foods\n2026-03-01T08:00Z,food,kimchi|natto');
  await importInto(diary, sheet('2026-03-02 08:00,4,'));
  const kimchi = (await stored(diary)).find(({ label }) => label === 'kimchi');
  await diary.write((writer) => writer.put([food('2026-03-05T08:00', kimchi.id)]));
  await undo(diary, first);
  expect((await stored(diary)).map(({ type, label }) => label ?? type)).toEqual(['kimchi', 'event', 'consumption']);
});

const LONG = sheet(...Array.from({ length: 3000 }, (_, hour) => `${new Date(1.7e12 + hour * 3.6e6).toISOString()},4,`));

test('a full disk in mid-import changes nothing', async () => {
  const own = [stool('2026-03-04T06:00', 3)];
  const { diary, database } = await testDiary(own);
  await database.exec('PRAGMA max_page_count = 100');
  await expect(importInto(diary, LONG)).rejects.toThrow('full');
  expect(await stored(diary)).toEqual(own);
  expect(await diary.read((reader) => reader.local(IMPORTS_KEY))).toBeNull();
});

test('cancelling at any point changes nothing', async () => {
  const { diary } = await testDiary();
  for (const last of [0, 0.5, 1]) {
    const pause = (progress) => (progress >= last ? Promise.reject(new Error('cancelled')) : undefined);
    await expect(importInto(diary, LONG, { pause })).rejects.toThrow('cancelled');
  }
  expect(await stored(diary)).toEqual([]);
});

test('a save gets through while an import is prepared, and the import does not overwrite it', async () => {
  const { diary, clock } = await testDiary([checkIn('2026-03-02', { nausea: 1 })]);
  const mine = [checkIn('2026-03-02', { nausea: 2 }), checkIn('2026-03-01', { pain: 9 })];
  clock.now += 1000;
  const pause = () => diary.write((writer) => writer.put(mine));
  const days = 'time,kind,worst_pain\n2026-03-01,day,2\n2026-03-02,day,3\n2026-03-03,day,4';
  await importInto(diary, days, { pause, at: clock.now });
  expect(await stored(diary)).toMatchObject([...mine, { day: '2026-03-03', pain: 4 }]);
});

test('an import that Delete all overtakes brings back nothing of the deleted diary', async () => {
  const { diary } = await testDiary([checkIn('2026-03-02', { note: 'private' })]);
  const pause = () => deleteAll(diary);
  await expect(importInto(diary, 'time,kind,worst_pain\n2026-03-02,day,3', { pause })).rejects.toThrow('deleted');
  expect(await stored(diary)).toEqual([]);
});

test('undoing an import keeps the check-ins and settings that the user has given since', async () => {
  const { diary } = await testDiary([checkIn('2026-03-02', { nausea: 1 })]);
  const days = 'time,kind,worst_pain,id,more\n2026-03-01,day,2,,\n2026-03-02,day,3,,';
  const done = await importInto(
    diary,
    `${days}\n,setting,,setting:dayStartHour,"{""key"":""dayStartHour"",""value"":3}"`,
  );
  expect(done.count).toBe(3);
  await diary.write(async (writer) => {
    for (const id of ['checkIn:2026-03-01', 'checkIn:2026-03-02'])
      await saveCheckIn(writer, { ...(await writer.record('checkIn', id)), note: 'mine' });
    await writer.put([setting('dayStartHour', 4)]);
  });
  await undo(diary, done);
  expect((await stored(diary)).map(({ note, value }) => note ?? value).sort()).toEqual([4, 'mine', 'mine']);
});

test('a diary that starts with an import is reminded of a backup a month later', async () => {
  const { diary, clock } = await testDiary();
  await importInto(diary, sheet('2026-03-01 08:00,3,'), { at: clock.now });
  const due = (days) => diary.read((reader) => dueReminder(reader, clock.now + days * DAY_MS));
  expect([await due(29), await due(30)]).toEqual([null, 'backUp']);
});
