import { isRecordType, type DiaryRecord } from '../../diary/records/types';
import type { Diary } from '../../diary/store/diary';
import { join } from '../../diary/store/join';
import { revise } from '../../diary/store/revise';
import { nextTime, type Version } from '../../diary/store/version';
import { partsOf, type Pause } from '../../job';
import { writePrepared } from '../../sync/wipe';
import { tally } from '../../diary/tally';
import { REMINDED_KEY } from './reminder';

const ROWS_A_READ = 250;

type Effect =
  | 'added'
  /** The backup has a later edit. */
  | 'updated'
  /** Here already, the same or newer. */
  | 'kept'
  /** The backup records a later deletion. */
  | 'removed'
  /** Deleted here since the backup: offered back. */
  | 'deleted';

/** How many entries a backup would do each thing to. */
export type RestorePreview = Record<Effect, number>;

const recordIn = ({ body }: Version) => JSON.parse(body ?? '{}') as DiaryRecord;

function effectOf(version: Version, stored: Version | undefined): Effect | null {
  const joined = stored ? join(stored, version) : version;
  if (!stored?.body) return joined.body ? 'added' : version.body ? 'deleted' : null;
  if (!joined.body) return 'removed';
  return version.body ? (joined === stored ? 'kept' : 'updated') : null;
}

/** Hands over each version of the backup, with what the diary holds under its id. */
async function compare(
  diary: Diary,
  versions: readonly Version[],
  pause: Pause,
  visit: (version: Version, stored: Version | undefined) => void,
): Promise<void> {
  for (const [part, progress] of partsOf(versions, ROWS_A_READ)) {
    const stored = await diary.read((reader) => reader.versions(part.map(({ id }) => id)));
    for (const version of part) visit(version, stored.get(version.id));
    await pause(progress);
  }
}

export async function previewRestore(
  diary: Diary,
  versions: readonly Version[],
  pause: Pause,
): Promise<RestorePreview> {
  const records: Record<Effect, DiaryRecord[]> = { added: [], updated: [], kept: [], removed: [], deleted: [] };
  await compare(diary, versions, pause, (version, stored) => {
    const effect = effectOf(version, stored);
    const described = version.body || !stored ? version : stored;
    if (effect && isRecordType(described.type)) records[effect].push(recordIn(described));
  });
  return Object.fromEntries(
    Object.entries(records).map(([effect, list]) => [effect, tally(list).total]),
  ) as RestorePreview;
}

/** Merges a backup in one transaction. Entries brought back get new stamps, which outrank their deletion everywhere. */
export async function restore(
  diary: Diary,
  versions: readonly Version[],
  { bringBackDeleted, now }: { bringBackDeleted: boolean; now: number },
  pause: Pause = () => undefined,
): Promise<void> {
  const wanted: Version[] = [];
  function sortOut(version: Version, stored: Version | undefined): void {
    if (!bringBackDeleted || effectOf(version, stored) !== 'deleted') return void wanted.push(version);
    const back = revise(stored, { ...recordIn(version), importId: undefined }, nextTime(now, stored));
    if (back) wanted.push({ ...back, type: version.type });
  }
  await writePrepared(
    diary,
    () => compare(diary, versions, pause, sortOut),
    async (writer) => {
      await writer.merge(wanted, { unsent: true });
      await writer.setLocal(REMINDED_KEY, now);
    },
  );
}
