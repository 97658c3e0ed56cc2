// What the food sheet shows of a reading. Nothing here loads the catalogue.
import { LIKELY, ownWord, type MealContents, type MealIngredient } from './meal';

/**
 * `named` was typed, and goes only with its word. `stated` is in the dish by definition or by the user's word.
 * `sometimes` does not count until it is added.
 */
export type Standing = 'named' | 'stated' | 'usual' | 'sometimes' | 'removed';

export interface Understood extends Pick<MealIngredient, 'id' | 'dishes'> {
  standing: Standing;
}

/** `plain` is the reading without corrections. Its order is kept, so that a tap moves nothing. */
export function understood(contents: MealContents, plain: MealContents): Understood[] {
  const named = new Set(contents.items.flatMap(({ foods }) => foods));
  const held = new Map(contents.ingredients.map((ingredient) => [ingredient.id, ingredient]));
  const expected = plain.ingredients.filter(({ chance }) => chance >= LIKELY);

  function standingOf({ id, chance, isStated }: MealIngredient): Standing {
    // An unknown word may be a shop's name, and no food at all.
    if (isStated) return named.has(id) && !ownWord(id) ? 'named' : 'stated';
    return chance >= LIKELY ? 'usual' : 'sometimes';
  }

  return [
    ...expected.map(({ id, dishes }): Understood => {
      const now = held.get(id);
      return now && now.chance >= LIKELY
        ? { id, dishes: now.dishes, standing: standingOf(now) }
        : { id, dishes, standing: 'removed' };
    }),
    ...contents.ingredients
      .filter(({ id }) => !expected.some((other) => other.id === id))
      .map((added) => ({ id: added.id, dishes: added.dishes, standing: standingOf(added) })),
  ];
}
