import { describe, expect, test } from 'vitest';
import { beforeRange, isBad, whatCameBefore } from '../../src/diary/before';
import { habitsOf, usualFoods } from '../../src/diary/habits';
import { nextStep } from '../../src/diary/nextStep';
import { settingsFrom } from '../../src/diary/records/settings';
import { validate } from '../../src/diary/records/types';
import { sliceOf } from '../../src/diary/slice';
import { search } from '../../src/diary/store/search';
import { logOn, stretchesOf, timeBetween } from '../../src/diary/timeline';
import { checkIn, food, gas, moment, newId, stool, symptom, testDiary } from '../support/diary';

const meal = (time, words, fields) => validate({ type: 'meal', id: newId(), ...moment(time), words, ...fields });
const DAY = '2026-03-10';
const today = (records) => logOn(sliceOf(records, { from: DAY, to: DAY }), DAY);

test('a day is told as sittings, each with what followed it, and an entry with no time follows none', () => {
  const early = stool(`${DAY}T06:00`, 4);
  const [toast, coffee] = [meal(`${DAY}T08:00`, 'toast'), food(`${DAY}T08:20`, 'coffee')];
  const cramp = symptom(`${DAY}T09:30`, 'pain', 6);
  const [snack, lunch] = [food(`${DAY}T11:00`, 'sugar'), meal(`${DAY}T12:00`, 'soup', { approximate: true })];
  const [untimed, wind] = [stool(`${DAY}T12:30`, 6, { untimed: true }), gas(`${DAY}T14:00`, 1)];
  expect(stretchesOf(today([early, toast, coffee, cramp, snack, lunch, untimed, wind]).timed)).toEqual([
    { eaten: [], after: [early] },
    { eaten: [toast, coffee], after: [cramp] },
    { eaten: [snack], after: [] },
    { eaten: [lunch], after: [wind] },
    { eaten: [], after: [untimed] },
  ]);
  expect([timeBetween(toast, cramp), timeBetween(lunch, wind), timeBetween(snack, untimed)]).toEqual([
    90 * 60_000,
    null,
    null,
  ]);
});

describe('what came before', () => {
  const before = (entry, records) => whatCameBefore(entry, sliceOf([entry, ...records], beforeRange(entry, 0)));
  const time = `${DAY}T09:00`;

  test('is offered for what was seen to be bad', () => {
    const bad = [stool(time, 2), stool(time, 5), stool(time, 4, { blood: 'streaks' }), gas(time, 3)];
    const fine = [stool(time, 3), stool(time, 7, { assumed: true }), gas(time, 2), food(time, 'coffee')];
    expect([...fine, ...bad].filter(isBad)).toEqual(bad);
  });

  test('holds 36 hours of food, two nights and the highest stress, and nothing later', () => {
    const [first, ...dinner] = [
      food('2026-03-08T21:00', 'alcohol'),
      food('2026-03-09T19:00', 'spicy'),
      meal('2026-03-09T19:00', 'curry'),
    ];
    const outside = [
      food('2026-03-08T20:59', 'gluten', 72),
      food(`${DAY}T09:01`, 'coffee'),
      gas(`${DAY}T10:00`, 1, { stress: 4 }),
      checkIn('2026-03-08', { sleep: 'fair' }),
    ];
    const nights = [checkIn('2026-03-09', { sleep: 'good' }), checkIn(DAY, { sleep: 'poor' })];
    const stressed = gas('2026-03-09T10:00', 1, { stress: 3 });
    expect(before(stool(time, 6, { stress: 1 }), [first, ...dinner, stressed, ...nights, ...outside])).toEqual({
      intakes: [dinner, [first]],
      nights: [
        { day: DAY, sleep: 'poor' },
        { day: '2026-03-09', sleep: 'good' },
      ],
      stress: 3,
    });
  });

  test('an entry with no time gets its whole day and the one before, and unlogged stress is not none', () => {
    const eaten = [food(`${DAY}T22:00`, 'sugar'), food('2026-03-09T01:00', 'fried')];
    const entry = stool(time, 6, { untimed: true });
    expect(before(entry, [...eaten, food('2026-03-08T23:00', 'spicy')])).toEqual({
      intakes: eaten.map((intake) => [intake]),
      nights: [],
      stress: null,
    });
  });
});

test('Home offers a look back soon after a bad entry, food when none is logged, and otherwise nothing', () => {
  const cramp = symptom(`${DAY}T08:00`, 'pain', 6);
  const at = (time, ...records) => nextStep(today(records), moment(`${DAY}T${time}`));
  expect(at('07:00')).toBeNull();
  expect(at('10:30', cramp)).toEqual({ step: 'lookBack', entry: cramp });
  expect(at('11:30', cramp)).toEqual({ step: 'addFood' });
  expect(at('11:30', cramp, meal(`${DAY}T07:00`, 'toast'))).toBeNull();
});

describe('the log sheet', () => {
  const habits = (events, settings) =>
    habitsOf(events, { ...settingsFrom([]), ...settings }, moment(`${DAY}T12:00`).at);

  test('offers nothing more to a newcomer, unless their answers call for it', () => {
    expect(habits([])).toEqual({ flags: [], asksBlood: false, last: null, flareBlood: null });
    expect(habits([], { troubles: ['constipation'] }).flags).toEqual(['straining', 'incomplete']);
    expect(habits([], { diagnoses: ['colitis'] })).toMatchObject({ asksBlood: true, flareBlood: 'ungraded' });
  });

  test('repeats the last stool that was seen, without its night or accident', () => {
    const flare = stool(`${DAY}T03:00`, 7, { blood: 'obvious', urgency: true, night: true, accident: true });
    const others = [stool(`${DAY}T08:00`, 4, { assumed: true }), gas(`${DAY}T09:00`, 1), stool(`${DAY}T13:00`, 3)];
    expect(habits([flare, ...others])).toMatchObject({
      flags: ['black', 'night', 'accident'],
      last: { bristol: 7, blood: 'obvious', urgency: true, night: false, accident: false },
      flareBlood: 'obvious',
    });
    expect(habits([{ ...flare, ...moment('2026-03-06T03:00') }])).toMatchObject({ asksBlood: true, flareBlood: null });
  });

  test('knows the usual foods only after a dozen intakes', () => {
    const ids = 'a b b c c c d d e e e e'.split(' ');
    const eaten = ids.map((id) => food(`${DAY}T08:00`, id));
    expect([usualFoods(eaten.slice(1)), usualFoods(eaten)]).toEqual([null, ['e', 'c', 'b', 'd']]);
  });
});

describe('search', () => {
  const records = {
    crepes: meal('2017-05-01T12:00', 'CRÊPES mit Käse'),
    pizza: meal('2026-03-01T19:00', 'Pizza, 100% rye [thin]'),
    note: stool('2026-03-02T08:00', 6, { note: 'after the pizza', ticked: ['lactose'] }),
    day: checkIn('2026-03-02', { note: 'Пицца, pizza again' }),
    milk: food('2026-03-03T08:00', 'lactose'),
    chip: validate({ type: 'chip', id: 'own', label: 'Kefir', mergedInto: 'lactose' }),
    kefir: food('2026-03-04T08:00', 'own'),
    bloat: symptom('2026-03-05T08:00', 'bloating', 5),
  };
  const nameOf = ({ id }) => Object.keys(records).find((name) => records[name].id === id);
  async function find(text, most = 20) {
    const { diary } = await testDiary(Object.values(records));
    const { days, hasMore } = await diary.read((reader) => search(reader, text, most));
    return [...days.map(({ found }) => found.map(nameOf).join()), ...(hasMore ? ['more'] : [])];
  }

  test.each([
    ['pizza', ['note,day', 'pizza']],
    ['  RYE   piz ', ['pizza']],
    ['crepes KASE', ['crepes']],
    ['ka\u0308se', ['crepes']],
    ['пицца', ['day']],
    ['lactose', ['kefir', 'milk', 'note']],
    ['kefir', ['kefir']],
    ['bloat', ['bloat']],
    ['100% [thin', ['pizza']],
    ["*?' --", []],
    ['note', []],
  ])('%j finds %j', async (text, days) => expect(await find(text)).toEqual(days));

  test('gives the latest, and says when there are more', async () => {
    expect(await find('lactose', 2)).toEqual(['kefir', 'milk', 'more']);
  });
});
