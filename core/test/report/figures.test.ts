import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validate } from '../../src/diary/records/types';
import { setting } from '../../src/diary/records/settings';
import { storedSource } from '../../src/report/gather';
import { makeReport } from '../../src/report/makeReport';
import { daysIn } from '../../src/time/day';
import { bloodAlone, checkIn, food, gas, moment, stool, testDiary } from '../support/diary';
import { readTags } from './readTags';
import { fonts, make, MARCH, OPTIONS, print } from './support';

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

test('the summary gives the figures of the period and of the one before', async () => {
  const { text } = await print(DIARY, { range: TEN_DAYS });
  for (const expected of [
    '1 Mar 2026 to 10 Mar 2026, 10 days',
    'Diagnosis (patient-reported): Crohn’s disease. Usual when well (patient-reported): 1.5 stools a day.',
    'Days logged Stools a day Longest gap Blood Last 7 days 5 of 7 1.8 24 h or more 3 stools',
    'Whole period 8 of 10 2 days with no stool 1 day with stools not known',
    'Not known 9 stools on 5 of 10 days 3 days not known 2 days',
    '3 stools last on 5 Mar streaks 2, obvious 1 Before 2 of 10 Not known Not known Not recorded',
    'Bristol type, 8 stools 0% 0 1 13% 1 2 13% 1 3 25% 2 4 13% 1 5 25% 2 6 13% 1 7',
    'Clinical split, types 1–2 3–5 6–7 This period 13% 50% 38% Days with 1–2 or 6–7 20% 20% 60% Before 50% 50% 0%',
    'The app’s split 1–2 3–4 5–7 This period 13% 38% 50%',
    'Night stools 1 of 7 stools (14%) 1 of 7 stools * 4 Mar Not recorded',
    'Urgency 3 of 7 stools (43%) 3 of 9 stools (33%) 4 Mar 1 of 1',
    'Pain None 2 of 7 days (29%) 2 Mar Not recorded',
    'Worst daily pain Not logged mean 3.0 of 10, highest 6',
    'first used it: Blood 4 Mar, Night stools 4 Mar, Gas 9 Mar.',
    '19 Feb 2026 to 28 Feb 2026',
    'Budesonide 9 mg: daily since 4 Mar 2026. Loperamide 4 mg: 1 dose on 1 day.',
  ])
    expect(text).toContain(expected);
});

test('what is not tracked has no row, and a grave sign is then said to be unknown', async () => {
  const [{ text }] = (await print(DIARY, { range: TEN_DAYS })).pages;
  expect(text).toContain('Not tracked by the patient, so not known: Black stool.');
  expect(text).not.toMatch(/Stress|Mucus/);
});

test('a detail first used later is not known, never "none"', async () => {
  const later = [stool('2026-04-02T08:00', 4, { blood: 'streaks' }), gas('2026-04-02T09:00', 1)];
  const [{ text }] = (await print([stool('2026-03-05T08:00', 4), ...later])).pages;
  expect(text).toContain('so not known: Blood');
  expect(text).not.toMatch(/None|Gas/);
});

test('without the summary, a report still gives daily medicines and the hour at which the day starts', async () => {
  const { text } = await print([setting('dayStartHour', 4), ...DIARY], { sections: ['entries'] });
  expect(text).toContain('day starts at 4:00');
  expect(text).toContain('Treatments Budesonide 9 mg: daily since 4 Mar 2026.');
});

test('a rare usual and a long gap are given in days', async () => {
  const records = daysIn(MARCH).map((day, index) =>
    index > 5 && index < 20 ? checkIn(day, { noStool: true }) : stool(`${day}T08:00`, 4),
  );
  const { text } = await print([setting('usualStoolsADay', 0.33), ...records]);
  expect(text).toContain('1 stool every 3 days.');
  expect(text).toMatch(/Whole period .* 15 days without a stool/);
});

test('page one, the timeline and the calendar count the same days', async () => {
  const records = [
    stool('2026-03-01T08:00', 4),
    gas('2026-03-02T08:00', 1),
    checkIn('2026-03-03', { noStool: true }),
    food('2026-03-04T08:00', 'coffee'),
    checkIn('2026-03-05', { pain: 2 }),
    bloodAlone('2026-03-06T08:00'),
    stool('2026-03-07T08:00', null),
  ];
  const { text, made } = await print(records, { range: TEN_DAYS });
  expect(text).toContain(
    'Whole period 7 of 10 3 days with no stool 1 confirmed by the patient 2 days with stools not known',
  );
  const alts = (await readTags(made.bytes)).withRole('Figure').map(({ alt }) => alt);
  const counts = (start, ...phrases) =>
    phrases.map((phrase) => alts.find((alt) => alt.includes(start)).split(phrase).length - 1);
  expect(counts('Stools by day', 'not logged', ' 0;', 'stools not known')).toEqual([3, 3, 2]);
  expect(counts('March 2026.', 'not logged', 'no stool', 'stools not known')).toEqual([3, 3, 2]);
});

test('"loose" is said only of types 5 to 7', async () => {
  const { text } = await print(DIARY, { sections: ['summary', 'calendar'] });
  expect(text.match(/loose/gi)).toHaveLength(1);
  expect(text).toContain('Hard Normal Loose The app’s split 1–2 3–4 5–7');
});

test('blood alone is never called a stool', async () => {
  const { text } = await print([bloodAlone('2026-03-05T07:00', { urgency: true }), stool('2026-03-05T08:00', 4)]);
  expect(text).toContain('1 time last on 5 Mar blood alone 1');
  expect(text).toContain('Urgency Not logged 1 of 2 visits (50%)');
  expect(text).toContain('7:00 No stool Blood alone, urgency');
});

test('a change of dose is one lane, with each dose in its days', async () => {
  const course = (id, dose, fields) => validate({ type: 'medicine', id, name: 'Prednisolone', dose, ...fields });
  const taper = [
    course('p', '40 mg', { startDay: '2026-02-01', stopDay: '2026-03-10' }),
    course('q', '10 mg', { startDay: '2026-03-11', follows: 'p' }),
  ];
  const { text } = await print([...taper, stool('2026-03-05T08:00', 4)]);
  expect(text).toContain(
    'Prednisolone 40 mg 10 mg Treatments Prednisolone 40 mg: daily from 1 Feb 2026 to 10 Mar 2026. Prednisolone 10 mg: daily since 11 Mar 2026.',
  );
});

test('what came after the last report on its last day is told once, and enters no figure', async () => {
  const last = [setting('lastReportDay', '2026-02-28'), setting('lastReportAt', moment('2026-02-28T12:00').at)];
  const records = [
    ...last,
    stool('2026-02-28T08:00', 1),
    stool('2026-02-28T20:00', 6, { blood: 'obvious' }),
    stool('2026-03-01T08:00', 4),
  ];
  const { text } = await print(records);
  expect(text).toContain('not counted in this period: 1 stool, blood or black stool 1 time.');
  expect(text).toContain('logged in a row None Before');
  expect(text.match(/Stool, type \d/g)).toEqual(['Stool, type 6', 'Stool, type 4']);
  expect((await print(records, { range: { ...MARCH, from: '2026-02-28' } })).text).not.toContain('last report');
});

test('stools that a spreadsheet counted are not put down to a shortcut', async () => {
  const { text } = await print([stool('2026-03-05T12:00', 4, { assumed: true, source: 'import' })]);
  expect(text).toContain('1 stool, counted in frequency');
  expect(text).not.toMatch(/shortcut|type 4/);
});

test('a few known days give counts and no rate a day, in the timeline too', async () => {
  const year = { from: '2025-04-01', to: '2026-03-30' };
  const records = daysIn(year).flatMap((day, index) =>
    index % 7 < 6 && index % 3 === 0 ? stool(`${day}T08:00`, 1) : [],
  );
  expect((await print(records)).text).toMatch(/Not known \d stools on \d of 30 days/);
  const { withRole } = await readTags((await make(records, { range: year, sections: ['summary'] })).bytes);
  expect(withRole('Figure')[0].alt).toMatch(/Stools logged each week.* in order: 2; 2; 2;/);
});

test('a type that a shortcut assumed is never printed as seen', async () => {
  const { text } = await print([stool('2026-03-05T09:00', 7, { assumed: true })]);
  expect(text).toContain('No stool with an observed type');
  expect(text).toContain('9:00 Stool Type not seen');
  expect(text).not.toMatch(/type 7/);
});

test('days with only food give no stool rate', async () => {
  expect((await print([food('2026-03-05T09:00', 'coffee')])).text).toContain(
    'Whole period 1 of 30 1 day with stools not known Not logged',
  );
});

test('entries are listed on the day and at the time of the clock where they were made', async () => {
  const { text } = await print(DIARY, { range: TEN_DAYS });
  expect(text).toContain('3:00 Stool, type 7 Blood (obvious), woke at night, urgency');
  expect(text).toContain('10:00 Medicine Loperamide 4 mg');
  expect(text).toContain('Mon, 2 Mar 2026 Check-in No stool, worst pain 6/10');
  expect(text).toMatch(/Tue, 10 Mar 2026 .* 23:30 Stool/);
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
  const longAgo = stool('2020-01-01T08:00', 4, { urgency: true });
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
      const [{ text }] = (await print([longAgo, ...records], { sections: ['summary'] })).pages;
      expect(text).toContain(`Whole period ${known.length} of 30`);
      expect(text).toContain(` ${(Math.round((10 * all.length) / known.length) / 10).toFixed(1)} ${all.length} stools`);
      expect(text).toContain(`This period ${share(1, 2)} ${share(3, 5)} ${share(6, 7)}`);
      expect(text).toMatch(new RegExp(`Urgency .* ${count(({ urgency }) => urgency)} of ${all.length} stools`));
    }),
    { seed: 4, numRuns: 6 },
  );
});

test('the trigger table is worked out on the same history as Insights, up to the report’s last day', async () => {
  const records = Array.from({ length: 30 }, (_, index) => index).flatMap((index) => {
    const hadMilk = [0, 3, 4].includes(index % 6) && index < 24;
    const stools = [stool(march(index, '11:00'), hadMilk ? 6 : 4), stool(march(index, '21:00'), 4)];
    return hadMilk ? [food(march(index, '08:00'), 'lactose'), ...stools] : stools;
  });
  expect((await print(records)).text).toMatch(
    /Lactose (Likely|Possible) \+1\.00 \+0\.\d\d to \+1\.00 12 48 Linked to looser stools/,
  );
  expect((await print(records, { range: { from: '2026-03-21', to: '2026-03-25' } })).text).toMatch(
    /From 25 logged days in the 12 months to 25 Mar 2026 .* Lactose Likely \+1\.00 .* 12 38 /,
  );
  expect((await print(records, { range: TEN_DAYS })).text).toContain('14 logged days, and these months have 10');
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
  expect(text).toContain('these months have 13. The patient left 2 days out');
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
