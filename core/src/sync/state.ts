import type { Reader } from '../diary/store/reader';
import type { Writer } from '../diary/store/writer';
import type { Problem, Provider } from './cloud';

/** Outlives a wipe, since Delete all has to finish in the cloud. */
export const SYNC_KEY = 'kept.sync';

export interface SyncState {
  /** While off, the rest is remembered, so that turning it on again carries on where it stopped. */
  mode: 'on' | 'off' | 'deleting';
  provider: Provider;
  account: string;
  keyId: string;
  token: string | null;
  /** Each Delete all starts the next one. Null until this device has met the cloud's. */
  generation: number | null;
  /** The generation that this device's Delete all is starting, fixed before its marker goes up. */
  nextGeneration: number | null;
  /** Records never uploaded when another device's Delete all arrived. Sync waits for the user's word on them. */
  undecided: string[];
  /** Names of uploads that got no answer. */
  unconfirmed: string[];
  /** Refs of files under a former key, to delete once all is uploaded under this one. */
  leftBehind: string[];
  /** Other diaries in the same cloud, which the user chose to leave alone. */
  ignoredKeyIds: string[];
  syncedAt: number | null;
  problem: Problem | null;
  findings: Findings;
}

/** What a sync met and worked around. */
export interface Findings {
  /** Files that were altered or cut. */
  damaged: number;
  /** Files in a format of a later version. */
  tooNew: number;
  otherKeyIds: string[];
}

export const readSyncState = (reader: Reader): Promise<SyncState | null> => reader.local<SyncState>(SYNC_KEY);

/** Does nothing where sync was never turned on. */
export async function changeSyncState(writer: Writer, change: Partial<SyncState>): Promise<void> {
  const state = await readSyncState(writer);
  if (state) await writer.setLocal(SYNC_KEY, { ...state, ...change });
}

export async function forgetCloud(writer: Writer): Promise<void> {
  await writer.database.exec('DELETE FROM cloud_files; DELETE FROM cloud_contents');
  await writer.setLocal(SYNC_KEY, null);
}
