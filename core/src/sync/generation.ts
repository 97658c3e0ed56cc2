// What a device does when Delete all was tapped on another.
import { idsNamedBy, isRecordType, type DiaryRecord } from '../diary/records/types';
import type { Diary } from '../diary/store/diary';
import { VERSION_COLUMNS, type Version } from '../diary/store/version';
import type { Writer } from '../diary/store/writer';
import { tally } from '../diary/tally';
import { unseenIn, type Seen } from './seen';
import { changeSyncState, readSyncState, type SyncState } from './state';
import { wipeRecords } from './wipe';

const recordsIn = (versions: readonly Version[]) =>
  versions.flatMap(({ type, body }) => (isRecordType(type) && body ? (JSON.parse(body) as DiaryRecord) : []));

/** Wipes all but these entries, and the foods, medicines and tests that they name. */
async function keepOnly(writer: Writer, entries: readonly Version[]): Promise<void> {
  const named = new Map<string, Version>();
  for (let ids = recordsIn(entries).flatMap(idsNamedBy); ids.length;) {
    const found = [...(await writer.versions([...new Set(ids)])).values()].filter(({ id }) => !named.has(id));
    for (const version of found) named.set(version.id, version);
    ids = recordsIn(found).flatMap(idsNamedBy);
  }
  await wipeRecords(writer, 'elsewhere');
  await writer.merge([...named.values(), ...entries], { unsent: false });
}

const sendAgain = ({ database }: Writer) => database.exec('DELETE FROM cloud_contents; UPDATE records SET unsent = 2');

/**
 * A device that joins takes the cloud's generation and keeps its entries. One that was in an older one drops what the
 * deleting device had seen, and asks about the rest. If its sync was off meanwhile, it asks about everything.
 */
export async function enterGeneration(
  writer: Writer,
  { generation: from, wasOff }: SyncState,
  generation: number,
  seen: Seen,
): Promise<Partial<SyncState>> {
  if (from === null) return { generation };
  const unseen = await unseenIn(writer.database, wasOff ? '' : seen);
  const staysWhole = wasOff && unseen.length > 0;
  if (!staysWhole) await keepOnly(writer, unseen);
  await sendAgain(writer);
  return {
    generation,
    undecided: unseen.map(({ id }) => id),
    undecidedEntries: tally(recordsIn(unseen)).total,
    wasEmptied: !staysWhole,
    tryingSince: null,
    problem: null,
  };
}

/** The user's word on the undecided entries. Those logged since the question came up stay either way. */
export const decide = (diary: Diary, answer: 'keep' | 'delete'): Promise<void> =>
  diary.write(async (writer) => {
    const undecided = (await readSyncState(writer))?.undecided;
    if (!undecided?.length) return;
    if (answer === 'delete') {
      const since = await writer.database.all<Version>(
        `SELECT ${VERSION_COLUMNS} FROM records WHERE unsent = 1 AND body IS NOT NULL AND type != 'setting'
         AND id NOT IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(undecided)],
      );
      await keepOnly(writer, since);
      await sendAgain(writer);
    }
    await changeSyncState(writer, { undecided: [], wasEmptied: false });
  });
