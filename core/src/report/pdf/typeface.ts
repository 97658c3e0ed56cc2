import { create, type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

/** Stands for each character that cannot be drawn where there is no system to ask. The page then says so in its footer. */
export const MISSING = '\uFFFD';

/** The font has Devanagari, whose letters would come out in the wrong order without shaping. */
const NEEDS_SHAPING = /[\u0900-\u097F]|[\uA8E0-\uA8FF]/;

/** Soft hyphens and direction marks: they have no shape of their own. */
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Joiners and emoji variants have none either, but the system needs them. */
const JOINER = /\u200C|\u200D|[\uFE00-\uFE0F]/;
const NOTHING: Run = { hex: '', width: 0, hasMissing: false };

/**
 * These would place a letter against its neighbours, or split it into several glyphs. Letters are set one at a time,
 * and reading the table of kerning alone would hold up a phone's screen.
 */
const FEATURES = { kern: false, mark: false, mkmk: false, ccmp: false, liga: false };

export interface Run {
  /** Glyph numbers, as a content stream takes them. */
  hex: string;
  /** At a size of 1. */
  width: number;
  hasMissing: boolean;
}

export interface Typeface {
  embedded: PDFFont;
  shape(text: string): Run;
}

/** One glyph a character, each looked up once: without a JIT, full shaping takes too long for a year of entries. */
export async function embedTypeface(file: PDFDocument, bytes: Uint8Array): Promise<Typeface> {
  const font = create(bytes) as Font;
  const embedded = await file.embedFont(bytes, { subset: true, features: FEATURES });
  const glyphs = new Map<string, Run>();

  function glyphOf(character: string): Run {
    const canDraw =
      character >= ' ' && font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) && !NEEDS_SHAPING.test(character);
    const drawn = canDraw ? character : MISSING;
    const glyph = JOINER.test(character)
      ? NOTHING
      : {
          hex: embedded.encodeText(drawn).asString(),
          width: embedded.widthOfTextAtSize(drawn, 1),
          hasMissing: drawn === MISSING,
        };
    glyphs.set(character, glyph);
    return glyph;
  }

  return {
    embedded,
    shape(text) {
      const run = { hex: '', width: 0, hasMissing: false };
      for (const character of text) {
        const glyph = glyphs.get(character) ?? glyphOf(character);
        run.hex += glyph.hex;
        run.width += glyph.width;
        run.hasMissing ||= glyph.hasMissing;
      }
      return run;
    },
  };
}

/** Text as it is set: accents joined to their letters, and split at its own line breaks. */
export const paragraphsOf = (text: string): string[] =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .split(/[\n\r\u2028\u2029]+/)
    .map((paragraph) => paragraph.replace(/[^\S\u00A0]+/g, ' ').trim());
