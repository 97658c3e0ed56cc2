import type { Pause } from '@gut-diary/core/job';

/** Well under the 50 ms at which a wait is felt, since the step that passes it still has to end. */
const SLICE_MS = 12;

export class CancelledError extends Error {}

/** For `runJob`: hands the thread back to the screen between slices of work, and stops when `signal` aborts. */
export function pauseForScreen(onProgress?: (progress: number) => void, signal?: AbortSignal): Pause {
  let sliceStart = performance.now();
  return async (progress) => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      // Whole percents, so that most slices cost no drawing.
      onProgress?.(Math.floor(progress * 100) / 100);
      await new Promise((resume) => setTimeout(resume, 0));
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
