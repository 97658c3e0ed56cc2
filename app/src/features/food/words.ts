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
