import type { Medicine } from '../diary/records/medicine';
import { runsOn, treatmentIdOf } from '../diary/treatments';
import { hadBlood } from '../figures/signs';
import { weekdayOf } from '../time/day';
import { columnOf, type Covariate } from './model/baseline';
import type { Timeline } from './model/series';
import type { Study, StudyDay } from './study';

/** These come first among the covariates, and are rated. */
export const FACTORS = ['stress', 'sleep', 'cycle'] as const;
export type FactorId = (typeof FACTORS)[number];

/** A period's days, and the two before it. */
export const isAroundPeriod = (days: StudyDay[], day: number): boolean =>
  days.slice(day, day + 3).some(({ isPeriod }) => isPeriod);

/** Blood on most days of the week around it. People eat plain food then, which must not take the blame. */
const isInFlare = (days: StudyDay[], day: number): boolean =>
  days.slice(Math.max(0, day - 3), day + 4).filter(hadBlood).length >= 4;

const POOR_SLEEP = { poor: 1, fair: 0.3, good: 0 };

/** More medicines than this would slow the analysis, so the least used ones are left to the drift. */
export const MOST_MEDICINES = 5;

/** Returns the way to list, for a timeline, what moves whole days: the factors, weekends, flares and daily medicines. */
export function circumstancesOf({ days, slice }: Study): (timeline: Timeline) => Covariate[] {
  const flag = (test: (day: StudyDay) => unknown) => days.map((day) => (test(day) ? 1 : 0));
  const circumstances = [
    { byDay: aboveUsual(days.map(stressOn)), plausible: 0.2 },
    {
      byDay: aboveUsual(days.map(({ checkIn }) => (checkIn?.sleep ? POOR_SLEEP[checkIn.sleep] : NaN))),
      plausible: 0.4,
    },
    { byDay: days.map((_, day) => Number(isAroundPeriod(days, day))), plausible: 0.5 },
    { byDay: flag(({ day }) => weekdayOf(day) % 6 === 0), plausible: 0.15 },
    { byDay: days.map((_, day) => Number(isInFlare(days, day))), plausible: 2 },
    ...medicineDays(days, slice.medicines).map((byDay) => ({ byDay, plausible: 1 })),
  ].filter(({ byDay }, place) => place < FACTORS.length || byDay.some(Boolean));
  return ({ points }) =>
    circumstances.map(({ byDay, plausible }) => [columnOf(points, ({ day }) => byDay[day] ?? 0), plausible]);
}

/** The days of each treatment come before those of any change of dose, so that a taper crowds out no other drug. */
function medicineDays(days: StudyDay[], medicines: readonly Medicine[]): number[][] {
  const daysOf = (groups: Medicine[][]) =>
    groups
      .map((courses) => days.map(({ day }) => Number(courses.some((course) => runsOn(course, day)))))
      .filter((taken) => new Set(taken).size > 1)
      .sort((a, b) => average(b) - average(a));
  const treatments = [...new Set(medicines.map(treatmentIdOf))].map((id) =>
    medicines.filter((course) => treatmentIdOf(course) === id),
  );
  const changes = medicines.filter(({ follows }) => follows).map((course) => [course]);
  const distinct = new Map([...daysOf(treatments), ...daysOf(changes)].map((taken) => [taken.join(''), taken]));
  return [...distinct.values()].slice(0, MOST_MEDICINES);
}

const average = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

const stressOn = ({ stools, gas }: StudyDay) => average([...stools, ...gas].flatMap(({ stress }) => stress ?? []));

/** A day without an answer, which is NaN, counts as usual. */
function aboveUsual(levels: number[]): number[] {
  const usual = average(levels.filter(Number.isFinite));
  return levels.map((level) => level - usual || 0);
}
