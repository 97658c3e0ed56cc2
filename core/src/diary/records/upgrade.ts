// Up to version 0.3.1, some facts were stored as stand-ins. Databases, backups, clouds and CSV files still hold those.
import { builtInChip, englishName } from './chip';
import type { GutEvent } from './event';
import type { Draft } from './types';

const UNTIMED_NOTE = /\n?Time not recorded/;

type EventDraft = Extract<Draft, { type: 'event' }>;

function upgradedEvent(event: EventDraft): EventDraft {
  const { kind, source, assumed, blood, bristol, note } = event;
  const facts: Partial<GutEvent> = {};
  if (source === 'import' && typeof note === 'string' && UNTIMED_NOTE.test(note))
    Object.assign(facts, { untimed: true, note: note.replace(UNTIMED_NOTE, '').trim() });
  if (source === 'import' && assumed && kind === 'bowel') Object.assign(facts, { bristol: null, assumed: false });
  else if (blood === 'alone' && kind === 'bowel')
    Object.assign(facts, { kind: 'blood', bristol: null, formerBristol: bristol ?? undefined });
  return { ...event, ...facts };
}

/** The record with a field for each such fact. One that is of today's form stays as it is. */
export function upgraded(draft: Draft): Draft {
  if (draft.type === 'event' && draft.untimed === undefined) return upgradedEvent(draft);
  const builtIn = draft.type === 'chip' && builtInChip(draft.id);
  return builtIn && draft.label === englishName(builtIn) ? { ...draft, label: null } : draft;
}
