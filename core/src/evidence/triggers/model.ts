import type { Chip } from '../../diary/records/chip';
import { stage, type Job } from '../../job';
import { baselinesOf, sumOf, type Baseline } from './baseline';
import { shareBlame, type Blame, type Claim } from './blame';
import { STRESS_PLACE } from './confounders';
import { chancesUnlogged, timedIntakes } from './intakes';
import { outcomesOf, type Outcome } from './outcomes';
import type { Study } from './study';
import { suspectsOf } from './suspects';
import { weigh, type Signal } from './weigh';

/** What the model makes of one food. */
export interface Finding {
  /** The probability that it is a trigger. */
  chance: number;
  /** Its strongest claim to be one. */
  claim: Claim;
}

export interface Findings {
  outcomes: Outcome[];
  foods: Map<string, Finding>;
  /** The logarithm of how many times more probable the diary is if stress matters. */
  stressLogFactor: number;
}

/** The whole model, step by step. docs/analysis.md tells the same story in words. */
export function* weighFoods(study: Study, chips: Chip[]): Job<Findings> {
  const outcomes = yield* stage(0, 0.05, outcomesOf(study));
  yield 0.05;
  const unlogged = chancesUnlogged(study);
  const meals = timedIntakes(study, study.slice.consumptions, unlogged);
  yield 0.05;
  const baselines = yield* stage(0.05, 0.3, baselinesOf(study, outcomes, meals));
  const suspects = yield* stage(0.3, 0.7, suspectsOf(study, chips, baselines, unlogged));
  const blame = yield* stage(0.7, 1, shareBlame(suspects, baselines));
  const stressLogFactor = yield* stage(1, 1, weighStress(baselines, blame));
  return {
    outcomes,
    foods: new Map(chips.map(({ id }, i) => [id, findingFrom(blame.places.map((claims) => claims[i] as Claim))])),
    stressLogFactor,
  };
}

const findingFrom = (claims: Claim[]): Finding => ({
  chance: 1 - claims.reduce((none, { share }) => none * (1 - share), 1),
  claim: claims.reduce((best, claim) => (claim.share > best.share ? claim : best)),
});

/** For one level of stress. */
const STRESS_STRENGTHS = [0.1, 0.2, 0.35];

/** Stress is a covariate, so its signal is read from its fitted effect, with the pull towards zero undone. */
function* weighStress(baselines: Baseline[], { effects, hypotheses }: Blame): Job<number> {
  const ofFoods = sumOf(baselines, effects);
  const signal: Signal = { lean: [], information: [] };
  for (const [i, { adjustment, target }] of baselines.entries()) {
    yield i / baselines.length;
    const { coefficients } = adjustment.fit(target.map((value, row) => value - (ofFoods[i]?.[row] ?? 0)));
    const precision = 1 / adjustment.coefficientVariance(STRESS_PLACE);
    const assumed = 1 / (adjustment.plausible[STRESS_PLACE] ?? 1) ** 2;
    signal.lean.push((coefficients[STRESS_PLACE] ?? 0) * precision);
    signal.information.push(precision - assumed);
  }
  return weigh(signal, hypotheses, STRESS_STRENGTHS).logFactor;
}
