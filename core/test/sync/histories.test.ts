import fc from 'fast-check';
import { expect, test } from 'vitest';
import { histories, live } from './support/history';

test('three devices converge through any faults, lose nothing that the user did not delete, and revive nothing', async () => {
  const met = new Set();
  await fc.assert(
    fc.asyncProperty(histories, async (history) => (await live(history)).forEach((event) => met.add(event))),
    { seed: 6, numRuns: 100 },
  );
  expect([...met]).toEqual(
    expect.arrayContaining([
      ...['crash', 'lost reply', 'duplicate', 'torn upload', 'late listing', 'expired token'],
      ...['clock', 'away', 'burst', 'restore', 'deleteAll', 'keep', 'delete'],
      ...['import', 'undo', 'turnOff', 'editField', 'editNote', 'checkIn'],
    ]),
  );
});
