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

export function binDaysFor(range: DayRange): 1 | 7 | 28 {
  const count = dayCount(range);
  return count <= 93 ? 1 : count <= 731 ? 7 : 28;
}

/** Counted back from the last day, so that the latest bar is a whole one. */
export function binsOf(logs: readonly DayLog[], range: DayRange): Bin[] {
  const [size, count, first] = [binDaysFor(range), dayCount(range), dayNumber(range.from)];
  const shortfall = (size - (count % size)) % size;
  const grouped = Array.from({ length: Math.ceil(count / size) }, (): DayLog[] => []);
  for (const log of logs) grouped[Math.floor((dayNumber(log.day) - first + shortfall) / size)]?.push(log);

  return grouped.map((inBin, index) => {
    const rated = inBin.filter(countsForRates);
    const { clinicalBands: bands, observed } = bristolFigures(rated);
    const rates = {
      hard: bands.hard.count / rated.length,
      normal: bands.normal.count / rated.length,
      loose: bands.loose.count / rated.length,
      assumed: (sumOf(rated, ({ stools }) => stools.length) - observed) / rated.length,
    };
    const end = (index + 1) * size - shortfall;
    return { start: Math.max(0, end - size), end, logs: inBin, rates: rated.length ? rates : null };
  });
}
