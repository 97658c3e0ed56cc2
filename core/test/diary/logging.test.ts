import { expect, test } from 'vitest';
import { dominantType } from '../../src/diary/bristol';
import { activeChips, foodsOf } from '../../src/diary/foods';
import { logEvent, problemsWith, stressEarlierThatDay } from '../../src/diary/edits/logEvent';
import { retimed, stopChip } from '../../src/diary/edits/intakes';
import { usualCombinations } from '../../src/diary/edits/repeats';
import { food, gas, moment, stool, testDiary } from '../support/diary';

const at = (time) => moment(time).at;
const read = (diary) => diary.read((reader) => reader.slice({ from: '2026-03-01', to: '2026-03-31' }));
const log = (diary, ...input) => diary.write((writer) => logEvent(writer, ...input));

test('a day takes its most frequent type, and a tie goes to the latest', () => {
  const dominant = (...types) => dominantType(types.map((type) => stool('2026-03-02T08:00', type)));
  expect([dominant(4, 4, 6), dominant(4, 6), dominant(6, 4, 4, 6), dominant(6, 4, 6, 4, 2), dominant()]).toEqual([
    4,
    6,
    6,
    4,
    null,
  ]);
});

test('digestion runs on elapsed time across both clock changes', () => {
  const spring = [food('2026-03-29T00:30', 'coffee', 6)];
  expect(['07:29', '07:30'].map((time) => activeChips(spring, at(`2026-03-29T${time}+01:00`)).size)).toEqual([1, 0]);
  const autumn = [food('2026-10-25T00:30+01:00', 'coffee', 6)];
  expect(['05:29', '05:30'].map((time) => activeChips(autumn, at(`2026-10-25T${time}`)).size)).toEqual([1, 0]);
});

test('having a food again extends it, and stopping it leaves earlier events alone', async () => {
  const twice = [food('2026-03-02T08:00', 'coffee', 6), food('2026-03-02T11:00', 'coffee', 6)];
  expect(activeChips(twice, at('2026-03-02T12:00')).get('coffee')).toBe(at('2026-03-02T17:00'));
  const { diary } = await testDiary(twice);
  await diary.write((writer) => stopChip(writer, twice, 'coffee', at('2026-03-02T12:00')));
  const stopped = (await read(diary)).consumptions;
  expect(['11:30', '12:30'].map((time) => foodsOf(stool(`2026-03-02T${time}`, 4), stopped))).toEqual([['coffee'], []]);
});

test('a stopped food stays off when its time is corrected', () => {
  const stopped = food('2026-03-02T08:00', 'gluten', 24, { stoppedAt: at('2026-03-02T10:00') });
  const now = at('2026-03-02T12:00');
  const activeAt = (eaten) =>
    ['09:30', '11:30', '12:00'].filter(
      (time) =>
        activeChips([retimed({ ...stopped, ...moment(`2026-03-02T${eaten}`) }, now)], at(`2026-03-02T${time}`)).size,
    );
  expect([activeAt('07:00'), activeAt('11:00')]).toEqual([['09:30'], ['11:30']]);
});

test('unticking affects one event, and food logged later counts for events before it was logged', () => {
  const breakfast = [food('2026-03-02T07:00', 'lactose')];
  expect(foodsOf(stool('2026-03-02T08:00', 4, { unticked: ['lactose'] }), breakfast)).toEqual([]);
  expect(foodsOf(stool('2026-03-02T09:00', 4), breakfast)).toEqual(['lactose']);
});

test('the sheet needs a type, and a note of at most 500 characters', () => {
  const fine = stool('2026-03-02T09:05', 4, { note: 'x'.repeat(500) });
  expect(problemsWith(fine)).toEqual([]);
  expect(problemsWith({ ...fine, bristol: null, note: 'x'.repeat(501) })).toEqual(['noType', 'longNote']);
});

test('an imported entry that breaks those rules can still be edited', () => {
  const imported = stool('2026-03-03T09:00', null, { note: 'x'.repeat(900) });
  expect(problemsWith({ ...imported, pain: true }, imported)).toEqual([]);
});

test.each([{ bristol: 0 }, { bristol: 8 }, { bristol: 3.5 }, { stress: 5 }, { gasIntensity: 4 }, { kind: 'gas' }])(
  '%o is refused',
  (fields) => {
    expect(() => stool('2026-03-02T09:00', 4, fields)).toThrow(/bristol|stress|gasIntensity/);
  },
);

test('stress is carried forward within a day only', () => {
  const events = [
    stool('2026-03-02T08:00', 4, { stress: 3 }),
    gas('2026-03-02T10:00', 1),
    gas('2026-03-02T20:00', 1, { stress: 0 }),
  ];
  const levels = ['02T07:00', '02T12:00', '02T21:00', '03T07:00'].map((time) =>
    stressEarlierThatDay(events, moment(`2026-03-${time}`), 0),
  );
  expect(levels).toEqual([null, 3, 0, null]);
});

test('combinations are foods logged together, the most frequent first', () => {
  const meal = (time, ...chipIds) => chipIds.map((chipId) => food(`2026-03-${time}`, chipId));
  const meals = [
    meal('01T08:00', 'a', 'b'),
    meal('02T08:00', 'b', 'a', 'gone'),
    meal('02T12:00', 'c'),
    meal('02T19:00', 'a', 'c'),
  ];
  expect(usualCombinations(meals.flat(), new Set('abc'))).toEqual([
    ['b', 'a'],
    ['a', 'c'],
  ]);
});

test('an edit keeps what a sync changed in the entry while the sheet was open', async () => {
  const seen = stool('2026-03-02T09:00', 6);
  const { diary } = await testDiary([{ ...seen, note: 'from the tablet' }]);
  await log(diary, { ...seen, bristol: 5 }, seen);
  expect((await read(diary)).events).toMatchObject([{ bristol: 5, note: 'from the tablet' }]);
});

test('correcting a quick log’s type makes it the last-used one', async () => {
  const seen = stool('2026-03-02T09:00', 4, { assumed: true });
  const { diary } = await testDiary([seen]);
  await log(diary, { ...seen, bristol: 6, assumed: false }, seen);
  expect((await read(diary)).settings.lastBristol).toBe(6);
});
