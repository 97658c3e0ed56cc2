import { describe, expect, test } from 'vitest';
import { withHours } from '../../src/diary/edits/chips';
import { stopChip } from '../../src/diary/edits/intakes';
import { foodsOf } from '../../src/diary/foods';
import { mealsReader } from '../../src/diary/mealContents';
import { withMealIntakes } from '../../src/diary/mealIntakes';
import { keepReadings, keptReader, READINGS_KEY } from '../../src/diary/recentReadings';
import { builtInChip } from '../../src/diary/records/chip';
import { validate } from '../../src/diary/records/types';
import { profileOf, sliceOf } from '../../src/diary/slice';
import { exportCsv } from '../../src/files/export/csv';
import { foodName, mealReader } from '../../src/food/knowledge';
import { finish } from '../../src/job';
import { food, moment, newId, stool, testDiary } from '../support/diary';

const DAY = { from: '2026-03-02', to: '2026-03-02' };
const at = (time) => moment(`2026-03-02T${time}`).at;
const meal = (time, words, fields) =>
  validate({ type: 'meal', id: newId(), at: at(time), offset: 0, words, ...fields });
const chip = (id, label, fields) => validate({ type: 'chip', id, label, ...fields });
const correction = (dish, foodId, holds, from = null) =>
  validate({ type: 'correction', id: newId(), dish, foodId, holds, from });

const readerFor = (profile) => mealsReader(mealReader, profile);
const reading = (words, records = [], fields) => readerFor(profileOf(records))(meal('12:00', words, fields));
const idsIn = ({ ingredients }) => ingredients.map(({ id }) => id);
const whole = (slice) => withMealIntakes(slice, readerFor(slice));
const foodsAt = (time, slice) => foodsOf(stool(`2026-03-02T${time}`, 4), whole(slice).consumptions).sort();

describe('reading', () => {
  test('a correction holds for the meals recorded after it, even backdated ones, or for every meal', () => {
    const records = [correction('curry', 'onion', false, at('13:00')), correction('curry', 'garlic', false)];
    const held = (fields) => idsIn(reading('curry', records, fields)).filter((id) => /onion|garlic/.test(id));
    expect([held(), held({ at: at('13:00') }), held({ asOf: at('14:00') })]).toEqual([['onion'], [], []]);
  });

  test('an unknown word is one own food however it is typed, and has a name', () => {
    const ids = ['Zorble', ' zorble ', '2 ZORBLE'].map((words) => idsIn(reading(words)));
    expect(ids).toEqual(Array(3).fill(['own:zorble']));
    expect(foodName('own:zorble')).toBe('zorble');
    expect(idsIn(reading('寿司'))).toEqual(['own:寿司']);
    expect(idsIn(reading('qwrt '.repeat(9)))).toEqual([]);
  });

  test('an unknown word changes nothing in the foods around it', () => {
    for (const words of ['latte with Zorble oat milk', 'Milk, Zorble, lactose free', 'curry, zorble, no garlic']) {
      const plain = mealReader()(words);
      expect(reading(words).chips).toEqual(plain.chips);
      expect(idsIn(reading(words)).sort()).toEqual([...idsIn(plain), 'own:zorble'].sort());
    }
  });

  test('what an own food holds stays with it when it becomes a chip, and when that is merged', () => {
    const taught = [correction('own:zorble', 'wheat', true)];
    expect(reading('zorble', taught)).toMatchObject({ chips: ['gluten'], ownChips: [] });
    expect(reading('zorbles', [...taught, chip('z', 'Zorble')])).toMatchObject({ chips: ['gluten'], ownChips: ['z'] });
    const merged = [...taught, chip('z', 'Zorble', { mergedInto: 'y' }), chip('y', 'Yarp')];
    expect(reading('zorble', merged)).toMatchObject({ chips: ['gluten'], ownChips: ['y'] });
  });

  test.each([
    ['omelette', ['Eggs'], []],
    ['pizza', ['Dairy', 'Onion', 'Pizza'], ['gluten', 'lactose']],
    ['curry, no onion', [], ['fodmaps']],
    ['curry', ['Onion'], ['fodmaps']],
    ['lager', [], ['alcohol']],
    ['2 pints of guinness', ['Guinness'], ['alcohol']],
  ])('“%s” holds the own chips %j, and keeps its built-in ones', (words, own, builtIn) => {
    const chips = ['Dairy', 'Eggs', 'Guinness', 'Onion', 'Pizza'].map((label) => chip(label, label));
    const { ownChips, chips: held } = reading(words, chips);
    expect(ownChips.filter((id) => words !== 'omelette' || id === 'Eggs')).toEqual(own);
    expect(held).toEqual(expect.arrayContaining(builtIn));
  });
});

describe('intakes', () => {
  test('a meal switches on each of its chips for that chip’s hours, marked with the meal', () => {
    const latte = meal('08:00', 'latte');
    const slice = sliceOf([latte, food('2026-03-02T09:00', 'sugar', 1)], DAY);
    expect(whole(whole(slice)).consumptions.map(({ chipId, inMeal }) => [chipId, inMeal])).toEqual([
      ['lactose', latte.id],
      ['coffee', latte.id],
      ['sugar', undefined],
    ]);
    expect(['07:59', '13:59', '14:00', '16:00'].map((time) => foodsAt(time, slice))).toEqual([
      [],
      ['coffee', 'lactose'],
      ['lactose'],
      [],
    ]);
  });

  test('a change of hours leaves earlier meals as they were', () => {
    const coffee = withHours(withHours(builtInChip('coffee'), 2, at('10:00')), 3, at('12:00'));
    const meals = ['09:00', '11:00', '12:00'].map((time) => meal(time, 'espresso'));
    expect(whole(sliceOf([coffee, ...meals], DAY)).consumptions.map(({ hours }) => hours)).toEqual([6, 2, 3]);
  });

  test('Stop ends one chip of a meal, and earlier entries keep it', async () => {
    const { diary } = await testDiary([meal('08:00', 'latte')]);
    const slice = () => diary.read((reader) => reader.slice(DAY));
    const { consumptions } = whole(await slice());
    await diary.write((writer) => stopChip(writer, consumptions, 'coffee', at('10:00')));
    expect([foodsAt('09:00', await slice()), foodsAt('10:00', await slice())]).toEqual([
      ['coffee', 'lactose'],
      ['lactose'],
    ]);
    expect((await slice()).consumptions).toEqual([]);
  });

  test('a meal that is logged later explains a tick that has no time', () => {
    const entry = stool('2026-03-02T10:00', 6, { ticked: ['coffee', 'spicy'], ticks: [] });
    const { consumptions } = whole(sliceOf([entry, meal('08:00', 'espresso')], DAY));
    expect(consumptions.map(({ chipId, recalled }) => `${chipId} ${recalled}`)).toEqual(['coffee false', 'spicy true']);
  });

  test('the CSV names a meal’s foods on its row, and on an entry that differs from what was active', () => {
    const records = [meal('08:00', 'latte'), stool('2026-03-02T10:00', 6, { unticked: ['lactose'] })];
    const rows = Buffer.from(finish(exportCsv(records, readerFor(profileOf(records))))).toString();
    const foods = rows.split('\r\n').map((row) => row.split(',')[7]);
    expect(foods.slice(0, 3)).toEqual(['foods', 'lactose|coffee', 'coffee']);
  });
});

test('recent readings are kept without their words, and answer only while they are right', async () => {
  const [latte, old] = [meal('08:00', 'latte'), meal('08:00', 'toast', { at: at('08:00') - 20 * 864e5 })];
  const { diary } = await testDiary([latte, old]);
  const kept = async () => {
    await keepReadings(diary, readerFor, at('12:00'));
    return diary.read((reader) => reader.local(READINGS_KEY));
  };
  const readings = await kept();
  expect(JSON.stringify(readings)).not.toContain('latte');
  expect([latte, old, { ...latte, words: 'tea' }].map(keptReader(readings, profileOf([])))).toEqual([
    { chips: ['lactose', 'coffee'], ownChips: [] },
    undefined,
    undefined,
  ]);
  for (const change of [correction('latte', 'milk', false), chip('m', 'Milk')])
    expect(keptReader(readings, profileOf([change]))(latte)).toBeUndefined();
  await diary.write((writer) => writer.remove([latte.id]));
  expect(await kept()).toBeNull();
});
