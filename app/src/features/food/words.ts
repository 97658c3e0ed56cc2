import type { FodmapGroup } from '@gut-diary/core/food/components';
import { t } from '@lingui/core/macro';

const SHORT_LETTERS = 40;

/** A meal's words on one short line. */
export function shortened(words: string): string {
  const letters = [...words.trim().replace(/\s+/g, ' ')];
  return letters.length > SHORT_LETTERS ? `${letters.slice(0, SHORT_LETTERS - 1).join('')}…` : letters.join('');
}

export const listed = (labels: readonly string[]): string => labels.join(', ');

export function removedText(labels: readonly string[]): string {
  const foods = listed(labels);
  return t`Removed: ${foods}`;
}

export const groupName = (group: FodmapGroup): string =>
  ({ fructans: t`fructans`, gos: t`GOS`, fructose: t`fructose`, sorbitol: t`sorbitol`, mannitol: t`mannitol` })[group];
