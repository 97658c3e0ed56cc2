import { chipName, type Chip } from '../../diary/records/chip';
import type { Comparison } from '../counts/compare';
import type { Link } from '../counts/link';
import type { Window } from '../counts/observations';
import type { Verdict } from '../foodTests/verdict';
import type { Finding } from '../model/blame';
import { newcombe, shareOf } from '../stats/proportions';
import { doubtAbout, isByTheClock, isEatenDaily, isInseparable } from './doubt';
import type { FoodStudy } from './entries';
import { evidenceOf, POSSIBLE } from './evidence';
import { ENTRIES_NEEDED, type Evidence, type RatedFood, type UnratedFood } from './result';
import { splitByWindow, type Split } from './score';
import { mealsOf } from './suspects';

/** All that is known of one food. */
export interface Case {
  chip: Chip;
  /** Of the events in its digestion hours. */
  split: Split;
  /** Undefined for a food that was eaten too seldom to be a suspect. */
  finding: Finding | undefined;
  link: Link | null;
  /** Of its latest food test. */
  verdict: Verdict | undefined;
}

const smallerSide = ({ withIt, without }: Split) => Math.min(withIt.of, without.of);

/** The first way of counting that has enough entries on both sides, or else the one that comes nearest. */
function scoreOf(study: FoodStudy, { chip, split, link }: Case): Split & Pick<RatedFood, 'scoredOn'> {
  let best: ReturnType<typeof scoreOf> = { ...split, scoredOn: 'events' };
  const digestion: Window = { unit: 'hours', from: 0, to: chip.digestionHours };
  for (const [scoredOn, window] of [
    ['delay', link?.[0].delay],
    ['anyKind', digestion],
  ] as const) {
    if (!window || smallerSide(best) >= ENTRIES_NEEDED) continue;
    const other = splitByWindow(study, mealsOf(study, chip.id), window);
    if (smallerSide(other) > smallerSide(best)) best = { ...other, scoredOn };
  }
  return best;
}

/** One dreadful day proves nothing, however dreadful: a reaction has to repeat. */
const isOutburst = ({ days, withIt }: Comparison) => days < 3 && withIt.count >= 2 * days;

function evidenceAgainst(study: FoodStudy, chip: Chip, { chance, logFactor }: Finding, link: Link | null): Evidence {
  const evidence = evidenceOf(chance, logFactor, chance >= POSSIBLE && isInseparable(study, chip));
  if (evidence === 'likely' && link?.every(isOutburst)) return 'possible';
  // With hardly a day without it, a slow effect could not have shown.
  return evidence === 'unlikely' && isEatenDaily(study, chip) ? 'unclear' : evidence;
}

export function rate(study: FoodStudy, known: Case): RatedFood | UnratedFood {
  const { chip, finding, link, verdict } = known;
  const { withIt, without, scoredOn } = scoreOf(study, known);
  const food = { chipId: chip.id, food: chipName(chip), eventsWith: withIt.of, eventsWithout: without.of };
  if (chip.id === 'gluten' && study.slice.settings.diagnoses.includes('coeliac')) return { ...food, reason: 'coeliac' };
  if (!finding || withIt.of < ENTRIES_NEEDED) return { ...food, reason: 'fewWith' };
  if (without.of < ENTRIES_NEEDED) return { ...food, reason: 'fewWithout' };

  const { chance } = finding;
  const isRoutine = isByTheClock(study, chip);
  const evidence = isRoutine ? 'unclear' : evidenceAgainst(study, chip, finding, link);
  const score = { score: shareOf(withIt) - shareOf(without), scoreRange: newcombe(withIt, without), scoredOn };
  const doubt = doubtAbout(study, chip, evidence);
  return afterTest({ ...food, ...score, evidence, chance, link: isRoutine ? null : link, doubt }, verdict);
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
