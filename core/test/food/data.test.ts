import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ingredients, isFood, partsOf, recipes } from '../../src/food/catalogue/foods';
import { changes, pairs } from '../../src/food/catalogue/rules';
import { idsIn, markedIn, rowsOf } from '../../src/food/catalogue/table';
import { languages, ROLES } from '../../src/food/catalogue/vocabulary';
import { COMPONENTS } from '../../src/food/components';
import { DISHES } from '../../src/food/data/dishes';
import { EVERYDAY } from '../../src/food/data/everyday';
import { INGREDIENTS } from '../../src/food/data/ingredients';
import { LANGUAGES } from '../../src/food/data/languages';
import { PORTIONS } from '../../src/food/data/portions';
import { componentsOf, mealReader, swapsFor, testFoodsFor } from '../../src/food/knowledge';
import { MEASURES } from '../../src/food/lookUp';
import { LIKELY } from '../../src/food/meal';

const FOODS = [...rowsOf(INGREDIENTS), ...rowsOf(DISHES)].map(([id]) => id);
const repeated = (list) => list.filter((entry, index) => list.indexOf(entry) !== index);
const namesIn = ({ names }) => [...names.values()].flat();

test('every line has its four columns and an id of its own', () => {
  const rows = [INGREDIENTS, DISHES, PORTIONS].flatMap(rowsOf);
  expect(rows.filter((row) => row.length !== 4 || !/^[a-z]+(-[a-z]+)*$/.test(row[0]))).toEqual([]);
  expect(repeated([...FOODS, ...changes().keys()])).toEqual([]);
});

test('no id that a diary may hold has gone, and each new one is listed in ids.txt', () => {
  expect([...FOODS].sort()).toEqual(
    readFileSync(new URL('ids.txt', import.meta.url), 'utf8')
      .trim()
      .split('\n'),
  );
});

test('every id that a table mentions exists', () => {
  const foods = [
    ...[...recipes().values()]
      .flat()
      .flatMap(markedIn)
      .map(({ id }) => id),
    ...[...ingredients().values()].flatMap(({ swaps }) => swaps),
    ...pairs().flatMap(({ firsts, seconds, adds }) => [...firsts, ...seconds, ...adds].map(({ id }) => id)),
    ...rowsOf(PORTIONS).map(([, food]) => food),
    ...EVERYDAY.split(/\s/),
    ...LANGUAGES.flatMap(({ names }) => rowsOf(names).map(([id]) => id)).filter((id) => !changes().has(id)),
  ];
  expect(foods.filter((id) => id && !isFood(id))).toEqual([]);
  const onlyIngredients = [
    ...[...ingredients().values()].map(({ kindOf }) => kindOf),
    ...pairs().flatMap(({ takes }) => takes.map(({ id }) => id)),
    ...[...changes().values()].flatMap(({ sameAsLeavingOut, replaces }) => [sameAsLeavingOut, ...replaces.flat()]),
  ];
  expect(onlyIngredients.filter((id) => id && !ingredients().has(id))).toEqual([]);
  const components = [
    ...[...ingredients().values()].flatMap(({ components }) => components.map(({ id }) => id)),
    ...[...changes().values()].flatMap(({ cancels }) => cancels),
  ];
  expect(components.filter((id) => !COMPONENTS.includes(id))).toEqual([]);
});

test('every dish has a likely ingredient, but for the ways of cooking', () => {
  expect(FOODS.filter((id) => !partsOf(id).some(({ chance }) => chance >= LIKELY))).toEqual([
    'coating',
    'seasoned',
    'stuffed',
  ]);
});

test.each(LANGUAGES)(
  '$code names every ingredient, and has no kind of line that the reader lacks',
  ({ code, names, words }) => {
    const named = rowsOf(names).map(([id]) => id);
    expect(repeated(named)).toEqual([]);
    expect((code === 'en' ? FOODS : [...ingredients().keys()]).filter((id) => !named.includes(id))).toEqual([]);
    const kinds = [
      ...ROLES,
      'endings',
      'letters',
      'shorthand',
      'omitted',
      'joints',
      'tails',
      'leads',
      'kinds',
      'numbers',
    ];
    expect(rowsOf(words).filter(([kind]) => !kinds.includes(kind))).toEqual([]);
  },
);

test.each(languages())('no spelling in $code has two meanings', ({ names }) => {
  const clashes = [...names.values()].flatMap((alike) =>
    repeated(
      [...new Set(alike.map(({ words, meaning }) => `${words.join('')}=${meaning.id ?? meaning.is}`))].map(
        (entry) => entry.split('=')[0],
      ),
    ),
  );
  expect(clashes).toEqual([]);
});

test.each(languages())('every name that is suggested in $code is read as its food', (language) => {
  const read = mealReader({ language: language.code });
  const misread = namesIn(language)
    .filter(({ isSuggested, meaning }) => isSuggested && meaning.is === 'food')
    .map(({ text, meaning }) => [
      text,
      meaning.id,
      read(text)
        .items.map(({ dish }) => dish)
        .join(),
    ])
    .filter(([, id, found]) => id !== found);
  expect(misread.map((row) => row.join(' '))).toEqual([]);
});

test('an ingredient that brings a component has swaps, and none of them brings it too', () => {
  const wrong = [...ingredients().keys()].filter((id) => {
    const swapped = swapsFor(id)
      .flatMap(partsOf)
      .flatMap((part) => componentsOf(part.id));
    return componentsOf(id).length && (!swapsFor(id).length || componentsOf(id).some((it) => swapped.includes(it)));
  });
  expect(wrong).toEqual([]);
});

test('a test’s food holds what it tests, in three rising portions', () => {
  const wrong = rowsOf(PORTIONS).filter(([tested, food, measure, amounts]) => {
    const [low, middle, high] = idsIn(amounts).map(Number);
    const held = partsOf(food).flatMap(({ id }) => [id, ...componentsOf(id)]);
    const isFamily = ['dairy', 'pulses', 'soya'].includes(tested);
    return !(low < middle && middle < high && MEASURES.includes(measure) && (isFamily || held.includes(tested)));
  });
  expect(wrong).toEqual([]);
  expect(COMPONENTS.filter((id) => !testFoodsFor(id).length)).toEqual(['alcohol']);
});

test('every table says who wrote it, and that it calls nothing safe', () => {
  const folder = new URL('../../src/food/data/', import.meta.url);
  const tables = readdirSync(folder, { recursive: true }).filter((name) => /(?<!languages)\.ts$/.test(name));
  expect(tables.length).toBeGreaterThan(10);
  for (const name of tables)
    expect(readFileSync(new URL(name, folder), 'utf8'), name).toMatch(
      /language model.*no dietitian.*never calls a food safe/,
    );
});
