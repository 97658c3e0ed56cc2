import { ingredients, isKindOf, partsOf } from './catalogue/foods';
import { idsIn, once, rowsOf } from './catalogue/table';
import { languages } from './catalogue/vocabulary';
import type { Component } from './components';
import type { LanguageCode } from './data/languages';
import { PORTIONS } from './data/portions';
import { ownWord } from './meal';

export const MEASURES = [
  'whole',
  'slice',
  'clove',
  'teaspoon',
  'tablespoon',
  'cup',
  'glass',
  'pot',
  'handful',
  'gram',
] as const;

const FROM_ANIMALS = ['dairy', 'egg', 'meat', 'fish', 'seafood', 'honey'];

export interface TestFood {
  food: string;
  measure: (typeof MEASURES)[number];
  /** Rising. The middle one is an ordinary portion. */
  portions: number[];
  isVegan: boolean;
  /** False is no promise that it is safe in coeliac disease. */
  hasGluten: boolean;
}

/** Undefined for an id that the catalogue lacks, such as an own chip's. */
export function foodName(id: string, language: LanguageCode = 'en'): string | undefined {
  const [english] = languages();
  return (
    languages()
      .find(({ code }) => code === language)
      ?.shown.get(id) ??
    english?.shown.get(id) ??
    ownWord(id)
  );
}

/** The wider ingredient: cheese for feta, dairy for cheese. */
export const kindOf = (ingredient: string): string | null => ingredients().get(ingredient)?.kindOf ?? null;

/** What a usual portion of an ingredient has enough of to matter. */
export const componentsOf = (ingredient: string): Component[] =>
  ingredients()
    .get(ingredient)
    ?.components.flatMap(({ id, isLittle }) => (isLittle ? [] : id)) ?? [];

/** Foods to try in an ingredient's place, which lack its components. */
export const swapsFor = (ingredient: string): readonly string[] => ingredients().get(ingredient)?.swaps ?? [];

const portions = once(() => rowsOf(PORTIONS));

/** The foods that a test of a component or a common ingredient could name, the usual one first. */
export function testFoodsFor(suspect: string): TestFood[] {
  const named = portions().filter(([tested]) => tested === suspect);
  const rows = named.length
    ? named
    : portions()
        .filter(([, food]) => food === suspect)
        .slice(0, 1);
  return rows.map(([, food = '', measure, amounts]) => ({
    food,
    measure: measure as TestFood['measure'],
    portions: idsIn(amounts).map(Number),
    isVegan: !partsOf(food).some(({ id }) => FROM_ANIMALS.some((kind) => isKindOf(id, kind))),
    hasGluten: partsOf(food).some(({ id }) => componentsOf(id).includes('gluten')),
  }));
}
