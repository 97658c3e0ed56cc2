import { expect, test } from '@playwright/test';
import { finish } from '../core/src/job';
import { button, openApp, openSetting, openTab, sheet } from './support/app';
import { violations } from './support/axe';
import { importBundled } from './support/core';
import { importCsv } from './support/import';

const { exportCsv } = await importBundled('core/src/files/export/csv.ts');
const { challengeOf, gutOf, programmeOf } = await importBundled('core/test/evidence/foodTests/programmeFixtures.ts');

const importRecords = (page, records) => importCsv(page, Buffer.from(finish(exportCsv(records))).toString());

const heading = (page, name) => page.getByRole('heading', { name });
const card = (page) => page.getByRole('region', { name: 'Low-FODMAP programme' });
const row = (page, name) => page.getByRole('group', { name, exact: true });
const on = (page, day, path = '/') => openApp(page, { now: `2027-${day}T09:00Z`, path });

async function typeMeal(page, words) {
  await button(page, 'Food').click();
  await sheet(page).getByRole('textbox', { name: 'What did you have?' }).fill(words);
}

test('programme: from the safety questions to a table, though the trial ends on the way', async ({ page }) => {
  test.slow();
  await on(page, '01-06');
  await importRecords(
    page,
    gutOf('2026-12-05', '2027-01-05', (day) => Number(day.slice(-2)) % 4 > 0),
  );
  await on(page, '01-06');
  await openSetting(page, 'Low-FODMAP programme');
  await expect(page.getByText('Involve a dietitian')).toBeVisible();
  await button(page, 'Start 7-day trial').click();
  await button(page, 'Check that it suits me').click();
  await expect(heading(page, 'Is a test safe for you?')).toBeVisible();
  for (const no of await page.getByRole('radio', { name: 'No', exact: true }).all()) await no.click();
  await button(page, 'Continue').click();
  await expect(page.getByText('Ask your doctor for a coeliac test first')).toBeVisible();
  await button(page, 'Change my answers').click();
  await page
    .getByRole('radiogroup', { name: /coeliac/ })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await button(page, 'Continue').click();
  for (const weeks of [3, 2]) {
    await button(page, /^Decrease/).click();
    await expect(page.getByText(`${weeks} weeks`, { exact: true })).toBeVisible();
  }
  await page.getByRole('checkbox', { name: 'Fructose' }).check();
  await button(page, 'Start the programme').click();
  await expect(card(page)).toContainText('Eat as usual');
  await page.getByRole('textbox', { name: 'Look up a food' }).fill('hummus');
  await expect(page.getByText(/^Chickpeas: high in GOS/).first()).toBeVisible();
  await on(page, '01-06', '/food-test/new?chip=coffee');
  await expect(heading(page, 'One test at a time')).toBeVisible();

  await on(page, '01-07');
  await expect(card(page)).toContainText('day 1 of 14');
  await typeMeal(page, 'rice with onion');
  await expect(sheet(page).getByText('Onion: high in fructans. Possible swaps: chives')).toBeVisible();
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toBeHidden();

  await on(page, '02-03');
  const isBad = (day) => day >= '2027-01-26' && day <= '2027-01-27';
  await importRecords(page, gutOf('2027-01-06', '2027-02-02', isBad));
  await on(page, '01-21');
  await button(page, 'Open the programme').click();
  await expect(button(page, 'Go on to the challenges')).toBeVisible();
  await button(page, 'Go on to the challenges').click();
  await expect(heading(page, 'Next: Fructose')).toBeVisible();
  await page.getByRole('radio', { name: 'Mango' }).click();
  await button(page, 'I have settled: start today').click();
  await expect(card(page)).toContainText('Have ¼ of a mango today');
  for (const [day, portion] of Object.entries({ 21: '¼ of a mango', 22: 'half a mango', 23: '1 mango' })) {
    await on(page, `01-${day}`);
    await expect(card(page)).toContainText(`Have ${portion} today`);
    await button(card(page), 'Done').click();
    await expect(card(page)).toContainText(`Logged: ${portion}`);
  }
  await on(page, '01-24');
  await expect(card(page)).toContainText('Rest');

  await on(page, '01-26', '/programme');
  await expect(row(page, 'Fructose')).toContainText('No clear reaction to 1 mango');
  await expect(heading(page, 'Next: Lactose')).toBeVisible();
  await button(page, 'I have settled: start today').click();
  await button(card(page), 'Done').click();
  await expect(card(page)).toContainText('Logged');
  await on(page, '01-27', '/programme');
  await button(card(page), 'Done').click();
  await expect(card(page)).toContainText('Logged');
  expect(await violations(page)).toEqual([]);
  await button(page, 'Symptoms or a setback').click();
  await button(sheet(page), /^I have clear symptoms/).click();
  await expect(card(page)).toContainText('Rest');

  await on(page, '02-03', '/programme');
  await expect(row(page, 'Lactose')).toContainText('Troublesome');
  await button(page, 'End the programme').click();
  await button(sheet(page), 'End it').click();
  await expect(heading(page, 'What you can eat')).toBeVisible();
  await on(page, '02-04');
  await expect(card(page)).toBeHidden();
  await typeMeal(page, 'a glass of milk');
  await expect(sheet(page).getByText('Milk: lactose, troublesome in your challenge.')).toBeVisible();
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toBeHidden();
  await openTab(page, 'Insights');
  await expect(row(page, 'Fructose')).toContainText('Fine');
  await on(page, '05-10', '/programme');
  await expect(heading(page, 'Time for a new try')).toBeVisible();
});

test('programme: it says to stop if the diet did not help, and finishes when all is tried', async ({ page }) => {
  await on(page, '01-21');
  const gut = gutOf('2026-12-05', '2027-01-20', (day) => Number(day.slice(-2)) % 2 > 0 || day > '2027-01-10');
  await importRecords(page, [programmeOf({ groups: ['garlic'] }), ...gut]);
  await on(page, '01-21', '/programme');
  await expect(page.getByText('Stop restricting')).toBeVisible();
  await expect(button(page, 'Go back to my usual diet')).toBeVisible();

  await on(page, '01-27');
  await importRecords(page, [...challengeOf('garlic', '2027-01-21'), ...gutOf('2027-01-21', '2027-01-26')]);
  await on(page, '01-27', '/programme');
  await button(page, 'Finish, and eat more').click();
  await expect(row(page, 'Fructans in garlic')).toContainText('No clear reaction to 1 clove of garlic');
});
