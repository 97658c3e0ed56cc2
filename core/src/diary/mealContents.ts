// Joins the reader of words to what one diary knows: its own foods, and its corrections.
import type { mealReader } from '../food/knowledge';
import { corrected, correctionOf, ownWordId, type Correction, type MealContents } from '../food/meal';
import { usersLanguage } from '../text/i18n';
import { countUpTo } from './foods';
import { isBuiltIn, type Chip } from './records/chip';
import type { DishCorrection, Meal } from './records/meal';
import type { Profile } from './slice';

/** All that a meal's reading depends on. */
export type MealWords = Pick<Meal, 'words' | 'at' | 'isOneFood'> & Partial<Pick<Meal, 'asOf'>>;

export type ReadMeal = (meal: MealWords) => MealContents;

/** And all of a profile. */
export type Kitchen = Pick<Profile, 'chips' | 'corrections' | 'twins'>;

export const ownFoodsIn = (chips: readonly Chip[]) =>
  chips.flatMap(({ id, label, mergedInto }) => (label && !isBuiltIn(id) ? { id: mergedInto ?? id, name: label } : []));

/** What was said of an own food goes with it when its word becomes a chip, or that chip joins another. */
export function currentIds({ chips, twins }: Kitchen): (id: string) => string {
  const next = new Map([
    ...ownFoodsIn(chips).map(({ id, name }) => [ownWordId(name), id] as const),
    ...chips.map(({ id, mergedInto }) => [id, mergedInto] as const),
  ]);
  return (id) => next.get(twins[id] ?? id) ?? twins[id] ?? id;
}

function byDish(corrections: readonly DishCorrection[], current: (id: string) => string): Record<string, Correction> {
  const dishes: Record<string, Correction> = {};
  for (const { dish, foodId, holds } of corrections)
    dishes[current(dish)] = corrected(correctionOf(dishes, current(dish)), current(foodId), holds);
  return dishes;
}

/** The catalogue's reader is passed in, since it is loaded only on demand. */
export function mealsReader(makeReader: typeof mealReader, kitchen: Kitchen): ReadMeal {
  const options = { language: usersLanguage(), ownFoods: ownFoodsIn(kitchen.chips), adoptsUnknown: true };
  const current = currentIds(kitchen);
  const inOrder = kitchen.corrections
    .map((correction) => ({ ...correction, at: correction.from ?? Number.MIN_SAFE_INTEGER }))
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
  const readers = new Map<string, ReturnType<typeof mealReader>>();
  return ({ words, at, asOf, isOneFood }) => {
    const holding = countUpTo(inOrder, asOf ?? at);
    const key = `${holding} ${isOneFood}`;
    const read =
      readers.get(key) ??
      makeReader({ ...options, isOneFood, corrections: byDish(inOrder.slice(0, holding), current) });
    readers.set(key, read);
    return read(words);
  };
}
