import { LANGUAGES, type LanguageCode } from '../data/languages';
import { changes } from './rules';
import { fold, stemmer } from './spelling';
import { addTo, listIn, once, rowsOf, sidesOf } from './table';

export const ROLES = [
  ...['and', 'with', 'of', 'without', 'nor', 'free'],
  ...['little', 'small', 'large', 'weight', 'measure', 'filler', 'ordinary'],
] as const;

/** Of a word that may be no food. It is one beside a sure food, and if the doubt is slight, also by itself. */
export type Doubt = 'slight' | 'strong';

const DOUBTS: Record<string, Doubt | undefined> = { '?': 'slight', '*': 'strong' };

export type Meaning =
  | { is: 'food'; id: string; doubt?: Doubt }
  | { is: 'change'; id: string }
  | { is: 'number'; value: number }
  | { is: (typeof ROLES)[number] };

export interface Name {
  text: string;
  /** Folded. */
  words: string[];
  meaning: Meaning;
  isSuggested: boolean;
  language: LanguageCode;
}

export interface Language {
  code: LanguageCode;
  stem: (word: string) => string;
  /** By their stems run together, so that "honey dew" and "icecream" are found. */
  names: Map<string, Name[]>;
  /** The stem of every word of every name, with the length of the longest name that starts with it. */
  reach: Map<string, number>;
  /** The name to show, by id. */
  shown: Map<string, string>;
  joints: string[];
  tails: Set<string>;
  leads: Set<string>;
  kinds: Set<string>;
}

/** Folded, with spaces between the words of a name. Doing so to a whole table is much quicker than name by name. */
const foldedRowsOf = (table: string) =>
  rowsOf(
    fold(table)
      .replace(/[&%/]|[0-9.]+/g, ' $& ')
      .replaceAll('-', ' '),
  );

const wordsIn = (name: string): string[] => (name.includes(' ') ? name.split(' ').filter(Boolean) : [name]);

function languageFrom({ code, names: namesTable, words: wordsTable }: (typeof LANGUAGES)[number]): Language {
  const wordRows = foldedRowsOf(wordsTable);
  const listed = (role: string) => wordRows.flatMap(([is, words]) => (is === role ? listIn(words) : []));
  const rules = (role: string) => listed(role).map(sidesOf);
  const stem = stemmer(rules('endings'), rules('letters'), rules('shorthand'));
  const [omitted] = listed('omitted');
  const language: Language = {
    code,
    stem,
    names: new Map(),
    reach: new Map(),
    shown: new Map(),
    joints: listed('joints'),
    tails: new Set(listed('tails')),
    leads: new Set(listed('leads').map((name) => wordsIn(name).map(stem).join(''))),
    kinds: new Set(listed('kinds')),
  };

  function add(text: string, words: string[], meaning: Meaning, isSuggested = false) {
    let key = '';
    for (const word of words) {
      const wordStem = stem(word);
      const reach = key ? 0 : words.length;
      if (reach > (language.reach.get(wordStem) ?? -1)) language.reach.set(wordStem, reach);
      key += wordStem;
    }
    addTo(language.names, key, { text, words, meaning, isSuggested, language: code });
    const gap = omitted ? words.indexOf(omitted) : -1;
    if (gap > 0 && gap < words.length - 1) add(text, [...words.slice(0, gap), ...words.slice(gap + 1)], meaning);
  }

  const foldedRows = foldedRowsOf(namesTable);
  rowsOf(namesTable).forEach(([id = '', cell = ''], row) => {
    const suggested = listIn(cell.split(';')[0]?.replace(/[?*]/g, ''));
    language.shown.set(id, suggested[0] ?? id);
    const meaning: Meaning = changes().has(id) ? { is: 'change', id } : { is: 'food', id };
    listIn(foldedRows[row]?.[1]?.replace(';', ',')).forEach((name, index) => {
      const doubt = DOUBTS[name.slice(-1)];
      add(
        suggested[index] ?? name,
        wordsIn(doubt ? name.slice(0, -1) : name),
        doubt ? { is: 'food', id, doubt } : meaning,
        index < suggested.length && doubt !== 'strong',
      );
    });
  });
  for (const is of ROLES) for (const name of listed(is)) add(name, wordsIn(name), { is });
  for (const [name, value] of rules('numbers')) add(name, [name], { is: 'number', value: Number(value) });
  return language;
}

export const languages = once(() => LANGUAGES.map(languageFrom));
