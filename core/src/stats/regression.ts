import type { Job } from '../job';
import { adjustFor, sumByDay, type Adjustment, type Design } from './adjustment';
import { chooseDrift, type Drift } from './drift';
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
  drift: Drift;
  /** The observations, on the scale of the hidden levels. */
  target: Vector;
  /** The fitted levels, and their part that is not drift. Neither includes the known effect. */
  fitted: Vector;
  steady: Vector;
}

/** A full step from far off can overshoot wildly, as on a day with twenty times the usual count. */
const LONGEST_STEP = 1.5;

/**
 * Fits covariates and drift by reweighted least squares (penalised quasi-likelihood), on top of a `known` effect.
 * Given an earlier fit, it carries on from there.
 */
export function* regress(problem: Problem, known: Vector, rounds: number, earlier?: Regression): Job<Regression> {
  const { design, scale, usualDrift } = problem;
  let fit = earlier;
  let levels = zeros(known.length);
  if (earlier) add(levels, earlier.fitted);

  for (let round = 1; ; round++) {
    const steady = known.slice();
    if (fit) add(steady, fit.steady);
    const spread = (fit?.drift.size ?? usualDrift) ** 2 + varianceOf(steady);
    const whole = levels.slice();
    add(whole, known);
    const { pulls, weights } = scale(whole, spread);
    const target = whole.map((level, row) => level + (pulls[row] ?? 0) / (weights[row] ?? 1));
    yield (round - 0.7) / rounds;

    const unexplained = weights.map((weight, row) => weight * ((target[row] ?? 0) - (steady[row] ?? 0)));
    const drift = fit
      ? chooseDrift(sumByDay(design, weights), sumByDay(design, unexplained), usualDrift)
      : { size: usualDrift, memory: 0.8 };
    yield (round - 0.5) / rounds;
    const adjustment = adjustFor(design, weights, drift);
    yield (round - 0.2) / rounds;
    fit = { adjustment, drift, target, ...adjustment.fit(target.map((value, row) => value - (known[row] ?? 0))) };
    if (round >= rounds) return fit;

    const { fitted } = fit;
    levels = levels.map((level, row) =>
      Math.min(level + LONGEST_STEP, Math.max(level - LONGEST_STEP, fitted[row] ?? 0)),
    );
  }
}

/** What is left when `effect` and all that the regression allows for are taken away, times each row's weight. */
export function residuals({ adjustment, target }: Regression, effect: Vector): Vector {
  const left = target.slice();
  add(left, effect, -1);
  add(left, adjustment.fit(left).fitted, -1);
  return left.map((value, row) => value * (adjustment.weights[row] ?? 0));
}

const varianceOf = (values: Vector) =>
  dot(values, values) / values.length - (values.reduce((sum, value) => sum + value, 0) / values.length) ** 2;
