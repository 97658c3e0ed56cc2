import type { Evidence } from './result';

/** The least probability for each word. */
const LIKELY = 0.53;
export const POSSIBLE = 0.3;

/** Clearing takes evidence, and not just its absence: the diary must fit "no effect" this many times better. */
const CLEARED = 4.5;

export function evidenceOf(chance: number, logFactor: number): Evidence {
  if (chance >= LIKELY) return 'likely';
  if (chance >= POSSIBLE) return 'possible';
  return logFactor <= -Math.log(CLEARED) ? 'unlikely' : 'unclear';
}

export const EVIDENCE_ORDER: Evidence[] = ['likely', 'possible', 'unclear', 'unlikely'];
