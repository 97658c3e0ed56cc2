import { COMPONENTS, isFodmapGroup } from '../../food/components';
import { LIKELY, type MealContents, type MealIngredient } from '../../food/meal';
import type { Catalogue } from './catalogue';

/** How much of one suspect a meal of the usual size has. */
export interface Holding {
  foodId: string;
  /** In portions, times the chance that it is there. */
  amount: number;
  /** For a component, the ingredients that bring it. */
  from: string[];
}

/** In usual portions. */
export const PORTIONS = { little: 0.3, small: 0.6, usual: 1, large: 1.6 };

/** A portion of bread has far less of the fructans than one of onion. */
const FODMAPS_IN_GRAIN = 0.45;

/** What each further source of a component adds. */
const ANOTHER_SOURCE = 0.3;

/** Components under another name, and things too vague or too common for anyone to act on. */
const NO_SUSPECTS = new Set<string>([
  ...COMPONENTS,
  ...'fodmaps caffeine frying-fat water salt oil stock herbs spices vegetables fruit meat'.split(' '),
]);

export function holdingsOf(contents: MealContents, { componentsOf }: Catalogue): Holding[] {
  const { items, ingredients, components, chips, ownChips } = contents;
  const sizeOf = ({ dishes }: MealIngredient) =>
    Math.max(...items.map(({ dish, amount }) => (dishes.includes(dish) ? PORTIONS[amount?.size ?? 'usual'] : 0)));
  const sizes = new Map(ingredients.map((ingredient) => [ingredient.id, sizeOf(ingredient)]));

  const parts = components.map(({ id, chance, from }) => {
    const isGrain = (source: string) => isFodmapGroup(id) && componentsOf(source).includes('gluten');
    const portions = from.map((source) => (sizes.get(source) ?? 1) * (isGrain(source) ? FODMAPS_IN_GRAIN : 1));
    const [most = 0, next = 0] = portions.sort((a, b) => b - a);
    const named = from.filter((source) => !NO_SUSPECTS.has(source));
    const rich = named.filter((source) => !isGrain(source));
    const amount = chance * (most + (chance >= LIKELY ? ANOTHER_SOURCE * next : 0));
    // The milk in tea, or the sugar in jam.
    const aLittle = ingredients.find(
      (each) => each.isLittle && from.includes(each.id) && componentsOf(each.id).includes(id),
    );
    const trace = (aLittle?.chance ?? 0) * PORTIONS.little * (aLittle && isGrain(aLittle.id) ? FODMAPS_IN_GRAIN : 1);
    return { foodId: id, amount: Math.max(amount, trace), from: rich.length ? rich : named };
  });
  const groups = chips.includes('fodmaps')
    ? parts.filter(({ foodId, amount }) => isFodmapGroup(foodId) && amount >= LIKELY)
    : [];
  const anyGroup = {
    foodId: 'fodmaps',
    amount: Math.max(0, ...groups.map(({ amount }) => amount)),
    from: [...new Set(groups.flatMap(({ from }) => from))],
  };
  const foods = ingredients
    .filter(({ id }) => !NO_SUSPECTS.has(id) && !ownChips.includes(id))
    .map(({ id, chance, isLittle }) => ({
      foodId: id,
      amount: chance * (isLittle ? PORTIONS.little : (sizes.get(id) ?? 1)),
      from: [],
    }));
  const own = ownChips.map((foodId) => ({ foodId, amount: 1, from: [] }));
  return [...parts, anyGroup, ...foods, ...own].filter(({ amount }) => amount >= PORTIONS.little * LIKELY);
}
