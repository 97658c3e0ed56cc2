import { bandOf } from '../../diary/bristol';
import type { GutEvent } from '../../diary/records/event';
import { tally, type Tally } from '../stats/proportions';
import type { Entry } from './study';

export const isAbnormal = ({ bristol, pain, gasIntensity }: GutEvent): boolean =>
  pain || gasIntensity === 3 || (bristol !== null && bandOf(bristol) !== 'normal');

/** A value that a shortcut assumed was not observed, so it enters no score. */
export const observed = (entries: readonly Entry[]): Entry[] => entries.filter(({ event }) => !event.assumed);

/** The counts behind the plain score, for any chip: abnormal entries with it active, and without. */
export function splitByFood(entries: readonly Entry[]): (chipId: string) => { withIt: Tally; without: Tally } {
  const all = tally(observed(entries), ({ event }) => isAbnormal(event));
  const byChip = new Map<string, Tally>();
  for (const { event, foods } of observed(entries))
    for (const chipId of foods) {
      const { count, of } = byChip.get(chipId) ?? { count: 0, of: 0 };
      byChip.set(chipId, { count: count + Number(isAbnormal(event)), of: of + 1 });
    }
  return (chipId) => {
    const withIt = byChip.get(chipId) ?? { count: 0, of: 0 };
    return { withIt, without: { count: all.count - withIt.count, of: all.of - withIt.of } };
  };
}
