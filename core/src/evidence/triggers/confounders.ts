import type { Job } from '../../job';
import type { Design } from '../stats/adjustment';
import type { Sparse } from '../stats/vectors';
import { weekdayOf } from '../../time/day';
import { loadOn, type Intake } from './delays';
import { asMeals, isTimed, loggedWhenEaten } from './intakes';
import type { Outcome, Point } from './outcomes';
import { hoursAt, type Entry, type Study, type StudyDay } from './study';

/** Something other than one food that moves symptoms, and the size that its effect may plausibly have. */
type Covariate = [values: ArrayLike<number>, plausible: number];

/** Stress comes first among the covariates. Its effect is for one level. */
export const STRESS_PLACE = 0;

/** More medicines than this would slow the analysis, so the least used ones are left to the drift. */
const MOST_MEDICINES = 5;

/** Returns the way to list, for an outcome, all that is allowed for before any food is blamed. */
export function confoundersOf(study: Study, meals: Intake[]): (outcome: Outcome) => Job<Design> {
  const daily = dailyCovariates(study);
  const doses = dosesByMedicine(study);
  const chipIds = study.slice.chips.map(({ id }) => id);
  const tickedOnly = new Set(chipIds.filter((id) => !isTimed(study, id)));
  const ticked = ({ foods }: Entry) => foods.filter((id) => tickedOnly.has(id));

  const mealsWith = (id: string) => asMeals(loggedWhenEaten(study.byChip.get(id))).length;
  const mealsVary = isVaried(chipIds.map(mealsWith), asMeals(loggedWhenEaten(study.slice.consumptions)).length);
  const lists = study.entries.map(ticked).filter((foods) => foods.length);
  const listsWith = (id: string) => lists.filter((foods) => foods.includes(id)).length;
  const ticksVary = isVaried([...tickedOnly].map(listsWith), lists.length);
  const ticks = ({ entry }: Point) => (ticksVary && entry ? ticked(entry).length : 0);

  function* covariatesOf({ name, timeline, isCount }: Outcome): Iterable<Covariate> {
    const { points } = timeline;
    for (const [values, plausible] of daily) yield [points.map(({ day }) => values[day] ?? 0), plausible];
    yield* timeOfDay(points, isCount);
    // Any meal wakes the gut, whatever is in it.
    yield [loadOn(timeline, mealsVary ? meals : [], 1), isCount ? 0.4 : 0.15];
    // After a bad event people tick more foods, and are more likely to tick any.
    yield [points.map((point) => Math.sign(ticks(point))), 0.6];
    yield [points.map(ticks), 0.1];
    for (const taken of doses) for (const delay of [3, 13]) yield [loadOn(timeline, taken, delay), 1];
    // Loose stools are urgent anyway; only urgency beyond that is news.
    if (name === 'urgency') yield [points.map(({ entry }) => (entry?.event.bristol ?? 4) - 4), 1];
  }

  return (outcome) => designOf(outcome.timeline.points, covariatesOf(outcome), study.days.length);
}

/** Covariates that are zero throughout are dropped, but for stress, whose place is fixed. */
function* designOf(points: Point[], covariates: Iterable<Covariate>, dayCount: number): Job<Design> {
  const rows = points.map((): Sparse => ({ places: [], values: [] }));
  const plausible: number[] = [];
  for (const [values, size] of covariates) {
    yield 0;
    let isUsed = plausible.length === STRESS_PLACE;
    for (let row = 0; row < rows.length; row++) {
      const value = values[row];
      if (!value) continue;
      rows[row]?.places.push(plausible.length);
      rows[row]?.values.push(value);
      isUsed = true;
    }
    if (isUsed) plausible.push(size);
  }
  return { rows, plausible, days: points.map(({ day }) => day), dayCount };
}

/** Where nearly every meal has the same food, to allow for meals as such would be to excuse that food. */
const isVaried = (timesByFood: number[], occasions: number) => Math.max(0, ...timesByFood) < 0.8 * occasions;

/** Counts get a level for each slot. Grades get a common level, and a curve through every third hour. */
function* timeOfDay(points: Point[], isCount: boolean): Iterable<Covariate> {
  if (isCount) {
    for (const hour of new Set(points.map(({ clockHour }) => clockHour)))
      yield [points.map(({ clockHour }) => Number(clockHour === hour)), 1];
    return;
  }
  const nearness = (clockHour: number, hour: number) =>
    Math.max(0, 1 - Math.abs(((clockHour - hour + 36) % 24) - 12) / 3);
  yield [points.map(() => 1), 2];
  for (let hour = 0; hour < 24; hour += 3) yield [points.map(({ clockHour }) => nearness(clockHour, hour)), 0.35];
}

function dailyCovariates({ days, slice }: Study): Covariate[] {
  const flag = (test: (day: StudyDay) => unknown) => days.map((day) => (test(day) ? 1 : 0));
  const courses = slice.medicines
    .map(({ startDay, stopDay }) => flag(({ day }) => startDay && day >= startDay && day <= (stopDay ?? day)))
    .filter((taken) => new Set(taken).size > 1);
  return [
    [dailyStress(days), 0.2],
    [flag(({ day }) => weekdayOf(day) % 6 === 0), 0.15],
    [flag(({ checkIn }) => checkIn?.period), 0.5],
    ...courses.slice(0, MOST_MEDICINES).map((taken): Covariate => [taken, 1]),
  ];
}

const average = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Each day's stress above the person's usual. A day without an answer counts as usual. */
function dailyStress(days: StudyDay[]): number[] {
  const levels = days.map(({ stools, gas }) => average([...stools, ...gas].flatMap(({ stress }) => stress ?? [])));
  const usual = average(levels.filter(Number.isFinite));
  return levels.map((level) => level - usual || 0);
}

function dosesByMedicine({ slice }: Study): Intake[][] {
  return slice.medicines
    .map(({ id }) => slice.doses.filter(({ medicineId }) => medicineId === id))
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_MEDICINES)
    .map((doses) => doses.map((dose) => ({ time: hoursAt(dose), amount: 1 })));
}
