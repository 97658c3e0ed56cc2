import { countsForRates, type DayLog } from '../../diary/days';
import { bristolFigures } from '../../figures/bristolFigures';
import { sumOf } from '../../figures/finding';
import { dayCount, dayNumber, type DayRange } from '../../time/day';

/** One bar of the timeline. */
export interface Bin {
  /** In days from the start of the range; `end` is the day after its last. */
  start: number;
  end: number;
  logs: DayLog[];
  /** Stools a day by the clinical split, or null when no day's stools are known. */
  rates: Record<'hard' | 'normal' | 'loose' | 'assumed', number> | null;
}

export const totalOf = ({ rates }: Bin): number => (rates ? sumOf(Object.values(rates), Number) : 0);

export function binDaysFor(range: DayRange): 1 | 7 | 28 {
  const count = dayCount(range);
  return count <= 93 ? 1 : count <= 731 ? 7 : 28;
}

/** Counted back from the last day, with the odd days in the first bar. */
export function binsOf(logs: readonly DayLog[], range: DayRange): Bin[] {
  const [size, count, first] = [binDaysFor(range), dayCount(range), dayNumber(range.from)];
  const odd = count % size;
  const grouped = Array.from({ length: Math.floor(count / size) }, (): DayLog[] => []);
  for (const log of logs) grouped[Math.max(0, Math.floor((dayNumber(log.day) - first - odd) / size))]?.push(log);

  return grouped.map((inBin, index) => {
    const rated = inBin.filter(countsForRates);
    const { clinicalBands: bands, observed } = bristolFigures(rated);
    const rates = {
      hard: bands.hard.count / rated.length,
      normal: bands.normal.count / rated.length,
      loose: bands.loose.count / rated.length,
      assumed: (sumOf(rated, ({ stools }) => stools.length) - observed) / rated.length,
    };
    const end = (index + 1) * size + odd;
    return { start: index ? end - size : 0, end, logs: inBin, rates: rated.length ? rates : null };
  });
}
