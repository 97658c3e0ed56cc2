// All that a diary says was eaten, from chips and from typed meals, as servings of suspects.
import { mealsReader, ownFoodsIn, type ReadMeal } from '../../diary/mealContents';
import { hoursAt } from '../../diary/records/chip';
import { isOutdatedPart } from '../../diary/mealsInParts';
import type { Consumption } from '../../diary/records/consumption';
import type { Meal } from '../../diary/records/meal';
import type { DiarySlice } from '../../diary/slice';
import { LIKELY, type MealContents } from '../../food/meal';
import { partsOf, type Job } from '../../job';
import { currentVoice } from '../../text/i18n';
import type { Catalogue } from './catalogue';
import { chipFood, typedFood, type Food } from './food';
import { holdingsOf, PORTIONS, type Holding } from './holdings';

/** Its `chipId` is any food's id. One that was tapped has nothing more, and is one portion. */
export interface Serving extends Consumption {
  amount?: number;
  /** Only sometimes in the dish, or only a little. The model weighs it, and nothing counts or lists it. */
  isSlight?: boolean;
  isLarge?: boolean;
  meal?: Meal;
  from?: string[];
}

export interface Pantry {
  foods: Food[];
  /** In time order. */
  servings: Serving[];
  /** Each typed meal, whose amount is how much of a meal it is. */
  plates: Serving[];
}

/** From this many ingredients it is a full meal, and not a snack or a drink. */
const FULL_PLATE = 4;

export function* pantryOf(slice: DiarySlice, catalogue: Catalogue | undefined): Job<Pantry> {
  const foods = new Map(slice.chips.map((chip) => [chip.id, chipFood(chip)]));
  const tapped = slice.consumptions.filter(({ inMeal }: Consumption) => !inMeal);
  if (!slice.meals.length) return { foods: [...foods.values()], servings: tapped, plates: [] };
  if (!catalogue) throw new Error('Meals cannot be read without the catalogue');

  const read = mealsReader(catalogue.mealReader, slice);
  const chips = new Map(slice.chips.map((chip) => [chip.id, chip]));
  const asChip = chipsByIngredient(slice, read, catalogue);
  for (const [ingredient, id] of asChip) (foods.get(id) as Food).parts = catalogue.componentsOf(ingredient);

  const add = (id: string) => foods.has(id) || foods.set(id, typedFood(id, slice.chips, catalogue));
  const known = new Map<MealContents, Holding[]>();
  function holdingsIn(contents: MealContents): Holding[] {
    const holdings = holdingsOf(contents, catalogue as Catalogue)
      .filter(({ foodId }) => !asChip.has(foodId))
      .map((holding) => ({ ...holding, from: holding.from.map((id) => asChip.get(id) ?? id) }));
    for (const { foodId } of holdings) add(foodId);
    known.set(contents, holdings);
    return holdings;
  }

  // A tap on the chip "Onion" is a serving of fructans too.
  const servings: Serving[] = tapped.flatMap((serving) => {
    if (isOutdatedPart(serving, read)) return [];
    const food = foods.get(serving.chipId ?? '');
    const parts = food?.parts.filter((part) => part !== food.id) ?? [];
    parts.forEach(add);
    return [serving, ...parts.map((chipId) => ({ ...serving, chipId, from: [food?.id ?? ''] }))];
  });
  const plates: Serving[] = [];
  for (const [meals, progress] of partsOf(slice.meals, 25)) {
    yield progress;
    for (const meal of meals) {
      const contents = read(meal);
      const size = PORTIONS[meal.size ?? 'usual'];
      const isLarge = meal.size === 'large';
      for (const { foodId, amount, from } of known.get(contents) ?? holdingsIn(contents)) {
        const chip = chips.get(foodId);
        const hours = chip ? hoursAt(chip, meal.at) : (foods.get(foodId) as Food).digestionHours;
        const serving = servingOf(meal, foodId, hours, amount * size);
        servings.push(Object.assign(serving, { from, isSlight: amount < LIKELY, isLarge: isLarge || amount >= 1.5 }));
      }
      const main = contents.ingredients.filter(({ chance, isLittle }) => chance >= LIKELY && !isLittle);
      plates.push(servingOf(meal, null, 1, size * Math.min(1, Math.max(1, main.length) / FULL_PLATE)));
    }
  }
  return { foods: [...foods.values()], servings: servings.sort((a, b) => a.at - b.at), plates };
}

const servingOf = (meal: Meal, chipId: string | null, hours: number, amount: number): Serving => ({
  type: 'consumption',
  id: meal.id,
  chipId,
  at: meal.at,
  offset: meal.offset,
  hours,
  stoppedAt: meal.stops?.[chipId ?? ''] ?? null,
  recalled: meal.recalled,
  approximate: meal.approximate,
  words: '',
  amount,
  meal,
});

/** An own chip such as "Onions" is the catalogue's onion, and the two must not split the blame. */
function chipsByIngredient({ chips }: DiarySlice, read: ReadMeal, { foodName }: Catalogue): Map<string, string> {
  const contentsOf = (words: string) => read({ words, at: 0, isOneFood: true });
  return new Map(
    ownFoodsIn(chips).flatMap(({ id, name }) => {
      const [only, ...others] = contentsOf(name).ingredients;
      const usual = only && !others.length && foodName(only.id, currentVoice().language);
      return usual && contentsOf(usual).ownChips.includes(id) ? [[only.id, id] as const] : [];
    }),
  );
}
