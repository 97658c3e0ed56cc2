// What a device does when Delete all was tapped on another.
import type { Diary } from '../diary/store/diary';
import type { Version } from '../diary/store/version';
import type { Writer } from '../diary/store/writer';
import { changeSyncState, readSyncState, type SyncState } from './state';
import { wipeRecords } from './wipe';

const VERSIONS = 'SELECT id, type, updatedAt, body FROM records WHERE body IS NOT NULL';

/** Wipes all but the entries that were never uploaded, and the foods, medicines and tests that those name. */
async function keepUnsent(writer: Writer, except: readonly string[], wipe: () => Promise<void>): Promise<string[]> {
  const { database } = writer;
  const entries = await database.all<Version>(
    `${VERSIONS} AND unsent = 1 AND type != 'setting' AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(except)],
  );
  const ids = entries.map(({ id }) => id);
  const named = await database.all<Version>(
    `${VERSIONS} AND type IN ('chip', 'medicine', 'foodTest') AND id IN (
       SELECT atom FROM records, json_tree(body) WHERE records.id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(ids)],
  );
  await wipe();
  await writer.merge(entries, { unsent: true });
  await writer.merge(named, { unsent: false });
  await database.exec('UPDATE records SET unsent = 2 WHERE NOT unsent');
  return ids;
}

/** A device that joins takes the cloud's generation and keeps its entries. One that was in an older one is emptied. */
export async function enterGeneration(
  writer: Writer,
  from: number | null,
  { generation }: { generation: number },
): Promise<Partial<SyncState>> {
  if (from === null) return { generation };
  const undecided = await keepUnsent(writer, [], () => wipeRecords(writer, 'elsewhere'));
  return { generation, undecided, problem: null };
}

/** The user's word on the undecided entries. Those logged since the question came up stay either way. */
export const decide = (diary: Diary, answer: 'keep' | 'delete'): Promise<void> =>
  diary.write(async (writer) => {
    const undecided = (await readSyncState(writer))?.undecided;
    if (!undecided?.length) return;
    if (answer === 'delete') await keepUnsent(writer, undecided, writer.wipe);
    await changeSyncState(writer, { undecided: [] });
  });
