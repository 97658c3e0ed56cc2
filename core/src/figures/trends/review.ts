import { dayLogs, isLogged, type DayLog } from '../../diary/days';
import { narrow } from '../../diary/slice';
import { storedFirstUses } from '../../diary/store/firstUses';
import type { Reader } from '../../diary/store/reader';
import { isFelt, rankOf, worstOn, type Worst } from '../../diary/worst';
import { addDays, dayCount, lastDays, type Day } from '../../time/day';
import { summarise, type Summary } from '../summary';
import { symptomFigures, type SymptomFigure } from '../symptoms';

/** With fewer logged days, a week has nothing to tell. */
export const LEAST_REVIEW_DAYS = 3;

export interface Week {
  summary: Summary;
  logs: DayLog[];
  symptoms: SymptomFigure[];
}

/** The last seven days, described. It names no cause. */
export interface Review extends Week {
  /** The diary is no older than these days. */
  isFirst: boolean;
  /** The seven days before, if enough of them were logged. */
  before: Week | null;
  /** The day with the strongest symptom, and of equals the latest. */
  hardest: { day: Day; worst: Worst } | null;
}

function hardestOf(logs: readonly DayLog[]): Review['hardest'] {
  const felt = logs.flatMap((log) => [worstOn(log)].filter(isFelt).map((worst) => ({ day: log.day, worst })));
  return felt.sort((a, b) => rankOf(a.worst.strength) - rankOf(b.worst.strength)).at(-1) ?? null;
}

/** Null while the week has too few logged days. */
export async function readReview(reader: Reader, today: Day): Promise<Review | null> {
  const [slice, firstUses] = [await reader.slice(lastDays(14, today)), await storedFirstUses(reader)];
  function weekTo(last: Day): Week | null {
    const part = narrow(slice, lastDays(7, last));
    const logs = dayLogs(part);
    if (logs.filter(isLogged).length < LEAST_REVIEW_DAYS) return null;
    return {
      summary: summarise(part, firstUses, today),
      logs,
      symptoms: symptomFigures(logs, slice.settings.troubles),
    };
  }
  const week = weekTo(today);
  if (!week) return null;
  const isFirst = ((await reader.span())?.from ?? today) >= week.summary.range.from;
  return { ...week, isFirst, before: weekTo(addDays(today, -7)), hardest: hardestOf(week.logs) };
}

/** The day on which Home's offer of a review was last opened or closed. */
export const REVIEW_SEEN_KEY = 'reviewSeen';

/** Once a week. A day in the future was stored under a wrong clock. */
export const isReviewDue = (seen: Day | null, today: Day): boolean =>
  seen === null || seen > today || dayCount({ from: seen, to: today }) > 7;
