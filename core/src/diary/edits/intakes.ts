import type { Writer } from '../store/writer';
import { addDays, dayOf } from '../../time/day';
import { clockText, HOUR_MS, localMoment, MINUTE_MS, momentAtClock, type Moment } from '../../time/moment';
import { offeredChips } from '../records/chip';
import { activeUntil, consume, type Consumption } from '../records/consumption';
import type { TimedRecord } from '../records/types';
import { amend } from './amend';
import { amendTick } from './ticks';
import type { DiarySlice } from '../slice';

/** Foods logged this close together were one meal. */
const MEAL_MS = 10 * MINUTE_MS;

/** Breakfast is not at the same minute every day. */
const USUAL_TIME_MS = HOUR_MS;

export type Intake = Consumption & { chipId: string };

/** A food ticked on the log sheet has the time of the symptom, and so belongs to no meal. */
const eaten = (consumptions: readonly Consumption[], offered: ReadonlySet<string>) =>
  consumptions.filter((food): food is Intake => !food.recalled && food.chipId !== null && offered.has(food.chipId));

/** Takes time order. */
export function mealsOf(intakes: readonly Intake[]): { first: Intake; chipIds: Set<string> }[] {
  const meals: ReturnType<typeof mealsOf> = [];
  for (const food of intakes) {
    const meal = meals.at(-1);
    if (meal && food.at - meal.first.at <= MEAL_MS) meal.chipIds.add(food.chipId);
    else meals.push({ first: food, chipIds: new Set([food.chipId]) });
  }
  return meals;
}

/** The sets of two or more chips that were eaten together: the most often first, then the latest. Takes time order. */
export function usualCombinations(consumptions: readonly Consumption[], offered: ReadonlySet<string>): string[][] {
  const meals = mealsOf(eaten(consumptions, offered));
  const combinations = new Map<string, { chipIds: string[]; count: number; at: number }>();
  for (const { first, chipIds } of meals.filter((meal) => meal.chipIds.size > 1)) {
    const key = [...chipIds].sort().join();
    combinations.set(key, { chipIds: [...chipIds], count: (combinations.get(key)?.count ?? 0) + 1, at: first.at });
  }
  return [...combinations.values()].sort((a, b) => b.count - a.count || b.at - a.at).map(({ chipIds }) => chipIds);
}

/**
 * The intakes that would make the last day of a slice the same as the day before, as far as `now`. Each keeps its
 * clock time, as a guess unless that is about now.
 */
export function sameAsDayBefore(slice: DiarySlice, now: number, newId: () => string): Intake[] {
  const chips = new Map(offeredChips(slice.chips).map((chip) => [chip.id, chip]));
  const intakes = eaten(slice.consumptions, new Set(chips.keys()));
  const on = (day: string) => intakes.filter((food) => dayOf(food, slice.settings.dayStartHour) === day);

  const copies = on(addDays(slice.range.to, -1)).flatMap((food) => {
    const clock = clockText(food);
    const moment = momentAtClock(addDays(clock.slice(0, 10), 1) + clock.slice(10));
    const chip = chips.get(food.chipId);
    return chip ? { ...consume(newId(), chip, moment), chipId: chip.id } : [];
  });
  // What the day has already stands for the nearest copy of the same food.
  for (const { chipId, at } of on(slice.range.to)) {
    const [nearest] = copies
      .filter((copy) => copy.chipId === chipId)
      .sort((a, b) => Math.abs(a.at - at) - Math.abs(b.at - at));
    if (nearest) copies.splice(copies.indexOf(nearest), 1);
  }
  return copies
    .filter(({ at }) => at <= now + USUAL_TIME_MS)
    .map((copy) => ({ ...copy, ...localMoment(Math.min(copy.at, now)), approximate: copy.at < now - USUAL_TIME_MS }));
}

async function stopInMeal(writer: Writer, mealId: string, chipId: string, now: number): Promise<void> {
  const meal = await writer.record('meal', mealId);
  if (meal) await writer.put([{ ...meal, stops: { ...meal.stops, [chipId]: now } }]);
}

/** Switches off, from now on, the intakes that keep a chip active. */
export async function stopChip(
  writer: Writer,
  consumptions: readonly Consumption[],
  chipId: string,
  now: number,
): Promise<void> {
  const stop = { stoppedAt: now };
  for (const food of consumptions) {
    if (food.chipId !== chipId || food.at > now || now >= activeUntil(food)) continue;
    if (food.inMeal) await stopInMeal(writer, food.inMeal, chipId, now);
    else await (food.tickedOn ? amendTick(writer, food, stop) : amend(writer, food, { ...food, ...stop }));
  }
}

/** For a food whose time the user has set, which is then no guess. If stopped it stays off: past its stop, it stops now. */
export function retimed(food: Consumption, now: number): Consumption {
  const stoppedAt = food.stoppedAt !== null && food.stoppedAt <= food.at ? now : food.stoppedAt;
  return { ...food, approximate: false, stoppedAt };
}

/**
 * Gives another time to the foods and doses of one meal on the food sheet, whose ids start with "`mealId`:". Returns
 * the time that they had, if there are any.
 */
export async function moveMeal(writer: Writer, mealId: string, { at, offset }: Moment): Promise<Moment | undefined> {
  const records = await writer.where<TimedRecord>(`id > ?1 || ':' AND id < ?1 || ';'`, [mealId]);
  await writer.put(records.map((record) => ({ ...record, at, offset })));
  return records[0];
}
