import { expect, test } from 'vitest';
import { setting } from '../../../src/diary/records/settings';
import { sliceOf } from '../../../src/diary/slice';
import { drawPlan } from '../../../src/evidence/foodTests/design';
import { verdictForDoctor, verdictReason, verdictSentence } from '../../../src/evidence/foodTests/messages';
import { instructionOn, plannedRange } from '../../../src/evidence/foodTests/plan';
import { spellFilter } from '../../../src/evidence/foodTests/spells';
import { judge } from '../../../src/evidence/foodTests/verdict';
import { finish } from '../../../src/job';
import { seededRandom } from '../../../src/random';
import { daysIn } from '../../../src/time/day';
import { checkIn } from '../../support/diary';
import { allDone, lactoseTest, ordinary, stoolsOf, upsetBy } from './fixtures';

const planned = lactoseTest();
const verdictOf = (records, of = planned) =>
  finish(judge(of, sliceOf(records, { from: '2026-12-01', to: '2027-04-01' })));
const calm = stoolsOf(planned, ordinary);
const loose = stoolsOf(planned, upsetBy({ bristol: 6 }));

test.each([
  [{ bristol: 6 }, 'looser stools'],
  [{ bristol: 2 }, 'harder stools'],
  [{ pain: true }, 'more pain'],
])('a reaction of %o is confirmed and named as %s', (reaction, words) => {
  const verdict = verdictOf(stoolsOf(planned, upsetBy(reaction)));
  expect(verdictSentence(planned, verdict)).toBe('Lactose affected you in this test.');
  expect(verdictReason(verdict)).toContain(words);
});

test('bloating that is only in the daily check-in is confirmed', () => {
  const checkIns = daysIn(plannedRange(planned)).map((day, index) =>
    checkIn(day, { bloating: (index % 3 ? 0 : 1) + (instructionOn(planned, day) === 'eat' ? 2 : 0) }),
  );
  expect(verdictOf(checkIns)).toMatchObject({ answer: 'affects', sign: 'bloating' });
});

test('a food is cleared only when the plan was followed and the days were logged', () => {
  expect(verdictOf([...calm, ...allDone(planned)]).answer).toBe('noEffect');
  expect(verdictOf(calm)).toMatchObject({ answer: 'unclear', doubt: 'slips' });
  expect(
    verdictOf([...stoolsOf(planned, ({ index }) => index < 13 && { bristol: 4 }), ...allDone(planned)]),
  ).toMatchObject({ doubt: 'fewEntries' });
  expect(verdictOf(allDone(planned))).toMatchObject({ doubt: 'fewEntries', fluke: 1, periods: [] });
});

test('gluten is never cleared for someone with coeliac disease', () => {
  const records = [...calm, ...allDone(planned), setting('diagnoses', ['coeliac'])];
  expect(verdictOf(records, lactoseTest({ hasGluten: true }))).toMatchObject({ answer: 'unclear', doubt: 'coeliac' });
});

test('a gluten test from a file that does not say it has gluten clears nothing with coeliac disease either', () => {
  const records = [...calm, ...allDone(planned), setting('diagnoses', ['coeliac'])];
  expect(verdictOf(records, lactoseTest({ chipId: 'gluten' }))).toMatchObject({ answer: 'unclear', doubt: 'coeliac' });
});

test('the doctor is given no result for a test that this version cannot read', () => {
  const newer = lactoseTest({ method: 2 });
  expect(verdictForDoctor(newer, verdictOf(loose, newer))).not.toMatch(/Inconclusive|p [<=]/);
});

test('slips never move a day to the other side', () => {
  const slips = allDone(planned).map((answer, index) => ({ ...answer, followed: index % 3 > 0 }));
  const [{ fluke, withFood }, slipped] = [verdictOf([...loose, ...allDone(planned)]), verdictOf([...loose, ...slips])];
  expect(slipped).toMatchObject({ fluke, withFood, attendance: { followed: 18, slipped: 10 } });
});

test('days of illness and types assumed by a shortcut are no evidence', () => {
  const ill = daysIn(plannedRange(planned))
    .filter((day) => instructionOn(planned, day) === 'eat')
    .map((day) => checkIn(day, { leftOut: 'illness' }));
  expect(verdictOf([...loose, ...ill])).toMatchObject({ withFood: { days: 0 }, attendance: { leftOut: 14 } });
  expect(
    verdictOf(stoolsOf(planned, ({ afterFood }) => ({ bristol: afterFood ? 7 : 4, assumed: afterFood }))).answer,
  ).toBe('unclear');
});

test('a stopped test reads no later day, needs stronger evidence and never clears', () => {
  const stopped = (stoppedDay) => lactoseTest({ stoppedDay, stopReason: 'symptoms' });
  const early = verdictOf(loose, stopped('2027-01-14'));
  expect(early.fluke).toBeLessThan(0.045);
  expect(early).toMatchObject({ answer: 'unclear', doubt: 'stopped', attendance: { days: 8 } });
  expect(verdictForDoctor(stopped('2027-01-14'), early)).toContain('Stopped for strong symptoms after 8 of 28 days.');
  expect(verdictOf(loose, stopped('2027-01-27')).answer).toBe('affects');
  expect(verdictOf([...calm, ...allDone(planned)], stopped('2027-02-02')).answer).toBe('unclear');
});

test('a test made by a newer method gets no verdict from this one', () => {
  expect(verdictOf(loose, lactoseTest({ method: 2 }))).toMatchObject({ answer: 'unclear', doubt: 'newerMethod' });
});

const overOrders = (count, records) => {
  const { unit } = seededRandom(5);
  return Array.from({ length: count }, () => verdictOf(records, lactoseTest(drawPlan(8, 28, planned.startDay, unit))));
};

test('flares and bad weekends that ignore the plan blame the food in few of the orders that could be drawn', () => {
  const rough = stoolsOf(planned, ({ index, hour }) => ({ bristol: index % 7 > 4 || index > 17 ? 6 : 3 + (hour % 3) }));
  const verdicts = overOrders(200, rough);
  expect(verdicts.filter(({ answer }) => answer === 'affects').length).toBeLessThanOrEqual(15);
  expect(Math.abs(verdicts.filter(({ fluke }) => fluke < 0.5).length - 100)).toBeLessThan(20);
}, 60_000);

test('identical days never blame the food', () => {
  const verdicts = overOrders(
    60,
    stoolsOf(planned, () => ({ bristol: 4 })),
  );
  expect(verdicts.filter(({ answer }) => answer === 'affects')).toEqual([]);
}, 60_000);

test('the spell filter inverts the covariance of the readings', () => {
  const random = seededRandom(2);
  const readings = [0, 3, 3, 20, 47, 50, 200].map((at) => ({
    from: at,
    to: at,
    noise: random.between(0.3, 3),
    swing: random.unit(),
  }));
  const values = readings.map(random.normal);
  const weighed = spellFilter(readings)(values);
  readings.forEach((one, row) => {
    const shared = readings.map((other) => one.swing * other.swing * 0.8 ** (Math.abs(one.from - other.from) / 24));
    const product = shared.reduce((total, each, column) => total + each * weighed[column], one.noise * weighed[row]);
    expect(product).toBeCloseTo(values[row], 9);
  });
});
