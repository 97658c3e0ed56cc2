import { expect, test } from 'vitest';
import { seededRandom } from '../../src/random';
import { smallFiles } from '../../src/sync/ledger';
import { openDatabase } from '../support/database';
import { stool } from '../support/diary';
import { contentsOf, deviceOn } from './support/device';
import { faultsFor } from './support/faults';
import { memoryCloud } from './support/memoryCloud';

const entries = (count, name = 'entry') =>
  Array.from({ length: count }, (_, index) => stool('2026-03-02T08:00', 4, { id: `${name}-${index}` }));

async function cloudWith(records) {
  const cloud = memoryCloud();
  await (await deviceOn(cloud, { records })).sync();
  return cloud;
}

/** Calls `act` once, when the device has merged its first entries. */
function onFirstMerge({ diary }, act) {
  return new Promise((resolve) => {
    const stop = diary.subscribe(({ records }) => records && (stop(), resolve(act())));
  });
}

test('a save does not wait for a whole file to be merged', async () => {
  const device = await deviceOn(await cloudWith(entries(400)));
  const heldAtSave = onFirstMerge(
    device,
    async () => (await Promise.all([device.put(...entries(1, 'own')), device.ids()]))[1],
  );
  await device.sync();
  expect((await heldAtSave).length).toBeLessThan(400);
  expect(await device.ids()).toHaveLength(401);
});

async function crashedInMidFile(cloud) {
  const faults = faultsFor(seededRandom(1));
  const device = await deviceOn(cloud, { database: faults.database(openDatabase()) });
  void onFirstMerge(device, () => (faults.fuse = 3));
  await expect(device.sync()).rejects.toThrow();
  faults.fuse = Infinity;
  expect((await device.ids()).length).toBeLessThan(400);
  return device;
}

test('after a crash in the middle of a file, the next sync merges the rest and uploads nothing', async () => {
  const cloud = await cloudWith(entries(400));
  const device = await crashedInMidFile(cloud);
  await device.sync();
  expect(await device.ids()).toHaveLength(400);
  expect(contentsOf(cloud)).toHaveLength(400);
});

test('a half-merged file is not rewritten, which would drop its other half', async () => {
  const cloud = await cloudWith(entries(400));
  const device = await crashedInMidFile(cloud);
  await device.remove((await device.ids())[0]);
  const [ref] = [...cloud.files].find(([, { bytes }]) => bytes.length > 1024);
  device.link.cloud = { ...cloud, read: async (wanted) => (await cloud.read(wanted)).slice(wanted === ref ? 1 : 0) };
  await device.sync();
  expect(contentsOf(cloud).filter(({ body }) => body)).toHaveLength(400);
});

test('a full file that compresses well is not joined again and again', async () => {
  const cloud = memoryCloud();
  const device = await deviceOn(cloud, { records: entries(400) });
  await device.sync();
  expect(cloud.uploaded).toBeLessThan(12 * 1024);
  expect(await device.diary.read(({ database }) => smallFiles(database))).toEqual([]);
});

test('progress runs once from start to end, over downloads and uploads', async () => {
  const shares = [];
  const pause = (share) => void shares.push(share);
  await (await deviceOn(await cloudWith(entries(1000)), { records: entries(1000, 'own'), pause })).sync();
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(new Set(shares.map((share) => Math.round(share * 5))).size).toBeGreaterThan(4);
  expect(shares.at(-1)).toBeCloseTo(1);
});
