import type { LanguageCode } from '../data/languages';
import { MEAL_LIMIT, type Amount, type Corrections, type MealContents, type OwnFood, type UnknownWords } from '../meal';
import { withAbsencesRead } from './absence';
import { readingCommas } from './commas';
import { dishesOf } from './dishes';
import { phrasesOf, type Phrase } from './phrases';
import { termsOf, type Term } from './terms';
import { totalsOf } from './totals';
import { votesOf, wordsAsTyped, wordsOf, type Word } from './words';

export interface ReaderOptions {
  /** Settles a word that means different foods in two languages, where the other words do not. */
  language?: LanguageCode;
  corrections?: Corrections;
  ownFoods?: readonly OwnFood[];
  /** Each text is one line of a food logger, so "Yogurt, Almonds" is one food, and cereal comes without milk. */
  isOneFood?: boolean;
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

/** Makes a function that reads a meal's words. It remembers each text, so do not change what it returns. */
export function mealReader(options: ReaderOptions = {}): (text: string) => MealContents {
  const { language = 'en', corrections = {}, ownFoods = [], isOneFood = false } = options;
  const ownNames = ownFoods.map(({ id, name }) => ({
    id,
    stems: wordsAsTyped(name).map(({ stems }) => stems[0] ?? ''),
  }));
  const own = new Map(ownNames.map(({ id, stems }) => [stems.join(''), id]));
  const ownStems = new Set(ownNames.flatMap(({ stems }) => stems));
  const kitchen = { corrections, isOneFood, ownIds: new Set(ownFoods.map(({ id }) => id)) };

  function read(text: string): MealContents {
    const words = wordsOf(text.slice(0, MEAL_LIMIT), language, ownStems);
    const context = { votes: votesOf(words), language, own, ownStems };
    const phrases = phrasesOf(
      readingCommas(words, (some: Word[]) => withAbsencesRead(termsOf(some, context)), isOneFood),
    );
    const dishes = dishesOf(phrases, kitchen);
    return {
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
  }

  const readings = new Map<string, MealContents>();
  return (text) => {
    const contents = readings.get(text) ?? read(text);
    readings.set(text, contents);
    return contents;
  };
}
