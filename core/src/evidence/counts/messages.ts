import { plural, t } from '@lingui/core/macro';
import { formatNumber, formatPercent } from '../../text/format';
import { countedWords } from '../signs/words';
import { shareOf, wilson, type Tally } from '../stats/proportions';
import type { Comparison } from './compare';
import type { Window } from './observations';

/** "12 of 20 (60%, plausibly 39% to 78%)" */
export function tallyText(tally: Tally): string {
  const [count, all] = [formatNumber(tally.count), formatNumber(tally.of)];
  const { low, high } = wilson(tally);
  const rounded = (end: number) => formatPercent(Math.round(100 * end) / 100);
  const [share, from, to] = [formatPercent(shareOf(tally)), rounded(low), rounded(high)];
  return t`${count} of ${all} (${share}, plausibly ${from} to ${to})`;
}

export function delaySentence(delay: Window | null): string {
  if (!delay) return t`This shows while it is being digested.`;
  const { unit, from, to } = delay;
  if (unit === 'hours')
    return from
      ? t`This shows about ${from} to ${to} hours later.`
      : plural(to, { one: 'This shows within about an hour.', other: 'This shows within about # hours.' });
  if (from === to)
    return [t`This shows on the same day.`, t`This shows on the next day.`][from] ?? t`This shows two days later.`;
  if (from) return t`This shows one or two days later.`;
  return to === 1 ? t`This shows on the same day or the next.` : t`This shows on the same day or the next two.`;
}

/** The time since eating, as a label. */
export function delayLabel({ unit, from, to }: Window): string {
  if (unit === 'hours') return t`${from} to ${to} hours later`;
  if (from === to) return [t`Same day`, t`Next day`][from] ?? t`2 days later`;
  return from ? t`1 or 2 days later` : to === 1 ? t`Same day or the next` : t`Same day or the next 2`;
}

/** How often with it against without it, and for shares the uncertainty of both. */
export function comparisonSentence(comparison: Comparison): string {
  const { isCount, isHeldOut, withIt, without } = comparison;
  const counted = countedWords(comparison);
  const text = (tally: Tally) => (isCount ? formatNumber(tally.count) : tallyText(tally));
  const [after, other] = [text(withIt), text(without)];
  const counts = isCount
    ? t`${counted}: ${after} after it, against about ${other} in the same hours of days without it.`
    : t`${counted}: ${after} after it, against ${other} at other times.`;
  return isHeldOut
    ? [counts, t`So as not to flatter the link, each week is counted at the delay that the other weeks point to.`].join(
        ' ',
      )
    : counts;
}
