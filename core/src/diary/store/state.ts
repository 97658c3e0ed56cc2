// A version, opened for editing and merging.
import { joinTexts } from '../../text/joinTexts';
import { isRecordType, rulesOf, withDefaults, type DiaryRecord } from '../records/types';
import { plainStamp, type Stamp } from './stamp';
import type { Version } from './version';

export type Fields = Record<string, unknown>;

export type Wording = [stamp: Stamp, text: string];

/** What a version knows of its edits. Whatever is empty is left out when it is stored. */
export interface History {
  /** The stamp of every field that `fields` does not name. */
  base: Stamp;
  fields: Record<string, Stamp>;
  /** For a text that has been edited, each wording that no edit has replaced yet. The body holds them joined. */
  texts: Record<string, Wording[]>;
  /** The stamps of what an edit of the text, or a deletion, saw and replaced. */
  replaced: Stamp[];
  /** Imports that brought this record and were undone. */
  undone: string[];
}

export interface State extends History, Pick<Version, 'id' | 'type' | 'updatedAt'> {
  /** Null once deleted. A record that is only blank has no values, but its fields still have stamps. */
  values: Fields | null;
}

export function opened({ id, type, updatedAt, body, history }: Version): State {
  const stored = JSON.parse(history ?? '{}') as Partial<History>;
  const { base = plainStamp(updatedAt), fields, texts = {}, replaced = [], undone = [] } = stored;
  const values = body ? (JSON.parse(body) as Fields) : fields ? {} : null;
  return { id, type, updatedAt, values, base, fields: fields ?? {}, texts, replaced, undone };
}

export const deletion = ({ id, type }: State, updatedAt: number, replaced: Stamp[], undone: string[]): State => ({
  ...{ id, type, updatedAt, replaced, undone },
  ...{ values: null, base: plainStamp(updatedAt), fields: {}, texts: {} },
});

export const stampOf = ({ fields, base }: State, field: string): Stamp => fields[field] ?? base;

export const wordingsOf = (state: State, field: string): Wording[] =>
  state.texts[field] ?? [[stampOf(state, field), String(state.values?.[field] ?? '')]];

export const joinWordings = (wordings: readonly Wording[]): string => joinTexts(wordings.map(([, text]) => text));

/** The stamps of all that the record now says. */
export const currentStamps = ({ base, fields, texts }: State): Stamp[] => [
  base,
  ...Object.values(fields),
  ...Object.values(texts).flatMap((wordings) => wordings.map(([stamp]) => stamp)),
];

export const allStamps = (state: State): Stamp[] => [...state.replaced, ...currentStamps(state)];

const inOrder = <T>(object: Record<string, T>) =>
  Object.fromEntries(Object.entries(object).sort(([a], [b]) => (a < b ? -1 : 1)));

const asSet = (items: readonly string[]) => [...new Set(items)].sort();

function isBlank({ type, values }: State): boolean {
  if (!values?.id) return true;
  return isRecordType(type) && rulesOf(type).isBlank?.(withDefaults(values as DiaryRecord)) === true;
}

/** Equal states give equal text, in whatever order their edits were met. */
export function closed(state: State): Version {
  const { id, type, updatedAt, values, base, fields, texts, replaced, undone } = state;
  const parts = { fields: inOrder(fields), texts: inOrder(texts), replaced: asSet(replaced), undone: asSet(undone) };
  const body = values && !isBlank(state) ? JSON.stringify(inOrder(values)) : null;
  const history = JSON.stringify({
    base: base === plainStamp(updatedAt) ? undefined : base,
    // This tells a blank record from a deleted one.
    fields: values && !body ? {} : undefined,
    ...Object.fromEntries(Object.entries(parts).filter(([, part]) => Object.keys(part).length)),
  });
  return { id, type, updatedAt, body, history: history === '{}' ? null : history };
}
