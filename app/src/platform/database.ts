import type { Database, SqlValue } from '@gut-diary/core/diary/store/database';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import pLimit from 'p-limit';
import { privateDatabaseFolder } from './privateFolder';

async function connect(name: string, folder?: string): Promise<Database> {
  // Only the asynchronous calls: in a browser the synchronous ones cut long results.
  const connection = await openDatabaseAsync(name, { useNewConnection: true }, folder);
  // Kept, since preparing and finalising each cost a trip to the database's thread. Each has one cursor, so they take turns.
  const statements = new Map<string, SQLiteStatement>();
  const inTurn = pLimit(1);

  const withStatement = <T>(sql: string, work: (statement: SQLiteStatement) => Promise<T>) =>
    inTurn(async () => {
      const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        return await work(statement);
      } catch (error) {
        // It would report the same error at its next use.
        statements.delete(sql);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    });

  return {
    exec: (sql) => inTurn(() => connection.execAsync(sql)),
    run: (sql, params) => withStatement(sql, async (statement) => void (await statement.executeAsync(params))),
    all: <Row>(sql: string, params: SqlValue[]) =>
      withStatement(sql, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
  };
}

export const openStoredDatabase = (): Promise<Database> => connect('diary.db', privateDatabaseFolder());

export const openMemoryDatabase = (): Promise<Database> => connect(':memory:');
