import * as z from 'zod';
import { InvalidRecordError, isRecordType, validate, type Draft } from '../diary/records/types';
import type { Version } from '../diary/store/version';

/**
 * Marks the stored type of a record that breaks this version's rules, perhaps because a later version widened them.
 * No screen reads that type, and the record travels on unharmed.
 */
const SET_ASIDE = '!';

const lineSchema = z.tuple([z.string().min(1), z.string().min(1), z.int().min(0), z.unknown()], z.unknown());

/** `[id, type, updatedAt, record or null]` as one line of JSON. */
export function toLine({ id, type, updatedAt, body }: Version): string {
  const ownType = type.startsWith(SET_ASIDE) ? type.slice(SET_ASIDE.length) : type;
  return `[${JSON.stringify(id)},${JSON.stringify(ownType)},${updatedAt},${body ?? 'null'}]\n`;
}

/** Throws for a line of another shape. */
export function fromLine(line: string): Version {
  const [id, type, updatedAt, record = null] = lineSchema.parse(JSON.parse(line));
  if (record === null) return { id, type, updatedAt, body: null };
  const usable = isRecordType(type) ? completed(record as Draft, id, type) : record;
  return { id, type: usable === null ? SET_ASIDE + type : type, updatedAt, body: JSON.stringify(usable ?? record) };
}

/** Null if the record is invalid. Unknown fields stay, and missing ones take their defaults, as screens expect. */
function completed(draft: Draft, id: string, type: string): object | null {
  if (draft.id !== id || draft.type !== type) return null;
  try {
    return { ...draft, ...validate(draft), ...draft };
  } catch (error) {
    if (error instanceof InvalidRecordError) return null;
    throw error;
  }
}
