import { describe, expect, test } from 'vitest';
import { setting } from '../../../src/diary/records/settings';
import { validate } from '../../../src/diary/records/types';
import { swapsOf } from '../../../src/evidence/foods/swaps';
import { asChip, portionText } from '../../../src/evidence/foodTests/subject';
import { analyze, foodDetail } from '../../../src/evidence/triggers/analyze';
import {
  doubtSentence,
  findingSentence,
  nextStepSentence,
  sourcesSentence,
} from '../../../src/evidence/triggers/messages';
import { withFamilyDoubts } from '../../../src/evidence/triggers/families';
import { standsOut } from '../../../src/evidence/triggers/result';
import * as catalogue from '../../../src/food/knowledge';
import { finish } from '../../../src/job';
import { checkIn, food, moment, newId, stool, symptom } from '../../support/diary';
import { allDone, lactoseTest, stoolsOf, upsetBy } from '../foodTests/fixtures';
import { analysisOf, day, diaryOf, nameOf, rowFor, sliceFor } from './diaries';

const meal = (time, words, fields) => validate({ type: 'meal', id: newId(), words, ...moment(time), ...fields });

const PLAIN = ['chicken and rice', 'salmon and potatoes', 'egg and spinach'];

/** A lunch a day from the menu, with bloating six hours after those that `hurts`. */
const lunches = (menu, hurts) =>
  diaryOf(60, (at, _, index) => {
    const words = menu[(index + Math.floor(index / 7) ** 2) % menu.length];
    return [stool(at('07:30'), 4), meal(at('12:00'), words), hurts(words) && symptom(at('18:00'), 'bloating', 6)];
  });

const suspects = (records) => analysisOf(records).triggers.filter(standsOut);

describe('onion, garlic and leek', () => {
  const menu = [...PLAIN, 'chicken with onion', 'rice with garlic', 'salmon and leeks'];
  const records = lunches(menu, (words) => !PLAIN.includes(words));

  test('are named as fructans when they agree, with swaps and the meals that held them', () => {
    const analysis = analysisOf(records);
    const [first, ...rest] = analysis.triggers;
    expect(first).toMatchObject({ foodId: 'fructans', evidence: 'likely', doubt: null, needsLargePortion: false });
    expect(findingSentence(first)).toBe('Likely linked to bloating. This shows about 5 to 7 hours later.');
    expect(sourcesSentence(first, nameOf)).toMatch(/^Mostly from .*(onion.*garlic|garlic.*onion)/);
    expect(rest.filter(standsOut)).toEqual([]);
    expect(rest.map(({ foodId }) => foodId)).not.toContain('onion');
    expect(rest).toContainEqual(expect.objectContaining({ foodId: 'rice' }));
    expect(swapsOf(first, analysis, catalogue, true)).toContainEqual({ from: 'garlic', to: ['garlic-oil', 'chives'] });

    const { meals, occasions } = finish(foodDetail(sliceFor(records), 'fructans', first.link, catalogue));
    expect(meals.map(({ words }) => words).sort()).toEqual(menu.slice(3).sort());
    expect(occasions.every(({ symptoms }) => symptoms.length === 1)).toBe(true);
  });

  test('are not when only one of them is followed by symptoms', () => {
    const onlyOnion = lunches(menu, (words) => words.includes('onion'));
    expect(suspects(onlyOnion)).toMatchObject([{ foodId: 'onion', evidence: 'likely' }]);
    expect(rowFor(onlyOnion, 'fructans')).toMatchObject({ doubt: { kind: 'inFamily', other: 'onion' } });
  });

  test('share one row with the user’s own chip of that name', () => {
    const chip = validate({ type: 'chip', id: 'mine', label: 'Onions' });
    const { triggers, unrated } = analysisOf([...lunches(menu, (words) => words.includes('onion')), chip]);
    expect(triggers.filter(standsOut)).toMatchObject([{ foodId: 'mine', evidence: 'likely' }]);
    expect([...triggers, ...unrated].map(({ foodId }) => foodId)).not.toContain('onion');
  });

  test('are never lost for want of the catalogue', () => {
    expect(() => finish(analyze(sliceFor(records)))).toThrow(/catalogue/);
  });
});

describe('wheat', () => {
  const records = lunches([...PLAIN, 'plain pasta', 'bread'], (words) => !PLAIN.includes(words));

  test('leaves open whether it is the gluten or the fructans, and says how to tell', () => {
    const [row, ...others] = suspects(records);
    expect([row.evidence, row.parts.includes('gluten'), others]).toEqual(['likely', true, []]);
    expect(doubtSentence(row.doubt, nameOf)).toMatch(/the (gluten or the fructans|fructans or the gluten) in wheat/);
    expect(nextStepSentence(row, nameOf)).toBe('Have onion without wheat this week.');
  });

  test('is never rated with coeliac disease, however calm the gut', () => {
    const calm = [...lunches([...PLAIN, 'bread', 'beer'], () => false), setting('diagnoses', ['coeliac'])];
    const reasons = ['wheat', 'beer', 'gluten'].map((id) => rowFor(calm, id).reason);
    expect(reasons).toEqual(['coeliac', 'coeliac', 'coeliac']);
  });
});

test('a word that the catalogue lacks, and a symptom of the user’s own, need no stool to be rated', () => {
  const records = diaryOf(40, (at, random) => {
    const eaten = random.chance(0.4);
    return [
      meal(at('12:00'), eaten ? 'zorbleberry' : random.pick(PLAIN)),
      eaten && symptom(at('15:00'), 'Hives', null),
    ];
  });
  const [row] = suspects(records);
  expect([nameOf(row.foodId), findingSentence(row)]).toEqual([
    'zorbleberry',
    'Likely linked to hives. This shows about 2 to 4 hours later.',
  ]);
});

test('days of chips alone count with typed days, and a meal both typed and tapped counts once', () => {
  const records = diaryOf(30, (at, random, index) => {
    const eaten = index % 3 === 0;
    return [
      index >= 12 && meal(at('12:00'), eaten ? 'a glass of milk' : random.pick(PLAIN)),
      eaten && index < 18 && food(at('12:05'), 'lactose'),
      stool(at('16:00'), eaten ? 6 : 4),
    ];
  });
  expect(suspects(records)).toMatchObject([{ foodId: 'lactose', evidence: 'likely', eventsWith: 10 }]);
  expect(finish(foodDetail(sliceFor(records), 'lactose', null, catalogue)).occasions).toHaveLength(10);
});

test('a reaction to large portions only is called so', () => {
  const records = diaryOf(80, (at, random) => {
    const [words, size] = [random.pick([...PLAIN, 'lentils', 'chickpeas', 'beans']), random.pick([null, 'large'])];
    const hurts = size && !PLAIN.includes(words);
    return [stool(at('07:30'), 4), meal(at('12:00'), words, { size }), hurts && symptom(at('19:00'), 'pain', 6)];
  });
  const [row] = suspects(records);
  expect([row.foodId, findingSentence(row)]).toEqual([
    'gos',
    expect.stringMatching(/pain, mainly after large portions/),
  ]);
});

test.each([1, 2, 3])('symptoms after any full meal are blamed on no food (%i)', (seed) => {
  const dinners = ['spaghetti bolognese', 'chicken curry and rice', 'lasagne', 'bean burrito', 'steak, chips and peas'];
  const write = (at, random) =>
    [12, 15, 19].map((hour) => {
      const [isFull, start] = [random.chance(0.6), hour + random.pick([-1, 0, 1])];
      return [
        meal(at(`${start}:00`), random.pick(isFull ? dinners : ['banana', 'grapes', 'tea'])),
        isFull && random.chance(0.6) && symptom(at(`${start + 1}:00`), 'bloating', 5),
      ];
    });
  expect(analysisOf(diaryOf(60, write, seed)).triggers.map(({ evidence }) => evidence)).not.toContain('likely');
});

test('the weeks before symptoms were first timed are not taken for calm ones', () => {
  const records = diaryOf(80, (at, random, index) => [
    stool(at('07:30'), 4),
    meal(at('12:00'), index >= 40 && random.chance(0.8) ? 'mushrooms' : random.pick(PLAIN)),
    index >= 40 && random.chance(0.7) && symptom(at('15:00'), 'bloating', 5),
  ]);
  expect(suspects(records)).toEqual([]);
});

test.each([
  ['sleep', (random) => ({ sleep: random.pick(['poor', 'good', 'good']) }), ({ sleep }) => sleep === 'poor'],
  ['cycle', (_, index) => ({ period: index % 28 < 5 }), ({ period }) => period],
])('%s is rated, and takes the blame from the food that comes with it', (id, answer, isBad) => {
  const records = diaryOf(90, (at, random, index) => {
    const answers = answer(random, index);
    const stools = ['09:00', '16:00'].map((clock) =>
      stool(at(clock), random.pick(isBad(answers) ? [4, 5, 6, 7] : [3, 4, 5])),
    );
    return [
      checkIn(day(index), answers),
      random.chance(isBad(answers) ? 0.7 : 0.2) && food(at('07:00'), 'sugar'),
      stools,
    ];
  });
  const { factors, triggers } = analysisOf(records);
  expect(factors).toMatchObject([{ id, evidence: 'likely' }]);
  expect(triggers.filter(standsOut)).toEqual([]);
});

test('any suspect can be tested with a real portion, and the test’s portions count for its row', () => {
  const { chips } = sliceFor([]);
  const labels = ['gos', 'egg', 'own:kimbap', 'no such id'].map((id) => asChip(id, chips, catalogue)?.label);
  expect(labels).toEqual(['GOS', 'egg', 'kimbap', undefined]);
  expect(portionText('fructans', catalogue, false)).toBe('onion (¼ of one)');
  expect([true, false].map((may) => portionText('wheat', catalogue, may))).toEqual(['bread (2 slices)', undefined]);

  const planned = lactoseTest({ startDay: day(0), chipId: 'fructans', food: 'fructans' });
  const during = [planned, ...allDone(planned), ...stoolsOf(planned, upsetBy({ bristol: 6 }))];
  expect(suspects([...during, meal(`${day(29)}T12:00`, 'onion soup')])).toMatchObject([
    { foodId: 'fructans', evidence: 'likely', eventsWith: 42 },
  ]);
});

test('a food is not called fine while a component of it stands out', () => {
  const rows = [
    { foodId: 'fructans', parts: ['fructans'], evidence: 'likely' },
    { foodId: 'onion', parts: ['fructans'], evidence: 'unlikely' },
    { foodId: 'rice', parts: [], evidence: 'unlikely' },
  ];
  expect(withFamilyDoubts(rows).map(({ evidence }) => evidence)).toEqual(['likely', 'unclear', 'unlikely']);
});
