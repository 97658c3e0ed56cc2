import { strFromU8 } from 'fflate';
import { expect, test } from 'vitest';
import { foodDetail } from '../../../src/evidence/triggers/analyze';
import { dominantType } from '../../../src/diary/bristol';
import { dayLogs } from '../../../src/diary/days';
import { logEvent } from '../../../src/diary/edits/logEvent';
import { sliceOf } from '../../../src/diary/slice';
import { exportCsv } from '../../../src/files/export/csv';
import { summarise } from '../../../src/figures/summary';
import { finish } from '../../../src/job';
import { testDiary } from '../../support/diary';
import { file, importInto, read } from './support';

const march = ({ records }) => sliceOf(records, { from: '2026-03-01', to: '2026-03-31' });
const stoolsByDay = async (input, options) =>
  dayLogs(march(await read(input, options))).map(({ stools }) => stools.length);
const daily = (name, ...counts) =>
  [`Date,${name}`, ...counts.map((count, day) => `2026-03-0${day + 1},${count}`)].join('\n');
const NO_TYPES = { answers: { bristolColumn: 0 } };

test.each(['BMs', 'Stools', 'No. of stools', 'Stool count', 'Bowel movements per day'])(
  '"%s" with no types counts for frequency, and gives no type to a figure or a day',
  async (name) => {
    const diary = await read(daily(name, 2, 0, 0, 9, 1, 0));
    expect(summarise(march(diary))).toMatchObject({
      days: { forRates: 6, confirmedEmpty: 3 },
      stools: { count: 12, perDay: 2 },
      bristol: { observed: 0 },
    });
    expect(dominantType(diary.of('event'))).toBeNull();
    expect(diary.skipped).toEqual([]);
    expect(diary.notices.join()).toContain(`“${name}” is read as the day’s number of stools`);
  },
);

test('the stools have no type and no time, and survive an export', async () => {
  const { records } = await read(daily('BMs', 1));
  expect(records).toMatchObject([{ kind: 'bowel', bristol: null, untimed: true, note: '', source: 'import' }]);
  expect((await read(file(finish(exportCsv(records))))).records).toEqual(records);
});

test('an export leaves their type empty, and takes one that is then typed in', async () => {
  const exported = strFromU8(finish(exportCsv((await read(daily('BMs', 2))).records)));
  expect(exported.match(/,bowel,\d?,/g)).toEqual([',bowel,,', ',bowel,,']);
  expect((await read(exported.replace(',bowel,,', ',bowel,6,'))).of('event')).toMatchObject([
    { bristol: 6, assumed: false },
    { bristol: null },
  ]);
});

test('choosing a type for one does not change what the next quick log assumes', async () => {
  const [counted] = (await read(daily('BMs', 1))).records;
  const { diary } = await testDiary([counted]);
  await diary.write((writer) => logEvent(writer, { ...counted, bristol: 7, assumed: false }, counted));
  expect(await diary.read((reader) => reader.record('event', counted.id))).toMatchObject({ bristol: 7 });
  expect((await diary.read((reader) => reader.profile())).settings.lastBristol).toBe(4);
});

test('a food’s page lists them, with no type, among what followed it', async () => {
  const slice = march(await read([daily('BMs', 2), 'time,kind,foods\n2026-03-01,food,lactose']));
  const [{ events }] = finish(foodDetail(slice, 'lactose', null)).occasions;
  expect(events).toMatchObject(Array(2).fill({ kind: 'bowel', bristol: null }));
});

test('the day’s details go to one stool, and its notes and ratings to its check-in', async () => {
  const diary = await read('Date,BMs,Blood,Pain (0-10),Foods,Notes\n2026-03-01,2,yes,6,latte,Tired');
  expect(diary.of('event')).toMatchObject([{ blood: 'ungraded' }, { blood: null }]);
  expect(diary.of('checkIn')).toMatchObject([{ pain: 6, noStool: false, note: expect.stringContaining('Tired') }]);
  expect(diary.meals).toEqual(['~2026-03-01T12:00 latte']);
});

test('an empty or unreadable count is listed once, and is no day with none', async () => {
  const diary = await read(daily('BMs', 1, '', 'a few', 2));
  expect(diary.skippedLines).toEqual([3, 4]);
  expect(diary.of('checkIn')).toEqual([]);
});

test.each([
  ['add up where they differ', [1, 1, 2, 1], [2, 3]],
  ['add up where each is one stool', [1, 1, 1, 1], [2, 2]],
  ['add up beside a none', [0, 2, 2, 2], [2, 4]],
  ['do not where they repeat the day’s total', [3, 3, 1, 1], [3, 1]],
  ['do not where they number the stools', [1, 2, 1, 2], [2, 2]],
])('the rows of one day %s', async (_, counts, expected) => {
  const rows = counts.map((count, row) => `2026-03-0${1 + (row >> 1)},${count}`);
  expect(await stoolsByDay(['Date,BMs', ...rows].join('\n'))).toEqual(expected);
});

test.each([
  ['a name that does not say of what', daily('Frequency', 2, 1)],
  ['low numbers under "BM"', daily('BM', 2, 1)],
  ['a row for each time', 'Time,Stools\n2026-03-01 08:00,2\n2026-03-02 09:00,1'],
  ['other small numbers', daily('BMs,Score', '2,5', '1,6')],
])('it asks whether there are types, given %s', async (_, text) => {
  await expect(read(text)).rejects.toMatchObject({ question: { topic: 'bristolColumn', mayBeNone: true } });
  expect(await stoolsByDay(text, NO_TYPES)).toEqual([2, 1]);
});

test('a column taken for counts can still be named as the types', async () => {
  const text = daily('Stools', 4, 6);
  expect((await read(text)).answered).toContainEqual(expect.objectContaining({ topic: 'bristolColumn', answer: 0 }));
  expect((await read(text, { answers: { bristolColumn: 2 } })).of('event')).toMatchObject([
    { bristol: 4 },
    { bristol: 6 },
  ]);
});

test('portions, doses and weekly totals are not a day’s stools', async () => {
  expect(await stoolsByDay(daily('Food,Count', 'apple,2'), NO_TYPES)).toEqual([0]);
  expect(await stoolsByDay(daily('Medicine,Times', 'Senna,2'), NO_TYPES)).toEqual([0]);
  await expect(read('Week of,BMs\n2026-03-02,12')).rejects.toMatchObject({ question: { topic: 'columns' } });
});

test('totals beside a diary add only the stools that it lacks, whichever comes first', async () => {
  const files = [daily('BMs', 1, 2, 1), daily('Bristol', 4, 6)];
  expect(await stoolsByDay(files)).toEqual([1, 2, 1]);
  expect(await stoolsByDay(files.reverse())).toEqual([1, 2, 1]);
});

test('a sheet that has grown adds only what is new', async () => {
  const { diary } = await testDiary();
  await importInto(diary, daily('BMs', 2, 1));
  expect((await importInto(diary, daily('BMs', 2, 2, 1))).count).toBe(2);
});
