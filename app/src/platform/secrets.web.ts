// A browser has no keychain. Secrets are encrypted under a key that the browser lets this site use, but never read.
import { openDB } from 'idb';

const STORE = 'secrets';

/** Where versions up to 0.3.1 kept them. */
const plainKey = (name: string) => `secret.${name}`;

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  bytes: ArrayBuffer;
}

let opening: ReturnType<typeof openDB<unknown>> | undefined;

const database = () =>
  (opening ??= openDB(STORE, 1, { upgrade: (created) => created.createObjectStore(STORE) }).catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));

async function seal(value: string): Promise<Sealed> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  return { key, iv, bytes: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(value)) };
}

export async function readSecret(name: string): Promise<string | null> {
  const sealed = (await (await database()).get(STORE, name)) as Sealed | undefined;
  if (sealed)
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, sealed.key, sealed.bytes),
    );
  const plain = localStorage.getItem(plainKey(name));
  if (plain !== null) await writeSecret(name, plain);
  return plain;
}

/** It is on disk when this resolves, which local storage does not promise. Null removes it. */
export async function writeSecret(name: string, value: string | null): Promise<void> {
  const sealed = value === null ? null : await seal(value);
  const { store, done } = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
  await Promise.all([sealed ? store.put(sealed, name) : store.delete(name), done]);
  localStorage.removeItem(plainKey(name));
}
