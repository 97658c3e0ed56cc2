import type { Chip } from '../diary/chip';
import { stage, type Job } from '../job';
import { baselinesOf, sumOf, type Baseline } from './baseline';
import { shareBlame, type Blame, type Claim } from './blame';
import { STRESS_PLACE } from './confounders';
import { chancesUnlogged, timedIntakes } from './intakes';
import { outcomesOf, type Outcome } from './outcomes';
import type { Study } from './study';
import { suspectsOf } from './suspects';
import { weigh } from './weigh';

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
  const unlogged = chancesUnlogged(study);
  const meals = timedIntakes(study, study.slice.consumptions, unlogged);
  const baselines = yield* stage(0.05, 0.3, baselinesOf(study, outcomes, meals));
  const suspects = yield* stage(0.3, 0.7, suspectsOf(study, chips, baselines, unlogged));
  const blame = yield* stage(0.7, 1, shareBlame(suspects, baselines));
  return {
    outcomes,
    foods: new Map(chips.map(({ id }, i) => [id, findingFrom(blame.places.map((claims) => claims[i] as Claim))])),
    stressLogFactor: weighStress(baselines, blame),
  };
}

const findingFrom = (claims: Claim[]): Finding => ({
  chance: 1 - claims.reduce((none, { share }) => none * (1 - share), 1),
  claim: claims.reduce((best, claim) => (claim.share > best.share ? claim : best)),
});

/** For one level of stress. */
const STRESS_STRENGTHS = [0.1, 0.2, 0.35];

/** Stress is a covariate, so its signal is read from its fitted effect, with the pull towards zero undone. */
function weighStress(baselines: Baseline[], { effects, hypotheses }: Blame): number {
  const ofFoods = sumOf(baselines, effects);
  const signals = baselines.map(({ adjustment, target }, i) => {
    const { coefficients } = adjustment.fit(target.map((value, row) => value - (ofFoods[i]?.[row] ?? 0)));
    const precision = 1 / adjustment.coefficientVariance(STRESS_PLACE);
    const assumed = 1 / (adjustment.plausible[STRESS_PLACE] ?? 1) ** 2;
    return { lean: (coefficients[STRESS_PLACE] ?? 0) * precision, information: precision - assumed };
  });
  const signal = { lean: signals.map(({ lean }) => lean), information: signals.map(({ information }) => information) };
  return weigh(signal, hypotheses, STRESS_STRENGTHS).logFactor;
}
