import type { Diary } from '@gut-diary/core/store/diary';
import type { Change } from '@gut-diary/core/store/writer';

/** Time for the toast that confirms a save to be drawn. */
const TOAST_MS = 40;

/** Calls back just after a change that `matters`, and once for several that come together. Returns the way to stop. */
export function afterChange(diary: Diary, matters: (change: Change) => boolean, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = diary.subscribe((change) => {
    if (!matters(change)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, TOAST_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}
