import { partsOf } from '../job';
import type { Diary } from '../store/diary';
import type { Reader } from '../store/reader';
import { nextStamp, supersedes, type Version } from '../store/version';
import { REMINDED_KEY } from './reminder';

const ROWS_A_READ = 250;

/** What a backup would do to each of its entries. Settings are restored too, but are not counted. */
export interface RestorePreview {
  added: number;
  /** The backup has a later edit. */
  updated: number;
  /** Here already, the same or newer. */
  kept: number;
  /** The backup records a later deletion. */
  removed: number;
  /** Deleted here since the backup: offered back. */
  deleted: number;
}

function effectOf(version: Version, stored: Version | undefined): keyof RestorePreview | null {
  if (!stored?.body) {
    if (!version.body) return null;
    return !stored || supersedes(version, stored) ? 'added' : 'deleted';
  }
  if (!supersedes(version, stored)) return version.body ? 'kept' : null;
  return version.body ? 'updated' : 'removed';
}

async function compare(
  reader: Reader,
  versions: readonly Version[],
  visit: (version: Version, stored: Version | undefined) => void,
): Promise<void> {
  for (const [part] of partsOf(versions, ROWS_A_READ)) {
    const stored = await reader.versions(part.map(({ id }) => id));
    for (const version of part) visit(version, stored.get(version.id));
  }
}

export async function previewRestore(diary: Diary, versions: readonly Version[]): Promise<RestorePreview> {
  const preview = { added: 0, updated: 0, kept: 0, removed: 0, deleted: 0 };
  await diary.read((reader) =>
    compare(reader, versions, (version, stored) => {
      const effect = effectOf(version, stored);
      if (effect && version.type !== 'setting') preview[effect]++;
    }),
  );
  return preview;
}

/** Merges a backup in one transaction. Entries brought back get new stamps, which outrank their tombstones everywhere. */
export const restore = (
  diary: Diary,
  versions: readonly Version[],
  { bringBackDeleted, now }: { bringBackDeleted: boolean; now: number },
): Promise<void> =>
  diary.write(async (writer) => {
    const revived: Version[] = [];
    if (bringBackDeleted)
      await compare(writer, versions, (version, stored) => {
        if (effectOf(version, stored) === 'deleted') revived.push({ ...version, updatedAt: nextStamp(now, stored) });
      });
    await writer.merge([...versions, ...revived], { unsent: true });
    await writer.setLocal(REMINDED_KEY, now);
  });
