import type { Factored } from './cholesky';
import { dot, zeros, type Vector } from './vectors';

/** A level that wanders from day to day and is drawn back to zero: a first-order autoregression. */
export interface Drift {
  /** How far it strays, as a standard deviation. */
  size: number;
  /** How much of today's level is left tomorrow, from 0 up to 1. */
  memory: number;
}

export interface FactoredDrift extends Factored {
  /** The log likelihood of this drift against none, given each day's sum of weighted residuals. */
  support(sums: Vector): number;
  /** How uncertain each day's level remains. */
  variances(): Vector;
}

/**
 * Factors the precision matrix of the daily levels, given the weight of each day's data.
 * Each day is tied only to its neighbours, so the work grows with the days and not with their cube.
 */
export function factorDrift({ size, memory }: Drift, weights: Vector): FactoredDrift {
  const days = weights.length;
  const stiffness = 1 / (size ** 2 * (1 - memory ** 2));
  const diagonal = zeros(days);
  const below = zeros(days);
  let logDeterminant = 0;
  for (let day = 0, link = 0; day < days; day++) {
    const neighbours = Number(day > 0) + Number(day < days - 1);
    const pivot = Math.sqrt((weights[day] ?? 0) + stiffness * (1 + (neighbours - 1) * memory ** 2) - link * link);
    diagonal[day] = pivot;
    link = below[day] = (-memory * stiffness) / pivot;
    logDeterminant += 2 * Math.log(pivot);
  }

  function forward(vector: Vector): Vector {
    const solved = zeros(days);
    for (let day = 0, carried = 0; day < days; day++)
      carried = (below[day] ?? 0) * (solved[day] = ((vector[day] ?? 0) - carried) / (diagonal[day] ?? 1));
    return solved;
  }

  return {
    forward,
    backward(vector) {
      const solved = zeros(days);
      for (let day = days - 1, next = 0; day >= 0; day--)
        next = solved[day] = ((vector[day] ?? 0) - (below[day] ?? 0) * next) / (diagonal[day] ?? 1);
      return solved;
    },
    support(sums) {
      const explained = forward(sums);
      const withoutData = days * Math.log(stiffness) + Math.log(1 - memory ** 2);
      return (dot(explained, explained) + withoutData - logDeterminant) / 2;
    },
    variances() {
      const variances = zeros(days);
      for (let day = days - 1, next = 0; day >= 0; day--)
        next = variances[day] = (1 + (below[day] ?? 0) ** 2 * next) / (diagonal[day] ?? 1) ** 2;
      return variances;
    },
  };
}

const SIZES = [0.12, 0.2, 0.32, 0.5, 0.75, 1.1, 1.6];
const MEMORIES = [0.3, 0.6, 0.8, 0.93];

const USUAL: Drift = { size: 0.4, memory: 0.75 };

/** The drift that fits best. With little data it stays near the usual. */
export function chooseDrift(weights: Vector, sums: Vector): Drift {
  let best = { drift: USUAL, support: -Infinity };
  for (const size of SIZES) {
    for (const memory of MEMORIES) {
      const surprise = (Math.log(size / USUAL.size) / 0.6) ** 2 + ((memory - USUAL.memory) / 0.25) ** 2;
      const support = factorDrift({ size, memory }, weights).support(sums) - surprise / 2;
      if (support > best.support) best = { drift: { size, memory }, support };
    }
  }
  return best.drift;
}
