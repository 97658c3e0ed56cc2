import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sliceOf } from '../../../src/diary/slice';
import { idsOf, keepOnly, markIll, startTest, stopTest } from '../../../src/evidence/foodTests/actions';
import { drawPlan, drawSides, lengthsFor } from '../../../src/evidence/foodTests/design';
import { chancesOf, forecastRange, sensitivityOf } from '../../../src/evidence/foodTests/forecast';
import { instructionOn, openTests, plannedDays, plannedRange, stageOf } from '../../../src/evidence/foodTests/plan';
import { finish } from '../../../src/job';
import { seededRandom } from '../../../src/random';
import { daysIn } from '../../../src/time/day';
import { checkIn, testDiary } from '../../support/diary';
import { allDone, lactoseTest, ordinary, stoolsOf } from './fixtures';

test('every plan on offer is a valid record, balanced, and close to its length', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 72 }), fc.nat(), (delayHours, seed) => {
      expect(lengthsFor(delayHours)).toContain(56);
      for (const length of lengthsFor(delayHours)) {
        const plan = lactoseTest(drawPlan(delayHours, length, '2027-03-20', seededRandom(seed).unit));
        for (const block of plan.order.match(/.{1,4}/g))
          expect(block.replaceAll('N', '')).toHaveLength(block.length / 2);
        expect([length - 2, length]).toContain(plannedDays(plan));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('the six orders of a block are equally likely', () => {
  const counts = new Map();
  const { unit } = seededRandom(1);
  for (let draw = 0; draw < 6000; draw++) {
    const order = drawSides(4, unit).join();
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect(counts.size).toBe(6);
  for (const count of counts.values()) expect(Math.abs(count - 1000)).toBeLessThan(100);
});

test('a slow food gets longer periods with rests between them', () => {
  const plan = { ...drawPlan(48, 56, '2027-01-02', () => 0.5), order: 'FN' };
  const days = daysIn({ from: '2027-01-01', to: '2027-01-08' });
  expect(days.map((day) => instructionOn(plan, day))).toEqual([
    null,
    'eat',
    'eat',
    'rest',
    'avoid',
    'avoid',
    'rest',
    null,
  ]);
});

test('a test runs to the end of its last day', () => {
  const stages = ['2027-01-06', '2027-01-07', '2027-02-03', '2027-02-04'].map((day) => stageOf(lactoseTest(), day));
  expect(stages).toEqual(['waiting', 'running', 'running', 'finished']);
});

const testsIn = async (diary) => (await diary.read((reader) => reader.profile())).foodTests;

test('a second test cannot start until the first has ended', async () => {
  const { diary } = await testDiary([lactoseTest()]);
  const second = lactoseTest({ id: 'second', startDay: '2027-01-11' });
  expect(await diary.write((writer) => startTest(writer, second, '2027-01-10'))).toBe(false);
  await diary.write((writer) => stopTest(writer, lactoseTest(), '2027-01-10', 'other'));
  expect(await diary.write((writer) => startTest(writer, second, '2027-01-10'))).toBe(true);
});

test('of tests started on several devices, keeping one stops those begun and drops those not begun', async () => {
  const kept = lactoseTest({ id: 'kept' });
  const { diary } = await testDiary([
    kept,
    lactoseTest({ id: 'begun' }),
    lactoseTest({ id: 'later', startDay: '2027-01-11' }),
  ]);
  await diary.write((writer) => keepOnly(writer, kept, '2027-01-10'));
  expect((await testsIn(diary)).map(({ id }) => id).sort()).toEqual(['begun', 'kept']);
  expect(openTests(await testsIn(diary), '2027-01-10')).toEqual([kept]);
});

test('marking a day ill keeps the rest of its check-in, and deleting a test takes its answers', async () => {
  const planned = lactoseTest();
  const { diary } = await testDiary([planned, ...allDone(planned), checkIn('2027-01-08', { pain: 7 })]);
  await diary.write((writer) => markIll(writer, '2027-01-08', true));
  await diary.write((writer) => writer.remove(idsOf(planned)));
  expect(await diary.read((reader) => reader.slice(plannedRange(planned)))).toMatchObject({
    foodTests: [],
    foodTestDays: [],
    checkIns: [{ pain: 7, leftOut: 'illness' }],
  });
});

test('little is promised for coffee to someone who logs nothing in the hours after it', () => {
  const history = sliceOf(stoolsOf(lactoseTest(), ordinary, [19, 20, 21, 22]), forecastRange('2027-02-04'));
  const sensitivity = finish(sensitivityOf(history, { chipId: 'coffee', delayHours: 2 }));
  expect(chancesOf(sensitivity, 28).confirm).toBeLessThan(0.1);
});

test('the stated chance rises with length and logging, and falls with day-to-day variation', () => {
  const sensitivity = (records) => finish(sensitivityOf(sliceOf(records, forecastRange('2027-02-04')), lactoseTest()));
  const confirm = (records, periods = 28) => chancesOf(sensitivity(records), periods).confirm;
  const steady = stoolsOf(lactoseTest(), ordinary);
  expect(confirm(steady, 56)).toBeGreaterThan(confirm(steady));
  expect(confirm(stoolsOf(lactoseTest(), ordinary, [11]))).toBeLessThan(confirm(steady));
  expect(confirm(steady.map((stool) => ({ ...stool, bristol: 3 * stool.bristol - 8 })))).toBeLessThan(confirm(steady));
  expect(sensitivity(steady.slice(-36))).toBeNull();
});
