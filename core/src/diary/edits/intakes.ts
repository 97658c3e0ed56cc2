import type { Writer } from '../store/writer';
import type { Moment } from '../../time/moment';
import { activeUntil, type Consumption } from '../records/consumption';
import type { TimedRecord } from '../records/types';
import { amend } from './amend';
import { amendTick } from './ticks';

async function stopInMeal(writer: Writer, mealId: string, chipId: string, now: number): Promise<void> {
  const meal = await writer.record('meal', mealId);
  if (meal) await writer.put([{ ...meal, stops: { ...meal.stops, [chipId]: now } }]);
}

/** Switches off, from now on, the intakes that keep a chip active. */
export async function stopChip(
  writer: Writer,
  consumptions: readonly Consumption[],
  chipId: string,
  now: number,
): Promise<void> {
  const stop = { stoppedAt: now };
  for (const food of consumptions) {
    if (food.chipId !== chipId || food.at > now || now >= activeUntil(food)) continue;
    if (food.inMeal) await stopInMeal(writer, food.inMeal, chipId, now);
    else await (food.tickedOn ? amendTick(writer, food, stop) : amend(writer, food, { ...food, ...stop }));
  }
}

/** For a food whose time the user has set, which is then no guess. If stopped it stays off: past its stop, it stops now. */
export function retimed(food: Consumption, now: number): Consumption {
  const stoppedAt = food.stoppedAt !== null && food.stoppedAt <= food.at ? now : food.stoppedAt;
  return { ...food, approximate: false, stoppedAt };
}

/**
 * Gives another time to all that was tapped at one sitting on the food sheet, whose ids start with "`id`:". Returns
 * the time that they had, if there are any.
 */
export async function moveSitting(writer: Writer, id: string, { at, offset }: Moment): Promise<Moment | undefined> {
  const records = await writer.where<TimedRecord>(`id > ?1 || ':' AND id < ?1 || ';'`, [id]);
  await writer.put(records.map((record) => ({ ...record, at, offset })));
  return records[0];
}
