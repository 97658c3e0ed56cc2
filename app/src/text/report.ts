import type { Section } from '@gut-diary/core/report/options';
import type { DayRange } from '@gut-diary/core/time/day';
import { common, counted } from './common';
import { formatDate } from './format';

const dates = ({ from, to }: DayRange) => `${formatDate(from)} to ${formatDate(to)}`;

export const reportText = {
  title: 'Doctor’s report',
  intro: 'A PDF to hand over or send. It is made on this device, and goes only where you share it.',
  period: 'Period',
  lastDays: (count: number) => `Last ${common.days(count)}`,
  lastYear: 'Past year',
  sinceLastReport: 'Since my last report',
  from: 'From',
  to: 'To',
  logged: (logged: number, inRange: number) => `Logged on ${logged} of ${common.days(inRange)}.`,
  empty: {
    title: 'Nothing is logged in this period',
    noDiary: 'Log a few days first, then come back for your report.',
    diaryRuns: (span: DayRange) => `Choose other dates. Your diary runs from ${dates(span)}.`,
  },
  include: 'Include',
  sections: {
    summary: { title: 'Summary', detail: 'Key figures, Bristol chart and timeline' },
    calendar: { title: 'Calendar' },
    triggers: { title: 'Possible triggers', detail: 'With any finished food tests' },
    entries: { title: 'Every entry' },
    notes: { title: 'My notes', detail: 'Printed beside their entries' },
  } satisfies Record<Section, { title: string; detail?: string }>,
  forDoctor: 'For your doctor',
  name: 'Your name (optional)',
  questions: 'Your questions (optional)',
  questionsHint: 'Printed on page one, so that they are not forgotten.',
  aboutMe: { title: 'About me', detail: 'Add your diagnosis and your usual stools a day to page one' },
  export: 'Export PDF',
  making: 'Making your report',
  made: (pages: number) => `Your report has ${counted(pages, '# page', '# pages')}.`,
  sent: {
    question: 'Once you have sent or saved it, mark it, and your next report can start where this one ends.',
    skipsDays: 'It leaves out some days since your last report. If you mark it as sent, the next will skip them too.',
    mark: 'Mark as sent',
    marked: 'Marked as sent',
  },
  failed: 'The report could not be made or shared. Check that there is free storage, then try again.',
  fileName: ({ from, to }: DayRange, isSample: boolean) => `${isSample ? 'sample-' : ''}gut-diary-${from}-to-${to}.pdf`,
};
