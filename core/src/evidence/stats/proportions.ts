/** So many out of so many. */
export interface Tally {
  count: number;
  of: number;
}

export interface Interval {
  low: number;
  high: number;
}

/** 95% of a normal distribution lies within this many standard deviations. */
const Z = 1.959963984540054;

export const tally = <T>(items: readonly T[], counts: (item: T) => boolean): Tally => ({
  count: items.filter(counts).length,
  of: items.length,
});

export const shareOf = ({ count, of }: Tally): number => (of ? count / of : 0);

/** The 95% interval of a share (Wilson 1927). It stays sensible for small counts, and at 0 and 100%. */
export function wilson({ count, of }: Tally): Interval {
  if (!of) return { low: 0, high: 1 };
  const centre = (count + Z ** 2 / 2) / (of + Z ** 2);
  const half = (Z * Math.sqrt((count * (of - count)) / of + Z ** 2 / 4)) / (of + Z ** 2);
  return { low: Math.max(0, centre - half), high: Math.min(1, centre + half) };
}

/** The same for a rate, where the count is of events in so many hours and may exceed them. */
export function rateRange({ count, of }: Tally): Interval {
  const [centre, half] = [count + Z ** 2 / 2, Z * Math.sqrt(count + Z ** 2 / 4)];
  return { low: Math.max(0, centre - half) / of, high: (centre + half) / of };
}

/** The 95% interval of the first share minus the second (Newcombe 1998, method 10). */
export function newcombe(first: Tally, second: Tally): Interval {
  const [a, b] = [shareOf(first), shareOf(second)];
  const [aRange, bRange] = [wilson(first), wilson(second)];
  return {
    low: a - b - Math.hypot(a - aRange.low, bRange.high - b),
    high: a - b + Math.hypot(aRange.high - a, b - bRange.low),
  };
}
