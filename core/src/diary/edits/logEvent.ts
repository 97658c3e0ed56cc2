import type { Writer } from '../store/writer';
import { addDays, dayOf } from '../../time/day';
import { HOUR_MS, type Moment } from '../../time/moment';
import { isTooLate } from '../../time/when';
import { consume } from '../records/consumption';
import { withChanges } from './amend';
import type { GutEvent } from '../records/event';
import { activeChips, foodsOf } from '../foods';
import { shownIds } from '../slice';
import { setting, type Setting } from '../records/settings';

export const NOTE_LIMIT = 500;

export type EventProblem = 'noType' | 'future' | 'longNote';

/** The rules of the log sheet. What an import or a shortcut brought stays valid until the user changes it. */
export function problemsWith(event: GutEvent, now: number, original?: GutEvent): EventProblem[] {
  const problems: EventProblem[] = [];
  const wasUntyped = original?.kind === 'bowel' && original.bristol === null;
  if (event.kind === 'bowel' && event.bristol === null && !wasUntyped) problems.push('noType');
  if (event.at !== original?.at && isTooLate(event, now)) problems.push('future');
  if (event.note.length > Math.max(NOTE_LIMIT, original?.note.length ?? 0)) problems.push('longNote');
  return problems;
}

/** Answers on the log sheet, with what follows from them: blood alone is no stool, and a type makes it one again. */
export function withKind({ kind }: GutEvent, answers: Partial<GutEvent>): Partial<GutEvent> {
  if (answers.blood === 'alone') return { ...answers, kind: 'blood', bristol: null };
  if (kind !== 'blood' || !('blood' in answers || answers.bristol)) return answers;
  return { blood: 'obvious', ...answers, kind: 'bowel' };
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

/** A food ticked with no "when?" is timed from its event, so it moves with the event and goes with the tick. */
async function followEvent(writer: Writer, event: GutEvent, chipId: string, isSelected: boolean): Promise<void> {
  const intake = await writer.record('consumption', recalledId(event.id, chipId));
  if (!intake?.approximate || intake.chipId !== chipId) return;
  if (isSelected) await writer.put([{ ...intake, at: event.at, offset: event.offset }]);
  else await writer.remove([intake.id]);
}

function lastUsed({ bristol, gasIntensity }: GutEvent): Setting[] {
  if (bristol) return [setting('lastBristol', bristol)];
  return gasIntensity ? [setting('lastGasIntensity', gasIntensity)] : [];
}

type HoursBefore = Partial<Record<string, number>>;

/** Keeps the intakes that come from an event's ticks in step with them. */
async function recallFoods(
  writer: Writer,
  event: GutEvent,
  tickedBefore: string[],
  hoursBefore: HoursBefore,
): Promise<void> {
  if (!event.ticked.length && !tickedBefore.length) return;
  const day = dayOf(event, 0);
  const slice = await writer.slice({ from: day, to: addDays(day, 1) });
  const { chips, consumptions } = slice;
  const shownAs = shownIds(slice);
  const ticked = event.ticked.map(shownAs);
  const selected = foodsOf({ at: event.at, ticked, unticked: event.unticked.map(shownAs) }, consumptions);

  for (const chipId of tickedBefore) await followEvent(writer, event, chipId, selected.includes(shownAs(chipId)));

  const known = new Set([...tickedBefore.map(shownAs), ...activeChips(consumptions, event.at).keys()]);
  const recalled = chips
    .filter(({ id }) => ticked.includes(id) && !known.has(id))
    .map((chip) => {
      const hours = hoursBefore[chip.id];
      const eaten = { at: event.at - (hours ?? 0) * HOUR_MS, offset: event.offset };
      return {
        ...consume(recalledId(event.id, chip.id), chip, eaten),
        recalled: true,
        approximate: hours === undefined,
      };
    });
  await writer.put(recalled);
}

/**
 * Saves from the log sheet. `hoursBefore` holds the answers to "when?" for newly ticked foods, and `seen` is the entry
 * as it was when the sheet opened to edit it.
 */
export async function logEvent(
  writer: Writer,
  edited: GutEvent,
  hoursBefore: HoursBefore = {},
  seen?: GutEvent,
): Promise<void> {
  const original = seen ? await writer.record('event', edited.id) : null;
  const event = seen ? withChanges(original, seen, edited) : edited;
  await recallFoods(writer, event, original?.ticked ?? [], hoursBefore);
  await writer.put([event, ...(!original || original.assumed ? lastUsed(event) : [])]);
}
