import type { Job } from '../../job';
import { adjustFor, sumByDay, type Adjustment, type Design } from '../stats/adjustment';
import { chooseDrift } from '../stats/drift';
import { add, sparse, type Sparse, type Vector } from '../stats/vectors';
import { excessOf, slotOf } from './excess';
import type { Point, Series, Timeline } from './series';

/** Something other than a suspect that moves signs, and the size that its effect may plausibly have. */
export type Covariate = [values: Sparse, plausible: number];

export const columnOf = (points: Point[], valueAt: (point: Point) => number): Sparse => sparse(points.map(valueAt));

/** How one sign behaves for this person, with no food to blame. */
export interface Baseline {
  series: Series;
  excess: Vector;
  adjustment: Adjustment;
}

/**
 * Allows for the covariates given, for the time of day, and for a level that drifts as flares come and go.
 * Warning signs get none, so that no food is blamed for them.
 */
export function* baselinesOf(signs: Series[], covariatesOn: (timeline: Timeline) => Covariate[]): Job<Baseline[]> {
  const designs = new Map<Timeline, Design>();
  const baselines: Baseline[] = [];
  for (const [index, series] of signs.entries()) {
    const { sign, timeline } = series;
    if (sign.isWarning) continue;
    if (!designs.has(timeline)) {
      yield index / signs.length;
      designs.set(timeline, designOf(timeline, [...covariatesOn(timeline), ...timeOfDay(timeline)]));
    }
    yield index / signs.length;
    const design = designs.get(timeline) as Design;
    const { excess, weights } = excessOf(series);
    const weighted = excess.map((value, row) => value * (weights[row] ?? 0));
    const drift = chooseDrift(sumByDay(design, weights), sumByDay(design, weighted));
    const first = adjustFor(design, weights, drift);
    yield (index + 0.5) / signs.length;
    const plausible = withRoom(design.plausible, first.fit(excess).coefficients);
    const isSame = plausible.every((size, place) => size === design.plausible[place]);
    baselines.push({
      series,
      excess,
      adjustment: isSame ? first : adjustFor({ ...design, plausible }, weights, drift),
    });
  }
  return baselines;
}

/** An effect larger than was thought plausible is given room, or its remainder would land on a food. */
const withRoom = (plausible: number[], found: Vector) =>
  plausible.map((size, place) => {
    const effect = Math.abs(found[place] ?? 0);
    return effect > 1.8 * size ? 3 * effect : size;
  });

function designOf({ points }: Timeline, covariates: Covariate[]): Design {
  const rows = points.map((): Sparse => ({ places: [], values: [] }));
  for (const [covariate, [{ places, values }]] of covariates.entries())
    places.forEach((row, i) => {
      rows[row]?.places.push(covariate);
      rows[row]?.values.push(values[i] ?? 0);
    });
  const days = points.map(({ day }) => day);
  const dayCount = days.reduce((most, day) => Math.max(most, day), 0) + 1;
  return { rows, plausible: covariates.map(([, size]) => size), days, dayCount };
}

const KNOT_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

/** Slots get a level each. The others get a common level, and entries a curve through every third hour too. */
function timeOfDay({ kind, points }: Timeline): Covariate[] {
  if (kind === 'slots') {
    const slots = points.map(slotOf);
    return [...new Set(slots)].map((slot) => [sparse(slots.map((each) => Number(each === slot))), 2]);
  }
  const nearTo = (hour: number) =>
    columnOf(points, ({ clockHour }) => Math.max(0, 1 - Math.abs(((clockHour - hour + 36) % 24) - 12) / 3));
  const curve = kind === 'entries' ? KNOT_HOURS.map(nearTo).filter(({ places }) => places.length) : [];
  return [[columnOf(points, () => 1), 2], ...curve.map((column): Covariate => [column, 0.25])];
}

/** What one food adds to each sign, at each of its points. */
export type Effect = Vector[];

/** A sign's excess, less what these foods add to it. */
export function excessLeft({ excess }: Baseline, sign: number, effects: Effect[]): Vector {
  const left = excess.slice();
  for (const effect of effects) add(left, effect[sign] as Vector, -1);
  return left;
}

/** For each sign, what neither its baseline nor these effects explain, times each reading's weight. */
export const unexplainedBy = (baselines: Baseline[], effects: Effect[]): Vector[] =>
  baselines.map((baseline, sign) => baseline.adjustment.fit(excessLeft(baseline, sign, effects)).residuals);
