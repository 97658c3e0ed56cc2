// What the reader takes and gives. Nothing here loads the catalogue.
import { CHIP_LABEL_LIMIT, type BuiltInChipId } from '../diary/records/chip';
import type { Component } from './components';

/** The reader looks at no more characters than this. */
export const MEAL_LIMIT = 1000;

/** From this chance up, a meal is taken to hold something. */
export const LIKELY = 0.5;

/** A part of the text as typed: `words` is `text.slice(start, end)`. */
export interface Stretch {
  start: number;
  end: number;
  words: string;
}

export interface Amount {
  words: string;
  /** "A splash" is little, and then brings too little to matter. */
  size: 'little' | 'small' | 'large' | null;
  /** Of pieces, slices or glasses; never a weight. */
  count: number | null;
}

/** What was named in one breath, such as "2 chicken Caesar wraps". */
export interface Item extends Stretch {
  /** The ids of the dishes, ingredients and own foods that it names. */
  foods: string[];
  /** The key of its corrections: those ids, sorted and joined by "+". */
  dish: string;
  amount: Amount | null;
}

export interface UnknownWords extends Stretch {
  /** False where they may only describe a known food, as a brand does. */
  isAlone: boolean;
}

export interface MealIngredient {
  /** Of the catalogue, or an own food's. */
  id: string;
  /** Named, added by the user, or part of the dish by definition. Otherwise it is only usual. */
  isStated: boolean;
  chance: number;
  isLittle: boolean;
  /** The `dish` of each item that brings it. */
  dishes: string[];
}

export interface MealComponent {
  id: Component;
  level: 'little' | 'enough';
  /** That there is enough to matter. */
  chance: number;
  /** The ingredients that bring it at that level, the likeliest first. */
  from: string[];
}

export interface MealContents {
  items: Item[];
  unknown: UnknownWords[];
  /** The likeliest first. Those below `LIKELY` are only sometimes in the dish. */
  ingredients: MealIngredient[];
  components: MealComponent[];
  chips: BuiltInChipId[];
  /** The ids of the `ownFoods` that it holds. */
  ownChips: string[];
  /** The text went on past `MEAL_LIMIT`. */
  isCut: boolean;
}

export interface OwnFood {
  /** Without a "+", and unlike any id of the catalogue: a UUID will do. */
  id: string;
  name: string;
}

const OWN_WORD = 'own:';

/** An unknown word is a food of the user's own. Its id is the word, so it needs no record, and devices agree on it. */
export const ownWordId = (words: string): string =>
  OWN_WORD +
  words
    .normalize()
    .toLowerCase()
    .replace(/[’´`]/g, "'")
    .replace(/[\s+-]+/g, ' ')
    .trim();

/** The name of such a food. Undefined for any other id. */
export const ownWord = (id: string): string | undefined =>
  id.startsWith(OWN_WORD) ? id.slice(OWN_WORD.length) : undefined;

/** Anything longer is a remark. */
export const canBeOwnWord = (words: string): boolean => words.length > 0 && words.length <= CHIP_LABEL_LIMIT;

export interface Correction {
  removed: readonly string[];
  /** Ingredients, dishes or own foods. */
  added: readonly string[];
}

/** By an item's `dish`. A correction to one food ("curry") also holds where it is named with others ("lamb curry"). */
export type Corrections = Readonly<Record<string, Correction>>;

const NONE: Correction = { removed: [], added: [] };

export const correctionOf = (corrections: Corrections, dish: string): Correction =>
  (Object.hasOwn(corrections, dish) && corrections[dish]) || NONE;

/** A dish's correction once the user has said that it does, or does not, hold a food. */
export function corrected({ removed, added }: Correction, id: string, holds: boolean): Correction {
  const others = (ids: readonly string[]) => ids.filter((other) => other !== id);
  return holds
    ? { removed: others(removed), added: [...others(added), id] }
    : { removed: [...others(removed), id], added: others(added) };
}
