const [FIRST_WAIT_MS, LONGEST_WAIT_MS] = [1000, 30_000];

/** Doubles with each failure, and is spread so that a restarted server is not met by everyone at once. */
export const waitAfter = (failures: number): number =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
