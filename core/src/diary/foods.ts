import { HOUR_MS } from '../time/moment';
import { MAX_DIGESTION_HOURS } from './records/chip';
import { activeUntil, type Consumption } from './records/consumption';
import type { GutEvent } from './records/event';

/** How many of the items, which are in time order, happened up to and including `at`. */
export function countUpTo(items: readonly { at: number }[], at: number): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((items[middle]?.at ?? Infinity) <= at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The chips active at an instant, each with the time at which its latest intake ends. Takes time order. */
export function activeChips(consumptions: readonly Consumption[], at: number): Map<string, number> {
  const active = new Map<string, number>();
  const recent = consumptions.slice(
    countUpTo(consumptions, at - MAX_DIGESTION_HOURS * HOUR_MS),
    countUpTo(consumptions, at),
  );
  for (const consumption of recent) {
    const { chipId } = consumption;
    const until = activeUntil(consumption);
    if (chipId && until > (active.get(chipId) ?? at)) active.set(chipId, until);
  }
  return active;
}

/** An event's foods are derived on reading, so that breakfast logged at night still counts. */
export function foodsOf(
  event: Pick<GutEvent, 'at' | 'ticked' | 'unticked'>,
  consumptions: readonly Consumption[],
): string[] {
  const foods = new Set([...activeChips(consumptions, event.at).keys(), ...event.ticked]);
  for (const chipId of event.unticked) foods.delete(chipId);
  return [...foods];
}
