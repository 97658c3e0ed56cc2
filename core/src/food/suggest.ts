import { commonness, ingredients } from './catalogue/foods';
import { fold } from './catalogue/spelling';
import { languages, type Name } from './catalogue/vocabulary';
import { wordsStartingLike } from './catalogue/wordIndex';
import type { LanguageCode } from './data/languages';
import { MEAL_LIMIT } from './meal';
import { respelt } from './reading/typos';
import { wordsAsTyped, type Word } from './reading/words';

const MOST_WORDS_COMPLETED = 4;
/** Fewer letters would bring up every other language's words. */
const SHORTEST_FOREIGN_START = 4;

/** What moves a name down the list, in letters of its length. */
const COSTS = { foreign: 400, notAtStart: 80, rare: 30, otherName: 24, eachRank: 0.2, dish: 200 };

export interface Suggestion {
  label: string;
  /** The whole line, once the suggestion is taken. */
  line: string;
  /** Null for one of the user's own. */
  food: string | null;
}

export interface SuggestOptions {
  language?: LanguageCode;
  /** The words of the user's own meals and foods, the likeliest first. */
  own?: readonly string[];
  limit?: number;
}

interface Match {
  id: string;
  name: string;
  cost: number;
}

/** Where a name has these words in a row, the last perhaps unfinished. */
const placeIn = ({ words }: Name, typed: string[]) =>
  words.findIndex((_, from) =>
    typed.every((word, n) => (n < typed.length - 1 ? words[from + n] === word : words[from + n]?.startsWith(word))),
  );

/** Each food's best name for the words. */
function matchesFor(typed: string[], language: LanguageCode): Match[] {
  const [first = '', second] = typed;
  const index = wordsStartingLike(first);
  const names = second === undefined ? [...index.atPrefix(first).values()].flat() : (index.get(first) ?? []);
  const allowsForeign = typed.join('').length >= SHORTEST_FOREIGN_START;
  const shown = languages().find(({ code }) => code === language)?.shown;
  const best = new Map<string, Match>();
  for (const name of names) {
    if (name.meaning.is !== 'food' || !name.isSuggested || (name.language !== language && !allowsForeign)) continue;
    const place = placeIn(name, typed);
    if (place < 0) continue;
    const { id } = name.meaning;
    const rank = commonness().get(id);
    const cost =
      name.text.length +
      (rank === undefined ? COSTS.rare : rank * COSTS.eachRank) +
      (place ? COSTS.notAtStart : 0) +
      (shown?.get(id) === name.text ? 0 : COSTS.otherName) +
      (name.language !== language && shown?.has(id) ? COSTS.foreign : 0);
    if (cost < (best.get(id)?.cost ?? Infinity)) best.set(id, { id, name: name.text, cost });
  }
  return [...best.values()];
}

function matchesOrTypos(words: Word[], language: LanguageCode): Match[] {
  const matches = matchesFor(
    words.map(({ text }) => text),
    language,
  );
  const [only, second] = words;
  const mended = !matches.length && only && !second && !only.isKnown && respelt(only.text, [language]);
  return mended ? matchesFor(mended, language) : matches;
}

const isJoint = ({ stems }: Word) =>
  languages().some(({ names }, index) =>
    ['and', 'with', 'of'].includes(names.get(stems[index] ?? '')?.[0]?.meaning.is ?? ''),
  );

/** Where the unfinished name may begin, the earliest first: "rice and chicken ti" tries "chicken ti" before "ti". */
function tailsOf(line: string, isFinished: boolean): Word[][] {
  const words = wordsAsTyped(line).slice(-MOST_WORDS_COMPLETED);
  return words
    .map((_, from) => words.slice(from))
    .filter((tail) => tail.every(({ text }) => /^[\p{L}&]/u.test(text)))
    .filter(([first, second]) => first && !(isJoint(first) && (second || isFinished)));
}

const spaced = (text: string) => ` ${fold(text).replace(/[^\p{L}\d]+/gu, ' ')}`;

/** Makes a function that completes a half-typed line: the user's own dishes first, then the catalogue's. */
export function suggester({ language = 'en', own = [], limit = 6 }: SuggestOptions = {}): (
  line: string,
) => Suggestion[] {
  const ownDishes = own.map((label) => ({ label, words: spaced(label) }));
  return (line) => {
    if (line.length > MEAL_LIMIT) return [];
    // After a space the last word is whole, and only longer names can follow from it.
    const isFinished = line.endsWith(' ');
    const tails = tailsOf(line, isFinished);
    const found: Suggestion[] = [];
    const seen = new Set([spaced(line).trimEnd()]);
    const offer = (start: number, label: string, food: string | null) => {
      const whole = line.slice(0, start) + label;
      if (found.length === limit || seen.has(spaced(whole))) return;
      seen.add(spaced(whole));
      found.push({ label, line: whole, food });
    };
    for (const start of new Set([0, ...tails.map(([word]) => word?.start ?? 0)])) {
      const typed = spaced(line.slice(start));
      if (!typed.trim()) continue;
      for (const { label, words } of ownDishes)
        if (found.length < limit && (start ? words.startsWith(typed) : words.includes(typed)))
          offer(start, label, null);
    }
    for (const tail of tails) {
      if (found.length === limit) break;
      const matches = isFinished
        ? matchesFor([...tail.map(({ text }) => text), ''], language)
        : matchesOrTypos(tail, language);
      for (const { id, name } of matches.sort((a, b) => a.cost - b.cost)) offer(tail[0]?.start ?? 0, name, id);
    }
    return found;
  };
}

/** Foods to add to a dish, by any of their names. Ingredients come before dishes. */
export function searchFoods(query: string, language: LanguageCode = 'en', limit = 8): { id: string; name: string }[] {
  const costOf = ({ id, cost }: Match) => cost + (ingredients().has(id) ? 0 : COSTS.dish);
  return matchesOrTypos(wordsAsTyped(query.slice(0, MEAL_LIMIT)), language)
    .sort((a, b) => costOf(a) - costOf(b))
    .slice(0, limit)
    .map(({ id, name }) => ({ id, name }));
}
