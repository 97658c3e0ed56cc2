import { create, type Font } from '@cantoo/fontkit';
import { CustomFontSubsetEmbedder, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';

/** Stands for each character that cannot be drawn. The page then says so in its footer. */
export const MISSING = '\uFFFD';

/** The font has Devanagari, whose letters would come out in the wrong order without shaping. */
const NEEDS_SHAPING = /[\u0900-\u097F]|[\uA8E0-\uA8FF]/;

/** Soft hyphens, joiners, direction marks and emoji variants: they have no shape of their own. */
const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]|[\uFE00-\uFE0F]/g;

/** Awaited between slow steps. */
export type Wait = () => Promise<void> | void;

export interface Run {
  /** Glyph numbers, as a content stream takes them. */
  hex: string;
  /** At a size of 1. */
  width: number;
  hasMissing: boolean;
}

export interface Typeface {
  ref: PDFRef;
  shape(text: string): Run;
  /** Writes the glyphs that were used into the document. */
  finish(pause: Wait): Promise<void>;
}

/** One glyph a character, each looked up once: without a JIT, full shaping takes too long for a year of entries. */
export async function embedTypeface(file: PDFContext, bytes: Uint8Array, pause: Wait): Promise<Typeface> {
  await pause();
  const font = create(bytes) as Font;
  await pause();
  const subset = font.createSubset();
  Object.defineProperties(font, {
    createSubset: { value: () => subset },
    layout: { value: (text: string) => ({ glyphs: font.glyphsForString(text) }) },
    // The real table would read the name of every glyph, only to say that the font is upright.
    post: { value: { italicAngle: 0 } },
  });
  const embedded = await CustomFontSubsetEmbedder.for({ create: () => font } as never, bytes);
  const ref = file.nextRef();
  const glyphs = new Map<string, Run>();

  function glyphOf(character: string): Run {
    const canDraw =
      character >= ' ' && font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) && !NEEDS_SHAPING.test(character);
    const drawn = canDraw ? character : MISSING;
    const glyph = {
      hex: embedded.encodeText(drawn).asString(),
      width: embedded.widthOfTextAtSize(drawn, 1),
      hasMissing: drawn === MISSING,
    };
    glyphs.set(character, glyph);
    return glyph;
  }

  // fontkit reads a table when it is first needed: that of the characters here, and that of the outlines next.
  await pause();
  font.hasGlyphForCodePoint(0);
  await pause();
  glyphOf(' ');
  await pause();

  return {
    ref,
    async finish(pause) {
      // Cutting the font down and compressing it are too slow for one step.
      await pause();
      const encoded = subset.encode();
      subset.encode = () => encoded;
      await pause();
      await embedded.embedIntoContext(file, ref);
      await pause();
    },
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
