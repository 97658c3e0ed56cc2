import { paceSync } from '@/features/sync/pace';
import { closeSheet, openSheet } from '@/state/sheets';

beforeEach(() => jest.useFakeTimers());
afterEach(closeSheet);

/** A sync whose every step takes 20 ms. */
function startSync(steps) {
  const run = { shown: [], isOver: false };
  const pause = paceSync((progress) => run.shown.push(progress));
  void (async () => {
    for (let step = 0; step < steps; step++) {
      await new Promise((resume) => setTimeout(resume, 20));
      await pause(step / steps);
    }
    run.isOver = true;
  })();
  return run;
}

test('a short sync shows no progress, and does not wait for a sheet', async () => {
  openSheet({ name: 'food' });
  const run = startSync(10);
  await jest.advanceTimersByTimeAsync(1000);
  expect(run).toEqual({ shown: [], isOver: true });
});

test.each([
  ['it is closed', closeSheet],
  ['it has been left open for long', () => jest.advanceTimersByTimeAsync(30_000)],
])('a long sync waits under a sheet until %s, and shows its progress', async (_, goOn) => {
  openSheet({ name: 'food' });
  const run = startSync(100);
  await jest.advanceTimersByTimeAsync(5000);
  expect(run.isOver).toBe(false);
  await goOn();
  await jest.advanceTimersByTimeAsync(5000);
  expect(run.isOver).toBe(true);
  expect(run.shown.at(-1)).toBeGreaterThan(0.8);
});

test('a sync that waited lets the sheet close before its next step', async () => {
  openSheet({ name: 'food' });
  const pause = paceSync(() => undefined);
  let steps = 0;
  void (async () => {
    for (; steps < 100; steps++) await pause(0);
  })();
  await jest.advanceTimersByTimeAsync(1000);
  const waitingAt = steps;
  closeSheet();
  // Everything that runs in the task of the closing, which no timer does.
  for (let turn = 0; turn < 100; turn++) await Promise.resolve();
  expect(steps).toBe(waitingAt);
  await jest.advanceTimersByTimeAsync(1000);
  expect(steps).toBe(100);
});

test('a sheet that opens during a pause stops the very next step', async () => {
  const pause = paceSync(() => undefined);
  for (let step = 0; step < 100; step++) await pause(0);
  jest.advanceTimersByTime(20);
  const nextStep = jest.fn();
  void pause(0).then(nextStep);
  openSheet({ name: 'food' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(nextStep).not.toHaveBeenCalled();
  closeSheet();
  await jest.advanceTimersByTimeAsync(1000);
  expect(nextStep).toHaveBeenCalled();
});
