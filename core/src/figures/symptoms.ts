import type { DayLog } from '../diary/days';
import { symptomKey, type Symptom } from '../diary/records/symptom';
import { isSevere } from '../diary/strength';
import { isFelt, worstsOn, type Strength } from '../diary/worst';
import type { Day } from '../time/day';
import { meanOf } from './finding';

/** One symptom over some days, from its entries and the check-ins. */
export interface SymptomFigure {
  /** For `symptomName`. */
  name: string;
  /** On how many it was felt. */
  days: number;
  severeDays: number;
  lastDay: Day;
  /** Of the days' worst, on those on which it was felt and given a strength. */
  mean: number | null;
  worst: number | null;
  /** The worst of each of those days. */
  strengths: Map<Day, Strength>;
  /** Those logged at a time. */
  entries: Symptom[];
}

/** Each symptom that was felt: any that the user named as `troubles` first, then the commonest. */
export function symptomFigures(logs: readonly DayLog[], troubles: readonly string[] = []): SymptomFigure[] {
  const felt = new Map<string, { name: string; lastDay: Day; strengths: Map<Day, Strength> }>();
  for (const log of logs)
    for (const { name, strength } of worstsOn(log).filter(isFelt)) {
      const strengths = felt.get(symptomKey(name))?.strengths ?? new Map<Day, Strength>();
      strengths.set(log.day, strength);
      felt.set(symptomKey(name), { name, lastDay: log.day, strengths });
    }
  const entries = logs.flatMap(({ symptoms }) => symptoms);
  return [...felt]
    .map(([key, { name, lastDay, strengths }]) => {
      const given = [...strengths.values()].filter((strength) => strength !== null);
      return {
        name,
        days: strengths.size,
        severeDays: given.filter(isSevere).length,
        lastDay,
        mean: meanOf(given),
        worst: given.length ? Math.max(...given) : null,
        strengths,
        entries: entries.filter((entry) => symptomKey(entry.name) === key),
      };
    })
    .sort((a, b) => Number(troubles.includes(b.name)) - Number(troubles.includes(a.name)) || b.days - a.days);
}
