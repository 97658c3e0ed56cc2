import type { Comparison } from '../counts/compare';
import type { Link } from '../counts/link';
import type { Window } from '../counts/observations';
import type { Food } from '../foods/food';
import type { Verdict } from '../foodTests/verdict';
import type { Finding } from '../model/blame';
import { newcombe, shareOf } from '../stats/proportions';
import { companionOf, doubtAbout, habitOf, type Habit } from './doubt';
import type { FoodStudy } from './entries';
import { barFor, evidenceOf, POSSIBLE } from './evidence';
import { sourcesOf, type Standing } from './families';
import { ENTRIES_NEEDED, standsOut, type Doubt, type Evidence, type RatedFood, type UnratedFood } from './result';
import { splitByWindow, type AnyEntry, type Split } from './score';
import { mealsOf } from './suspects';

/** All that is known of one food. */
export interface Case {
  food: Food;
  /** Of the events in its digestion hours. */
  split: Split;
  /** Undefined for a food that was eaten too seldom to be a suspect. */
  standing: Standing | undefined;
  link: Link | null;
  needsLargePortion: boolean;
  /** Of its latest food test. */
  verdict: Verdict | undefined;
}

/** What all the cases share. */
export interface Inquiry {
  study: FoodStudy;
  entries: AnyEntry[];
  /** Those that could be taken for one another, the most suspect first. */
  rivals: Food[];
  /** A food that has this component and not that ingredient. */
  otherSource(part: string, ingredient: string): string | null;
}

const smallerSide = ({ withIt, without }: Split) => Math.min(withIt.of, without.of);

/** The first way of counting that has enough entries on both sides, or else the one that comes nearest. */
function scoreOf({ study, entries }: Inquiry, { food, split, link }: Case): Split & Pick<RatedFood, 'scoredOn'> {
  let best: ReturnType<typeof scoreOf> = { ...split, scoredOn: 'events' };
  const digestion: Window = { unit: 'hours', from: 0, to: food.digestionHours };
  for (const [scoredOn, window] of [
    ['delay', link?.[0].delay],
    ['anyKind', digestion],
  ] as const) {
    if (!window || smallerSide(best) >= ENTRIES_NEEDED) continue;
    const other = splitByWindow(entries, mealsOf(study, food.id), window);
    if (smallerSide(other) > smallerSide(best)) best = { ...other, scoredOn };
  }
  return best;
}

/** One dreadful day proves nothing, however dreadful: a reaction has to repeat. */
const isOutburst = ({ days, withIt, isHeldOut }: Comparison) => days < 3 && (isHeldOut ?? withIt.count >= 2 * days);

/** Meals wrongly thought to hold a food would seem to clear it. */
const TRUST_IN_RECIPES = 0.75;

function evidenceAgainst(finding: Finding, link: Link | null, habit: Habit, bar: number): Evidence {
  if (habit.isByTheClock) return 'unclear';
  const trust = habit.isInferred && finding.logFactor < 0 ? TRUST_IN_RECIPES : 1;
  const evidence = evidenceOf(finding.chance, trust * finding.logFactor, bar);
  if (evidence === 'likely' && link?.every(isOutburst)) return 'possible';
  // With hardly a day without it, a slow effect could not have shown.
  return evidence === 'unlikely' && habit.isDaily ? 'unclear' : evidence;
}

/** A source is named from this share of a component's servings. */
const MAIN_SOURCE = 0.2;

export function rate(inquiry: Inquiry, known: Case): RatedFood | UnratedFood {
  const { study, rivals } = inquiry;
  const { food, standing, link, needsLargePortion, verdict } = known;
  const { withIt, without, scoredOn } = scoreOf(inquiry, known);
  const row = { foodId: food.id, parts: food.parts, eventsWith: withIt.of, eventsWithout: without.of };
  if (food.parts.includes('gluten') && study.slice.settings.diagnoses.includes('coeliac'))
    return { ...row, reason: 'coeliac' };
  if (!standing || withIt.of < ENTRIES_NEEDED) return { ...row, reason: 'fewWith' };
  if (without.of < ENTRIES_NEEDED) return { ...row, reason: 'fewWithout' };

  const sources = sourcesOf(study, food.id).filter(({ share }) => share >= MAIN_SOURCE);
  const scored = {
    ...row,
    score: shareOf(withIt) - shareOf(without),
    scoreRange: newcombe(withIt, without),
    scoredOn,
    sources: sources.slice(0, 3).map(({ id }) => id),
    needsLargePortion,
  };
  if ('within' in standing) {
    const doubt: Doubt = { kind: 'inFamily', other: standing.within };
    return afterTest({ ...scored, evidence: 'unclear', chance: 0, link: null, doubt }, verdict);
  }
  const { finding, open } = standing;
  const habit = habitOf(study, food);
  const companion = companionOf(study, food, rivals);
  const evidence = evidenceAgainst(finding, link, habit, barFor(study, companion?.isInseparable));
  const doubt = open && standsOut({ evidence }) ? familyDoubt(inquiry, open) : doubtAbout(habit, companion, evidence);
  const rated = { ...scored, evidence, chance: finding.chance, link: habit.isByTheClock ? null : link, doubt };
  return afterTest(rated, verdict);
}

function familyDoubt({ otherSource }: Inquiry, { food, parts }: { food: string; parts: string[] }): Doubt {
  const [instead = null] = parts.flatMap((part) => otherSource(part, food) ?? []);
  return { kind: 'whichPart', food, parts, instead };
}

/** An experiment outweighs what merely goes together, so a row never says the opposite of its food test. */
function afterTest(food: RatedFood, verdict: Verdict | undefined): RatedFood {
  if (verdict?.answer === 'affects' && food.evidence !== 'likely')
    return { ...food, evidence: 'likely', link: verdict.link, doubt: { kind: 'testConfirmed' } };
  if (verdict?.answer !== 'noEffect') return food;
  return food.chance >= POSSIBLE
    ? { ...food, evidence: 'possible', doubt: { kind: 'testCleared' } }
    : { ...food, evidence: 'unlikely', link: null, doubt: null };
}
