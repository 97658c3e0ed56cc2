import type { FoodTest } from '../../diary/records/foodTest';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { dayNumber } from '../../time/day';
import { circumstancesOf } from '../circumstances';
import type { Sides } from '../counts/link';
import type { When } from '../counts/observations';
import { baselinesOf, type Baseline } from '../model/baseline';
import { exposuresOf, symptomsOf, type Exposure, type Suspect, type Symptoms } from '../model/claim';
import type { Series } from '../model/series';
import { readSigns } from '../signs/read';
import { hasClockTimes, studyOf, type Study } from '../study';
import { usualHoursOf } from '../usualHours';
import { cycleDays, portionHours, type Plan } from './plan';

/** A plan laid over a diary, in the model's terms. Only the last three fields know which order was drawn. */
export interface Trial {
  study: Study;
  signs: Series[];
  baselines: Baseline[];
  symptoms: Symptoms;
  /** For each period, when the food is eaten in it, or would be. */
  portions: When[][];
  sides: Sides;
  food: Suspect;
  exposures: Exposure[];
}

export const intakesAt = (portions: When[]): Suspect['intakes'] => portions.map(({ time }) => ({ time, amount: 1 }));

/** Takes the slice of the plan's own days. What was logged of the food is not read: the plan stands for it. */
export function* trialOf(plan: Plan & Pick<FoodTest, 'chipId'>, slice: DiarySlice): Job<Trial> {
  const study = { ...studyOf(slice), isPlanned: true };
  const signs = yield* stage(0, 0.2, readSigns(study));
  const baselines = yield* stage(0.2, 0.5, baselinesOf(signs, circumstancesOf(study)));
  const symptoms = yield* stage(0.5, 0.6, symptomsOf(baselines)([]));
  const portions = [...plan.order].map((_, period) =>
    Array.from({ length: plan.periodDays }, (_, day) =>
      portionsOfDay(study, dayNumber(plan.startDay) - study.firstDay + period * cycleDays(plan) + day),
    ).flat(),
  );
  const onSide = (letter: string) => portions.filter((_, period) => plan.order[period] === letter).flat();
  const sides = { meals: onSide('F'), controls: onSide('N'), hasClockTimes: hasClockTimes(study) };
  const food = {
    intakes: intakesAt(sides.meals),
    usualHours: usualHoursOf(plan.chipId, plan.delayHours),
    isRecalled: false,
  };
  const exposures = yield* stage(0.6, 1, exposuresOf(food, baselines));
  return { study, signs, baselines, symptoms, portions, sides, food, exposures };
}

function portionsOfDay({ days, slice }: Study, day: number): When[] {
  const { dayStartHour } = slice.settings;
  const nearest = Math.max(0, Math.min(days.length - 1, day));
  const midnight = (days[nearest]?.start ?? 0) + 24 * (day - nearest) - dayStartHour;
  return portionHours(dayStartHour).map((hour) => ({ time: midnight + hour, day }));
}
