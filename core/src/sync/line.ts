import * as z from 'zod';
import { admit, ownType } from '../diary/store/admit';
import type { Version } from '../diary/store/version';

const lineSchema = z.tuple([z.string().min(1), z.string().min(1), z.int().min(0), z.unknown()], z.unknown());

/** `[id, type, updatedAt, record or null, history]` as one line of JSON. */
export const toLine = ({ id, type, updatedAt, body, history }: Version): string =>
  `[${JSON.stringify(id)},${JSON.stringify(ownType(type))},${updatedAt},${body ?? 'null'}${history ? `,${history}` : ''}]\n`;

/** Throws for a line of another shape. */
export function fromLine(line: string): Version {
  const [id, type, updatedAt, record = null, history] = lineSchema.parse(JSON.parse(line));
  return admit({ id, type, updatedAt, history: history ? JSON.stringify(history) : null }, record);
}
