// What this device knows of the cloud: its files, and the records that each holds.
import { column, type Database } from '../diary/store/database';
import type { Version } from '../diary/store/version';
import type { CloudFile } from './cloud';
import { readFileName, type FileName } from './fileName';

export interface KnownFile extends CloudFile, FileName {
  /** Null until all of it has been merged. */
  size: number | null;
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';
const FILES_IN_LIST = `IN (SELECT number FROM cloud_files WHERE ref ${IN_LIST})`;

export const refsOf = (files: readonly CloudFile[]): string[] => files.map(({ ref }) => ref);

export async function knownFiles(database: Database): Promise<KnownFile[]> {
  const rows = await database.all<CloudFile & { size: number | null }>('SELECT ref, name, size FROM cloud_files', []);
  return rows.flatMap((row) => {
    const parts = readFileName(row.name);
    return parts ? { ...row, ...parts } : [];
  });
}

export const addFiles = (database: Database, files: readonly CloudFile[]): Promise<void> =>
  database.run('INSERT OR IGNORE INTO cloud_files (ref, name) SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(files.filter(({ name }) => readFileName(name)).map(({ ref, name }) => [ref, name])),
  ]);

/** Whatever these files carried is sent again, unless another file turns out to hold it first. */
export async function removeFiles(database: Database, refs: readonly string[]): Promise<void> {
  if (!refs.length) return;
  const list = JSON.stringify(refs);
  await database.run(
    `UPDATE records SET unsent = 2
     WHERE id IN (SELECT id FROM cloud_contents WHERE file ${FILES_IN_LIST}) AND sentIn ${FILES_IN_LIST} AND NOT unsent`,
    [list, list],
  );
  await database.run(`DELETE FROM cloud_contents WHERE file ${FILES_IN_LIST}`, [list]);
  await database.run(`DELETE FROM cloud_files WHERE ref ${IN_LIST}`, [list]);
}

/** Notes that a file holds these versions, with its size once they are its last. A record edited meanwhile stays unsent. */
export async function noteContents(
  database: Database,
  { ref, name }: CloudFile,
  size: number | null,
  versions: readonly Version[],
): Promise<void> {
  const [{ number } = { number: null }] = await database.all<{ number: number }>(
    `INSERT INTO cloud_files (ref, name, size) VALUES (?, ?, ?)
     ON CONFLICT (ref) DO UPDATE SET size = excluded.size RETURNING number`,
    [ref, name, size],
  );
  const rows = JSON.stringify(versions.map(({ id, updatedAt, body, history }) => [id, updatedAt, body, history]));
  await database.run(
    'INSERT OR IGNORE INTO cloud_contents SELECT value ->> 0, ?, value ->> 2 IS NOT NULL FROM json_each(?)',
    [number, rows],
  );
  await database.run(
    `UPDATE records SET unsent = 0, sentIn = ? WHERE rowid IN (
       SELECT records.rowid FROM json_each(?) CROSS JOIN records
       WHERE records.id = value ->> 0 AND updatedAt = value ->> 1 AND body IS value ->> 2 AND history IS value ->> 3)`,
    [number, rows],
  );
}

/** In time order, so that a later deletion rewrites few files. */
export const unsentIds = (database: Database): Promise<string[]> =>
  column(database, 'SELECT id AS value FROM records WHERE unsent ORDER BY at');

export const unsentCount = async (database: Database): Promise<number> =>
  (await database.all<{ count: number }>('SELECT count(*) AS count FROM records WHERE unsent', []))[0]?.count ?? 0;

export const idsIn = (database: Database, refs: readonly string[]): Promise<string[]> =>
  column(database, `SELECT DISTINCT id AS value FROM cloud_contents WHERE file ${FILES_IN_LIST}`, [
    JSON.stringify(refs),
  ]);

/**
 * Under 12 KB and 200 records, since a full file may compress as far, and joining those would never end. Markers hold
 * nothing and are not among them: one must outlast every compaction.
 */
export const smallFiles = (database: Database): Promise<string[]> =>
  column(
    database,
    `SELECT ref AS value FROM cloud_files
     WHERE size < 12 * 1024 AND (SELECT count(*) FROM cloud_contents WHERE file = number) BETWEEN 1 AND 199`,
  );

/** Not one that is half merged: rewriting that would drop the other half. */
export const filesWithDeletedContent = (database: Database): Promise<string[]> =>
  column(
    database,
    `SELECT DISTINCT ref AS value FROM records CROSS JOIN cloud_contents USING (id) JOIN cloud_files ON number = file
     WHERE body IS NULL AND live AND size IS NOT NULL`,
  );
