export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, a WebAssembly build in tests. */
export interface Database {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** The column `value` of a query. A long list crosses from SQLite's thread far more cheaply as one text than as rows. */
export async function column(database: Database, sql: string, params: SqlValue[] = []): Promise<string[]> {
  const [row] = await database.all<{ list: string }>(`SELECT json_group_array(value) AS list FROM (${sql})`, params);
  return JSON.parse(row?.list ?? '[]') as string[];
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
