import { dayOf } from '../../time/day';
import type { Moment } from '../../time/moment';
import type { GutEvent } from '../records/event';
import { setting, type Setting } from '../records/settings';
import type { Writer } from '../store/writer';
import { withChanges } from './amend';
import { isNoteTooLong } from './note';
import { wholeEvent } from './ticks';

export type EventProblem = 'noType' | 'longNote';

/** The rules of the log sheet, apart from `isTooLate`. What a file brought stays valid until the user changes it. */
export function problemsWith(event: GutEvent, original?: GutEvent): EventProblem[] {
  const problems: EventProblem[] = [];
  const wasUntyped = original?.kind === 'bowel' && original.bristol === null;
  if (event.kind === 'bowel' && event.bristol === null && !wasUntyped) problems.push('noType');
  if (isNoteTooLong(event.note, original?.note)) problems.push('longNote');
  return problems;
}

/** Answers on the log sheet, with what follows from them: blood alone is no stool, and a type makes it one again. */
export function withKind({ kind }: GutEvent, answers: Partial<GutEvent>): Partial<GutEvent> {
  if (answers.blood === 'alone') return { ...answers, kind: 'blood', bristol: null };
  if (kind !== 'blood' || !('blood' in answers || answers.bristol)) return answers;
  return { blood: 'obvious', ...answers, kind: 'bowel' };
}

/** The latest stress level given on the moment's day, up to that moment. */
export function stressEarlierThatDay(events: readonly GutEvent[], moment: Moment, dayStartHour: number): number | null {
  const day = dayOf(moment, dayStartHour);
  const earlier = events.filter(
    (event) => event.stress !== null && event.at <= moment.at && dayOf(event, dayStartHour) === day,
  );
  return earlier.at(-1)?.stress ?? null;
}

function lastUsed({ bristol, gasIntensity }: GutEvent): Setting[] {
  if (bristol) return [setting('lastBristol', bristol)];
  return gasIntensity ? [setting('lastGasIntensity', gasIntensity)] : [];
}

/** Saves from the log sheet. `seen` is the entry as it was when the sheet opened to edit it. */
export async function logEvent(writer: Writer, edited: GutEvent, seen?: GutEvent): Promise<void> {
  const original = seen ? await wholeEvent(writer, edited.id) : null;
  const event = seen ? withChanges(original, seen, edited) : edited;
  await writer.put([event, ...(!original || original.assumed ? lastUsed(event) : [])]);
}
