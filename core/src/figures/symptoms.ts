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
  /** Those logged at a time. */
  entries: Symptom[];
}

/** Each symptom that was felt, the commonest first. */
export function symptomFigures(logs: readonly DayLog[]): SymptomFigure[] {
  const felt = new Map<string, { name: string; lastDay: Day; strengths: Strength[] }>();
  for (const log of logs)
    for (const { name, strength } of worstsOn(log).filter(isFelt)) {
      const strengths = felt.get(symptomKey(name))?.strengths ?? [];
      strengths.push(strength);
      felt.set(symptomKey(name), { name, lastDay: log.day, strengths });
    }
  const entries = logs.flatMap(({ symptoms }) => symptoms);
  return [...felt]
    .map(([key, { name, lastDay, strengths }]) => {
      const given = strengths.filter((strength) => strength !== null);
      return {
        name,
        days: strengths.length,
        severeDays: given.filter(isSevere).length,
        lastDay,
        mean: meanOf(given),
        worst: given.length ? Math.max(...given) : null,
        entries: entries.filter((entry) => symptomKey(entry.name) === key),
      };
    })
    .sort((a, b) => b.days - a.days);
}
