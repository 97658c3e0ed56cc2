import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bech32m } from '@scure/base';

export type RandomBytes = (count: number) => Uint8Array;

const SECRET_BYTES = 16;
const NONCE_BYTES = 24;
export const SEAL_BYTES = NONCE_BYTES + 16;
const CODE_LENGTH = 32;

/** Enters the code's checksum and is never shown. */
const PREFIX = 'gut';

/** The code's alphabet lacks these, so each can only be a misreading. */
const LOOKALIKES: Partial<Record<string, string>> = { o: '0', i: 'l', '1': 'l', b: '8' };

export interface Key {
  /** Tells keys apart without revealing them. */
  id: string;
  /** The recovery code, in groups of four. */
  code: string;
  cipherKey: Uint8Array;
}

function keyFrom(secret: Uint8Array): Key {
  const derive = (purpose: string, length: number) =>
    hkdf(sha256, secret, undefined, utf8ToBytes(`gut-diary 1 ${purpose}`), length);
  const code = bech32m.encode(PREFIX, bech32m.toWords(secret)).slice(-CODE_LENGTH);
  return {
    id: bytesToHex(derive('id', 8)),
    code: code.toUpperCase().replace(/.{4}(?!$)/g, '$&-'),
    cipherKey: derive('cipher', 32),
  };
}

export const newKey = (randomBytes: RandomBytes): Key => keyFrom(randomBytes(SECRET_BYTES));

export type CodeFault = 'wrongLength' | 'mistyped';

/** Takes a code as people type it. Its checksum catches every slip of up to four characters. */
export function readCode(typed: string): Key | CodeFault {
  const code = typed
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/./g, (character) => LOOKALIKES[character] ?? character);
  if (code.length !== CODE_LENGTH) return 'wrongLength';
  const words = bech32m.decodeUnsafe(`${PREFIX}1${code}`)?.words;
  const secret = words && bech32m.fromWordsUnsafe(words);
  return secret ? keyFrom(secret) : 'mistyped';
}

/** `label` is authenticated too, so that sealed bytes open only in the place that they were made for. */
export function seal(key: Key, label: string, plain: Uint8Array, randomBytes: RandomBytes): Uint8Array {
  const nonce = randomBytes(NONCE_BYTES);
  return concatBytes(nonce, xchacha20poly1305(key.cipherKey, nonce, utf8ToBytes(label)).encrypt(plain));
}

/** Null when the bytes or the label were altered, or the key is another. */
export function unseal(key: Key, label: string, sealed: Uint8Array): Uint8Array | null {
  try {
    const cipher = xchacha20poly1305(key.cipherKey, sealed.subarray(0, NONCE_BYTES), utf8ToBytes(label));
    return cipher.decrypt(sealed.subarray(NONCE_BYTES));
  } catch {
    return null;
  }
}
