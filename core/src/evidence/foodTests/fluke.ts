import type { Outcome } from '../../diary/records/foodTest';
import type { Job } from '../../job';
import { seededRandom } from '../../random';
import { leanOf, loadsOf, type Exposure } from '../model/claim';
import type { Series } from '../model/series';
import type { Change } from '../signs/signs';
import { add, dotSparse, sumOf, zeros } from '../stats/vectors';
import { BLOCK_PERIODS, drawSides } from './design';
import { intakesAt, type Trial } from './trial';

interface Move {
  series: Series;
  change: Change;
}

/** One reaction at one delay, period by period. It owes nothing to the order drawn. */
export interface Pattern {
  exposure: Exposure;
  /** Where it is one sign's alone. */
  alone: Move | undefined;
  weight: number;
  /** How much the hours after each period look like it, against the rest of its block. Their squares add up to 1. */
  scores: number[];
}

/** A reaction counts this many times more if it brings a change that was named beforehand, by at least this shift. */
const [NAMED, MAIN_SHIFT] = [6, 0.6];
const CHANGES_NAMED: Record<Outcome, Change[]> = {
  any: [],
  loose: ['looser', 'moreStools', 'urgency'],
  gassy: ['moreGas', 'strongGas', 'strongerGas', 'bloating', 'felt:bloating', 'worse:bloating'],
  hard: ['harder', 'fewerStools', 'noStool'],
};

export function* patternsOf(
  { baselines, symptoms, portions, food, exposures }: Trial,
  outcome: Outcome,
): Job<Pattern[]> {
  const reactions = symptoms.hypotheses.map(({ shifts, chance }) => {
    const moves = shifts.places.flatMap((sign, i): Move[] => {
      const [series, shift = 0] = [baselines[sign]?.series, shifts.values[i]];
      const change = shift > 0 ? series?.sign.rise : series?.sign.fall;
      return series && change && Math.abs(shift) >= MAIN_SHIFT ? [{ series, change }] : [];
    });
    const isNamed = moves.some(({ change }) => CHANGES_NAMED[outcome].includes(change));
    return { shifts, weight: chance * (isNamed ? NAMED : 1), alone: shifts.places.length === 1 ? moves[0] : undefined };
  });
  const patterns: Pattern[] = [];
  for (const [index, exposure] of exposures.entries()) {
    yield index / exposures.length;
    const leans = portions.map((times) =>
      Float64Array.from(leanOf(loadsOf({ ...food, intakes: intakesAt(times) }, exposure.delay, baselines), symptoms)),
    );
    for (const { shifts, weight, alone } of reactions) {
      const scores = withinBlocks(leans.map((lean) => dotSparse(shifts, lean)));
      const size = Math.hypot(...scores);
      // Where more was observed, a true reaction shows more often.
      const counts = exposure.chance * weight * size;
      if (size > 1e-9) patterns.push({ exposure, alone, weight: counts, scores: scores.map((score) => score / size) });
    }
  }
  return patterns;
}

function withinBlocks(scores: number[]): number[] {
  return scores.map((score, period) => {
    const start = period - (period % BLOCK_PERIODS);
    const block = scores.slice(start, start + BLOCK_PERIODS);
    return score - sumOf(block) / block.length;
  });
}

/** Returns the way to correlate a pattern with an order: from -1 to 1, which follows it exactly. */
export function correlationWith(sides: readonly number[]): (pattern: Pattern) => number {
  const withFood = sides.flatMap((side, period) => (side > 0 ? period : []));
  const scale = 2 / Math.sqrt(sides.length);
  return ({ scores }) => {
    // The scores add up to 0, so one side's are enough.
    let sum = 0;
    for (let i = withFood.length; i--;) sum += scores[withFood[i] as number] as number;
    return sum * scale;
  };
}

/** How well each pattern fits an order. One that follows it exactly outweighs any number that do not. */
function fitsOf(patterns: Pattern[], sides: readonly number[]): number[] {
  const correlation = correlationWith(sides);
  const sharpness = 0.8 * Math.sqrt(sides.length);
  return patterns.map((pattern) => {
    const r = correlation(pattern);
    return r > 0 ? pattern.weight * ((1.001 + r) / (1.001 - r)) ** sharpness : 0;
  });
}

export function bestFit(patterns: Pattern[], sides: readonly number[]): Pattern | undefined {
  const fits = fitsOf(patterns, sides);
  return patterns[fits.indexOf(Math.max(...fits))];
}

/** Other orders that the real one is compared with, unless so many fit as well that the answer is plain sooner. */
const [REDRAWS, PLENTY] = [999, 50];

/**
 * The share of the orders that could have been drawn which fit the symptoms at least as well as the real one.
 * If the food does nothing, the real order is one among equals, so this p-value holds whatever else the gut was doing.
 */
export function* chanceOfFluke(patterns: Pattern[], sides: readonly number[]): Job<number> {
  // Rounding must not break a tie against the food.
  const real = sumOf(fitsOf(patterns, sides)) * (1 - 1e-9);
  // A fixed seed, so that every device reaches the same verdict.
  const { unit } = seededRandom(1);
  let [asGood, orders] = [1, 1];
  for (; orders <= REDRAWS && asGood <= PLENTY; orders++) {
    if (orders % 50 === 0) yield orders / REDRAWS;
    if (sumOf(fitsOf(patterns, drawSides(sides.length, unit))) >= real) asGood++;
  }
  return asGood / orders;
}

/** For each period, how much what followed it looks like these patterns. */
export function levelsOf(patterns: Pattern[], periods: number): number[] {
  const levels = zeros(periods);
  for (const { scores, weight } of patterns) add(levels, scores, weight);
  return [...levels];
}
