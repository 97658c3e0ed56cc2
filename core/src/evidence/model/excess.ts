import { addAt, sumOf, zeros, type Vector } from '../stats/vectors';
import type { Point, Series } from './series';

/** Any kind of sign, restated as a weighted straight-line problem. */
export interface Excess {
  /** Each reading's distance from this person's usual, in the units of the sign's `with`. */
  excess: Vector;
  /** 1 over the variance that chance gives each. 0 where it is unknown. */
  weights: Vector;
}

export const excessOf = (series: Series): Excess =>
  series.timeline.kind === 'slots' ? asCounts(series) : asGrades(series);

/** The clock hour, or 24 for a whole day. */
export const slotOf = ({ from, to, clockHour }: Point): number => (to - from > 12 ? 24 : Math.floor(clockHour));

/** How many readings it takes for a person's own scatter to count as much as most people's. */
const TRUST = 20;

/** The share of a scale's variance that is not flares, stress or the time of day. */
const CHANCE_SHARE = 0.9;

/** The mean count of each point's slot, drawn towards an even rate as far as the slots differ only by chance. */
function usualCounts({ timeline: { points }, values, counted }: Series): number[] {
  const [counts, hours] = [zeros(25), zeros(25)];
  points.forEach((point, row) => {
    addAt(counts, slotOf(point), values[row] ?? 0);
    addAt(hours, slotOf(point), values[row] === null ? 0 : point.to - point.from);
  });
  const rate = counted.length / sumOf(hours);
  const even = hours.map((each) => each * rate);
  const unevenness =
    sumOf(even.map((mean, slot) => mean && ((counts[slot] ?? 0) - mean) ** 2 / mean - 1)) / counted.length;
  // So many entries' worth, as for a gamma prior with about that variance.
  const pull = 0.7 / Math.max(0.5, unevenness);
  const rates = even.map((mean, slot) => (rate * ((counts[slot] ?? 0) + pull)) / (mean + pull));
  return points.map((point) => (rates[slotOf(point)] ?? 0) * (point.to - point.from));
}

function asCounts(series: Series): Excess {
  const { values, counted } = series;
  const usual = usualCounts(series);
  const squares = sumOf(usual.map((mean, row) => ((values[row] ?? mean) - mean) ** 2));
  const scatter = Math.max(1, (squares + TRUST) / (counted.length + TRUST));
  return {
    excess: Float64Array.from(usual.map((mean, row) => (values[row] ?? mean) / mean - 1)),
    weights: Float64Array.from(usual.map((mean, row) => (values[row] === null ? 0 : mean / scatter))),
  };
}

function asGrades({ sign, values }: Series): Excess {
  const known = values.filter((value) => value !== null);
  const mean = sumOf(known) / known.length;
  const { spread, variance } = sign.spread ? onScale(known, mean, sign.spread) : yesOrNo(known);
  return {
    excess: Float64Array.from(values, (value) => ((value ?? mean) - mean) / spread),
    weights: Float64Array.from(values, (value) => (value === null ? 0 : spread ** 2 / variance)),
  };
}

function onScale(known: number[], mean: number, spread: number) {
  const squares = sumOf(known.map((value) => (value - mean) ** 2));
  return { spread, variance: (CHANCE_SHARE * squares + TRUST * spread ** 2) / (known.length - 1 + TRUST) };
}

/** Read as a hidden bell-shaped scale. One spread on it moves the share of yeses by about this much. */
function yesOrNo(known: number[]) {
  const share = (sumOf(known) + 0.5) / (known.length + 1);
  const variance = share * (1 - share);
  return { spread: 1.2 * variance ** 0.8, variance };
}
