import { requireNativeModule } from 'expo';

/** A folder that iOS leaves out of backups, unlike SQLite's default one. */
export const privateDatabaseFolder = (): string | undefined =>
  requireNativeModule<{ databaseFolder(): string }>('Privacy').databaseFolder();
