import type { Consumption } from '../../diary/records/consumption';
import { addAt, zeros } from '../stats/vectors';
import type { Intake } from '../model/delays';
import { hoursAt, type Study } from '../study';
import type { FoodStudy } from './entries';

/** Foods that come to mind after a bad event would make any of them look guilty, so only the rest are used. */
export const loggedWhenEaten = (consumptions: readonly Consumption[] = []): Consumption[] =>
  consumptions.filter(({ recalled }) => !recalled);

/** Whether a food is logged when eaten often enough to go by that alone. Otherwise the ticks have to do. */
export function isTimed({ byChip }: FoodStudy, chipId: string): boolean {
  const all = byChip.get(chipId) ?? [];
  return all.length > 0 && loggedWhenEaten(all).length >= all.length / 3;
}

/** Foods logged within half an hour of the first are one meal, and so is one food logged twice. */
export function asMeals(consumptions: readonly Consumption[]): Consumption[] {
  let last = -Infinity;
  return consumptions.filter((consumption) => hoursAt(consumption) - last > 0.5 && (last = hoursAt(consumption)));
}

/**
 * For each day, the chance that food was eaten and not logged. An empty day means "none of these" for
 * someone who tracks one food, and "did not log" for someone who otherwise logs three meals a day.
 */
export function chancesUnlogged({ days }: Study): number[] {
  const meals = days.map(({ consumptions }) => asMeals(loggedWhenEaten(consumptions)).length);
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

/** An approximate time is spread over these hours around it. */
const BLUR = [-3, -1, 1, 3];
const HABIT_HOURS = 3;

/** The logged intakes, and on unlogged days the person's habit: unlogged is not uneaten. */
export function timedIntakes({ days }: Study, consumptions: readonly Consumption[], unlogged: number[]): Intake[] {
  const meals = asMeals(loggedWhenEaten(consumptions));
  const intakes = meals.flatMap((meal) =>
    (meal.approximate ? BLUR : [0]).map((shift, _, all) => ({ time: hoursAt(meal) + shift, amount: 1 / all.length })),
  );

  const [counts, hourSums] = [zeros(24 / HABIT_HOURS), zeros(24 / HABIT_HOURS)];
  let day = 0;
  for (const meal of meals) {
    while ((days[day + 1]?.start ?? Infinity) <= hoursAt(meal)) day++;
    const hour = hoursAt(meal) - (days[day]?.start ?? 0);
    if (hour < 0 || hour >= 24) continue;
    addAt(counts, Math.floor(hour / HABIT_HOURS), 1);
    addAt(hourSums, Math.floor(hour / HABIT_HOURS), hour);
  }
  const loggedDays = unlogged.reduce((sum, chance) => sum + 1 - chance, 0);
  counts.forEach((count, part) => {
    // A rare habit changes nothing and costs time.
    if (!count || count / loggedDays < 0.02) return;
    const hour = (hourSums[part] ?? 0) / count;
    for (const [index, chance] of unlogged.entries())
      if (chance) intakes.push({ time: (days[index]?.start ?? 0) + hour, amount: (chance * count) / loggedDays });
  });
  return intakes.sort((a, b) => a.time - b.time);
}
