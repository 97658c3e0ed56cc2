import { joinTexts } from '../../text/joinTexts';
import { rulesOf, type DiaryRecord } from '../records/types';
import { changedFields } from '../store/revise';
import type { Writer } from '../store/writer';

/**
 * The stored record with only the fields that the user changed. What a screen shows is not safe to write back whole:
 * a sync may have changed it since, and a slice gives merged chips another id.
 */
export function withChanges<R extends DiaryRecord>(stored: R | null, seen: R, edited: R): R {
  if (!stored) return edited;
  const result = { ...stored };
  for (const field of changedFields(seen, edited)) {
    const isUnseenText = field === rulesOf(edited.type).text && stored[field] !== seen[field];
    Object.assign(result, {
      [field]: isUnseenText ? joinTexts([`${stored[field]}`, `${edited[field]}`]) : edited[field],
    });
  }
  return result;
}

/** Saves an edit of the record that was on screen as `seen`, and of the twins that it stands for. */
export async function amend(writer: Writer, seen: DiaryRecord, edited: DiaryRecord): Promise<void> {
  const twins = rulesOf(seen.type).place === 'profile' ? (await writer.profile()).twins : {};
  for (const id of [seen.id, ...Object.keys(twins).filter((twin) => twins[twin] === seen.id)])
    await writer.put([withChanges(await writer.record(seen.type, id), seen, edited)]);
}
