import { inTransaction, type Database } from './database';

/** Append only: `PRAGMA user_version` counts how many of these a database has had. */
const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     updatedAt INTEGER NOT NULL,
     body TEXT,                          -- JSON; null once deleted
     unsent INTEGER NOT NULL DEFAULT 1,  -- 0: the user's cloud has this version; 1: never had it; 2: has lost it
     sentIn INTEGER,                     -- the cloud file last seen to hold it
     at INTEGER GENERATED ALWAYS AS (coalesce(
       body ->> 'at', CASE WHEN body ->> 'day' GLOB '[0-9]*' THEN unixepoch(body ->> 'day') * 1000 END)) STORED
   );
   CREATE INDEX records_by_time ON records (type, at) WHERE body IS NOT NULL;
   CREATE INDEX records_unsent ON records (id) WHERE unsent;
   CREATE INDEX records_deleted ON records (id) WHERE body IS NULL;
   CREATE TABLE local (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE cloud_files (
     number INTEGER PRIMARY KEY AUTOINCREMENT,
     ref TEXT NOT NULL UNIQUE,
     name TEXT NOT NULL,
     size INTEGER                        -- null until it has been merged
   );
   CREATE TABLE cloud_contents (
     id TEXT NOT NULL,
     file INTEGER NOT NULL,
     live INTEGER NOT NULL,              -- 0 where the file holds only a tombstone
     PRIMARY KEY (id, file)
   ) WITHOUT ROWID;
   CREATE INDEX cloud_contents_by_file ON cloud_contents (file);`,
  // These two are undone by the next: firstUses.ts keeps indexes of its own.
  `ALTER TABLE records ADD COLUMN details TEXT GENERATED ALWAYS AS (CASE type
     WHEN 'event' THEN iif(body ->> 'kind' = 'gas', 'gas ', '') || iif(body ->> 'blood' IS NOT NULL, 'blood ', '')
       || iif(body ->> 'black', 'black ', '') || iif(body ->> 'mucus', 'mucus ', '')
       || iif(body ->> 'night', 'night ', '') || iif(body ->> 'straining', 'straining ', '')
       || iif(body ->> 'incomplete', 'incomplete ', '') || iif(body ->> 'accident', 'accident ', '')
       || iif(body ->> 'urgency', 'urgency ', '') || iif(body ->> 'pain', 'pain ', '')
     WHEN 'checkIn' THEN iif(body ->> 'pain' >= 0, 'pain ', '') || iif(body ->> 'bloating' >= 0, 'bloating ', '')
       || iif(body ->> 'nausea' >= 0, 'nausea ', '') || iif(body ->> 'period', 'period ', '')
   END) VIRTUAL;
   CREATE INDEX records_by_details ON records (details) WHERE details <> '';`,
  `CREATE INDEX records_with_stress ON records (type) WHERE type = 'event' AND body ->> 'stress' IS NOT NULL;
   CREATE INDEX records_with_pain ON records (type) WHERE type = 'checkIn' AND body ->> 'pain' IS NOT NULL;`,
  // What may hold a stand-in is set aside, and so takes today's form when the diary opens.
  `DROP INDEX records_by_details; DROP INDEX records_with_stress; DROP INDEX records_with_pain;
   ALTER TABLE records DROP COLUMN details;
   ALTER TABLE records ADD COLUMN history TEXT;
   UPDATE records SET type = '!' || type WHERE body IS NOT NULL AND (type IN ('checkIn', 'chip') OR type = 'event'
     AND (body ->> 'blood' = 'alone' OR body ->> 'source' = 'import' AND (body ->> 'assumed' OR body GLOB '*Time not recorded*')));`,
  `CREATE INDEX records_by_measure ON records (lower(body ->> 'name'), at) WHERE type = 'measurement' AND body IS NOT NULL;`,
];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** All steps share one transaction, so a failure leaves the database as it was. */
export async function migrate(database: Database, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [{ user_version: version } = { user_version: 0 }] = await database.all<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > migrations.length) throw new NewerDatabaseError('A newer version of Gut Diary wrote this diary');
  if (version === migrations.length) return;
  await inTransaction(database, () =>
    database.exec(`${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length}`),
  );
}
