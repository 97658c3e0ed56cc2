import { dayLogs, type DayLog } from '../../diary/days';
import type { DiarySlice } from '../../diary/slice';
import { storedFirstUses } from '../../diary/store/firstUses';
import type { Reader } from '../../diary/store/reader';
import { dayCount, lastDays, type Day, type DayRange } from '../../time/day';
import { binsOf, type Bin } from '../bins';
import { summarise, type Summary } from '../summary';
import { symptomFigures, type SymptomFigure } from '../symptoms';

/** In days. A year is whole weeks, as it is drawn by the week. */
export const TREND_LENGTHS = { week: 7, month: 30, quarter: 91, year: 364 } as const;
export type TrendLength = keyof typeof TREND_LENGTHS;

export interface Trend {
  length: TrendLength;
  summary: Summary;
  logs: DayLog[];
  bins: Bin[];
  symptoms: SymptomFigure[];
  periods: DiarySlice['periods'];
  /** The day of the diary's first entry. */
  firstDay: Day;
}

/** Up to today or, where nothing that recent was recorded, to the last entry. Null for an empty diary. */
export async function readTrend(reader: Reader, today: Day, chosen?: TrendLength): Promise<Trend | null> {
  const span = await reader.span();
  if (!span) return null;
  const length = chosen ?? (dayCount({ from: span.from, to: today }) <= TREND_LENGTHS.week ? 'week' : 'month');
  const recent = lastDays(TREND_LENGTHS[length], today);
  const range: DayRange = span.to < recent.from ? lastDays(TREND_LENGTHS[length], span.to) : recent;
  const slice = await reader.slice(range);
  const [summary, logs] = [summarise(slice, await storedFirstUses(reader), today), dayLogs(slice)];
  return {
    length,
    summary,
    logs,
    bins: binsOf({ summary, logs }),
    symptoms: symptomFigures(logs, slice.settings.troubles),
    periods: slice.periods,
    firstDay: span.from,
  };
}
