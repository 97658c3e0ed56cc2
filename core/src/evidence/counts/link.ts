import type { Job } from '../../job';
import type { Baseline } from '../model/baseline';
import type { Claim } from '../model/claim';
import type { Hours } from '../model/delays';
import type { Series } from '../model/series';
import type { Change } from '../signs/signs';
import { clearest } from './clearest';
import { compare, plainness, type Comparison } from './compare';
import { follows, usualMeasure, type When } from './observations';

/** What a food seems to do: a comparison for each change, the plainest first. */
export type Link = [Comparison, ...Comparison[]];

/** How the times after a food are told from the others. */
export type Sides =
  | {
      meals: When[];
      /** In a test: when it would have been eaten on the days without. Otherwise all other times serve. */
      controls?: When[];
      hasClockTimes: boolean;
    }
  | { /** The ids of the entries on which it was ticked. */ ticked: Set<string | null> };

/** In standard errors: the least for a first change to be named, and for further ones, of which there are many. */
const [HINT, CLEAR] = [1.5, 2.6];
const MOST_CHANGES = 4;

/** Where the same hours without the food hold fewer entries, all other times serve instead. */
const FEWEST_CONTROLS = 5;

/** Which signs followed at a claim's delay, how long after, and how often. Null where no count bears one out. */
export function* linkOf(
  best: Claim['delays'][number] | undefined,
  baselines: Baseline[],
  sides: Sides,
): Job<Link | null> {
  if (!best) return null;
  const moved = baselines
    .flatMap(({ series }, sign) => {
      const clarity = (best.lean[sign] ?? 0) / Math.sqrt(best.information[sign] || Infinity);
      const change = clarity > 0 ? series.sign.rise : series.sign.fall;
      return change ? { series, change, clarity: Math.abs(clarity) } : [];
    })
    .sort((a, b) => b.clarity - a.clarity)
    .slice(0, MOST_CHANGES);

  const found: Comparison[] = [];
  for (const { series, change, clarity } of moved) {
    // Entries that come only after the food have no usual for their hour, so the model cannot tell what they are like.
    const areNew = found.some(({ isCount, withIt, without }) => isCount && withIt.count >= 4 * without.count);
    if (!areNew && clarity < (found.length ? CLEAR : HINT)) break;
    yield 0;
    const comparison = comparisonOf(series, change, best.delay.hours, sides);
    const least = clarity >= CLEAR ? HINT : 2 * CLEAR;
    if (plainness(comparison) > (found.length ? least : 0)) found.push(comparison);
  }
  const [first, ...others] = found.sort((a, b) => plainness(b) - plainness(a));
  return first ? [first, ...others] : null;
}

/** The counts of a change that the model found at about these hours. */
export function comparisonOf(series: Series, change: Change, hours: Hours, sides: Sides): Comparison {
  if ('ticked' in sides) return compare(series, usualMeasure(series, change), null, ({ id }) => sides.ticked.has(id));
  const unit = sides.hasClockTimes && series.timeline.kind !== 'days' ? 'hours' : 'days';
  const { measure, window } = clearest(series, change, sides.meals, unit, hours);
  const isAfter = follows(window, sides.meals);
  const isControl = follows(window, sides.controls ?? []);
  const matched =
    sides.controls && compare(series, measure, window, (when) => isAfter(when) || (isControl(when) ? false : null));
  return matched && matched.without.of >= FEWEST_CONTROLS ? matched : compare(series, measure, window, isAfter);
}
