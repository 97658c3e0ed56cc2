import { expect, test } from 'vitest';
import { dailyInsight, insightRange } from '../../src/figures/dailyInsight/dailyInsight';
import { comparisonFacts, streakFacts } from '../../src/figures/dailyInsight/facts';
import { sliceOf } from '../../src/diary/slice';
import { addDays } from '../../src/time/day';
import { bloodAlone, gas, stool } from '../support/diary';

const TODAY = '2026-06-30';
const ago = (days) => `${addDays(TODAY, -days)}T08:00`;
const slice = (records, today = TODAY) => sliceOf(records, insightRange(today));

/** One stool a day, counting back from yesterday; null is an unlogged day. */
const back = (types) => types.flatMap((type, index) => (type ? [stool(ago(index + 1), type)] : []));
const streaks = (records) => Object.fromEntries(streakFacts(slice(records), TODAY).map(({ of, days }) => [of, days]));
const provider = { textFor: (fact) => fact.of ?? fact.trigger.food };

test('a streak survives a day that has only begun, and ends at an unlogged or abnormal day', () => {
  expect(streaks(back([4, 3, 4, 6, null, 4]))).toEqual({ normal: 3, logged: 4 });
  expect(streaks([stool(ago(0), 4), ...back([4, 3, 4])])).toEqual({ normal: 4, logged: 4 });
  expect(streaks([stool(ago(0), 6), ...back([4, 3, 4])])).toEqual({ logged: 4 });
  expect(streaks(back([null, 4, 3, 4]))).toEqual({});
});

test('neither blood nor an assumed type is ever part of a normal streak', () => {
  expect(streaks([stool(ago(0), 4, { blood: 'streaks' }), ...back([4, 4, 4])])).toEqual({ logged: 4 });
  expect(streaks([bloodAlone(ago(0)), ...back([4, 4, 4])])).toEqual({ logged: 4 });
  expect(streaks([bloodAlone(ago(2)), ...back([4, 4, 4])])).toEqual({ logged: 3 });
  expect(streaks([stool(ago(2), 4, { assumed: true }), ...back([4, null, 4, 4])])).toEqual({ logged: 4 });
});

test('a tie that ends on a normal stool is no normal day', () => {
  expect(streaks([...back([7, 7, 7]), ...back([4, 4, 4])])).toEqual({ logged: 3 });
});

test('gas is not up from 0 in the week after it was first logged', () => {
  const kinds = (...days) =>
    comparisonFacts(slice([...back(Array(20).fill(4)), ...days.map((day) => gas(ago(day), 1))]), TODAY).map(
      ({ of }) => of,
    );
  expect([kinds(1, 7), kinds(1, 9), kinds(1, 14)].map((each) => each.includes('gasADay'))).toEqual([
    false,
    false,
    true,
  ]);
});

test('a streak that began before the days read says so', () => {
  const orMore = (days) => streakFacts(slice(back(Array(days).fill(4))), TODAY)[0].orMore;
  expect([orMore(26), orMore(40)]).toEqual([false, true]);
});

test('weeks are compared per logged day', () => {
  const weeks = back([4, 4, 3, 6, 6, 6, null, 6, 6, 6, 6, 6, 6, 6]);
  expect(
    comparisonFacts(slice([...weeks, stool(ago(20), 4), gas(ago(20), 1), gas(ago(1), 1), stool(ago(0), 7)]), TODAY),
  ).toMatchObject([
    { of: 'normalShare', recent: 0.5, before: 0 },
    { of: 'stoolsADay', recent: 1, before: 1 },
    { of: 'gasADay', recent: 1 / 6, before: 0 },
  ]);
});

test('four stools a week are not called one a day, and three are not compared at all', () => {
  const week = [4, 4, 3, 6, null, null, null];
  expect(comparisonFacts(slice([...back([...week, 6, 6, 6, 6, 4]), gas(ago(1), 1)]), TODAY)).toMatchObject([
    { of: 'normalShare', recent: 0.75, before: 0.2 },
  ]);
  expect(comparisonFacts(slice(back([...week, 6, 6, 6])), TODAY)).toEqual([]);
});

test('the kinds take turns, with a trigger only where one is given', () => {
  const records = back(Array(40).fill(4));
  const kinds = (triggers) =>
    new Set([0, 1, 2].map((days) => dailyInsight(slice(records, addDays(TODAY, -days)), triggers, provider).kind));
  expect(kinds([{ food: 'lactose' }])).toEqual(new Set(['streak', 'comparison', 'trigger']));
  expect(kinds([])).toEqual(new Set(['streak', 'comparison']));
});

test('an empty diary has no insight, and a new one says that it has started', () => {
  expect(dailyInsight(slice([]), [], provider)).toBeNull();
  expect(dailyInsight(slice([stool(ago(0), 4)]), [], provider)).toEqual({ day: TODAY, kind: 'streak', text: 'start' });
});
