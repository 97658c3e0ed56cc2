import { validate, type DiaryRecord, type Draft } from '../diary/records';
import { partsOf } from '../job';
import type { Database } from './database';
import { createReader } from './reader';
import { importStamp, nextStamp, supersedes, type Version } from './version';

/** Rows in one statement: few enough that validating them never holds up the screen. */
const BATCH_ROWS = 250;

/** Local values whose key starts with this outlive Delete all: the trial, and what is needed to finish deleting. */
export const KEPT_PREFIX = 'kept.';

/** What a transaction did, for those who listen. */
export interface Change {
  /** The user changed records on this device, so there is something to upload. */
  edited: boolean;
  /** Records changed, here or by a merge. */
  records: boolean;
  localKeys: string[];
}

export type Writer = ReturnType<typeof createWriter>;

const parse = (version: Version | undefined) => (version?.body ? (JSON.parse(version.body) as DiaryRecord) : null);

export function createWriter(database: Database, now: () => number, change: Change) {
  const reader = createReader(database);

  async function store(versions: readonly Version[], unsent: boolean): Promise<void> {
    if (!versions.length) return;
    await database.run(
      `INSERT INTO records (id, type, updatedAt, body, unsent)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ? FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE
       SET type = excluded.type, updatedAt = excluded.updatedAt, body = excluded.body, unsent = excluded.unsent`,
      [Number(unsent), JSON.stringify(versions.map(({ id, type, updatedAt, body }) => [id, type, updatedAt, body]))],
    );
    change.records = true;
    change.edited ||= unsent;
  }

  return {
    ...reader,

    /** Adds or replaces whole records. Stored fields that this version does not know are kept. */
    async put(drafts: readonly Draft[], { imported = false } = {}): Promise<void> {
      for (const [batch] of partsOf(drafts, BATCH_ROWS)) {
        const records = batch.map(validate);
        const stored = await reader.versions(records.map(({ id }) => id));
        const versions = records.map((record) => {
          const previous = stored.get(record.id);
          // What replaces an imported record is the user's own, and outlasts an undoing of the import.
          const body = JSON.stringify({ ...parse(previous), ...record, importId: record.importId });
          const updatedAt = imported && !previous ? importStamp(now()) : nextStamp(now(), previous);
          return { id: record.id, type: record.type, updatedAt, body };
        });
        await store(
          versions.filter(({ id, body }) => body !== stored.get(id)?.body),
          true,
        );
      }
    },

    /** Leaves only each id and a stamp. Returns the records, which `put` brings back for Undo. */
    async remove(ids: readonly string[]): Promise<DiaryRecord[]> {
      const removed: DiaryRecord[] = [];
      for (const [batch] of partsOf(ids, BATCH_ROWS)) {
        const live = [...(await reader.versions(batch)).values()].filter(({ body }) => body !== null);
        await store(
          live.map((version) => ({ ...version, updatedAt: nextStamp(now(), version), body: null })),
          true,
        );
        removed.push(...live.flatMap((version) => parse(version) ?? []));
      }
      return removed;
    },

    /** Takes versions made elsewhere, stamps and all, where they are newer. Returns how many were. */
    async merge(versions: readonly Version[], { unsent }: { unsent: boolean }): Promise<number> {
      let taken = 0;
      for (const [batch] of partsOf(versions, BATCH_ROWS)) {
        const stored = await reader.versions(batch.map(({ id }) => id));
        const newer = new Map<string, Version>();
        for (const version of batch) {
          const current = newer.get(version.id) ?? stored.get(version.id);
          if (!current || supersedes(version, current)) newer.set(version.id, version);
        }
        await store([...newer.values()], unsent);
        taken += newer.size;
      }
      return taken;
    },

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
}
