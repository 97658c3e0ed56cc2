import type { Writer } from '../store/writer';
import { MINUTE_MS } from '../time/moment';
import { activeUntil, type Consumption } from './consumption';
import { amend } from './edit';

/** Foods logged this close together were one meal. */
const MEAL_MS = 10 * MINUTE_MS;

/** The sets of two or more chips that were eaten together: the most often first, then the latest. Takes time order. */
export function usualCombinations(consumptions: readonly Consumption[], offered: ReadonlySet<string>): string[][] {
  const meals: { at: number; chipIds: Set<string> }[] = [];
  for (const { at, chipId, recalled } of consumptions) {
    if (recalled || !chipId || !offered.has(chipId)) continue;
    const meal = meals.at(-1);
    if (meal && at - meal.at <= MEAL_MS) meal.chipIds.add(chipId);
    else meals.push({ at, chipIds: new Set([chipId]) });
  }
  const combinations = new Map<string, { chipIds: string[]; count: number; at: number }>();
  for (const { at, chipIds } of meals.filter((meal) => meal.chipIds.size > 1)) {
    const key = [...chipIds].sort().join();
    combinations.set(key, { chipIds: [...chipIds], count: (combinations.get(key)?.count ?? 0) + 1, at });
  }
  return [...combinations.values()].sort((a, b) => b.count - a.count || b.at - a.at).map(({ chipIds }) => chipIds);
}

/** Switches off, from now on, the intakes that keep a chip active. */
export async function stopChip(
  writer: Writer,
  consumptions: readonly Consumption[],
  chipId: string,
  now: number,
): Promise<void> {
  for (const food of consumptions)
    if (food.chipId === chipId && food.at <= now && now < activeUntil(food))
      await amend(writer, food, { ...food, stoppedAt: now });
}
