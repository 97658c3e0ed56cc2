import { expect, test } from '@playwright/test';
import { button, goBack, openApp, openTab } from './support/app';
import { barsIn } from './support/chart';
import { importCsv } from './support/import';

const heading = (page, name) => page.getByRole('heading', { name });

test('first week: three days give a trend, a time of day and a review, and no month before the diary', async ({
  page,
}) => {
  const stools = ['04T08:00:00Z,bowel,4', '05T08:00:00Z,bowel,4', '05T12:00:00Z,bowel,6', '06T08:00:00Z,bowel,3'];
  const bloating = ['04T19', '05T20', '06T13'].map(
    (hour, place) => `${hour}:00:00Z,symptom,,bloating,${[3, 6, 2][place]}`,
  );
  await openApp(page, { now: '2027-01-06T21:00Z' });
  await importCsv(
    page,
    ['time,kind,bristol,name,severity', ...[...stools, ...bloating].map((row) => `2027-01-${row}`)].join('\n'),
  );

  await openTab(page, 'Statistics');
  await expect(heading(page, '1.3 stools a day, over 3 days.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Bloating on 3 days' })).toBeVisible();
  await expect(heading(page, 'Bloating came most often in the evening: 2 of 3 times.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Type 4: 2 in January', exact: true })).toBeVisible();
  await expect(page.getByText('December')).toHaveCount(0);
  const times = page.getByRole('img', { name: /^Morning: 0, Afternoon: 1, Evening: 2/ }).locator('canvas');
  await expect.poll(async () => (await barsIn(times)).map(({ height }) => Math.round(height / 40))).toEqual([1, 2]);

  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByRole('img', { name: /^Stools a day, 8 Jan 2026 to 6 Jan 2027/ })).toBeVisible();

  await openTab(page, 'Diary');
  await button(page, 'Look back at your week').click();
  await expect(heading(page, '4 stools, most often type 4.')).toBeVisible();
  await expect(page.getByText('Bloating on 3 of 3 days')).toBeVisible();
  await expect(button(page, /^Tuesday,? 5 January, Bloating: Moderate, 6 of 10/)).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Look back at your week')).toBeHidden();
});
