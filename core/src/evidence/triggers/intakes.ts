import type { Serving } from '../foods/pantry';
import type { Intake } from '../model/delays';
import { addAt, zeros } from '../stats/vectors';
import { hoursAt, type Study, type StudyDay } from '../study';
import type { FoodStudy } from './entries';

type Eaten = Pick<Serving, 'at' | 'recalled' | 'approximate' | 'amount'>;

/** Foods that come to mind after a bad event would make any of them look guilty, so only the rest are used. */
export const loggedWhenEaten = <T extends Eaten>(servings: readonly T[] = []): T[] =>
  servings.filter(({ recalled }) => !recalled);

/** Whether a food is logged when eaten often enough to go by that alone. Otherwise the ticks have to do. */
export function isTimed({ tracesByFood }: FoodStudy, foodId: string): boolean {
  const all = tracesByFood.get(foodId) ?? [];
  return all.length > 0 && loggedWhenEaten(all).length >= all.length / 3;
}

const SITTING_MS = 30 * 60_000;

/** Foods logged within half an hour of the first are one meal, and so is one food both tapped and typed. */
export function asMeals<T extends Eaten>(servings: readonly T[]): T[] {
  const meals: T[] = [];
  let first: T | undefined;
  for (const serving of servings) {
    if (!first || serving.at - first.at > SITTING_MS) meals.push((first = serving));
    else if ((serving.amount ?? 1) > (first.amount ?? 1))
      first = meals[meals.length - 1] = { ...serving, at: first.at };
  }
  return meals;
}

/**
 * For each day, the chance that food was eaten and not logged. An empty day means "none of these" for
 * someone who tracks one food, and "did not log" for someone who otherwise logs three meals a day.
 */
function chancesUnlogged({ days }: Study, eatenOn: (day: StudyDay) => Eaten[]): number[] {
  const meals = days.map((day) => asMeals(loggedWhenEaten(eatenOn(day))).length);
  const withFood = meals.filter(Boolean);
  const empty = days.filter(({ used }, day) => used && !meals[day]).length;
  const average = withFood.reduce((sum, count) => sum + count, 0) / (withFood.length || 1);
  // The rate of meals that would give this average on days with any, if meals came at random.
  let rate = average;
  for (let round = 0; round < 30; round++) rate = average * (1 - Math.exp(-rate));
  const trulyEmpty = withFood.length / Math.expm1(rate || 1);
  const chance = Math.max(0, 1 - trulyEmpty / (empty || 1));
  return days.map(({ used }, day) => (meals[day] ? 0 : used ? chance : 1));
}

/** Each day's chance that a chip went unlogged, and that an ingredient did: a day of chips alone says nothing of those. */
export interface Unlogged {
  chips: number[];
  typed: number[];
}

export function unloggedIn(study: Study): Unlogged {
  const chips = chancesUnlogged(study, ({ timed }) =>
    timed.filter((record) => record.type === 'consumption' || record.type === 'meal'),
  );
  const typed = study.days.map(({ meals, consumptions }, day) =>
    loggedWhenEaten(meals).length ? 0 : consumptions.length ? 1 : (chips[day] ?? 1),
  );
  return { chips, typed };
}

/** An approximate time is spread over these hours around it. */
const BLUR = [-3, -1, 1, 3];
const HABIT_HOURS = 3;

/** The logged intakes, and on unlogged days the person's habit: unlogged is not uneaten. */
export function timedIntakes({ days }: Study, servings: readonly Eaten[], unlogged: number[]): Intake[] {
  const intakes: Intake[] = [];
  const [portions, hourSums] = [zeros(24 / HABIT_HOURS), zeros(24 / HABIT_HOURS)];
  let day = 0;
  for (const meal of asMeals(loggedWhenEaten(servings))) {
    const [time, amount] = [hoursAt(meal), meal.amount ?? 1];
    if (!meal.approximate) intakes.push({ time, amount });
    else for (const shift of BLUR) intakes.push({ time: time + shift, amount: amount / BLUR.length });

    while ((days[day + 1]?.start ?? Infinity) <= time) day++;
    const hour = time - (days[day]?.start ?? 0);
    if (hour < 0 || hour >= 24) continue;
    addAt(portions, Math.floor(hour / HABIT_HOURS), amount);
    addAt(hourSums, Math.floor(hour / HABIT_HOURS), amount * hour);
  }
  const loggedDays = unlogged.reduce((sum, chance) => sum + 1 - chance, 0);
  portions.forEach((count, part) => {
    // A rare habit changes nothing and costs time.
    if (!count || count / loggedDays < 0.02) return;
    const hour = (hourSums[part] ?? 0) / count;
    unlogged.forEach((chance, index) => {
      if (chance) intakes.push({ time: (days[index]?.start ?? 0) + hour, amount: (chance * count) / loggedDays });
    });
  });
  return intakes.sort((a, b) => a.time - b.time);
}
