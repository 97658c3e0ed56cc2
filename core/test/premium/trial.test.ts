import { expect, test } from 'vitest';
import { noteTrialClock, startTrial, TRIAL_KEY, trialAt } from '../../src/premium/trial';
import { DAY_MS } from '../../src/time/moment';
import { stool, testDiary } from '../support/diary';

const TODAY = Date.parse('2026-04-20T12:00Z');
const day = (count) => TODAY + count * DAY_MS;

/** The days left each time that the app is opened, with its clock so many days from today. */
async function daysLeft(diary, readings) {
  const left = [];
  for (const now of readings.map(day)) {
    const before = trialAt(await diary.read((reader) => reader.local(TRIAL_KEY)), now);
    await diary.write((writer) => noteTrialClock(writer, now));
    expect(trialAt(await diary.read((reader) => reader.local(TRIAL_KEY)), now)).toEqual(before);
    left.push(before.status === 'running' ? (before.endsAt - now) / DAY_MS : before.status);
  }
  return left;
}

test.each([
  ['right', 0, [0, 6.5, 7, 400], [7, 0.5, 'over', 'over']],
  ['right, with the app unopened for two months', 0, [60], ['over']],
  ['years ahead, and put right after two days', 1800, [1802, 2, 6, 7], [5, 5, 1, 'over']],
  ['years ahead, and put right too late', 1800, [1808, 8], ['over', 'over']],
  ['a month behind', -30, [-29, 1, 6, 7], [6, 6, 1, 'over']],
  ['at 1970', -20_563, [0, 7], [7, 'over']],
  ['right, and then behind for a while', 0, [2, -20, 2, 7], [5, 5, 5, 'over']],
  ['right, and then ahead for a while', 0, [2, 20, 3, 900, 3, 7], [5, 'over', 4, 4, 4, 'over']],
  ['right, and set back after the end', 0, [8, -50, 9], ['over', 'over', 'over']],
])('the trial lasts seven days when its clock is %s', async (_, start, readings, expected) => {
  const { diary } = await testDiary([stool('2026-04-19T08:00', 4)]);
  await diary.write((writer) => startTrial(writer, day(start)));
  expect(await daysLeft(diary, readings)).toEqual(expected);
});

test('an entry in the far future does not hold the trial open', async () => {
  const { diary } = await testDiary([stool('2031-01-01T08:00', 4)]);
  await diary.write((writer) => startTrial(writer, TODAY));
  expect(await daysLeft(diary, [3, 7])).toEqual([4, 'over']);
});

test.each([
  [-2, [5, 'over']],
  [-400, ['over', 'over']],
  [1800, [7, 'over']],
])('a bare start, as 0.3.1 stored it, %i days from today', async (start, expected) => {
  const { diary } = await testDiary();
  await diary.write((writer) => writer.setLocal(TRIAL_KEY, day(start)));
  expect(await daysLeft(diary, [0, 7])).toEqual(expected);
});

test('neither starting again nor Delete all renews the trial', async () => {
  const { diary } = await testDiary();
  expect(await daysLeft(diary, [0])).toEqual(['unused']);
  await diary.write((writer) => startTrial(writer, TODAY));
  await diary.write((writer) => writer.wipe());
  await diary.write((writer) => startTrial(writer, day(9)));
  expect(await daysLeft(diary, [9])).toEqual(['over']);
});
