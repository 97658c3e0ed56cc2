import { consume, type Consumption } from '../../diary/records/consumption';
import { countUpTo } from '../../diary/foods';
import type { DiarySlice } from '../../diary/slice';
import { dayNumber, dayNumberOf } from '../../time/day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/moment';
import { chipIdOf, instructionOn, portionHours } from './plan';

/**
 * The slice with the two portions of each test day that is marked done and has no log of the food. Without them, a
 * reaction on those days would seem to clear the food. They are never stored, so logging it later counts nothing twice.
 */
export function withTestPortions(slice: DiarySlice): DiarySlice {
  const { foodTests, foodTestDays, chips, events, consumptions, settings } = slice;
  const portions = foodTestDays.flatMap(({ id, testId, day, followed }): Consumption[] => {
    const test = foodTests.find((each) => each.id === testId);
    if (!test || !followed || instructionOn(test, day) !== 'eat') return [];
    const chipId = chipIdOf(test, chips);
    const chip = chips.find((each) => each.id === chipId);
    const number = dayNumber(day);
    const midnight = number * DAY_MS;
    const isLogged = consumptions
      .slice(countUpTo(consumptions, midnight - DAY_MS), countUpTo(consumptions, midnight + 3 * DAY_MS))
      .some((food) => food.chipId === chipId && !food.recalled && dayNumberOf(food, settings.dayStartHour) === number);
    if (!chip || isLogged) return [];

    const offset = (events[countUpTo(events, midnight + DAY_MS / 2) - 1] ?? events[0])?.offset ?? 0;
    return portionHours(settings.dayStartHour).map((hour) => ({
      ...consume(`${id}:${hour}`, chip, { at: midnight + hour * HOUR_MS - offset * MINUTE_MS, offset }),
      approximate: true,
    }));
  });
  return portions.length
    ? { ...slice, consumptions: [...consumptions, ...portions].sort((a, b) => a.at - b.at) }
    : slice;
}
