import { plural } from '../../text/plural';
import { countedWords } from '../signs/words';
import { shareOf, wilson, type Tally } from '../stats/proportions';
import type { Comparison } from './compare';
import type { Window } from './observations';

const percent = (share: number) => Math.round(share * 100);

/** "60%, plausibly 39 to 78%" */
export function shareWithRange(counts: Tally): string {
  const { low, high } = wilson(counts);
  return `${percent(shareOf(counts))}%, plausibly ${percent(low)} to ${percent(high)}%`;
}

export function delaySentence(delay: Window | null): string {
  if (!delay) return 'This shows while it is being digested.';
  const { unit, from, to } = delay;
  if (unit === 'hours')
    return from
      ? `This shows about ${from} to ${to} hours later.`
      : plural(to, { one: 'This shows within about an hour.', other: 'This shows within about # hours.' });
  if (from === to)
    return ['This shows on the same day.', 'This shows on the next day.'][from] ?? 'This shows two days later.';
  if (from) return 'This shows one or two days later.';
  return to === 1 ? 'This shows on the same day or the next.' : 'This shows on the same day or the next two.';
}

/** How often with it against without it, and for shares the uncertainty of both. */
export function comparisonSentence(comparison: Comparison): string {
  const { isCount, withIt, without } = comparison;
  const counted = countedWords(comparison);
  return isCount
    ? `${counted}: ${withIt.count} in that time, against about ${without.count} in the same hours of days without it.`
    : `${counted}: ${withIt.count} of ${withIt.of} in that time (${shareWithRange(withIt)}), against ${without.count} of ${without.of} at other times (${shareWithRange(without)}).`;
}
