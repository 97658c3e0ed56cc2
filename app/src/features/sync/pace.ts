import type { Pause } from '@gut-diary/core/job';
import { pauseForScreen } from '@/state/pause';
import { useOpenSheet } from '@/state/sheets';

/** About half of a full file. The usual sync of a few entries is over sooner: it shows no bar, and waits for nothing. */
const LONG_SYNC_STEPS = 20;

/** A sheet that is left open must not stop sync for good. */
const PATIENCE_MS = 30_000;

const sheetClosed = () =>
  new Promise<void>((resume) => {
    const timer = setTimeout(done, PATIENCE_MS);
    const stop = useOpenSheet.subscribe(({ sheet }) => sheet || done());
    function done() {
      clearTimeout(timer);
      stop();
      resume();
    }
  });

/** Once a sync proves long, it reports its progress, and stands still under a sheet so that Save finds the diary free. */
export function paceSync(onProgress: (progress: number) => void): Pause {
  let steps = 0;
  let waitedFor: unknown = null;
  const pause = pauseForScreen((progress) => steps > LONG_SYNC_STEPS && onProgress(progress));
  return async (progress) => {
    await pause(progress);
    const { sheet } = useOpenSheet.getState();
    if (++steps <= LONG_SYNC_STEPS || !sheet || sheet === waitedFor) return;
    waitedFor = sheet;
    await sheetClosed();
    // Or the next step would share a task with the sheet's closing.
    await pause(progress);
  };
}
