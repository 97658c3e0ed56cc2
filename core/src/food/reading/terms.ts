import { languages, type Meaning, type Name } from '../catalogue/vocabulary';
import type { LanguageCode } from '../data/languages';
import { MEAL_LIMIT } from '../meal';
import type { Word } from './words';

const LONGEST_OWN_NAME = 8;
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
  ownStems: ReadonlySet<string>;
}

/** A name as it is spelt comes first; then the meal's language; then any but a little word; then the user's language. */
function rankOf(name: Name, spelt: string, votes: number, { language }: Context): number {
  const isExact = name.words.join('') === spelt;
  const isTelling = name.meaning.is === 'food' || name.meaning.is === 'ordinary';
  return 4 * (Number(isExact) * MEAL_LIMIT + votes) + 2 * Number(isTelling) + Number(name.language === language);
}

/** The longest name that starts at a word. */
function nameAt(words: Word[], from: number, context: Context): { meaning: Meaning; length: number } | undefined {
  const all = languages();
  const keys = all.map(() => '');
  let spelt = '';
  let canJoin = true;
  let found;
  const first = words[from];
  const longest = context.ownStems.has(first?.stems[0] ?? '') ? LONGEST_OWN_NAME : Math.max(2, first?.reach ?? 0);
  for (let length = 1; length <= longest; length++) {
    const word = words[from + length - 1];
    if (!word || word.text === ',') break;
    const before = spelt;
    spelt += word.text;
    canJoin &&= word.text.length >= SHORTEST_JOINED_WORD;
    let best = -1;
    for (let index = 0; index < all.length; index++) {
      const names = all[index]?.names;
      const stem = word.stems[index] ?? '';
      keys[index] += stem;
      // The first half of "honey dew" keeps its ending.
      const alike = names?.get(keys[index] ?? '') ?? (length === 2 ? names?.get(before + stem) : undefined);
      if (!alike) continue;
      for (const name of alike) {
        const rank = rankOf(name, spelt, context.votes[index] ?? 0, context);
        if (rank <= best || (!canJoin && name.words.length < length)) continue;
        best = rank;
        found = { meaning: name.meaning, length };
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
    // A name that was turned round has its words out of order.
    let { start, end } = word;
    for (const other of words.slice(at + 1, at + length)) {
      start = Math.min(start, other.start);
      end = Math.max(end, other.end);
    }
    at += length;
    if (meaning.is === 'ordinary') terms.push({ is: 'unknown', start, end });
    else if (meaning.is === 'food' && word.isGuess && length === 1)
      terms.push({ doubt: 'slight', ...meaning, start, end });
    else terms.push({ start, end, ...meaning });
  }
  return terms;
}
