import { expect, test } from 'vitest';
import { startTrial, TRIAL_KEY, trialAt } from '../../src/premium/trial';
import { DAY_MS } from '../../src/time/moment';
import { testDiary } from '../support/diary';

test('the trial runs for exactly seven days from its start', () => {
  expect(trialAt(null, 0)).toEqual({ status: 'unused' });
  expect(trialAt(1000, 999 + 7 * DAY_MS)).toEqual({ status: 'running', endsAt: 1000 + 7 * DAY_MS });
  expect(trialAt(1000, 1000 + 7 * DAY_MS)).toEqual({ status: 'over' });
});

test('neither starting again nor Delete all renews the trial', async () => {
  const { diary } = await testDiary();
  await diary.write((writer) => startTrial(writer, 1000));
  await diary.write((writer) => writer.wipe());
  await diary.write((writer) => startTrial(writer, 9 * DAY_MS));
  expect(await diary.read((reader) => reader.local(TRIAL_KEY))).toBe(1000);
});
