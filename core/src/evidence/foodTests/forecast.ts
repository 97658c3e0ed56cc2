import type { FoodTest } from '../../diary/records/foodTest';
import { narrow, type DiarySlice } from '../../diary/slice';
import type { Job } from '../../job';
import { seededRandom } from '../../random';
import { addDays, dayCount, lastDays, type Day, type DayRange } from '../../time/day';
import { sumOf } from '../stats/vectors';
import { studyOf } from '../study';
import { hasSigns } from './attendance';
import { drawPlan } from './design';
import { plannedRange } from './plan';
import { trialOf } from './trial';

/** Fewer logged days say too little about how someone's days vary. */
export const DAYS_TO_FORECAST = 10;

/** What is left of a reaction when one day in seven goes against the plan. */
const USUALLY_KEPT = 0.7;

/** How well one period shows each possible reaction in this person, given how they vary and how much they log. */
export type Sensitivity = { chance: number; perPeriod: number; isInTime: boolean }[];

/** Shares from 0 to 1. */
export interface Chances {
  /** That a food with a reaction large enough to matter is found to have one. */
  confirm: number;
  /** That an innocent food is cleared. */
  clear: number;
}

export const forecastRange = (today: Day): DayRange => lastDays(56, addDays(today, -1));

/** Lays a plan over the recent diary, to see how much it could have shown. Null with too little diary. */
export function* sensitivityOf(
  history: DiarySlice,
  { chipId, delayHours }: Pick<FoodTest, 'chipId' | 'delayHours'>,
): Job<Sensitivity | null> {
  const logged = studyOf(history).days.filter(hasSigns);
  const from = logged[0]?.day;
  if (!from || logged.length < DAYS_TO_FORECAST) return null;
  const plan = drawPlan(delayHours, dayCount({ from, to: history.range.to }), from, seededRandom(1).unit);
  const { exposures, symptoms, food } = yield* trialOf({ ...plan, chipId }, narrow(history, plannedRange(plan)));
  const latestPeak = Math.max(food.usualHours[1], delayHours);
  return exposures.flatMap((exposure) =>
    symptoms.hypotheses.map(({ chance, shifts: { places, values }, strength, scatter }) => {
      const information = sumOf(places.map((sign, i) => (values[i] ?? 0) ** 2 * (exposure.information[sign] ?? 0)));
      return {
        chance: exposure.chance * chance,
        perPeriod: (strength.usual ** 2 * information) / Math.max(1, scatter) / plan.order.length,
        isInTime: exposure.delay.peak <= latestPeak,
      };
    }),
  );
}

/** An S-curve close to the normal distribution's. */
const below = (z: number) => 1 / (1 + Math.exp(-1.7 * z));

/** The constants of both curves are fitted to simulated tests, and bench/foodTest/accuracy.ts checks them on others. */
export function chancesOf(sensitivity: Sensitivity, periods: number): Chances {
  const average = (among: Sensitivity, of: (signal: number) => number) =>
    sumOf(among.map(({ chance, perPeriod }) => chance * of(USUALLY_KEPT * Math.sqrt(perPeriod * periods)))) /
    (sumOf(among.map(({ chance }) => chance)) || 1);
  // A slow reaction meets more entries, so counting on one would promise too much for a quick food such as coffee.
  const inTime = sensitivity.filter(({ isInTime }) => isInTime);
  return {
    confirm: average(inTime, (signal) => below(0.75 * signal - 2)),
    clear: below(1.9 * Math.log(average(sensitivity, (signal) => signal) / 3.5)),
  };
}
