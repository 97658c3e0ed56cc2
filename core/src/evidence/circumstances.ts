import { weekdayOf } from '../time/day';
import { columnOf, type Covariate } from './model/baseline';
import type { Timeline } from './model/series';
import type { Study, StudyDay } from './study';

/** Stress comes first among the covariates. Its effect is for one level. */
export const STRESS_PLACE = 0;

/** More medicines than this would slow the analysis, so the least used ones are left to the drift. */
export const MOST_MEDICINES = 5;

/** Returns the way to list, for a timeline, what moves whole days: stress, weekends, periods and daily medicines. */
export function circumstancesOf({ days, slice }: Study): (timeline: Timeline) => Covariate[] {
  const flag = (test: (day: StudyDay) => unknown) => days.map((day) => (test(day) ? 1 : 0));
  const courses = slice.medicines
    .map(({ startDay, stopDay }) => flag(({ day }) => startDay && day >= startDay && day <= (stopDay ?? day)))
    .filter((taken) => new Set(taken).size > 1);
  const circumstances = [
    { byDay: dailyStress(days), plausible: 0.2 },
    { byDay: flag(({ day }) => weekdayOf(day) % 6 === 0), plausible: 0.15 },
    { byDay: flag(({ checkIn }) => checkIn?.period), plausible: 0.5 },
    ...courses.slice(0, MOST_MEDICINES).map((byDay) => ({ byDay, plausible: 1 })),
  ].filter(({ byDay }, place) => place === STRESS_PLACE || byDay.some(Boolean));
  return ({ points }) =>
    circumstances.map(({ byDay, plausible }) => [columnOf(points, ({ day }) => byDay[day] ?? 0), plausible]);
}

const average = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Each day's stress above the person's usual. A day without an answer counts as usual. */
function dailyStress(days: StudyDay[]): number[] {
  const levels = days.map(({ stools, gas }) => average([...stools, ...gas].flatMap(({ stress }) => stress ?? [])));
  const usual = average(levels.filter(Number.isFinite));
  return levels.map((level) => level - usual || 0);
}
