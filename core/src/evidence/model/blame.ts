import { stage, type Job } from '../../job';
import { addSparse, sumOf, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Baseline, Effect } from './baseline';
import { claimOf, exposuresOf, symptomsOf, type Claim, type Exposure, type Suspect, type Symptoms } from './claim';
import { setAside } from './shortlist';
import { logSum, shiftsOf } from './weigh';

/**
 * Before the diary is read: the odds that there is a first trigger among the foods, a second, and so on.
 * People who react to one food mostly react to two or three.
 */
const ODDS_OF_ANOTHER = [2.7, 4, 2, 1, 1];

/** A further place is opened while the last one has a food with at least this share. */
const CONTENDER = 0.3;

/** Memory favours bad events in ways that cannot all be allowed for, so ticks alone need more evidence. */
const TRUST_IN_TICKS = 0.65;

/** What the model makes of one suspect. */
export interface Finding extends Claim {
  /** The probability that it is a trigger. */
  chance: number;
  /** That it holds each place. */
  shares: number[];
}

export interface Blame {
  /** For each suspect. One that was set aside has no delays. */
  findings: Finding[];
  /** Of the triggers found. */
  effects: Effect[];
  /** Before any food is blamed. */
  all: Symptoms;
  /** What they leave. */
  left: Symptoms;
}

interface Contender {
  exposures: Exposure[];
  /** Scales the odds that it is a trigger. */
  part: number;
}

/** A place is room for one trigger, and may stay empty. Each claim has the probability that its food holds it. */
type Place = Omit<Finding, 'shares'>[];

/**
 * Shares out the blame, as a "sum of single effects". The foods compete for each place, on what the other
 * places leave unexplained. So a food that only keeps a trigger company is cleared, and two foods that
 * cannot be told apart split one place.
 */
export function* shareBlame(suspects: Suspect[], baselines: Baseline[]): Job<Blame> {
  yield 0;
  const symptomsLeft = symptomsOf(baselines);
  const all = yield* stage(0, 0.05, symptomsLeft([]));
  const aside = yield* stage(0.05, 0.25, setAside(suspects, baselines, all));
  const listed = suspects.filter((suspect) => !aside.has(suspect));
  const contenders: Contender[] = [];
  const allWeights = Math.max(8, sumOf(suspects.map(({ weight = 1 }) => weight)));
  for (const [index, suspect] of listed.entries()) {
    const [from, to] = [0.25 + (0.45 * index) / listed.length, 0.25 + (0.45 * (index + 1)) / listed.length];
    const exposures = yield* stage(from, to, exposuresOf(suspect, baselines));
    // The odds are divided among the foods: tracking more of them must not bring more false alarms.
    contenders.push({
      exposures,
      part: ((suspect.isRecalled ? TRUST_IN_TICKS : 1) * (suspect.weight ?? 1)) / allWeights,
    });
  }

  // First, each place goes outright to its strongest claim, to see whether anything is left for another.
  const places: Place[] = [];
  const held: { holder: number; effect: Effect }[] = [];
  const effectsBut = (holder?: number) => held.filter((each) => each.holder !== holder).map(({ effect }) => effect);
  let left = all;
  for (const [index, odds] of ODDS_OF_ANOTHER.entries()) {
    const progress = 0.7 + 0.03 * index;
    const place = yield* stage(progress, progress, compete(contenders, left, odds));
    places.push(place);
    const chances = place.map(({ chance }) => chance);
    const holder = chances.indexOf(Math.max(...chances));
    if (holder < 0 || (chances[holder] ?? 0) < CONTENDER) break;
    held.push({ holder, effect: effectOf(place[holder] as Claim, baselines, left) });
    left = yield* stage(progress, progress, symptomsLeft(effectsBut()));
  }

  // Then each is contested again, where other foods took places after it.
  for (const [index, { holder }] of held.entries()) {
    if (held.slice(index).every((later) => later.holder === holder)) break;
    const progress = 0.85 + 0.03 * index;
    const symptoms = yield* stage(progress, progress, symptomsLeft(effectsBut(holder)));
    places[index] = yield* stage(progress, progress, compete(contenders, symptoms, ODDS_OF_ANOTHER[index] ?? 1));
  }

  const findings = suspects.map((suspect): Finding => {
    const logFactor = aside.get(suspect);
    if (logFactor !== undefined) return { chance: 0, shares: [], logFactor, delays: [] };
    const claims = places.map((place) => place[listed.indexOf(suspect)] as Place[number]);
    const shares = claims.map(({ chance }) => chance);
    // A strong trigger can hold a later place too, with what its first left over.
    const strongest = claims.reduce((best, claim) => (claim.chance > 1.01 * best.chance ? claim : best));
    return { ...strongest, shares, chance: 1 - shares.reduce((none, share) => none * (1 - share), 1) };
  });
  return { findings, effects: effectsBut(), all, left };
}

function* compete(contenders: Contender[], symptoms: Symptoms, odds: number): Job<Place> {
  const claims: Claim[] = [];
  for (const { exposures } of contenders) {
    yield claims.length / contenders.length;
    claims.push(claimOf(exposures, symptoms));
  }
  const logOdds = claims.map(({ logFactor }, i) => logFactor + Math.log(odds * (contenders[i]?.part ?? 0)));
  const logTotal = logSum([0, ...logOdds]);
  return claims.map((claim, i) => ({ ...claim, chance: Math.exp((logOdds[i] ?? 0) - logTotal) }));
}

/** What a food does if it is a trigger, averaged over its delays. */
function effectOf({ delays }: Claim, baselines: Baseline[], { hypotheses }: Symptoms): Effect {
  const effect = baselines.map(({ excess }) => zeros(excess.length));
  for (const delay of delays.filter(({ share }) => share >= 0.01))
    shiftsOf(delay, hypotheses).forEach((shift, sign) =>
      addSparse(effect[sign] as Vector, delay.loads[sign] as Sparse, delay.share * shift),
    );
  return effect;
}
