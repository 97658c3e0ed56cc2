import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayLogs, emptyDayLog } from '../../src/diary/days';
import { answerCheckIn } from '../../src/diary/edits/checkIn';
import { nameTyped, offeredSymptoms, ownSymptoms, symptomsFrom } from '../../src/diary/edits/symptoms';
import { cycleDayOf, periodsIn } from '../../src/diary/periods';
import { sliceOf } from '../../src/diary/slice';
import { gradeOf, strengthOf, STRENGTHS } from '../../src/diary/strength';
import { worstOn, worstsOn } from '../../src/diary/worst';
import { addDays } from '../../src/time/day';
import { checkIn, moment, stool, symptom, testDiary } from '../support/diary';

const DAY = '2026-03-02';
const logOf = (...records) => dayLogs(sliceOf(records, { from: DAY, to: DAY }))[0];
const felt = (name, severity) => symptom(`${DAY}T14:00`, name, severity);

test('words and numbers are one scale', () => {
  for (const grade of [0, 1, 2, 3]) {
    expect(STRENGTHS[grade]).toContain(strengthOf(grade));
    for (const strength of STRENGTHS[grade]) expect(gradeOf(strength)).toBe(grade);
  }
});

test('a day’s worst is the worse of its symptoms and its check-in', () => {
  const log = logOf(
    ...[felt('Pain', 3), felt('pain', 6), felt('bloating', 2), felt('Headache', 1), felt('headache', 4)],
    checkIn(DAY, { pain: 5, bloating: 3, nausea: 0 }),
  );
  expect(worstsOn(log).map(({ name, strength }) => `${name} ${strength}`)).toEqual([
    ...['bloating 8', 'pain 6', 'headache 4', 'nausea 0'],
  ]);
  expect([worstOn(log).name, worstOn(log, 'HEADACHE').strength, worstOn(log, 'vomiting')]).toEqual([
    ...['bloating', 4, undefined],
  ]);
  expect(worstOn(logOf(felt('bloating', 7), checkIn(DAY, { bloating: 3 }))).strength).toBe(7);
  expect(worstOn(logOf(stool(`${DAY}T08:00`, 4, { pain: true }), checkIn(DAY, { pain: 0 }))).strength).toBeNull();
  expect(worstOn(logOf(felt('nausea', null), checkIn(DAY, { nausea: 1 }))).strength).toBe(2);
});

test('several at once are a record each, and own words are offered again', async () => {
  const picked = ['Burping', 'pain'].map((name) => ({ name, severity: 5 }));
  const made = symptomsFrom('a', moment(`${DAY}T15:00`), { picked, minutes: 30, site: 'upper', note: 'After lunch' });
  expect(made.map(({ site, note }) => [site, note])).toEqual([
    [null, 'After lunch'],
    ['upper', ''],
  ]);
  const { diary } = await testDiary([felt('burping', 1), symptom('2020-01-01T08:00', 'Hiccups', 1), ...made]);
  const offered = offeredSymptoms(['loose', 'nausea'], await diary.read(ownSymptoms));
  expect(offered.join()).toBe('nausea,bloating,pain,heartburn,vomiting,tiredness,Burping,Hiccups');
  expect([' BURPING ', 'Pain', ' itch'].map((typed) => nameTyped(typed, offered))).toEqual(['Burping', 'pain', 'itch']);
});

describe('periods', () => {
  const march = (date) => addDays('2026-02-28', date);
  const mark = (date, periodEdge = null) => checkIn(march(date), { period: true, periodEdge });
  const spans = (periods) =>
    periods.map(({ from, to, isOpen }) => `${from.slice(5)} ${to.slice(5)}${isOpen ? '?' : ''}`);

  test.each([
    ['a start and an end', [mark(2, 'start'), mark(9, 'end')], ['03-02 03-09']],
    ['an early end', [mark(2, 'start'), mark(3, 'end')], ['03-02 03-03']],
    ['no end', [mark(2, 'start'), mark(30, 'start')], ['03-02 03-06?', '03-30 04-03?']],
    ['an end of another period', [mark(2, 'start'), mark(31, 'end')], ['03-02 03-06?', '03-31 03-31']],
    ['days marked one by one', [2, 3, 4, 6].map((date) => mark(date)), ['03-02 03-04', '03-06 03-06']],
    ['such days, then an end', [mark(2), mark(3), mark(6, 'end')], ['03-02 03-06']],
  ])('%s', (_, marks, expected) => expect(spans(periodsIn(marks))).toEqual(expected));

  test('a missed tap starts no cycle, and a cycle does not run for ever', () => {
    const periods = periodsIn([2, 3, 6, 30].map((date) => mark(date)));
    expect([1, 2, 7, 29, 30, 74, 75].map((date) => cycleDayOf(periods, march(date)))).toEqual([
      ...[null, 1, 6, 28, 1, 45, null],
    ]);
  });

  test('naming another first or last day moves it', async () => {
    const { diary } = await testDiary([mark(4, 'start'), mark(10, 'end'), mark(31, 'start')]);
    await diary.write(async (writer) => {
      await answerCheckIn(writer, march(2), { period: true, periodEdge: 'start' });
      await answerCheckIn(writer, march(7), { period: true, periodEdge: 'end' });
    });
    const slice = await diary.read((reader) => reader.slice({ from: march(1), to: march(31) }));
    expect(spans(slice.periods)).toEqual(['03-02 03-07', '03-31 04-04?']);
    expect(slice.checkIns).toHaveLength(3);
  });

  test('bleeding that starts again soon erases nothing', async () => {
    const { diary } = await testDiary([mark(2, 'start'), mark(4, 'end')]);
    await diary.write(async (writer) => {
      for (const [date, periodEdge] of [
        [8, 'start'],
        [10, 'end'],
        [20, 'start'],
        [30, 'start'],
      ])
        await answerCheckIn(writer, march(date), { period: true, periodEdge });
    });
    const { periods } = await diary.read((reader) => reader.slice({ from: march(1), to: march(31) }));
    expect(spans(periods)).toEqual(['03-02 03-04', '03-08 03-10', '03-20 03-24?', '03-30 04-03?']);
  });

  test('one day read by itself agrees with the whole diary', async () => {
    const { diary } = await testDiary();
    const date = fc.integer({ min: 0, max: 130 });
    const marks = fc.uniqueArray(fc.tuple(date, fc.constantFrom(null, 'start', 'end')), { selector: ([date]) => date });
    const agrees = fc.asyncProperty(marks, date, async (given, date) => {
      const [records, day] = [given.map(([date, edge]) => mark(date, edge)), march(date)];
      await diary.write((writer) => writer.put(records));
      const { periods } = await diary.read((reader) => reader.slice({ from: day, to: day }));
      expect(emptyDayLog(day, periods)).toEqual(emptyDayLog(day, periodsIn(records)));
      await diary.write((writer) => writer.remove(records.map(({ id }) => id)));
    });
    await fc.assert(agrees, { seed: 1, numRuns: 40 });
  });
});
