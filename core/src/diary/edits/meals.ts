import { MEAL_LIMIT } from '../../food/meal';
import { digest } from '../../hash';
import { currentIds } from '../mealContents';
import { wordsKey, type DishCorrection, type Favourite, type Meal } from '../records/meal';
import type { Profile } from '../slice';
import type { Writer } from '../store/writer';
import { amend } from './amend';

/** A correction that is not saved yet. */
export type Fix = Pick<DishCorrection, 'dish' | 'foodId' | 'holds'>;

/** Binds the sheet only. Longer words from a file, or from two devices, can be edited while they do not grow. */
export const isMealTooLong = (words: string, original = ''): boolean =>
  words.length > Math.max(MEAL_LIMIT, original.length);

const isSameSubject = (a: Fix, b: Fix) => a.dish === b.dish && a.foodId === b.foodId;

/** A second tap takes the first back. */
export function withFixes(fixes: readonly Fix[], more: readonly Fix[]): Fix[] {
  const kept = fixes.filter((fix) => !more.some((other) => isSameSubject(fix, other) && fix.holds !== other.holds));
  return kept.concat(more.filter((other) => !fixes.some((fix) => isSameSubject(fix, other))));
}

export const correctionFrom = (fix: Fix, from: number | null): DishCorrection => ({
  type: 'correction',
  id: `correction:${digest(`${fix.dish} ${fix.foodId}`)}:${from ?? 'all'}`,
  ...fix,
  from,
});

/** From that instant on, or with null for every meal: what was said of the same before is then replaced. */
export async function correctDishes(writer: Writer, fixes: readonly Fix[], from: number | null): Promise<void> {
  if (from === null) {
    const profile = await writer.profile();
    const current = currentIds(profile);
    const outdated = profile.corrections.filter(({ dish, foodId, holds }) =>
      fixes.some((fix) => isSameSubject(fix, { dish: current(dish), foodId: current(foodId), holds })),
    );
    await writer.remove(outdated.map(({ id }) => id));
  }
  await writer.put(fixes.map((fix) => correctionFrom(fix, from)));
}

export const logMeal = (writer: Writer, meal: Meal, original?: Meal): Promise<void> =>
  original ? amend(writer, original, meal) : writer.put([meal]);

const favouriteId = (words: string) => `favourite:${digest(wordsKey(words))}`;

export const isFavourite = ({ favourites }: Profile, words: string): boolean =>
  favourites.some(({ id }) => id === favouriteId(words));

export function setFavourite(writer: Writer, { words, isOneFood }: Omit<Favourite, 'type' | 'id'>, wanted: boolean) {
  const id = favouriteId(words);
  return wanted ? writer.put([{ type: 'favourite', id, words, isOneFood }]) : writer.remove([id]);
}
