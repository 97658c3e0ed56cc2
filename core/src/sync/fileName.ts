import { bytesToHex } from '@noble/ciphers/utils.js';
import type { RandomBytes } from './key';

export const FORMAT = 1;

export interface FileName {
  format: number;
  keyId: string;
  generation: number;
}

/** The random part keeps devices apart with no counter, even one that was cloned from another. */
export const newFileName = (keyId: string, generation: number, randomBytes: RandomBytes): string =>
  `v${FORMAT}-${keyId}-${generation}-${bytesToHex(randomBytes(16))}`;

/** Null for a file that is not ours. */
export function readFileName(name: string): FileName | null {
  const [, format, keyId, generation] = /^v(\d{1,3})-([0-9a-f]{16})-(\d{1,9})-[0-9a-f]{32}$/.exec(name) ?? [];
  return keyId ? { format: Number(format), keyId, generation: Number(generation) } : null;
}

export const keyIdsIn = (files: readonly { name: string }[]): string[] => [
  ...new Set(files.flatMap(({ name }) => readFileName(name)?.keyId ?? [])),
];
