import type { Diary } from '@gut-diary/core/diary/store/diary';
import { readSyncState, SYNC_KEY, type SyncState } from '@gut-diary/core/sync/state';
import { WIPE_KEY } from '@gut-diary/core/sync/wipe';
import { useEffect, useState } from 'react';
import { onForeground } from '@/state/clock';
import { useOwnDiary } from '@/state/diary';
import { writeConnection } from '@/state/syncSecrets';
import { finishDeviceWipe } from '@/state/wipe';

/** Runs `work` now and whenever a local value changes. What fails is tried again on coming to the front. */
function follow(own: Diary, key: string, work: () => Promise<unknown>): () => void {
  const run = () => void work().catch(() => undefined);
  run();
  const stops = [onForeground(run), own.subscribe(({ localKeys }) => localKeys.includes(key) && run())];
  return () => stops.forEach((stop) => stop());
}

/** Finishes an interrupted Delete all, and loads the engine only while there is a cloud to talk to. */
export function SyncService() {
  const own = useOwnDiary();
  const [mode, setMode] = useState<SyncState['mode']>();

  useEffect(() => follow(own, WIPE_KEY, () => finishDeviceWipe(own)), [own]);
  useEffect(() => follow(own, SYNC_KEY, async () => setMode((await own.read(readSyncState))?.mode ?? 'off')), [own]);

  useEffect(() => {
    if (mode === 'off') void writeConnection(null).catch(() => undefined);
    if (!mode || mode === 'off') return;
    let wanted = true;
    let stop: (() => void) | undefined;
    const stopLoading = follow(own, SYNC_KEY, async () => {
      const { startSync } = await import('./lazy');
      if (wanted) stop ??= startSync(own);
    });
    return () => {
      wanted = false;
      stopLoading();
      stop?.();
    };
  }, [own, mode]);

  return null;
}
