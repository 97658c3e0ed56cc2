// Up to version 0.3.1, an imported meal was stored in parts: an intake for each of its chips, with the id
// `<meal id>.<n>` and the words that brought that chip. The parts stay as they are and are read as one meal. So devices
// cannot convert them differently, and edits from an old device, Undo of the import and old backups all still apply.
import { ownWord } from '../food/meal';
import type { ReadMeal } from './mealContents';
import { isBuiltIn } from './records/chip';
import type { Consumption } from './records/consumption';
import type { Meal } from './records/meal';

const PART_ID = /^(in-[0-9a-z]+)\.(\d+)$/;

/** Of the meal that an intake is a part of. */
export const mealIdOf = ({ id, words }: Consumption): string | undefined =>
  (words && PART_ID.exec(id)?.[1]) || undefined;

const numberOf = ({ id }: Consumption) => Number(PART_ID.exec(id)?.[2]);

/** A food with two chips is in two parts. In "Tea, Milk, oat", the word in small letters belongs to the one before. */
function wordsOf(parts: readonly Consumption[]): string {
  let said = '';
  for (const { words } of parts) {
    const earlier = `, ${said}, `;
    const foods = words.split(/^[a-z]/.test(words) ? ', ' : /, (?![a-z])/);
    const fresh = foods.filter((food) => !earlier.includes(`, ${food}, `));
    said = [said, ...fresh].filter(Boolean).join(', ');
  }
  return said;
}

/** Each part could be given another time by itself. A time that the user gave outranks a guess. */
export function mealOf(id: string, parts: readonly Consumption[]): Meal | undefined {
  const inOrder = [...parts].sort((a, b) => numberOf(a) - numberOf(b));
  const timed = inOrder.find(({ approximate }) => !approximate) ?? inOrder[0];
  if (!timed) return undefined;
  const { at, offset, approximate, recalled } = timed;
  return {
    type: 'meal',
    id,
    words: wordsOf(inOrder),
    at,
    offset,
    approximate,
    recalled,
    size: null,
    isOneFood: false,
    asOf: null,
    stops: null,
  };
}

/** Adds the meals that are stored only in parts. Takes and gives time order. */
export function withMealsInParts(meals: Meal[], consumptions: readonly Consumption[]): Meal[] {
  const partsById = new Map<string, Consumption[]>();
  for (const food of consumptions) {
    const id = mealIdOf(food);
    if (id) partsById.set(id, [...(partsById.get(id) ?? []), food]);
  }
  if (!partsById.size) return meals;
  for (const { id } of meals) partsById.delete(id);
  return meals.concat([...partsById].flatMap(([id, parts]) => mealOf(id, parts) ?? [])).sort((a, b) => a.at - b.at);
}

/** For lists, in which a meal stands for the parts that share its time. They still keep their chips on. */
export function withoutParts(consumptions: Consumption[], meals: readonly Meal[]): Consumption[] {
  if (!consumptions.some(({ words }) => words)) return consumptions;
  const times = new Map(meals.map(({ id, at }) => [id, at]));
  return consumptions.filter((food) => times.get(mealIdOf(food) ?? '') !== food.at);
}

/** A part's chip was the old word list's guess. It stands only for words that are still unknown, or an own chip. */
export function isOutdatedPart(food: Consumption, read: ReadMeal): boolean {
  if (!mealIdOf(food) || !food.chipId || !isBuiltIn(food.chipId)) return false;
  return read({ ...food, isOneFood: false }).items.every(({ dish }) => !ownWord(dish));
}
