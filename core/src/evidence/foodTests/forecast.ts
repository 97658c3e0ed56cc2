import { narrow, type DiarySlice } from '../../diary/slice';
import type { Job } from '../../job';
import { seededRandom } from '../../random';
import { addDays, dayCount, lastDays, type Day, type DayRange } from '../../time/day';
import { contrastsOf } from './contrasts';
import { drawPlan } from './design';
import { plannedRange } from './plan';
import { weightOf, type Pattern } from './reactions';
import { readingsOf, usableLogs } from './readings';

/** Fewer logged days say too little about how someone's days vary. */
export const DAYS_TO_FORECAST = 10;

/** What is left of a reaction when one day in seven goes against the plan. */
const USUALLY_KEPT = 0.7;

/** How well one period shows each possible reaction in this person, given how they vary and how much they log. */
export type Sensitivity = { pattern: Pattern; perPeriod: number }[];

/** Shares from 0 to 1. */
export interface Chances {
  /** That a food with a reaction large enough to matter is found to have one. */
  confirm: number;
  /** That an innocent food is cleared. */
  clear: number;
}

export const forecastRange = (today: Day): DayRange => lastDays(56, addDays(today, -1));

/** Lays a plan over the recent diary, to see how much it could have shown. Null with too little diary. */
export function* sensitivityOf(history: DiarySlice, delayHours: number): Job<Sensitivity | null> {
  const logged = usableLogs(history);
  const from = logged[0]?.day;
  if (!from || logged.length < DAYS_TO_FORECAST) return null;
  const { dayStartHour } = history.settings;
  const plan = drawPlan(delayHours, dayCount({ from, to: history.range.to }), from, seededRandom(1).unit);
  yield 0;
  const readings = readingsOf(usableLogs(narrow(history, plannedRange(plan))), from, dayStartHour);
  yield 0;
  const contrasts = yield* contrastsOf(plan, readings, dayStartHour);
  return contrasts.map(({ pattern, information }) => ({ pattern, perPeriod: information / plan.order.length }));
}

/** An S-curve close to the normal distribution's. */
const below = (z: number) => 1 / (1 + Math.exp(-1.7 * z));

/** The constants of both curves are fitted to simulated tests, and bench/foodTest/accuracy.ts checks them on others. */
export function chancesOf(sensitivity: Sensitivity, periods: number): Chances {
  const average = (of: (signal: number) => number) =>
    sensitivity.reduce(
      (total, { pattern, perPeriod }) =>
        total + weightOf(pattern, 'any') * of(USUALLY_KEPT * Math.sqrt(perPeriod * periods)),
      0,
    );
  return {
    confirm: average((signal) => below(0.56 * signal - 1.34)),
    clear: below(2.3 * Math.log(average((signal) => signal) / 2.8)),
  };
}
