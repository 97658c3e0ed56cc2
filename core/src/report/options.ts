import { t } from '@lingui/core/macro';
import { formatNumber } from '../text/format';
import type { Voice } from '../text/i18n';
import { addDays, dayCount, type Day, type DayRange } from '../time/day';

/** In the order printed. "notes" are those beside the entries. */
export const SECTIONS = ['summary', 'calendar', 'triggers', 'entries', 'notes'] as const;
export type Section = (typeof SECTIONS)[number];

export const LAYOUTS = ['doctor', 'dietitian'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** The sections that can be left out. A dietitian's report always has its days, and never a calendar. */
export const choicesIn = (layout: Layout): readonly Section[] =>
  layout === 'doctor' ? SECTIONS : ['summary', 'triggers', 'notes'];

export type Paper = 'a4' | 'letter';

export const DEFAULT_DAYS = 30;
const MAX_YEARS = 10;
export const NAME_LIMIT = 80;
export const QUESTIONS_LIMIT = 1000;

export interface ReportOptions {
  range: DayRange;
  sections: readonly Section[];
  /** The doctor's by default. */
  layout?: Layout;
  paper: Paper;
  today: Day;
  /** The doctor's language and formats, which need not be those of the screens. British English by default. */
  voice?: Voice;
  /** The locale's, for a diary that has not set its own. 0 is Sunday. */
  firstWeekday?: number;
  name?: string;
  born?: Day;
  questions?: string;
  /** Made from the sample diary, which every page then says. */
  isSample?: boolean;
}

export type Problem = 'reversed' | 'tooLong' | 'noSections' | 'longName' | 'unborn' | 'longQuestions';

export function problemWith(options: ReportOptions): Problem | null {
  const { range, sections, layout, today, born, name = '', questions = '' } = options;
  if (range.from > range.to) return 'reversed';
  if (dayCount(range) > MAX_YEARS * 366) return 'tooLong';
  if (layout !== 'dietitian' && sections.every((section) => section === 'notes')) return 'noSections';
  if (name.length > NAME_LIMIT) return 'longName';
  if (born && born > today) return 'unborn';
  return questions.length > QUESTIONS_LIMIT ? 'longQuestions' : null;
}

export function problemText(problem: Problem): string {
  const limit = formatNumber(problem === 'longName' ? NAME_LIMIT : QUESTIONS_LIMIT);
  return {
    reversed: t`The first day comes after the last day.`,
    tooLong: t`A report covers at most ${MAX_YEARS} years.`,
    noSections: t`Choose at least one section.`,
    longName: t`The name can have at most ${limit} characters.`,
    unborn: t`The date of birth is in the future.`,
    longQuestions: t`The questions can have at most ${limit} characters.`,
  }[problem];
}

/** From the Unicode locale data (CLDR). */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperFor = (region: string | null | undefined): Paper =>
  LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';

/** Null while no day has followed it. */
export const sinceLastReport = (lastReportDay: Day | null, today: Day): DayRange | null =>
  lastReportDay && lastReportDay < today ? { from: addDays(lastReportDay, 1), to: today } : null;

/** Whether some days after the last report would be in neither it nor a report of this range. */
export const skipsDays = (lastReportDay: Day | null, range: DayRange): boolean =>
  lastReportDay !== null && range.from > addDays(lastReportDay, 1);
