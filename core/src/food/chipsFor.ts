import { BUILT_IN_CHIPS, type BuiltInChipId } from '../diary/records/chip';
import { buildLexicon, type Lexicon, type Meaning } from './lexicon';
import { wordsOf } from './words';

const LONGEST_PHRASE = 3;
const SHORTEST_PART = 4;
const LONGEST_COMPOUND = 40;

/** A qualifier reaches no further than its own dish. Commas do not count: "Bread, gluten free". */
const BETWEEN_DISHES = /[|;+\n]|\s(?:and|&|und|then)\s/i;

/** Ends a run of words that name one thing. */
const BETWEEN_NAMES = /[,()/]|\s(?:with|on|in|mit|auf)\s/i;

const ORDER = BUILT_IN_CHIPS.map(({ id }) => id as BuiltInChipId);

let built: Lexicon | undefined;

/** "Weizenbrötchen" as its two words. The longest known ending wins, so that "Wildschwein" holds no wine. */
function splitCompound(word: string, lexicon: Lexicon): string[] {
  if (lexicon.meanings.has(word) || lexicon.parts.has(word) || word.length > LONGEST_COMPOUND) return [word];
  for (let cut = 3; cut <= word.length - SHORTEST_PART; cut++)
    if (lexicon.parts.has(word.slice(cut)))
      return [...wordsOf(word.slice(0, cut)).flatMap((start) => splitCompound(start, lexicon)), word.slice(cut)];
  for (let cut = word.length - 3; cut > SHORTEST_PART; cut--)
    if (lexicon.parts.has(word.slice(0, cut))) return [word.slice(0, cut)];
  return [word];
}

/** The known phrases among the words, the longest first. */
function meaningsIn(name: string, lexicon: Lexicon): Meaning[] {
  const words = wordsOf(name).flatMap((word) => splitCompound(word, lexicon));
  const found: Meaning[] = [];
  for (let start = 0, length = 0; start < words.length; start += length || 1)
    for (length = Math.min(LONGEST_PHRASE, words.length - start); length > 0; length--) {
      const meaning = lexicon.meanings.get(words.slice(start, start + length).join(' '));
      if (!meaning) continue;
      found.push(meaning);
      break;
    }
  // "Garlic oil" and "plum jam" are named after something that they hold little of.
  const condiment = found.findIndex(({ role }) => role === 'condiment');
  const isOnlyCondiment = condiment === found.length - 1 && !found.some(({ chips }) => chips.includes('gluten'));
  if (condiment > 0 && isOnlyCondiment)
    return found.map((it) => (it.chips.includes('spicy') ? it : { ...it, chips: [] }));
  return found.map((it, index) => (found[index - 1]?.role === 'without' ? { chips: [] } : it));
}

function meaningsOfDish(dish: string, lexicon: Lexicon): Meaning[] {
  // "No onion or garlic" leaves out both, and "0%" says of a drink what "alcohol free" does.
  const spelledOut = dish.replace(/(\b(?:no|without) \w+) n?or /gi, '$1 no ').replace(/\b0(\.0)? ?%/, 'alcohol free');
  const names = spelledOut.split(BETWEEN_NAMES);
  // Food lists put the kind last: "Milk, oat", "Bohne (grün)".
  const [head = '', kind = ''] = names;
  const turned = /[,(]/.test(dish) && lexicon.meanings.get(wordsOf(`${kind} ${head}`).join(' '));
  const whole = lexicon.meanings.get(wordsOf(`${head} ${kind}`).join(' ')) ?? turned;
  return whole ? [whole] : names.flatMap((name) => meaningsIn(name, lexicon));
}

/** The built-in chips of a food named in English or German: none for "rice", null for a food that is not known. */
export function chipsFor(words: string): BuiltInChipId[] | null {
  const lexicon = (built ??= buildLexicon());
  const chips = new Set<BuiltInChipId>();
  let isKnown = false;
  for (const dish of words.split(BETWEEN_DISHES)) {
    const meanings = meaningsOfDish(dish, lexicon);
    const absent = meanings.map(({ freeOf }) => freeOf);
    const hasPlantMilk = meanings.some(({ role }) => role === 'plantMilk');
    for (const meaning of meanings) {
      isKnown ||= !meaning.freeOf && meaning.role !== 'without';
      // "Latte with oat milk".
      const replaced = hasPlantMilk && meaning.chips.includes('coffee') ? 'lactose' : null;
      for (const chip of meaning.chips) if (chip !== replaced && !absent.includes(chip)) chips.add(chip);
    }
  }
  return isKnown ? ORDER.filter((chip) => chips.has(chip)) : null;
}
