import { afterEach, describe, expect, test, vi } from 'vitest';
import { dueReminder } from '../../../src/files/backup/reminder';
import { answerCheckIn } from '../../../src/diary/edits/checkIn';
import { setting } from '../../../src/diary/records/settings';
import { forecast } from '../../../src/files/import/compare';
import { IMPORTS_KEY, undoImport } from '../../../src/files/import/history';
import { derivedId } from '../../../src/files/import/ids';
import { deleteAll } from '../../../src/sync/wipe';
import { DAY_MS } from '../../../src/time/moment';
import { checkIn, food, stool, testDiary } from '../../support/diary';
import { importInto, noPause, read, sample } from './support';

afterEach(() => vi.unstubAllEnvs());

const stored = (diary) => diary.read((reader) => reader.all());
const checkIns = async (diary) =>
  (await diary.read((reader) => reader.slice({ from: '2026-03-01', to: '2026-03-31' }))).checkIns;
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

test('an import fills the gaps of a check-in, and undoing it puts the diary back as it was', async () => {
  const own = [checkIn('2026-03-04', { pain: 1, note: 'mine' }), stool('2026-03-04T06:00', 3)];
  const { diary } = await testDiary(own);
  const files = [...sample('mysymptoms.csv'), 'Date,Pain,Bloating\n2026-03-04,5,severe'];
  const done = await importInto(diary, files);
  expect(await checkIns(diary)).toContainEqual(expect.objectContaining({ pain: 1, bloating: 3, note: 'mine' }));
  await undo(diary, done);
  expect(await stored(diary)).toEqual(own);
  expect(await diary.read((reader) => reader.local(IMPORTS_KEY))).toBeNull();
  expect((await importInto(diary, files)).count).toBe(done.count);
  expect(await stored(diary)).toContainEqual(expect.objectContaining({ name: 'Loperamide' }));
});

test('undoing keeps another import, and a chip that the user has logged since', async () => {
  const { diary } = await testDiary();
  const first = await importInto(diary, 'time,kind,foods\n2026-03-01T08:00Z,food,kimchi|natto');
  await importInto(diary, sheet('2026-03-02 08:00,4,'));
  const kimchi = (await stored(diary)).find(({ label }) => label === 'kimchi');
  await diary.write((writer) => writer.put([food('2026-03-05T08:00', kimchi.id)]));
  await undo(diary, first);
  expect((await stored(diary)).map(({ type, label }) => label ?? type)).toEqual(['kimchi', 'consumption', 'event']);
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
  for (const last of [0, 0.5, 0.95]) {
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
  expect(await checkIns(diary)).toMatchObject([{ pain: 9 }, { nausea: 2, pain: 3 }, { pain: 4 }]);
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
  expect(done.count).toBe(2);
  await diary.write(async (writer) => {
    for (const day of ['2026-03-01', '2026-03-02']) await answerCheckIn(writer, day, { note: 'mine' });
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

test('an answer that an import added can be taken back', async () => {
  const { diary } = await testDiary([checkIn('2026-03-02', { nausea: 1 })]);
  await importInto(diary, 'time,kind,worst_pain,bloating\n2026-03-02,day,3,2');
  await diary.write((writer) => answerCheckIn(writer, '2026-03-02', { pain: null }));
  expect(await checkIns(diary)).toMatchObject([{ nausea: 1, pain: null, bloating: 2 }]);
});

describe('a likely double is pointed out, and added only when asked for', () => {
  const inApp = [stool('2026-03-02T08:10:45', 4)];
  test.each([
    ['a stool that was logged at that minute', inApp, null, sheet('2026-03-02 08:10,5,', '2026-03-02 08:11,5,'), 1, 1],
    ['one of two at that minute', inApp, null, sheet('2026-03-02 08:10,4,', '2026-03-02 08:10,4,'), 1, 1],
    [
      'one logged abroad at that clock time',
      [stool('2026-03-02T08:10+09:00', 4)],
      null,
      sheet('2026-03-02 08:10,4,'),
      1,
      0,
    ],
    ['a corrected type', [], sheet('2026-03-02 08:10,4,'), sheet('2026-03-02 08:10,6,'), 1, 0],
    [
      'a corrected type with no time',
      [],
      'Date,Type\n2026-03-02,4\n2026-03-02,3',
      'Date,Type\n2026-03-02,4\n2026-03-02,6',
      1,
      0,
    ],
    ['a day’s count beside the app’s entry', inApp, null, 'Date,BMs\n2026-03-02,3', 1, 2],
    ['a corrected meal', [], sheet('2026-03-02 08:10,,Latte'), sheet('2026-03-02 08:10,,Large latte'), 1, 0],
    [
      'a meal of that day with the same food',
      [],
      sheet('2026-03-02 08:10,,Latte'),
      'Date,Food\n2026-03-02,Soup\n2026-03-02,latte',
      1,
      1,
    ],
    [
      'not a second stool in the same file',
      [],
      sheet('2026-03-02 08:10,4,'),
      sheet('2026-03-02 08:10,4,', '2026-03-02 08:10,6,'),
      0,
      1,
    ],
  ])('%s', async (_, records, earlier, text, doubles, fresh) => {
    vi.stubEnv('TZ', 'UTC');
    const { diary } = await testDiary(records);
    if (earlier) await importInto(diary, earlier);
    expect((await forecast(diary, (await read(text)).entries, noPause)).double.total).toBe(doubles);
    expect((await importInto(diary, text)).count).toBe(fresh);
    expect((await importInto(diary, text, { addDoubles: true })).count).toBe(doubles);
  });
});
