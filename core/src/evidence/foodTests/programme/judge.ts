// What the challenges show, by the signs and the model of the trigger analysis.
import type { Challenge, Group, Programme } from '../../../diary/records/programme';
import { narrow, type DiarySlice } from '../../../diary/slice';
import { stage, type Job } from '../../../job';
import { addDays, type Day } from '../../../time/day';
import { circumstancesOf } from '../../circumstances';
import type { Catalogue } from '../../foods/catalogue';
import { pantryOf } from '../../foods/pantry';
import { baselinesOf, type Baseline } from '../../model/baseline';
import { shareBlame } from '../../model/blame';
import { claimOf, exposuresOf, type Suspect, type Symptoms } from '../../model/claim';
import { logSum } from '../../model/weigh';
import { readSigns } from '../../signs/read';
import { hoursAt, studyOf, type Study } from '../../study';
import { usualHoursOf } from '../../usualHours';
import { hasSigns } from '../attendance';
import { eatenIn, hadBlood, pauseOn, restedDay, type Eaten, type Size } from './challenge';
import { challengesOf, earliest, endOf, isBarred, isDrawn, studiedRange } from './course';
import type { Need } from './design';
import { componentOf } from './foods';

/** What each size counts for, beside the ordinary portion of the trigger analysis. */
const AMOUNTS = { 1: 0.35, 2: 0.85, 3: 1.3 };

/** The logarithms of the Bayes factors that settle a group: after one challenge, and after it has been repeated. */
const BLAMING = { first: 1.7, repeated: 0.8 };
const CLEARING = { first: -0.5, repeated: -0.2 };

/** What a stop for symptoms adds, since more is felt than is logged. It is little: bad days come by themselves. */
const STOP = 0.35;

/** A group that is still in doubt after this many repeats is left unsettled. */
const MOST_REPEATS = 2;

/** A portion is called fine, in a group that is not, once it is this probable. */
const SURE_OF_PORTION = 0.75;

/** With fewer days on record, there is no usual day to compare a challenge with. */
const FEWEST_DAYS = 8;

export type Doubt = 'fewEntries' | 'interrupted' | 'symptoms' | 'blood' | 'close' | 'larger' | 'foodTest';

export type Tolerance =
  | { answer: 'untested' | 'troublesome' }
  /** `size` is the largest portion that was fine. */
  | { answer: 'fine' | 'upTo'; size: Size }
  | { answer: 'unsettled'; doubt: Doubt };

export type Result = Tolerance & {
  group: Group;
  /** Null once the programme has no more to ask of it. */
  need: Need | null;
  /** Of its last challenge. */
  food: string | null;
  day: Day | null;
  challenges: number;
};

interface Try {
  challenge: Challenge;
  eaten: Eaten[];
  /** The portions whose aftermath is on record, with nothing else to explain it. */
  seen: Eaten[];
}

function tryOf(challenge: Challenge, study: Study): Try {
  const eaten = eatenIn(challenge, study.slice);
  const isSpoilt = (day: Day) =>
    pauseOn(day, study.slice) !== null || (isInterrupted(challenge) && day >= (challenge.stoppedDay ?? ''));
  const isSeen = ({ day }: Eaten) => !isSpoilt(day) && study.days.some((log) => log.day === day && hasSigns(log));
  return { challenge, eaten, seen: eaten.filter(isSeen) };
}

const isInterrupted = ({ stopReason }: Challenge) => stopReason !== null && stopReason !== 'symptoms';

const suspectOf = (group: Group, eaten: Eaten[], amountOf = (size: Size) => AMOUNTS[size]): Suspect => ({
  intakes: eaten
    .map(({ meal, size }) => ({ time: hoursAt(meal), amount: amountOf(size) }))
    .filter(({ amount }) => amount)
    .sort((a, b) => a.time - b.time),
  usualHours: usualHoursOf(componentOf(group), 0),
  isRecalled: false,
});

/** Other FODMAPs that were logged compete for the blame. */
function* slipsOf(slice: DiarySlice, catalogue: Catalogue | undefined, portions: Eaten[]): Job<Suspect> {
  const planned = new Set(portions.map(({ meal }) => meal.id));
  const { servings } = yield* pantryOf(slice, catalogue);
  const intakes = servings
    .filter(
      ({ id, chipId, recalled }) => !planned.has(id) && !recalled && ['fodmaps', 'lactose'].includes(chipId ?? ''),
    )
    .map((serving) => ({ time: hoursAt(serving), amount: serving.amount ?? 1 }));
  return { intakes, usualHours: usualHoursOf('fodmaps', 0), isRecalled: false };
}

/** The days of a slip that stopped a challenge say nothing, though they stay in the trigger analysis. */
function withoutSlipDays(study: Study, challenges: Challenge[]): Study {
  const slips = challenges.flatMap(({ stopReason, stoppedDay }) =>
    stopReason === 'slip' && stoppedDay ? [stoppedDay, addDays(stoppedDay, 1)] : [],
  );
  return { ...study, days: study.days.map((log) => (slips.includes(log.day) ? { ...log, used: false } : log)) };
}

/** Weighs a reaction that begins at each size against the others. Undefined where even the smallest may bring it. */
function* largestFine(group: Group, tries: Try[], baselines: Baseline[], symptoms: Symptoms): Job<Size | undefined> {
  const eaten = tries.flatMap((each) => each.eaten);
  const sizes = [...new Set(tries.flatMap(({ seen }) => seen.map(({ size }) => size)))].sort();
  const logs: number[] = [];
  for (const from of sizes) {
    const suspect = suspectOf(group, eaten, (size) => (size < from ? 0 : 1 + 0.2 * (size - from)));
    logs.push(claimOf(yield* exposuresOf(suspect, baselines), symptoms).logFactor);
  }
  return sizes.filter((_, place) => Math.exp(logSum(logs.slice(place + 1)) - logSum(logs)) >= SURE_OF_PORTION).at(-1);
}

/** `evidence` is the logarithm of the group's Bayes factor, or null where the diary is too thin to give one. */
function toleranceOf(tries: Try[], evidence: number | null, study: Study): Tolerance & Pick<Result, 'need'> {
  const whole = tries.filter(({ challenge, eaten }) =>
    challenge.stopReason === 'symptoms'
      ? true
      : !isInterrupted(challenge) && eaten.length >= (isDrawn(challenge) ? 2 : 3),
  );
  const repeats = whole.filter(({ challenge }) => isDrawn(challenge)).length;
  const last = whole.at(-1);
  const unsettled = (doubt: Doubt, need: Need | null) => ({ answer: 'unsettled', doubt, need }) as const;
  // No food is blamed or cleared beside blood.
  if (tries.some(({ eaten }) => hadBlood(eaten, study.slice))) return unsettled('blood', null);
  if (!last) return unsettled('interrupted', 'rising');

  const stage = repeats ? 'repeated' : 'first';
  const stops = whole.filter(({ challenge }) => challenge.stopReason === 'symptoms').length;
  if (evidence !== null && evidence + stops * STOP >= BLAMING[stage]) return { answer: 'troublesome', need: null };
  // Nobody is asked for more than they have managed.
  const size = Math.max(...last.eaten.map((portion) => portion.size)) as Size;
  const again = repeats < MOST_REPEATS ? size : null;
  if (last.challenge.stopReason === 'symptoms') return unsettled('symptoms', again);
  if (evidence === null || !last.seen.some((portion) => portion.size === size)) return unsettled('fewEntries', again);
  if (evidence > CLEARING[stage]) return unsettled('close', again);
  // A small portion that has been cleared says nothing of the larger ones.
  const hasRisen = whole.filter(({ challenge }) => !isDrawn(challenge)).length > 1;
  return size === 3 ? { answer: 'fine', size, need: null } : unsettled('larger', hasRisen ? null : 'rising');
}

/** For each of its groups, as of the last day of the slice. A challenge that is still being watched does not count. */
export function* judgeProgramme(programme: Programme, covering: DiarySlice, catalogue?: Catalogue): Job<Result[]> {
  const [today, range] = [covering.range.to, studiedRange(programme, covering)];
  const challenges = challengesOf(programme, covering);
  const slice = narrow(covering, { ...range, to: earliest(range.to, today) });
  const study = withoutSlipDays(studyOf(slice), challenges);
  const isOver = today >= endOf(programme, covering);
  const all = challenges.map((challenge) => tryOf(challenge, study)).filter(({ eaten }) => eaten.length);
  const tried = [...new Set(all.map(({ challenge }) => challenge.group))];
  const eatenOf = (group: Group) => all.flatMap(({ challenge, eaten }) => (challenge.group === group ? eaten : []));

  const signs =
    tried.length && study.days.filter(hasSigns).length >= FEWEST_DAYS ? yield* stage(0, 0.1, readSigns(study)) : [];
  const baselines = yield* stage(0.1, 0.3, baselinesOf(signs, circumstancesOf(study)));
  const slips = yield* stage(0.3, 0.4, slipsOf(slice, catalogue, tried.flatMap(eatenOf)));
  const suspects = [
    ...tried.map((group) => suspectOf(group, eatenOf(group))),
    ...(slips.intakes.length ? [slips] : []),
  ];
  const blame = baselines.length ? yield* stage(0.4, 0.9, shareBlame(suspects, baselines)) : null;
  // Sizes are told apart on all that followed, against only the scatter that no food explains.
  const symptoms = blame && { ...blame.all, hypotheses: blame.left.hypotheses };

  const results: Result[] = [];
  for (const group of programme.groups.filter((each) => !isBarred(each, slice))) {
    const tries = all.filter(
      ({ challenge }) => challenge.group === group && (isOver || restedDay(challenge, slice) <= today),
    );
    const last = tries.at(-1);
    const facts = {
      group,
      food: last?.challenge.food ?? null,
      day: last?.eaten.at(-1)?.day ?? null,
      challenges: tries.length,
    };
    const evidence = blame?.findings[tried.indexOf(group)]?.logFactor ?? null;
    const found = last ? toleranceOf(tries, evidence, study) : ({ answer: 'untested', need: 'rising' } as const);
    const size =
      symptoms &&
      found.answer === 'troublesome' &&
      (yield* stage(0.9, 0.9, largestFine(group, tries, baselines, symptoms)));
    results.push({ ...facts, ...(size ? { answer: 'upTo', size, need: null } : found) });
  }
  return results;
}
