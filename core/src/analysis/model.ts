import type { Chip } from '../diary/chip';
import { stage, type Job } from '../job';
import { regress, residuals, type Problem, type Regression } from '../stats/regression';
import { zeros, type Sparse, type Vector } from '../stats/vectors';
import { shareBlame, totalEffect, type Case, type Claim, type Place } from './blame';
import { boutFactors } from './bouts';
import { confoundersOf, STRESS } from './confounders';
import { chancesUnlogged, timedIntakes } from './intakes';
import { outcomesOf, type Outcome } from './outcomes';
import { REACTIONS } from './reactions';
import type { Study } from './study';
import { suspectsOf, type Exposure, type Suspect } from './suspects';
import { weigh, type Hypothesis } from './weigh';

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

/** For one level of stress. */
const STRESS_STRENGTHS = [0.1, 0.2, 0.35];

/** The whole model, step by step. docs/analysis.md tells the same story in words. */
export function* weighFoods(study: Study, chips: Chip[]): Job<Findings> {
  const outcomes = yield* stage(0, 0.02, outcomesOf(study));
  const unlogged = chancesUnlogged(study);
  const suspects = yield* stage(0.02, 0.2, suspectsOf(study, chips, outcomes, unlogged));
  const designFor = confoundersOf(study, timedIntakes(study, study.slice.consumptions, unlogged));

  // First, the person's own baseline: how each outcome behaves with no food to blame.
  const problems: Problem[] = [];
  const baselines: Regression[] = [];
  for (const outcome of outcomes) {
    yield 0.2;
    const usualDrift = outcome.name === 'form' || outcome.name.startsWith('daily') ? 0.6 : 0.3;
    const problem = { design: designFor(outcome), scale: outcome.scale, usualDrift };
    problems.push(problem);
    baselines.push(yield* stage(0.2, 0.2, regress(problem, zeros(outcome.values.length), 3)));
  }
  const first = yield* stage(0.3, 0.45, caseFor(study, suspects, outcomes, baselines, []));
  const rough = yield* stage(0.45, 0.6, shareBlame(first));

  // That baseline took the reactions for flares and noise, so it is fitted again with them known.
  const effects = totalEffect(first, rough);
  const regressions: Regression[] = [];
  for (const [i, problem] of problems.entries())
    regressions.push(yield* stage(0.6, 0.6, regress(problem, effects[i] as Vector, 1, baselines[i])));
  const second = yield* stage(0.7, 0.85, caseFor(study, suspects, outcomes, regressions, rough));
  const places = yield* stage(0.85, 1, shareBlame(second, rough));

  return {
    outcomes,
    foods: new Map(chips.map(({ id }, i) => [id, findingFrom(places.map(({ claims }) => claims[i] as Claim))])),
    stressLogFactor: weighStress(regressions, totalEffect(second, places), second.hypotheses),
  };
}

function* caseFor(
  study: Study,
  suspects: Suspect[],
  outcomes: Outcome[],
  regressions: Regression[],
  places: Place[],
): Job<Case> {
  const information = new Map<Exposure, number[]>();
  const exposures = suspects.flatMap((suspect) => suspect.exposures);
  for (const exposure of exposures) {
    const { columns } = exposure;
    information.set(
      exposure,
      regressions.map(({ adjustment }, i) => adjustment.information(columns[i] as Sparse)),
    );
    yield information.size / exposures.length;
  }

  const effects = totalEffect({ regressions }, places);
  const fits = regressions.map((regression, i) => ({
    outcome: outcomes[i] as Outcome,
    regression,
    residuals: residuals(regression, effects[i] as Vector),
  }));
  const shifts = REACTIONS.map((reaction) => outcomes.map(({ name }) => reaction.shifts[name] ?? 0));
  const factors = boutFactors(fits, shifts, study.days.length);
  const hypotheses = REACTIONS.map(({ chance }, i) => ({
    chance,
    shifts: shifts[i] ?? [],
    boutFactor: factors[i] ?? 1,
  }));
  return { suspects, regressions, information, hypotheses };
}

const findingFrom = (claims: Claim[]): Finding => ({
  chance: 1 - claims.reduce((none, { share }) => none * (1 - share), 1),
  claim: claims.reduce((best, claim) => (claim.share > best.share ? claim : best)),
});

/** Stress is a covariate, so its signal is read from its fitted effect, with the pull towards zero undone. */
function weighStress(regressions: Regression[], effects: Vector[], hypotheses: Hypothesis[]): number {
  const signals = regressions.map(({ adjustment, target }, i) => {
    const { coefficients } = adjustment.fit(target.map((value, row) => value - (effects[i]?.[row] ?? 0)));
    const precision = 1 / adjustment.coefficientVariance(STRESS.place);
    return { lean: (coefficients[STRESS.place] ?? 0) * precision, information: precision - 1 / STRESS.plausible ** 2 };
  });
  const signal = { lean: signals.map(({ lean }) => lean), information: signals.map(({ information }) => information) };
  return weigh(signal, hypotheses, STRESS_STRENGTHS).logFactor;
}
