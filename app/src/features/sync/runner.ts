import type { Diary } from '@gut-diary/core/diary/store/diary';
import { SyncError, type Cloud } from '@gut-diary/core/sync/cloud';
import { webDavCloud } from '@gut-diary/core/sync/clouds/webdav';
import { createSchedule, type Schedule } from '@gut-diary/core/sync/schedule';
import { changeSyncState } from '@gut-diary/core/sync/state';
import { sync } from '@gut-diary/core/sync/sync';
import { create } from 'zustand';
import { http } from '@/platform/http';
import { randomBytes } from '@/platform/random';
import { shareCode } from '@/platform/sharedCodes';
import { systemCloud } from '@/platform/systemCloud';
import { onForeground } from '@/state/clock';
import { pauseForScreen } from '@/state/pause';
import { readConnection, type Place } from '@/state/syncSecrets';
import { currentKey, keyOf } from './keys';

/** The usual sync of a few entries is over sooner, and shows no bar. */
const LONG_SYNC_MS = 2000;

/** `progress` is null except during a long sync. */
export const useSyncing = create(() => ({ syncing: false, progress: null as number | null }));

let schedule: Schedule | undefined;

/** Kept between syncs, since it remembers whose token it has. */
let system: Cloud | undefined;

export function openCloud(place: Place): Cloud {
  if (place.provider === 'webdav') return webDavCloud(http, place.login);
  if (systemCloud?.provider !== place.provider) throw new SyncError('refused');
  return (system ??= systemCloud.open());
}

async function runOnce(diary: Diary): Promise<void> {
  const connection = await readConnection();
  const key = keyOf(connection?.key.code);
  // A later build can be without iCloud.
  if (!connection || !key || ![systemCloud?.provider, 'webdav'].includes(connection.provider))
    return diary.write((writer) => changeSyncState(writer, { problem: 'keyMissing' }));
  const longFrom = performance.now() + LONG_SYNC_MS;
  const pause = pauseForScreen((progress) => performance.now() > longFrom && useSyncing.setState({ progress }));
  useSyncing.setState({ syncing: true });
  try {
    await sync({ diary, cloud: openCloud(connection), key, randomBytes, now: Date.now, pause });
  } finally {
    useSyncing.setState({ syncing: false, progress: null });
  }
  // After Delete all the code must not be shared again.
  if ((await currentKey())?.id === key.id) await shareCode(key.id, key.code).catch(() => undefined);
}

export const syncSoon = (): void => schedule?.soon();

/** Syncs now, after edits and on coming to the front. Returns the way to stop. */
export function startSync(diary: Diary): () => void {
  schedule = createSchedule(() => runOnce(diary), {
    now: () => performance.now(),
    random: Math.random,
    later(work, ms) {
      const timer = setTimeout(work, ms);
      return () => clearTimeout(timer);
    },
  });
  const { soon, edited, stop } = schedule;
  const stops = [stop, onForeground(soon), diary.subscribe((change) => change.edited && edited())];
  soon();
  return () => stops.forEach((each) => each());
}
