import { errorFunction, inverseErrorFunction } from 'simple-statistics';
import { zeros, type Vector } from './vectors';

/** What each observation says of its hidden level: the slope and the curvature of its log likelihood. */
export interface Pulls {
  /** Which way it pulls the level, and how hard. */
  pulls: Vector;
  /** How much it knows. */
  weights: Vector;
}

/** Ties observations to hidden levels. `spread` is the variance of the levels themselves. */
export type Scale = (levels: Vector, spread: number) => Pulls;

/** Counts of events (Poisson). A level of 0 expects `usual`, and each unit multiplies that by e. */
export const countScale =
  (counts: readonly number[], usual: readonly number[]): Scale =>
  (levels) => {
    const weights = levels.map((level, row) => (usual[row] ?? 0) * Math.exp(level));
    return { weights, pulls: weights.map((expected, row) => (counts[row] ?? 0) - expected) };
  };

/** In standard deviations: as good as infinite, yet safe to multiply. */
const FAR = 40;
const density = (z: number) => Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
const shareBelow = (z: number) => (1 + errorFunction(z / Math.SQRT2)) / 2;
const quantile = (share: number) =>
  share <= 0 ? -FAR : share >= 1 ? FAR : Math.SQRT2 * inverseErrorFunction(2 * share - 1);

/**
 * Ordered grades, yes-or-no included (ordered probit): the level plus noise of size 1 falls between two cuts.
 * The cuts follow this person's own shares, so a type 7 among sixes counts as much as a 5 among fours.
 */
export function gradeScale(grades: readonly number[]): Scale {
  const cut = (test: (grade: number) => boolean) => quantile(grades.filter(test).length / grades.length);
  const cuts = new Map(
    [...new Set(grades)].map((grade) => [grade, [cut((other) => other < grade), cut((other) => other <= grade)]]),
  );
  return (levels, spread) => {
    const stretch = Math.sqrt(1 + spread);
    const [pulls, weights] = [zeros(grades.length), zeros(grades.length)];
    grades.forEach((grade, row) => {
      const level = levels[row] ?? 0;
      const [lowCut = -FAR, highCut = FAR] = cuts.get(grade) ?? [];
      // Kept within reach of the error function, which loses its digits in the far tails.
      const low = Math.min(4, lowCut * stretch - level);
      const high = Math.max(-4, highCut * stretch - level);
      const chance = shareBelow(high) - shareBelow(low);
      const pull = (pulls[row] = (density(low) - density(high)) / chance);
      weights[row] = Math.min(1, Math.max(1e-4, pull ** 2 + (high * density(high) - low * density(low)) / chance));
    });
    return { pulls, weights };
  };
}
