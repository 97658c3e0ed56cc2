import type { FoodTest } from '../../diary/records/foodTest';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import type { Comparison } from '../counts/compare';
import type { Link } from '../counts/link';
import { claimOf, type Claim } from '../model/claim';
import { logSum, weigh } from '../model/weigh';
import { attendanceOf, hasSigns, shareKept, type Attendance } from './attendance';
import { sidesOf } from './design';
import { plainestLink, signApart, signsOverPeriods } from './figures';
import { bestFit, chanceOfFluke, levelsOf, patternsOf } from './fluke';
import { periodOn, plannedDays } from './plan';
import { barrierToContinuing } from './safety';
import { sliceFor } from './sealed';
import { trialOf, type Trial } from './trial';

/** The newest design of test that this version can read. */
const METHOD = 1;

/** A little under 5%, which leaves room for tests that are stopped early. */
const FLUKE_LIMIT = 0.045;
/** People stop when the food looks guilty, which alone would blame innocent foods: the bar is higher then. */
const FLUKE_LIMIT_IF_STOPPED = 0.005;
/** To clear a food, the symptoms must be this much likelier without a reaction than with one. */
const CLEARING_ODDS = 4;
/** Clearing also needs entries on this share of the days, and this share of a reaction left after slips. */
const LEAST_SHARE = 0.5;

export type Doubt =
  'notFollowed' | 'newerMethod' | 'coeliac' | 'blood' | 'stopped' | 'fewEntries' | 'slips' | 'oneSign' | 'close';

type Answer = { answer: 'affects'; link: Link } | { answer: 'noEffect' } | { answer: 'unclear'; doubt: Doubt };

export type Verdict = Answer & {
  /** The randomisation test's p-value. */
  fluke: number;
  attendance: Attendance;
  /** What the answer rests on: the signs that moved, each in its own hours, or else every sign over whole periods. */
  figures: Comparison[];
  /** For the picture: the symptoms after each logged period, where 0 is usual for those weeks and more is worse. */
  periods: { withFood: boolean; level: number }[];
};

/** Nothing is said of a test that was not followed, or that this version cannot read. */
export const isVoid = (verdict: Verdict): boolean =>
  verdict.answer === 'unclear' && ['notFollowed', 'newerMethod'].includes(verdict.doubt);

/**
 * The verdict of a test that has ended, from a slice that covers `rangeOf(test)`.
 * Every period counts for the side that it was drawn for, slips included: people slip when they feel unwell.
 */
export function* judge(test: FoodTest, covering: DiarySlice): Job<Verdict> {
  const trial = yield* stage(0, 0.2, trialOf(test, sliceFor(test, covering)));
  const { study, symptoms, exposures } = trial;
  const attendance = attendanceOf(test, study);
  if (test.method > METHOD || attendance.isAbandoned) {
    const doubt = test.method > METHOD ? 'newerMethod' : 'notFollowed';
    return { answer: 'unclear', doubt, fluke: 1, attendance, figures: [], periods: [] };
  }

  const order = sidesOf(test);
  const patterns = yield* stage(0.2, 0.3, patternsOf(trial, test.outcome));
  const fluke = yield* stage(0.3, 0.9, chanceOfFluke(patterns, order));
  const claim = claimOf(exposures, symptoms);
  const cutShort = attendance.days < plannedDays(test);
  const isBeyondChance = fluke <= (cutShort ? FLUKE_LIMIT_IF_STOPPED : FLUKE_LIMIT);
  // Among days that are all but identical some order fits best, so a plain count has to show the reaction too.
  const best = isBeyondChance ? bestFit(patterns, order) : undefined;
  const link = best && (yield* stage(0.9, 0.9, plainestLink(trial, claim, best)));
  yield 0.9;
  const overPeriods = signsOverPeriods(test, trial);
  const blood = overPeriods.filter(({ change }) => change === 'blood');
  const shown = (figures: Comparison[], pictured = patterns) => {
    const levels = levelsOf(pictured, order.length);
    const logged = new Set(study.days.filter(hasSigns).map(({ day }) => periodOn(test, day)));
    const periods = [...logged].map((period) => ({ withFood: order[period] === 1, level: levels[period] ?? 0 }));
    return { fluke, attendance, figures, periods };
  };
  // Short of a finding, the pattern that happens to fit best would make the picture look like one.
  if (best && link) return { answer: 'affects', link, ...shown([...link, ...blood], [best]) };

  const unclear = (doubt: Doubt, figures = overPeriods): Verdict => ({ answer: 'unclear', doubt, ...shown(figures) });
  const kept = shareKept(attendance);
  // Coeliac disease does its harm with or without symptoms.
  if (barrierToContinuing(test, study.slice.settings.diagnoses) === 'coeliac') return unclear('coeliac');
  if (blood.length) return unclear('blood');
  if (cutShort || test.stopReason === 'symptoms') return unclear('stopped');
  if (attendance.logged < LEAST_SHARE * attendance.days) return unclear('fewEntries');
  if (kept < LEAST_SHARE) return unclear('slips');
  if (isBeyondChance || logFactorIfItMatters(claim, trial, kept) > -Math.log(CLEARING_ODDS)) return unclear('close');
  const apart = signApart(trial, overPeriods, patterns, order);
  if (apart) return unclear('oneSign', [apart]);
  return { answer: 'noEffect', ...shown(overPeriods) };
}

/** The claim's Bayes factor for a reaction of the usual strength, of which slips leave this share to see. */
function logFactorIfItMatters({ delays }: Claim, { symptoms }: Trial, kept: number): number {
  const hypotheses = symptoms.hypotheses.map((hypothesis) => ({
    ...hypothesis,
    strength: { usual: kept * hypothesis.strength.usual, range: 0.1 },
  }));
  return logSum(delays.map((signal) => Math.log(signal.chance) + weigh(signal, hypotheses)));
}
