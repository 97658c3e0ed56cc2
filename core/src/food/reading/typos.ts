import { commonness } from '../catalogue/foods';
import type { Name } from '../catalogue/vocabulary';
import { wordsStartingLike } from '../catalogue/wordIndex';

// A short word is one slip away from many ordinary ones, so the shorter it is, the more it needs in its favour.
const SHORT = 5;
const MIDDLING = 7;
const LONG = 9;

const swapsOf = (word: string) =>
  Array.from(word.slice(2), (letter, at) => word.slice(0, at + 1) + letter + word.charAt(at + 1) + word.slice(at + 3));

const undoubled = (word: string) => word.replace(/(.)\1/g, '$1');

const withoutVowels = (word: string) => word.replace(/[aeiou]/g, '');

/** Roughly: any vowel is as good as another. */
const soundOf = (word: string) => undoubled(word.replace(/[kq]/g, 'c').replace(/z/g, 's')).replace(/[aeiouy]+/g, 'a');

const isEveryday = ({ meaning, words, isSuggested }: Name) =>
  isSuggested && words.length === 1 && meaning.is === 'food' && commonness().has(meaning.id);

function isSlipFor(typed: string, word: string, distance: number, names: Name[]): boolean {
  const { length } = typed;
  const isCommon = names.length > 3 || names.some(isEveryday);
  if (swapsOf(typed).includes(word) || undoubled(typed) === undoubled(word)) return isCommon || length >= SHORT;
  if (distance > 1) return length >= (isCommon ? MIDDLING + 1 : LONG) && soundOf(typed) === soundOf(word);
  if (word.length < SHORT) return false;
  if (length < SHORT) return names.some(isEveryday) && withoutVowels(typed) === withoutVowels(word);
  return isCommon || length >= MIDDLING || (length > SHORT && soundOf(typed) === soundOf(word));
}

/** Words within a distance of the typed one. Two letters swapped count as one slip. */
function wordsNear(typed: string, distance: number): Map<string, [Name[], number]> {
  const index = wordsStartingLike(typed);
  const near = index.fuzzyGet(typed, distance);
  for (const word of swapsOf(typed)) {
    const names = index.get(word);
    if (names) near.set(word, [names, 1]);
  }
  return near;
}

/** The word of a food's name that an unknown word is a slip for. Its first letter has to be right. */
export function respelt(typed: string, likelyLanguages: readonly string[]): string[] | undefined {
  const isLikely = ({ language }: Name) => likelyLanguages.includes(language);
  let best: { word: string; cost: number } | undefined;
  for (const [word, [all, distance]] of wordsNear(typed, typed.length > MIDDLING ? 2 : 1)) {
    const names = all.filter((name) => isLikely(name) || typed.length > (isEveryday(name) ? SHORT : MIDDLING));
    if (!names.length || !isSlipFor(typed, word, distance, names)) continue;
    const slips = distance - Number(soundOf(typed) === soundOf(word)) / 2;
    // Between equal slips, the word of more names is the commoner food.
    const cost = slips + Number(!names.some(isLikely)) + 1 / (2 + names.length);
    if (!best || cost < best.cost) best = { word, cost };
  }
  return best && [best.word];
}
