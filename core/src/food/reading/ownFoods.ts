import { isKindOf } from '../catalogue/foods';
import { languages } from '../catalogue/vocabulary';
import type { LanguageCode } from '../data/languages';
import { LIKELY, type MealContents, type OwnFood } from '../meal';
import { termsOf } from './terms';
import { votesOf, wordsAsTyped, type Word } from './words';

type Reading = Pick<MealContents, 'items' | 'ingredients'>;

const stemsOf = (words: Word[]) => words.map(({ stems }) => stems[0] ?? '');
const spaced = (words: Word[]) => ` ${stemsOf(words).join(' ')} `;

const isNamed = (food: string, { items }: Reading) => items.some(({ foods }) => foods.includes(food));

const holdsKind = (kind: string, { ingredients }: Reading) =>
  ingredients.some(({ id, chance }) => chance >= LIKELY && isKindOf(id, kind));

/**
 * The user's own foods, as the reader takes them. One whose name has a food of the catalogue in it leaves the words to
 * the catalogue, so that an own "Pizza" still has its gluten.
 */
export function ownFoodsOf(foods: readonly OwnFood[], language: LanguageCode) {
  const [own, ownStems] = [new Map<string, string>(), new Set<string>()];
  const tests = foods.map(({ id, name }): [string, (words: Word[], meal: Reading) => boolean] => {
    const words = wordsAsTyped(name);
    const terms = termsOf(words, { votes: votesOf(words), language, own: new Map(), ownStems: new Set() });
    const [food] = terms.flatMap((term) => (term.is === 'food' ? term.id : []));
    if (!food) {
      own.set(stemsOf(words).join(''), id);
      for (const stem of stemsOf(words)) ownStems.add(stem);
      return [id, (_, meal) => holdsKind(id, meal)];
    }
    // "Eggs" is in an omelette. "Guinness" is only one name for beer, and has to be typed.
    const key = spaced(words);
    return languages().some(({ shown }) => spaced(wordsAsTyped(shown.get(food) ?? '')) === key)
      ? [id, (_, meal) => isNamed(food, meal) || holdsKind(food, meal)]
      : [id, (typed, meal) => (isNamed(food, meal) && spaced(typed).includes(key)) || holdsKind(id, meal)];
  });
  return {
    own,
    ownStems,
    heldBy: (words: Word[], meal: Reading) => [
      ...new Set(tests.flatMap(([id, test]) => (test(words, meal) ? id : []))),
    ],
  };
}
