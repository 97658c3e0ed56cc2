/** A phone runs one copy of the app, so the database is always ours. */
export async function claimStorage(_onWait: () => void): Promise<void> {}

/** A phone never evicts an app's files. */
export function keepStorage(): void {}

/** On a phone, opening the database again is enough. */
export function resetStorage(): void {}
