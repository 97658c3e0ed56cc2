import type { Series } from '../model/series';
import { shareOf, type Tally } from '../stats/proportions';
import { addAt, sumOf, zeros, type Vector } from '../stats/vectors';
import { observationsOf, type Measure, type Observation, type Window } from './observations';

/** The plain counts that stand beside the model's verdict, so that anyone can check them against the diary. */
export interface Comparison extends Measure {
  /** Null where the sides are not told apart by the time since eating. */
  delay: Window | null;
  /** Both sides are entries in so many hours, and `without` is what as many hours, at the same times of day, had. */
  isCount: boolean;
  withIt: Tally;
  without: Tally;
  /** On how many days it showed after the food. */
  days: number;
  /** Each week was counted in the hours that the other weeks point to, and not in `delay`: see heldOut.ts. */
  isHeldOut?: true;
}

/** True after the food, false without it, and null for neither. */
export type SideOf = (observation: Observation) => boolean | null;

export function compare(series: Series, measure: Measure, delay: Window | null, sideOf: SideOf): Comparison {
  const isCount = series.timeline.kind === 'slots';
  const byHour = () => ({ hits: zeros(24), chances: zeros(24) });
  const [after, other] = [byHour(), byHour()];
  const shown = new Set<number>();
  const isAbsence = isCount && measure.change === series.sign.fall;
  for (const observation of observationsOf(series, measure)) {
    const side = sideOf(observation);
    if (side === null) continue;
    if (side && (observation.hits || isAbsence)) shown.add(observation.day);
    addAt((side ? after : other).hits, observation.hour, observation.hits);
    addAt((side ? after : other).chances, observation.hour, observation.chances);
  }
  const common = { ...measure, delay, isCount, days: shown.size };
  const tallyOf = ({ hits, chances }: typeof after) => ({ count: sumOf(hits), of: sumOf(chances) });
  if (!isCount) return { ...common, withIt: tallyOf(after), without: tallyOf(other) };

  const shared = (values: Vector) => values.map((value, hour) => (other.chances[hour] ? value : 0));
  const withIt = tallyOf({ hits: shared(after.hits), chances: shared(after.chances) });
  const expected = after.chances.map((hours, hour) => (hours * (other.hits[hour] ?? 0)) / (other.chances[hour] || 1));
  return { ...common, withIt, without: { count: Math.round(sumOf(expected)), of: withIt.of } };
}

/** In standard errors, how far the counts bear the change out. Below zero they say the opposite. */
export function plainness({ change, isCount, withIt, without }: Comparison): number {
  const all = { count: withIt.count + without.count, of: withIt.of + without.of };
  const variance = shareOf(all) * (isCount ? 1 : 1 - shareOf(all)) * (1 / withIt.of + 1 / without.of);
  return ((change === 'fewerStools' ? -1 : 1) * (shareOf(withIt) - shareOf(without))) / Math.sqrt(variance) || 0;
}
