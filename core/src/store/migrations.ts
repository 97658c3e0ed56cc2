import { inTransaction, type Database } from './database';

/** Append only: `PRAGMA user_version` counts how many of these a database has had. */
const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     updatedAt INTEGER NOT NULL,
     body TEXT,                          -- JSON; null once deleted
     unsent INTEGER NOT NULL DEFAULT 1,  -- 0 once the user's cloud has this version
     at INTEGER GENERATED ALWAYS AS (coalesce(body ->> 'at', unixepoch(body ->> 'day') * 1000)) STORED
   );
   CREATE INDEX records_by_time ON records (type, at) WHERE body IS NOT NULL;
   CREATE INDEX records_unsent ON records (id) WHERE unsent;
   CREATE TABLE local (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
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
