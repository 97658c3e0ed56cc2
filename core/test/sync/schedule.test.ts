import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SyncError } from '../../src/sync/cloud';
import { createSchedule } from '../../src/sync/schedule';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** `starts` holds the second at which each run began. */
function scheduled(run) {
  const starts = [];
  const later = (work, ms) => clearTimeout.bind(null, setTimeout(work, ms));
  const note = () => run(starts.push(Math.round(Date.now() / 1000)));
  return { starts, ...createSchedule(note, { now: Date.now, later, random: () => 0 }) };
}

test('a burst of edits makes one sync, and an edit during a sync makes another after it', async () => {
  const { starts, edited } = scheduled(() => new Promise((done) => setTimeout(done, 10_000)));
  edited();
  edited();
  await pass(5);
  edited();
  await pass(60);
  expect(starts).toEqual([1, 12]);
});

test('retries come ever more rarely whatever is logged, and at once on coming to the front', async () => {
  const { starts, soon, edited } = scheduled(() => Promise.reject(new SyncError('unreachable')));
  soon();
  await pass(40);
  edited();
  await pass(40);
  soon();
  await pass(1);
  expect(starts).toEqual([0, 5, 15, 35, 75, 80]);
});

test('a cloud that asks for time gets it', async () => {
  const { starts, soon } = scheduled(async (count) => count === 1 && Promise.reject(new SyncError('busy', 60_000)));
  soon();
  await pass(1);
  soon();
  await pass(100);
  expect(starts).toEqual([0, 60]);
});

test('it looks for changes every five minutes, until it is stopped', async () => {
  const { starts, soon, stop } = scheduled(async () => undefined);
  soon();
  await pass(301);
  stop();
  await pass(1000);
  expect(starts).toEqual([0, 300]);
});
