import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import type { Job } from '../../job';

const STEP_BYTES = 2 ** 15;

/** Bytes in pieces that split no UTF-8 character, each with the progress at its end. */
export function* piecesOf(bytes: Uint8Array, size: number): Generator<[piece: Uint8Array, progress: number]> {
  const continuesCharacter = (at: number) => (bytes[at] ?? 0) >> 6 === 0b10;
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    for (end = start + size; end < start + size + 3 && continuesCharacter(end);) end++;
    yield [bytes.subarray(start, end), Math.min(1, end / bytes.length)];
  }
}

export function* decode(bytes: Uint8Array): Job<string> {
  let encoding = 'utf-8';
  for (const [piece] of piecesOf(bytes, STEP_BYTES)) {
    if (!isUtf8(piece)) encoding = 'windows-1252';
    yield 0;
  }
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  let text = '';
  for (const [piece, progress] of piecesOf(bytes, STEP_BYTES)) {
    text += decoder.decode(piece, { stream: progress < 1 });
    yield progress;
  }
  return text;
}
