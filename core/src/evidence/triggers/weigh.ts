import { add, dot, zeros, type Vector } from '../stats/vectors';
import { STRENGTHS } from './reactions';

/** A reaction, with a shift for each of this diary's outcomes. */
export interface Hypothesis {
  chance: number;
  shifts: number[];
  /** See bouts.ts. */
  boutFactor: number;
}

/** What the diary says of one exposure, for each outcome. */
export interface Signal {
  /** How far the unexplained symptoms lean towards the exposure. */
  lean: number[];
  /** How far they would lean if the exposure shifted the outcome by 1. */
  information: number[];
}

export interface Weighed {
  /** The logarithm of how many times more probable the diary is with some reaction than with none. */
  logFactor: number;
  /** The average shift of each outcome, if there is a reaction. */
  shifts: Vector;
}

/** Tries every reaction at every strength, and averages over them: a Bayes factor. */
export function weigh({ lean, information }: Signal, hypotheses: Hypothesis[], strengths = STRENGTHS): Weighed {
  const logs = hypotheses.map(({ chance, shifts, boutFactor }) => {
    const seen = dot(shifts, lean) / boutFactor;
    let expected = 0;
    for (let i = 0; i < shifts.length; i++) expected += ((shifts[i] ?? 0) ** 2 * (information[i] ?? 0)) / boutFactor;
    const prior = Math.log(chance / strengths.length);
    return strengths.map((strength) => prior + strength * seen - (strength * strength * expected) / 2);
  });
  const top = Math.max(...logs.map((row) => Math.max(...row)));
  const shifts = zeros(lean.length);
  let total = 0;
  hypotheses.forEach((hypothesis, h) => {
    let size = 0;
    for (let s = 0; s < strengths.length; s++) {
      const weight = Math.exp((logs[h]?.[s] ?? 0) - top);
      total += weight;
      size += weight * (strengths[s] ?? 0);
    }
    add(shifts, hypothesis.shifts, size);
  });
  return { logFactor: top + Math.log(total), shifts: shifts.map((shift) => shift / total) };
}

/** The logarithm of the sum of numbers that are given as logarithms, and may be too large to hold. */
export function logSum(logs: number[]): number {
  const top = Math.max(...logs);
  return top + Math.log(logs.reduce((sum, log) => sum + Math.exp(log - top), 0));
}
