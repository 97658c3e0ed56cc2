import { stage, type Job } from '../../job';
import { addSparse, sumOf, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Baseline, Effect } from './baseline';
import { claimOf, exposuresOf, symptomsOf, type Claim, type Exposure, type Suspect, type Symptoms } from './claim';
import type { Delay } from './delays';
import { roomFor, roughly } from './shortlist';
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
  suspect: Suspect;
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
  const { contenders, aside } = yield* stage(0.05, 0.7, chooseContenders(suspects, baselines, all, symptomsLeft));

  // First, each place goes outright to its strongest claim, to see whether anything is left for another.
  const places: Place[] = [];
  const held: { holder: number; effect: Effect }[] = [];
  const effectsBut = (holder?: number) => held.filter((each) => each.holder !== holder).map(({ effect }) => effect);
  let left = all;
  for (const [index, odds] of ODDS_OF_ANOTHER.entries()) {
    const progress = 0.7 + 0.03 * index;
    const place = yield* stage(progress, progress, compete(contenders, left, odds));
    places.push(place);
    const holder = holderOf(place);
    if (holder < 0) break;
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
    const claims = places.map(
      (place) => place[contenders.findIndex((each) => each.suspect === suspect)] as Place[number],
    );
    const shares = claims.map(({ chance }) => chance);
    // A strong trigger can hold a later place too, with what its first left over.
    const strongest = claims.reduce((best, claim) => (claim.chance > 1.01 * best.chance ? claim : best));
    return { ...strongest, shares, chance: 1 - shares.reduce((none, share) => none * (1 - share), 1) };
  });
  return { findings, effects: effectsBut(), all, left };
}

/** A rough factor overstates the case for clearing a food. */
const TRUST_IN_ROUGH = 0.85;

/**
 * Where there are too many suspects, half of the room goes to the most promising. Those are often one trigger and its
 * company, so the other half goes to the most promising on what that trigger leaves. The rest keep a rough log factor.
 */
function* chooseContenders(
  suspects: Suspect[],
  baselines: Baseline[],
  all: Symptoms,
  symptomsLeft: (effects: Effect[]) => Job<Symptoms>,
): Job<{ contenders: Contender[]; aside: Map<Suspect, number> }> {
  // The odds are divided among the foods: tracking more of them must not bring more false alarms.
  const allWeights = Math.max(8, sumOf(suspects.map(({ weight = 1 }) => weight)));
  const contenders: Contender[] = [];
  function* admit(chosen: { suspect: Suspect; delays?: Delay[] }[]): Job<void> {
    for (const [index, { suspect, delays }] of chosen.entries()) {
      const [from, to] = [index / chosen.length, (index + 1) / chosen.length];
      const exposures = yield* stage(from, to, exposuresOf(suspect, baselines, delays));
      const part = ((suspect.isRecalled ? TRUST_IN_TICKS : 1) * (suspect.weight ?? 1)) / allWeights;
      contenders.push({ suspect, exposures, part });
    }
  }
  const room = roomFor(baselines);
  if (suspects.length <= room) {
    yield* admit(suspects.map((suspect) => ({ suspect })));
    return { contenders, aside: new Map() };
  }

  let rest = yield* stage(0, 0.3, roughly(suspects, baselines, all));
  yield* stage(0.3, 0.5, admit(rest.splice(0, Math.ceil(room / 2))));
  const place = yield* stage(0.5, 0.5, compete(contenders, all, ODDS_OF_ANOTHER[0] ?? 1));
  const leader = place[holderOf(place)];
  if (leader) {
    const left = yield* stage(0.5, 0.5, symptomsLeft([effectOf(leader, baselines, all)]));
    const others = rest.map(({ suspect }) => suspect);
    rest = yield* stage(0.5, 0.8, roughly(others, baselines, left));
  }
  yield* stage(0.8, 1, admit(rest.splice(0, room - contenders.length)));
  return { contenders, aside: new Map(rest.map(({ suspect, logFactor }) => [suspect, TRUST_IN_ROUGH * logFactor])) };
}

/** The index of the strongest claim, or -1 if that is too weak. */
function holderOf(place: Place): number {
  const chances = place.map(({ chance }) => chance);
  return chances.indexOf(Math.max(CONTENDER, ...chances));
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
