import type { Outcome } from '../../diary/records/foodTest';
import { cycleDays, portionHours, type Shape } from './plan';
import type { Sign } from './readings';

export type Pattern = Exclude<Outcome, 'any'>;

/**
 * The ways in which a food can upset a gut. Each gives the change in every sign, in the units of its readings, at the
 * height of a reaction that is large enough to matter.
 */
export const CHANGES: Record<Pattern, Record<Sign, number>> = {
  loose: { form: 1, stools: 0.3, pain: 0.7, urgency: 0.3, gas: 0.3, gasStrength: 0.2, dayPain: 1, bloating: 0.3 },
  gassy: { form: 0.3, stools: 0.1, pain: 0.7, urgency: 0.1, gas: 0.7, gasStrength: 0.5, dayPain: 1, bloating: 0.8 },
  hard: { form: -1, stools: -0.3, pain: 0.7, urgency: 0, gas: 0.3, gasStrength: 0.2, dayPain: 1, bloating: 0.6 },
};

/** When a reaction may peak, as shares of the food's delay. */
export const PEAK_SHARES = [0.2, 0.4, 0.7, 1.1];

const USUAL_WEIGHTS: Record<Pattern, number> = { loose: 0.5, gassy: 0.3, hard: 0.2 };

/** The rest is kept for the others, since people are often wrong about what a food does. */
const NAMED_WEIGHT = 0.7;

/** How much one pattern at one delay counts. The weights add up to 1. */
export function weightOf(pattern: Pattern, outcome: Outcome): number {
  const usual = USUAL_WEIGHTS[pattern];
  const weight = outcome === 'any' ? usual : (1 - NAMED_WEIGHT) * usual + (pattern === outcome ? NAMED_WEIGHT : 0);
  return weight / PEAK_SHARES.length;
}

/** A second portion adds less than the first. */
const STRONGEST = 1.5;

/** A bump that is as wide before its peak as after, on a scale of doubling times. */
const response = (hours: number, peak: number) => (hours > 0 ? Math.exp(-(Math.log(hours / peak) ** 2)) : 0);

/** The strength of a reaction to one period with the food, for each hour from that period's first midnight. */
export function reactionCurve(shape: Shape, peak: number, dayStartHour: number): number[] {
  const portions = Array.from({ length: shape.periodDays }, (_, day) =>
    portionHours(dayStartHour).map((hour) => day * 24 + hour),
  ).flat();
  const curve = Array.from({ length: Math.ceil(Math.max(...portions) + 5 * peak) }, (_, hour) =>
    Math.min(
      STRONGEST,
      portions.reduce((strength, at) => strength + response(hour + 0.5 - at, peak), 0),
    ),
  );
  // A slow reaction runs into that of the next period, and the two together are no stronger than the strongest.
  const overlap = Math.max(...curve.map((strength, hour) => strength + (curve[hour + 24 * cycleDays(shape)] ?? 0)));
  return curve.map((strength) => strength * Math.min(1, STRONGEST / overlap));
}
