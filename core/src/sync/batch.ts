import { concatBytes } from '@noble/ciphers/utils.js';
import { DecodeUTF8, Deflate, Inflate, strToU8 } from 'fflate';
import { partsOf, type Job } from '../job';
import type { Diary } from '../diary/store/diary';
import type { Version } from '../diary/store/version';
import { seal, SEAL_BYTES, unseal, type Key, type RandomBytes } from './key';
import { fromLine, toLine } from './line';

/** Sealing a batch is one step that the screen waits for. Even text that does not compress fits a CloudKit record. */
const BATCH_CHARACTERS = 200_000;

/** Sealed sizes are multiples of this, so that size does not tell a stool from gas or a meal. */
const PADDING = 1024;
const LENGTH_BYTES = 4;

// Each is a few milliseconds of work on a phone.
const ROWS_A_READ = 250;
const LINES_A_STEP = 50;
const BYTES_A_STEP = 1024;

export function* sealBatch(
  key: Key,
  label: string,
  versions: readonly Version[],
  randomBytes: RandomBytes,
): Job<Uint8Array> {
  const parts: Uint8Array[] = [];
  const deflate = new Deflate({ level: 1 }, (part) => parts.push(part));
  for (const [part, progress] of partsOf(versions, LINES_A_STEP)) {
    deflate.push(strToU8(part.map(toLine).join('')));
    // Or it would save up 100 KB and compress them in one step.
    deflate.flush();
    yield progress;
  }
  deflate.push(new Uint8Array(), true);
  yield 1;

  const packed = concatBytes(...parts);
  const sealedSize = Math.ceil((SEAL_BYTES + LENGTH_BYTES + packed.length) / PADDING) * PADDING;
  const plain = new Uint8Array(sealedSize - SEAL_BYTES);
  new DataView(plain.buffer).setUint32(0, packed.length);
  plain.set(packed, LENGTH_BYTES);
  return seal(key, label, plain, randomBytes);
}

/** Null for bytes that were altered or cut, or that are no batch. */
export function* openBatch(key: Key, label: string, sealed: Uint8Array): Job<Version[] | null> {
  const plain = unseal(key, label, sealed);
  if (!plain) return null;
  yield 0;

  const versions: Version[] = [];
  let unfinished = '';
  const decode = new DecodeUTF8((text) => {
    const lines = (unfinished + text).split('\n');
    unfinished = lines.pop() ?? '';
    versions.push(...lines.map(fromLine));
  });
  const inflate = new Inflate((bytes, last) => decode.push(bytes, last));
  try {
    const end = LENGTH_BYTES + new DataView(plain.buffer, plain.byteOffset).getUint32(0);
    const packed = plain.subarray(LENGTH_BYTES, end);
    for (let start = 0; start < packed.length; start += BYTES_A_STEP) {
      inflate.push(packed.subarray(start, start + BYTES_A_STEP), start + BYTES_A_STEP >= packed.length);
      yield start / packed.length;
    }
  } catch {
    return null;
  }
  return versions;
}

/** Hands over the stored versions of these records, a batch at a time. */
export async function inBatches(
  diary: Diary,
  ids: readonly string[],
  take: (versions: Version[]) => Promise<void>,
): Promise<void> {
  let batch: Version[] = [];
  let characters = 0;
  for (const [part] of partsOf(ids, ROWS_A_READ)) {
    const stored = await diary.read((reader) => reader.versions(part));
    for (const version of stored.values()) {
      const length = version.id.length + (version.body?.length ?? 0) + (version.history?.length ?? 0);
      if (batch.length && characters + length > BATCH_CHARACTERS) {
        await take(batch);
        [batch, characters] = [[], 0];
      }
      batch.push(version);
      characters += length;
    }
  }
  if (batch.length) await take(batch);
}
