import type { Diary } from '../diary/store/diary';
import type { Writer } from '../diary/store/writer';
import { seenHere, type Seen } from './seen';
import { changeSyncState, forgetCloud, readSyncState, SEEN_KEY } from './state';

/** Set with a wipe and cleared once all that lies outside the database is gone too, so that a crash only delays it. */
export const WIPE_KEY = 'kept.wipe';

/** Where Delete all was tapped. */
export type WipeOrigin = 'here' | 'elsewhere';

export async function wipeRecords(writer: Writer, origin: WipeOrigin): Promise<void> {
  await writer.wipe();
  await writer.database.exec('DELETE FROM cloud_contents');
  await writer.setLocal(WIPE_KEY, origin);
}

/** Empties the diary at once. With sync on, the cloud follows at the next sync. */
export const deleteAll = (diary: Diary): Promise<void> =>
  diary.write(async (writer) => {
    const state = await readSyncState(writer);
    if (!state || state.mode === 'off') await forgetCloud(writer);
    else {
      await writer.setLocal(SEEN_KEY, await seenHere(writer.database, (await writer.local<Seen>(SEEN_KEY)) ?? ''));
      await changeSyncState(writer, { mode: 'deleting', undecided: [], wasEmptied: false, problem: null });
    }
    await wipeRecords(writer, 'here');
  });

/**
 * For long work that reads the diary before its one write. The write fails if Delete all, here or on another device,
 * came in between: some of what was deleted would come back.
 */
export async function writePrepared<Prepared, Result>(
  diary: Diary,
  prepare: () => Promise<Prepared>,
  store: (writer: Writer, prepared: Prepared) => Promise<Result>,
): Promise<Result> {
  let isWiped = false;
  const stop = diary.subscribe(({ records, localKeys }) => (isWiped ||= records && localKeys.includes(WIPE_KEY)));
  try {
    const prepared = await prepare();
    return await diary.write(async (writer) => {
      if (isWiped) throw new Error('The diary was deleted meanwhile');
      return store(writer, prepared);
    });
  } finally {
    stop();
  }
}

/** Completes a wipe, if one is unfinished. `clearOutside` removes what the app keeps beside the database. */
export async function finishWipe(diary: Diary, clearOutside: (origin: WipeOrigin) => Promise<void>): Promise<void> {
  const origin = await diary.read((reader) => reader.local<WipeOrigin>(WIPE_KEY));
  if (!origin) return;
  await clearOutside(origin);
  // Rebuilding the file leaves no freed page and no hint of its former size. It cannot run in a transaction.
  await diary.read(({ database }) => database.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
  await diary.write(async (writer) => {
    if ((await writer.local(WIPE_KEY)) === origin) await writer.setLocal(WIPE_KEY, null);
  });
  // Delete all may have been tapped here while another device's was being finished.
  await finishWipe(diary, clearOutside);
}
