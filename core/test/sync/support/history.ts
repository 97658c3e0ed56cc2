// Three devices live through a random history. The test and bench/sync/histories.ts both run it.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import sqlite from 'node-sqlite3-wasm';
import { answerCheckIn } from '../../../src/diary/edits/checkIn';
import { blankCheckIn } from '../../../src/diary/records/checkIn';
import { restore } from '../../../src/files/backup/restore';
import { exportCsv } from '../../../src/files/export/csv';
import { undoImport } from '../../../src/files/import/history';
import { finish } from '../../../src/job';
import { seededRandom } from '../../../src/random';
import { SyncError } from '../../../src/sync/cloud';
import { disconnect } from '../../../src/sync/connect';
import { decide } from '../../../src/sync/generation';
import { deleteAll } from '../../../src/sync/wipe';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/time/moment';
import { file, importInto } from '../../files/import/support';
import { stool } from '../../support/diary';
import { contentsOf, deviceOn } from './device';
import { Crash, faultsFor } from './faults';
import { memoryCloud } from './memoryCloud';
import { createPromises } from './promises';

const WEIGHTS = {
  ...{ add: 15, editField: 25, editNote: 25, checkIn: 20, remove: 18 },
  ...{ sync: 45, together: 20, clock: 8, away: 3, burst: 1, turnOff: 6, turnOn: 10 },
  ...{ backUp: 4, restore: 4, export: 8, import: 14, undo: 12 },
};

const SPREADSHEET = 'Time,Type,Pain (0-10)\n2026-03-01 09:00,3,\n2026-03-03 09:00,5,2';

const DAY = '2026-03-03';

const step = fc.record({
  action: fc.oneof(...Object.entries(WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight }))),
  device: fc.nat(2),
  pick: fc.nat(11),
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

const survive = (work) => work.catch((error) => assert(error instanceof Crash || error instanceof SyncError, error));

/** Throws where a guarantee is broken. Gives the names of what happened in it. */
export async function live({ seed, feed, steps, deleteAllAt }) {
  const random = seededRandom(seed);
  const randomBytes = (count) => Uint8Array.from({ length: count }, () => random.between(0, 256));
  const cloud = memoryCloud({ feed });
  const databases = Array.from({ length: 4 }, quickDatabase);
  const met = new Set();
  const devices = [];
  const promises = createPromises();
  let acknowledged = new Set();
  let backup = [];
  let exported = SPREADSHEET;
  let added = 0;

  /** Checked after every single deletion, since a device would soon make good a loss and hide it. */
  function checkNothingLost() {
    const held = new Set(contentsOf(cloud).flatMap(({ id, body }) => (body ? id : [])));
    for (const id of acknowledged) assert(held.has(id) || !promises.isOwed(id), `the cloud lost ${id}`);
  }
  const watched = { ...cloud, delete: (refs) => cloud.delete(refs).then(checkNothingLost) };

  const recordsOn = ({ diary }) => diary.read((reader) => reader.all());

  async function picked(reader, pick) {
    const entries = await reader.where(`type = 'event' AND id NOT GLOB 'burst*' ORDER BY id`);
    return entries[pick % entries.length];
  }

  /** `work` gives the record as it was shown, and as it is to be. */
  async function save({ diary }, work) {
    const saved = await diary.write(async (writer) => {
      const [before, after] = (await work(writer)) ?? [];
      if (!after) return null;
      if (after.type === 'event') await writer.put([after]);
      return [before, after, (await writer.versions([after.id])).get(after.id)?.updatedAt];
    });
    if (saved) promises.saved(...saved);
  }

  const edit = (change) => (device, pick) =>
    save(device, async (writer) => {
      const entry = await picked(writer, pick);
      return entry && [entry, { ...entry, ...change(entry) }];
    });

  function add(device, _, name = 'entry') {
    const entry = stool('2026-03-02T08:00', 4, { id: `${name}-${++added}`, note: promises.newWord() });
    return save(device, async () => [null, { ...entry, at: entry.at + added * MINUTE_MS }]);
  }

  async function sync(device) {
    if (device.awayFor > 0) return;
    const before = await device.state();
    const sending = (await recordsOn(device)).flatMap(({ id, importId }) =>
      !importId && promises.isOwed(id) ? id : [],
    );
    await device.sync();
    const after = await device.state();
    const isCurrent = before?.mode === 'on' && (!met.has('deleteAll') || before.generation > 0);
    if (isCurrent && !after.undecided.length) acknowledged = new Set([...acknowledged, ...sending]);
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
      if (random.chance(0.7)) await carryOn(device);
    }
  }

  async function turnOn(device) {
    if ((await device.state())?.mode === 'deleting') return;
    cloud.catchUp();
    await device.connect();
  }

  /** What the user does next: answers the question after a Delete all, or turns sync on again after their own. */
  async function carryOn(device) {
    const state = await device.state();
    if (!state) return turnOn(device);
    if (!state.undecided.length) return;
    const answer = random.pick(['keep', 'delete']);
    const asked = (await recordsOn(device)).filter(({ id }) => state.undecided.includes(id));
    if (answer === 'keep') promises.wanted(state.undecided);
    else promises.deleted(asked, false);
    met.add(answer);
    await decide(device.diary, answer);
  }

  const actions = {
    add,
    editField: edit(({ bristol, stress }) =>
      random.chance(0.5) ? { bristol: (bristol % 7) + 1 } : { stress: ((stress ?? 0) + 1) % 5 },
    ),
    editNote: edit(({ note }) => ({ note: random.pick([note, '']) + promises.newWord() })),
    checkIn: (device) =>
      save(device, async (writer) => {
        const [shown = blankCheckIn(DAY)] = (await writer.slice({ from: DAY, to: DAY })).checkIns;
        const answers = random.pick([
          { pain: 3 },
          { pain: null },
          { bloating: 1 },
          { note: promises.newWord() },
          { note: '' },
        ]);
        const own = (await writer.record('checkIn', blankCheckIn(DAY).id)) ?? blankCheckIn(DAY);
        await answerCheckIn(writer, DAY, answers);
        const isChange = Object.entries(answers).some(([field, value]) => shown[field] !== value);
        const before = { ...own, note: shown.note };
        return isChange ? [before, { ...before, ...answers }] : null;
      }),
    async remove({ diary }, pick) {
      const removed = await diary.write(async (writer) => writer.remove([(await picked(writer, pick))?.id ?? '']));
      promises.deleted(removed, !met.has('deleteAll'));
    },
    sync: (device) => syncBadly([device]),
    together: (device, pick) => syncBadly(devices, () => actions.editNote(device, pick)),
    clock: ({ clock }) => void (clock.now += random.pick([-400 * DAY_MS, -HOUR_MS, HOUR_MS, 400 * DAY_MS])),
    away(device) {
      device.awayFor = 12;
      for (const { clock } of devices) clock.now += 90 * DAY_MS;
    },
    /** Enough small files for all three to compact them at once. */
    async burst(device) {
      for (let count = 0; count < 31; count++) {
        await add(device, 0, 'burst');
        await survive(sync(device));
      }
      await syncBadly(devices);
    },
    turnOff: async (device) => (await device.state())?.mode === 'on' && disconnect(device.diary),
    turnOn,
    backUp: async (device) => void (backup = await device.versions()),
    async restore({ diary, clock, versions }) {
      const isInBackup = (id) => backup.some((version) => version.id === id && version.body);
      promises.broughtBack((await versions()).flatMap(({ id, body }) => (!body && isInBackup(id) ? id : [])));
      promises.wanted(backup.map(({ id }) => id));
      await restore(diary, backup, { bringBackDeleted: true, now: clock.now });
    },
    export: async (device) => void (exported = file(finish(exportCsv(await recordsOn(device))))),
    async import(device, pick) {
      const before = await device.ids();
      const options = { at: device.clock.now, restoreDeleted: pick % 3 === 0 };
      const { id } = await importInto(device.diary, pick % 2 ? exported : SPREADSHEET, options);
      const brought = (await recordsOn(device)).filter(({ id, type }) => type === 'event' && !before.includes(id));
      promises.imported(
        id,
        brought.map(({ id }) => id),
      );
      device.imports.push(id);
    },
    async undo({ diary, imports }) {
      const importId = imports.pop();
      if (importId) await diary.write((writer) => undoImport(writer, importId));
      promises.undone(importId);
    },
  };

  try {
    for (const database of databases.slice(0, 3)) {
      const faults = faultsFor(random);
      const device = await deviceOn(faults.cloud(watched), { database: faults.database(database), randomBytes });
      devices.push(Object.assign(device, { faults: Object.assign(faults, { met }), imports: [], awayFor: 0 }));
      await add(device);
      await sync(device);
    }
    cloud.lag = () => (random.chance(0.2) ? (met.add('late listing'), random.between(1, 20)) : 0);

    for (const [number, { action, device, pick }] of steps.entries()) {
      if (number === deleteAllAt) {
        const [first] = devices;
        await turnOn(first);
        promises.deleted(await recordsOn(first), true);
        await deleteAll(first.diary);
        acknowledged = new Set();
        met.add('deleteAll');
      }
      met.add(action);
      await actions[action](devices[device], pick);
      for (const each of devices) {
        each.awayFor--;
        // Clocks often agree to the millisecond, so that ties are met.
        if (number % 4 === 0) each.clock.now += 1000;
      }
    }

    checkNothingLost();
    cloud.lag = () => 0;
    for (let round = 0; round < 5; round++)
      for (const device of devices) {
        if ((await device.state())?.mode === 'off') await turnOn(device);
        cloud.catchUp();
        await device.sync();
        await carryOn(device);
      }
    const newcomer = await deviceOn(cloud, { database: databases[3], randomBytes });
    await newcomer.sync();

    const records = await recordsOn(newcomer);
    const inOrder = (list) => list.sort((a, b) => (a.id < b.id ? -1 : 1));
    for (const device of devices) assert.deepEqual(inOrder(await recordsOn(device)), inOrder(records));
    promises.check(records, met.has('deleteAll'));
    const alive = new Set(records.map(({ id }) => id));
    for (const { id, body } of contentsOf(cloud)) assert(!body || alive.has(id), `the cloud still holds ${id}`);
    return met;
  } finally {
    for (const database of databases) database.close();
  }
}
