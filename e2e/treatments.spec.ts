import { expect, test } from '@playwright/test';
import { button, goBack, openApp, openSetting, openTab, saveSheet, sheet } from './support/app';
import { importCsv } from './support/import';

const radio = (page, name) => sheet(page).getByRole('radio', { name, exact: true });

async function add(page, what, name) {
  await button(page, `Add a ${what}`).click();
  await sheet(page).getByLabel('Name').fill(name);
}

test('treatment: a taper, an injection and a diet are entered at once, show on their days, and are judged', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-06T12:00Z' });
  const rows = Array.from({ length: 70 }, (_, back) => {
    const day = new Date(Date.UTC(2027, 0, 5 - back)).toISOString().slice(0, 10);
    return `${day}T08:00:00Z,bowel,${(day < '2026-12-01' ? 6 : 3) + (back % 2)}`;
  });
  await importCsv(page, ['time,kind,bristol', ...rows].join('\n'));
  await openSetting(page, 'Medicines');

  await add(page, 'medicine', 'Prednisolone');
  await radio(page, 'A taper').click();
  await sheet(page).getByLabel('Lower by').fill('5');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByText(/^Give the first dose as a number/)).toBeVisible();
  await sheet(page).getByLabel('Dose at first').fill('40 mg');
  await sheet(page).getByLabel('First day').fill('2026-12-01');
  await expect(sheet(page).getByText(/^40 mg, 35 mg, .* 5 mg, until 25 Jan 2027/)).toBeVisible();
  await saveSheet(page);
  await expect(button(page, 'Prednisolone, 15 mg, 5 Jan 2027 to 11 Jan 2027')).toBeVisible();

  await add(page, 'medicine', 'Adalimumab');
  await radio(page, 'Every few days or weeks').click();
  await sheet(page).getByLabel('First day').fill('2026-12-09');
  await saveSheet(page);
  await expect(button(page, 'Adalimumab, every 2 weeks, next on 6 Jan 2027')).toBeVisible();
  await add(page, 'diet', 'No coffee');
  await saveSheet(page);

  await button(page, /^Did it help/).click();
  await button(page, 'Start 7-day trial').click();
  await expect(
    page.getByRole('heading', { name: 'It is too early to say. Look again from 3 Feb 2027.' }),
  ).toBeVisible();
  await button(page, /^Started Prednisolone 40 mg/).click();
  await expect(page.getByRole('img', { name: 'Average Bristol type: 6.5 before, 3.5 after' })).toBeVisible();
  await expect(page.getByRole('heading', { name: /^These troubled you less, .*: looser stools/ })).toBeVisible();
  await expect(page.getByText(/cannot tell them apart: Started Adalimumab \(9 Dec 2026\)/)).toBeVisible();
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Diary');
  await expect(page.getByText('Due today')).toBeVisible();
  await button(page, /^4 January/).click();
  await expect(page.getByText('20 mg')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Missed Prednisolone' }).click();
  await expect(page.getByRole('checkbox', { name: 'Missed Prednisolone' })).toBeChecked();
  await goBack(page);
  await openTab(page, 'Statistics');
  await expect(page.getByRole('img', { name: 'Prednisolone on 29 days' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adalimumab on 3 days' })).toBeVisible();
  await expect(page.getByText(/^Prednisolone, \d+ mg$/)).toHaveText([/40/, /35/, /30/, /25/, /20/, /15/]);
});
