import type { Diary } from '@gut-diary/core/diary/store/diary';

/** Time for the toast that confirms a save to be drawn. */
const TOAST_MS = 40;

/** Calls back just after records change, and once for changes that come together. Returns the way to stop. */
export function afterChange(diary: Diary, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = diary.subscribe(({ records }) => {
    if (!records) return;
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
