import { readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';

const entries = Object.entries(formatter().parse(readFileSync('core/locales/de.po', 'utf8'), {}));

/** Matches the start of a name by the German for a message or an id, in any of its contexts. */
export function german(english) {
  const translations = entries
    .filter(([id, { message = id }]) => message === english)
    .map(([, { translation }]) => translation);
  if (!translations.length || !translations.every(Boolean)) throw new Error(`"${english}" has no German`);
  return new RegExp(`^(${translations.map((text) => text.replace(/[^\p{L}\s]/gu, '\\$&')).join('|')})($|[,.])`, 'i');
}
