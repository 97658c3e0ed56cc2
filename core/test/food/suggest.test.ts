import { expect, test } from 'vitest';
import { foodName, kindOf, searchFoods, suggester, swapsFor, testFoodsFor } from '../../src/food/knowledge';

const labels = (line, options?) => suggester(options)(line).map(({ label }) => label);

test('everyday foods come first, in the user’s language', () => {
  expect(labels('ch').slice(0, 2)).toEqual(['chicken', 'cheese']);
  expect(labels('Kar', { language: 'de' })[0]).toBe('Kartoffel');
  expect(labels('plat', { language: 'es' })[0]).toBe('plátano');
  expect(labels('pad th', { language: 'de' })[0]).toBe('pad Thai');
});

test('the user’s own dishes come before the catalogue’s, found by any of their words', () => {
  const own = ['Mum’s chicken pie', 'porridge with banana', 'Chickpea thing'];
  expect(labels('chick', { own }).slice(0, 3)).toEqual(['Mum’s chicken pie', 'Chickpea thing', 'chicken']);
  expect(suggester({ own })('tea and porr')[0]).toEqual({ label: own[1], line: `tea and ${own[1]}`, food: null });
});

test('only the unfinished name is replaced', () => {
  expect(suggester()('Rice and chicken tik')[0]).toEqual({
    label: 'chicken tikka masala',
    line: 'Rice and chicken tikka masala',
    food: 'tikka-masala',
  });
  expect(labels('peanut ')).toContain('peanut butter');
  expect(labels('toast and ')).toEqual([]);
  expect(labels('banana')).not.toContain('banana');
});

test('a typo is mended, and nothing is offered for no food', () => {
  expect(labels('brocolli')[0]).toBe('broccoli');
  for (const line of ['', ' ', 'rice,', 'xqzt', '🙂', '寿司', 'a'.repeat(5000)]) expect(labels(line)).toEqual([]);
});

test('a search finds ingredients first, by any of their names', () => {
  expect(searchFoods('oni')[0]).toEqual({ id: 'onion', name: 'onion' });
  expect(searchFoods('zucch')[0]).toEqual({ id: 'courgette', name: 'zucchini' });
  expect(searchFoods('Knobl', 'de')[0].id).toBe('garlic');
  expect(searchFoods('mayo')[0].id).toBe('mayonnaise');
  expect(searchFoods('')).toEqual([]);
});

test('names, kinds, swaps and test foods are looked up by id', () => {
  expect(['en', 'de', 'es'].map((language) => foodName('onion', language))).toEqual(['onion', 'Zwiebel', 'cebolla']);
  expect([foodName('pad-thai', 'es'), foodName('own-1')]).toEqual(['pad Thai', undefined]);
  expect([kindOf('feta'), kindOf('dairy')]).toEqual(['cheese', null]);
  expect(swapsFor('garlic')).toContain('garlic-oil');
  expect(testFoodsFor('fructose').map(({ food, isVegan }) => [food, isVegan])).toEqual([
    ['honey', false],
    ['mango', true],
  ]);
  expect(testFoodsFor('fructans').map(({ hasGluten }) => hasGluten)).toEqual([false, false, true]);
  expect(testFoodsFor('garlic')).toMatchObject([{ food: 'garlic', measure: 'clove', portions: [0.25, 0.5, 1] }]);
});
