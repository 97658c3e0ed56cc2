import type { Reader } from '../diary/store/reader';
import { addDays, type Day, type DayRange } from '../time/day';
import { addMonths, monthOf, monthRange, type Month } from '../time/month';
import { detailsEverUsed } from './details';
import { daysInDoubt } from './patchy';
import { summarise, type Summary } from './summary';

export interface MonthSummary extends Summary {
  month: Month;
  /** It has rates a day, but too few known days for them to stand for the month. */
  isPatchy: boolean;
}

export interface ChosenMonths {
  month?: Month;
  against?: Month;
}

export interface MonthComparison {
  /** The month that is looked at, then the one that it is held against. */
  months: [MonthSummary, MonthSummary];
  /** All that the diary covers. */
  span: DayRange;
}

/** Days to come count for nothing: this month stops at today, and a later one has no days at all. */
function monthSoFar(month: Month, today: Day): DayRange {
  const { from, to } = monthRange(month);
  return { from, to: today < from ? addDays(from, -1) : today < to ? today : to };
}

/** This month, unless nothing has been recorded since before last month: then the last month with a record. */
function usualMonth(span: DayRange, today: Day): Month {
  const [current, latest] = [monthOf(today), monthOf(span.to)];
  return latest < addMonths(current, -1) ? latest : current;
}

/** Reads the two months and nothing between them. Null for an empty diary. */
export async function compareMonths(
  reader: Reader,
  today: Day,
  chosen: ChosenMonths = {},
): Promise<MonthComparison | null> {
  const span = await reader.span();
  if (!span) return null;
  const everUsed = await detailsEverUsed(reader);
  const read = async (month: Month) => {
    const summary = summarise(await reader.slice(monthSoFar(month, today)), everUsed);
    return { ...summary, month, isPatchy: daysInDoubt(summary, span.from) > 0 };
  };
  const month = chosen.month ?? usualMonth(span, today);
  const against = chosen.against && chosen.against !== month ? chosen.against : addMonths(month, -1);
  return { months: [await read(month), await read(against)], span };
}
