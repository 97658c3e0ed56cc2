import type { FoodTest } from '../../diary/records/foodTest';
import { narrow, type DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { dot } from '../stats/vectors';
import { attendanceOf, shareKept, type Attendance } from './attendance';
import { contrastsOf, type Contrast } from './contrasts';
import { sidesOf } from './design';
import { bestFit, chanceOfFluke, oddsOfReaction, withinBlocks } from './evidence';
import { plannedDays, rangeOf } from './plan';
import { weightOf, type Pattern } from './reactions';
import { readingsOf, usableLogs, type Sign } from './readings';
import { barrierToContinuing } from './safety';
import { periodOf, sideOf, type Side } from './sides';

const METHOD = 1;

/** A little under 5%, which leaves room for tests that are stopped early. */
const FLUKE_LIMIT = 0.045;
/** People stop when the food looks guilty, which alone would blame innocent foods: the bar is higher then. */
const FLUKE_LIMIT_IF_STOPPED = 0.005;
/** To clear a food, the symptoms must be this much likelier without a reaction than with one. */
const CLEARING_ODDS = 5;
/** Clearing also needs entries on this share of the days, and this share of a reaction left after slips. */
const LEAST_SHARE = 0.5;

export type Doubt = 'stopped' | 'fewEntries' | 'slips' | 'close' | 'coeliac' | 'newerMethod';

type Answer =
  { answer: 'affects'; pattern: Pattern; sign: Sign } | { answer: 'noEffect' } | { answer: 'unclear'; doubt: Doubt };

export type Verdict = Answer & {
  /** The randomisation test's p-value. */
  fluke: number;
  attendance: Attendance;
  withFood: Side;
  without: Side;
  /** For the picture: the symptoms after each logged period, where 0 is usual for those weeks and more is worse. */
  periods: { withFood: boolean; level: number }[];
};

function blend(test: FoodTest, contrasts: readonly Contrast[]): number[] {
  return [...test.order].map((_, period) =>
    contrasts.reduce(
      (total, { pattern, scores }) => total + weightOf(pattern, test.outcome) * (scores[period] ?? 0),
      0,
    ),
  );
}

/**
 * The verdict of a test that has ended, from a slice that covers `rangeOf(test)`.
 * Every period counts for the side that it was drawn for, slips included: people slip when they feel unwell.
 */
export function* judge(test: FoodTest, covering: DiarySlice): Job<Verdict> {
  const slice = narrow(covering, rangeOf(test));
  const { dayStartHour, diagnoses } = slice.settings;
  const logs = usableLogs(slice);
  const attendance = attendanceOf(test, slice);
  const sides = sidesOf(test);
  yield 0;
  const readings = readingsOf(logs, test.startDay, dayStartHour);
  yield 0;
  const contrasts = yield* stage(0, 0.4, contrastsOf(test, readings, dayStartHour));
  const fluke = yield* stage(0.4, 1, chanceOfFluke(contrasts, test.outcome, sides));
  const best = bestFit(contrasts, test.outcome, sides);

  function decide(): Answer {
    const unclear = (doubt: Doubt): Answer => ({ answer: 'unclear', doubt });
    const cutShort = attendance.days < plannedDays(test);
    const kept = shareKept(attendance);
    if (test.method !== METHOD) return unclear('newerMethod');
    // Among days that are all but identical, some order fits best; that is no reaction.
    const isSizeable = dot(best.scores, sides) > Math.sqrt(best.information);
    if (isSizeable && fluke <= (cutShort ? FLUKE_LIMIT_IF_STOPPED : FLUKE_LIMIT))
      return { answer: 'affects', pattern: best.pattern, sign: best.leadingSign };
    // Coeliac disease does its harm with or without symptoms.
    if (barrierToContinuing(test, diagnoses) === 'coeliac') return unclear('coeliac');
    if (cutShort || test.stopReason === 'symptoms') return unclear('stopped');
    if (attendance.logged < LEAST_SHARE * attendance.days) return unclear('fewEntries');
    if (kept < LEAST_SHARE) return unclear('slips');
    return oddsOfReaction(contrasts, sides, kept) <= 1 / CLEARING_ODDS ? { answer: 'noEffect' } : unclear('close');
  }

  const answer = decide();
  // Short of a finding, the reaction that happens to fit best would make the picture look like one.
  const levels = withinBlocks(answer.answer === 'affects' ? best.scores : blend(test, contrasts));
  return {
    ...answer,
    fluke,
    attendance,
    withFood: sideOf(test, logs, 'F'),
    without: sideOf(test, logs, 'N'),
    periods: [...new Set(logs.map((log) => periodOf(test, log)))].map((period) => ({
      withFood: sides[period] === 1,
      level: levels[period] ?? 0,
    })),
  };
}
