import { areMostKnown } from '@gut-diary/core/diary/days';
import type { BloodGrade } from '@gut-diary/core/diary/records/event';
import type { Finding, ScaleFinding } from '@gut-diary/core/figures/finding';
import type { Gap } from '@gut-diary/core/figures/gap';
import type { MedicineUse } from '@gut-diary/core/figures/medicines';
import { STATUS_WORDS } from '@gut-diary/core/figures/messages';
import type { MonthSummary } from '@gut-diary/core/figures/months';
import { capitalised } from '@gut-diary/core/text/capitalised';
import type { Month } from '@gut-diary/core/time/month';
import { aboutMeText } from './aboutMe';
import { common, counted } from './common';
import { formatDay, formatMonth, formatMonthName, formatNumber, formatPercent } from './format';

/** A month's figures, with the name that the screen calls it by. */
export interface NamedMonth extends MonthSummary {
  name: string;
}

export type MonthPair = readonly [NamedMonth, NamedMonth];

/** The year is left out where the other month makes it plain. */
export const monthName = (month: Month, other: Month): string =>
  month.slice(5) === other.slice(5) ? formatMonth(month) : formatMonthName(month);

/** "… in March, up from 2 in February." It judges by the figures as shown, so it never says "2, up from 2". */
function compared(
  [month, against]: MonthPair,
  valueOf: (month: NamedMonth) => number | null,
  words: { format: (value: number) => string; state: (value: number) => string; missing: string },
): string {
  const [value, other] = [valueOf(month), valueOf(against)];
  if (value === null) return `${words.missing} in ${month.name}.`;
  const start = `${words.state(value)} in ${month.name}`;
  if (other === null) return `${start}.`;
  if (words.format(value) === words.format(other)) return `${start}, as in ${against.name}.`;
  return `${start}, ${value > other ? 'up' : 'down'} from ${words.format(other)} in ${against.name}.`;
}

/** Rounded as it is shown, so that the noun agrees with it. A rare thing must not read as 0. */
const rounded = (rate: number) => (rate && rate < 0.1 ? 0.1 : Math.round(rate * 10) / 10);
const formatRate = (rate: number) => `${rate && rate < 0.05 ? 'under ' : ''}${formatNumber(rounded(rate))}`;
const aDay = (rate: number, one: string, other: string) =>
  capitalised(`${formatRate(rate)} ${rounded(rate) === 1 ? one : other} a day`);

const outOf = (count: number, whole: number) => `${formatNumber(count)} of ${formatNumber(whole)}`;
const ofDays = (count: number, days: number) => `${formatNumber(count)} of ${common.days(days)}`;

/** A patchy month gives what was logged, and its rate is neither stated nor compared with. */
function frequency(pair: MonthPair, kind: 'stools' | 'gas', one: string, other: string): string {
  const [month] = pair;
  const { count, days } = month[kind];
  if (month.isPatchy && count)
    return `${counted(count, `# ${one}`, `# ${other}`)} logged in ${month.name}, on ${ofDays(days, month.days.inRange)}.`;
  return compared(pair, (each) => (each.isPatchy ? null : each[kind].perDay), {
    format: formatRate,
    state: (rate) => aDay(rate, one, other),
    missing: `No ${kind} logged`,
  });
}

/** "Days" alone would take in the many that had no stool. */
const typedDays = ({ isPatchy, bristol, days }: MonthSummary) =>
  !isPatchy && areMostKnown(bristol.normalDays.outOf, days.forRates) ? 'days' : 'days with a stool';

/** One month's entry in a table. */
export interface Cell {
  figure: string;
  detail?: string;
  /** There is no figure, only the reason why not. */
  isMissing?: boolean;
}

const cell = (finding: Finding, seen: () => Cell): Cell =>
  finding.status === 'seen' ? seen() : { figure: STATUS_WORDS[finding.status], isMissing: finding.status !== 'none' };

export const statisticsText = {
  title: 'Statistics',
  export: 'Export',
  empty: {
    title: 'Nothing to count yet',
    body: 'Log a few days, and this page compares each month with the last.',
    sample: 'See a sample diary',
    sampleFailed: 'The sample diary could not be opened.',
  },
  pick: {
    month: 'Month',
    against: 'Compare with',
    logged: ({ days }: MonthSummary) => `${ofDays(days.logged, days.inRange)} logged`,
  },
  nothingLogged: ([month, against]: MonthPair) =>
    `Nothing was logged in ${month.name} or ${against.name}. Tap a month to choose another.`,
  fairness: (against: string) => `Grey bars are ${against}. Only logged days count, so a part month compares fairly.`,
  inMonths: (what: string, [month, against]: MonthPair, figures: readonly string[]) =>
    `${what}: ${figures[0]} in ${month.name}, ${figures[1]} in ${against.name}`,

  types: {
    sentence: ([{ bristol, name }]: MonthPair) =>
      bristol.commonest ? `Type ${bristol.commonest} was the most common.` : `No stool types logged in ${name}.`,
    caption: 'Bars show each Bristol type per logged day. The numbers are totals.',
    sharesCaption: 'Bars show each Bristol type’s share of the stools. The numbers are totals.',
    assumed: (count: number) =>
      `${counted(count, '# quick log is', '# quick logs are')} left out until you confirm the type.`,
    onlyCounted: (count: number) => `${counted(count, '# imported stool has', '# imported stools have')} no type.`,
  },
  normalDays: {
    sentence: (pair: MonthPair) =>
      compared(pair, ({ bristol }) => bristol.normalDays.share, {
        format: formatPercent,
        state: (share) => `${formatPercent(share)} of ${typedDays(pair[0])} were in the normal range`,
        missing: 'No days with a stool type',
      }),
    figure: ({ bristol: { normalDays } }: MonthSummary) => ofDays(normalDays.count, normalDays.outOf),
    caption: 'Days whose main type was 3 or 4, out of the days with a stool.',
  },
  stools: {
    sentence: (pair: MonthPair) => frequency(pair, 'stools', 'stool', 'stools'),
    figure: ({ stools, days }: MonthSummary) => `${formatNumber(stools.count)} in ${common.days(days.forRates)}`,
    caption:
      'Over the days with a stool, gas or a confirmed none. If you had no stool on another day, say so in its check-in.',
    patchyFigure: ({ stools, days }: MonthSummary) =>
      `${common.stools(stools.count)} on ${ofDays(stools.days, days.inRange)}`,
    patchyCaption(pair: MonthPair): string {
      const rates = pair.flatMap(({ name, isPatchy, stools }) =>
        isPatchy ? `${formatRate(stools.perDay ?? 0)} a day in ${name}` : [],
      );
      return `Bars show the days with a logged stool. Many days are not known. Leaving them out gives ${rates.join(' and ')}, which may be too high. If you had no stool on a day, say so in its check-in.`;
    },
    usual: (perDay: number) => `Your usual when well is ${aboutMeText.usualRate(perDay)}.`,
  },
  gas: {
    sentence: (pair: MonthPair) => frequency(pair, 'gas', 'episode of gas', 'episodes of gas'),
    caption: 'Bars show each strength per logged day. The numbers are totals.',
    patchyCaption: 'Bars show each strength’s share of the episodes. The numbers are totals.',
    total: (pair: MonthPair) =>
      `In all: ${pair.flatMap(({ gas, name }) => (gas.perDay === null ? [] : `${formatNumber(gas.count)} in ${name}`)).join(', ')}.`,
  },
  stress: {
    sentence: (pair: MonthPair) =>
      compared(pair, ({ stress }) => stress.mean, {
        format: formatNumber,
        state: (mean) => `Average stress was ${formatNumber(mean)} out of 4`,
        missing: 'No stress levels logged',
      }),
    caption: 'Bars show each level’s share of the entries that give one. The numbers are totals.',
  },

  symptoms: {
    title: 'Symptoms',
    bloodGrade: {
      streaks: 'Streaks of blood',
      obvious: 'Obvious blood',
      alone: 'Blood alone',
      ungraded: 'Blood, no grade given',
    } satisfies Record<BloodGrade, string>,
    longestGap: 'Longest gap',
    emptyDays: 'Days with no stool',
    painDays: 'Days with pain',
    painScore: 'Worst daily pain',
    neverUsed: (names: string[]) => `${STATUS_WORDS.notRecorded}: ${names.join(', ').toLowerCase()}.`,
    whereToRecord: 'Details are under More when you log, and in a day’s check-in.',
  },
  medicines: 'Medicines',
  diagnoses: (names: string[]) => `Your diagnoses: ${names.join(', ')}.`,

  cells: {
    notLogged: { figure: STATUS_WORDS.notLogged, isMissing: true } satisfies Cell,
    notKnown: { figure: 'Not known', isMissing: true } satisfies Cell,
    gap: ({ hours, atLeast }: Gap): Cell => ({
      figure: hours < 72 ? `${formatNumber(Math.round(hours))} h` : common.days(Math.floor(hours / 24)),
      detail: atLeast ? 'or longer' : undefined,
    }),
    emptyDays: ({ days, isPatchy }: MonthSummary): Cell => ({
      figure: outOf(days.confirmedEmpty, days.forRates),
      detail: isPatchy ? `${common.days(days.inRange - days.forRates)} not known` : undefined,
    }),
    stools: (finding: Finding) =>
      cell(finding, () => ({
        figure: outOf(finding.count, finding.outOf),
        detail: `${formatPercent(finding.share ?? 0)} of stools`,
      })),
    count: (finding: Finding) =>
      cell(finding, () => ({ figure: finding.count ? formatNumber(finding.count) : STATUS_WORDS.none })),
    lastSeen: (finding: Finding) =>
      cell(finding, () => ({
        figure: outOf(finding.count, finding.outOf),
        detail: finding.lastDay ? `last on ${formatDay(finding.lastDay)}` : undefined,
      })),
    days: (finding: Finding) =>
      cell(finding, () => ({
        figure: outOf(finding.count, finding.outOf),
        detail: `${formatPercent(finding.share ?? 0)} of days`,
      })),
    painScore: (finding: ScaleFinding) =>
      cell(finding, () => ({ figure: `${formatNumber(finding.mean ?? 0)} of 10`, detail: 'on average' })),
    medicine: (use: MedicineUse | undefined): Cell =>
      !use
        ? { figure: STATUS_WORDS.none }
        : use.course
          ? { figure: 'Daily', detail: `for ${common.days(use.days)}` }
          : { figure: counted(use.doses, '# dose', '# doses'), detail: `on ${common.days(use.days)}` },
  },
};
