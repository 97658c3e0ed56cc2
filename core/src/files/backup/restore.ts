import { partsOf, type Pause } from '../../job';
import type { Diary } from '../../diary/store/diary';
import { nextStamp, supersedes, type Version } from '../../diary/store/version';
import { pack } from '../../diary/store/writer';
import { writePrepared } from '../../sync/wipe';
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

/** Hands over the backup in parts, each with what the diary holds under its ids. */
async function compare(
  diary: Diary,
  versions: readonly Version[],
  pause: Pause,
  visit: (part: Version[], stored: Map<string, Version>) => void,
): Promise<void> {
  for (const [part, progress] of partsOf(versions, ROWS_A_READ)) {
    visit(part, await diary.read((reader) => reader.versions(part.map(({ id }) => id))));
    await pause(progress);
  }
}

export async function previewRestore(
  diary: Diary,
  versions: readonly Version[],
  pause: Pause,
): Promise<RestorePreview> {
  const preview = { added: 0, updated: 0, kept: 0, removed: 0, deleted: 0 };
  await compare(diary, versions, pause, (part, stored) => {
    for (const version of part) {
      const effect = effectOf(version, stored.get(version.id));
      if (effect && version.type !== 'setting') preview[effect]++;
    }
  });
  return preview;
}

/**
 * Merges a backup in one transaction, having worked out its rows beforehand. Entries brought back get new stamps,
 * which outrank their tombstones everywhere.
 */
export async function restore(
  diary: Diary,
  versions: readonly Version[],
  { bringBackDeleted, now }: { bringBackDeleted: boolean; now: number },
  pause: Pause = () => undefined,
): Promise<void> {
  const packs: string[] = [];
  const conflicts: Version[] = [];
  function sortOut(part: Version[], stored: Map<string, Version>): void {
    const missing: Version[] = [];
    for (const version of part) {
      const own = stored.get(version.id);
      if (own?.body) {
        if (own.body !== version.body || own.updatedAt < version.updatedAt) conflicts.push(version);
      } else if (!own || supersedes(version, own)) missing.push(version);
      else if (bringBackDeleted && version.body) missing.push({ ...version, updatedAt: nextStamp(now, own) });
    }
    packs.push(pack(missing));
  }
  const prepare = () => compare(diary, versions, pause, sortOut);
  await writePrepared(diary, prepare, async (writer) => {
    await writer.putPacked(packs);
    await writer.merge(conflicts, { unsent: true });
    await writer.setLocal(REMINDED_KEY, now);
  });
}
