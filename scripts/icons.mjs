// Draws the app's icons: node scripts/run.mjs scripts/icons.mjs
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/browser';

const INK = '#2A4178';
const PALE_INK = '#AEC0EE';
const PAPER = '#F6F1E7';
const GREEN = '#8CCFA9';

/** One winding line that is both a gut and four lines of writing, with a full stop. */
const mark = (line, stop = line) => `
  <path d="M73 26H36a8 8 0 0 0 0 16H64a8 8 0 0 1 0 16H36a8 8 0 0 0 0 16H58"
    fill="none" stroke="${line}" stroke-width="7.5" stroke-linecap="round"/>
  <circle cx="71.5" cy="74" r="5" fill="${stop}"/>`;

/** Lucide's outlines, as on the app's own buttons. */
const outline = (path) => `
  <path d="${path}" transform="translate(26 26) scale(2)"
    fill="none" stroke="${PAPER}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`;
const PLUS = 'M5 12h14M12 5v14';
const WIND = 'M12.8 19.6A2 2 0 1 0 14 16H2M17.5 8a2.5 2.5 0 1 1 2 4H2M9.8 4.4A2 2 0 1 1 11 8H2';

const ground = (corner = 0) => `<rect width="100" height="100" rx="${corner}" fill="${INK}"/>`;
const scaled = (scale, drawing) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;
const onInk = mark(PAPER, GREEN);

const ICONS = {
  'assets/icon.png': [1024, ground() + onInk],
  // Android crops these to the middle two thirds, and then to a shape of the launcher's choice.
  'assets/adaptive-icon.png': [1024, scaled(0.64, onInk)],
  'assets/monochrome-icon.png': [1024, scaled(0.64, mark('#000'))],
  'assets/notification-icon.png': [96, scaled(1.5, mark('#FFF'))],
  'assets/splash.png': [512, mark(INK)],
  'assets/splash-dark.png': [512, mark(PALE_INK)],
  'public/icon-192.png': [192, ground(22) + onInk],
  'public/icon-512.png': [512, ground(22) + onInk],
  'public/icon-maskable.png': [512, ground() + scaled(0.9, onInk)],
  'public/shortcut-bowel.png': [192, ground(50) + outline(PLUS)],
  'public/shortcut-gas.png': [192, ground(50) + outline(WIND)],
};

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [file, [size, drawing]] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`);
  await page.screenshot({ path: `app/${file}`, omitBackground: true });
}
await browser.close();
