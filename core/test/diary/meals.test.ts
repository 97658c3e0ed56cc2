import { expect, test } from 'vitest';
import { correctDishes, isFavourite, setFavourite, withFixes } from '../../src/diary/edits/meals';
import { mealsReader } from '../../src/diary/mealContents';
import { validate } from '../../src/diary/records/types';
import { recentMeals, usualMeals } from '../../src/diary/usualMeals';
import { mealReader } from '../../src/food/knowledge';
import { understood } from '../../src/food/understood';
import { moment, newId, testDiary } from '../support/diary';

const meal = (time, words) => validate({ type: 'meal', id: newId(), words, ...moment(`2026-${time}`) });
const profileOf = (diary) => diary.read((reader) => reader.profile());

test('usual meals follow the hour, then habit and freshness, and a favourite needs no meal', async () => {
  const { diary } = await testDiary([
    ...['01', '02', '03', '04'].map((day) => meal(`01-${day}T08:00`, 'Kippers')),
    ...['01', '02', '03'].map((day) => meal(`03-${day}T07:45`, day === '03' ? 'Porridge' : 'porridge ')),
    meal('03-04T08:00', 'Toast'),
    meal('03-04T19:00', 'Curry'),
    meal('03-03T23:50', 'Cocoa'),
  ]);
  await diary.write((writer) => setFavourite(writer, { words: 'Paella', isOneFood: false }, true));
  const now = moment('2026-09-01T08:00');
  const [recent, { favourites }] = [await diary.read((reader) => recentMeals(reader, now.at)), await profileOf(diary)];
  const at = (time) => usualMeals(recent, favourites, moment(`2026-09-01T${time}`)).map(({ words }) => words);
  expect(at('08:00')).toEqual(['Porridge', 'Toast', 'Kippers', 'Cocoa', 'Curry', 'Paella']);
  expect([at('18:30')[0], at('00:20')[0]]).toEqual(['Curry', 'Cocoa']);

  await diary.write((writer) => setFavourite(writer, { words: ' paella', isOneFood: false }, false));
  expect(isFavourite(await profileOf(diary), 'Paella')).toBe(false);
});

test('a correction for every meal replaces those made before, and a second tap takes one back', async () => {
  const { diary } = await testDiary();
  const [out, back] = [false, true].map((holds) => ({ dish: 'curry', foodId: 'onion', holds }));
  expect(withFixes(withFixes([], [out]), [back])).toEqual([]);

  async function hasOnionAfter(fix, from) {
    await diary.write((writer) => correctDishes(writer, [fix], from));
    const read = mealsReader(mealReader, await profileOf(diary));
    const holds = (at) => read({ words: 'curry', at, isOneFood: false }).ingredients.some(({ id }) => id === 'onion');
    return [50, 150, 250].map(holds);
  }
  expect(await hasOnionAfter(out, 100)).toEqual([true, false, false]);
  expect(await hasOnionAfter(back, 200)).toEqual([true, false, true]);
  expect(await hasOnionAfter(out, null)).toEqual([false, false, false]);
  expect(await hasOnionAfter(back, null)).toEqual([true, true, true]);
});

test('what was understood tells typed, certain, usual and removed ingredients apart, in a fixed order', () => {
  const words = 'toast, banana, vegetable soup, zorble';
  const corrections = { 'vegetable-soup': { removed: ['onion'], added: ['leek'] } };
  const [plain, corrected] = [{}, corrections].map((corrections) =>
    mealReader({ corrections, adoptsUnknown: true })(words),
  );
  const shown = understood(corrected, plain);
  expect(Object.fromEntries(shown.map(({ id, standing }) => [id, standing]))).toMatchObject({
    banana: 'named',
    wheat: 'stated',
    leek: 'stated',
    'own:zorble': 'stated',
    carrot: 'usual',
    onion: 'removed',
    garlic: 'sometimes',
  });
  const placeOfOnion = (list) => list.findIndex(({ id }) => id === 'onion');
  expect(placeOfOnion(shown)).toBe(placeOfOnion(understood(plain, plain)));
});
