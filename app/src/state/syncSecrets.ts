import type { WebDavLogin } from '@gut-diary/core/sync/clouds/webdav';
import { readSecret, writeSecret } from '@/platform/secrets';

export interface StoredKey {
  id: string;
  code: string;
}

export type Place = { provider: 'icloud' | 'drive' } | { provider: 'webdav'; login: WebDavLogin };

/** Has its own copy of the key, which Delete all needs until the cloud is empty. */
export type Connection = Place & { key: StoredKey };

const KEYS = 'sync.keys.v1';
const CONNECTION = 'sync.connection.v1';

/** The first seals new backups; the others open old ones. A key is stored only once the user has kept or typed its code. */
export const readKeys = async (): Promise<StoredKey[]> => JSON.parse((await readSecret(KEYS)) ?? '[]') as StoredKey[];

export async function storeKey({ id, code }: StoredKey, rank: 'first' | 'last'): Promise<void> {
  const others = (await readKeys()).filter((key) => key.id !== id);
  await writeSecret(KEYS, JSON.stringify(rank === 'first' ? [{ id, code }, ...others] : [...others, { id, code }]));
}

export const forgetKeys = (): Promise<void> => writeSecret(KEYS, null);

export const readConnection = async (): Promise<Connection | null> =>
  JSON.parse((await readSecret(CONNECTION)) ?? 'null') as Connection | null;

export const writeConnection = (connection: Connection | null): Promise<void> =>
  writeSecret(CONNECTION, connection && JSON.stringify(connection));
