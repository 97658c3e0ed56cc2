import { expect, test } from 'vitest';
import { mealsReader } from '../../src/diary/mealContents';
import { validate } from '../../src/diary/records/types';
import { profileOf } from '../../src/diary/slice';
import { mealReader } from '../../src/food/knowledge';

const correction = (id, foodId, from) =>
  validate({ type: 'correction', id, dish: 'curry', foodId, holds: false, from });

test('a correction holds from its time, or for every meal, and own foods are known by name', () => {
  const records = [
    correction('a', 'onion', 1000),
    correction('b', 'garlic', null),
    validate({ type: 'chip', id: 'own', label: 'Zorbl' }),
  ];
  const read = mealsReader(mealReader, profileOf(records));
  const held = (at) =>
    read({ words: 'curry and zorbl', at, isOneFood: false }).ingredients.flatMap(
      ({ id }) => id.match(/^(onion|garlic|own)$/)?.[0] ?? [],
    );
  expect([held(999).sort(), held(1000)]).toEqual([['onion', 'own'], ['own']]);
});
