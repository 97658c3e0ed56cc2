import { partsOf, runJob, type Pause } from '../job';
import type { Database } from '../diary/store/database';
import type { Diary } from '../diary/store/diary';
import type { Version } from '../diary/store/version';
import type { Writer } from '../diary/store/writer';
import { openBatch, sealBatch } from './batch';
import { SyncError, type Cloud, type CloudFile } from './cloud';
import { newFileName } from './fileName';
import type { Key, RandomBytes } from './key';
import { addFiles, knownFiles, noteContents, refsOf, removeFiles } from './ledger';
import { createProgress, RECORDS_A_FILE } from './progress';
import { readSyncState, SYNC_KEY, type SyncState } from './state';

/** All that a sync works with. */
export interface Link {
  diary: Diary;
  cloud: Cloud;
  key: Key;
  randomBytes: RandomBytes;
  now: () => number;
  pause: Pause;
}

/** Sync was turned off, or Delete all was tapped, while a sync ran. */
export class OvertakenError extends Error {}

/** An upload that never lands is never seen again, so only the latest names are worth keeping. */
const UNCONFIRMED_KEPT = 20;

/** The most that a save waits for. */
const ROWS_A_TRANSACTION = 200;

export type Session = ReturnType<typeof createSession>;

/** The steps of one sync. None holds the diary while it waits for the cloud. */
export function createSession({ diary, cloud, key, randomBytes, pause }: Link, initial: SyncState) {
  let state = initial;
  const progress = createProgress(pause);

  const query = <T>(work: (database: Database) => Promise<T>) => diary.read(({ database }) => work(database));

  /** Commits work together with the change of state that it returns. */
  async function commit(work: (writer: Writer) => Promise<Partial<SyncState> | void>): Promise<void> {
    state = await diary.write(async (writer) => {
      const stored = await readSyncState(writer);
      if (stored?.mode !== initial.mode) throw new OvertakenError();
      const change = await work(writer);
      const changed = { ...stored, ...change };
      if (change) await writer.setLocal(SYNC_KEY, changed);
      return changed;
    });
  }

  const update = (change: Partial<SyncState>) => commit(async () => change);

  async function download({ ref, name }: CloudFile) {
    const bytes = await cloud.read(ref);
    if (!bytes) return 'gone';
    const versions = await runJob(openBatch(key, name, bytes), progress.next(RECORDS_A_FILE));
    return versions ? { versions, size: bytes.length } : 'damaged';
  }

  /** Notes what a file holds, in parts that are safe to repeat. The file counts as merged only with the last. */
  async function note(file: CloudFile, size: number, versions: readonly Version[], { merge = false } = {}) {
    const parts = versions.length ? [...partsOf(versions, ROWS_A_TRANSACTION)].map(([part]) => part) : [[]];
    for (const part of parts) {
      await progress.pause();
      await commit(async (writer) => {
        const isLast = part === parts.at(-1);
        if (merge) await writer.merge(part, { unsent: false });
        await noteContents(writer.database, file, isLast ? size : null, part);
        if (isLast && state.unconfirmed.includes(file.name))
          return { unconfirmed: state.unconfirmed.filter((name) => name !== file.name) };
      });
    }
  }

  const forget = (refs: readonly string[]) => commit(({ database }) => removeFiles(database, refs));

  return {
    diary,
    state: () => state,
    query,
    commit,
    update,
    expect: progress.expect,
    download,
    note,
    forget,

    /** The known files under this key, latest generation first, and in each the markers of Delete all. */
    files: async () =>
      (await query(knownFiles))
        .filter(({ keyId }) => keyId === key.id)
        .sort((a, b) => b.generation - a.generation || Number(b.marksDeletion) - Number(a.marksDeletion)),

    async list(): Promise<void> {
      if ((await cloud.account()) !== state.account) throw new SyncError('otherAccount');
      const { whole, added, removed, token } = await cloud.fetchChanges(state.token);
      await commit(async ({ database }) => {
        const listed = new Set(refsOf(added));
        const gone = whole ? refsOf(await knownFiles(database)).filter((ref) => !listed.has(ref)) : removed;
        await addFiles(database, added);
        await removeFiles(database, gone);
        return { token };
      });
    },

    /** With `readBack`, it counts only once the cloud has returned it whole. */
    async upload(generation: number, versions: readonly Version[], { readBack = false, marksDeletion = false } = {}) {
      const name = newFileName(key.id, generation, randomBytes, marksDeletion);
      const bytes = await runJob(sealBatch(key, name, versions, randomBytes), progress.next(versions.length));
      await update({ unconfirmed: [...state.unconfirmed, name].slice(-UNCONFIRMED_KEPT) });
      const file = { name, ref: await cloud.save(name, bytes) };
      if (readBack && typeof (await download(file)) === 'string') throw new SyncError('unreachable');
      await note(file, bytes.length, marksDeletion ? [] : versions);
    },

    async discard(refs: readonly string[]): Promise<void> {
      if (!refs.length) return;
      await cloud.delete(refs);
      await forget(refs);
    },
  };
}
