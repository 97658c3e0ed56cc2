import { describe, expect, test } from 'vitest';
import { testDiary } from '../../support/diary';
import { importInto, read } from './support';

/** Like "6 ? ?" for each day, where a question mark is a stool with no type. */
async function byDay(text) {
  const days = {};
  for (const { at, bristol } of (await read(text)).of('event'))
    (days[new Date(at).getDate()] ??= []).push(bristol ?? '?');
  return Object.values(days).map((types) => types.join(' '));
}

describe('a column that counts stools', () => {
  test.each(['BMs', 'No. of stools', 'Stool count', 'Bowel movements per day', '# of poops', 'Frequency', 'How many?'])(
    '"%s" gives a day as many stools, with only one type taken as seen',
    async (name) => {
      const text = `Date,${name},Bristol\n2026-03-01,3,6\n2026-03-02,1,4\n2026-03-03,0,\n2026-03-04,,3`;
      expect(await byDay(text)).toEqual(['6 ? ?', '4', '3']);
      const diary = await read(text);
      expect(diary.of('checkIn')).toMatchObject([{ day: '2026-03-03', noStool: true }]);
      expect(diary.notices.join()).toContain(`“${name}” is read as the day’s number of stools`);
    },
  );

  const sheet = (name, ...counts) =>
    `Time,Type,${name}\n${counts.map((count, row) => `2026-03-0${1 + (row >> 1)} 0${row}:00,${row + 1},${count}`).join('\n')}`;

  test.each([
    ['numbers each day’s stools', sheet('Stool count', 1, 2, 1, 2)],
    ['repeats the day’s total', sheet('Total BMs', 2, 2, 2, 2)],
    ['gives the total once', sheet('BMs', 2, '', '', 2)],
    ['numbers the rows', sheet('Stool #', 5, 6, 7, 8)],
    ['adds up something else', sheet('Total', 5, 9, 7, 8)],
    ['counts something else', sheet('Step count', 5, 9, 7, 8)],
  ])('adds none where it %s', async (_, text) => expect(await byDay(text)).toEqual(['1 2', '3 4']));

  test.each([
    ['', [7, 8, 9, 10, 11, 12]],
    [' with a row deleted', [7, 8, 10, 11, 12, 13]],
    [' with a slip, latest first', [14, 13, 13, 12, 11, 10]],
  ])('adds none where it is a running total%s', async (_, totals) => {
    expect(await byDay(sheet('Count', ...totals))).toEqual(['1 2', '3 4', '5 6']);
  });

  test('is no running total where the stools only grow fewer', async () => {
    const rows = [4, 3, 3, 2, 2, 1].map((count, row) => `2026-03-0${row + 1},${count},4`);
    expect((await read(`Date,BMs,Type\n${rows.join('\n')}`)).stools).toHaveLength(15);
  });

  test('counts each row where a day has a row for each type', async () => {
    expect(await byDay(sheet('Times', 3, 2, 1, 1))).toEqual(['1 2 1 1 2', '3 4']);
  });

  test('lists a count that cannot be read, and keeps one with no type', async () => {
    const diary = await read('Date,BMs,Type\n2026-03-01,2x,4\n2026-03-02,3-4,5\n2026-03-03,2,');
    expect([diary.stools.length, diary.skippedLines]).toEqual([5, [3]]);
  });

  test('adds only the missing stools to a diary that has the sheet’s rows already', async () => {
    const { diary } = await testDiary();
    await importInto(diary, 'Date,Type\n2026-03-01,6');
    expect((await importInto(diary, 'Date,BMs,Type\n2026-03-01,3,6')).count).toBe(2);
  });
});

describe('a date in several columns', () => {
  test.each([
    ['numbers', 'Year,Month,Day,Time,Type\n2026,3,2,8:05,4\n2026,03,14,20:00,6'],
    ['names, and a weekday', 'Day,Date,Month,Year,Time,Type\nMon,2nd,March,26,8:05,4\nSat,14,Mar,26,20:00,6'],
    ['a month written once', 'Jahr;Monat;Tag;Uhrzeit;Stuhl\n2026;März;2;8:05;4\n;;14;20:00;6'],
    ['hours and minutes too', 'Year,Month,Day,Hour,Minute,Bristol\n2026.0,3.0,2.0,8,5,4\n2026.0,3.0,14.0,20,0,6'],
    ['beside a whole date', 'Time,Year,Month,Day,Type\n2026-03-02 08:05,2026,3,2,4\n2026-03-14 20:00,2026,3,14,6'],
  ])('%s', async (_, text) => {
    expect(await read(text)).toMatchObject({ stools: ['2026-03-02T08:05 4', '2026-03-14T20:00 6'], skipped: [] });
  });

  test('a month or a year is not carried into the next one', async () => {
    const diary = await read('Year,Month,Day,Type\n2026,11,30,4\n,,1,4\n2026,12,31,4\n,1,1,4\n,1,2,4\n2027,1,3,4');
    expect([diary.stools.length, diary.skippedLines]).toEqual([3, [3, 5, 6]]);
  });

  test('one that is no date is listed', async () => {
    const { skipped } = await read('Year,Month,Day,Type\n2026,2,28,4\n2026,2,30,4');
    expect(skipped).toMatchObject([{ line: 3, reason: '“2026-2-30” is not a date' }]);
  });
});

describe('a year that looks mistyped', () => {
  const month = (start, days) => Array.from({ length: days }, (_, day) => `${start}-${day + 10}`);
  const noticeFor = async (...days) =>
    (await read(['time,kind,bristol', ...days.map((day) => `${day}T08:00Z,bowel,4`)].join('\n'))).notices.join();

  test.each(['2062-03-12', '2025-03-12', '2027-03-12'])('%s is named with its line', async (day) => {
    expect(await noticeFor('2026-03-01', day, '2026-04-20')).toContain(`${day} (diary.csv, line 3)`);
  });

  test('so is one that was copied down for a week', async () => {
    expect(await noticeFor(...month('2026-03', 10), ...month('2062-04', 7))).toContain('and 2 more');
  });

  test('a diary that is taken up again after years is not', async () => {
    expect(await noticeFor(...month('2021-03', 15), ...month('2026-03', 4))).toBe('');
  });
});
