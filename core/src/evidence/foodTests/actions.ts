import { answerCheckIn } from '../../diary/edits/checkIn';
import { foodTestDay, type FoodTest, type StopReason } from '../../diary/records/foodTest';
import type { Writer } from '../../diary/store/writer';
import { daysIn, type Day } from '../../time/day';
import { openTests, plannedRange } from './plan';
import { openProgramme } from './programme/course';

/** False when another test is open, which a sync may have brought in since the screen was drawn. */
export async function startTest(writer: Writer, test: FoodTest, today: Day): Promise<boolean> {
  const profile = await writer.profile();
  if (openTests(profile.foodTests, today).length || openProgramme(profile, today)) return false;
  await writer.put([test]);
  return true;
}

/** A test that has not begun leaves nothing behind. */
export async function stopTest(writer: Writer, test: FoodTest, today: Day, stopReason: StopReason): Promise<void> {
  if (today < test.startDay) await writer.remove([test.id]);
  else await writer.put([{ ...test, stoppedDay: today, stopReason }]);
}

/** Settles the clash of two devices that each started a test. */
export async function keepOnly(writer: Writer, kept: FoodTest, today: Day): Promise<void> {
  for (const test of openTests((await writer.profile()).foodTests, today))
    if (test.id !== kept.id) await stopTest(writer, test, today, 'other');
}

/** Uses the day's check-in, so that the trigger analysis leaves the day out too. */
export async function markIll(writer: Writer, day: Day, ill: boolean): Promise<void> {
  await answerCheckIn(writer, day, { leftOut: ill ? 'illness' : null });
}

/** The ids of a test and of every answer that it can have. */
export const idsOf = (test: FoodTest): string[] => [
  test.id,
  ...daysIn(plannedRange(test)).map((day) => foodTestDay(test.id, day, true).id),
];
