import { clampRgb, differenceCiede2000, lrgb, wcagContrast } from 'culori';
import { expect, test } from 'vitest';
import { bandOf, BRISTOL_TYPES } from '../../src/diary/bristol';
import { bristolColor } from '../../src/diary/bristolColors';

/** Machado, Oliveira and Fernandes (2009), at full severity. culori's filters apply these to sRGB, not linear light. */
// prettier-ignore
const EYES = {
  'full colour vision': [[1, 0, 0], [0, 1, 0], [0, 0, 1]],
  protanopia: [[0.152286, 1.052583, -0.204868], [0.114503, 0.786281, 0.099216], [-0.003882, -0.048116, 1.051998]],
  deuteranopia: [[0.367322, 0.860646, -0.227968], [0.280085, 0.672501, 0.047413], [-0.01182, 0.04294, 0.968881]],
  tritanopia: [[1.255528, -0.076749, -0.178779], [-0.078411, 0.930809, 0.147602], [0.004733, 0.691367, 0.3039]],
};

function seen(color, matrix) {
  const light = lrgb(color);
  const [r, g, b] = matrix.map(([red, green, blue]) => red * light.r + green * light.g + blue * light.b);
  return clampRgb({ mode: 'lrgb', r, g, b });
}

const difference = differenceCiede2000();

test.each(Object.entries(EYES))('with %s, no two types look alike, least of all across bands', (_, matrix) => {
  for (const one of BRISTOL_TYPES)
    for (const other of BRISTOL_TYPES.filter((type) => type > one)) {
      const apart = difference(seen(bristolColor(one).fill, matrix), seen(bristolColor(other).fill, matrix));
      expect(apart, `types ${one} and ${other}`).toBeGreaterThan(bandOf(one) === bandOf(other) ? 10 : 12);
    }
});

test('a digit can be read on every type’s colour', () => {
  for (const { fill, text } of BRISTOL_TYPES.map(bristolColor)) expect(wcagContrast(fill, text)).toBeGreaterThan(4.5);
});
