import { sumOf, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Timeline } from './series';

/** Something eaten or taken. The time is in elapsed hours, and the amount in portions, times the chance that it was. */
export interface Intake {
  time: number;
  amount: number;
}

/** From and to, in hours after eating. */
export type Hours = readonly [from: number, to: number];

/** One course that a reaction may take. */
export interface Delay {
  peak: number;
  /** When it is strong. */
  hours: Hours;
  /** How common this course is, beside the others that suit a food. */
  weight: number;
  /** The minute after eating in which it begins. */
  onset: number;
  /** The reaction, which is 1 at its peak, added up to each minute. */
  running: Vector;
}

const LONGEST_HOURS = 60;

function delayOf(peak: number, hours: Hours, weight: number, height: (after: number) => number): Delay {
  let total = 0;
  const running = zeros(LONGEST_HOURS * 60).map((_, minute) => minute && (total += height((minute - 0.5) / 60)));
  return { peak, hours, weight, onset: running.lastIndexOf(0), running: running.slice(0, running.indexOf(total) + 1) };
}

const bell = (distance: number) => (Math.abs(distance) < 2.1 ? Math.exp(-(distance ** 2) / 2) : 0);

/** At about half its height at half and at twice the time of its peak. */
const gradual = (peak: number, hours: Hours) => delayOf(peak, hours, 1, (after) => bell(Math.log(after / peak) / 0.6));

/** Over within a day. A gradual reaction this late could not tell one day's meal from the next. */
const late = (peak: number, hours: Hours) => delayOf(peak, hours, 0.3, (after) => bell((after - peak) / 6));

/** Each is tried for each food. */
export const DELAYS: readonly Delay[] = [
  gradual(0.6, [0, 2]),
  gradual(1.3, [0, 3]),
  gradual(2.6, [1, 6]),
  gradual(4.6, [2, 9]),
  gradual(8, [4, 16]),
  gradual(13, [6, 24]),
  gradual(21, [12, 40]),
  late(23, [16, 28]),
  late(35, [28, 40]),
  late(46, [40, 52]),
];

/** How probable each delay is for a food that usually peaks in these hours. People differ, so none is ruled out. */
export function delayChances([from, to]: Hours): number[] {
  const weights = DELAYS.map(({ peak, weight }) => Math.max(0.08, weight * Math.min(1, peak / from, to / peak) ** 2));
  const total = sumOf(weights);
  return weights.map((weight) => weight / total);
}

/** Helpings add up, as far as this many. */
const FULL_LOAD = 1.4;

/** How strongly the intakes, which are in time order, would be acting at each point if they act with this delay. */
export function loadOn(timeline: Timeline, intakes: readonly Intake[], { onset, running }: Delay): Sparse {
  const { kind, starts, ends, reached } = timeline;
  const last = running.length - 1;
  // A day's worst shows a short reaction in full. Any other stretch shows its average.
  const widest = kind === 'days' ? Math.round(running[last] as number) : 24 * 60;
  const places: number[] = [];
  const values: number[] = [];
  let untouched = 0;
  for (const { time, amount } of intakes) {
    const minute = Math.round(time * 60);
    let row = firstAbove(reached, minute + onset);
    // The points that earlier intakes reach too are the last in the list.
    let place = places.length - Math.max(0, untouched - row);
    for (let from; (from = (starts[row] ?? Infinity) - minute) < last; row++, place++) {
      const to = (ends[row] as number) - minute;
      const area = (running[to < 0 ? 0 : to < last ? to : last] as number) - (running[from > 0 ? from : 0] as number);
      const load = (values[place] ?? 0) + (amount * area) / (to - from < widest ? to - from : widest);
      places[place] = row;
      values[place] = load < FULL_LOAD ? load : FULL_LOAD;
    }
    untouched = row;
  }
  return { places, values };
}

function firstAbove(sorted: number[], value: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] as number) > value) high = middle;
    else low = middle + 1;
  }
  return low;
}
