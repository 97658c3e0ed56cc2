import { shareOf, type Tally } from '@gut-diary/core/evidence/stats/proportions';
import type { RatedFood } from '@gut-diary/core/evidence/triggers/result';
import { formatNumber, formatPercent, formatSigned } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';

export const shareText = (tally: Tally): string => (tally.of ? formatPercent(shareOf(tally)) : '–');

export function sampleSizes({ eventsWith, eventsWithout }: Pick<RatedFood, 'eventsWith' | 'eventsWithout'>): string {
  const without = formatNumber(eventsWithout);
  return plural(eventsWith, { one: `# entry with, ${without} without`, other: `# entries with, ${without} without` });
}

export function scoreText(food: RatedFood): string {
  const [score, sizes] = [formatSigned(food.score), sampleSizes(food)];
  return t`Score ${score} · ${sizes}`;
}

/** Whole sentences, one after another. */
export const sentences = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' ');
