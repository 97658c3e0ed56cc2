import { addDays, dayOf } from '../../time/day';
import { clockText, HOUR_MS, localMoment, MINUTE_MS, momentAtClock, type Moment } from '../../time/moment';
import { withoutParts } from '../mealsInParts';
import { offeredChips } from '../records/chip';
import { consume, type Consumption } from '../records/consumption';
import { wordsKey, type Meal } from '../records/meal';
import type { DiarySlice } from '../slice';

/** Foods logged this close together were eaten together. */
const SITTING_MS = 10 * MINUTE_MS;

/** Breakfast is not at the same minute every day. */
const USUAL_TIME_MS = HOUR_MS;

export type Eaten = Consumption | Meal;

/** Takes time order. */
export function sittingsOf<Food extends Moment>(foods: readonly Food[]): [Food, ...Food[]][] {
  const sittings: [Food, ...Food[]][] = [];
  for (const food of foods) {
    const last = sittings.at(-1);
    if (last && food.at - last[0].at <= SITTING_MS) last.push(food);
    else sittings.push([food]);
  }
  return sittings;
}

/** A food ticked on the log sheet has the time of the symptom, and so belongs to no sitting. */
const eaten = (consumptions: readonly Consumption[], offered: ReadonlySet<string>) =>
  consumptions.filter(({ recalled, chipId }) => !recalled && offered.has(chipId ?? ''));

/** The sets of two or more chips that were eaten together: the most often first, then the latest. Takes time order. */
export function usualCombinations(consumptions: readonly Consumption[], offered: ReadonlySet<string>): string[][] {
  const combinations = new Map<string, { chipIds: string[]; count: number; at: number }>();
  for (const foods of sittingsOf(eaten(consumptions, offered))) {
    const chipIds = [...new Set(foods.flatMap(({ chipId }) => chipId ?? []))];
    const key = [...chipIds].sort().join();
    if (chipIds.length > 1)
      combinations.set(key, { chipIds, count: (combinations.get(key)?.count ?? 0) + 1, at: foods[0].at });
  }
  return [...combinations.values()].sort((a, b) => b.count - a.count || b.at - a.at).map(({ chipIds }) => chipIds);
}

const whatOf = (food: Eaten) => `${food.type} ${food.type === 'meal' ? wordsKey(food.words) : food.chipId}`;

/**
 * The meals and intakes that would make the last day of a slice the same as the day before, as far as `now`. Each keeps
 * its clock time, as a guess unless that is about now.
 */
export function sameAsDayBefore(slice: DiarySlice, now: number, newId: () => string): Eaten[] {
  const chips = new Map(offeredChips(slice.chips).map((chip) => [chip.id, chip]));
  const foods = [
    ...eaten(withoutParts(slice.consumptions, slice.meals), new Set(chips.keys())),
    ...slice.meals.filter(({ recalled }) => !recalled),
  ].sort((a, b) => a.at - b.at);
  const on = (day: string) => foods.filter((food) => dayOf(food, slice.settings.dayStartHour) === day);

  const copies = on(addDays(slice.range.to, -1)).flatMap((food): Eaten | [] => {
    const clock = clockText(food);
    const moment = momentAtClock(addDays(clock.slice(0, 10), 1) + clock.slice(10));
    if (food.type === 'meal') return { ...food, id: newId(), ...moment, asOf: now, stops: null };
    const chip = chips.get(food.chipId ?? '');
    return chip ? consume(newId(), chip, moment) : [];
  });
  // What the day has already stands for the nearest copy of the same food.
  for (const food of on(slice.range.to)) {
    const [nearest] = copies
      .filter((copy) => whatOf(copy) === whatOf(food))
      .sort((a, b) => Math.abs(a.at - food.at) - Math.abs(b.at - food.at));
    if (nearest) copies.splice(copies.indexOf(nearest), 1);
  }
  return copies
    .filter(({ at }) => at <= now + USUAL_TIME_MS)
    .map((copy) => ({ ...copy, ...localMoment(Math.min(copy.at, now)), approximate: copy.at < now - USUAL_TIME_MS }));
}
