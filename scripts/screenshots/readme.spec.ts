// Writes the README's pictures from the sample diary. The report's picture needs Poppler's pdftoppm.
import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { button, openApp, openSample, openTab } from '../../e2e/support/app';

const FOLDER = 'docs/images';

/** Long enough for a sheet to slide in and a chart to be drawn. */
const SETTLE_MS = 1500;

test('pictures for the README', async ({ page }) => {
  async function picture(name, ready) {
    await expect(ready.first()).toBeVisible();
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  await openApp(page, { now: '2027-01-28T16:20:00Z' });
  await openSample(page);
  await picture('diary', button(page, /January, type/));

  await page.emulateMedia({ colorScheme: 'dark' });
  await button(page, 'Log').click();
  await page.getByRole('radio', { name: /^Type 4,/ }).click();
  await picture('log', button(page, 'Save'));
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await page.emulateMedia({ colorScheme: 'light' });
  await openTab(page, 'Insights');
  await picture('insights', button(page, /^Lactose/));

  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Statistics');
  await picture('statistics', page.locator('canvas').filter({ visible: true }));

  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export PDF').click();
  execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '100', await (await download).path(), `${FOLDER}/report`]);
});
