import { create } from '@cantoo/fontkit';
import { expect, test } from 'vitest';
import { startDocument } from '../../src/report/pdf/document';
import { fonts } from './support';

test.each(Object.keys(fonts))(
  '%s: each letter, digit and sign is set as a glyph of its own, at its width',
  async (face) => {
    const { flow } = await startDocument({ title: 'Title', locale: 'en-GB', paper: 'a4' }, fonts);
    const font = create(fonts[face]);
    const drawn = font.characterSet
      .map((codePoint) => ({ character: String.fromCodePoint(codePoint), glyph: font.glyphForCodePoint(codePoint) }))
      .filter(({ character }) => /[\p{L}\p{N}\p{P}\p{S}]/u.test(character))
      .map((known) => ({ ...known, ...flow.type.faces[face].shape(known.character) }))
      .filter(({ hasMissing }) => !hasMissing);
    const changed = drawn.filter(
      ({ glyph, hex, width }) => hex.length !== 4 || Math.round(width * font.unitsPerEm) !== glyph.advanceWidth,
    );
    expect(drawn.length).toBeGreaterThan(800);
    expect(changed.map(({ character }) => character)).toEqual([]);
  },
);
