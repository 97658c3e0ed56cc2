import { stage, type Job } from '../../job';
import { adjustFor, sumByDay, type Adjustment, type Design } from './adjustment';
import { chooseDrift } from './drift';
import type { Scale } from './scales';
import { add, dot, zeros, type Vector } from './vectors';

export interface Problem {
  design: Design;
  scale: Scale;
  /** How large the drift is for most people. */
  usualDrift: number;
}

/** Counts or grades, restated as a weighted straight-line problem that is accurate near the fit. */
export interface Regression {
  adjustment: Adjustment;
  /** The observations, on the scale of the hidden levels. */
  target: Vector;
}

/** A full step from far off can overshoot wildly, as on a day with twenty times the usual count. */
const LONGEST_STEP = 1.5;

/** Fits the covariates and the drift by reweighted least squares (penalised quasi-likelihood). */
export function* regress({ design, scale, usualDrift }: Problem, rounds = 3): Job<Regression> {
  const levels = zeros(design.rows.length);
  /** The part of the levels that the covariates give. */
  let steady = zeros(levels.length);
  let { plausible } = design;
  let drift = { size: usualDrift, memory: 0.8 };

  for (let round = 1; ; round++) {
    const { pulls, weights } = scale(levels, drift.size ** 2 + varianceOf(steady));
    const target = levels.map((level, row) => level + (pulls[row] ?? 0) / (weights[row] ?? 1));
    const [early, middle, late] = [(round - 0.8) / rounds, (round - 0.6) / rounds, (round - 0.2) / rounds];
    yield early;

    if (round > 1) {
      const unexplained = weights.map((weight, row) => weight * ((target[row] ?? 0) - (steady[row] ?? 0)));
      const choice = chooseDrift(sumByDay(design, weights), sumByDay(design, unexplained), usualDrift);
      drift = yield* stage(early, middle, choice);
    }
    const adjustment = yield* stage(middle, late, adjustFor({ ...design, plausible }, weights, drift));
    if (round >= rounds) return { adjustment, target };
    yield late;

    const fit = adjustment.fit(target);
    steady = fit.steady;
    // An effect larger than was thought plausible is given room, or its remainder would land on something else.
    plausible = plausible.map((size, i) => {
      const found = Math.abs(fit.coefficients[i] ?? 0);
      return found > 1.8 * size ? 3 * found : size;
    });
    add(
      levels,
      levels.map((level, row) => Math.min(LONGEST_STEP, Math.max(-LONGEST_STEP, (fit.fitted[row] ?? 0) - level))),
    );
  }
}

/** What is left when `effect` and all that the regression allows for are taken away, times each row's weight. */
export function residuals({ adjustment, target }: Regression, effect: Vector): Vector {
  const left = target.slice();
  add(left, effect, -1);
  const { fitted } = adjustment.fit(left);
  const { weights } = adjustment;
  for (let row = 0; row < left.length; row++) left[row] = ((left[row] ?? 0) - (fitted[row] ?? 0)) * (weights[row] ?? 0);
  return left;
}

const varianceOf = (values: Vector) =>
  dot(values, values) / values.length - (values.reduce((sum, value) => sum + value, 0) / values.length) ** 2;
