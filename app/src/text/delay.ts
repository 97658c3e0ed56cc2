import type { Window } from '@gut-diary/core/evidence/counts/observations';
import { formatNumber } from './format';

/** The time since eating, as a label. */
export function delayLabel({ unit, from, to }: Window): string {
  if (unit === 'hours') return `${formatNumber(from)} to ${formatNumber(to)} hours later`;
  if (from === to) return ['Same day', 'Next day'][from] ?? '2 days later';
  return from ? '1 or 2 days later' : to === 1 ? 'Same day or the next' : 'Same day or the next 2';
}
