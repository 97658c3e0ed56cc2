import { tally } from '../stats/proportions';
import { evidenceOf } from './evidence';
import { ENTRIES_NEEDED, type StressFactor } from './result';
import { isAbnormal, observed } from './score';
import type { Study } from './study';

/** As for one of the foods, so that "likely" means as much here as there. */
const ODDS_BEFOREHAND = 0.25;

export function stressFactor({ entries }: Study, logFactor: number, loggedDays: number): StressFactor | null {
  const rated = observed(entries).flatMap(({ event }) => (event.stress === null ? [] : [event]));
  const abnormal = (test: (stress: number) => boolean) =>
    tally(
      rated.filter(({ stress }) => test(stress ?? 0)),
      isAbnormal,
    );
  // "Higher" and "lower" are this person's own: the cut that divides their entries most evenly.
  const [split] = [1, 2, 3, 4]
    .map((cut) => ({ higher: abnormal((stress) => stress >= cut), lower: abnormal((stress) => stress < cut) }))
    .sort((a, b) => b.higher.of * b.lower.of - a.higher.of * a.lower.of);
  if (!split || Math.min(split.higher.of, split.lower.of) < ENTRIES_NEEDED) return null;
  const chance = 1 / (1 + Math.exp(-logFactor) / ODDS_BEFOREHAND);
  return { ...split, evidence: evidenceOf(chance, logFactor, loggedDays) };
}
