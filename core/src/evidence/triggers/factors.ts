// What is rated beside the foods: stress, sleep and the menstrual cycle.
import { FACTORS, isAroundPeriod, type FactorId } from '../circumstances';
import { excessLeft, type Baseline } from '../model/baseline';
import type { Blame } from '../model/blame';
import { weigh } from '../model/weigh';
import { tally } from '../stats/proportions';
import type { StudyDay } from '../study';
import type { FoodStudy } from './entries';
import { barFor, evidenceOf } from './evidence';
import { ENTRIES_NEEDED, type Factor } from './result';
import { isAbnormal, observed, type AnyEntry } from './score';

/** As for one of the foods, so that "likely" means as much here as there. */
const ODDS_BEFOREHAND = 0.25;

/** The share of what a typical trigger does that is taken for a level of stress, a poor night and a period. */
const USUAL_EFFECT: Record<FactorId, number> = { stress: 0.2, sleep: 0.4, cycle: 0.5 };

type Sides = Pick<Factor, 'withIt' | 'without'>;

export function factorsOf(study: FoodStudy, entries: AnyEntry[], baselines: Baseline[], blame: Blame): Factor[] {
  const byDay = (sideOf: (log: StudyDay, day: number) => boolean | null): Sides => {
    const sides = study.days.map(sideOf);
    const side = (wanted: boolean) =>
      tally(
        entries.filter(({ day }) => sides[day] === wanted),
        ({ isBad }) => isBad,
      );
    return { withIt: side(true), without: side(false) };
  };
  const sides: Record<FactorId, Sides | undefined> = {
    stress: byStress(study),
    sleep: byDay(({ checkIn }) => (checkIn?.sleep ? checkIn.sleep === 'poor' : null)),
    cycle: byDay((_, day) => isAroundPeriod(study.days, day)),
  };
  const known = FACTORS.flatMap((id) => {
    const counts = sides[id];
    return counts && Math.min(counts.withIt.of, counts.without.of) >= ENTRIES_NEEDED ? { id, ...counts } : [];
  });
  if (!known.length) return [];

  const fits = baselines.map((baseline, sign) => baseline.adjustment.fit(excessLeft(baseline, sign, blame.effects)));
  // One period may simply have met a flare.
  const periods = study.days.filter(({ isPeriod }, day) => isPeriod && !study.days[day - 1]?.isPeriod).length;
  return known.map((factor) => {
    // Each is a covariate, so its signal is read from its fitted effect, with the pull towards zero undone.
    const [place, usual] = [FACTORS.indexOf(factor.id), USUAL_EFFECT[factor.id]];
    const signal = { lean: [] as number[], information: [] as number[], skew: 0 };
    for (const [sign, { adjustment }] of baselines.entries()) {
      const precision = 1 / adjustment.coefficientVariance(place);
      const assumed = 1 / (adjustment.plausible[place] ?? 1) ** 2;
      signal.lean.push(usual * (fits[sign]?.coefficients[place] ?? 0) * precision);
      signal.information.push(usual ** 2 * Math.max(0, precision - assumed));
    }
    const logFactor = weigh(signal, blame.left.hypotheses);
    const evidence = evidenceOf(1 / (1 + Math.exp(-logFactor) / ODDS_BEFOREHAND), logFactor, barFor(study));
    return { ...factor, evidence: factor.id === 'cycle' && periods < 2 ? 'unclear' : evidence };
  });
}

/** "Higher" and "lower" are this person's own: the cut that divides their entries most evenly. */
function byStress({ entries }: FoodStudy): Sides | undefined {
  const rated = observed(entries).flatMap(({ event }) => (event.stress === null ? [] : [event]));
  const abnormal = (test: (stress: number) => boolean) =>
    tally(
      rated.filter(({ stress }) => test(stress ?? 0)),
      isAbnormal,
    );
  return [1, 2, 3, 4]
    .map((cut) => ({ withIt: abnormal((stress) => stress >= cut), without: abnormal((stress) => stress < cut) }))
    .sort((a, b) => b.withIt.of * b.without.of - a.withIt.of * a.without.of)[0];
}
