import { validate, type DiaryRecord, type Draft } from '../records/types';
import { partsOf } from '../../job';
import { withAnswersOf, withAnswerStamps } from './answers';
import type { Database } from './database';
import { createReader } from './reader';
import { nextStamp, supersedes, type Version } from './version';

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

/** The version that replaces `previous`, or null where nothing changes. Fields that this app does not know are kept. */
export function revise(previous: Version | undefined, record: DiaryRecord, updatedAt: number): Version | null {
  // What replaces an imported record is the user's own, and outlasts an undoing of the import.
  const body = JSON.stringify({ ...parse(previous), ...record, importId: record.importId });
  if (body === previous?.body) return null;
  const version = { id: record.id, type: record.type, updatedAt, body };
  return record.type === 'checkIn' ? withAnswerStamps(version, previous) : version;
}

/** Versions as one statement takes them. Long work packs them before its transaction, to keep that short. */
export const pack = (versions: readonly Version[]): string =>
  JSON.stringify(versions.map(({ id, type, updatedAt, body }) => [id, type, updatedAt, body]));

export function createWriter(database: Database, now: () => number, change: Change) {
  const reader = createReader(database);

  async function upsert(packed: string, unsent: boolean, condition = 'true'): Promise<void> {
    if (packed === '[]') return;
    await database.run(
      `INSERT INTO records (id, type, updatedAt, body, unsent)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ? FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE
       SET type = excluded.type, updatedAt = excluded.updatedAt, body = excluded.body, unsent = excluded.unsent
       WHERE ${condition}`,
      [Number(unsent), packed],
    );
    change.records = true;
    change.edited ||= unsent;
  }

  /** As `remove`, without reading the records. */
  async function erase(ids: readonly string[]): Promise<void> {
    if (!ids.length) return;
    await database.run(
      `UPDATE records SET body = NULL, updatedAt = max(?, updatedAt + 1), unsent = 1
       WHERE id IN (SELECT value FROM json_each(?)) AND body IS NOT NULL`,
      [now(), JSON.stringify(ids)],
    );
    change.records = change.edited = true;
  }

  return {
    ...reader,

    erase,

    /** Adds or replaces whole records. */
    async put(drafts: readonly Draft[]): Promise<void> {
      for (const [batch] of partsOf(drafts, BATCH_ROWS)) {
        const records = batch.map(validate);
        const stored = await reader.versions(records.map(({ id }) => id));
        const versions = records.flatMap((record) => {
          const previous = stored.get(record.id);
          return revise(previous, record, nextStamp(now(), previous)) ?? [];
        });
        await upsert(pack(versions), true);
      }
    },

    /** Stores what `pack` made before this transaction. A record that has got as late a stamp since then stays. */
    async putPacked(packs: readonly string[]): Promise<void> {
      for (const packed of packs) await upsert(packed, true, 'excluded.updatedAt > records.updatedAt');
    },

    /** Leaves only each id and a stamp. Returns the records, which `put` brings back for Undo. */
    async remove(ids: readonly string[]): Promise<DiaryRecord[]> {
      const removed: DiaryRecord[] = [];
      for (const [batch] of partsOf(ids, BATCH_ROWS))
        removed.push(...[...(await reader.versions(batch)).values()].flatMap((version) => parse(version) ?? []));
      await erase(removed.map(({ id }) => id));
      return removed;
    },

    /** Takes versions made elsewhere, stamps and all, where they are newer. Returns how many records changed. */
    async merge(versions: readonly Version[], { unsent }: { unsent: boolean }): Promise<number> {
      let taken = 0;
      for (const [batch] of partsOf(versions, BATCH_ROWS)) {
        const stored = await reader.versions(batch.map(({ id }) => id));
        const [newer, joined] = [new Map<string, Version>(), new Map<string, Version>()];
        for (const version of batch) {
          const current = joined.get(version.id) ?? newer.get(version.id) ?? stored.get(version.id);
          const wins = !current || supersedes(version, current);
          const both = current && (wins ? withAnswersOf(current, version) : withAnswersOf(version, current));
          if (!both && !wins) continue;
          (both ? newer : joined).delete(version.id);
          (both ? joined : newer).set(version.id, both ?? version);
        }
        await upsert(pack([...newer.values()]), unsent);
        // No other device has these.
        await upsert(pack([...joined.values()]), true);
        taken += newer.size + joined.size;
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
