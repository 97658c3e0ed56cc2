import type { GutEvent } from './records/event';

export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;

export type Band = 'hard' | 'normal' | 'loose';

/** The split used by the calendar, the statistics and the score. */
export const bandOf = (bristol: number): Band => (bristol <= 2 ? 'hard' : bristol <= 4 ? 'normal' : 'loose');

/** Null too for a type that a shortcut assumed: nobody observed it. */
export const observedBristol = (event: GutEvent): number | null => (event.assumed ? null : event.bristol);

export const observedGasIntensity = (event: GutEvent): number | null => (event.assumed ? null : event.gasIntensity);

/** The most frequent type among events in time order; a tie goes to the latest. */
export function dominantType(events: readonly GutEvent[]): number | null {
  const counts: number[] = [];
  let dominant: number | null = null;
  let most = 0;
  for (const { bristol } of events) {
    if (bristol === null) continue;
    const count = (counts[bristol] = (counts[bristol] ?? 0) + 1);
    if (count >= most) [dominant, most] = [bristol, count];
  }
  return dominant;
}
