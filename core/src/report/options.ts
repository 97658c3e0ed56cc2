import { dayCount, type Day, type DayRange } from '../time/day';

/** In the order printed. "notes" are those beside the entries. */
export const SECTIONS = ['summary', 'calendar', 'triggers', 'entries', 'notes'] as const;
export type Section = (typeof SECTIONS)[number];

export type Paper = 'a4' | 'letter';

export const DEFAULT_DAYS = 30;
const MAX_YEARS = 10;
export const NAME_LIMIT = 80;
export const QUESTIONS_LIMIT = 1000;

export interface ReportOptions {
  range: DayRange;
  sections: readonly Section[];
  paper: Paper;
  today: Day;
  /** The locale's, for a diary that has not set its own. 0 is Sunday. */
  firstWeekday?: number;
  name?: string;
  questions?: string;
  /** Made from the sample diary, which every page then says. */
  isSample?: boolean;
}

export type Problem = 'reversed' | 'tooLong' | 'noSections' | 'longName' | 'longQuestions';

export function problemWith({ range, sections, name = '', questions = '' }: ReportOptions): Problem | null {
  if (range.from > range.to) return 'reversed';
  if (dayCount(range) > MAX_YEARS * 366) return 'tooLong';
  if (sections.every((section) => section === 'notes')) return 'noSections';
  if (name.length > NAME_LIMIT) return 'longName';
  return questions.length > QUESTIONS_LIMIT ? 'longQuestions' : null;
}

export const PROBLEMS: Record<Problem, string> = {
  reversed: 'The first day comes after the last day.',
  tooLong: `A report covers at most ${MAX_YEARS} years.`,
  noSections: 'Choose at least one section.',
  longName: `The name can have at most ${NAME_LIMIT} characters.`,
  longQuestions: `The questions can have at most ${QUESTIONS_LIMIT} characters.`,
};

/** From the Unicode locale data (CLDR). */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperFor = (region: string | null | undefined): Paper =>
  LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';

/** Starts on the last report's last day, since the rest of that day was still to come. */
export const sinceLastReport = (lastReportDay: Day, today: Day): DayRange => ({
  from: lastReportDay < today ? lastReportDay : today,
  to: today,
});

/** Whether some of the time after the last report would be in neither it nor a report of this range. */
export const skipsDays = (lastReportDay: Day | null, range: DayRange): boolean =>
  lastReportDay !== null && range.from > lastReportDay;
