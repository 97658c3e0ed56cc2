// Joins the reader of words to what one diary knows: its own foods, and its corrections.
import type { mealReader } from '../food/knowledge';
import { corrected, correctionOf, type Correction, type MealContents } from '../food/meal';
import { currentVoice } from '../text/i18n';
import { isBuiltIn } from './records/chip';
import type { DishCorrection, Meal } from './records/meal';
import type { Profile } from './slice';

export type ReadMeal = (meal: Pick<Meal, 'words' | 'at' | 'isOneFood'>) => MealContents;

function byDish(corrections: readonly DishCorrection[]): Record<string, Correction> {
  const dishes: Record<string, Correction> = {};
  for (const { dish, foodId, holds } of corrections)
    dishes[dish] = corrected(correctionOf(dishes, dish), foodId, holds);
  return dishes;
}

/** The catalogue's reader is passed in, since it is loaded only on demand. */
export function mealsReader(makeReader: typeof mealReader, { chips, corrections }: Profile): ReadMeal {
  const { language } = currentVoice();
  const ownFoods = chips.flatMap(({ id, label, mergedInto }) =>
    label && !isBuiltIn(id) ? { id: mergedInto ?? id, name: label } : [],
  );
  const inOrder = [...corrections].sort((a, b) => (a.from ?? -Infinity) - (b.from ?? -Infinity) || 0);
  const readers = new Map<string, ReturnType<typeof mealReader>>();
  return ({ words, at, isOneFood }) => {
    const holding = inOrder.filter(({ from }) => from === null || from <= at);
    const key = `${holding.length} ${isOneFood}`;
    const read = readers.get(key) ?? makeReader({ language, ownFoods, isOneFood, corrections: byDish(holding) });
    readers.set(key, read);
    return read(words);
  };
}
