import { expect, test } from 'vitest';
import { setting } from '../../../src/diary/records/settings';
import { sliceOf } from '../../../src/diary/slice';
import { drawPlan } from '../../../src/evidence/foodTests/design';
import { verdictForDoctor, verdictReason, verdictSentence } from '../../../src/evidence/foodTests/messages';
import { instructionOn, plannedRange } from '../../../src/evidence/foodTests/plan';
import { sealTests } from '../../../src/evidence/foodTests/sealed';
import { setLeftOut } from '../../../src/evidence/triggers/leftOut';
import { judge } from '../../../src/evidence/foodTests/verdict';
import { finish } from '../../../src/job';
import { seededRandom } from '../../../src/random';
import { daysIn } from '../../../src/time/day';
import { checkIn, testDiary } from '../../support/diary';
import { allDone, lactoseTest, ordinary, stoolsOf, upsetBy } from './fixtures';

const planned = lactoseTest();
const verdictOf = (records, of = planned) =>
  finish(judge(of, sliceOf(records, { from: '2026-12-01', to: '2027-04-01' })));
const calm = stoolsOf(planned, ordinary);
const loose = stoolsOf(planned, upsetBy({ bristol: 6 }));

test.each([
  [{ bristol: 6 }, 'looser stools'],
  [{ bristol: 2 }, 'harder stools'],
  [{ pain: true }, 'pain'],
])('a reaction of %o is confirmed and named as %s', (reaction, words) => {
  const verdict = verdictOf(stoolsOf(planned, upsetBy(reaction)));
  expect(verdictSentence(planned, verdict)).toBe('Lactose affected you in this test.');
  expect(verdictReason(verdict)).toContain(words);
});

test('bloating that is only in the daily check-in is confirmed', () => {
  const checkIns = daysIn(plannedRange(planned)).map((day, index) =>
    checkIn(day, { bloating: (index % 3 ? 0 : 1) + (instructionOn(planned, day) === 'eat' ? 2 : 0) }),
  );
  expect(verdictOf(checkIns)).toMatchObject({ answer: 'affects', figures: [{ change: 'bloating' }] });
});

test('a food is cleared only when the plan was followed and the days were logged', () => {
  expect(verdictOf([...calm, ...allDone(planned)]).answer).toBe('noEffect');
  expect(verdictOf(calm)).toMatchObject({ answer: 'unclear', doubt: 'slips' });
  expect(
    verdictOf([...stoolsOf(planned, ({ index }) => index < 13 && { bristol: 4 }), ...allDone(planned)]),
  ).toMatchObject({ doubt: 'fewEntries' });
  expect(verdictOf(allDone(planned))).toMatchObject({ doubt: 'fewEntries', fluke: 1, periods: [] });
});

test('the table shows the sign and the hours that the verdict rests on, not the day on which they fall', () => {
  const nextMorning = stoolsOf(planned, ({ index, hour }) => ({
    bristol: hour === 7 && planned.order[index - 1] === 'F' ? 7 : 4,
  }));
  const verdict = verdictOf(nextMorning);
  const [{ change, delay, withIt, without }] = verdict.figures;
  expect([change, withIt.count / withIt.of, without.count]).toEqual(['looser', 1, 0]);
  expect(verdictReason(verdict)).toContain(`This shows about ${delay.from} to ${delay.to} hours later.`);
  expect(delay.from).toBeGreaterThan(15);
});

test.each([
  ['blood', { blood: 'streaks' }, 'blood'],
  ['a black stool', { black: true }, 'blood'],
  ['blood alone', { kind: 'blood', bristol: null, blood: 'alone' }, 'blood'],
  ['urgency', { urgency: true }, expect.any(String)],
])('%s on four days with the food and none without keeps it from being cleared', (_, sign, doubt) => {
  const records = stoolsOf(planned, (when) => ({
    ...ordinary(when),
    ...(when.afterFood && when.index < 7 && when.hour === 15 && sign),
  }));
  const { figures, ...verdict } = verdictOf([...records, ...allDone(planned)]);
  expect(verdict).toMatchObject({ answer: 'unclear', doubt });
  expect(figures.map(({ withIt, without }) => [withIt.count, without.count])).toContainEqual([4, 0]);
});

test('a sign that comes only without the food keeps it from being cleared too', () => {
  const records = stoolsOf(planned, (when) => ({
    ...ordinary(when),
    pain: when.hour === 7 && planned.order[when.index] === 'N',
  }));
  expect(verdictOf([...records, ...allDone(planned)]).answer).not.toBe('noEffect');
});

test.each([
  ['every day', () => true],
  ['every day with the food', ({ day }) => instructionOn(planned, day) === 'eat'],
])('with %s marked as not done there is no verdict', (_, isSlip) => {
  const verdict = verdictOf([
    ...loose,
    ...allDone(planned).map((answer) => ({ ...answer, followed: !isSlip(answer) })),
  ]);
  expect(verdict).toMatchObject({ answer: 'unclear', doubt: 'notFollowed', figures: [] });
  expect(verdictSentence(planned, verdict)).toBe('This test has no verdict on lactose.');
  expect(verdictForDoctor(planned, verdict)).not.toMatch(/p =/);
});

test('once a verdict has been shown, leaving days out or putting them back does not move it', async () => {
  const { diary } = await testDiary([planned, ...loose, checkIn('2027-01-08', { leftOut: 'illness' })]);
  const verdict = async () => {
    const slice = await diary.read((reader) => reader.slice(plannedRange(planned)));
    return finish(judge(slice.foodTests[0], slice));
  };
  await diary.write((writer) => sealTests(writer, '2027-01-20'));
  await diary.write((writer) => setLeftOut(writer, { from: '2027-01-21', to: '2027-01-21' }, 'illness'));
  await diary.write((writer) => sealTests(writer, '2027-02-04'));
  const seen = await verdict();
  expect(seen).toMatchObject({ answer: 'affects', attendance: { leftOut: 2 } });
  for (const reason of ['other', null]) {
    await diary.write((writer) => setLeftOut(writer, plannedRange(planned), reason));
    await diary.write((writer) => sealTests(writer, '2027-02-05'));
    expect(await verdict()).toEqual(seen);
  }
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
  const [{ fluke, figures }, slipped] = [verdictOf([...loose, ...allDone(planned)]), verdictOf([...loose, ...slips])];
  expect(slipped).toMatchObject({ fluke, figures, attendance: { followed: 18, slipped: 10 } });
});

test('days of illness and types assumed by a shortcut are no evidence', () => {
  const ill = daysIn(plannedRange(planned))
    .filter((day) => instructionOn(planned, day) === 'eat')
    .map((day) => checkIn(day, { leftOut: 'illness' }));
  expect(verdictOf([...loose, ...ill])).toMatchObject({ answer: 'unclear', attendance: { leftOut: 14 } });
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
  const verdicts = overOrders(100, rough);
  expect(verdicts.filter(({ answer }) => answer === 'affects').length).toBeLessThanOrEqual(9);
  expect(Math.abs(verdicts.filter(({ fluke }) => fluke < 0.5).length - 50)).toBeLessThan(15);
}, 60_000);

test('identical days never blame the food', () => {
  const verdicts = overOrders(
    40,
    stoolsOf(planned, () => ({ bristol: 4 })),
  );
  expect(verdicts.filter(({ answer }) => answer === 'affects')).toEqual([]);
}, 60_000);
