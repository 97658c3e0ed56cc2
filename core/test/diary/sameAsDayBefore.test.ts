import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BUILT_IN_CHIPS } from '../../src/diary/records/chip';
import { sameAsDayBefore } from '../../src/diary/edits/repeats';
import { validate } from '../../src/diary/records/types';
import { profileOf, sliceOf } from '../../src/diary/slice';
import { lastDays } from '../../src/time/day';
import { clockText } from '../../src/time/moment';
import { food, moment, newId } from '../support/diary';

beforeEach(() => vi.stubEnv('TZ', 'Europe/London'));
afterEach(() => vi.unstubAllEnvs());

function copies(records, now, { day = now.slice(0, 10), dayStartHour = 0 } = {}) {
  const profile = profileOf(records);
  const slice = sliceOf(records, lastDays(2, day), { ...profile, settings: { ...profile.settings, dayStartHour } });
  return sameAsDayBefore(slice, moment(now).at, newId);
}
const lines = (...input) =>
  copies(...input).map(
    (copy) => `${copy.approximate ? '~' : ''}${clockText(copy).slice(8)} ${copy.chipId ?? copy.words}`,
  );

const MONDAY = [
  food('2026-03-02T08:00', 'coffee'),
  food('2026-03-02T13:00', 'gluten'),
  food('2026-03-02T15:00', 'coffee'),
];

test('only meals whose time has come are repeated, and those long past are marked as guesses', () => {
  expect(lines(MONDAY, '2026-03-03T06:30')).toEqual([]);
  expect(lines(MONDAY, '2026-03-03T07:30')).toEqual(['03T07:30 coffee']);
  expect(lines(MONDAY, '2026-03-03T13:20')).toEqual(['~03T08:00 coffee', '03T13:00 gluten']);
  expect(lines(MONDAY, '2026-03-09T07:00', { day: '2026-03-03' })).toHaveLength(3);
  expect(lines(MONDAY, '2026-03-04T20:00')).toEqual([]);
});

test('what the day has already is not recorded twice, however often it is repeated', () => {
  const afternoon = food('2026-03-03T16:30', 'coffee');
  expect(lines([...MONDAY, afternoon], '2026-03-03T20:00')).toEqual(['~03T08:00 coffee', '~03T13:00 gluten']);

  const morning = copies(MONDAY, '2026-03-03T07:30');
  const evening = copies([...MONDAY, ...morning], '2026-03-03T20:00');
  expect(evening.map(({ chipId }) => chipId)).toEqual(['gluten', 'coffee']);
  expect(lines([...MONDAY, ...morning, ...evening], '2026-03-03T21:00')).toEqual([]);
});

test('typed meals are repeated too, unless the day has them already', () => {
  const meal = (time, words) => validate({ type: 'meal', id: newId(), words, ...moment(time) });
  const meals = [meal('2026-03-02T07:30', 'Porridge'), meal('2026-03-02T12:00', 'Soup')];
  const today = meal('2026-03-03T08:00', 'porridge');
  expect(lines([...MONDAY, ...meals, today], '2026-03-03T11:30')).toEqual(['~03T08:00 coffee', '03T11:30 Soup']);
});

test('a copy takes its chip as it is now, and recalled or deleted foods are left out', () => {
  const chip = (id, change) => ({ ...BUILT_IN_CHIPS.find((builtIn) => builtIn.id === id), ...change });
  const records = [
    chip('coffee', { digestionHours: 3 }),
    chip('sugar', { id: 'eggs', archived: true }),
    food('2026-03-02T08:00', 'coffee', 6, { stoppedAt: moment('2026-03-02T09:00').at }),
    food('2026-03-02T08:00', 'eggs'),
    food('2026-03-02T11:00', 'spicy', 12, { recalled: true }),
  ];
  expect(copies(records, '2026-03-03T20:00')).toMatchObject([{ chipId: 'coffee', hours: 3, stoppedAt: null }]);
});

test('meals keep their clock time when the clocks change, and past midnight in a day that starts at 4', () => {
  expect(copies([food('2026-03-28T08:00', 'coffee')], '2026-03-29T12:00')).toMatchObject([
    moment('2026-03-29T08:00+01:00'),
  ]);
  const nightShift = [food('2026-03-03T02:00', 'coffee')];
  expect(lines(nightShift, '2026-03-04T02:10', { day: '2026-03-03', dayStartHour: 4 })).toEqual(['04T02:00 coffee']);
});
