import type { Job } from '../../job';
import { addAt, dot, zeros, type Vector } from '../stats/vectors';
import type { Baseline } from './baseline';
import { REACTIONS } from './reactions';
import type { Hypothesis } from './weigh';

const BOUT_HOURS = 8;
const PER_DAY = 24 / BOUT_HOURS;

/** Bouts that straddle two stretches are half missed, and chance runs of them are commoner than a bell curve allows. */
const CAUTION = 1.4;

/**
 * Symptoms come in bouts: three loose, painful stools in one morning are not six separate pieces of evidence.
 * So each reaction gets a factor by which its evidence is divided: how many times more its unexplained symptoms
 * vary between stretches of 8 hours than the model expects. It is never below 1.
 */
export function* hypothesesFor(baselines: Baseline[], unexplained: Vector[]): Job<Hypothesis[]> {
  const stretches: ReturnType<typeof byStretch>[] = [];
  for (const [outcome, baseline] of baselines.entries()) {
    stretches.push(byStretch(baseline, unexplained[outcome] as Vector));
    yield outcome / baselines.length;
  }
  const together = stretches.map((a) => stretches.map((b) => dot(a.sums, b.sums)));
  return REACTIONS.map((reaction) => {
    const shifts = baselines.map(({ outcome }) => reaction.shifts[outcome.name] ?? 0);
    const seen = together.reduce((sum, row, i) => sum + (shifts[i] ?? 0) * dot(row, shifts), 0);
    const expected = stretches.reduce((sum, outcome, i) => sum + outcome.expected * (shifts[i] ?? 0) ** 2, 0);
    return { chance: reaction.chance, shifts, boutFactor: expected > 0 ? Math.max(1, seen / expected) ** CAUTION : 1 };
  });
}

function byStretch({ outcome, adjustment }: Baseline, unexplained: Vector) {
  const uncertain = adjustment.dayVariances();
  const [sums, weights] = [zeros(uncertain.length * PER_DAY), zeros(uncertain.length * PER_DAY)];
  outcome.timeline.points.forEach(({ day, clockHour }, row) => {
    // The stretches start at 4:00, 12:00 and 20:00, so that a morning is not cut in two.
    const stretch = day * PER_DAY + Math.floor(((clockHour + 20) % 24) / BOUT_HOURS);
    addAt(sums, stretch, unexplained[row] ?? 0);
    addAt(weights, stretch, adjustment.weights[row] ?? 0);
  });
  // The drift has taken up part of each stretch already.
  const expected = weights.reduce(
    (sum, weight, stretch) => sum + weight - weight ** 2 * (uncertain[Math.floor(stretch / PER_DAY)] ?? 0),
    0,
  );
  return { sums, expected };
}
