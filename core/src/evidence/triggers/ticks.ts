import type { Food } from '../foods/food';
import { addAt, zeros, type Vector } from '../stats/vectors';
import type { Intake } from '../model/delays';
import { hoursAt } from '../study';
import type { FoodStudy } from './entries';

/** A food that was not ticked may still have been eaten, and forgotten. */
const FORGOTTEN = 0.1;
const ROUNDS = 3;

/**
 * Guesses when a food was eaten from the log sheet alone. A tick says "some time within its digestion hours",
 * and no tick says "not then". The hours at which this person tends to eat it are learnt along the way.
 */
export function intakesFromTicks({ days, entries, slice }: FoodStudy, food: Food): Intake[] {
  const origin = (days[0]?.start ?? 0) - 24;
  const open = zeros((days.length + 1) * 24).fill(1);
  const clockHours = open.map((_, hour) => {
    const start = days[Math.max(0, Math.floor(hour / 24) - 1)]?.start ?? 0;
    return Math.floor(origin + hour - start + slice.settings.dayStartHour + 72) % 24;
  });
  const ticks: [from: number, to: number][] = [];
  for (const { event, foods } of entries) {
    if (event.assumed) continue;
    const to = Math.min(open.length, Math.max(1, Math.round(hoursAt(event) - origin)));
    const from = Math.max(0, to - food.digestionHours);
    if (foods.includes(food.id)) ticks.push([from, to]);
    else open.fill(FORGOTTEN, from, to);
  }

  const anHour = Math.min(0.1, ticks.length / entries.length / food.digestionHours);
  let habit: Vector = zeros(24).map((_, clockHour) => (clockHour >= 7 && clockHour < 23 ? 1.5 : 0.1) * anHour);
  for (let round = 1; ; round++) {
    const amounts = expectedAmounts(open, clockHours, habit, ticks);
    if (round === ROUNDS) return inTwoHourSteps(amounts, origin);
    habit = zeros(24);
    for (let hour = 0; hour < amounts.length; hour++)
      addAt(habit, clockHours[hour] ?? 0, (amounts[hour] ?? 0) / (days.length + 1));
  }
}

function expectedAmounts(open: Vector, clockHours: Vector, habit: Vector, ticks: [number, number][]): Vector {
  const before = open.map((share, hour) => share * (habit[clockHours[hour] ?? 0] ?? 0));
  const amounts = before.slice();
  for (const [from, to] of ticks) {
    let expected = 0;
    for (let hour = from; hour < to; hour++) expected += before[hour] ?? 0;
    const chanceOfAny = -Math.expm1(-expected);
    for (let hour = from; hour < to; hour++)
      amounts[hour] = Math.max(amounts[hour] ?? 0, (before[hour] ?? 0) / chanceOfAny);
  }
  return amounts;
}

/** Fewer intakes are quicker to work with, and the times are rough anyway. */
function inTwoHourSteps(amounts: Vector, origin: number): Intake[] {
  const intakes: Intake[] = [];
  for (let hour = 0; hour < amounts.length; hour += 2) {
    const second = amounts[hour + 1] ?? 0;
    const amount = (amounts[hour] ?? 0) + second;
    if (amount > 0.01) intakes.push({ time: origin + hour + 0.5 + second / amount, amount });
  }
  return intakes;
}
