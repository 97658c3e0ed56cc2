// The sentence above each chart.
import { areMostKnown } from '@gut-diary/core/diary/days';
import { ofDaysText, rateText } from '@gut-diary/core/figures/messages';
import { formatDay, formatNumber, formatPercent } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import type { MonthPair, NamedMonth } from './pair';

/** A month with fewer known days is no yardstick. */
const LEAST_DAYS = 3;

/** Adds how the other month compares. It judges by the figures as shown, so it never says "2, up from 2". */
function compared(
  sentence: string,
  pair: MonthPair,
  valueOf: (month: NamedMonth) => number | null,
  format: (value: number) => string,
): string {
  if (!pair[1] || pair[1].days.forRates < LEAST_DAYS) return sentence;
  const [value, earlier, against] = [valueOf(pair[0]), valueOf(pair[1]), pair[1].name];
  if (value === null || earlier === null) return sentence;
  const other = format(earlier);
  if (format(value) === other) return `${sentence} ${t`That is the same as in ${against}.`}`;
  return `${sentence} ${value > earlier ? t`That is up from ${other} in ${against}.` : t`That is down from ${other} in ${against}.`}`;
}

const formatRate = (rate: number) => rateText(rate, formatNumber);

/** As it is shown, so that the noun agrees with it. */
const rounded = (rate: number) => Math.round(rate * 10) / 10;

export function typesSentence([{ bristol, name: month }]: MonthPair): string {
  const type = bristol.commonest;
  if (type) return t`Type ${type} was the most common.`;
  return bristol.observed ? t`No one type was the most common.` : t`No stool types logged in ${month}.`;
}

export function normalDaysSentence(pair: MonthPair): string {
  const [{ bristol, days, name: month }] = pair;
  const { count, outOf, share: value } = bristol.normalDays;
  if (value !== null) {
    const share = formatPercent(value);
    const sentence = areMostKnown(outOf, days.inRange)
      ? t`${share} of days were in the normal range in ${month}.`
      : t`${share} of logged days were in the normal range in ${month}.`;
    return compared(sentence, pair, (each) => each.bristol.normalDays.share, formatPercent);
  }
  if (!bristol.observed) return t`No days with a stool type in ${month}.`;
  const unknown = days.inRange - outOf;
  return [
    plural(count, {
      one: `# day was in the normal range in ${month}.`,
      other: `# days were in the normal range in ${month}.`,
    }),
    plural(unknown, { one: '# day is not known.', other: '# days are not known.' }),
  ].join(' ');
}

export function stoolsSentence(pair: MonthPair): string {
  const [{ stools, days, name: month }] = pair;
  const { count } = stools;
  if (stools.perDay !== null) {
    const [rate, shown] = [formatRate(stools.perDay), rounded(stools.perDay)];
    const sentence = plural(shown, {
      one: `${rate} stool a day in ${month}.`,
      other: `${rate} stools a day in ${month}.`,
    });
    return compared(sentence, pair, (each) => each.stools.perDay, formatRate);
  }
  if (!count) return t`No stools logged in ${month}.`;
  const someDays = ofDaysText(stools.days, days.inRange);
  return plural(count, {
    one: `# stool logged in ${month}, on ${someDays}.`,
    other: `# stools logged in ${month}, on ${someDays}.`,
  });
}

export function gasSentence(pair: MonthPair): string {
  const [{ gas, days, name: month }] = pair;
  const { count } = gas;
  const firstDay = gas.since && formatDay(gas.since);
  if (gas.perDay !== null) {
    const [rate, shown] = [formatRate(gas.perDay), rounded(gas.perDay)];
    const sentence = firstDay
      ? plural(shown, {
          one: `${rate} episode of gas a day since ${firstDay}.`,
          other: `${rate} episodes of gas a day since ${firstDay}.`,
        })
      : plural(shown, {
          one: `${rate} episode of gas a day in ${month}.`,
          other: `${rate} episodes of gas a day in ${month}.`,
        });
    return compared(sentence, pair, (each) => each.gas.perDay, formatRate);
  }
  if (!count)
    return gas.status === 'notRecorded' ? t`Gas was not yet recorded in ${month}.` : t`No gas logged in ${month}.`;
  if (firstDay)
    return plural(count, {
      one: `# episode of gas logged since ${firstDay}.`,
      other: `# episodes of gas logged since ${firstDay}.`,
    });
  const someDays = ofDaysText(gas.days, days.inRange);
  return plural(count, {
    one: `# episode of gas logged in ${month}, on ${someDays}.`,
    other: `# episodes of gas logged in ${month}, on ${someDays}.`,
  });
}

export function stressSentence(pair: MonthPair): string {
  const [{ stress, name: month }] = pair;
  if (stress.mean === null) return t`No stress levels logged in ${month}.`;
  const mean = formatNumber(stress.mean);
  return compared(t`Average stress was ${mean} out of 4 in ${month}.`, pair, (each) => each.stress.mean, formatNumber);
}
