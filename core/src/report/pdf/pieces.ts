// Divides a line between the report's fonts and the system's.
import type { Pictures } from './pictures';
import type { SystemText } from './systemType';
import type { Run, Typeface } from './typeface';

export interface SystemPiece {
  system: SystemText;
  /** At a size of 1. */
  width: number;
}

export type Piece = Run | SystemPiece;

/** A flag, or a character with its marks and what is joined to it. Hermes has no `Intl.Segmenter`. */
const CLUSTER =
  /\p{Regional_Indicator}{2}|.(?:[\p{M}\p{Emoji_Modifier}\u0E33\u0EB3\u{E0020}-\u{E007F}]|\u200C|\u200D.?){0,15}/gsu;

/** Signs, emoji, Chinese, Japanese and Korean look the same whatever their neighbours, so one picture of each serves. */
const STANDS_ALONE = /^[\u2100-\u9FFF\uAC00-\uD7A3\uFF00-\uFFEF\u{1F000}-\u{3FFFF}]/u;

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/g;

/** What a reader takes for single characters. */
export const clustersOf = (text: string): string[] => text.match(CLUSTER) ?? [];

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

function stretchesOf(line: string, { shape }: Typeface) {
  const stretches: { text: string; kind: 'ours' | 'alone' | 'joined' }[] = [];
  for (const text of clustersOf(line)) {
    const kind = !shape(text).hasMissing ? 'ours' : STANDS_ALONE.test(text) ? 'alone' : 'joined';
    const last = stretches.at(-1);
    if (last?.kind === kind && kind !== 'alone') last.text += text;
    else stretches.push({ text, kind });
  }
  return stretches;
}

/** From left to right. */
export function piecesOf(line: string, face: Typeface, isBold: boolean, pictures: Pictures): Piece[] {
  const pieces = stretchesOf(line, face).map(({ text, kind }): Piece => {
    const system = { text, isBold, isRightToLeft: false };
    return kind === 'ours' ? face.shape(text) : { system, width: pictures.widthOf(system) };
  });
  const rightToLeft = count(line, RIGHT_TO_LEFT);
  if (!rightToLeft) return pieces;
  // Only the system can put such a line in order. It keeps the width for which it was broken.
  const system = { text: line, isBold, isRightToLeft: 2 * rightToLeft >= count(line, /\p{L}/gu) };
  return [{ system, width: totalWidth(pieces) }];
}

export const totalWidth = (pieces: Piece[]): number => pieces.reduce((sum, { width }) => sum + width, 0);
