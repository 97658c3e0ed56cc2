import { expect, test } from 'vitest';
import { BUILT_IN_CHIPS, chipName, offeredChips, withBuiltIns } from '../../src/diary/records/chip';
import { labelProblem, mergedChips, moveChip, newChip, separateChip } from '../../src/diary/edits/chips';
import { validate } from '../../src/diary/records/types';
import { upgraded } from '../../src/diary/records/upgrade';
import { amend } from '../../src/diary/edits/amend';
import { profileOf, sliceOf } from '../../src/diary/slice';
import { exportCsv } from '../../src/files/export/csv';
import { finish } from '../../src/job';
import { ENGLISH, inVoice } from '../../src/text/i18n';
import { food, stool, testDiary } from '../support/diary';

const chip = (id, fields) => validate({ type: 'chip', id, label: id, ...fields });
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

test('a name is needed, has at most 24 characters, and differs from the others in more than case or spacing', () => {
  const problems = [' ', 'x'.repeat(24), 'x'.repeat(25), ' fod maps '].map((label) =>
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

test('twins are merged and separated as one, and not under a name that has been taken since', async () => {
  const twins = [chip('a', { label: 'Milk' }), chip('b', { label: 'milk' })];
  const { diary } = await testDiary([...twins, food('2026-03-02T08:00', 'a'), food('2026-03-02T09:00', 'b')]);
  const read = () => diary.read((reader) => reader.slice(MARCH));
  await diary.write((writer) => amend(writer, twins[0], { ...twins[0], mergedInto: 'lactose' }));
  await diary.write((writer) => writer.put([chip('c', { label: 'MILK' })]));

  const { chips } = await read();
  const [merged, ...others] = mergedChips(chips);
  expect([others, labelProblem(chips, 'Milk', merged.id)]).toEqual([[], 'taken']);
  await diary.write((writer) => separateChip(writer, merged, 'Cow milk'));
  const after = await read();
  expect(offeredChips(after.chips).slice(8).map(chipName)).toEqual(['Cow milk', 'MILK']);
  expect(after.consumptions.map(({ chipId }) => chipId)).toEqual(['a', 'a']);
});

test('a built-in chip is shown in the user’s language, and is stored, twinned and exported in English', () => {
  inVoice({ ...ENGLISH, messages: { 'food.coffee': 'Kaffee' } }, () => {
    const coffee = BUILT_IN_CHIPS.find(({ id }) => id === 'coffee');
    expect(chipName(coffee)).toBe('Kaffee');
    expect(['kaffee', 'coffee'].map((label) => labelProblem(BUILT_IN_CHIPS, label))).toEqual(['taken', 'taken']);
    expect(profileOf([chip('a', { label: 'Coffee' }), chip('b', { label: 'Kaffee' })]).twins).toEqual({ a: 'coffee' });
    expect(upgraded({ ...coffee, label: 'coffee' })).toEqual(coffee);
    const csv = Buffer.from(finish(exportCsv([coffee, food('2026-03-02T08:00', 'coffee')]))).toString();
    expect(csv).not.toContain('Kaffee');
  });
});
