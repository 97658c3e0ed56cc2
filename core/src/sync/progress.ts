import { between, type Pause } from '../job';

/** What a file is taken to hold before it has been opened. */
export const RECORDS_A_FILE = 500;

/** Shares one sync's progress out among its files, by their records. It never goes back when more work turns up. */
export function createProgress(pause: Pause) {
  let [reached, recordsLeft] = [0, 0];
  return {
    expect(records: number): void {
      recordsLeft = records;
    },

    pause: () => pause(reached),

    /** The stretch for the next file. */
    next(records: number): Pause {
      const from = reached;
      if (recordsLeft) reached += (1 - reached) * Math.min(1, records / recordsLeft);
      recordsLeft = Math.max(0, recordsLeft - records);
      return between(from, reached, pause);
    },
  };
}
