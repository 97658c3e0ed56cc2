import type { LanguageCode } from '../data/languages';
import {
  canBeOwnWord,
  MEAL_LIMIT,
  ownWordId,
  type Amount,
  type Corrections,
  type MealContents,
  type OwnFood,
  type UnknownWords,
} from '../meal';
import { withAbsencesRead } from './absence';
import { readingCommas } from './commas';
import { dishesOf } from './dishes';
import { ownFoodsOf } from './ownFoods';
import { phrasesOf, type Phrase } from './phrases';
import { termsOf, type Term } from './terms';
import { totalsOf } from './totals';
import { votesOf, wordsOf, type Word } from './words';

export interface ReaderOptions {
  /** Settles a word that means different foods in two languages, where the other words do not. */
  language?: LanguageCode;
  corrections?: Corrections;
  ownFoods?: readonly OwnFood[];
  /** Each text is one line of a food logger, so "Yogurt, Almonds" is one food, and cereal comes without milk. */
  isOneFood?: boolean;
  /** Unknown words are items and ingredients as well: see `ownWordId`. */
  adoptsUnknown?: boolean;
}

function amountOf(terms: Term[], text: string): Amount | null {
  if (!terms.length) return null;
  const size = (['little', 'small', 'large'] as const).find((size) => terms.some(({ is }) => is === size)) ?? null;
  const number = terms.find((term, index) => term.is === 'number' && terms[index + 1]?.is !== 'weight');
  const words = terms.map(
    ({ start, end }, index) => (index && start > (terms[index - 1]?.end ?? 0) ? ' ' : '') + text.slice(start, end),
  );
  return { words: words.join(''), size, count: number?.is === 'number' ? number.value : null };
}

/** Unknown words that stand side by side are one food. */
function unknownIn({ unknown, foods }: Phrase, text: string): UnknownWords[] {
  const stretches: UnknownWords[] = [];
  for (const term of unknown) {
    const last = stretches.at(-1);
    const goesOn = last && last.start <= term.start && /^[\s-]*$/.test(text.slice(last.end, term.start));
    const start = goesOn ? last.start : term.start;
    stretches.splice(goesOn ? -1 : Infinity, 1, {
      start,
      end: term.end,
      words: text.slice(start, term.end),
      isAlone: !foods.length,
    });
  }
  return stretches;
}

/** A phrase for each of its unknown foods. These are read apart, so that they change nothing in the known ones. */
const adoptedFrom = (phrase: Phrase, text: string): Phrase[] =>
  unknownIn(phrase, text)
    .filter(({ words }) => canBeOwnWord(words))
    .map(({ start, end, words, isAlone }) => ({
      ...phrase,
      ...(!isAlone && { changes: [], absent: [], amount: [] }),
      start,
      end,
      foods: [ownWordId(words)],
    }));

/** Makes a function that reads a meal's words. It remembers each text, so do not change what it returns. */
export function mealReader(options: ReaderOptions = {}): (text: string) => MealContents {
  const { language = 'en', corrections = {}, ownFoods = [], isOneFood = false, adoptsUnknown } = options;
  const { own, ownStems, heldBy } = ownFoodsOf(ownFoods, language);
  const kitchen = { corrections, isOneFood, ownIds: new Set(ownFoods.map(({ id }) => id)) };

  function read(text: string): MealContents {
    const words = wordsOf(text.slice(0, MEAL_LIMIT), language, ownStems);
    const context = { votes: votesOf(words), language, own, ownStems };
    const phrases = phrasesOf(
      readingCommas(words, (some: Word[]) => withAbsencesRead(termsOf(some, context)), isOneFood),
    );
    const adopted = adoptsUnknown ? phrases.flatMap((phrase) => adoptedFrom(phrase, text)) : [];
    const dishes = dishesOf(phrases, kitchen).concat(adopted.flatMap((phrase) => dishesOf([phrase], kitchen)));
    const contents = {
      items: dishes.map(({ key, phrase: { start, end, foods, amount } }) => ({
        start,
        end,
        words: text.slice(start, end),
        foods: [...new Set(foods)],
        dish: key,
        amount: amountOf(amount, text),
      })),
      unknown: phrases.flatMap((phrase) => unknownIn(phrase, text)),
      ...totalsOf(dishes),
      isCut: text.length > MEAL_LIMIT,
    };
    return { ...contents, ownChips: heldBy(words, contents) };
  }

  const readings = new Map<string, MealContents>();
  return (text) => {
    const contents = readings.get(text) ?? read(text);
    readings.set(text, contents);
    return contents;
  };
}
