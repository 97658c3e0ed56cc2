import { dayLogs } from '../diary/days';
import { storedFirstUses } from '../diary/store/firstUses';
import type { Reader } from '../diary/store/reader';
import type { Day, DayRange } from '../time/day';
import { addMonths, monthOf, monthRange, type Month } from '../time/month';
import { summarise, type Summary } from './summary';
import { symptomFigures, type SymptomFigure } from './symptoms';

export interface MonthSummary extends Summary {
  month: Month;
  symptoms: SymptomFigure[];
}

export interface ChosenMonths {
  month?: Month;
  against?: Month;
}

export interface MonthComparison {
  /** The month that is looked at, then the one that it is held against, unless the diary has no other. */
  months: [MonthSummary] | [MonthSummary, MonthSummary];
  /** All that the diary covers. */
  span: DayRange;
}

/** This month, unless nothing has been recorded since before last month: then the last month with a record. */
function usualMonth(span: DayRange, today: Day): Month {
  const [current, latest] = [monthOf(today), monthOf(span.to)];
  return latest < addMonths(current, -1) ? latest : current;
}

/** Reads the two months and nothing between them, nor any day to come. Null for an empty diary. */
export async function compareMonths(
  reader: Reader,
  today: Day,
  chosen: ChosenMonths = {},
): Promise<MonthComparison | null> {
  const span = await reader.span();
  if (!span) return null;
  const firstUses = await storedFirstUses(reader);
  const read = async (month: Month) => {
    const { from, to } = monthRange(month);
    const slice = await reader.slice({ from, to: today < to ? today : to });
    return { ...summarise(slice, firstUses, today), symptoms: symptomFigures(dayLogs(slice)), month };
  };
  const isInDiary = (month?: Month): month is Month =>
    month !== undefined && month >= monthOf(span.from) && month <= monthOf(today);
  const month = isInDiary(chosen.month) ? chosen.month : usualMonth(span, today);
  const against = [chosen.against, addMonths(month, -1), addMonths(month, 1)].find(
    (other) => other !== month && isInDiary(other),
  );
  return { months: against ? [await read(month), await read(against)] : [await read(month)], span };
}
