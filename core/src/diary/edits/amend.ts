import type { Writer } from '../store/writer';
import type { DiaryRecord } from '../records/types';

/**
 * The stored record with only the fields that the user changed. What a screen shows is not safe to write back whole:
 * a sync may have changed it since, and a slice gives merged chips another id.
 */
export function withChanges<R extends DiaryRecord>(stored: R | null, seen: R, edited: R): R {
  const changed = Object.entries(edited).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(seen[field as keyof R]),
  );
  return { ...(stored ?? edited), ...Object.fromEntries(changed) };
}

/** Saves an edit of the record that was on screen as `seen`. */
export async function amend(writer: Writer, seen: DiaryRecord, edited: DiaryRecord): Promise<void> {
  await writer.put([withChanges(await writer.record(seen.type, seen.id), seen, edited)]);
}
