import type { Pause } from '@gut-diary/core/job';
import { nextTurn } from '@/platform/nextTurn';

/** Under a frame, since the step that passes it still has to end. */
const SLICE_MS = 12;

/** Showing progress draws a screen again, which can cost more than the slice of work did. */
const PROGRESS_MS = 250;

export class CancelledError extends Error {}

/** For `runJob`: hands the thread back to the screen between slices of work, and stops when `signal` aborts. */
export function pauseForScreen(onProgress?: (progress: number) => void, signal?: AbortSignal): Pause {
  let sliceStart = performance.now();
  let shownAt = -Infinity;
  return async (progress) => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      if (onProgress && sliceStart - shownAt >= PROGRESS_MS) {
        shownAt = sliceStart;
        onProgress(progress);
      }
      await nextTurn();
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
