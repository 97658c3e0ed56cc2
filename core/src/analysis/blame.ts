import { stage, type Job } from '../job';
import { residuals, type Regression } from '../stats/regression';
import { add, addSparse, dotSparse, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Exposure, Suspect } from './suspects';
import { logSum, weigh, type Hypothesis, type Signal, type Weighed } from './weigh';

/** Before the diary is read: the odds that there is a first trigger among the foods, a second, and so on. */
const ODDS_OF_ANOTHER = [2, 1.2, 0.8, 0.5, 0.5];

export interface Case {
  suspects: Suspect[];
  regressions: Regression[];
  information: Map<Exposure, number[]>;
  hypotheses: Hypothesis[];
}

/** One suspect's claim to one place. */
export interface Claim {
  /** The probability that this food holds the place. */
  share: number;
  logFactor: number;
  delays: (Weighed & Signal & { exposure: Exposure; share: number })[];
}

/** Room for one trigger. The foods compete for it, and it may stay empty. */
export interface Place {
  claims: Claim[];
  /** What its holder adds to each outcome at each point, averaged over who that may be. */
  effect: Vector[];
}

/**
 * Shares out the blame (the "sum of single effects" of Wang and others, 2020). Each place is given what the
 * others leave unexplained, so a food that only keeps a trigger company is cleared, and two foods that cannot
 * be told apart split one place. Places are added until one stays empty.
 */
export function* shareBlame(evidence: Case, earlier: Place[] = []): Job<Place[]> {
  const places = [...earlier];
  for (const [index, odds] of ODDS_OF_ANOTHER.entries()) {
    const others = places.filter((_, other) => other !== index);
    const [from, to] = [1 - 0.5 ** index, 1 - 0.5 ** (index + 1)];
    const place = (places[index] = yield* stage(from, to, fill(evidence, totalEffect(evidence, others), odds)));
    const taken = place.claims.reduce((sum, { share }) => sum + share, 0);
    if (taken < 0.7 && index >= earlier.length - 1) break;
  }
  return places;
}

export const totalEffect = ({ regressions }: Pick<Case, 'regressions'>, places: Place[]): Vector[] =>
  regressions.map(({ target }, outcome) => {
    const total = zeros(target.length);
    for (const { effect } of places) add(total, effect[outcome] ?? []);
    return total;
  });

function* fill(evidence: Case, explained: Vector[], odds: number): Job<Place> {
  const { suspects, regressions, hypotheses } = evidence;
  const unexplained: Vector[] = [];
  for (const [outcome, regression] of regressions.entries()) {
    unexplained.push(residuals(regression, explained[outcome] as Vector));
    yield 0;
  }

  const claims: Claim[] = [];
  for (const { exposures } of suspects) {
    const delays = exposures.map((exposure) => {
      const lean = exposure.columns.map((column, outcome) => dotSparse(column, unexplained[outcome] as Vector));
      const signal = { lean, information: evidence.information.get(exposure) ?? [] };
      return { exposure, share: 0, ...signal, ...weigh(signal, hypotheses) };
    });
    const logFactor = logSum(delays.map((delay) => delay.logFactor + Math.log(delay.exposure.chance)));
    for (const delay of delays) delay.share = delay.exposure.chance * Math.exp(delay.logFactor - logFactor);
    claims.push({ share: 0, logFactor, delays });
    yield (0.8 * claims.length) / suspects.length;
  }

  // The odds are divided among the foods: tracking more of them must not bring more false alarms.
  const prior = Math.log(odds / Math.max(8, suspects.length));
  const logTotal = logSum([0, ...claims.map(({ logFactor }) => prior + logFactor)]);
  const effect = totalEffect(evidence, []);
  for (const claim of claims) {
    claim.share = Math.exp(prior + claim.logFactor - logTotal);
    for (const { exposure, share, shifts } of claim.delays) {
      const weight = claim.share * share;
      if (weight < 0.01) continue;
      effect.forEach((sum, i) => addSparse(sum, exposure.columns[i] as Sparse, weight * (shifts[i] ?? 0)));
      yield 0.9;
    }
  }
  return { claims, effect };
}
