import type { FoodTest } from '../../diary/records/foodTest';
import type { DiarySlice } from '../../diary/slice';
import { dayCount } from '../../time/day';
import { usableLogs } from './readings';

/** How the days of a test went. */
export interface Attendance {
  days: number;
  followed: number;
  slipped: number;
  /** With symptoms on record, and not left out. */
  logged: number;
  leftOut: number;
}

/** Takes the slice of the test's own days. */
export function attendanceOf(test: FoodTest, slice: DiarySlice): Attendance {
  const answers = slice.foodTestDays.filter(({ testId }) => testId === test.id);
  const followed = answers.filter((answer) => answer.followed).length;
  return {
    days: Math.max(0, dayCount(slice.range)),
    followed,
    slipped: answers.length - followed,
    logged: usableLogs(slice).length,
    leftOut: slice.checkIns.filter(({ leftOut }) => leftOut).length,
  };
}

/** Some slips go unnoticed even when every day is marked done. */
const MOST_KEPT = 0.8;

/** The share of a reaction that is left to see. A slip works against a day followed; no answer counts for nothing. */
export const shareKept = ({ days, followed, slipped }: Attendance): number =>
  days ? Math.min(MOST_KEPT, Math.max(0, (followed - slipped) / days)) : 0;
