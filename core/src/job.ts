/** Long work, written as a generator that yields its progress (0 to 1) every few milliseconds. */
export type Job<T> = Generator<number, T, void>;

/** Runs a job in one go, where no screen is waiting. */
export function finish<T>(job: Job<T>): T {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/** Runs `job` as the stretch between `from` and `to` of a larger job's progress. */
export function* stage<T>(from: number, to: number, job: Job<T>): Job<T> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** For asynchronous work: awaited every few milliseconds, it reports progress and lets the screen draw. */
export type Pause = (progress: number) => Promise<void> | void;

/** Runs a job, pausing between its steps. */
export async function runJob<T>(job: Job<T>, pause: Pause): Promise<T> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    await pause(step.value);
  }
}

/** Reports to `pause` as the stretch between `from` and `to` of its progress. */
export const between =
  (from: number, to: number, pause: Pause): Pause =>
  (progress) =>
    pause(from + (to - from) * progress);

/** A long list in parts of at most `size`, each with the progress at its start. */
export function* partsOf<T>(items: readonly T[], size: number): Generator<[part: T[], progress: number]> {
  for (let start = 0; start < items.length; start += size)
    yield [items.slice(start, start + size), start / items.length];
}
