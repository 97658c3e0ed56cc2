import { expect, test } from '@playwright/test';
import { simulate, toCsv } from '../bench/triggers/simulate';
import { button, goBack, openApp } from './support/app';
import { importCsv } from './support/import';
import { buyPremium, paywall } from './support/premium';

const NOW = '2026-04-20T12:00:00Z';

/** A CSV of `count` days from 5 January. `rowsOn(day)` gives rows whose `at` is the hour of that day. */
const csvOf = (count, rowsOn) =>
  toCsv([...Array(count).keys()].flatMap((day) => rowsOn(day).map((row) => ({ ...row, at: day * 24 + row.at }))));

const stool = (bristol) => ({ at: 11, kind: 'bowel', bristol });

/** The food on 20 days, with a loose stool on 6 of them; then 6 days of normal stools without it. */
const sixAndSix = (food) =>
  csvOf(26, (day) =>
    day < 20 ? [{ at: 8, kind: 'food', foods: [food] }, ...(day < 6 ? [stool(6)] : [])] : [stool(4)],
  );

async function openInsights(page, csv) {
  await openApp(page, { now: NOW });
  await importCsv(page, csv);
  await page.goto('/insights');
}

test('acceptance 4: with 10 logged days, Insights says that 14 days are needed', async ({ page }) => {
  await openInsights(
    page,
    csvOf(10, () => [stool(4)]),
  );
  await expect(page.getByText('Keep logging — 14 days needed.')).toBeVisible();
  await expect(page.getByText('10 of 14 days logged')).toBeVisible();
  await expect(button(page, 'Start 7-day trial')).toBeHidden();
});

test('acceptance 5: lactose is listed with a positive score and its sample sizes', async ({ page }) => {
  await openInsights(page, sixAndSix('lactose'));
  await button(page, 'Start 7-day trial').click();
  await page.clock.setFixedTime(new Date('2026-04-20T13:07:00Z'));
  await button(page, 'Recompute').click();
  await expect(page.getByText(/From 26 logged days\. Updated .*:07/)).toBeVisible();
  await expect(button(page, /^Lactose,/)).toContainText('Score +1.00 · 6 entries with, 6 without');
  await expect(page.getByText(/This list is not a diagnosis/)).toBeVisible();

  await test.step('when the trial is over, the list and its pages are locked until Premium is bought', async () => {
    await page.clock.setFixedTime(new Date('2026-04-28T12:00:00Z'));
    await page.goto('/insights/food?chip=lactose');
    await button(page, 'See Premium').click();
    await expect(paywall(page)).toBeVisible();
    await buyPremium(page);
    await expect(page.getByText(/6 entries with, 6 without/)).toBeVisible();
  });
});

test('a simulated trigger leads the list, its evidence can be read, and days can be left out', async ({ page }) => {
  const trigger = { food: 'gluten', peak: 8, stool: 1.5, gas: 0.3, pain: 1 };
  const adjust = (person) => ({ ...person, triggers: [trigger], stoolsADay: 2.6, usualBristol: 3.7, skipsDay: 0 });
  await openInsights(page, toCsv(simulate({ seed: 1, days: 90, triggerCount: 1, adjust }).rows));
  await button(page, 'Start 7-day trial').click();
  await expect(page.getByRole('heading', { name: 'What stands out: gluten.' })).toBeVisible();
  const gluten = button(page, /^Gluten, Likely\. Likely linked to looser stools/);
  await expect(gluten).toContainText('coeliac test');

  await gluten.click();
  await expect(page.getByRole('img', { name: /4 to 8 hours later: \d+ of \d+.*Your usual level/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Each time, and what followed' })).toBeVisible();
  await expect(button(page, 'Test this food')).toBeVisible();
  await goBack(page);

  await button(page, /^Days left out/).click();
  await page.getByLabel('First day').fill('2026-02-01');
  await page.getByLabel('Last day').fill('2026-01-31');
  await expect(page.getByText('The last day is before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill('2026-02-05');
  await button(page, 'Leave out these days').click();
  await expect(button(page, /^Put back/)).toBeVisible();
  await goBack(page);
  await expect(page.getByText(/From 85 logged days/)).toBeVisible();
});
