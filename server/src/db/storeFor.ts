import type { Settings } from '../settings';
import type { Store } from './store';

/** Loads one driver only: the embedded database takes much memory. */
export async function storeFor({ databaseUrl, dataDir }: Settings, migrationsFolder: string): Promise<Store> {
  return databaseUrl
    ? (await import('./postgres')).postgresStore(databaseUrl, migrationsFolder)
    : (await import('./embedded')).embeddedStore(dataDir, migrationsFolder);
}
