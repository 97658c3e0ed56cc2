import { STRESS_PLACE } from '../circumstances';
import { excessLeft, type Baseline } from '../model/baseline';
import type { Blame } from '../model/blame';
import { weigh } from '../model/weigh';
import { tally } from '../stats/proportions';
import { evidenceOf } from './evidence';
import { ENTRIES_NEEDED, type StressFactor } from './result';
import { isAbnormal, observed } from './score';
import type { FoodStudy } from './entries';

/** As for one of the foods, so that "likely" means as much here as there. */
const ODDS_BEFOREHAND = 0.25;

/** One level of stress is taken to do this share of what a typical trigger does. */
const A_LEVEL = 0.2;

/** Stress is a covariate, so its signal is read from its fitted effect, with the pull towards zero undone. */
function weighStress(baselines: Baseline[], { effects, left }: Blame): number {
  const signal = { lean: [] as number[], information: [] as number[], skew: 0 };
  for (const [sign, baseline] of baselines.entries()) {
    const { adjustment } = baseline;
    const { coefficients } = adjustment.fit(excessLeft(baseline, sign, effects));
    const precision = 1 / adjustment.coefficientVariance(STRESS_PLACE);
    const assumed = 1 / (adjustment.plausible[STRESS_PLACE] ?? 1) ** 2;
    signal.lean.push(A_LEVEL * (coefficients[STRESS_PLACE] ?? 0) * precision);
    signal.information.push(A_LEVEL ** 2 * Math.max(0, precision - assumed));
  }
  return weigh(signal, left.hypotheses);
}

export function stressFactor({ entries }: FoodStudy, baselines: Baseline[], blame: Blame): StressFactor | null {
  const rated = observed(entries).flatMap(({ event }) => (event.stress === null ? [] : [event]));
  const abnormal = (test: (stress: number) => boolean) =>
    tally(
      rated.filter(({ stress }) => test(stress ?? 0)),
      isAbnormal,
    );
  // "Higher" and "lower" are this person's own: the cut that divides their entries most evenly.
  const [split] = [1, 2, 3, 4]
    .map((cut) => ({ higher: abnormal((stress) => stress >= cut), lower: abnormal((stress) => stress < cut) }))
    .sort((a, b) => b.higher.of * b.lower.of - a.higher.of * a.lower.of);
  if (!split || Math.min(split.higher.of, split.lower.of) < ENTRIES_NEEDED) return null;
  const logFactor = weighStress(baselines, blame);
  const chance = 1 / (1 + Math.exp(-logFactor) / ODDS_BEFOREHAND);
  return { ...split, evidence: evidenceOf(chance, logFactor) };
}
