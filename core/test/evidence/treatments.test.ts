import { describe, expect, test } from 'vitest';
import { taperCourses } from '../../src/diary/edits/taper';
import { validate } from '../../src/diary/records/types';
import { sliceOf } from '../../src/diary/slice';
import { effectOf, effectRange } from '../../src/evidence/treatments/effect';
import { effectSentence, signLabel } from '../../src/evidence/treatments/messages';
import { overlapping, stepsOf } from '../../src/evidence/treatments/steps';
import { finish } from '../../src/job';
import { addDays } from '../../src/time/day';
import { checkIn, gas, stool, symptom } from '../support/diary';

const START = '2026-06-01';

/** `recordsOn` takes a day and its number, which is 0 at the start. */
function effect(recordsOn, { before = 28, lived = 28, ...turn } = {}) {
  const records = Array.from({ length: before + lived }, (_, place) =>
    recordsOn(addDays(START, place - before), place - before),
  ).flat();
  const step = { day: START, ...turn };
  return finish(effectOf(step, sliceOf(records.filter(Boolean), effectRange(step, addDays(START, lived)))));
}

const normal = (day, fields) => stool(`${day}T08:00`, 4, fields);
const times = (count, make) => Array.from({ length: count }, (_, hour) => make(`T1${hour}:00`));

/** Each takes whether the day is a troubled one. */
const TROUBLES = {
  looser: (day, bad) => [stool(`${day}T08:00`, bad ? 6 : 5)],
  harder: (day, bad) => [stool(`${day}T08:00`, bad ? 1 : 3)],
  moreStools: (day, bad) => times(bad ? 6 : 2, (time) => stool(day + time, 4)),
  fewerStools: (day, bad, number) => [bad && number % 3 ? checkIn(day, { noStool: true }) : normal(day)],
  urgency: (day, bad, number) => [normal(day, { urgency: bad || number === -20 })],
  blood: (day, bad, number) => [normal(day, { blood: bad || number === -20 ? 'streaks' : null })],
  moreGas: (day, bad) => [normal(day), ...times(bad ? 4 : 1, (time) => gas(day + time, 2))],
  pain: (day, bad) => [normal(day), checkIn(day, { pain: bad ? 6 : 2 })],
  'felt:heartburn': (day, bad, number) => [
    normal(day),
    (bad || number % 7 === 0) && symptom(`${day}T20:00`, 'heartburn', 5),
  ],
};

describe.each(Object.entries(TROUBLES))('plain cases of %s', (change, on) => {
  const shifts = ({ answer, signs }) => [answer, signs.find((sign) => sign.change === change)?.shift];

  test('that ends with the start, or begins with it', () => {
    expect(shifts(effect((day, number) => on(day, number < 0, number)))).toEqual(['better', 'better']);
    expect(shifts(effect((day, number) => on(day, number >= 0, number)))).toEqual(['worse', 'worse']);
  });

  test('that goes on, or was a spell of a fortnight, get no claim', () => {
    expect(effect((day, number) => on(day, true, number)).answer).toBe('usual');
    expect(effect((day, number) => on(day, number >= -14 && number < 0, number), { before: 56 }).answer).toBe('usual');
  });
});

test('a change says what it was, and waits for four weeks and a history', () => {
  const cured = (day, number) => [stool(`${day}T08:00`, number < 0 ? 7 : 4)];
  const found = effect(cured);
  expect(effectSentence(found)).toBe('These troubled you less, by more than your usual ups and downs: looser stools.');
  expect(found.signs).toMatchObject([{ before: 7, after: 4 }]);
  expect(effectSentence(effect(cured, { lived: 27 }))).toBe('It is too early to say. Look again from 29 Jun 2026.');
  expect(effect(cured, { before: 10 }).answer).toBe('shortHistory');
  expect(effect(cured, { before: 0 }).answer).toBe('fewDays');
  expect(effect(cured, { nextDay: addDays(START, 10) }).answer).toBe('tooBrief');
  expect(effect((day) => [normal(day)]).answer).toBe('noTrouble');
});

test('after a flare, blood leads the signs that were more frequent', () => {
  const flare = (day, number) =>
    number >= -20 && number < 4
      ? [stool(`${day}T08:00`, 6, { urgency: true, blood: number % 2 ? 'obvious' : null })]
      : [normal(day)];
  expect(effect(flare, { before: 84 }).signs.map(({ change }) => change)).toEqual(['blood', 'looser', 'urgency']);
});

test('the check-in’s bloating names its scale, which is not that of a symptom', () => {
  const { signs } = effect((day, number) => [normal(day), checkIn(day, { bloating: number < 0 ? 3 : 1 })]);
  expect(signs.map((sign) => [signLabel(sign), sign.before])).toEqual([['Bloating, from 0 to 3', 3]]);
});

test('from loose to hard is not simply better', () =>
  expect(effect((day, number) => [stool(`${day}T08:00`, number < 0 ? 6 : 2)]).answer).toBe('mixed'));

test('a detail that was first ticked after the start is not blamed on it', () =>
  expect(effect((day, number) => [normal(day, { mucus: number >= 0 })]).answer).toBe('noTrouble'));

test('a taper is a start and a stop, and a drug begun during it overlaps', () => {
  const medicine = (id, fields) => validate({ type: 'medicine', id, name: id, ...fields });
  const steps = stepsOf(
    [
      ...taperCourses(medicine('taper', { dose: '40 mg', startDay: START }), { lowerBy: '5', stepDays: 7 }),
      medicine('new', { dose: '1 g', startDay: '2026-06-10', stopDay: '2026-09-09' }),
      medicine('more', { name: 'new', dose: '2 g', follows: 'new', startDay: '2026-09-10', stopDay: '2027-01-01' }),
      medicine('as needed'),
    ],
    '2026-12-01',
  );
  expect(steps.map(({ name, kind, day }) => `${name} ${kind} ${day}`)).toEqual([
    'new change 2026-09-10',
    'taper stop 2026-07-27',
    'new start 2026-06-10',
    'taper start 2026-06-01',
  ]);
  expect(steps.map((step) => overlapping(step, steps).length)).toEqual([0, 0, 1, 1]);
});
