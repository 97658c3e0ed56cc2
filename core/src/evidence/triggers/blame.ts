import { stage, type Job } from '../../job';
import { addSparse, dotSparse, type Sparse, type Vector } from '../stats/vectors';
import { sumOf, unexplainedBy, type Baseline, type Effect } from './baseline';
import { hypothesesFor } from './bouts';
import { repeatedShare } from './repeats';
import type { Exposure, Suspect } from './suspects';
import { logSum, weigh, type Hypothesis, type Signal, type Weighed } from './weigh';

/**
 * Before the diary is read: the odds that there is a first trigger among the foods, a second, and so on.
 * People who react to one food mostly react to two or three.
 */
const ODDS_OF_ANOTHER = [2, 3, 2, 1, 1];

/** A further place is opened while the last one has a food with at least this share. */
const CONTENDER = 0.3;

/** One suspect's claim to a place. A place is room for one trigger, and may stay empty. */
export interface Claim {
  /** The probability that this food holds the place. */
  share: number;
  logFactor: number;
  delays: (Weighed & Signal & { exposure: Exposure; share: number })[];
}

export interface Blame {
  /** For each place, every suspect's claim. */
  places: Claim[][];
  effects: Effect[];
  hypotheses: Hypothesis[];
}

/**
 * Shares out the blame, as a "sum of single effects". The foods compete for each place, on what the other
 * places leave unexplained. So a food that only keeps a trigger company is cleared, and two foods that
 * cannot be told apart split one place.
 */
export function* shareBlame(suspects: Suspect[], baselines: Baseline[]): Job<Blame> {
  const places: Claim[][] = [];
  const effects: Effect[] = [];
  let unexplained = yield* stage(0, 0.1, unexplainedBy(baselines, []));
  let hypotheses = yield* stage(0.1, 0.1, hypothesesFor(baselines, unexplained));

  // First, each place goes outright to its strongest claim, to see whether anything is left for another.
  for (const [index, odds] of ODDS_OF_ANOTHER.entries()) {
    const [from, to] = [0.1 + 0.08 * index, 0.18 + 0.08 * index];
    const claims = yield* stage(from, to, compete(suspects, baselines, unexplained, hypotheses, odds));
    places.push(claims);
    const leader = claims.find(({ share }) => share >= CONTENDER && claims.every((other) => other.share <= share));
    if (!leader) break;
    effects.push(yield* stage(to, to, effectOf(baselines, [{ ...leader, share: 1 }])));
    unexplained = yield* stage(to, to, unexplainedBy(baselines, effects));
    // Until now these reactions looked like bouts.
    hypotheses = yield* stage(to, to, hypothesesFor(baselines, unexplained));
  }

  // Then each is contested again, knowing of the others, and is shared by probability.
  const taken = effects.length;
  for (let index = 0; index < taken; index++) {
    const [from, to] = [0.5 + (0.5 * index) / taken, 0.5 + (0.5 * (index + 1)) / taken];
    const others = effects.filter((_, other) => other !== index);
    unexplained = yield* stage(from, from, unexplainedBy(baselines, others));
    const claims = yield* stage(
      from,
      to,
      compete(suspects, baselines, unexplained, hypotheses, ODDS_OF_ANOTHER[index] ?? 1),
    );
    places[index] = claims;
    effects[index] = yield* stage(to, to, effectOf(baselines, claims));
  }
  return { places, effects, hypotheses };
}

function* compete(
  suspects: Suspect[],
  baselines: Baseline[],
  unexplained: Vector[],
  hypotheses: Hypothesis[],
  odds: number,
): Job<Claim[]> {
  const claims: Claim[] = [];
  for (const { exposures } of suspects) {
    yield claims.length / suspects.length;
    const delays = exposures.map((exposure) => {
      const lean = exposure.columns.map((column, outcome) => dotSparse(column, unexplained[outcome] as Vector));
      const signal = { lean, information: exposure.information };
      let weighed = weigh(signal, hypotheses);
      if (weighed.logFactor > 1) {
        const repeated = repeatedShare(exposure, weighed.shifts, baselines, unexplained);
        weighed = weigh({ ...signal, lean: lean.map((value) => value * repeated) }, hypotheses);
      }
      return { exposure, share: 0, ...signal, ...weighed };
    });
    const logFactor = logSum(delays.map((delay) => delay.logFactor + Math.log(delay.exposure.chance)));
    for (const delay of delays) delay.share = delay.exposure.chance * Math.exp(delay.logFactor - logFactor);
    claims.push({ share: 0, logFactor, delays });
  }

  // The odds are divided among the foods: tracking more of them must not bring more false alarms.
  const oddsEach = odds / Math.max(8, suspects.length);
  const logOdds = claims.map(({ logFactor }, i) => logFactor + Math.log(oddsEach * (suspects[i]?.trust ?? 1)));
  const logTotal = logSum([0, ...logOdds]);
  return claims.map((claim, i) => ({ ...claim, share: Math.exp((logOdds[i] ?? 0) - logTotal) }));
}

/** The effect of a place's holder, averaged over who that may be and with which delay. */
function* effectOf(baselines: Baseline[], claims: Claim[]): Job<Effect> {
  const effect = sumOf(baselines, []);
  for (const claim of claims)
    for (const { exposure, share, shifts } of claim.delays) {
      const weight = claim.share * share;
      if (weight < 0.01) continue;
      yield 0;
      effect.forEach((sum, i) => addSparse(sum, exposure.columns[i] as Sparse, weight * (shifts[i] ?? 0)));
    }
  return effect;
}
