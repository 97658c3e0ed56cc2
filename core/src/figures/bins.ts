import { isLogged, type DayLog } from '../diary/days';
import { dayCount, dayNumber, type DayRange } from '../time/day';
import { bristolFigures, type ClinicalGroup } from './bristolFigures';
import { sumOf } from './finding';
import { knownAmong } from './knownDays';
import type { Summary } from './summary';

/** A range's days, and their figures. */
interface Stretch {
  summary: Summary;
  logs: DayLog[];
}

export type Layer = ClinicalGroup | 'untyped';

/** One bar of the report's timeline, and of Trends. */
export interface Bin {
  /** In days from the start of the range; `end` is the day after its last. */
  start: number;
  end: number;
  logs: DayLog[];
  isLogged: boolean;
  /** Stools a day, or a week: see `isByWeek`. Null when no day's stools are known. */
  rates: Record<Layer, number> | null;
  /** The same for types 1 to 7, at indexes 0 to 6. */
  typeRates: number[];
}

export const totalOf = ({ rates }: Bin): number => (rates ? sumOf(Object.values(rates), Number) : 0);

export function binDaysFor(range: DayRange): 1 | 7 | 28 {
  const count = dayCount(range);
  return count <= 93 ? 1 : count <= 731 ? 7 : 28;
}

/** A patchy diary has no rate a day, so its longer bars show only what was logged. */
export const isByWeek = ({ summary: { days, range } }: Stretch): boolean => days.isPatchy && binDaysFor(range) > 1;

/** Counted back from the last day, with the odd days in the first bar. */
export function binsOf(stretch: Stretch): Bin[] {
  const { range, days } = stretch.summary;
  const [size, count, first] = [binDaysFor(range), dayCount(range), dayNumber(range.from)];
  const odd = count % size;
  const grouped = Array.from({ length: Math.floor(count / size) }, (): DayLog[] => []);
  for (const log of stretch.logs)
    grouped[Math.max(0, Math.floor((dayNumber(log.day) - first - odd) / size))]?.push(log);

  return grouped.map((logs, index) => {
    const end = (index + 1) * size + odd;
    const start = index ? end - size : 0;
    const known = knownAmong(logs, days);
    const per = isByWeek(stretch) ? (end - start) / 7 : known.length;
    const { clinical, observed, types } = bristolFigures(known);
    const rates = {
      '1–2': clinical['1–2'].count / per,
      '3–5': clinical['3–5'].count / per,
      '6–7': clinical['6–7'].count / per,
      untyped: (sumOf(known, ({ stools }) => stools.length) - observed) / per,
    };
    const typeRates = types.map(({ count }) => count && count / per);
    return { start, end, logs, isLogged: logs.some(isLogged), rates: known.length ? rates : null, typeRates };
  });
}
