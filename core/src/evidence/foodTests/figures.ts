import type { Job } from '../../job';
import { compare, plainness, type Comparison } from '../counts/compare';
import { comparisonOf, linkOf, type Link } from '../counts/link';
import { usualMeasure } from '../counts/observations';
import type { Claim } from '../model/claim';
import { correlationWith, type Pattern } from './fluke';
import { periodOn, type Plan } from './plan';
import type { Trial } from './trial';

/** At the delay that best fits the order, or at the most probable one: the first may catch only a reaction's edge. */
export function* plainestLink({ baselines, sides }: Trial, claim: Claim, best: Pattern): Job<Link | undefined> {
  const links: Link[] = [];
  for (const signal of claim.delays.filter(({ delay }, rank) => rank === 0 || delay === best.exposure.delay)) {
    const link = yield* linkOf(signal, baselines, sides);
    if (link) links.push(link);
  }
  return links.sort(([a], [b]) => plainness(b) - plainness(a))[0];
}

/** Every sign over the whole periods of each side, as drawn. A count is given once, and a scale for both its ends. */
export function signsOverPeriods(plan: Plan, { study, signs }: Trial): Comparison[] {
  const withFood = study.days.map(({ day }) => plan.order[periodOn(plan, day)] === 'F');
  return signs.flatMap((series) => {
    const { rise, fall, spread } = series.sign;
    return (fall && spread ? [rise, fall] : [rise]).map((change) =>
      compare(series, usualMeasure(series, change), null, ({ day }) => withFood[day] ?? null),
    );
  });
}

/** In standard errors. Less of a sign with the food, or more at one of the many delays, is oftener chance. */
const [APART, FAR_APART] = [2, 3];

/** A sign that tells the two sides apart by itself: over whole periods in either direction, or at any delay. */
export function signApart(
  trial: Trial,
  overPeriods: Comparison[],
  patterns: Pattern[],
  order: number[],
): Comparison | undefined {
  const correlation = correlationWith(order);
  const delayed = patterns.flatMap((pattern) => {
    const { alone, exposure } = pattern;
    if (!alone || correlation(pattern) * Math.sqrt(order.length) < FAR_APART) return [];
    return comparisonOf(alone.series, alone.change, exposure.delay.hours, trial.sides);
  });
  return [...overPeriods, ...delayed].find(
    (comparison) => plainness(comparison) >= APART || plainness(comparison) <= -FAR_APART,
  );
}
