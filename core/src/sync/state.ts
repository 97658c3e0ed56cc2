import type { Reader } from '../diary/store/reader';
import type { Writer } from '../diary/store/writer';
import { MINUTE_MS } from '../time/moment';
import type { Problem, Provider } from './cloud';

/** Outlives a wipe, since Delete all has to finish in the cloud. */
export const SYNC_KEY = 'kept.sync';

/** What a Delete all had seen, until the cloud has been told. */
export const SEEN_KEY = 'kept.sync.seen';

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
  /** Records that another device's Delete all had not seen. Sync waits for the user's word on them. */
  undecided: string[];
  /** How many entries those are. */
  undecidedEntries: number;
  /** Sync has been off since this device last heard from the cloud. */
  wasOff: boolean;
  /** Another device's Delete all has emptied this one, and the user has not been told. */
  wasEmptied: boolean;
  /** Names of uploads that got no answer. */
  unconfirmed: string[];
  /** Refs of files under a former key, to delete once all is uploaded under this one. */
  leftBehind: string[];
  /** Other diaries in the same cloud, which the user chose to leave alone. */
  ignoredKeyIds: string[];
  syncedAt: number | null;
  /** When the first attempt since the last whole sync began. An attempt that hangs leaves no other trace. */
  tryingSince: number | null;
  /** The cloud asked to be left alone until then. */
  waitUntil: number | null;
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

export const FRESH_STATE = {
  token: null,
  generation: null,
  nextGeneration: null,
  undecided: [],
  undecidedEntries: 0,
  wasOff: false,
  wasEmptied: false,
  unconfirmed: [],
  leftBehind: [],
  ignoredKeyIds: [],
  syncedAt: null,
  tryingSince: null,
  waitUntil: null,
  problem: null,
  findings: { damaged: 0, tooNew: 0, otherKeyIds: [] },
} satisfies Partial<SyncState>;

export async function readSyncState(reader: Reader): Promise<SyncState | null> {
  const stored = await reader.local<SyncState>(SYNC_KEY);
  return stored && { ...FRESH_STATE, ...stored };
}

/** Longer than any sync takes that is getting somewhere. */
const STUCK_AFTER_MS = 10 * MINUTE_MS;

/** Sync has been tried for that long without once finishing, whether or not the cloud gave an error. */
export const isStuck = ({ tryingSince }: SyncState, now: number, afterMs = STUCK_AFTER_MS): boolean =>
  typeof tryingSince === 'number' && now - tryingSince >= afterMs;

/** Does nothing where sync was never turned on. */
export async function changeSyncState(writer: Writer, change: Partial<SyncState>): Promise<void> {
  const state = await readSyncState(writer);
  if (state) await writer.setLocal(SYNC_KEY, { ...state, ...change });
}

export async function forgetCloud(writer: Writer): Promise<void> {
  await writer.database.exec('DELETE FROM cloud_files; DELETE FROM cloud_contents');
  await writer.setLocal(SEEN_KEY, null);
  await writer.setLocal(SYNC_KEY, null);
}
