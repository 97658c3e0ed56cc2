import type { Evidence } from './result';

/** People look every week, and each look is another chance of a false alarm, so even odds are not enough. */
const LIKELY = 0.6;

/** Many false alarms, and few true ones, come in the first logged days. */
const [EARLY_DAYS, LIKELY_EARLY] = [24, 0.9];

/** Among few foods, the odds beforehand would nearly do. The diary must fit an effect this many times better too. */
const SHOWN = 3;

export const POSSIBLE = 0.3;

/** Clearing takes evidence, and not just its absence: the diary must fit "no effect" this many times better. */
const CLEARED = 4.5;

/** Two foods that always come together get about half each, and a slight edge must not convict either. */
const LIKELY_IN_A_PAIR = 0.85;

export function evidenceOf(chance: number, logFactor: number, loggedDays: number, isInAPair = false): Evidence {
  const bar = loggedDays < EARLY_DAYS ? LIKELY_EARLY : isInAPair ? LIKELY_IN_A_PAIR : LIKELY;
  if (chance >= bar && logFactor >= Math.log(SHOWN)) return 'likely';
  if (chance >= POSSIBLE) return 'possible';
  return logFactor <= -Math.log(CLEARED) ? 'unlikely' : 'unclear';
}

export const EVIDENCE_ORDER: Evidence[] = ['likely', 'possible', 'unclear', 'unlikely'];
