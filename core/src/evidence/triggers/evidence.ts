import type { Study } from '../study';
import type { Evidence } from './result';

/** Each weekly look is another chance of a false alarm, and typed meals bring dozens of suspects to raise one. */
const LIKELY = { chips: 0.5, meals: 0.6 };

/** Many false alarms, and few true ones, come in the first logged days. */
const [EARLY_DAYS, LIKELY_EARLY] = [24, 0.9];

/** Among few foods, the odds beforehand would nearly do. The diary must fit an effect this many times better too. */
const SHOWN = 3;

export const POSSIBLE = 0.3;

/** Clearing takes evidence, and not just its absence: the diary must fit "no effect" this many times better. */
const CLEARED = 4.5;

/** Two foods that always come together get about half each, and a slight edge must not convict either. */
const LIKELY_IN_A_PAIR = 0.85;

/** The chance from which something is likely in this diary. */
export function barFor({ days, slice }: Study, isInAPair = false): number {
  if (days.filter(({ used }) => used).length < EARLY_DAYS) return LIKELY_EARLY;
  return isInAPair ? LIKELY_IN_A_PAIR : LIKELY[slice.meals.length ? 'meals' : 'chips'];
}

export function evidenceOf(chance: number, logFactor: number, bar: number): Evidence {
  if (chance >= bar && logFactor >= Math.log(SHOWN)) return 'likely';
  if (chance >= POSSIBLE) return 'possible';
  return logFactor <= -Math.log(CLEARED) ? 'unlikely' : 'unclear';
}

export const EVIDENCE_ORDER: Evidence[] = ['likely', 'possible', 'unclear', 'unlikely'];
