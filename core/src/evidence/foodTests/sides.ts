import { observedBristol } from '../../diary/bristol';
import { countsForRates, type DayLog } from '../../diary/days';
import { meanOf, ratio } from '../../figures/finding';
import { cycleDays, dayIndex, type Plan } from './plan';

/** Plain figures for the periods on one side, as assigned. Null where there is nothing to count. */
export interface Side {
  days: number;
  stoolsADay: number | null;
  averageType: number | null;
  painShare: number | null;
  gasADay: number | null;
}

export const periodOf = (plan: Plan, { day }: DayLog): number => Math.floor(dayIndex(plan, day) / cycleDays(plan));

export function sideOf(plan: Plan, logs: readonly DayLog[], letter: 'F' | 'N'): Side {
  const days = logs.filter((log) => plan.order[periodOf(plan, log)] === letter && countsForRates(log));
  const stools = days.flatMap((log) => log.stools);
  const types = stools.flatMap((stool) => observedBristol(stool) ?? []);
  return {
    days: days.length,
    stoolsADay: ratio(stools.length, days.length),
    averageType: meanOf(types),
    painShare: ratio(stools.filter(({ pain, assumed }) => pain && !assumed).length, types.length),
    gasADay: ratio(days.flatMap((log) => log.gas).length, days.length),
  };
}
