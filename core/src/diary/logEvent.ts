import type { Writer } from '../store/writer';
import { addDays, dayOf } from '../time/day';
import { HOUR_MS, type Moment } from '../time/moment';
import { isTooLate } from '../time/when';
import { consume, type Consumption } from './consumption';
import type { GutEvent } from './event';
import { activeChips } from './foods';
import { setting } from './settings';

export const NOTE_LIMIT = 500;

export type EventProblem = 'noType' | 'future' | 'longNote';

/** The rules of the log sheet. What an import or a shortcut brought stays valid until the user changes it. */
export function problemsWith(event: GutEvent, now: number, original?: GutEvent): EventProblem[] {
  const problems: EventProblem[] = [];
  if (event.kind === 'bowel' && event.bristol === null) problems.push('noType');
  if (event.at !== original?.at && isTooLate(event, now)) problems.push('future');
  if (event.note.length > Math.max(NOTE_LIMIT, original?.note.length ?? 0)) problems.push('longNote');
  return problems;
}

type Ticks = Pick<GutEvent, 'ticked' | 'unticked'>;

/** Records only how the choice differs from what is active, so that food logged later still counts. */
export function withFood({ ticked, unticked }: Ticks, chipId: string, selected: boolean, isActive: boolean): Ticks {
  const without = (chipIds: string[]) => chipIds.filter((id) => id !== chipId);
  return {
    ticked: selected && !isActive ? [...without(ticked), chipId] : without(ticked),
    unticked: !selected && isActive ? [...without(unticked), chipId] : without(unticked),
  };
}

/** The latest stress level given on the moment's day, up to that moment. */
export function stressEarlierThatDay(events: readonly GutEvent[], moment: Moment, dayStartHour: number): number | null {
  const day = dayOf(moment, dayStartHour);
  const earlier = events.filter(
    (event) => event.stress !== null && event.at <= moment.at && dayOf(event, dayStartHour) === day,
  );
  return earlier.at(-1)?.stress ?? null;
}

const recalledId = (eventId: string, chipId: string) => `${eventId}:${chipId}`.slice(-100);

/** Saves from the log sheet. `hoursBefore` holds the answers to "when?" for newly ticked foods. */
export async function logEvent(
  writer: Writer,
  event: GutEvent,
  hoursBefore: Partial<Record<string, number>> = {},
): Promise<void> {
  const original = await writer.record('event', event.id);
  const day = dayOf(event, 0);
  const { chips, consumptions } = await writer.slice({ from: day, to: addDays(day, 1) });
  const active = activeChips(consumptions, event.at);

  const recalled: Consumption[] = [];
  for (const chip of chips.filter(({ id }) => event.ticked.includes(id))) {
    const id = recalledId(event.id, chip.id);
    if (original?.ticked.includes(chip.id)) {
      // A food ticked here was timed from the event, so it moves with it.
      const earlier = await writer.record('consumption', id);
      if (earlier?.approximate) recalled.push({ ...earlier, at: event.at, offset: event.offset });
    } else if (!active.has(chip.id)) {
      const hours = hoursBefore[chip.id];
      const eaten = { at: event.at - (hours ?? 0) * HOUR_MS, offset: event.offset };
      recalled.push({ ...consume(id, chip, eaten), recalled: true, approximate: hours === undefined });
    }
  }

  const lastUsed = original
    ? []
    : event.bristol
      ? [setting('lastBristol', event.bristol)]
      : event.gasIntensity
        ? [setting('lastGasIntensity', event.gasIntensity)]
        : [];
  await writer.put([event, ...recalled, ...lastUsed]);
}
