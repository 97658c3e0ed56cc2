import { blankCheckIn } from '../../diary/records/checkIn';
import type { FoodTest } from '../../diary/records/foodTest';
import { narrow, type DiarySlice } from '../../diary/slice';
import type { Writer } from '../../diary/store/writer';
import { daysIn, type Day } from '../../time/day';
import { endedTests, rangeOf } from './plan';

/** The days that a test leaves out: those fixed when its verdict was first shown, or until then the check-ins'. */
export function daysLeftOut(test: FoodTest, { checkIns }: DiarySlice): Day[] {
  const { from, to } = rangeOf(test);
  return test.leftOutDays ?? checkIns.flatMap(({ day, leftOut }) => (leftOut && day >= from && day <= to ? day : []));
}

/** The diary as a test's verdict reads it. */
export function sliceFor(test: FoodTest, covering: DiarySlice): DiarySlice {
  const slice = narrow(covering, rangeOf(test));
  const leftOut = daysLeftOut(test, slice);
  const checkIns = daysIn(slice.range).map((day) => ({
    ...(slice.checkIns.find((checkIn) => checkIn.day === day) ?? blankCheckIn(day)),
    leftOut: leftOut.includes(day) ? ('other' as const) : null,
  }));
  return { ...slice, checkIns };
}

export const unsealedTests = (tests: readonly FoodTest[], today: Day): FoodTest[] =>
  endedTests(tests, today).filter(({ leftOutDays }) => !leftOutDays);

/** To be called before any verdict is shown, so that no day can be left out, or put back, to steer it. */
export async function sealTests(writer: Writer, today: Day): Promise<void> {
  for (const test of unsealedTests((await writer.profile()).foodTests, today))
    await writer.put([{ ...test, leftOutDays: daysLeftOut(test, await writer.slice(rangeOf(test))) }]);
}
