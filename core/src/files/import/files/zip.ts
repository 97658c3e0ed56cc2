import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { Job } from '../../../job';

/** Small, since each step can unpack to a thousand times its size. */
const STEP_BYTES = 2048;

/** The names in an archive, with the sizes that it claims for them. Nothing is unpacked. */
export function listZip(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, { filter: ({ name, originalSize }) => !sizes.set(name, originalSize) });
  return sizes;
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  chunks.reduce((at, chunk) => (whole.set(chunk, at), at + chunk.length), 0);
  return whole;
}

/** Unpacks the listed files, and throws as soon as one proves to be of another size than was claimed. */
export function* unzip(bytes: Uint8Array, sizes: Map<string, number>): Job<Map<string, Uint8Array>> {
  const files = new Map<string, Uint8Array>();
  const archive = new Unzip((file) => {
    const claimed = sizes.get(file.name);
    if (claimed === undefined) return;
    const chunks: Uint8Array[] = [];
    let size = 0;
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      if (size > claimed) throw new RangeError('An entry is larger than it claims');
      chunks.push(chunk);
      if (isLast && size === claimed) files.set(file.name, joined(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    yield at / bytes.length;
  }
  if (files.size < sizes.size) throw new RangeError('An entry is incomplete');
  return files;
}
