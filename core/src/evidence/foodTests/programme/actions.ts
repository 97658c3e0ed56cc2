import { answerCheckIn } from '../../../diary/edits/checkIn';
import type { Undo } from '../../../diary/edits/ticks';
import { checkInId } from '../../../diary/records/checkIn';
import type { Challenge, ChallengeStop, Programme } from '../../../diary/records/programme';
import type { Writer } from '../../../diary/store/writer';
import type { Day } from '../../../time/day';
import type { Moment } from '../../../time/moment';
import { openTests } from '../plan';
import { mealIdOf, type Portion } from './challenge';
import { openProgramme } from './course';
import { portionWords } from './foods';

/** False when a programme or a food test is open, which a sync may have brought in since the screen was drawn. */
export async function startProgramme(
  writer: Writer,
  plan: Pick<Programme, 'startDay' | 'weeks' | 'groups' | 'isVegan'>,
  today: Day,
): Promise<boolean> {
  const profile = await writer.profile();
  if (openProgramme(profile, today) || openTests(profile.foodTests, today).length) return false;
  await writer.put([{ type: 'programme', id: `programme:${today}`, madeDay: today, ...plan }]);
  return true;
}

/** One whose restriction has not begun leaves nothing behind. */
export async function endProgramme(writer: Writer, programme: Programme, today: Day): Promise<void> {
  if (today < programme.startDay) await writer.remove([programme.id]);
  else await writer.put([{ ...programme, endedDay: today }]);
}

export async function logPortion(writer: Writer, challenge: Challenge, portion: Portion, now: Moment): Promise<void> {
  const id = mealIdOf(challenge, portion.place);
  if (await writer.record('meal', id)) return;
  await writer.put([{ type: 'meal', id, words: portionWords(challenge.food, portion.size), ...now }]);
}

/** An illness or a trip is left out of the trigger analysis too. */
export async function stopChallenge(
  writer: Writer,
  challenge: Challenge,
  today: Day,
  stopReason: ChallengeStop,
): Promise<Undo> {
  const before = (await writer.record('checkIn', checkInId(today)))?.leftOut ?? null;
  const leftOut = stopReason === 'illness' || stopReason === 'travel' ? stopReason : null;
  await writer.put([{ ...challenge, stoppedDay: today, stopReason }]);
  if (leftOut) await answerCheckIn(writer, today, { leftOut });
  return async (later) => {
    await later.put([challenge]);
    if (leftOut) await answerCheckIn(later, today, { leftOut: before });
  };
}
