import { isByWeek, totalOf } from '@gut-diary/core/figures/bins';
import { daysText, rateText } from '@gut-diary/core/figures/messages';
import type { Trend } from '@gut-diary/core/figures/trends/trend';
import { formatDates, formatNumber } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';

export function trendSentence({ summary: { stools, days } }: Trend): string {
  const { count, perDay } = stools;
  if (!count) return t`No stools were logged in this time.`;
  if (perDay === null) {
    const someDays = daysText(stools.days);
    return plural(count, { one: `# stool logged, on ${someDays}.`, other: `# stools logged, on ${someDays}.` });
  }
  const [rate, someDays] = [rateText(perDay, formatNumber), daysText(days.forRates)];
  return plural(Math.round(perDay * 10) / 10, {
    one: `${rate} stool a day, over ${someDays}.`,
    other: `${rate} stools a day, over ${someDays}.`,
  });
}

export const barsTitle = (trend: Trend): string => (isByWeek(trend) ? t`Stools a week` : t`Stools a day`);

/** What a screen reader says in place of the bars. */
export function barsAlt(trend: Trend): string {
  const [title, dates] = [barsTitle(trend), formatDates(trend.summary.range)];
  const heights = trend.bins.map((bin) => (bin.rates ? formatNumber(totalOf(bin)) : t`not known`)).join('; ');
  return t`${title}, ${dates}. The bars in order: ${heights}.`;
}
