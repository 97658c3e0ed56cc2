import { zipSync } from 'fflate';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { foodsOf } from '../../../src/diary/foods';
import { sliceOf } from '../../../src/diary/slice';
import { dayOf } from '../../../src/time/day';
import { file, read, sample } from './support';

afterEach(() => vi.unstubAllEnvs());

const gasOf = (diary) => diary.of('event').filter(({ kind }) => kind === 'gas');

describe('our nine columns', () => {
  const HEADER = 'time,kind,bristol,gas_intensity,stress,urgency,pain,foods,note\n';

  test.each(['Pacific/Auckland', 'America/Los_Angeles'])('entries keep their day and clock in %s', async (zone) => {
    vi.stubEnv('TZ', zone);
    const diary = await read(sample('diary.csv'));
    expect(diary.stools).toEqual(['2026-03-02T08:10 6', '2026-03-15T09:05 4', '2026-03-29T23:50 2']);
    expect(diary.of('event')[0]).toMatchObject({ stress: 2, urgency: true, note: 'Rushed, before the train' });
  });

  test('an event has exactly the foods of its row, and those that no food row explains are recalled', async () => {
    const diary = await read(`${HEADER}2026-03-02T07:00Z,food,,,,,,coffee|lactose,
2026-03-02T08:00Z,bowel,4,,,,,coffee|Onion,
2026-03-02T09:00Z,bowel,4,,,,,,
2026-03-02T10:00Z,gas,,2,,,,-,`);
    const intakes = sliceOf(diary.records, { from: '2026-03-02', to: '2026-03-02' }).consumptions;
    const [onion] = diary.of('chip');
    expect(diary.of('event').map((event) => foodsOf(event, intakes))).toEqual([
      ['coffee', onion.id],
      ['coffee', 'lactose'],
      [],
    ]);
    expect(intakes.filter(({ recalled }) => recalled)).toMatchObject([{ chipId: onion.id, approximate: true }]);
  });

  test('a row that breaks a rule is listed with its line, and a long note or a future time is kept', async () => {
    const diary = await read(`${HEADER}2026-03-02T08:00Z,bowel,8,,,,,,
2026-03-02T08:00Z,bowel,,,,,,,
2026-02-30T08:00Z,bowel,4,,,,,,
2026-03-02T08:00Z,bowel,4,,9,,,,
2026-03-02T08:00Z,gas,4,1,,,,,
2026-03-02,bowel,4,,,,,,
2026-03-02T08:00Z,nap,,,,,,,
2026-03-02T08:00Z,bowel,4,,,maybe,,,
2026-03-02T08:00Z,bowel,4,,,,,,a comma, unquoted
2099-03-02T08:00Z,bowel,4,,,,,,${'long '.repeat(200)}.`);
    expect(diary.skippedLines).toEqual([2, 4, 5, 6, 8, 9, 10]);
    expect(diary.skipped[0].reason).toBe('“8” is not a Bristol type from 1 to 7');
    expect(diary.of('event')).toMatchObject([
      { bristol: null },
      { untimed: true },
      { note: expect.stringMatching(/^.{1001}$/) },
    ]);
  });
});

describe('mySymptoms', () => {
  test('its stools, gas, meals and medicine come over, and the rest is listed', async () => {
    const diary = await read(sample('mysymptoms.csv'));
    expect(diary.stools).toEqual(['2026-03-04T09:05 6', '2026-03-15T18:45 4']);
    expect(diary.of('event')[0].note).toBe('rushed,\nhad to leave the bus');
    expect(gasOf(diary)).toMatchObject([{ gasIntensity: 3 }]);
    expect(diary.meals).toEqual([
      '2026-03-04T07:40 Porridge, oat; Milk; Coffee',
      '2026-03-04T13:10 Lentil soup, Onion, Bread',
    ]);
    expect(diary.of('symptom')).toMatchObject([{ name: 'bloating', severity: 5, minutes: 120, untimed: false }]);
    expect(diary.of('checkIn')).toEqual([]);
    expect(diary.of('dose')).toMatchObject([{ amount: '2 mg', medicineId: diary.of('medicine')[0].id }]);
    expect(diary.skippedLines).toEqual([7, 9]);
    expect(diary.notices.join()).toContain('Bristol type');
  });

  test('dates are month first unless they prove otherwise, and stress goes to its day’s events', async () => {
    const rows = (second) => `03/04/2026, 08:00, Bowel Movement, Bowel Movement, Intensity: 4
,,,,
03/04/2026, 12:00, Stress, Stress, Intensity: 8
${second}, 12:00, Symptom, Heartburn, Intensity: 2, Stomach cramping, Intensity: 3, Duration: 6:00, Itchy skin`;
    const diary = await read(rows('03/05/2026'));
    expect(diary.stools).toEqual(['2026-03-04T08:00 4']);
    expect(diary.of('event')[0].stress).toBe(3);
    expect(diary.symptoms).toEqual(['heartburn 2', 'pain 3', 'Itchy skin ?'].map((it) => `2026-03-05T12:00 ${it}`));
    expect((await read(rows('23/04/2026'))).stools).toEqual(['2026-04-03T08:00 4']);
  });
});

describe('Cara Care', () => {
  test('its three files are read together, in the device’s zone', async () => {
    vi.stubEnv('TZ', 'America/New_York');
    const diary = await read(sample('cara-care'));
    expect(diary.stools).toEqual(['2026-03-15T05:30 6', '2026-03-14T04:05 3']);
    expect(diary.of('event')[0]).toMatchObject({ urgency: true, incomplete: true, offset: -240 });
    expect(gasOf(diary)).toHaveLength(1);
    expect(diary.of('checkIn')).toMatchObject([
      { day: '2026-03-16', noStool: true },
      { day: '2026-03-14', bloating: null, pain: 0 },
    ]);
    expect(diary.symptoms).toEqual(['2026-03-14T16:00 bloating 5']);
    expect(diary.meals).toEqual(['2026-03-15T03:45 Kaffee, Kuhmilch, Weizenbrötchen, Plum jam']);
    expect(diary.chips()[0].sort()).toEqual(['coffee', 'gluten', 'lactose']);
    expect(diary.skipped).toMatchObject([{ file: 'tracking_meal_items.tsv', line: 4 }]);
  });

  test('they may come in one archive', async () => {
    const files = await Promise.all(
      sample('cara-care').map(async ({ name, read }) => [`export/${name}`, await read()]),
    );
    const zipped = await read(file(zipSync(Object.fromEntries(files)), 'export.zip'));
    expect(zipped.records).toEqual((await read(sample('cara-care'))).records);
  });

  test('a missing file is named', async () => {
    expect((await read(sample('cara-care/tracking_data_points.tsv'))).skipped[0].reason).toContain(
      'tracking_meal_items',
    );
    await expect(read(sample('cara-care/tracking_meal_items.tsv'))).rejects.toThrow('tracking_data_points');
  });
});

test('Poop Tracker’s entries are known by id, and keep the time that came first', async () => {
  const diary = await read(sample('poop-tracker'));
  expect(diary.stools).toEqual(['2026-03-15T07:55 6', '2026-03-14T08:20 4', '2026-04-02T19:10 2']);
  expect(diary.of('event')).toMatchObject([
    { urgency: true, pain: true, blood: null },
    { urgency: false, note: 'fine, for once' },
    { blood: 'ungraded' },
  ]);
});

describe('Bearable', () => {
  test('meals with no clock time are approximate, and symptoms go to their days', async () => {
    const diary = await read(sample('bearable.csv'));
    expect(diary.meals).toEqual(['~2026-03-02T09:00 Toast, Latte', '~2026-03-02T12:00 Caffeine']);
    expect(diary.chips()[1]).toEqual(['coffee']);
    expect(diary.symptoms).toEqual(['~2026-03-02T15:00 bloating 5', '~2026-03-23T20:00 pain 8']);
    expect(diary.of('symptom')[1].note).toBe('after dinner');
    expect(diary.skippedLines).toEqual([5, 7]);
  });

  test('a newer export gives typed stools, medicines and graded factors, and nothing that only sounds like them', async () => {
    const rows = [
      '8:05,Bowel Movements,Type 6,Urgent,',
      '9:05,Bowel Movements,1,,',
      '3:04,Meds/Supplements,2,Loperamide (mg),',
      'all day,Lifestyle,,☕ Caffeine - Little | Alcohol - None | Coffee shop | 💣 Stress - A lot,',
      'pm,Symptom,2,Back (lower) pain (Moderate),',
    ];
    const diary = await read(`date,date formatted,weekday,time of day,category,rating/amount,detail,notes
${rows.map((row) => `1st Sep 2026,2026-09-01,Tuesday,${row}`).join('\n')}`);
    expect(diary.of('event')).toMatchObject([{ bristol: 6, urgency: true, stress: 3 }]);
    expect(diary.of('dose').map((dose) => [dayOf(dose, 0), dose.amount])).toEqual([['2026-09-01', '2 mg']]);
    expect(diary.meals).toEqual(['~2026-09-01T12:00 Caffeine']);
    expect(diary.symptoms).toEqual(['~2026-09-01T20:00 Back (lower) pain 5']);
    expect(diary.skippedLines).toEqual([3]);
  });
});
