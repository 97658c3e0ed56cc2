import { expect, test } from 'vitest';
import { recordsSource } from '../../src/report/gather';
import { clustersOf } from '../../src/report/pdf/pieces';
import { SYSTEM_PIXELS } from '../../src/report/pdf/systemType';
import { printReport } from '../../src/report/printReport';
import { reportMaker } from '../../src/report/reportMaker';
import { stool } from '../support/diary';
import { readPdf } from '../support/pdf';
import { fonts, OPTIONS } from './support';

/** No more of a JPEG than its size. The browser's tests have real ones. */
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, 1, 0, 1, 3, 0, 0);

async function print(note, options = {}) {
  const drawn = [];
  const system = {
    widthOf: ({ text }) => clustersOf(text).length * SYSTEM_PIXELS,
    draw: async (text, _color, frame) => (drawn.push({ ...text, ...frame }), JPEG),
  };
  const make = reportMaker((...order) => printReport(...order, system));
  const source = recordsSource([stool('2026-03-05T09:00', 4, { note })]);
  const made = await make(source, { ...OPTIONS, sections: ['entries', 'notes'], ...options }, fonts);
  return { made, drawn, texts: drawn.map(({ text }) => text), ...(await readPdf(made.bytes)) };
}

test('the system draws what the fonts lack: joined letters and emoji whole, and each sign once', async () => {
  const { made, text, texts } = await print('pain ≥ 7 肚子肚子 क्षमता ปวดท้อง 👩🏽‍⚕️🇬🇧🇫🇷 1️⃣ then ok');
  expect(texts).toEqual(['≥', '肚', '子', 'क्षमता', 'ปวดท้อง', '👩🏽‍⚕️', '🇬🇧', '🇫🇷', '1️⃣']);
  expect(text).toMatch(/pain 7 then ok/);
  expect([made.hasMissingCharacters, text.includes('�')]).toEqual([false, false]);
  expect(
    Buffer.from(made.bytes)
      .toString('latin1')
      .match(/DCTDecode/g),
  ).toHaveLength(texts.length);
});

test('a line with Arabic or Hebrew goes to the system whole, in the direction of most of its letters', async () => {
  const { drawn } = await print('Ate حمص with bread\nלקחתי 2 mg אחרי האוכל', { name: 'محمد' });
  expect(drawn).toMatchObject([
    { text: 'محمد', isRightToLeft: true, isBold: true },
    { text: '“Ate حمص with bread', isRightToLeft: false },
    { text: 'לקחתי 2 mg אחרי האוכל”', isRightToLeft: true },
  ]);
});

test('a long text with no spaces is broken to fit, and never between a letter and its mark', async () => {
  const note = 'น้ำที่'.repeat(100);
  const { drawn, texts } = await print(note);
  expect(texts.filter((line) => !/^(น้ำ|ที่)+$/.test(line))).toEqual([]);
  expect(Math.max(...drawn.map(({ width }) => (width / SYSTEM_PIXELS) * 8.5))).toBeLessThan(305);
});
