import { expect, test } from 'vitest';
import { BUILT_IN_CHIPS, offeredChips, withBuiltIns } from '../../src/diary/records/chip';
import { labelProblem, moveChip, newChip } from '../../src/diary/edits/chips';
import { validate } from '../../src/diary/records/types';
import { sliceOf } from '../../src/diary/slice';
import { food, stool } from '../support/diary';

const chip = (id, fields) => validate({ type: 'chip', id, label: id, ...fields });
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

test('a name is needed, has at most 24 characters, and differs from the others in more than case', () => {
  const problems = [' ', 'x'.repeat(24), 'x'.repeat(25), ' fodmaps '].map((label) =>
    labelProblem(BUILT_IN_CHIPS, label),
  );
  expect(problems).toEqual(['empty', null, 'tooLong', 'taken']);
});

test.each([0, 73, 1.5])('%d digestion hours are refused', (digestionHours) => {
  expect(() => chip('eggs', { digestionHours })).toThrow(/digestionHours/);
});

test('a deleted chip returns with its history when its name is used again', () => {
  expect(newChip([chip('eggs', { archived: true })], 'new', 'Eggs', 8)).toMatchObject({ id: 'eggs', archived: false });
});

test('a chip moves one place, also among chips that share a sort order', () => {
  const stored = [chip('a'), chip('b'), chip('c')];
  const moved = withBuiltIns([...stored, ...moveChip(withBuiltIns(stored), 'c', -1)]);
  expect(moved.slice(-4).map(({ id }) => id)).toEqual(['sugar', 'a', 'c', 'b']);
});

test('a merged chip gives its history to the chip that it joined', () => {
  const chips = [chip('latte', { mergedInto: 'milk' }), chip('milk', { mergedInto: 'lactose' })];
  const slice = sliceOf(
    [...chips, food('2026-03-02T08:00', 'latte'), stool('2026-03-03T09:00', 4, { ticked: ['milk'] })],
    MARCH,
  );
  expect([slice.consumptions[0].chipId, ...slice.events[0].ticked]).toEqual(['lactose', 'lactose']);
});

test('two chips merged into each other on two devices leave one', () => {
  const slice = sliceOf(
    [chip('a', { mergedInto: 'b' }), chip('b', { mergedInto: 'a' }), food('2026-03-02T08:00', 'b')],
    MARCH,
  );
  expect(offeredChips(slice.chips).slice(8)).toMatchObject([{ id: 'a' }]);
  expect(slice.consumptions[0].chipId).toBe('a');
});
