import { strToU8, zipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Refusal } from '../../../src/files/import/problems';
import { file, read } from './support';
import { sheetOf, workbook } from './workbook';

const RIGHT = ['2026-03-02T08:30 4', '2026-03-14T20:05 6'];

const questionOf = (input) => read(input).catch((error) => error.question);

describe('the same two stools, as people keep them', () => {
  test.each([
    ['one column', 'When,Bristol\n2026-03-02 08:30,4\n2026-03-14 20:05,6'],
    ['two columns, 12-hour', 'Date,Time,Type\n3/2/2026,8:30:00 AM,Type 4\n3/14/26,8:05 p.m.,type 6'],
    ['semicolons and decimal commas', 'sep=;\nDATUM;UHRZEIT;STUHL\n02.03.2026;8.30;4,0\n14.03.2026;20:05 Uhr;6,0'],
    [
      'tabs, month names and old line ends',
      'Day\tTime\tStool\rMon 2nd March 2026\t0830\t4 - smooth\rMar 14, 2026\t2005\tT6',
    ],
    [
      'titles and empty rows',
      'My diary, 2026\nExported,2026-04-01\n\nDate,Time,BSS\n,,\n2/3/2026,8:30,4\n\n14/3/2026,20:05,6\n,,',
    ],
    ['AM and PM in a column of their own', 'Date,Time,AM/PM,Type\n2026-03-02,830,AM,4\n2026-03-14,~8:05,PM,6'],
    ['a form’s zone names', 'Timestamp,Type\n2026/03/02 8:30:00 AM EST,4\nSat Mar 14 2026 20:05:00 GMT+0100 (CET),6'],
    [
      'dates and times that a spreadsheet has padded',
      'Date,Time,Type\n2026-03-02 00:00,12/30/1899 8:30:00,4\n2026-03-14 00:00,12/30/1899 20:05:00,6',
    ],
    ['no column names', '2026-03-02 08:30,Type 4\n2026-03-14 20:05,Type 6'],
    ['serial numbers', 'Date,Bristol\n46083.354166667,4\n46095.836805556,6'],
    [
      'columns that only look like times and types',
      'Date,Time,Duration,Stool count,Stress,Stool type\n2026-03-02,8:30,0:05,1,2,4\n2026-03-14,20:05,0:10,1,3,6',
    ],
    [
      'a space after each comma',
      '"Time", "Notes", "Type"\n"2026-03-02 08:30", "a, b", "4"\n"2026-03-14 20:05", "", "6"',
    ],
  ])('%s', async (_, text) => {
    const diary = await read(text);
    expect(diary.stools).toEqual(RIGHT);
    expect(diary.skipped).toEqual([]);
  });

  const TEXT = 'Time,Type,Notes\r\n2026-03-02 08:30,4,Café – “fine”\r\n2026-03-14 20:05,6,\r\n';
  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT.replace('– “fine”', '\x96 \x93fine\x94'), 'latin1')],
  ])('%s', async (_, bytes) => {
    expect((await read(file(bytes))).of('event')[0].note).toBe('Café – “fine”');
  });

  test('a workbook, whose other sheets are named as left out', async () => {
    const diary = await read(
      file(
        workbook({
          About: [['Kept for the clinic']],
          Log: [
            ['Date', 'Time', 'Type'],
            [new Date('2026-03-02'), new Date('1899-12-30T08:30Z'), 4],
            [],
            [new Date('2026-03-14'), new Date('1899-12-30T20:05Z'), 'Type 6'],
            [new Date('2026-03-15'), new Date('1899-12-30T20:05Z'), 3.5],
          ],
        }),
        'diary.xlsx',
      ),
    );
    expect(diary.stools).toEqual(RIGHT);
    expect(diary.skipped).toMatchObject([{ file: 'diary.xlsx (Log)', line: 5 }]);
    expect(diary.notices.join()).toContain('About');
  });
});

describe('questions', () => {
  test('a sheet of counts beside the diary need not be read as types', async () => {
    const day = new Date('2026-03-02T08:30Z');
    const book = file(
      workbook({
        Log: [
          ['Time', 'Type'],
          [day, 4],
        ],
        Totals: [
          ['Day', 'Stools'],
          [day, 1],
        ],
      }),
    );
    expect(await questionOf(book)).toMatchObject({ topic: 'bristolColumn', mayBeNone: true });
    expect((await read(book, { answers: { bristolColumn: 0 } })).stools).toEqual([RIGHT[0]]);
  });

  test('the order of day and month is asked only when no date tells', async () => {
    const text = 'Time,Type\n03/04/2026 08:00,4';
    expect(await questionOf(text)).toMatchObject({
      topic: 'dateOrder',
      readings: { dmy: '2026-04-03', mdy: '2026-03-04' },
    });
    expect((await read(text, { answers: { dateOrder: 'mdy' } })).stools).toEqual(['2026-03-04T08:00 4']);
    expect((await read('Time,Type\n04/04/2026 08:00,4')).stools).toHaveLength(1);
    expect(await questionOf(`${text}\n13/04/2026 08:00,4\n04/13/2026 08:00,4`)).toMatchObject({ topic: 'dateOrder' });
  });

  test('two columns of times, or of small numbers, are not chosen between', async () => {
    const text = 'Timestamp,When?,A,B\n2026-03-03 09:00,2026-03-02 08:30,1,4';
    expect(await questionOf(text)).toMatchObject({ topic: 'timeColumn', options: [{ number: 1 }, { number: 2 }] });
    await expect(read(text, { answers: { timeColumn: 2 } })).rejects.toThrow('bristolColumn');
    expect((await read(text, { answers: { timeColumn: 2, bristolColumn: 4 } })).stools).toEqual([RIGHT[0]]);
    await expect(read(text, { answers: { timeColumn: 9 } })).rejects.toThrow('has no column 9');
  });
});

describe('rows', () => {
  test('a row with symptoms and no type is listed, and its symptoms are kept', async () => {
    const diary = await read('Time,Type,Pain,Blood\n2026-03-02 08:30,4,0,no\n2026-03-03 08:30,,6,yes');
    expect(diary.skippedLines).toEqual([3]);
    expect(diary.of('checkIn')).toMatchObject([{ pain: 0 }]);
    expect(diary.of('symptom')).toMatchObject([{ name: 'pain', severity: 6, note: 'Blood: yes' }]);
  });

  test('times that are all in UTC take the device’s zone', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    onTestFinished(() => void vi.unstubAllEnvs());
    expect((await read('timestamp,bristol_type\n2026-03-02T07:30:00Z,4\n1773515100,6')).stools).toEqual(RIGHT);
  });

  test('times that cannot be read are listed, not put at noon', async () => {
    expect((await read('Date,Time,Type\n2026-03-02,early,4')).skipped).toMatchObject([
      { reason: '“early” is not a time of day' },
    ]);
  });

  test('a row of gas is gas, whichever column says so', async () => {
    const diary = await read(
      'Date,Time,Event,Type,Notes\n2026-03-02,8:30,BM,4,\n2026-03-02,9:00,Gas,,loud\n2026-03-02,10:00,,wind,',
    );
    expect(diary.of('event')).toMatchObject([{ bristol: 4 }, { kind: 'gas', note: 'loud' }, { kind: 'gas' }]);
  });

  test('one that cannot be placed is listed by its line, and costs no other', async () => {
    const diary = await read(`Date,Time,Type,Notes
2026-03-02,8:30,4,"two
lines"
2026-03-03,,4,
2026-03-04,25:00,4,
2026-03-05,8:00,4-5,
2026-03-06,8:00,4,"never closed
2026-03-14,20:05,6,"fine"
Total,,5,`);
    expect(diary.stools).toEqual([RIGHT[0], '2026-03-03T12:00 4', RIGHT[1]]);
    expect(diary.skippedLines).toEqual([5, 6, 7, 9]);
  });

  test.each([
    'Date,Time,Type,Blood\n2026-03-02,8:30,4,no\n2026-03-03,,6,yes',
    'When,Type,Blood\n2026-03-02 08:30,4,no\n2026-03-03,6,yes',
    'time,kind,bristol,foods,blood\n2026-03-02T08:30+01:00,bowel,4,,\n2026-03-03,bowel,6,,ungraded',
  ])('a stool that lacks the time that others have is kept, with its blood: %j', async (text) => {
    const diary = await read(text);
    expect(diary.of('event')).toMatchObject([
      { bristol: 4, untimed: false },
      { bristol: 6, untimed: true, blood: 'ungraded' },
    ]);
    expect(diary.skippedLines).toEqual([]);
  });

  test('quoted lines keep their numbers all through a long file', async () => {
    const rows = Array.from({ length: 4000 }, () => '2026-03-02 08:30,4,"one\n""two""\nthree"');
    const diary = await read(`Time,Type,Notes\n${rows.join('\n')}\nlater,4,`);
    expect(diary.stools).toHaveLength(4000);
    expect(diary.skippedLines).toEqual([12_002]);
  });

  test('a date written once a day holds for the rows under it', async () => {
    const diary = await read('Date,Time,Type\n2026-03-02,8:30,4\n,19:00,5');
    expect(diary.stools).toEqual([RIGHT[0], '2026-03-02T19:00 5']);
  });

  test('a diary with no times at all is kept, and says so', async () => {
    const diary = await read('Date,Bristol,Lunch\n2026-03-02,4,pizza\n2026-03-03,none,');
    expect(diary.of('event')).toMatchObject([{ bristol: 4, untimed: true, note: '' }]);
    expect(diary.of('checkIn')).toMatchObject([{ day: '2026-03-03', noStool: true }]);
    expect(diary.of('meal')).toMatchObject([{ approximate: true, recalled: false, words: 'pizza' }]);
    expect(diary.notices).toHaveLength(2);
  });

  test('other columns go where the diary has a place for them, and the rest are named', async () => {
    const diary = await read(`Time,Type,Foods,Pain (0-10),Stress (1-5),Blood?,Urgency,Gas,Meds,Weight
2026-03-02 07:00,,"latte, gluten-free bread",,,,,,,70
2026-03-02 08:30,6,curry,7,5,yes,sort of,mild,Buscopan,`);
    expect(diary.of('event')).toMatchObject([
      { bristol: 6, pain: true, stress: 4, blood: 'ungraded', urgency: false, note: 'Urgency: sort of' },
      { kind: 'gas', gasIntensity: 1 },
    ]);
    expect(diary.meals).toEqual(['2026-03-02T07:00 latte, gluten-free bread', '~2026-03-02T08:30 curry']);
    expect(diary.of('meal').map(({ recalled }) => recalled)).toEqual([false, true]);
    expect(diary.symptoms).toEqual(['2026-03-02T08:30 pain 7']);
    expect(diary.of('medicine')).toMatchObject([{ name: 'Buscopan' }]);
    expect(diary.notices.join()).toContain('“Weight”');
  });
});

describe('refusals name the cause', () => {
  const bomb = zipSync({ 'xl/workbook.xml': new Uint8Array(31 * 2 ** 20) }, { level: 1 });
  const understated = bomb.slice();
  new DataView(understated.buffer).setUint32(Buffer.from(bomb).lastIndexOf('PK\x01\x02') + 24, 1000, true);

  test.each([
    ['far outside its table', file(sheetOf('<row><c r="XFD1"><v>1</v></c></row>'.repeat(1000)))],
    ['damaged', file(sheetOf('<row><c><v>1</v></row>'))],
    ['damaged', file(sheetOf('<row><c t="s"><v>7</v></c></row>'))],
    ['damaged', file(sheetOf(' '.repeat(2 ** 21)))],
    ['never closed', file('"a\n'.repeat(500))],
    ['is empty', file('\n\n')],
    ['is a Gut Diary backup', file('gut-diary-backup 1 ab cd\n\0\0\0\0')],
    ['is a PDF', file('%PDF-1.7\n')],
    ['is a picture', file(Buffer.from('89504e470d0a1a0a0000000d', 'hex'))],
    ['old Excel workbook', file(Buffer.from('d0cf11e0a1b11ae10000', 'hex'))],
    ['is a JSON file', file('[{"date":"2026-03-02"}]')],
    ['no table that can be read', file(zipSync({ 'word/document.xml': strToU8('<a/>') }))],
    ['damaged', file(bomb.slice(0, 500))],
    ['damaged', file(understated)],
    ['more than 30 MB', file(bomb)],
    ['more than 30 MB', { name: 'big.csv', size: 2 ** 30, read: () => expect.unreachable() }],
    ['no rows', file('Date,Type\n')],
    ['no column of dates', file('Name,Type\nTea,4')],
  ])('%s', async (cause, input) => {
    const error = await read(input).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(Refusal);
    expect(error.message).toContain(cause);
  });
});

describe('what could be misread in silence', () => {
  const days = ['01', '02', '14'];

  test('a two-digit year in front is not taken for the day', async () => {
    const { stools } = await read(['Date,Type', ...days.map((day) => `26-03-${day} 08:00,4`)].join('\n'));
    expect(stools).toEqual(days.map((day) => `2026-03-${day}T08:00 4`));
  });

  test('words after a time that put it in the evening are heard, or the row is listed', async () => {
    const times = ['8:30 (pm)', '11:30 night', '7:15 (evening)', '9:00 (roughly)', '21.10', '0.25'];
    const diary = await read(['Date,Time,Type', ...times.map((time) => `2026-03-14,${time},4`)].join('\n'));
    expect(diary.stools.map((stool) => stool.slice(11, 16))).toEqual(['20:30', '09:00', '21:10', '00:25']);
    expect(diary.skippedLines).toEqual([3, 4]);
  });

  test('a type given twice over is listed, not counted once', async () => {
    expect((await read('Time,Type\n2026-03-14 08:00,Type 4\n2026-03-14 09:00,Type 6 twice')).skippedLines).toEqual([3]);
  });

  test('blood and pain count when they are described, and the words are kept', async () => {
    const answers = ['streaks', 'on paper', '"Yes, a little"', 'no streaks', 'maybe red pepper?'];
    const rows = answers.map((blood) => `2026-03-14 08:00,4,${blood},yes - cramps`);
    const events = (await read(['Time,Type,Blood,Pain', ...rows].join('\n'))).of('event');
    expect(events.map(({ blood }) => blood !== null)).toEqual([true, true, true, false, false]);
    expect(events[0]).toMatchObject({ pain: true, note: 'Blood: streaks\nPain: yes - cramps' });
  });

  test('a rating may carry its scale, and a column’s name may spell one out', async () => {
    const diary = await read(`Time,Type,Pain,Urgency (1=none 2=some 3=severe)
2026-03-14 08:00,4,8/10,1
2026-03-15 08:00,4,0 out of 10,3`);
    expect(diary.of('event')).toMatchObject([
      { pain: true, urgency: false },
      { pain: false, urgency: true },
    ]);
    expect(diary.of('checkIn')).toMatchObject([{ day: '2026-03-15', pain: 0 }]);
    expect(diary.symptoms).toEqual(['2026-03-14T08:00 pain 8']);
  });

  test('being free of a symptom, or taking something for it, is not having it', async () => {
    const diary = await read('Time,Type,Pain free,Gas-free,Pain relief,Blood thinner\n2026-03-14 08:00,4,y,y,y,y');
    expect(diary.records).toMatchObject([{ kind: 'bowel', pain: false, blood: null }]);
    expect(diary.notices.join()).toContain('“Pain free”, “Gas-free”, “Pain relief”, “Blood thinner”');
  });

  test('stress from 1 to 5 keeps its five levels', async () => {
    const rows = [1, 2, 3, 4, 5].map((level) => `2026-03-14 0${level}:00,4,${level}`);
    const events = (await read(['Time,Type,Stress (1-5)', ...rows].join('\n'))).of('event');
    expect(events.map(({ stress }) => stress)).toEqual([0, 1, 2, 3, 4]);
  });

  test('a ticked column is the food that it names, and a meal that starts with "not" is kept', async () => {
    const diary = await read(`Date,Type,Coffee,Dairy,Spicy food,Lunch,Blood sugar
2026-03-14,4,2,x,y,"not much, toast",5
2026-03-15,4,0,,n,not hungry,6`);
    expect(diary.of('meal').map(({ words }) => words)).toEqual(['Coffee', 'Dairy', 'Spicy food', 'not much, toast']);
    expect(diary.chips()).toEqual([['coffee'], ['lactose'], ['spicy'], ['gluten']]);
  });

  test.each(['Event', 'Type'])('under "%s", each row is of the kind that it says', async (name) => {
    const diary = await read(`Date,Time,${name},Bristol,Details
2026-03-14,08:00,Food,,"latte, apple"
2026-03-14,08:30,BM,4,fine
2026-03-14,09:30,Gas,2,
2026-03-14,10:30,Medication,,Loperamide`);
    expect(diary.of('event')).toMatchObject([
      { bristol: 4, note: 'fine' },
      { kind: 'gas', note: 'Bristol: 2' },
    ]);
    expect(diary.meals).toEqual(['2026-03-14T08:00 latte, apple']);
    expect(diary.of('medicine')).toMatchObject([{ name: 'Loperamide' }]);
  });

  test('a stool that came with gas is still a stool', async () => {
    expect((await read('Time,Event,Bristol\n2026-03-14 08:00,BM with gas,6')).stools).toHaveLength(1);
  });

  test('two files that both number their rows from 1 keep all their entries', async () => {
    const { stools } = await read(
      ['03', '04'].map((month) => `ID,Time,Kind,Bristol\n1,2026-${month}-01 08:00,bowel,4`),
    );
    expect(stools).toHaveLength(2);
  });
});
