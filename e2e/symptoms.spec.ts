import { expect, test } from '@playwright/test';
import { button, openApp, openSetting, saveSheet, sheet } from './support/app';
import { violations } from './support/axe';

const NOW = '2027-01-20T15:00Z';

const radio = (page, name) => sheet(page).getByRole('radio', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const row = (page, name) => button(page, new RegExp(`^Edit ${name}`));
const openDay = (page, date) => openApp(page, { path: `/day/2027-01-${date}` });

async function tap(page, ...controls) {
  for (const control of controls) await control.click();
  await expect(sheet(page)).toBeHidden();
}

test('symptom: three taps log one, several go together, and each can be corrected and deleted', async ({ page }) => {
  await openApp(page, { now: NOW });
  const open = button(page, 'Symptom');
  await tap(page, open, checkbox(page, 'Bloating'), radio(page, 'Moderate'));

  await open.click();
  await radio(page, 'Mild').click();
  await expect(page.getByText('Choose a symptom first.')).toBeVisible();
  await radio(page, '1 h ago').click();
  await checkbox(page, 'Pain').click();
  await checkbox(page, 'Something else').click();
  await page.getByLabel('What do you call it?').fill('Burping');
  await button(page, /^More/).click();
  for (const name of ['8 of 10', 'Mild', 'Lower left', '30 min']) await radio(page, name).click();
  expect(await violations(page)).toEqual([]);
  await saveSheet(page);
  await expect(page.getByText(/^You logged pain of 8 out of 10 on 20 Jan/)).toBeVisible();

  await openDay(page, 20);
  await expect(row(page, 'Bloating')).toHaveAccessibleName(/15:00.*\b5\b/);
  await expect(row(page, 'Burping')).toHaveAccessibleName(/14:00.*\b2\b/);
  await row(page, 'Pain').click();
  for (const name of ['8 of 10', 'Lower left', '30 min']) await expect(radio(page, name)).toBeChecked();
  await expect(radio(page, 'Burping')).toBeVisible();
  await tap(page, radio(page, '4 of 10'), button(page, 'Save'));
  await expect(row(page, 'Pain')).toHaveAccessibleName(/14:00.*\b4\b/);
  await expect(page.getByText(/^You logged pain/)).toBeHidden();

  await tap(page, row(page, 'Bloating'), button(sheet(page), 'Delete'));
  await expect(row(page, 'Bloating')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(row(page, 'Bloating')).toBeVisible();
});

test('symptom: the check-in knows what was logged, and a period is a first and a last day', async ({ page }) => {
  await openApp(page, { now: NOW, path: '/day/2027-01-14' });
  const [checkIn, save] = [button(page, /^Check.in/), button(page, 'Save')];
  await tap(page, button(page, 'Symptom'), checkbox(page, 'Pain'), radio(page, '6 of 10'));
  await checkIn.click();
  await expect(radio(page, 'Pain 6 of 10')).toBeChecked();
  await expect(radio(page, 'Pain 5 of 10')).toBeDisabled();
  await tap(page, radio(page, 'Poor'), radio(page, 'First day'), save);
  await expect(page.getByText(/Slept poorly/)).toBeVisible();

  await openDay(page, 20);
  await tap(page, checkIn, radio(page, 'Last day'), save);
  await openDay(page, 19);
  await checkIn.click();
  await expect(page.getByText('From 14 Jan to 20 Jan.')).toBeVisible();
});

test('first week: two questions put what troubles someone first, and never stand in the way', async ({ page }) => {
  await openApp(page, { now: NOW });
  const ask = button(page, 'Set up in two questions');
  await tap(page, button(page, 'Symptom'), checkbox(page, 'Bloating'), radio(page, 'Mild'));
  await ask.click();
  for (const name of ['Heartburn', 'Loose stools', 'Nausea', 'IBS']) await checkbox(page, name).click();
  expect(await violations(page)).toEqual([]);
  await tap(page, button(page, 'Done'));
  await expect(ask).toBeHidden();

  await page.reload();
  await button(page, 'Symptom').click();
  await expect(sheet(page).getByRole('checkbox')).toContainText(['Heartburn', 'Nausea', 'Bloating', 'Pain']);
  await page.keyboard.press('Escape');
  await openSetting(page, 'About me');
  for (const name of ['Loose stools', 'IBS']) await expect(checkbox(page, name)).toBeChecked();
});

test('first week: the questions stay skipped, and the food sheet says what FODMAPs are', async ({ page }) => {
  await openApp(page, { now: NOW });
  const skip = button(page, 'Skip the questions');
  await skip.click();
  await expect(skip).toBeHidden();
  await page.reload();
  await tap(page, button(page, 'Gas'), button(page, 'Save'));
  await expect(skip).toBeHidden();
  await button(page, 'Food').click();
  await expect(sheet(page).getByText(/^FODMAPs are sugars/)).toBeVisible();
});
