import { LANGUAGES, type LanguageCode } from '../data/languages';
import { changes } from './rules';
import { fold, stemOf, TOKEN, type Spelling } from './spelling';
import { listIn, once, rowsOf, sidesOf } from './table';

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
  /** Of every word of every name. */
  stems: Set<string>;
  /** The name to show, by id. */
  shown: Map<string, string>;
  joints: string[];
  tails: Set<string>;
  leads: Set<string>;
  kinds: Set<string>;
}

const wordsIn = (folded: string): string[] =>
  /^[a-z ]+$/.test(folded) ? folded.split(' ') : (folded.replace(/[?*]$/, '').match(TOKEN) ?? []);

function languageFrom({ code, names: namesTable, words: wordsTable }: (typeof LANGUAGES)[number]): Language {
  const wordRows = rowsOf(fold(wordsTable));
  const listed = (role: string) => wordRows.flatMap(([is, words]) => (is === role ? listIn(words) : []));
  const spelling: Spelling = {
    endings: listed('endings').map(sidesOf),
    letters: listed('letters').map(sidesOf),
    shorthand: new Map(listed('shorthand').map(sidesOf)),
  };
  const stem = (word: string) => stemOf(word, spelling);
  const [omitted] = listed('omitted');
  const language: Language = {
    code,
    stem,
    names: new Map(),
    stems: new Set(),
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
      language.stems.add(wordStem);
      key += wordStem;
    }
    const name = { text, words, meaning, isSuggested, language: code };
    if (!language.names.get(key)?.push(name)) language.names.set(key, [name]);
    const gap = omitted ? words.indexOf(omitted) : -1;
    if (gap > 0 && gap < words.length - 1) add(text, [...words.slice(0, gap), ...words.slice(gap + 1)], meaning);
  }

  // Folding the whole table at once is several times quicker than name by name.
  const foldedRows = rowsOf(fold(namesTable));
  rowsOf(namesTable).forEach(([id = '', cell = ''], row) => {
    const suggested = listIn(cell.split(';')[0]?.replace(/[?*]/g, ''));
    language.shown.set(id, suggested[0] ?? id);
    const meaning: Meaning = changes().has(id) ? { is: 'change', id } : { is: 'food', id };
    listIn(foldedRows[row]?.[1]?.replace(';', ',')).forEach((name, index) => {
      const doubt = DOUBTS[name.slice(-1)];
      add(
        suggested[index] ?? name,
        wordsIn(name),
        doubt ? { is: 'food', id, doubt } : meaning,
        index < suggested.length && doubt !== 'strong',
      );
    });
  });
  for (const is of ROLES) for (const name of listed(is)) add(name, wordsIn(name), { is });
  for (const [name, value] of listed('numbers').map(sidesOf)) add(name, [name], { is: 'number', value: Number(value) });
  return language;
}

export const languages = once(() => LANGUAGES.map(languageFrom));
