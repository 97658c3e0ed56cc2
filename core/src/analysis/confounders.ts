import type { Design } from '../stats/adjustment';
import type { Sparse } from '../stats/vectors';
import { weekdayOf } from '../time/day';
import { loadOn, type Intake } from './delays';
import { isTimed } from './intakes';
import type { Outcome, Point } from './outcomes';
import { hoursAt, type Study, type StudyDay } from './study';

/** Something other than one food that moves symptoms, and the size that its effect may plausibly have. */
type Covariate = [values: ArrayLike<number>, plausible: number];

/** Stress comes first among the covariates. Its effect is for one level. */
export const STRESS = { place: 0, plausible: 0.2 };

/** More medicines than this would slow the analysis, so the least used ones are left to the drift. */
const MOST_MEDICINES = 5;

/** Returns the way to list, for an outcome, all that is allowed for before any food is blamed. */
export function confoundersOf(study: Study, meals: Intake[]): (outcome: Outcome) => Design {
  const daily = dailyCovariates(study);
  const doses = dosesByMedicine(study);
  const tickedOnly = new Set(study.slice.chips.map(({ id }) => id).filter((id) => !isTimed(study, id)));
  const ticks = ({ entry }: Point) => entry?.foods.filter((id) => tickedOnly.has(id)).length ?? 0;

  return ({ name, timeline, isCount }) => {
    const { points } = timeline;
    const covariates: Covariate[] = [
      ...daily.map(([values, plausible]): Covariate => [points.map(({ day }) => values[day] ?? 0), plausible]),
      ...timeOfDay(points, isCount),
      // Any meal wakes the gut, whatever is in it.
      [loadOn(timeline, meals, 1), isCount ? 0.4 : 0.15],
      // People tick more foods after a bad event.
      [points.map(ticks), 0.1],
      ...doses.flatMap((taken) => [3, 13].map((delay): Covariate => [loadOn(timeline, taken, delay), 1])),
    ];
    // Loose stools are urgent anyway; only urgency beyond that is news.
    if (name === 'urgency') covariates.push([points.map(({ entry }) => (entry?.event.bristol ?? 4) - 4), 1]);

    const rows = points.map((): Sparse => ({ places: [], values: [] }));
    const plausible: number[] = [];
    for (const [place, [values, size]] of covariates.entries()) {
      let isUsed = place === STRESS.place;
      for (let row = 0; row < rows.length; row++) {
        const value = values[row];
        if (!value) continue;
        rows[row]?.places.push(plausible.length);
        rows[row]?.values.push(value);
        isUsed = true;
      }
      if (isUsed) plausible.push(size);
    }
    return { rows, plausible, days: points.map(({ day }) => day), dayCount: study.days.length };
  };
}

/** Counts get a level for each slot. Grades get a common level, and a curve through every third hour. */
function timeOfDay(points: Point[], isCount: boolean): Covariate[] {
  if (isCount)
    return [...new Set(points.map(({ clockHour }) => clockHour))].map((hour) => [
      points.map(({ clockHour }) => Number(clockHour === hour)),
      1,
    ]);
  const nearness = (clockHour: number, hour: number) =>
    Math.max(0, 1 - Math.abs(((clockHour - hour + 36) % 24) - 12) / 3);
  return [
    [points.map(() => 1), 2],
    ...[0, 3, 6, 9, 12, 15, 18, 21].map((hour): Covariate => [
      points.map(({ clockHour }) => nearness(clockHour, hour)),
      0.35,
    ]),
  ];
}

function dailyCovariates({ days, slice }: Study): Covariate[] {
  const flag = (test: (day: StudyDay) => unknown) => days.map((day) => (test(day) ? 1 : 0));
  const courses = slice.medicines
    .map(({ startDay, stopDay }) => flag(({ day }) => startDay && day >= startDay && day <= (stopDay ?? day)))
    .filter((taken) => new Set(taken).size > 1);
  return [
    [dailyStress(days), STRESS.plausible],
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
