import { expect, test } from 'vitest';
import { mealReader } from '../../src/food/knowledge';

const read = mealReader();

const CASES = {
  'lactose coffee': ['latte', 'Large Cappuccino', 'coffee with milk', 'Milchkaffee'],
  coffee: ['oat milk latte', 'latte with almond milk', 'Oat latte', 'coffee, no sugar', 'Kaffee ohne Milch', 'Decaf'],
  gluten: [
    'Bread, brown',
    '2 slices of toast',
    'Weizenbrötchen',
    'Pasta  (aus Weizen)',
    'bread with butter',
    'toast with plum jam',
    'Vollkornnudeln',
    'Alkoholfreies Bier',
    '0% beer',
    'peanut butter sandwich',
  ],
  lactose: ['Cow’s milk', 'Milch (Kuhmilch)', 'Joghurt (Natur)', 'cottage cheese', 'cream cheese'],
  fodmaps: [
    'Onions',
    'Lentil soup',
    'baked beans',
    'cherries',
    'Äpfel',
    'Zwiebeln',
    'Linsen (rot)',
    'Apfelsaft',
    'peaches',
    'soy milk',
    'onions, oil',
    'garlic in oil',
  ],
  alcohol: ['red wine', 'Rotwein', 'Wein, trocken'],
  fried: ['French fries', 'Pommes Frites', 'Kartoffelchips'],
  spicy: ['jalapeños', 'chilli oil'],
  sugar: ['Coke', 'ginger beer', 'dark chocolate', 'Schokolade  (dunkel, 60-69% Kakao-Anteil)'],
  'gluten lactose': ['mac and cheese', 'gluten-free bread and pasta with cheese', 'cheese toast with oat milk'],
  'gluten fodmaps': ['garlic bread', 'vegan pizza'],
  'lactose fodmaps': ['gluten-free pizza'],
  'gluten sugar': ['cookies', 'Dinkelkeks'],
  'lactose sugar': ['ice cream', 'Schokolade (Milch)'],
  '': [
    'gluten-free bread',
    'Bread, gluten free',
    'oat milk',
    'Milk, oat',
    'lactose-free milk',
    'Hafermilch',
    'glutenfreies Brot',
    'laktosefreie Milch',
    'rice noodles',
    'rice cakes',
    'pineapple',
    'buckwheat',
    'Buchweizenmehl',
    'peanut butter',
    'garlic oil',
    'Knoblauch-Öl',
    'apple cider vinegar',
    'Apfelessig',
    'Diet Coke',
    'green beans',
    'Bohne (grün)',
    'cherry tomatoes',
    'sweet potato',
    'Schweinefleisch',
    'Wildschwein',
    'Reis',
    'Eisbergsalat',
    'Hart- und Schnittkäse',
    'Wasser (ohne Kohlensäure)',
    'coconut milk',
    'Erdbeeren',
    'Zucchini',
    'Salad, no onion or garlic',
  ],
};

test.each(Object.entries(CASES))('foods that count as “%s”', (chips, foods) => {
  const wrong = foods
    .map((food) => [food, read(food).items.length && read(food).chips.join(' ')])
    .filter(([, found]) => found !== chips);
  expect(wrong).toEqual([]);
});

test.each(['', 'Mostly healthy', 'leftovers', 'gluten free', 'constructor', '寿司'])('“%s” is not known', (words) => {
  expect(read(words).items).toEqual([]);
});
