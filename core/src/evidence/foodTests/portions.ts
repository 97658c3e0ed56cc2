import { countUpTo } from '../../diary/foods';
import type { DiarySlice } from '../../diary/slice';
import { dayNumber, dayNumberOf } from '../../time/day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/moment';
import type { Food } from '../foods/food';
import type { Serving } from '../foods/pantry';
import { chipIdOf, instructionOn, portionHours } from './plan';

/**
 * The two portions of each test day that is marked done and has no log of the food. Without them, a reaction on those
 * days would seem to clear the food. They are never stored, so logging it later counts nothing twice.
 */
export function testPortions(slice: DiarySlice, logged: readonly Serving[], foods: readonly Food[]): Serving[] {
  const { foodTests, foodTestDays, chips, events, settings } = slice;
  return foodTestDays.flatMap(({ id, testId, day, followed }) => {
    const test = foodTests.find((each) => each.id === testId);
    if (!test || !followed || instructionOn(test, day) !== 'eat') return [];
    const foodId = chipIdOf(test, chips);
    const food = foods.find((each) => each.id === foodId);
    const number = dayNumber(day);
    const midnight = number * DAY_MS;
    const isLogged = logged
      .slice(countUpTo(logged, midnight - DAY_MS), countUpTo(logged, midnight + 3 * DAY_MS))
      .some((each) => each.chipId === foodId && !each.recalled && dayNumberOf(each, settings.dayStartHour) === number);
    if (!food || isLogged) return [];

    const offset = (events[countUpTo(events, midnight + DAY_MS / 2) - 1] ?? events[0])?.offset ?? 0;
    return portionHours(settings.dayStartHour).flatMap((hour) =>
      [...new Set([foodId, ...food.parts])].map((chipId): Serving => ({
        type: 'consumption',
        id: `${id}:${hour}`,
        chipId,
        at: midnight + hour * HOUR_MS - offset * MINUTE_MS,
        offset,
        hours: food.digestionHours,
        stoppedAt: null,
        recalled: false,
        approximate: true,
        words: '',
      })),
    );
  });
}
