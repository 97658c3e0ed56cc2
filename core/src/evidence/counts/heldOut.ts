import { delayChances, DELAYS, type Hours } from '../model/delays';
import type { Series } from '../model/series';
import { addAt, sumOf, zeros } from '../stats/vectors';
import { excessesOf, supportOf } from './clearest';
import { compare, plainness, type Comparison } from './compare';
import { lagsIn, observationsOf, usualMeasure, type Observation, type When, type Window } from './observations';

/** In standard errors. No choice among hours makes so plain a difference out of nothing. */
const BEYOND_CHOICE = 4;

const DAYS: Hours[] = [
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 2],
  [2, 2],
];

const weekOf = ({ day }: When) => Math.floor(day / 7);

/**
 * Counts in the hours that fit best would flatter any food. So unless they are beyond doubt, each week is counted in
 * the hours that the other weeks point to.
 */
export function heldOut(found: Comparison, series: Series, meals: readonly When[], usualHours: Hours): Comparison {
  if (!found.delay || plainness(found) >= BEYOND_CHOICE) return found;
  const { change, delay } = found;
  // The cut was chosen after seeing the data too, and is kept only where the usual one counts nothing.
  const usual = usualMeasure(series, change);
  const measure = observationsOf(series, usual).some(({ hits }) => hits) ? usual : { change, cut: found.cut };
  const windows = delay.unit === 'hours' ? DELAYS.map(({ hours }) => hours) : DAYS;
  const chances = delay.unit === 'hours' ? delayChances(usualHours) : DAYS.map(() => 1);
  const widest: Window = { unit: delay.unit, from: 0, to: Math.max(...windows.flat()) };
  const lagsOf = lagsIn(widest, meals);
  const isIn = (lags: number[], [from, to]: Hours) => lags.some((lag) => lag >= from && lag <= to);

  const observations = observationsOf(series, measure);
  const weeks = 1 + weekOf(observations.reduce((last, each) => (each.day > last.day ? each : last)));
  const variances = zeros(weeks);
  const sums = windows.map((hours) => ({ hours, excess: zeros(weeks), inside: zeros(weeks) }));
  excessesOf(series, measure).forEach(({ excess, variance }, index) => {
    const observation = observations[index] as Observation;
    const [week, lags] = [weekOf(observation), lagsOf(observation)];
    addAt(variances, week, variance);
    for (const sum of sums) {
      if (!isIn(lags, sum.hours)) continue;
      addAt(sum.excess, week, excess);
      addAt(sum.inside, week, variance);
    }
  });

  const chosen = Array.from(variances, (_, week) => {
    const others = (values: Float64Array) => sumOf(values) - (values[week] ?? 0);
    const merits = sums.map(({ excess, inside }, index) => {
      const support = supportOf(others(excess), others(inside), others(variances) - others(inside));
      return support + Math.log(chances[index] ?? 1);
    });
    return windows[merits.indexOf(Math.max(...merits))] as Hours;
  });
  const sideOf = (observation: Observation) => isIn(lagsOf(observation), chosen[weekOf(observation)] as Hours);
  const counts = compare(series, measure, delay, sideOf);
  return { ...counts, days: found.days, isHeldOut: true };
}
