import { commonness, ingredients } from './catalogue/foods';
import { fold } from './catalogue/spelling';
import { languages, type Name } from './catalogue/vocabulary';
import { wordsStartingLike } from './catalogue/wordIndex';
import type { LanguageCode } from './data/languages';
import { MEAL_LIMIT } from './meal';
import { respelt } from './reading/typos';
import { wordsAsTyped, type Word } from './reading/words';

const LONGEST_START = 4;
/** Fewer letters would bring up every other language's words. */
const SHORTEST_FOREIGN_START = 4;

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

const idOf = ({ meaning }: Name) => (meaning.is === 'food' ? meaning.id : '');

/** Names with these words in a row, the last perhaps unfinished. The best comes first, and each food only once. */
function namesLike(typed: string[], language: LanguageCode, bonus?: (id: string) => number): Name[] {
  const [first = '', ...others] = typed;
  const index = wordsStartingLike(first);
  const candidates = others.length ? (index.get(first) ?? []) : [...index.atPrefix(first).values()].flat();
  const allowsForeign = typed.join('').length >= SHORTEST_FOREIGN_START;
  const shown = languages().find(({ code }) => code === language)?.shown;
  const best = new Map<string, { name: Name; cost: number }>();
  for (const name of candidates) {
    const id = idOf(name);
    const isForeign = name.language !== language && shown?.has(id);
    if (!id || !name.isSuggested || (name.language !== language && !allowsForeign)) continue;
    const at = name.words.findIndex((_, from) =>
      typed.every((word, n) =>
        n < others.length ? name.words[from + n] === word : name.words[from + n]?.startsWith(word),
      ),
    );
    if (at < 0) continue;
    const isMain = shown?.get(id) === name.text;
    const rarity = ((commonness().get(id) ?? 150) + (isMain ? 0 : 120)) / 10;
    const cost = (isForeign ? 200 : 0) + (at ? 40 : 0) + rarity + name.text.length / 2 - (bonus?.(id) ?? 0);
    if (cost < (best.get(id)?.cost ?? Infinity)) best.set(id, { name, cost });
  }
  return [...best.values()].sort((a, b) => a.cost - b.cost).map(({ name }) => name);
}

function namesOrTypos(words: Word[], language: LanguageCode, bonus?: (id: string) => number): Name[] {
  const names = namesLike(
    words.map(({ text }) => text),
    language,
    bonus,
  );
  const [only, second] = words;
  const mended = !names.length && only && !second && !only.isIn.includes(true) && respelt(only.text, [language]);
  return mended ? namesLike(mended, language, bonus) : names;
}

const spaced = (text: string) => ` ${fold(text).replace(/[^\p{L}\d]+/gu, ' ')}`;

/** Makes a function that completes a half-typed line: the user's own dishes first, then the catalogue's. */
export function suggester({ language = 'en', own = [], limit = 6 }: SuggestOptions = {}): (
  line: string,
) => Suggestion[] {
  const ownDishes = own.map((label) => ({ label, words: spaced(label) }));
  return (line) => {
    if (line.length > MEAL_LIMIT) return [];
    const words = wordsAsTyped(line);
    // Where the unfinished name may begin, the earliest first: "rice and chicken ti" tries "chicken ti" before "ti".
    const tails: Word[][] = [];
    for (
      let from = words.length - 1;
      tails.length < LONGEST_START && /^[\p{L}&]/u.test(words[from]?.text ?? '');
      from--
    )
      tails.unshift(words.slice(from));
    const found = new Map<string, Suggestion>();
    const offer = (start: number, label: string, food: string | null) => {
      const whole = line.slice(0, start) + label;
      const key = spaced(whole);
      if (found.size < limit && !found.has(key) && key !== spaced(line).trimEnd())
        found.set(key, { label, line: whole, food });
    };
    // After a space the last word is finished, and only longer names can follow from it.
    const isFinished = /\s$/.test(line);
    for (const start of new Set([0, ...tails.map(([word]) => word?.start ?? 0)])) {
      const typed = spaced(line.slice(start));
      if (!typed.trim()) continue;
      for (const { label, words } of ownDishes)
        if (found.size < limit && (start ? words.startsWith(typed) : words.includes(typed))) offer(start, label, null);
    }
    for (const tail of tails) {
      if (found.size === limit) break;
      const start = tail[0]?.start ?? 0;
      const names = isFinished
        ? namesLike([...tail.map(({ text }) => text), ''], language)
        : namesOrTypos(tail, language);
      for (const name of names.slice(0, limit + 1)) offer(start, name.text, idOf(name));
    }
    return [...found.values()];
  };
}

/** Foods to add to a dish, by any of their names. Ingredients come before dishes. */
export function searchFoods(query: string, language: LanguageCode = 'en', limit = 8): { id: string; name: string }[] {
  const words = wordsAsTyped(query.slice(0, MEAL_LIMIT));
  return namesOrTypos(words, language, (id) => (ingredients().has(id) ? 100 : 0))
    .slice(0, limit)
    .map((name) => ({ id: idOf(name), name: name.text }));
}
