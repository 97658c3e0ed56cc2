import { strToU8, zlibSync } from 'fflate';
import type { Job } from '../../job';

/** A page of calendars, compressed in one go, would hold up a phone's screen. */
const CHARACTERS_A_STREAM = 8000;

/** A page's operators as several zlib streams. */
export function* compress(operators: string[]): Job<Uint8Array[]> {
  const streams: Uint8Array[] = [];
  let text = '';
  for (const [index, operator] of operators.entries()) {
    text += `${operator}\n`;
    if (text.length < CHARACTERS_A_STREAM && index < operators.length - 1) continue;
    streams.push(zlibSync(strToU8(text)));
    text = '';
    yield index / operators.length;
  }
  return streams;
}
