import type { Hours } from '../model/delays';
import type { Series } from '../model/series';
import type { Change } from '../signs/signs';
import { addAt, sumOf, zeros } from '../stats/vectors';
import { lagsIn, observationsOf, usualMeasure, type Measure, type When, type Window } from './observations';

/** Where a window may begin and end. They include the hours of every delay. */
const EDGES = { hours: [0, 1, 2, 3, 4, 6, 9, 12, 16, 20, 24, 28, 32, 36, 40, 44, 48, 52], days: [0, 1, 2, 3] };

/** Another cut, or fewer hours than the model's, must fit this much better: the best of many would flatter a weak link. */
const HEAD_START = { cut: 2, hours: 3 };

/** Of two windows that fit alike, the shorter is taken. */
const COST_OF_WIDTH = 0.5;

/** How many chances it takes for a time of day to be trusted as much as the whole day. */
const TRUST = 6;

/** Observations that follow meals by the same lags: a bit for each stretch between two edges. */
type Groups = Map<number, { excess: number; variance: number }>;

const bitsOf = (from: number, to: number) => 2 ** to - 2 ** from;

/**
 * What to count, and in which hours or days after the meals, to show a change that the model found at about these
 * hours. The window ends where the change was last seen, and begins where it first was.
 */
export function clearest(
  series: Series,
  change: Change,
  meals: readonly When[],
  unit: Window['unit'],
  hours: Hours,
): { measure: Measure; window: Window } {
  const edges = EDGES[unit];
  const usual = usualMeasure(series, change);
  const lagsOf = lagsIn({ unit, from: 0, to: (edges.at(-1) ?? 0) - 0.01 }, meals);
  const lags = observationsOf(series, usual).map(lagsOf);
  const bits = lags.map((each) =>
    each.reduce((all, lag) => all | (1 << (edges.findIndex((edge) => edge > lag) - 1)), 0),
  );

  const expected = unit === 'hours' ? bitsOf(edges.indexOf(hours[0]), edges.indexOf(hours[1])) : 0;
  const windows = edges
    .flatMap((_, from) => edges.slice(from + 1).map((_, length) => ({ from, to: from + 1 + length })))
    .filter(({ from, to }) => !expected || bitsOf(from, to) & expected);
  const cuts = series.sign.spread
    ? new Set([usual.cut, ...series.values.filter((value) => value !== null)])
    : [usual.cut];

  const candidates = [...cuts].flatMap((cut) => {
    const excesses = excessesOf(series, { change, cut });
    const groups: Groups = new Map();
    excesses.forEach(({ excess, variance }, index) => {
      const group = groups.get(bits[index] ?? 0) ?? { excess: 0, variance: 0 };
      groups.set(bits[index] ?? 0, { excess: group.excess + excess, variance: group.variance + variance });
    });
    return windows.map(({ from, to }) => {
      const support = supportFor(groups, bitsOf(from, to));
      const headStart =
        (cut === usual.cut ? HEAD_START.cut : 0) + ((bitsOf(from, to) & expected) === expected ? HEAD_START.hours : 0);
      return {
        cut,
        excesses,
        from: edges[from] ?? 0,
        to: edges[to] ?? 0,
        merit: support ? support + headStart - COST_OF_WIDTH * (to - from) : -Infinity,
      };
    });
  });
  const { cut, excesses, from, to } = candidates.reduce((best, each) => (each.merit > best.merit ? each : best));

  const seen = lags.filter((_, index) => (excesses[index]?.excess ?? 0) > 0).flat();
  const within = seen.filter((lag) => lag >= from && lag < to);
  const first = Math.floor(within.reduce((least, lag) => Math.min(least, lag), within[0] ?? from));
  const last = Math.ceil(within.reduce((most, lag) => Math.max(most, lag), first));
  const slack = unit === 'hours' && first === last ? 1 : 0;
  return { measure: { change, cut }, window: { unit, from: Math.max(0, first - slack), to: last + slack } };
}

/** Each observation against what is usual at its time of day. */
export function excessesOf(series: Series, measure: Measure) {
  const isCount = series.timeline.kind === 'slots';
  const direction = isCount && measure.change === series.sign.fall ? -1 : 1;
  const observations = observationsOf(series, measure);
  const [hits, chances] = [zeros(24), zeros(24)];
  for (const observation of observations) {
    addAt(hits, observation.hour, observation.hits);
    addAt(chances, observation.hour, observation.chances);
  }
  const overall = sumOf(hits) / sumOf(chances);
  const usual = hits.map((count, hour) => (count + TRUST * overall) / ((chances[hour] ?? 0) + TRUST));
  return observations.map((observation) => {
    const expected = observation.chances * (usual[observation.hour] ?? 0);
    return { excess: direction * (observation.hits - expected), variance: expected * (isCount ? 1 : 1 - overall) };
  });
}

/** The log likelihood of an excess in the window, against none. */
function supportFor(groups: Groups, window: number): number {
  let [excess, inside, outside] = [0, 0, 0];
  groups.forEach((group, bits) => {
    if (bits & window) excess += group.excess;
    if (bits & window) inside += group.variance;
    else outside += group.variance;
  });
  return supportOf(excess, inside, outside);
}

/** Takes the variances inside and outside the window. */
export const supportOf = (excess: number, inside: number, outside: number): number =>
  excess > 0 && inside > 1e-9 && outside > 1e-9 ? (excess ** 2 * (1 / inside + 1 / outside)) / 2 : 0;
