import { HOUR_MS } from '../../time/moment';
import type { Chip } from '../records/chip';
import type { Consumption } from '../records/consumption';
import { MAX_HOURS_BEFORE, type GutEvent, type Tick } from '../records/event';
import { shownIds } from '../slice';
import type { Writer } from '../store/writer';
import { newTick, storedIntakes, ticksWith } from '../ticks';
import { amend } from './amend';

/** Takes an edit back. */
export type Undo = (writer: Writer) => Promise<void>;

type Foods = Pick<GutEvent, 'ticked' | 'unticked' | 'ticks'>;

/**
 * Records only how the choice differs from what is active, so that food logged later still counts. `isActive` leaves
 * out the entry's own ticks.
 */
export function withFood({ ticked, unticked, ticks }: Foods, chip: Chip, selected: boolean, isActive: boolean): Foods {
  const without = (chipIds: string[]) => chipIds.filter((id) => id !== chip.id);
  const others = ticks?.filter(({ chipId }) => chipId !== chip.id) ?? null;
  return selected && !isActive
    ? { ticked: [...without(ticked), chip.id], unticked: without(unticked), ticks: [...(others ?? []), newTick(chip)] }
    : {
        ticked: without(ticked),
        unticked: without(unticked).concat(!selected && isActive ? chip.id : []),
        ticks: others,
      };
}

/** Says more about a food that is ticked. */
export function withTick({ ticks }: Foods, chip: Chip, fields: Partial<Tick>): Pick<Foods, 'ticks'> {
  const all = ticks?.some(({ chipId }) => chipId === chip.id) ? ticks : [...(ticks ?? []), newTick(chip)];
  return { ticks: all.map((tick) => (tick.chipId === chip.id ? { ...tick, ...fields } : tick)) };
}

/** The stored entry, ready to be changed: intakes that version 0.3.1 kept beside it are first moved into it. */
export async function wholeEvent(writer: Writer, id: string): Promise<GutEvent | null> {
  const event = await writer.record('event', id);
  if (!event?.ticked.length) return event;
  const near = await writer.where<Consumption>(`type = 'consumption' AND at BETWEEN ? AND ? ORDER BY at`, [
    event.at - MAX_HOURS_BEFORE * HOUR_MS,
    event.at,
  ]);
  const stored = storedIntakes(event, near);
  if (!stored.size) return event;
  const whole = { ...event, ticks: ticksWith(event, stored) };
  await writer.remove([...stored.values()].map((food) => food.id));
  await writer.put([whole]);
  return whole;
}

/** Deletes records. */
export async function removeWhole(writer: Writer, ids: readonly string[]): Promise<Undo | null> {
  for (const id of ids) await wholeEvent(writer, id);
  const removed = await writer.remove(ids);
  return removed.length ? (later) => later.put(removed) : null;
}

/** Changes the tick that an intake comes from, or with null takes it off its entry. */
export async function amendTick(
  writer: Writer,
  { tickedOn = '', chipId, hours }: Consumption,
  fields: Partial<Tick> | null,
): Promise<Undo | null> {
  const before = await wholeEvent(writer, tickedOn);
  if (!before || !chipId) return null;
  const shown = shownIds(await writer.profile());
  const isOther = (id: string) => shown(id) !== chipId;
  const others = before.ticks?.filter((tick) => isOther(tick.chipId)) ?? [];
  const own = before.ticks?.find((tick) => !isOther(tick.chipId)) ?? newTick({ id: chipId, digestionHours: hours });
  const after = fields
    ? { ...before, ticks: [...others, { ...own, ...fields }] }
    : { ...before, ticks: others, ticked: before.ticked.filter(isOther) };
  await writer.put([after]);
  return (later) => amend(later, after, before);
}
