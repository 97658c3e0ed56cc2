import { describe, expect, test } from 'vitest';
import { setting } from '../../src/diary/records/settings';
import { totalOf } from '../../src/figures/bins';
import { isReviewDue, readReview } from '../../src/figures/trends/review';
import { byCycleDay, byPartOfDay, meanStrength } from '../../src/figures/trends/symptoms';
import { readTrend } from '../../src/figures/trends/trend';
import { addDays, daysIn, lastDays } from '../../src/time/day';
import { checkIn, stool, symptom, testDiary } from '../support/diary';

const TODAY = '2026-05-31';
const ago = (days) => addDays(TODAY, -days);
const daily = (count, recordsOn) => daysIn(lastDays(count, TODAY)).flatMap(recordsOn);
const trendOf = async (records, length) =>
  (await testDiary(records)).diary.read((reader) => readTrend(reader, TODAY, length));
const reviewOf = async (records) => (await testDiary(records)).diary.read((reader) => readReview(reader, TODAY));

describe('a trend', () => {
  test('of a new diary is its week, in which a day with none differs from one not logged', async () => {
    const { length, bins } = await trendOf([
      stool(`${ago(3)}T08:00`, 4),
      stool(`${ago(3)}T18:00`, 6),
      checkIn(ago(2), { noStool: true }),
      stool(`${TODAY}T08:00`, 1),
    ]);
    expect(length).toBe('week');
    expect(bins.map((bin) => bin.rates && totalOf(bin))).toEqual([null, null, null, 2, 0, null, 1]);
    expect(bins[3].typeRates).toEqual([0, 0, 0, 1, 0, 1, 0]);
  });

  test('of a year is 52 weeks, with a symptom’s average over each', async () => {
    const records = [...daily(400, (day) => stool(`${day}T08:00`, 4)), symptom(`${TODAY}T09:00`, 'bloating', 7)];
    const { bins, symptoms } = await trendOf(records, 'year');
    expect(bins.map(totalOf)).toEqual(Array(52).fill(1));
    expect(bins.slice(-2).map(({ logs }) => meanStrength(symptoms[0], logs))).toEqual([0, 1]);
  });

  test('of a diary that stopped long ago ends on its last day', async () => {
    expect((await trendOf([stool('2025-03-10T08:00', 4)])).summary.range.to).toBe('2025-03-10');
    expect(await trendOf([])).toBeNull();
  });

  test('puts what troubles the user first', async () => {
    const records = [...daily(3, (day) => symptom(`${day}T09:00`, 'nausea', 2)), checkIn(TODAY, { pain: 3 })];
    const names = async (...more) => (await trendOf([...records, ...more])).symptoms.map(({ name }) => name);
    expect(await names()).toEqual(['nausea', 'pain']);
    expect(await names(setting('troubles', ['pain']))).toEqual(['pain', 'nausea']);
  });

  test('counts a symptom’s times of day by the clock where it happened, and none that is unknown', async () => {
    const times = ['05:59', '06:00', '12:00', '18:00+09:00', '23:59-08:00'];
    const { symptoms } = await trendOf([
      ...times.map((time) => symptom(`${ago(1)}T${time}`, 'bloating', 5)),
      symptom(`${ago(2)}T12:00`, 'bloating', 5, { untimed: true }),
    ]);
    expect(byPartOfDay(symptoms[0])).toEqual([1, 1, 2, 1]);
  });

  test('shows pain that comes on the first two days of each period', async () => {
    const starts = [83, 55, 27].map(ago);
    const { symptoms, logs } = await trendOf(
      [
        ...daily(91, (day) => stool(`${day}T08:00`, 4)),
        ...starts.flatMap((day) => [
          checkIn(day, { period: true, periodEdge: 'start', pain: 6 }),
          symptom(`${addDays(day, 1)}T09:00`, 'pain', 4),
        ]),
      ],
      'quarter',
    );
    const { days, inPeriods, between } = byCycleDay(symptoms[0], logs);
    expect(days.map(({ mean }) => mean)).toEqual([6, 4, ...Array(26).fill(0)]);
    expect([inPeriods, between]).toEqual([
      { count: 6, outOf: 15 },
      { count: 0, outOf: 69 },
    ]);
  });
});

describe('the weekly review', () => {
  const stools = (count) => daily(count, (day) => stool(`${day}T08:00`, 4));

  test('begins on the third logged day, with no week before', async () => {
    expect(await reviewOf(stools(2))).toBeNull();
    expect(await reviewOf(stools(3))).toMatchObject({ isFirst: true, before: null, hardest: null });
  });

  test('gives the week before, and this week’s hardest day', async () => {
    const felt = [9, 4, 2].map((days) => symptom(`${ago(days)}T20:00`, 'bloating', days));
    const { isFirst, before, hardest, symptoms } = await reviewOf([...stools(14), ...felt]);
    expect([isFirst, symptoms[0].days, before.symptoms[0].days]).toEqual([false, 2, 1]);
    expect(hardest).toEqual({ day: ago(4), worst: { name: 'bloating', strength: 4 } });
  });

  test('is offered again a week after it was seen', () => {
    expect([null, TODAY, ago(6), ago(7), ago(-30)].map((seen) => isReviewDue(seen, TODAY))).toEqual([
      true,
      false,
      false,
      true,
      true,
    ]);
  });
});
