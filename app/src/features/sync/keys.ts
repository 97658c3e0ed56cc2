import { readCode, type Key } from '@gut-diary/core/sync/key';
import { readSharedCode } from '@/platform/sharedCodes';
import { readKeys } from '@/state/syncSecrets';

export function keyOf(code: string | null | undefined): Key | null {
  const key = readCode(code ?? '');
  return typeof key === 'string' ? null : key;
}

/** The key that new backups, and a new synced diary, are sealed with. */
export const currentKey = async (): Promise<Key | null> => keyOf((await readKeys())[0]?.code);

/** One of these keys, from this device or from iCloud Keychain. */
export async function findKey(keyIds: readonly string[]): Promise<Key | null> {
  const stored = (await readKeys()).find(({ id }) => keyIds.includes(id));
  if (stored) return keyOf(stored.code);
  const shared = (await Promise.all(keyIds.map(readSharedCode))).map(keyOf);
  return shared.find((key) => key && keyIds.includes(key.id)) ?? null;
}
