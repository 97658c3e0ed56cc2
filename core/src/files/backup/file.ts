import { bytesToHex, concatBytes } from '@noble/ciphers/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import { runJob, stage, type Job, type Pause } from '../../job';
import { column } from '../../diary/store/database';
import type { Diary } from '../../diary/store/diary';
import type { Version } from '../../diary/store/version';
import { inBatches, openBatch, sealBatch } from '../../sync/batch';
import type { Key, RandomBytes } from '../../sync/key';

const MAGIC = 'gut-diary-backup';
const FORMAT = 2;
const HEADER_BYTES = 128;
const LENGTH_BYTES = 4;

/** Ten years take about 1.5 MB. */
export const BACKUP_LIMIT_MB = 50;

export const isTooLarge = (size: number): boolean => size > BACKUP_LIMIT_MB * 1e6;

export type BackupFault = 'notABackup' | 'tooNew' | 'damaged' | 'otherKey';

/** A part is bound to its file and its place, so that none can be swapped, repeated or left out. */
const labelOf = (header: string, place: number, isLast: boolean) => `${header}${place}${isLast ? ' end' : ''}`;

/** Every record and tombstone: a line of header, the sealed batches each after its length, and a sealed end. Null where it would be too large to be opened again. */
export async function makeBackup(
  diary: Diary,
  key: Key,
  randomBytes: RandomBytes,
  pause: Pause,
): Promise<Uint8Array | null> {
  const header = `${MAGIC} ${FORMAT} ${key.id} ${bytesToHex(randomBytes(16))}\n`;
  const ids = await diary.read(({ database }) => column(database, 'SELECT id AS value FROM records ORDER BY at'));
  const parts: Uint8Array[] = [];
  let done = 0;

  async function add(versions: Version[], isLast = false): Promise<void> {
    const label = labelOf(header, parts.length, isLast);
    const from = done / (ids.length || 1);
    done += versions.length;
    const job = stage(from, done / (ids.length || 1), sealBatch(key, label, versions, randomBytes));
    const sealed = await runJob(job, pause);
    const length = new Uint8Array(LENGTH_BYTES);
    new DataView(length.buffer).setUint32(0, sealed.length);
    parts.push(concatBytes(length, sealed));
  }

  await inBatches(diary, ids, add);
  await add([], true);
  const bytes = concatBytes(strToU8(header), ...parts);
  return isTooLarge(bytes.length) ? null : bytes;
}

/** Says which key a file needs, without opening it. */
export function readHeader(bytes: Uint8Array): { header: string; keyId: string } | BackupFault {
  const start = strFromU8(bytes.subarray(0, HEADER_BYTES), true);
  const [magic, format] = start.split(' ');
  if (magic !== MAGIC) return 'notABackup';
  if (Number(format) > FORMAT) return 'tooNew';
  const [header, keyId] = /^\S+ \d+ ([0-9a-f]{16}) [0-9a-f]{32}\n/.exec(start) ?? [];
  return header && keyId ? { header, keyId } : 'damaged';
}

/** All of the file or none of it. */
export function* openBackup(bytes: Uint8Array, key: Key): Job<Version[] | BackupFault> {
  const found = readHeader(bytes);
  if (typeof found === 'string') return found;
  if (found.keyId !== key.id) return 'otherKey';

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const parts: Version[][] = [];
  for (let start = found.header.length + LENGTH_BYTES; start < bytes.length;) {
    const end = start + view.getUint32(start - LENGTH_BYTES);
    const isLast = end === bytes.length;
    const job = openBatch(key, labelOf(found.header, parts.length, isLast), bytes.subarray(start, end));
    const versions = yield* stage(start / bytes.length, end / bytes.length, job);
    if (!versions) break;
    if (isLast) return parts.flat();
    parts.push(versions);
    start = end + LENGTH_BYTES;
  }
  return 'damaged';
}
