import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mealReader } from '../../src/food/knowledge';
import { corrected, correctionOf, LIKELY, MEAL_LIMIT } from '../../src/food/meal';

const read = mealReader();
const likely = (meal) => meal.ingredients.filter(({ chance }) => chance >= LIKELY).map(({ id }) => id);
const enough = (meal) => meal.components.filter(({ level }) => level === 'enough').map(({ id }) => id);
const list = (text) => text.split(/\s*[|\n]\s*/).filter(Boolean);

const BY_CHIPS = {
  '': `oat bran | melon honey dew | peppers, sweet | rice noodles | Pasta, rice, dry | Milk, Oat, Unsweetened
    Milk, Lactose Free, 2% | Bread, Gluten Free, Seeded | Yogurt, Soy, Plain | Noodles, Rice, Boiled | Cheese, cheddar
    cheddar cheese | peanut butter | garlic oil | apple cider vinegar | plum jam | peach tea | Diet Coke | green beans
    cherry tomatoes | tuna steak | oven chips | coconut yoghurt | corn tortilla | tea with a splash of milk | crisp bacon
    porridge made with water | porridge with almond milk | free range eggs | decaf tea | sandwich on gluten free bread | salad, no onion, garlic or leek | almond flour
    glutenfreies Brot | laktosefreie Milch | Hafermilch | Buchweizenmehl | Knoblauch-Öl | Bohne (grün) | Wildschwein
    Hart- und Schnittkäse | Wasser (ohne Kohlensäure) | Eisbergsalat | Nudeln (aus Reis) | Milch (laktosefrei)
    pan sin gluten | leche de avena | yogur sin lactosa | tortilla de patatas sin cebolla | merluza a la plancha
    avena con leche de almendras`,
  gluten: `linguini | 2 slices of toast | toast with plum jam | Beer, Non-Alcoholic | 0% beer | gf bread and pasta
    bread, not gluten free | Weizenbrötchen | Vollkornnudeln | Broetchen | Alkoholfreies Bier | bocadillo de jamón
    tostadas con aceite`,
  lactose: `Cow’s milk | cottage cheese | Yoghurt, almonds | milk, oats, banana | tea, milk | yoghurt coated cranberries
    cornflakes | Joghurt (Natur) | Kaese | leche, avena`,
  fodmaps: `baked potatoes with garlic butter | coleslaw | vegetable soup | avacado | soy milk | garlic in oil | Thai chicken | gf pasta with bolognese
    gluten and dairy free pizza | burger on a gluten free bun | burger, no bun | Linsen (rot) | Apfelsaft | Tomatensuppe
    lentejas | pollo al ajillo | crema de calabacín`,
  coffee: `oat latte | latte with almond milk | flat white, oat milk | coffee no sugar | lactose free cappuccino | Decaf
    latte with lactose-free milk | Kaffee ohne Milch | Hafercappuccino | café con leche de avena | café sin azúcar`,
  'lactose coffee': 'Large Cappuccino | coffe w milk | Milchkaffee | café con leche',
  'gluten sugar': 'rhubarb crisp | pineapple pie | Dinkelkeks | magdalenas',
  'gluten coffee sugar': 'cake and coffee no sugar | coffee, cake | cake, coffee',
  'gluten lactose': 'mac n cheese | cheese toast with oat milk | Käsebrot | croquetas al horno sin cebolla',
  'lactose fodmaps': 'gluten-free pizza | yoghurt, apple | Pizza ohne Gluten',
  'gluten fodmaps':
    'vegan pizza | chicken Caesar wrap | spag bol | Nudeln mit Tomatensoße | macarrones con tomate frito',
  'gluten alcohol': 'pint of lager | Weißbier | una caña',
  'fodmaps spicy': 'chiken curry with rice | Kichererbsencurry | tacos al pastor',
  fried: 'French fries | sweet potato fries | Pommes | patatas fritas',
  'gluten fried': 'fish and chips | Fish, cod, fried | calamares a la romana',
  sugar: 'ginger beer | dark chocolate | Schokolade  (dunkel, 60-69% Kakao-Anteil) | gominolas',
};

test.each(Object.entries(BY_CHIPS))('meals that hold “%s”, with no word unknown', (chips, meals) => {
  const found = (meal) =>
    [meal, read(meal).chips.join(' '), likely(read(meal)).length > 0, read(meal).unknown.length].join();
  expect(list(meals).map(found)).toEqual(list(meals).map((meal) => [meal, chips, true, 0].join()));
});

test('a meal gives its items, with their places and amounts, and its unknown words', () => {
  const text = 'Had 2 large chicken Caesar wraps, 200g grapes and some Zorble Pops';
  const { items, unknown } = read(text);
  expect(items).toEqual([
    {
      start: 4,
      end: 32,
      words: '2 large chicken Caesar wraps',
      foods: ['chicken', 'caesar-salad', 'wrap'],
      dish: 'caesar-salad+chicken+wrap',
      amount: { words: '2 large', size: 'large', count: 2 },
    },
    expect.objectContaining({ words: '200g grapes', amount: { words: '200g', size: null, count: null } }),
  ]);
  expect(unknown).toEqual([{ start: 55, end: 61, words: 'Zorble', isAlone: true }]);
  expect(read('Whitfield chocolates').unknown).toMatchObject([{ words: 'Whitfield', isAlone: false }]);
  expect(read('toast 2 eggs, latte, small').items.map(({ amount }) => amount?.words)).toEqual([
    undefined,
    '2',
    'small',
  ]);
});

test('what is named is stated, what is hidden is usual, and each component names its source', () => {
  const { ingredients, components } = read('mushroom soup');
  const of = (id) => ingredients.find((ingredient) => ingredient.id === id);
  expect(of('mushroom')).toMatchObject({ isStated: true, chance: 1, dishes: ['mushroom-soup'] });
  expect(of('onion')).toMatchObject({ isStated: false, isLittle: false });
  expect(of('onion').chance).toBeGreaterThan(LIKELY);
  expect(of('garlic').chance).toBeLessThan(LIKELY);
  expect(components).toContainEqual({ id: 'mannitol', level: 'enough', chance: 1, from: ['mushroom'] });
  expect(read('toast and butter').components).toContainEqual({
    id: 'lactose',
    level: 'little',
    chance: 0,
    from: ['butter'],
  });
});

test('wheat brings fructans, but switches on only its own chip', () => {
  expect(enough(read('pasta'))).toEqual(['gluten', 'fructans']);
  expect(read('pasta').chips).toEqual(['gluten']);
});

test('a little is too little to matter, unless it is garlic or gluten', () => {
  expect(enough(read('rice with a little onion'))).toEqual([]);
  expect(enough(read('rice with a little garlic'))).toEqual(['fructans']);
  expect(enough(read('a bite of cake'))).toEqual(['gluten']);
});

test.each([
  ['chicken burger', 'chicken', 'beef'],
  ['turkey meatballs', 'turkey', 'beef'],
  ['bacon burger', 'beef', 'chicken'],
  ['veggie sausages', 'meat-substitute', 'pork'],
  ['Caesar salad no cheese', 'lettuce', 'parmesan'],
  ['burger and fries, no onion', 'beef', 'onion'],
  ['onion free gravy', 'stock', 'onion'],
  ['curry without onion and garlic', 'spices', 'garlic'],
  ['tea no sugar and a banana', 'banana', 'sugar'],
  ['rice instead of pasta', 'rice', 'wheat'],
  ['no bake cheesecake', 'cream-cheese', 'onion'],
  ['Gulasch ohne Zwiebeln und Knoblauch', 'beef', 'garlic'],
  ['Suppe ohne Zwiebel, Knoblauch oder Lauch', 'stock', 'leek'],
  ['vegan cheese toastie', 'wheat', 'cheese'],
  ['paella sin cebolla ni ajo', 'rice', 'garlic'],
  ['chicken mit Reis y tomate', 'tomato', 'wheat'],
  ['Italian bread', 'wheat', 'onion'],
  ['Rabbit, domestic', 'game', 'chicken'],
  ['chickensalad', 'chicken', 'wheat'],
])('“%s” has %s and no %s', (meal, held, absent) => {
  expect(likely(read(meal))).toContain(held);
  expect(likely(read(meal))).not.toContain(absent);
});

test('a word of two languages follows the meal’s other words, and then the user’s language', () => {
  const foods = (text, language) => mealReader({ language })(text).items.flatMap((item) => item.foods);
  expect(foods('tortilla', 'en')).toEqual(['tortilla']);
  expect(foods('tortilla', 'es')).toEqual(['spanish-omelette']);
  expect(foods('tortilla con pan', 'en')).toEqual(['spanish-omelette', 'bread']);
  expect(foods('salmon from the pan', 'es')).toEqual(['salmon']);
  expect(foods('Chips', 'de')).toEqual(['crisps']);
});

test('a food logger’s line is one food, and its cereal comes without milk', () => {
  const readOne = mealReader({ isOneFood: true });
  expect(readOne('Cornflakes').chips).toEqual([]);
  expect(readOne('Pie, apple').items).toMatchObject([{ words: 'Pie, apple', foods: ['apple-pie'] }]);
  expect(readOne('Vinegar, apple cider').chips).toEqual([]);
});

test('no food is guessed from ordinary words and sentences', () => {
  const texts = list(readFileSync(new URL('notFoods.txt', import.meta.url), 'utf8'));
  expect(texts.length).toBeGreaterThan(300);
  expect(texts.filter((text) => read(text).items.length)).toEqual([]);
});

describe('the user’s own knowledge', () => {
  const correct = (corrections, dish, id, holds) => ({
    ...corrections,
    [dish]: corrected(correctionOf(corrections, dish), id, holds),
  });

  test('a correction holds for that dish however it is typed, and for no other', () => {
    const [{ dish }] = read('chicken curry').items;
    const corrections = correct(correct({}, dish, 'onion', false), dish, 'cream', true);
    const corrector = mealReader({ corrections });
    expect(likely(corrector('homemade curry chicken with rice'))).not.toContain('onion');
    expect(corrector('Hähnchencurry').ingredients).toContainEqual(
      expect.objectContaining({ id: 'cream', isStated: true }),
    );
    expect(likely(corrector('lamb curry'))).toContain('onion');
    expect(likely(corrector('chicken curry with onions'))).toContain('onion');
    expect(likely(corrector('chicken curry, no cream'))).not.toContain('cream');
    expect(likely(mealReader({ corrections: correct(corrections, dish, 'onion', true) })('chicken curry'))).toContain(
      'onion',
    );
  });

  test('a correction to one food reaches its variations, and ids from a later version are passed over', () => {
    const corrector = mealReader({ corrections: { curry: { removed: ['onion'], added: ['from-the-future'] } } });
    expect(likely(corrector('lamb curry'))).toEqual(likely(read('lamb curry')).filter((id) => id !== 'onion'));
  });

  test('what the words put in can be removed too', () => {
    const corrections = correct({}, 'pizza', 'plant-cheese', false);
    expect(likely(read('vegan pizza'))).toContain('plant-cheese');
    expect(likely(mealReader({ corrections })('vegan pizza'))).not.toContain('plant-cheese');
  });

  test('an own food is an ingredient of its own, is no typo, and holds what the user says', () => {
    const ownFoods = [
      { id: 'own-1', name: 'Nan’s special' },
      { id: 'own-2', name: 'Chiken' },
    ];
    const own = mealReader({ ownFoods, corrections: { 'own-1': { removed: [], added: ['pasta'] } } });
    expect(own('nans specials and chiken')).toMatchObject({ unknown: [], chips: ['gluten'] });
    expect(likely(own('nans specials and chiken'))).toEqual(['own-1', 'wheat', 'own-2']);
  });
});

test('a very long text is read as far as the limit, and says so', () => {
  const meal = read(`${'rice '.repeat(MEAL_LIMIT / 5)}and milk`);
  expect([likely(meal), meal.isCut]).toEqual([['rice'], true]);
});

test('any text is read without failing, and every stretch is the text’s own', () => {
  const words = list(
    'no|free|with|and|or|,|(|)|de|2|½|x|milk|oat|pizza|gf|Käsebrot|chiken|zorble|🙂|İ|ß|%|0|sin|little|\u0301',
  );
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fc.constantFrom(...words), { maxLength: 14 }).map((some) => some.join(' ')),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const { items, unknown, ingredients } = read(text);
      for (const { start, end, words } of [...items, ...unknown]) expect(words).toBe(text.slice(start, end) || null);
      for (const { dishes } of ingredients)
        expect(items.map(({ dish }) => dish)).toEqual(expect.arrayContaining(dishes));
    }),
    { seed: 21, numRuns: 1500 },
  );
});
