import { expect, test } from 'vitest';
import { BUILT_IN_CHIPS, chipNamed } from '../../../src/diary/records/chip';
import {
  barriersTo,
  barrierToContinuing,
  contentsOf,
  questionsFor,
  stoppedForSymptoms,
} from '../../../src/evidence/foodTests/safety';
import { mealReader } from '../../../src/food/knowledge';
import { lactoseTest } from './fixtures';

const contents = (label, id = chipNamed(BUILT_IN_CHIPS, label)?.id ?? 'own') =>
  contentsOf({ id, label }, mealReader()(label).chips);

test.each([['alcohol'], ['Red wine'], ['beer', 'coffee'], ['evening treat', 'alcohol']])(
  '%s is never tested, whatever is answered',
  (label, id) => expect(barriersTo(contents(label, id), { alcohol: false }, [])).toContain('alcohol'),
);

test.each(['gluten', 'bread', 'pasta'])('%s is not tested with coeliac disease, nor before a coeliac test', (label) => {
  expect(barriersTo(contents(label), { gluten: false, coeliacRuledOut: true }, ['coeliac'])).toEqual(['coeliac']);
  expect(questionsFor(contents(label), {})).toContain('coeliacRuledOut');
  expect(barriersTo(contents(label), { coeliacRuledOut: false }, [])).toEqual(['coeliacUntested']);
  expect(barriersTo(contents(label), { coeliacRuledOut: true }, [])).toEqual([]);
});

test('what the app cannot tell from a name, it asks', () => {
  const unknown = contents('Nan’s special');
  expect(questionsFor(unknown, {}).slice(0, 2)).toEqual(['alcohol', 'gluten']);
  expect(barriersTo(unknown, { alcohol: true, gluten: true }, ['coeliac'])).toEqual(['alcohol', 'coeliac']);
  expect(questionsFor(contents('FODMAPs'), {})).toContain('gluten');
});

test('each general question is asked of every food, and a yes rules the test out', () => {
  const questions = questionsFor(contents('lactose'), {});
  expect(questions).toEqual(['allergy', 'flare', 'pregnant', 'child', 'eating', 'bleeding']);
  for (const question of questions)
    expect(barriersTo(contents('lactose'), { [question]: true }, [])).toEqual([question]);
});

test('a running test is halted by a later diagnosis of coeliac disease, and an imported one of alcohol always', () => {
  expect(barrierToContinuing(lactoseTest({ hasGluten: true }), ['coeliac'])).toBe('coeliac');
  expect(barrierToContinuing(lactoseTest({ chipId: 'alcohol' }), [])).toBe('alcohol');
  expect(barrierToContinuing(lactoseTest(), ['coeliac'])).toBeUndefined();
});

test('a test stopped for strong symptoms is remembered for its food, through later tests and a merge', () => {
  const stopped = lactoseTest({ chipId: 'milk', stoppedDay: '2027-01-09', stopReason: 'symptoms' });
  const profile = {
    chips: [{ id: 'milk', mergedInto: 'lactose' }],
    foodTests: [stopped, lactoseTest({ id: 'later', startDay: '2027-03-01' })],
  };
  expect(stoppedForSymptoms({ id: 'lactose' }, profile)).toBe(stopped);
  expect(stoppedForSymptoms({ id: 'coffee' }, profile)).toBeUndefined();
});
