import { formsOf, isFood, isKindOf, partsOf, USUALLY, type Part } from '../catalogue/foods';
import { changes, pairsFor, type Pair } from '../catalogue/rules';
import type { Component } from '../components';
import { correctionOf, ownWord, type Correction, type Corrections } from '../meal';
import type { Phrase } from './phrases';

/** Food lists give the milk on cereal a line of its own. */
const SERVED_WITH = 'added-milk';

export interface Dish {
  phrase: Phrase;
  key: string;
  /** A list for each of the phrase's foods, until the corrections make them one. */
  parts: (readonly Part[])[];
  lacks: Component[];
}

export interface Kitchen {
  corrections: Corrections;
  ownIds: ReadonlySet<string>;
  isOneFood: boolean;
}

const keepIn = (dish: Dish, keep: (part: Part) => boolean) =>
  (dish.parts = dish.parts.map((parts) => parts.filter(keep)));

function taken(parts: readonly Part[], { takes }: Pair): Part[] {
  return parts.flatMap((part) => {
    const rule = takes.find(({ id, sign }) => isKindOf(part.id, id) && (sign !== '?' || part.chance < 1));
    if (!rule) return part;
    return rule.isBracketed ? { ...part, isLittle: true } : [];
  });
}

const paired = (parts: readonly Part[], pair: Pair): Part[] => [
  ...taken(parts, pair),
  ...pair.adds.flatMap(({ id, isBracketed, sign }) =>
    partsOf(id).map((part) => ({
      ...part,
      chance: sign === '?' ? Math.min(part.chance, USUALLY) : part.chance,
      isLittle: part.isLittle || isBracketed,
    })),
  ),
];

function withCorrection(parts: readonly Part[], { removed, added }: Correction, { ownIds }: Kitchen): readonly Part[] {
  if (!removed.length && !added.length) return parts;
  // A later version may have written ids that this one lacks.
  const more = added.filter((id) => isFood(id) || ownIds.has(id) || ownWord(id)).flatMap(partsOf);
  return [...parts, ...more].filter(({ id }) => !removed.includes(id));
}

/** The foods of one phrase, as they affect each other. */
function dishOf(phrase: Phrase, kitchen: Kitchen): Dish {
  const { foods } = phrase;
  const dish: Dish = { phrase, key: [...new Set(foods)].sort().join('+'), parts: foods.map(partsOf), lacks: [] };
  if (kitchen.isOneFood) keepIn(dish, ({ via }) => !via.includes(SERVED_WITH));
  foods.forEach((first, at) =>
    foods.forEach((second, other) => {
      if (at === other) return;
      for (const pair of pairsFor(first, second)) {
        if (!pair.isNear && other !== at + 1) continue;
        dish.parts[at] = taken(dish.parts[at] ?? [], pair);
        dish.parts[other] = paired(dish.parts[other] ?? [], pair);
      }
    }),
  );
  // "Cheddar cheese" and "strawberry smoothie" say which cheese and which fruit.
  if (foods.length > 1) keepIn(dish, ({ id }) => !foods.some((food) => food !== id && isKindOf(food, id)));
  return dish;
}

/** "Latte with oat milk", "burger on a gluten-free bun": a food named beside it takes the place of the dish's own. */
function giveWay(dish: Dish, { phrase }: Dish) {
  const [food, ...others] = phrase.foods;
  if (!food || others.length) return;
  const forms = formsOf(food);
  keepIn(dish, ({ id, via }) => !via.length || ![...via.slice(1), id].some((step) => forms.includes(step)));
  dish.phrase.foods.forEach((own, at) => {
    for (const pair of pairsFor(food, own)) if (pair.isNear) dish.parts[at] = paired(dish.parts[at] ?? [], pair);
  });
}

function correct(dish: Dish, kitchen: Kitchen) {
  const { foods } = dish.phrase;
  const by = (parts: readonly Part[], key = '') =>
    withCorrection(parts, correctionOf(kitchen.corrections, key), kitchen);
  const each = dish.parts.flatMap((parts, at) => by(parts, foods[at]));
  dish.parts = [foods.includes(dish.key) ? each : by(each, dish.key)];
}

function change(dish: Dish, id: string) {
  const { cancels = [], replaces = [] } = changes().get(id) ?? {};
  dish.lacks.push(...cancels);
  dish.parts = dish.parts.map((parts) =>
    parts.flatMap((part) => {
      const by = replaces.find(([kind]) => isKindOf(part.id, kind))?.[1] ?? part.id;
      return by ? { ...part, id: by } : [];
    }),
  );
}

/** Takes a food out of the nearest dish that has it. Further back, only out of one where it was a guess. */
function leaveOut(food: string, nearestFirst: Dish[]) {
  const forms = formsOf(food);
  const essence = partsOf(food).filter(({ chance }) => chance === 1);
  const tests = [
    ({ id, via }: Part) => isKindOf(id, food) || via.some((step) => forms.includes(step)),
    // "No bun" on a hot dog, or "no crust" on a quiche.
    ({ id }: Part) => essence.length === 1 && id === essence[0]?.id,
  ];
  for (const [distance, dish] of nearestFirst.entries())
    for (const test of tests) {
      const goes = (part: Part) => test(part) && (!distance || part.chance < 1 || part.via.length > 1);
      if (dish.parts.some((parts) => parts.some(goes))) return void keepIn(dish, (part) => !goes(part));
    }
}

/** What each dish holds. The user's corrections outrank the catalogue, and a typed "no" outranks both. */
export function dishesOf(phrases: Phrase[], kitchen: Kitchen): Dish[] {
  const dishes = phrases.filter(({ foods }) => foods.length).map((phrase) => dishOf(phrase, kitchen));
  dishes.forEach((dish, at) => {
    correct(dish, kitchen);
    const next = dishes[at + 1];
    if (next) giveWay(dish, next);
    const before = dishes[at - 1];
    if (before && dish.phrase.isWith) giveWay(dish, before);
  });
  let passed = 0;
  for (const phrase of phrases) {
    if (phrase.foods.length) passed++;
    else if (phrase.unknown.length) continue;
    // Words with no food of their own belong to the dish before, or else to the first.
    const nearestFirst = dishes.slice(0, passed || 1).reverse();
    const whole = phrase.foods.length ? 1 : nearestFirst.findIndex((dish) => !dish.phrase.isWith) + 1 || 1;
    for (const id of phrase.changes) for (const dish of nearestFirst.slice(0, whole)) change(dish, id);
    for (const food of phrase.absent) leaveOut(food, nearestFirst);
  }
  // The user can also remove what the words put in, such as the cheese of a vegan pizza.
  for (const dish of dishes) {
    const { removed } = correctionOf(kitchen.corrections, dish.key);
    if (removed.length) keepIn(dish, ({ id }) => !removed.includes(id));
  }
  return dishes;
}
