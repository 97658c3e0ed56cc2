import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validate } from '../../src/diary/records/types';
import { setting } from '../../src/diary/records/settings';
import { storedSource } from '../../src/report/gather';
import { makeReport } from '../../src/report/makeReport';
import { checkIn, food, gas, moment, stool, testDiary } from '../support/diary';
import { fonts, make, OPTIONS, print } from './support';

const TEN_DAYS = { from: '2026-03-01', to: '2026-03-10' };

// Small enough that every expected figure below can be counted from these lines.
const DIARY = [
  setting('diagnoses', ['crohns']),
  setting('usualStoolsADay', 1.5),
  validate({ type: 'medicine', id: 'bud', name: 'Budesonide', dose: '9 mg', startDay: '2026-03-04' }),
  validate({ type: 'medicine', id: 'lop', name: 'Loperamide', dose: '2 mg' }),
  stool('2025-05-01T08:00', 4, { mucus: true }),
  stool('2026-02-20T08:00', 1),
  stool('2026-02-21T08:00', 4, { urgency: true }),
  stool('2026-03-01T08:00', 2),
  stool('2026-03-01T20:00', 4, { pain: true }),
  checkIn('2026-03-02', { noStool: true, pain: 6 }),
  checkIn('2026-03-03', { noStool: true, pain: 0 }),
  stool('2026-03-04T03:00', 7, { night: true, blood: 'obvious', urgency: true }),
  stool('2026-03-04T09:00', 6, { blood: 'streaks', urgency: true }),
  validate({ type: 'dose', id: 'd1', medicineId: 'lop', ...moment('2026-03-04T10:00'), amount: '4 mg' }),
  stool('2026-03-04T15:00', 6, { urgency: true }),
  stool('2026-03-05T09:00', 5, { blood: 'streaks' }),
  food('2026-03-07T12:00', 'coffee'),
  stool('2026-03-09T09:00', 3),
  gas('2026-03-09T11:00', 2),
  stool('2026-03-10T09:00', 4),
  stool('2026-03-10T23:30-05:00', 7, { assumed: true }),
  stool('2026-03-11T00:30+09:00', 1, { blood: 'alone' }),
];

test('page one gives the figures of the period and of the one before', async () => {
  const [{ text }] = (await print(DIARY, { range: TEN_DAYS })).pages;
  for (const expected of [
    '1 Mar 2026 to 10 Mar 2026, 10 days',
    'Diagnosis (patient-reported): Crohn’s disease. Usual stools a day when well (patient-reported): 1.5.',
    'Days logged 8 of 10 2 days confirmed with no stool Before: 2 of 10',
    'Stools a day 1.3 9 stools in 7 days median 1, range 0 to 3 may be too high: 3 days not known Before: 1.0',
    'Longest gap 55 h',
    'Blood 3 stools 33% of stools, last on 5 Mar 2026 streaks 2, obvious 1 Before: none',
    'Bristol type, 8 stools 0% 0 1 13% 1 2 13% 1 3 25% 2 4 13% 1 5 25% 2 6 13% 1 7',
    'Clinical split 1–2 3–5 6–7 This period 13% 50% 38% On abnormal days 20% 20% 60% Before 50% 50% 0%',
    'The app’s split 1–2 3–4 5–7 This period 13% 38% 50%',
    'Night stools 1 of 9 stools (11%) 4 Mar None',
    'Urgency 3 of 9 stools (33%) 4 Mar 50%',
    'Pain 2 of 7 days (29%) 2 Mar None',
    'Worst pain, 0–10 mean 3.0, highest 6',
    '19 Feb 2026 to 28 Feb 2026',
    'Budesonide 9 mg: daily since 4 Mar 2026. Loperamide 4 mg: 1 dose on 1 day.',
  ])
    expect(text).toContain(expected);
});

test('a detail never used is "not recorded", and one used long ago is "none"', async () => {
  const [{ text }] = (await print(DIARY, { range: TEN_DAYS })).pages;
  expect(text).toContain('Black stool Not recorded');
  expect(text).toContain('Stress, 0–4 Not recorded');
  expect(text).toContain('Mucus None');
});

test('a day that starts later than midnight is explained', async () => {
  const { text } = await print([setting('dayStartHour', 4), stool('2026-03-05T02:00', 6)]);
  expect(text).toContain('day starts at 4:00');
});

test('stools that a spreadsheet counted are not put down to a shortcut', async () => {
  const { text } = await print([stool('2026-03-05T12:00', 4, { assumed: true, source: 'import' })]);
  expect(text).toContain('1 stool, counted in frequency');
  expect(text).not.toMatch(/shortcut|type 4/);
});

test('one stool on each of a few known days is a rate in doubt, and two are not', async () => {
  const at = (time) => ['01', '05', '09', 13, 17, 21, 25, 29].map((date) => stool(`2026-03-${date}T${time}`, 1));
  expect((await print(at('08:00'))).text).toMatch(/Stools a day 1\.0 .* may be too high: 22 days not known/);
  expect((await print([...at('08:00'), ...at('18:00')])).text).not.toContain('may be too high');
});

test('a type that a shortcut assumed is never printed as seen', async () => {
  const { text } = await print([stool('2026-03-05T09:00', 7, { assumed: true })]);
  expect(text).toContain('No stool with an observed type');
  expect(text).toContain('09:00 Stool Type not seen');
  expect(text).not.toMatch(/type 7/);
});

test('days with only food give no stool rate', async () => {
  expect((await print([food('2026-03-05T09:00', 'coffee')])).text).toContain('Stools a day Not logged');
});

test('entries are listed on the day and at the time of the clock where they were made', async () => {
  const { text } = await print(DIARY, { range: TEN_DAYS });
  expect(text).toContain('03:00 Stool, type 7 Blood (obvious), woke at night, urgency');
  expect(text).toContain('10:00 Medicine Loperamide 4 mg');
  expect(text).toContain('Mon 2 Mar 2026 Check-in No stool, worst pain 6/10');
  expect(text).toMatch(/Tue 10 Mar 2026 .* 23:30 Stool/);
  expect(text).not.toMatch(/blood alone/i);
});

test('an entry with no clock time is given none, even when notes are kept back', async () => {
  const { text } = await print([stool('2026-03-05T12:00', 4, { untimed: true })], { sections: ['entries'] });
  expect(text).toContain('No time Stool, type 4');
  expect(text).not.toContain('12:00');
});

test('no diagnosis or subtype is suggested', async () => {
  const records = DIARY.filter(({ type }) => type !== 'setting');
  expect((await print(records)).text).not.toMatch(/IBS|Crohn|colitis|constipat|diarrh|subtype|remission|all clear/i);
});

test('the stored diary and a file of the same records give the same bytes', async () => {
  const { diary } = await testDiary(DIARY);
  expect((await makeReport(storedSource(diary), OPTIONS, fonts)).bytes).toEqual((await make(DIARY)).bytes);
});

const march = (index, time) => `2026-03-${String(index + 1).padStart(2, '0')}T${time}`;

test('the printed counts and shares are those of any diary', async () => {
  const stoolOfDay = fc.record({ type: fc.integer({ min: 1, max: 7 }), urgency: fc.boolean() });
  const month = fc.array(fc.option(fc.array(stoolOfDay, { maxLength: 6 }), { freq: 4 }), {
    minLength: 30,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(month, async (days) => {
      const records = days.flatMap((stools, index) =>
        stools?.length === 0
          ? checkIn(march(index, '').slice(0, 10), { noStool: true })
          : (stools ?? []).map(({ type, urgency }, hour) => stool(march(index, `1${hour}:00`), type, { urgency })),
      );
      const known = days.filter(Boolean);
      const all = known.flat();
      const count = (matches) => all.filter(matches).length;
      const share = (low, high) =>
        `${Math.round((100 * count(({ type }) => type >= low && type <= high)) / all.length)}%`;
      const [{ text }] = (await print(records, { sections: ['summary'] })).pages;
      expect(text).toContain(`Days logged ${known.length} of 30`);
      expect(text).toContain(
        `Stools a day ${(Math.round((10 * all.length) / known.length) / 10).toFixed(1)} ${all.length} stools`,
      );
      expect(text).toContain(`This period ${share(1, 2)} ${share(3, 5)} ${share(6, 7)}`);
      expect(text).toContain(`Urgency ${count(({ urgency }) => urgency)} of ${all.length} stools`);
    }),
    { seed: 4, numRuns: 6 },
  );
});

test('the trigger table is worked out on the report’s own days', async () => {
  const records = Array.from({ length: 30 }, (_, index) => index).flatMap((index) => {
    const hadMilk = [0, 3, 4].includes(index % 6) && index < 24;
    const stools = [stool(march(index, '11:00'), hadMilk ? 6 : 4), stool(march(index, '21:00'), 4)];
    return hadMilk ? [food(march(index, '08:00'), 'lactose'), ...stools] : stools;
  });
  expect((await print(records)).text).toMatch(
    /Lactose (Likely|Possible) \+1\.00 \+0\.\d\d to \+1\.00 12 48 Looser stools/,
  );
  expect((await print(records, { range: TEN_DAYS })).text).toContain(
    'rated from 14 logged days, and this period has 10',
  );
});

test('a food that stands out is never said to have no clear link, even if no count shows the link', async () => {
  const records = Array.from({ length: 30 }, (_, index) => {
    const hadMilk = [0, 3, 4].includes(index % 6);
    // Firmer after milk, yet never abnormal.
    const stools = ['10:00', '12:00', '14:00'].map((time) => stool(march(index, time), hadMilk ? 3 : 4));
    return hadMilk ? [food(march(index, '08:00'), 'lactose'), ...stools] : stools;
  }).flat();
  const { text } = await print(records, { sections: ['triggers'] });
  expect(text).toMatch(/Lactose (Likely|Possible)/);
  expect(text).not.toContain('No clear link');
});

test('days left out are named when too few remain to rate foods', async () => {
  const records = Array.from({ length: 15 }, (_, index) => stool(march(index, '08:00'), 4));
  const ill = ['2026-03-01', '2026-03-02'].map((day) => checkIn(day, { leftOut: 'illness' }));
  const { text } = await print([...records, ...ill], { sections: ['triggers'] });
  expect(text).toContain('this period has 13. The patient left 2 days out');
});

test('a finished food test is judged on its own days, even before the period', async () => {
  const plan = { chipId: 'lactose', food: 'lactose', delayHours: 8, order: 'FNNFFNNFFNNF', periodDays: 1, restDays: 0 };
  const tests = ['2026-01-01', '2026-04-01'].map((startDay) =>
    validate({ type: 'foodTest', id: startDay, startDay, ...plan }),
  );
  const during = [...plan.order].map((_, index) => stool(`2026-01-${String(index + 1).padStart(2, '0')}T15:00`, 4));
  const { text } = await print([...DIARY, ...tests, ...during]);
  expect(text).toMatch(/Food tests .* Lactose 1 Jan 2026 to Inconclusive .* logged on 12 of 12 days/);
  expect(text).not.toContain('Apr 2026');
});
