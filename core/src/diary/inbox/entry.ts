import * as z from 'zod';
import { id, level, moment } from '../records/fields';

/** One tap on a quick-logging surface. Swift and Kotlin write the same text: core/test/diary/inbox/entry.txt pins it. */
const entrySchema = z
  .object({
    v: z.literal(1),
    id,
    kind: z.enum(['bowel', 'gas']),
    /** Unbounded, as no reading of a wrong clock may cost the entry. */
    at: z.int(),
    offset: moment.offset,
    /** A type that the user chose. Surfaces know nothing of the diary, so the merge supplies the last-used one. */
    bristol: level(1, 7),
  })
  .refine(({ kind, bristol }) => kind === 'bowel' || bristol === null);

export type InboxEntry = z.output<typeof entrySchema>;

export const inboxText = ({ id, kind, at, offset, bristol }: Omit<InboxEntry, 'v'>): string =>
  JSON.stringify({ v: 1, id, kind, at, offset, bristol });

/** Null for a damaged file. */
export function parseEntry(text: string): InboxEntry | null {
  try {
    return entrySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
