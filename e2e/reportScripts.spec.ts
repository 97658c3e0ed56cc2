import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { readPdf } from '../core/test/support/pdf';
import { button, openApp, openSample, openSetting } from './support/app';

test('the browser draws what the report’s fonts lack', async ({ page }, { outputDir }) => {
  await openApp(page);
  await openSample(page);
  await openSetting(page, 'Doctor’s report');
  await page.getByLabel('Your name').fill('王小明');
  await page.getByLabel('Your questions').fill('Is ≥ 3 usual? 🤔\nهل أحتاج إلى فحص؟');
  const downloading = page.waitForEvent('download');
  await button(page, 'Export PDF').click();
  await (await downloading).saveAs(`${outputDir}/report.pdf`);

  const bytes = readFileSync(`${outputDir}/report.pdf`);
  const { text } = await readPdf(bytes);
  expect(text).toContain('Is 3 usual?');
  expect(text).not.toContain('�');
  // The name's three characters as on page one and as in the margins, the sign, the emoji and the Arabic line.
  expect(bytes.toString('latin1').match(/DCTDecode/g)).toHaveLength(9);
});
