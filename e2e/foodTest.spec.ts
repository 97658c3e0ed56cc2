import { expect, test } from '@playwright/test';
import { finish } from '../core/src/job';
import { button, goBack, openApp, openSample, openSetting, sheet } from './support/app';
import { importCsv } from './support/import';
import { buyPremium } from './support/premium';
import { importBundled } from './support/core';

const { exportCsv } = await importBundled('core/src/files/export/csv.ts');

const { allDone, lactoseTest, ordinary, stoolsOf, upsetBy } = await importBundled(
  'core/test/evidence/foodTests/fixtures.ts',
);

const importRecords = (page, records) => importCsv(page, Buffer.from(finish(exportCsv(records))).toString());

const heading = (page, name) => page.getByRole('heading', { name });
const card = (page) => page.getByRole('region', { name: 'Food test' });
const question = (page, name) => page.getByRole('radiogroup', { name });
const answer = (group, name) => group.getByRole('radio', { name, exact: true });

async function answerAllNo(page) {
  await expect(heading(page, 'Is a test safe for you?')).toBeVisible();
  for (const no of await answer(page, 'No').all()) await no.click();
}

test('food test: a food that upsets is confirmed, though the subscription ends on the way', async ({ page }) => {
  await openApp(page, { now: '2026-12-20T12:00Z', path: '/food-test/new?chip=lactose' });
  await expect(button(page, 'Start 7-day trial')).toBeVisible();
  await buyPremium(page);
  await openApp(page, { now: '2027-01-06T12:00Z' });
  await importRecords(page, stoolsOf(lactoseTest({ startDay: '2026-12-09' }), ordinary));

  await openApp(page, { path: '/food-test' });
  await button(page, 'Test a food').click();
  await button(page, 'Lactose').click();
  await answerAllNo(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('The test is not blinded')).toBeVisible();
  await expect(page.getByText(/^From tomorrow, 7 Jan, to 3 Feb/)).toBeVisible();
  await expect(page.getByText(/the chance of showing it is about \d in 10/)).toBeVisible();
  await button(page, 'Start tomorrow').click();

  const days = page.getByRole('img', { name: /^\d+ \w+, With/ });
  await expect(days).toHaveCount(28);
  const labels = await days.evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  const order = labels.map((label) => (label.endsWith('With lactose') ? 'F' : 'N')).join('');
  await openApp(page, { path: '/food-test/new?chip=coffee' });
  await expect(heading(page, 'One test at a time')).toBeVisible();

  await openApp(page, { now: '2027-01-07T09:00Z' });
  await expect(card(page)).toContainText('day 1 of 28');
  await expect(card(page)).toContainText(order[0] === 'F' ? 'Have lactose with breakfast' : 'Go without lactose');
  await answer(card(page), 'Done').click();
  await expect(answer(card(page), 'Done')).toBeChecked();

  await openApp(page, { now: '2027-02-03T21:00Z' });
  await answer(question(page, /on 3 February/), 'Not done').click();
  await expect(answer(question(page, /on 3 February/), 'Not done')).toBeChecked();
  await importRecords(page, stoolsOf(lactoseTest({ order }), upsetBy({ bristol: 7, pain: true })));

  await openApp(page, { now: '2027-02-04T09:00Z' });
  await button(page, 'See the result').click();
  await expect(heading(page, 'Lactose affected you in this test.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^14 of the 14 periods with the food had more symptoms/ })).toBeVisible();
  await expect(page.getByText(/^Of 28 days: 1 done, 1 not done and 26 not marked/)).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^Stools of type (5 to )?7, .* hours later: 42 of 42 with/ }),
  ).toBeVisible();
  await button(page, 'Test it again').click();
  await expect(button(page, 'See Premium')).toBeVisible();
});

test('food test: too little to go on is called unclear, never cleared', async ({ page }) => {
  const planned = lactoseTest();
  const ill = () => sheet(page).getByRole('switch', { name: /^I was ill/ });
  await openApp(page, { now: '2027-02-03T12:00Z' });
  await importRecords(page, [planned, ...allDone(planned), ...stoolsOf(planned, ordinary, [7])]);
  await openApp(page, { path: '/food-test/test' });
  await button(page, /^8 January, Without, done/).click();
  await ill().click();
  await expect(ill()).toBeChecked();

  await openApp(page, { now: '2027-02-05T12:00Z' });
  await button(page, 'See the result').click();
  await expect(heading(page, 'It is still unclear whether you react to lactose.')).toBeVisible();
  await expect(page.getByText(/too close to tell/)).toBeVisible();
  await expect(page.getByText(/1 day left out/)).toBeVisible();

  await button(page, /^9 January, Without, done/).click();
  await expect(sheet(page).getByText(/days can no longer be left out/)).toBeVisible();
  await expect(ill()).toBeHidden();
  await button(sheet(page), 'Close').click();
  await goBack(page);
  await expect(button(page, 'Log')).toBeVisible();
  await expect(card(page)).toBeHidden();
});

test('food test: of two open tests one is kept, and it can be stopped for strong symptoms', async ({ page }) => {
  await openApp(page, { now: '2027-01-10T12:00Z' });
  await importRecords(page, [lactoseTest(), lactoseTest({ id: 'other', chipId: 'fried', food: 'fried' })]);
  await openApp(page);
  await button(page, 'Choose one').click();
  await button(page, /^Lactose, .*Under way/).click();
  await button(page, 'Keep this one, stop the rest').click();
  await expect(card(page)).toContainText('Have lactose with breakfast and lunch');

  await button(page, 'Stop the test').click();
  await button(sheet(page), 'Stop: symptoms were strong').click();
  await expect(page.getByText('The test was stopped before it could give an answer.')).toBeVisible();
  await expect(page.getByText(/See your doctor before you have this food again/)).toBeVisible();
  await expect(button(page, 'Test it again')).toBeHidden();
});

test('food test: the safety screen turns away alcohol, untested gluten and each risk', async ({ page }) => {
  const barred = heading(page, 'This test is not for you');
  await openApp(page);
  await buyPremium(page);
  await openApp(page, { path: '/food-test/new?chip=alcohol' });
  await expect(page.getByText(/never asks anyone to drink alcohol/)).toBeVisible();

  await openApp(page, { path: '/food-test/new?chip=gluten' });
  await expect(button(page, '7 questions left')).toBeDisabled();
  await answerAllNo(page);
  await button(page, 'Continue').click();
  await expect(page.getByText(/Ask your doctor for a coeliac test first/)).toBeVisible();
  await button(page, 'Change my answers').click();
  await answer(question(page, /coeliac/), 'Yes').click();

  for (const risk of [/hives/, /flare/, /pregnant/, /under 18/, /eating disorder/, /blood/]) {
    await answer(question(page, risk), 'Yes').click();
    await button(page, 'Continue').click();
    await expect(barred).toBeVisible();
    await expect(page.getByRole('alert').filter({ hasText: /doctor/ })).toBeVisible();
    await button(page, 'Change my answers').click();
    await answer(question(page, risk), 'No').click();
  }
  await button(page, 'Continue').click();
  await expect(button(page, 'Start tomorrow')).toBeEnabled();
});

test('food test: the sample diary has a verdict, on the list and on the row in Insights', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T12:00Z' });
  await openSample(page);
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByText('Food test: affects you')).toBeVisible();
  await openSetting(page, 'Food tests');
  await button(page, /^Lactose, .*Affects you/).click();
  await expect(heading(page, 'Lactose affected you in this test.')).toBeVisible();
  await button(page, 'Leave sample').click();
  await expect(page.getByRole('tab', { name: 'Care' })).toBeVisible();
});
