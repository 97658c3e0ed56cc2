// Only iCloud Keychain carries a secret to the user's other devices. Elsewhere the recovery code is typed.
export const readSharedCode = async (_keyId: string): Promise<string | null> => null;

export async function shareCode(_keyId: string, _code: string): Promise<void> {}

export async function unshareCode(_keyId: string): Promise<void> {}
