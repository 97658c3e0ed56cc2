import type { Serving } from '../foods/pantry';
import type { Baseline } from '../model/baseline';
import { leanOf, loadsOf, type Claim, type Suspect, type Symptoms } from '../model/claim';
import { shiftsOf } from '../model/weigh';
import { dot, sumOf, type Sparse } from '../stats/vectors';
import { hoursAt } from '../study';
import { asMeals, loggedWhenEaten } from './intakes';
import { ENTRIES_NEEDED } from './result';

/** Other portions do less than this share of what large ones do, and differ by this many standard errors. */
const [FAR_LESS, CLEARLY] = [0.35, 2.3];

/** Whether the reaction comes mainly after large portions. Fits both kinds at once, to symptoms that no food has claimed. */
export function needsLargePortion(
  suspect: Suspect,
  servings: Serving[],
  { delays: [best] }: Claim,
  baselines: Baseline[],
  symptoms: Symptoms,
): boolean {
  const meals = asMeals(loggedWhenEaten(servings));
  const [large, other] = [meals.filter(({ isLarge }) => isLarge), meals.filter(({ isLarge }) => !isLarge)];
  if (!best || Math.min(large.length, other.length) < ENTRIES_NEEDED) return false;

  const shifts = shiftsOf(best, symptoms.hypotheses);
  const signalOf = (some: Serving[]) => {
    // Small amounts, so that the loads of the two kinds add up and never reach their ceiling.
    const intakes = some.map((meal) => ({ time: hoursAt(meal), amount: 0.1 }));
    const loads = loadsOf({ ...suspect, intakes }, best.delay, baselines);
    const information = baselines.map(
      ({ adjustment }, sign) => (shifts[sign] ?? 0) ** 2 * adjustment.measure(loads[sign] as Sparse).information,
    );
    return { lean: dot(shifts, leanOf(loads, symptoms)), information: sumOf(information) };
  };
  const [a, b, both] = [signalOf(large), signalOf(other), signalOf(meals)];
  const shared = (both.information - a.information - b.information) / 2;
  const determinant = a.information * b.information - shared ** 2;
  const ofLarge = (a.lean * b.information - b.lean * shared) / determinant;
  const ofOther = (b.lean * a.information - a.lean * shared) / determinant;
  return ofOther < FAR_LESS * ofLarge && ofLarge - ofOther > CLEARLY * Math.sqrt(both.information / determinant);
}
