import { expect, test } from 'vitest';
import { daysToConfirm, emptyDaysRange, markEmpty } from '../../src/diary/edits/emptyDays';
import { sliceOf } from '../../src/diary/slice';
import { checkIn, food, stool, testDiary } from '../support/diary';

const RANGE = emptyDaysRange('2026-06-20');
const asked = (records, declined = null) => daysToConfirm(sliceOf(records, RANGE), declined).map((day) => day.slice(8));
const went = (date) => stool(`2026-06-${date}T08:00`, 4);

test('asks of the last three days that have no stool and no word on it, and never of today', () => {
  expect(asked([went(14)])).toEqual(['17', '18', '19']);
  expect(
    asked([went(14), went(17), checkIn('2026-06-18', { noStool: true }), food('2026-06-19T08:00', 'coffee')]),
  ).toEqual(['19']);
});

test('does not ask of days before the diary began, after a week away, or twice', () => {
  expect(asked([went(18)])).toEqual(['19']);
  expect(asked([went(20)])).toEqual([]);
  expect(asked([went(12)])).toEqual([]);
  expect(asked([went(14)], '2026-06-18')).toEqual(['19']);
});

test('confirming keeps the rest of a check-in, and undoing leaves the diary as it was', async () => {
  const painful = checkIn('2026-06-18', { pain: 4 });
  const { diary } = await testDiary([painful]);
  async function mark(noStool) {
    await diary.write((writer) => markEmpty(writer, ['2026-06-18', '2026-06-19'], noStool));
    return (await diary.read((reader) => reader.slice(RANGE))).checkIns;
  }
  expect(await mark(true)).toMatchObject([
    { noStool: true, pain: 4 },
    { noStool: true, pain: null },
  ]);
  expect(await mark(false)).toMatchObject([painful]);
});
