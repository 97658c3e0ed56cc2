// Three devices live through a random history. The test and bench/sync/histories.ts both run it.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import sqlite from 'node-sqlite3-wasm';
import { restore } from '../../../src/files/backup/restore';
import { seededRandom } from '../../../src/random';
import { SyncError } from '../../../src/sync/cloud';
import { decide } from '../../../src/sync/generation';
import { readSyncState } from '../../../src/sync/state';
import { deleteAll } from '../../../src/sync/wipe';
import { DAY_MS, HOUR_MS } from '../../../src/time/moment';
import { stool } from '../../support/diary';
import { contentsOf, deviceOn } from './device';
import { Crash, faultsFor } from './faults';
import { memoryCloud } from './memoryCloud';

const WEIGHTS = { edit: 50, remove: 25, sync: 40, together: 25, clock: 8, away: 3, backUp: 5, restore: 5, burst: 1 };

const step = fc.record({
  action: fc.oneof(...Object.entries(WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight }))),
  device: fc.nat(2),
  entry: fc.nat(5),
});

export const histories = fc.record({
  seed: fc.noBias(fc.nat()),
  feed: fc.boolean(),
  steps: fc.array(step, { minLength: 15, maxLength: 45, size: 'max' }),
  /** The step before which the first device taps Delete all. Most histories end sooner. */
  deleteAllAt: fc.noBias(fc.nat(120)),
});

/** Preparing statements is most of a history's time, so each is prepared once. */
function quickDatabase() {
  const connection = new sqlite.Database(':memory:');
  const statements = new Map();
  const all = (sql, params) =>
    (statements.get(sql) ?? statements.set(sql, connection.prepare(sql)).get(sql)).all(params);
  return {
    exec: (sql) => connection.exec(sql),
    run: all,
    all,
    close() {
      statements.forEach((statement) => statement.finalize());
      connection.close();
    },
  };
}

/** The rule for conflicts, written apart from the product's. */
const rank = ({ updatedAt, body }) => `${String(updatedAt).padStart(16, '0')}${body ?? '\uffff'}`;

function winners(versions) {
  const best = new Map();
  for (const version of versions)
    if (!best.has(version.id) || rank(version) > rank(best.get(version.id))) best.set(version.id, version);
  return [...best.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

const survive = (work) => work.catch((error) => assert(error instanceof Crash || error instanceof SyncError, error));

/** Throws where a guarantee is broken. Gives the names of what happened in it. */
export async function live({ seed, feed, steps, deleteAllAt }) {
  const random = seededRandom(seed);
  const randomBytes = (count) => Uint8Array.from({ length: count }, () => random.between(0, 256));
  const cloud = memoryCloud({ feed });
  const databases = Array.from({ length: 4 }, quickDatabase);
  const met = new Set();
  const devices = [];
  let written = [];
  let acknowledged = [];
  let deleted = false;
  let backup = [];
  let notes = 0;

  /** Checked after every single deletion, since a device would soon make good a loss and hide it. */
  function checkNothingLost() {
    const found = new Map(winners(contentsOf(cloud)).map((version) => [version.id, rank(version)]));
    for (const version of acknowledged) assert(found.get(version.id) >= rank(version), `lost ${version.id}`);
  }
  const watched = { ...cloud, delete: (refs) => cloud.delete(refs).then(checkNothingLost) };

  /** Notes the versions that `work` wrote, unless Delete all has doomed them already. */
  async function write(device, ids, work) {
    const versions = await device.diary.write(async (writer) => {
      const before = await writer.versions(ids);
      await work(writer);
      const state = await readSyncState(writer);
      const counts = ({ id }) =>
        !deleted || device === devices[0] || (state.generation && !state.undecided.includes(id));
      const changed = [...(await writer.versions(ids)).values()].filter(
        (version) => !before.has(version.id) || rank(version) !== rank(before.get(version.id)),
      );
      for (const version of changed) assert(rank(version) > rank(before.get(version.id) ?? { updatedAt: 0 }));
      return changed.filter(counts);
    });
    written.push(...versions);
    device.unsent.push(...versions);
  }

  const edit = (device, id) =>
    write(device, [id], (writer) => writer.put([stool('2026-03-02T08:00', 4, { id, note: `note ${++notes}` })]));

  async function sync(device) {
    if (device.awayFor > 0) return;
    const before = await device.state();
    const sending = [...device.unsent];
    await device.sync();
    const after = await device.state();
    if (before?.mode === 'on' && !after.undecided.length) acknowledged = winners([...acknowledged, ...sending]);
  }

  async function syncBadly(group, meanwhile = async () => undefined) {
    for (const { faults } of group)
      Object.assign(faults, {
        rate: random.pick([0, 0.1]),
        fuse: random.chance(0.25) ? random.between(0, 90) : Infinity,
      });
    await Promise.all([...group.map(sync), meanwhile()].map(survive));
    for (const device of group) {
      Object.assign(device.faults, { rate: 0, fuse: Infinity });
      await carryOn(device);
    }
  }

  /** What the user does next: confirms a deletion, or turns sync on again after one. */
  async function carryOn(device) {
    await decide(device.diary, 'delete');
    if (await device.state()) return;
    cloud.catchUp();
    await device.connect();
  }

  const actions = {
    edit,
    remove: (device, id) => write(device, [id], (writer) => writer.remove([id])),
    sync: (device) => syncBadly([device]),
    together: (device, id) => syncBadly(devices, () => edit(device, id)),
    clock: ({ clock }) => void (clock.now += random.pick([-400 * DAY_MS, -HOUR_MS, HOUR_MS, 400 * DAY_MS])),
    away(device) {
      device.awayFor = 12;
      for (const { clock } of devices) clock.now += 90 * DAY_MS;
    },
    backUp: async (device) => void (backup = await device.versions()),
    restore: (device) =>
      write(
        device,
        backup.map(({ id }) => id),
        (writer) =>
          restore({ ...device.diary, read: (work) => work(writer), write: (work) => work(writer) }, backup, {
            bringBackDeleted: true,
            now: device.clock.now,
          }),
      ),
    /** Enough small files for all three to compact them at once. */
    async burst(device) {
      for (let count = 0; count < 31; count++) {
        await edit(device, `burst-${count}`);
        await survive(sync(device));
      }
      await syncBadly(devices);
    },
  };

  try {
    for (const [number, database] of databases.slice(0, 3).entries()) {
      const faults = faultsFor(random);
      const device = await deviceOn(faults.cloud(watched), { database: faults.database(database), randomBytes });
      devices.push(Object.assign(device, { faults: Object.assign(faults, { met }), unsent: [], awayFor: 0 }));
      await edit(device, `entry-${number}`);
      await sync(device);
    }
    cloud.lag = () => (random.chance(0.2) ? (met.add('late listing'), random.between(1, 20)) : 0);

    for (const [number, { action, device, entry }] of steps.entries()) {
      if (number === deleteAllAt) {
        await deleteAll(devices[0].diary);
        [deleted, written, acknowledged] = [true, [], []];
        for (const each of devices) each.unsent = [];
        met.add('deleteAll');
      }
      met.add(action);
      await actions[action](devices[device], `entry-${entry}`);
      for (const each of devices) {
        each.awayFor--;
        // Clocks often agree to the millisecond, so that ties are met.
        if (number % 4 === 0) each.clock.now += 1000;
      }
    }

    checkNothingLost();
    cloud.lag = () => 0;
    cloud.catchUp();
    for (let round = 0; round < (deleted ? 3 : 2); round++)
      for (const device of devices) {
        await device.sync();
        await carryOn(device);
      }
    const newcomer = await deviceOn(cloud, { database: databases[3], randomBytes });
    await newcomer.sync();

    const expected = winners(written);
    for (const device of [...devices, newcomer]) assert.deepEqual(await device.versions(), expected);
    const alive = new Set(expected.filter(({ body }) => body).map(({ id }) => id));
    for (const { id, body } of contentsOf(cloud)) assert(!body || alive.has(id), `the cloud still holds ${id}`);
    return met;
  } finally {
    for (const database of databases) database.close();
  }
}
