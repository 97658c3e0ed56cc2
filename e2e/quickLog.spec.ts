import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { button, goBack, logStool, openApp, openSample, openSetting, saveSheet } from './support/app';

const GAS = readFileSync('core/test/diary/inbox/entry.txt', 'utf8');
const now = '2026-03-02T12:00Z';

const today = (page) => button(page, /^2 March,/);
const waiting = (page) => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('inbox/')));
const surfaceWrites = (page, name, text) =>
  page.evaluate(([name, text]) => localStorage.setItem(`inbox/${name}`, text), [name, text]);

test('acceptance 11: gas logged while the app is closed appears, once, at the next opening', async ({ page }) => {
  await page.goto('/icon-192.png');
  await surfaceWrites(page, 'cut.json', GAS.slice(0, 30));
  await surfaceWrites(page, 'gas.json', GAS);
  await openApp(page, { now });
  await expect(today(page)).toHaveAccessibleName(/gas/);
  await expect(page.getByText(/^Quick log, today 0?9:10$/)).toBeVisible();
  await button(page, /^Yes, confirm/).click();
  await expect(page.getByText('Was the gas moderate?')).toBeHidden();

  // As after a crash between the commit and the deletion.
  await surfaceWrites(page, 'gas.json', GAS);
  await page.reload();
  await expect.poll(() => waiting(page)).toEqual([]);
  await expect(today(page)).toHaveAccessibleName(/gas/);
  await expect(page.getByText(/^Quick log,/)).toBeHidden();

  await openSetting(page, 'Quick logging');
  await expect(page.getByText('1 quick log could not be read')).toBeVisible();
});

test('an installed app’s shortcut logs the last-used type, and only after a tap', async ({ page, request }) => {
  const { shortcuts, icons } = await (await request.get('/manifest.webmanifest')).json();
  for (const { src } of [...icons, ...shortcuts.flatMap(({ icons }) => icons)])
    await expect(await request.get(src)).toBeOK();

  await openApp(page, { now: '2026-03-01T12:00Z' });
  await logStool(page, 6);
  await openApp(page, { now, path: shortcuts[0].url });
  await expect(page.getByText('Type 6, mushy and ragged')).toBeVisible();
  await goBack(page);
  await expect(today(page)).not.toHaveAccessibleName(/type/);

  await page.goto(shortcuts[0].url);
  await button(page, shortcuts[0].name).dblclick();
  await expect(today(page)).toHaveAccessibleName(/type 6.* 1 stool/);
  await expect(page.getByText('Was it type 6?')).toBeVisible();

  await button(page, 'Change this quick log').click();
  await page.getByRole('radio', { name: /^Type 2,/ }).click();
  await saveSheet(page);
  await expect(today(page)).toHaveAccessibleName(/type 2/);
  await expect(page.getByText(/^Was it/)).toBeHidden();
});

test('a quick log made while the sample is shown goes to the real diary', async ({ page }) => {
  await openApp(page, { now });
  await openSample(page);
  await surfaceWrites(page, 'gas.json', GAS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => waiting(page)).toEqual([]);
  await page.goto('/');
  await expect(page.getByText('Was the gas moderate?')).toBeVisible();
});

test('the privacy policy and the terms open from their public addresses', async ({ page }) => {
  await openApp(page, { path: '/legal/privacy' });
  await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
  await page.goto('/legal/terms');
  await expect(page.getByText(/not a medical device/)).toBeVisible();
});
