import type { Outcome } from '../../diary/records/foodTest';
import type { Job } from '../../job';
import { seededRandom } from '../../random';
import { dot } from '../stats/vectors';
import type { Contrast } from './contrasts';
import { BLOCK_PERIODS, drawSides } from './design';
import { weightOf } from './reactions';

/** Other orders that the real one is compared with. */
const REDRAWS = 1999;

/** How sharply the reaction that fits best outweighs the rest. */
const SHARPNESS = 2;

/** Each score less its block's mean, scaled so that their squares add up to the variance over redrawn orders. */
export function withinBlocks(scores: readonly number[]): number[] {
  return scores.map((score, period) => {
    const start = period - (period % BLOCK_PERIODS);
    const block = scores.slice(start, start + BLOCK_PERIODS);
    const mean = block.reduce((total, each) => total + each) / block.length;
    return (score - mean) * Math.sqrt(block.length / (block.length - 1));
  });
}

const spreadOf = ({ scores }: Contrast) => Math.hypot(...withinBlocks(scores));

/** Gives, for any order, how well each reaction then fits the symptoms. */
function fitter(contrasts: readonly Contrast[], outcome: Outcome): (sides: readonly number[]) => number[] {
  const terms = contrasts.map((contrast) => ({
    scores: contrast.scores,
    weight: weightOf(contrast.pattern, outcome),
    scale: SHARPNESS / (spreadOf(contrast) || 1),
  }));
  return (sides) => terms.map(({ scores, weight, scale }) => weight * Math.exp(scale * dot(scores, sides)));
}

export function bestFit(contrasts: readonly Contrast[], outcome: Outcome, sides: readonly number[]): Contrast {
  const fits = fitter(contrasts, outcome)(sides);
  const best = fits.indexOf(Math.max(...fits));
  return contrasts.reduce((found, contrast, index) => (index === best ? contrast : found));
}

/**
 * The share of the orders that could have been drawn which fit the symptoms at least as well as the real one.
 * If the food does nothing, the real order is one among equals, so this p-value holds whatever else the gut was doing.
 */
export function* chanceOfFluke(
  contrasts: readonly Contrast[],
  outcome: Outcome,
  sides: readonly number[],
): Job<number> {
  const fits = fitter(contrasts, outcome);
  const fit = (order: readonly number[]) => fits(order).reduce((total, each) => total + each);
  // Rounding must not break a tie against the food.
  const real = fit(sides) * (1 - 1e-9);
  // A fixed seed, so that every device reaches the same verdict.
  const { unit } = seededRandom(1);
  let asGood = 1;
  for (let draw = 1; draw <= REDRAWS; draw++) {
    if (draw % 50 === 0) yield draw / REDRAWS;
    if (fit(drawSides(sides.length, unit)) >= real) asGood++;
  }
  return asGood / (REDRAWS + 1);
}

/**
 * How much likelier the symptoms are with a reaction of any pattern that is large enough to matter than with none.
 * `kept` is the share of a reaction that is left to see after slips.
 */
export function oddsOfReaction(contrasts: readonly Contrast[], sides: readonly number[], kept: number): number {
  return contrasts.reduce((odds, contrast) => {
    const { pattern, scores, information } = contrast;
    const total = dot(scores, sides);
    // Where the periods scatter more than the model expects, the evidence is that much weaker.
    const scatter = information ? Math.max(1, spreadOf(contrast) ** 2 / information) : 1;
    return odds + weightOf(pattern, 'any') * Math.exp((kept * total - (kept ** 2 * information) / 2) / scatter);
  }, 0);
}
