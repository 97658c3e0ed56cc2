import type { Component } from '../components';
import { DISHES } from '../data/dishes';
import { EVERYDAY } from '../data/everyday';
import { INGREDIENTS } from '../data/ingredients';
import { idsIn, markedIn, once, rowsOf } from './table';

export const USUALLY = 0.8;
const SOMETIMES = 0.35;
/** What is only sometimes in something that is only sometimes there is not worth showing. */
const LEAST_CHANCE = 0.2;

export interface Ingredient {
  kindOf: string | null;
  components: { id: Component; isLittle: boolean; isPotent: boolean }[];
  swaps: string[];
}

/** One ingredient of a dish. */
export interface Part {
  id: string;
  chance: number;
  isLittle: boolean;
  /** The dishes that it comes through, the outermost first. */
  via: readonly string[];
}

export const ingredients = once(
  () =>
    new Map(
      rowsOf(INGREDIENTS).map(([id = '', kindOf, components, swaps]): [string, Ingredient] => [
        id,
        {
          kindOf: kindOf || null,
          components: markedIn(components).map(({ id, isBracketed, sign }) => ({
            id: id as Component,
            isLittle: isBracketed,
            isPotent: sign === '!',
          })),
          swaps: idsIn(swaps),
        },
      ]),
    ),
);

/** What each dish always, usually and sometimes holds, as written. */
export const recipes = once(() => new Map(rowsOf(DISHES).map(([id = '', ...holds]) => [id, holds])));

/** The everyday foods, each with its rank. */
export const commonness = once(
  () =>
    new Map(
      EVERYDAY.trim()
        .split(/\s/)
        .map((id, rank) => [id, rank]),
    ),
);

export const isFood = (id: string): boolean => ingredients().has(id) || recipes().has(id);

/** True of the ingredient itself too. */
export function isKindOf(id: string, kind: string): boolean {
  for (let wider: string | null | undefined = id; wider; wider = ingredients().get(wider)?.kindOf)
    if (wider === kind) return true;
  return false;
}

const expanded = new Map<string, readonly Part[]>();

/** A dish's ingredients. Anything else, an own food too, is its own only part. */
export function partsOf(food: string): readonly Part[] {
  const recipe = recipes().get(food);
  if (!recipe) return [{ id: food, chance: 1, isLittle: false, via: [] }];
  const parts =
    expanded.get(food) ??
    [1, USUALLY, SOMETIMES]
      .flatMap((chance, column) =>
        markedIn(recipe[column]).flatMap(({ id, isBracketed }) =>
          partsOf(id).map((part) => ({
            id: part.id,
            chance: Math.round(part.chance * chance * 100) / 100,
            isLittle: part.isLittle || isBracketed,
            via: [food, ...part.via],
          })),
        ),
      )
      .filter(({ chance }) => chance >= LEAST_CHANCE);
  expanded.set(food, parts);
  return parts;
}

/** A food, and the dishes that it is only a form of: a roll is bread. */
export function formsOf(food: string): string[] {
  const [always = '', usually] = recipes().get(food) ?? [];
  return !usually && recipes().has(always) ? [food, ...formsOf(always)] : [food];
}
