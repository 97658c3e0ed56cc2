/** Where the diary is stored. Undefined is SQLite's default folder. */
export const privateDatabaseFolder = (): string | undefined => undefined;
