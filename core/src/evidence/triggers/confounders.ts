import { circumstancesOf, MOST_MEDICINES } from '../circumstances';
import { columnOf, type Covariate } from '../model/baseline';
import { DELAYS, loadOn, type Delay, type Intake } from '../model/delays';
import type { Timeline } from '../model/series';
import { hoursAt, type Study } from '../study';
import type { FoodStudy } from './entries';
import { asMeals, isTimed, loggedWhenEaten, timedIntakes, type Unlogged } from './intakes';

const delayFrom = (hours: number) => DELAYS.find(({ peak }) => peak >= hours) as Delay;

/** Returns the way to list, for a timeline, all that is allowed for before any food is blamed. */
export function confoundersOf(study: FoodStudy, unlogged: Unlogged): (timeline: Timeline) => Covariate[] {
  const circumstancesOn = circumstancesOf(study);
  const doses = dosesByMedicine(study);
  const chipIds = study.foods.map(({ id }) => id);
  const sittings = [...study.slice.consumptions, ...study.slice.meals].sort((a, b) => a.at - b.at);
  const tickedOnly = new Set(chipIds.filter((id) => !isTimed(study, id)));
  const ticked = new Map(study.entries.map(({ event, foods }) => [event.id, foods.filter((id) => tickedOnly.has(id))]));

  const mealsWith = (id: string) => asMeals(loggedWhenEaten(study.byFood.get(id))).length;
  const mealsVary = isVaried(chipIds.map(mealsWith), asMeals(loggedWhenEaten(sittings)).length);
  const meals = mealsVary ? timedIntakes(study, sittings, unlogged.chips) : [];
  const plates = mealsVary ? timedIntakes(study, study.plates, unlogged.typed) : [];
  const lists = [...ticked.values()].filter((foods) => foods.length);
  const listsWith = (id: string) => lists.filter((foods) => foods.includes(id)).length;
  const ticksVary = isVaried([...tickedOnly].map(listsWith), lists.length);
  const ticks = (id: string | null) => (ticksVary && id && ticked.get(id)?.length) || 0;

  return (timeline) => {
    const { kind, points } = timeline;
    const covariates: Covariate[] = [
      // Any meal wakes the gut, whatever is in it.
      [loadOn(timeline, kind === 'days' ? [] : meals, delayFrom(1)), kind === 'slots' ? 0.4 : 0.15],
      // And the fuller the plate, the more.
      [loadOn(timeline, kind === 'days' ? [] : plates, delayFrom(1)), kind === 'slots' ? 0.5 : 0.15],
      // After a bad event people tick more foods, and are more likely to tick any.
      [columnOf(points, ({ id }) => Math.sign(ticks(id))), 0.6],
      [columnOf(points, ({ id }) => ticks(id)), 0.1],
      ...doses.flatMap((taken) => [2, 12].map((hours): Covariate => [loadOn(timeline, taken, delayFrom(hours)), 1])),
    ];
    return [...circumstancesOn(timeline), ...covariates.filter(([{ places }]) => places.length)];
  };
}

/** Where nearly every meal has the same food, to allow for meals as such would be to excuse that food. */
const isVaried = (timesByFood: number[], occasions: number) => Math.max(0, ...timesByFood) < 0.8 * occasions;

function dosesByMedicine({ slice }: Study): Intake[][] {
  return slice.medicines
    .map(({ id }) => slice.doses.filter(({ medicineId }) => medicineId === id))
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_MEDICINES)
    .map((doses) => doses.map((dose) => ({ time: hoursAt(dose), amount: 1 })));
}
