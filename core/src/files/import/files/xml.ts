// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the app and the command compile this file too
/// <reference path="./saxen.d.ts" />
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { decode, Parser } from 'saxen';
import type { Job } from '../../../job';

const STEP_BYTES = 2 ** 13;

/** Far above the 32,767 characters of a full cell. An unfinished text is searched again at each step. */
const MAX_BYTES_BETWEEN_TAGS = 2 ** 20;

export type Attributes = Partial<Record<string, string>>;

/** Names come without their namespace. */
export interface XmlHandlers {
  open?(name: string, attributes: () => Attributes): void;
  /** `text` is what stood between the tags of an element with no children. */
  close?(name: string, text: string): void;
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** `decode` would cut an emoji that is written as a number, so those go first. */
export function unescapeXml(raw: string): string {
  if (!raw.includes('&')) return raw;
  return decode(
    raw.replace(/&#(x[1-9a-f][\da-f]{4}|[1-9]\d{4,5});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`))),
  );
}

/** Throws where the document is not well formed. */
export function* readXml(bytes: Uint8Array, { open, close }: XmlHandlers): Job<void> {
  const [parser, decoder] = [new Parser(), new TextDecoder()];
  let [text, unfinished, sinceTag] = ['', '', 0];
  parser.on('openTag', (name, attributes) => {
    text = '';
    sinceTag = 0;
    open?.(localName(name), attributes);
  });
  parser.on('text', (raw) => (text += unescapeXml(raw)));
  parser.on('cdata', (raw) => (text += raw));
  parser.on('closeTag', (name) => close?.(localName(name), text));
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    const piece = bytes.subarray(start, start + STEP_BYTES);
    const progress = (start + piece.length) / bytes.length;
    if ((sinceTag += piece.length) > MAX_BYTES_BETWEEN_TAGS) throw new RangeError('A text never ends');
    // The parser would end a tag that is cut off at any ">" in its attributes.
    const xml = unfinished + decoder.decode(piece, { stream: true });
    const end = progress < 1 ? Math.max(0, xml.lastIndexOf('<')) : xml.length;
    parser.write(xml.slice(0, end));
    unfinished = xml.slice(end);
    yield progress;
  }
  parser.end();
}
