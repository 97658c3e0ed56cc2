import { MINUTE_MS } from '../time/moment';
import { SyncError } from './cloud';

/** Long enough for a burst of taps to go up together, short enough to beat the phone going back in the pocket. */
const AFTER_EDIT_MS = 1000;
const WHILE_IDLE_MS = 5 * MINUTE_MS;
const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 15 * MINUTE_MS;

/** How long the cloud is left alone at its own request. */
export const waitAfter = (error: unknown): number =>
  error instanceof SyncError ? Math.min(error.retryAfterMs, LAST_RETRY_MS) : 0;

export interface Timers {
  now(): number;
  /** Returns the way to cancel. */
  later(work: () => void, ms: number): () => void;
  /** From 0 to 1. It keeps devices from retrying in step. */
  random(): number;
}

export type Schedule = ReturnType<typeof createSchedule>;

/** Decides when `run` runs: never twice at once, and ever more rarely while it fails. */
export function createSchedule(run: () => Promise<void>, { now, later, random }: Timers) {
  let cancel = () => {};
  let failures = 0;
  let throttledUntil = 0;
  let running = false;
  let wantedAgain = false;
  let stopped = false;

  function runIn(ms: number): void {
    cancel();
    if (running) wantedAgain = true;
    else if (!stopped) cancel = later(() => void attempt(), Math.max(ms, throttledUntil - now()));
  }

  async function attempt(): Promise<void> {
    [running, wantedAgain] = [true, false];
    try {
      await run();
      failures = 0;
    } catch (error) {
      failures++;
      throttledUntil = now() + waitAfter(error);
    }
    running = false;
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS) * (1 + random() / 4);
    runIn(wantedAgain ? AFTER_EDIT_MS : failures ? backoff : WHILE_IDLE_MS);
  }

  return {
    /** At launch, on coming to the front, and at the user's word. */
    soon: () => runIn(0),
    /** An edit does not cut a backoff short. */
    edited: () => void (failures || runIn(AFTER_EDIT_MS)),
    stop() {
      stopped = true;
      cancel();
    },
  };
}
