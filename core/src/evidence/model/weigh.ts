import { addSparse, zeros, type Vector } from '../stats/vectors';
import type { Reaction } from './reactions';

/** A reaction, and how this person's chance symptoms would pass for it: see bouts.ts. */
export interface Hypothesis extends Reaction {
  /** How many times more they vary than the baselines expect. */
  scatter: number;
  /** The size of an outburst, as far as they come in rare outbursts and not in a bell curve. */
  jump: number;
  /** How many independent spells of some hours they were seen in. */
  spells: number;
}

/** What the diary says of one food at one delay. */
export interface Signal {
  /** For each sign, how far its unexplained readings lean towards the food. */
  lean: ArrayLike<number>;
  /** How far they would lean if the food shifted the sign by 1. */
  information: ArrayLike<number>;
  /** Near 1 for a rare food, which one outburst could convict, and 0 for one that is acting half of the time. */
  skew: number;
}

/** Chance runs of bouts are commoner than their scatter alone suggests. */
const CAUTION = 1.3;

/** Scatter a little under 1 is luck. Under this, a sign goes like clockwork. */
const CLOCKWORK = 0.45;

/** What a food explains was never chance, so evidence is divided only by the scatter that it leaves. */
function divisorFor(scatter: number, explained: number): number {
  const left = scatter - explained;
  if (left > 1) return left ** CAUTION;
  // Clockwork counts for up to three times more, as far as it is the food that keeps the time.
  return Math.min(1, Math.max(1 / 3, left / CLOCKWORK, 1 - 2 * explained));
}

/** One dreadful day proves little: outbursts have the long tail of a count, which leaves this share (Bennett 1962). */
const shareLeftBy = (tail: number) => (tail > 0.01 ? (2 * ((1 + tail) * Math.log1p(tail) - tail)) / tail ** 2 : 1);

/** How much of the evidence for a reaction to believe, where a bell curve of the expected width would believe 1. */
function credence(seen: number, expected: number, skew: number, { scatter, jump, spells }: Hypothesis): number {
  if (seen <= 0 || expected <= 0) return 1 / divisorFor(scatter, 0);
  const tail = (skew * jump * seen) / expected;
  const explained = (shareLeftBy(tail / Math.max(1, scatter)) * seen * seen) / expected / spells;
  const divisor = divisorFor(scatter, explained);
  return shareLeftBy(tail / divisor) / divisor;
}

/** For one reaction: the logarithm of its chance times its Bayes factor, and its most probable strength. */
function fit({ lean, information, skew }: Signal, hypothesis: Hypothesis) {
  const { places, values } = hypothesis.shifts;
  let seen = 0;
  let expected = 0;
  for (let i = places.length; i--;) {
    const shift = values[i] as number;
    seen += shift * (lean[places[i] as number] as number);
    expected += shift * shift * (information[places[i] as number] as number);
  }
  const believed = credence(seen, expected, skew, hypothesis);
  const { usual, range } = hypothesis.strength;
  const before = 1 / range ** 2;
  const after = before + believed * expected;
  const strength = Math.max(0, (usual * before + believed * seen) / after);
  const log = (strength ** 2 * after - usual ** 2 * before + Math.log((hypothesis.chance ** 2 * before) / after)) / 2;
  return { log, strength };
}

/** The logarithm of how many times more probable the diary is with some reaction than with none: a Bayes factor. */
export const weigh = (signal: Signal, hypotheses: Hypothesis[]): number =>
  logSum(hypotheses.map((hypothesis) => fit(signal, hypothesis).log));

/** The average shift of each sign, if there is a reaction. */
export function shiftsOf(signal: Signal, hypotheses: Hypothesis[]): Vector {
  const total = weigh(signal, hypotheses);
  const shifts = zeros(signal.lean.length);
  for (const hypothesis of hypotheses) {
    const { log, strength } = fit(signal, hypothesis);
    addSparse(shifts, hypothesis.shifts, strength * Math.exp(log - total));
  }
  return shifts;
}

/** The logarithm of the sum of numbers that are given as logarithms, and may be too large to hold. */
export function logSum(logs: number[]): number {
  const top = Math.max(...logs);
  return top + Math.log(logs.reduce((sum, log) => sum + Math.exp(log - top), 0));
}
