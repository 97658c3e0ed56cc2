/** Where the diary is stored. Undefined is SQLite's default folder: on Android the whole app is out of cloud backups. */
export const privateDatabaseFolder = (): string | undefined => undefined;
