import type { Sides } from '../counts/link';
import type { When } from '../counts/observations';
import type { Food } from '../foods/food';
import type { Suspect } from '../model/claim';
import { hasClockTimes, whenOf } from '../study';
import { usualHoursOf } from '../usualHours';
import type { FoodStudy } from './entries';
import { asMeals, isTimed, loggedWhenEaten, timedIntakes, type Unlogged } from './intakes';
import { intakesFromTicks } from './ticks';

/** Beside a chip or a component, the odds beforehand on an ingredient, and on one that its component would explain. */
const ODDS = { ingredient: 0.12, member: 0.05, allFodmaps: 0.3 };

/** The user has picked this food out, by making or tapping its chip. */
export const isTapped = ({ byFood }: FoodStudy, { id }: Food): boolean =>
  byFood.get(id)?.some(({ meal, from }) => !meal && !from) ?? true;

function weightOf(study: FoodStudy, food: Food): number {
  if (food.kind === 'ingredient') return food.parts.length ? ODDS.member : ODDS.ingredient;
  return food.id === 'fodmaps' && !isTapped(study, food) ? ODDS.allFodmaps : 1;
}

/** A food as the model sees it. */
export function suspectOf(study: FoodStudy, food: Food, unlogged: Unlogged): Suspect {
  const isRecalled = !isTimed(study, food.id);
  const servings = study.tracesByFood.get(food.id) ?? [];
  return {
    intakes: isRecalled
      ? intakesFromTicks(study, food)
      : timedIntakes(study, servings, food.kind === 'chip' ? unlogged.chips : unlogged.typed),
    usualHours: usualHoursOf(food.id, food.digestionHours),
    isRecalled,
    weight: weightOf(study, food),
  };
}

export const mealsOf = (study: FoodStudy, foodId: string): When[] =>
  asMeals(loggedWhenEaten(study.byFood.get(foodId))).map((meal) => whenOf(study, meal));

export const sidesOf = (study: FoodStudy, foodId: string): Sides =>
  isTimed(study, foodId)
    ? { meals: mealsOf(study, foodId), hasClockTimes: hasClockTimes(study) }
    : { ticked: new Set(study.entries.flatMap(({ event, foods }) => (foods.includes(foodId) ? event.id : []))) };
