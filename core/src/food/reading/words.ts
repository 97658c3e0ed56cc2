import { fold, TOKEN } from '../catalogue/spelling';
import { languages } from '../catalogue/vocabulary';
import { partsOfCompound, tailOf } from './compounds';
import { respelt } from './typos';

/** Each look-up is slow beside the rest, and a text with more unknown words than this is hardly a meal. */
const MOST_REPAIRS = 12;
const MOST_REMEMBERED = 20_000;

interface Form {
  /** Folded. */
  text: string;
  /** In the order of the languages. */
  stems: string[];
  /** Some name has it. */
  isKnown: boolean;
  /** How many words the longest name that starts with it has. */
  reach: number;
}

/** The parts of a compound share its place in the text. */
export interface Word extends Form {
  start: number;
  end: number;
  /** It was typed otherwise. */
  isGuess?: boolean;
}

function remembering<T>(work: (word: string) => T): (word: string) => T {
  const answers = new Map<string, T>();
  return (word) => {
    if (answers.size > MOST_REMEMBERED) answers.clear();
    const answer = answers.get(word) ?? work(word);
    answers.set(word, answer);
    return answer;
  };
}

const formOf = remembering((typed): Form => {
  const text = fold(typed);
  const stems = languages().map(({ stem }) => stem(text));
  const isKnown = languages().some(({ names, reach }, at) => reach.has(stems[at] ?? '') || names.has(stems[at] ?? ''));
  const reach = Math.max(...languages().map((language, at) => language.reach.get(stems[at] ?? '') ?? 0));
  return { text, stems, isKnown, reach };
});

/** The known words that an unknown one stands for, or else itself. It takes the word and then the likely languages. */
const repair = remembering((key) => {
  const [word = '', ...codes] = key.split(' ');
  return (partsOfCompound(word) ?? respelt(word, codes) ?? tailOf(word) ?? [word]).map(formOf);
});

export const wordsAsTyped = (text: string): Word[] =>
  Array.from(text.matchAll(TOKEN), ({ 0: typed, index }) => {
    const { text, stems, isKnown, reach } = formOf(typed);
    return { text, stems, isKnown, reach, start: index, end: index + typed.length };
  });

/** For each language, how many of the words mean something in it by themselves. */
export const votesOf = (words: Word[]): number[] =>
  languages().map(({ names }, index) => words.filter(({ stems }) => names.has(stems[index] ?? '')).length);

/** With compounds taken apart and typos mended. `ownStems` are the words of the user's own foods, which are no typos. */
export function wordsOf(text: string, language: string, ownStems: ReadonlySet<string>): Word[] {
  const words = wordsAsTyped(text);
  let repairs = 0;
  let likely: string | undefined;
  return words.flatMap((word) => {
    const isKnown = word.isKnown || ownStems.has(word.stems[0] ?? '');
    if (isKnown || !/^[a-z]{4,40}$/.test(word.text) || ++repairs > MOST_REPAIRS) return word;
    likely ??= `${language} ${languageOf(words) ?? language}`;
    return repair(`${word.text} ${likely}`).map((form) => ({
      ...form,
      start: word.start,
      end: word.end,
      isGuess: true,
    }));
  });
}

function languageOf(words: Word[]): string | undefined {
  const votes = votesOf(words);
  const most = Math.max(...votes);
  return most ? languages()[votes.indexOf(most)]?.code : undefined;
}
