export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, a WebAssembly build in tests. */
export interface Database {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<T>(database: Database, work: () => Promise<T>): Promise<T> {
  await database.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the first error is the one to report.
    await database.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
