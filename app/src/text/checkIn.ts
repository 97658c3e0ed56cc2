import type { CheckIn } from '@gut-diary/core/diary/checkIn';
import type { Day } from '@gut-diary/core/time/day';
import { formatDay, formatLongDay, formatNumber } from './format';

const SEVERITIES = ['None', 'Mild', 'Moderate', 'Severe'];

export const checkInText = {
  title: (day: Day) => `Check in, ${formatDay(day)}`,
  noStool: 'No bowel movement',
  period: 'Period',
  pain: 'Worst pain, from 0 (none) to 10 (worst imaginable)',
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
  emptyDays: {
    question: (count: number) => `No bowel movement on ${count === 1 ? 'this day' : 'these days'}?`,
    confirm: (day: Day) => `Confirm none on ${formatLongDay(day)}`,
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
