import { randomBytes } from 'node:crypto';
import { finish } from '../../../src/job';
import { openBatch } from '../../../src/sync/batch';
import { connect, survey } from '../../../src/sync/connect';
import { newKey } from '../../../src/sync/key';
import { readSyncState } from '../../../src/sync/state';
import { sync } from '../../../src/sync/sync';
import { testDiary } from '../../support/diary';

export const KEY = newKey(randomBytes);

export const versionsOf = (diary) =>
  diary.read(({ database }) => database.all('SELECT id, type, updatedAt, body, history FROM records ORDER BY id', []));

const opened = new WeakMap();

/** Every version of a record in every file of a memory cloud that opens with `KEY`. */
export const contentsOf = (cloud) =>
  [...cloud.files.values()]
    .filter(({ name }) => !name.endsWith('-deleted'))
    .flatMap(
      ({ name, bytes }) => opened.get(bytes) ?? opened.set(bytes, finish(openBatch(KEY, name, bytes)) ?? []).get(bytes),
    );

/** A diary on real SQLite, with sync turned on but not yet run. */
export async function deviceOn(cloud, { records = [], key = KEY, database = undefined, ...overrides } = {}) {
  const { diary, clock } = await testDiary(records, database);
  const link = { diary, cloud, key, randomBytes, now: () => clock.now, pause: () => undefined, ...overrides };
  const device = {
    diary,
    clock,
    link,
    connect: async () => connect(diary, 'webdav', await survey(link.cloud), link.key.id),
    sync: () => sync(link),
    state: () => diary.read(readSyncState),
    put: (...drafts) => diary.write((writer) => writer.put(drafts)),
    remove: (...ids) => diary.write((writer) => writer.remove(ids)),
    versions: () => versionsOf(diary),
    ids: async () => (await versionsOf(diary)).filter(({ body }) => body).map(({ id }) => id),
  };
  await device.connect();
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}
