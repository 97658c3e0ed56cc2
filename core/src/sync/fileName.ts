import { bytesToHex } from '@noble/ciphers/utils.js';
import type { RandomBytes } from './key';

export const FORMAT = 2;

const DELETED = '-deleted';

export interface FileName {
  format: number;
  keyId: string;
  generation: number;
  /** It is the marker of a Delete all, and holds no diary. */
  marksDeletion: boolean;
}

/** The random part keeps devices apart with no counter, even one that was cloned from another. */
export const newFileName = (
  keyId: string,
  generation: number,
  randomBytes: RandomBytes,
  marksDeletion = false,
): string => `v${FORMAT}-${keyId}-${generation}-${bytesToHex(randomBytes(16))}${marksDeletion ? DELETED : ''}`;

/** Null for a file that is not ours. */
export function readFileName(name: string): FileName | null {
  const [, format, keyId, generation] =
    /^v(\d{1,3})-([0-9a-f]{16})-(\d{1,9})-[0-9a-f]{32}(-deleted)?$/.exec(name) ?? [];
  if (!keyId) return null;
  return { format: Number(format), keyId, generation: Number(generation), marksDeletion: name.endsWith(DELETED) };
}

/** The keys under which a cloud holds a diary, and those of which only a Delete all is left. */
export function keyIdsIn(files: readonly { name: string }[]): { keyIds: string[]; deletedKeyIds: string[] } {
  const ours = files.flatMap(({ name }) => readFileName(name) ?? []);
  const isDeleted = (id: string) => {
    const own = ours.filter(({ keyId }) => keyId === id);
    // Format 1 named its marker like any file, but no other file of a later generation is ever alone.
    return own.every(
      ({ marksDeletion, format, generation }) => marksDeletion || (format === 1 && generation > 0 && own.length === 1),
    );
  };
  const all = [...new Set(ours.map(({ keyId }) => keyId))];
  return { keyIds: all.filter((id) => !isDeleted(id)), deletedKeyIds: all.filter(isDeleted) };
}
