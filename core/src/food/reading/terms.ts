import { languages, type Meaning, type Name } from '../catalogue/vocabulary';
import type { LanguageCode } from '../data/languages';
import type { Word } from './words';

const LONGEST_NAME = 6;
/** "Pop corn" is popcorn, but "me at" is no meat. */
const SHORTEST_JOINED_WORD = 3;

export type Term = (Meaning | { is: 'comma' | 'unknown' } | { is: 'absent'; id: string }) & {
  start: number;
  end: number;
};

/** Which language a word belongs to, where several have it. */
export interface Context {
  /** For each language, how many of the meal's words it has. */
  votes: number[];
  language: LanguageCode;
  /** The user's own foods, by their stems in the first language. */
  own: ReadonlyMap<string, string>;
}

/** A name as it is spelt comes first; then the meal's language; then all but little words; then the user's language. */
function rankOf(name: Name, spelt: string, votes: number, { language }: Context): number {
  const isExact = name.words.join('') === spelt;
  const isTelling = name.meaning.is === 'food' || name.meaning.is === 'ordinary';
  return 4 * (Number(isExact) * 1e4 + votes) + 2 * Number(isTelling) + Number(name.language === language);
}

/** The longest name that starts at a word. */
function nameAt(words: Word[], from: number, context: Context): { meaning: Meaning; length: number } | undefined {
  const all = languages();
  const keys = all.map(() => '');
  let [spelt, canJoin] = ['', true];
  let found;
  for (let length = 1; length <= LONGEST_NAME; length++) {
    const word = words[from + length - 1];
    if (!word || word.text === ',') break;
    spelt += word.text;
    canJoin &&= word.text.length >= SHORTEST_JOINED_WORD;
    let best = -1;
    for (let index = 0; index < all.length; index++) {
      const alike = all[index]?.names.get((keys[index] += word.stems[index] ?? ''));
      if (!alike) continue;
      for (const name of alike) {
        const rank = rankOf(name, spelt, context.votes[index] ?? 0, context);
        if (rank > best && (canJoin || name.words.length >= length))
          [best, found] = [rank, { meaning: name.meaning, length }];
      }
    }
    const id = context.own.get(keys[0] ?? '');
    if (id) found = { meaning: { is: 'food', id } as const, length };
  }
  return found;
}

function meaningOfRest(text: string): Meaning | { is: 'comma' | 'unknown' } {
  if (/^\d/.test(text)) {
    const [above = '', below = '1'] = text.replace(',', '.').split(/[/⁄]/);
    const value = Number(above) / Number(below);
    return Number.isFinite(value) ? { is: 'number', value } : { is: 'filler' };
  }
  return { is: /^\p{L}/u.test(text) ? 'unknown' : 'comma' };
}

/** What the words mean, name by name. */
export function termsOf(words: Word[], context: Context): Term[] {
  const terms: Term[] = [];
  for (let at = 0, word; (word = words[at]);) {
    const { meaning, length } = nameAt(words, at, context) ?? { meaning: meaningOfRest(word.text), length: 1 };
    let { start, end } = word;
    // A name that was turned round has its words out of order.
    for (const other of words.slice(at + 1, (at += length)))
      [start, end] = [Math.min(start, other.start), Math.max(end, other.end)];
    if (meaning.is === 'ordinary') terms.push({ is: 'unknown', start, end });
    else if (meaning.is === 'food' && word.isGuess && length === 1)
      terms.push({ doubt: 'slight', ...meaning, start, end });
    else terms.push({ ...meaning, start, end });
  }
  return terms;
}
