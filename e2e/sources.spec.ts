import { expect, test } from '@playwright/test';
import { button, openApp, openTab } from './support/app';

test('medical advice leads to its sources, which open outside the app', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => (window.open = (url) => ((document.body.dataset.opened = String(url)), null)));
  await openTab(page, 'Care');
  await button(page, 'See the sources').click();
  await page.getByRole('button', { name: /^NICE: Coeliac disease/ }).click();
  await expect(page.locator('body')).toHaveAttribute('data-opened', /^https:\/\/www\.nice\.org\.uk\/guidance\/ng20/);
});
