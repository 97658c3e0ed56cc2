import { partsOf } from '../../job';
import { validate, withDefaults, type DiaryRecord, type Draft } from '../records/types';
import { admitAgain } from './admit';
import type { Database } from './database';
import { join } from './join';
import { prepareParts, withPartIds } from './mealParts';
import { createReader } from './reader';
import { deleted, revise } from './revise';
import { nextTime, VERSION_COLUMNS, type Version } from './version';

/** Rows in one statement: few enough that validating them never holds up the screen. */
const BATCH_ROWS = 250;

/** Local values whose key starts with this outlive Delete all: the trial, and what is needed to finish deleting. */
export const KEPT_PREFIX = 'kept.';

/** What a transaction did, for those who listen. */
export interface Change {
  /** Records changed on this device, so there is something to upload. */
  edited: boolean;
  /** Records changed, here or by a merge. */
  records: boolean;
  localKeys: string[];
}

export type Writer = ReturnType<typeof createWriter>;

const pack = (versions: readonly Version[]) =>
  JSON.stringify(versions.map(({ id, type, updatedAt, body, history }) => [id, type, updatedAt, body, history]));

export function createWriter(database: Database, now: () => number, change: Change) {
  const reader = createReader(database);

  /** With null for `unsent`, what the cloud has of each record stays as it was. */
  async function upsert(versions: readonly Version[], unsent: boolean | null): Promise<void> {
    if (!versions.length) return;
    await database.run(
      `INSERT INTO records (${VERSION_COLUMNS}, unsent)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, coalesce(?1, 1) FROM json_each(?2) WHERE true
       ON CONFLICT (id) DO UPDATE SET type = excluded.type, updatedAt = excluded.updatedAt, body = excluded.body,
         history = excluded.history, unsent = coalesce(?1, unsent)`,
      [unsent === null ? null : Number(unsent), pack(versions)],
    );
    change.records = true;
    change.edited ||= unsent === true;
  }

  /** Stores what `next` makes of each of these records that has content. */
  async function replace(ids: readonly string[], next: (previous: Version) => Version | null): Promise<void> {
    for (const [batch] of partsOf(ids, BATCH_ROWS)) {
      const stored = [...(await reader.versions(batch)).values()];
      await upsert(
        stored.flatMap((version) => (version.body && next(version)) || []),
        true,
      );
    }
  }

  const writer = {
    ...reader,

    replace,

    /** Adds records, or changes the fields in which they differ. Either makes them the user's own, and no import's. */
    async put(drafts: readonly Draft[]): Promise<void> {
      for (const [batch] of partsOf(drafts, BATCH_ROWS)) {
        const records = batch.map((draft) => validate({ ...draft, importId: undefined }));
        await prepareParts(writer, records);
        const stored = await reader.versions(records.map(({ id }) => id));
        const versions = records.flatMap((record) => {
          const previous = stored.get(record.id);
          return revise(previous, record, nextTime(now(), previous)) ?? [];
        });
        await upsert(versions, true);
      }
    },

    /** Leaves only each id and its stamps. Returns the records, which `put` brings back for Undo. */
    async remove(ids: readonly string[]): Promise<DiaryRecord[]> {
      const removed: DiaryRecord[] = [];
      await replace(await withPartIds(database, ids), (version) => {
        removed.push(withDefaults(JSON.parse(version.body ?? '') as DiaryRecord));
        return deleted(version, nextTime(now(), version));
      });
      return removed;
    },

    /** Joins versions made elsewhere with those that are here. Returns how many records changed. */
    async merge(versions: readonly Version[], { unsent }: { unsent: boolean }): Promise<number> {
      let taken = 0;
      for (const [batch] of partsOf(versions, BATCH_ROWS)) {
        const stored = await reader.versions(batch.map(({ id }) => id));
        const results = new Map(stored);
        for (const version of batch) {
          const current = results.get(version.id);
          results.set(version.id, current ? join(current, version) : version);
        }
        const given = new Set(batch);
        const changed = [...results.values()].filter((version) => version !== stored.get(version.id));
        await upsert(
          changed.filter((version) => given.has(version)),
          unsent,
        );
        // No other device has these.
        await upsert(
          changed.flatMap((version) => (given.has(version) ? [] : admitAgain(version))),
          true,
        );
        taken += changed.length;
      }
      return taken;
    },

    /** Stores another form of versions that are here already. */
    rewrite: (versions: readonly Version[]): Promise<void> => upsert(versions, null),

    /** Null removes the value. */
    async setLocal(key: string, value: unknown): Promise<void> {
      if (value === null) await database.run('DELETE FROM local WHERE key = ?', [key]);
      else await database.run('INSERT OR REPLACE INTO local VALUES (?, ?)', [key, JSON.stringify(value)]);
      change.localKeys.push(key);
    },

    /** Drops every record, tombstones too, and every local value but the kept ones. */
    async wipe(): Promise<void> {
      await database.exec('DELETE FROM records');
      const dropped = await database.all<{ key: string }>('DELETE FROM local WHERE key NOT GLOB ? RETURNING key', [
        `${KEPT_PREFIX}*`,
      ]);
      change.records = true;
      change.localKeys.push(...dropped.map(({ key }) => key));
    },
  };
  return writer;
}
