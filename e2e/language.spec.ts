import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { readPdf } from '../core/test/support/pdf';
import { button, openApp, sheet } from './support/app';
import { german } from './support/german';
import { expectSoundLayout } from './support/layout';

const NOW = '2027-03-20T21:00Z';
const [SMALL, USUAL] = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

test.use({ locale: 'de-DE', reducedMotion: 'reduce' });

const press = (page, english) =>
  page
    .getByRole('button', { name: german(english) })
    .first()
    .click();
const tab = (page, english) => page.getByRole('tab', { name: german(english) }).click();

async function openSettings(page) {
  await tab(page, 'Diary');
  await press(page, 'Settings');
}

test('language: it follows the phone, changes at once, and is kept; the report has its own', async ({ page }) => {
  const catalogues = [];
  page.on('request', (request) => catalogues.push(...(request.url().match(/(?<=\/)(de|es)(?=-\w+\.js$)/g) ?? [])));
  const html = page.locator('html');
  await openApp(page, { now: NOW });
  await expect(button(page, /^März 2027/)).toBeVisible();
  await expect(html).toHaveAttribute('lang', 'de');
  expect(catalogues).toEqual(['de']);

  await openSettings(page);
  await press(page, 'Language');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
  await expect(html).toHaveAttribute('lang', 'en');
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(button(page, /^March 2027/)).toBeVisible();

  await openApp(page, { path: '/report' });
  await button(page, 'Try it in the sample diary').click();
  expect(catalogues).toEqual(['de']);
  await page.getByRole('radio', { name: 'Español' }).click();
  const download = page.waitForEvent('download', { timeout: 120_000 });
  await button(page, 'Export PDF').click();
  const { text } = await readPdf(readFileSync(await (await download).path()));
  expect(text).toContain('marzo de 2027');
  expect(text).not.toMatch(/\b(the|days|March)\b/);
  await expect(button(page, 'Export PDF')).toBeVisible();
});

/** Checks the layout at both widths, once what was opened has been drawn. */
function germanGuide(page) {
  async function stop(name) {
    await page
      .getByRole('progressbar', { name: german('Loading') })
      .first()
      .waitFor({ state: 'hidden' });
    for (const size of [SMALL, USUAL]) {
      await page.setViewportSize(size);
      await expectSoundLayout(page, `${name}, ${size.width} wide`);
    }
  }
  async function peek(opener, more = async () => {}) {
    await press(page, opener);
    await sheet(page).getByRole('heading').first().waitFor();
    await more();
    await stop(opener);
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toBeHidden();
  }
  async function visit(opener) {
    const from = page.url();
    await press(page, opener);
    await page.getByRole('button', { name: german('Back') }).waitFor();
    await stop(opener);
    await press(page, 'Back');
    await expect(page).toHaveURL(from);
  }
  return { stop, peek, visit };
}

test('language: in German, a new diary, its sheets and its settings fit at 320 and 390 points', async ({ page }) => {
  const { stop, peek, visit } = germanGuide(page);
  await openApp(page, { now: NOW });
  await page.getByRole('button', { name: german('Set up in two questions') }).waitFor();
  await stop('Empty diary');
  await peek('Log', () => press(sheet(page), 'More'));
  for (const opener of ['Gas', 'Food', 'Symptom', 'Set up in two questions']) await peek(opener);
  await button(page, /^20\. März/).click();
  await peek('Check in');
  await press(page, 'Back');
  await tab(page, 'Groups');
  await stop('Paywall');
  await openSettings(page);
  await stop('Settings');
  await peek('Language');
  for (const row of ['Your foods', 'Sync', 'Backup', 'Import', 'Delete all', 'Subscription']) await visit(row);
});

test('language: in German, a full diary fits at 320 and 390 points', async ({ page }) => {
  const { stop, visit } = germanGuide(page);
  await openApp(page, { now: NOW, path: '/settings' });
  await press(page, 'Sample diary');
  await button(page, /^19\. März, /).waitFor();
  await stop('Full diary');
  await button(page, /^19\. März, /).click();
  await stop('Full day');
  await press(page, 'Back');
  await tab(page, 'Statistics');
  await page.locator('canvas').filter({ visible: true }).last().waitFor();
  await stop('Statistics');
  await visit('Your week in review');
  await tab(page, 'Insights');
  await page
    .getByRole('button', { name: german('food.lactose') })
    .first()
    .waitFor();
  await stop('Insights');
  await visit('food.lactose');
  await tab(page, 'Care');
  await stop('Care');
  for (const row of ['Doctor’s report', 'Medicines and diets', 'Measurements', 'Food tests', 'About me'])
    await visit(row);
});
