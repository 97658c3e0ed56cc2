import type { Regression } from '../stats/regression';
import { addAt, dot, zeros, type Vector } from '../stats/vectors';
import type { Outcome } from './outcomes';

const BOUT_HOURS = 8;

/**
 * Symptoms come in bouts: three loose, painful stools in one morning are not six separate pieces of evidence.
 * For each reaction (a shift for each outcome), this gives how many times more the unexplained symptoms vary
 * between stretches of 8 hours than the model expects. Evidence is divided by it. It is never below 1.
 */
export function boutFactors(
  fits: { outcome: Outcome; regression: Regression; residuals: Vector }[],
  reactions: number[][],
  dayCount: number,
): number[] {
  const perDay = 24 / BOUT_HOURS;
  const sums = fits.map(({ outcome, regression: { adjustment }, residuals }) => {
    const [seen, weights] = [zeros(dayCount * perDay), zeros(dayCount * perDay)];
    outcome.timeline.points.forEach(({ day, clockHour }, row) => {
      // The stretches start at 4:00, 12:00 and 20:00, so that a morning is not cut in two.
      const stretch = day * perDay + Math.floor(((clockHour + 20) % 24) / BOUT_HOURS);
      addAt(seen, stretch, residuals[row] ?? 0);
      addAt(weights, stretch, adjustment.weights[row] ?? 0);
    });
    const uncertain = adjustment.dayVariances();
    const expected = weights.reduce(
      (sum, weight, stretch) => sum + weight - weight ** 2 * (uncertain[Math.floor(stretch / perDay)] ?? 0),
      0,
    );
    return { seen, expected };
  });
  const together = sums.map((a) => sums.map((b) => dot(a.seen, b.seen)));
  return reactions.map((shifts) => {
    const seen = dot(
      shifts,
      together.map((row) => dot(row, shifts)),
    );
    const expected = sums.reduce((sum, outcome, i) => sum + outcome.expected * (shifts[i] ?? 0) ** 2, 0);
    return Math.max(1, seen / expected || 1);
  });
}
