import { expect, test } from '@playwright/test';
import { button, openApp } from './support/app';
import { importCsv } from './support/import';

const LUNCHES = ['chicken with onion', 'salmon and rice', 'rice with garlic', 'egg and spinach', 'salmon and leeks'];

/** Fifty lunches, with bloating six hours after the onion, the garlic and the leeks. */
const rows = [...Array(50).keys()].flatMap((index) => {
  const day = new Date(Date.UTC(2026, 0, 5 + index)).toISOString().slice(0, 10);
  const lunch = (index + Math.floor(index / 7) ** 2) % LUNCHES.length;
  return [
    `${day}T07:30Z,bowel,4,,,`,
    `${day}T12:00Z,meal,,${LUNCHES[lunch]},,`,
    ...(lunch % 2 ? [] : [`${day}T18:00Z,symptom,,,bloating,6`]),
  ];
});

test('typed meals name the real trigger, with the meals that held it, swaps and a food test', async ({ page }) => {
  await openApp(page, { now: '2026-02-25T12:00:00Z' });
  await importCsv(page, ['time,kind,bristol,words,name,severity', ...rows].join('\n'));
  await page.goto('/insights');
  await button(page, 'Start 7-day trial').click();
  await button(page, /^Fructans, Likely\. Mostly from .*onion.*linked to bloating.*5 to 7 hours later/).click();
  await expect(page.getByText('In place of onion')).toBeVisible();
  await expect(page.getByText('Rice with garlic', { exact: true })).toBeVisible();
  await expect(button(page, /Bloating, 6 of 10, 6 h later/).first()).toBeVisible();

  await button(page, 'Test this food').click();
  await expect(page.getByText('Is a test safe for you?')).toBeVisible();
  for (const no of await page.getByRole('radio', { name: 'No', exact: true }).all()) await no.click();
  await button(page, 'Continue').click();
  await expect(page.getByText(/have onion \(¼ of one\) at breakfast/)).toBeVisible();
  await button(page, 'Start tomorrow').click();
  await expect(page.getByText(/Your test of fructans starts/).last()).toBeVisible();
});
