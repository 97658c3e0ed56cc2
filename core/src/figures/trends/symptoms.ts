import { isLogged, type DayLog } from '../../diary/days';
import { strengthOf } from '../../diary/strength';
import { hourOfDay } from '../../time/moment';
import { meanOf } from '../finding';
import type { SymptomFigure } from '../symptoms';

/** Over the logged days among these: 0 where it did not come, and mild where no strength was given. */
export const meanStrength = ({ strengths }: SymptomFigure, logs: readonly DayLog[]): number | null =>
  meanOf(logs.filter(isLogged).map(({ day }) => (strengths.has(day) ? (strengths.get(day) ?? strengthOf(1)) : 0)));

/** Six hours each, from six in the morning. */
export const PARTS_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;

/** How often it began in each part. Check-ins, and symptoms of which only the day is known, have no time. */
export function byPartOfDay({ entries }: SymptomFigure): number[] {
  const parts = entries
    .filter(({ untimed }) => !untimed)
    .map((symptom) => Math.floor(((hourOfDay(symptom) + 18) % 24) / 6));
  return PARTS_OF_DAY.map((_, place) => parts.filter((part) => part === place).length);
}

export interface CyclePattern {
  /** From day 1. The mean is null where no such day was logged. */
  days: { mean: number | null; isPeriod: boolean }[];
  inPeriods: { count: number; outOf: number };
  between: { count: number; outOf: number };
}

const USUAL_CYCLE = 28;
const LEAST = { inPeriods: 3, between: 7 };

/** Null until enough days of both kinds are logged. */
export function byCycleDay(figure: SymptomFigure, logs: readonly DayLog[]): CyclePattern | null {
  const placed = logs.filter((log) => log.cycleDay !== null && isLogged(log));
  const tally = (some: DayLog[]) => ({
    count: some.filter(({ day }) => figure.strengths.has(day)).length,
    outOf: some.length,
  });
  const inPeriods = tally(placed.filter(({ isPeriod }) => isPeriod));
  const between = tally(placed.filter(({ isPeriod }) => !isPeriod));
  if (inPeriods.outOf < LEAST.inPeriods || between.outOf < LEAST.between) return null;
  const length = Math.max(USUAL_CYCLE, ...placed.map(({ cycleDay }) => cycleDay ?? 0));
  const days = Array.from({ length }, (_, index) => {
    const alike = placed.filter(({ cycleDay }) => cycleDay === index + 1);
    return {
      mean: meanStrength(figure, alike),
      isPeriod: alike.filter(({ isPeriod }) => isPeriod).length > alike.length / 2,
    };
  });
  return { days, inPeriods, between };
}
