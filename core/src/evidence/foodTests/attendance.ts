import { countsForRates } from '../../diary/days';
import type { FoodTest } from '../../diary/records/foodTest';
import { daysIn } from '../../time/day';
import { hasAnswers } from '../signs/signs';
import type { Study, StudyDay } from '../study';
import { instructionOn } from './plan';

/** How the days of a test went. */
export interface Attendance {
  days: number;
  followed: number;
  slipped: number;
  /** With symptoms on record, and not left out. */
  logged: number;
  leftOut: number;
  /** Most of the days with the food, or of those without, were marked as not done. */
  isAbandoned: boolean;
}

export const hasSigns = (log: StudyDay): boolean =>
  log.used && (countsForRates(log) || hasAnswers(log) || log.symptoms.length > 0);

/** Takes the study of the test's own days. */
export function attendanceOf(test: FoodTest, { slice, days }: Study): Attendance {
  const answers = slice.foodTestDays.filter(({ testId }) => testId === test.id);
  const slips = answers.filter(({ followed }) => !followed).map(({ day }) => instructionOn(test, day));
  const planned = daysIn(slice.range).map((day) => instructionOn(test, day));
  return {
    days: planned.length,
    followed: answers.length - slips.length,
    slipped: slips.length,
    logged: days.filter(hasSigns).length,
    leftOut: slice.checkIns.filter(({ leftOut }) => leftOut).length,
    isAbandoned: ['eat', 'avoid'].some(
      (side) => slips.filter((each) => each === side).length > planned.filter((each) => each === side).length / 2,
    ),
  };
}

/** Some slips go unnoticed even when every day is marked done. */
const MOST_KEPT = 0.8;

/** The share of a reaction that is left to see. A slip works against a day followed; no answer counts for nothing. */
export const shareKept = ({ days, followed, slipped }: Attendance): number =>
  days ? Math.min(MOST_KEPT, Math.max(0, (followed - slipped) / days)) : 0;
