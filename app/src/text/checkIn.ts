import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { weekdayOf, type Day } from '@gut-diary/core/time/day';
import { common } from './common';
import { formatDay, formatNumber, formatWeekday } from './format';

const SEVERITIES = ['None', 'Mild', 'Moderate', 'Severe'];

export const checkInText = {
  title: (day: Day) => `Check in, ${formatDay(day)}`,
  noStool: 'No bowel movement',
  period: 'Period',
  pain: 'Worst pain, 0 (none) to 10 (worst imaginable)',
  painLevel: (level: number) => `Pain ${formatNumber(level)} of 10`,
  bloating: 'Bloating',
  nausea: 'Nausea',
  severities: SEVERITIES,
  leftOut: 'Leave this day out of the trigger analysis',
  reasons: { illness: 'Illness', travel: 'Travel', other: 'Other reason' } satisfies Record<
    NonNullable<CheckIn['leftOut']>,
    string
  >,
  note: 'Note',
  saved: 'Check-in saved',
  intro: 'All of this is optional. Tap an answer again to clear it.',
  emptyDays: {
    question(days: readonly Day[], yesterday: Day) {
      const names = days.map((day) => (day === yesterday ? 'yesterday' : formatWeekday(weekdayOf(day), 'long')));
      const listed = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
      return `No bowel movement ${days[0] === yesterday ? '' : 'on '}${listed}?`;
    },
    confirm: 'Confirm',
    confirmSpoken: 'Confirm none',
    decline: 'Leave unlogged',
    confirmed: (count: number) => `${common.days(count)} marked as none`,
  },
};

const severity = (what: string, level: number | null) =>
  level !== null && `${level ? SEVERITIES[level] : 'No'} ${what.toLowerCase()}`;

/** What a check-in says, apart from its note. A stool logged that day overrules its "no bowel movement". */
export function checkInSummary(checkIn: CheckIn, hasStools = false): string {
  const { noStool, pain, bloating, nausea, period, leftOut } = checkIn;
  return [
    noStool && !hasStools && checkInText.noStool,
    pain !== null && (pain ? checkInText.painLevel(pain) : 'No pain'),
    severity(checkInText.bloating, bloating),
    severity(checkInText.nausea, nausea),
    period && checkInText.period,
    leftOut && `Left out of the analysis (${checkInText.reasons[leftOut].toLowerCase()})`,
  ]
    .filter(Boolean)
    .join(' · ');
}
