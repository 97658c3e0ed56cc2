import type { Database } from '@gut-diary/core/store/database';
import { openDatabaseAsync } from 'expo-sqlite';
import { privateDatabaseFolder } from './privateFolder';

async function connect(name: string, folder?: string): Promise<Database> {
  // Only the asynchronous calls: in a browser the synchronous ones cut long results.
  const connection = await openDatabaseAsync(name, { useNewConnection: true }, folder);
  return {
    exec: (sql) => connection.execAsync(sql),
    run: async (sql, params) => void (await connection.runAsync(sql, params)),
    all: (sql, params) => connection.getAllAsync(sql, params),
  };
}

export const openStoredDatabase = (): Promise<Database> => connect('diary.db', privateDatabaseFolder());

export const openMemoryDatabase = (): Promise<Database> => connect(':memory:');
