import type { Evidence } from './result';

/**
 * The least probability for "likely". What the model leaves out adds up in a long diary and passes for evidence,
 * so the bar rises from a half at four weeks to 0.59 at a year, which keeps false alarms about level.
 */
const likelyAfter = (loggedDays: number) => 0.5 + 0.035 * Math.log(Math.max(1, loggedDays / 28));

export const POSSIBLE = 0.3;

/** Clearing takes evidence, and not just its absence: the diary must fit "no effect" this many times better. */
const CLEARED = 4.5;

/** Two foods that always come together get about half each, and a slight edge must not convict either. */
const LIKELY_IN_A_PAIR = 0.85;

export function evidenceOf(chance: number, logFactor: number, loggedDays: number, isInAPair = false): Evidence {
  if (chance >= (isInAPair ? LIKELY_IN_A_PAIR : likelyAfter(loggedDays))) return 'likely';
  if (chance >= POSSIBLE) return 'possible';
  return logFactor <= -Math.log(CLEARED) ? 'unlikely' : 'unclear';
}

export const EVIDENCE_ORDER: Evidence[] = ['likely', 'possible', 'unclear', 'unlikely'];
