import { bandOf } from '../diary/bristol';
import type { Consumption } from '../diary/consumption';
import type { GutEvent } from '../diary/event';
import { foodsOf } from '../diary/foods';
import type { Job } from '../job';
import { tally, type Tally } from '../stats/proportions';

export const isAbnormal = ({ bristol, pain, gasIntensity }: GutEvent): boolean =>
  pain || gasIntensity === 3 || (bristol !== null && bandOf(bristol) !== 'normal');

/** Abnormal entries with a food active, and without. */
export interface Split {
  withIt: Tally;
  without: Tally;
}

/** The counts behind the plain score, for any chip. */
export function* splitByFood(
  events: readonly GutEvent[],
  consumptions: readonly Consumption[],
): Job<(chipId: string) => Split> {
  const observed = events.filter((event) => !event.assumed);
  const all = tally(observed, isAbnormal);
  const byChip = new Map<string, Tally>();
  for (const [index, event] of observed.entries()) {
    for (const chipId of foodsOf(event, consumptions)) {
      const { count, of } = byChip.get(chipId) ?? { count: 0, of: 0 };
      byChip.set(chipId, { count: count + Number(isAbnormal(event)), of: of + 1 });
    }
    if (index % 100 === 0) yield index / observed.length;
  }
  return (chipId) => {
    const withIt = byChip.get(chipId) ?? { count: 0, of: 0 };
    return { withIt, without: { count: all.count - withIt.count, of: all.of - withIt.of } };
  };
}
