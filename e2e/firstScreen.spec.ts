import { expect, test } from '@playwright/test';
import { firstScreenKb } from './support/firstScreen';

test('the first screen loads at most 1 MB of gzipped JavaScript, which a browser may keep', async ({ page }) => {
  const entry = page.waitForResponse(/\/entry-\w+\.js$/);
  expect(await firstScreenKb(page)).toBeLessThanOrEqual(1000);
  expect((await entry).headers()).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  for (const path of ['/', '/service-worker.js'])
    expect((await page.request.get(path)).headers()['cache-control']).toContain('max-age=0');
});
