import { expect, test } from '@playwright/test';
import { button, goBack, openApp, openSetting, openTab, saveSheet, sheet } from './support/app';
import { violations } from './support/axe';
import { importCsv } from './support/import';

test('treatment: measurements are added, corrected and charted, and their warnings call the care team', async ({
  page,
}) => {
  const field = (name) => sheet(page).getByRole('textbox', { name, exact: true });
  const choose = (name) => sheet(page).getByRole('radio', { name, exact: true }).click();
  const alert = (text) => page.getByRole('alert').filter({ hasText: text });
  async function add(...choices) {
    await button(page, 'Add a measurement').click();
    for (const name of choices) await choose(name);
  }
  await openApp(page, { now: '2027-01-06T21:00Z' });
  await importCsv(
    page,
    [
      'time,kind,bristol,blood,name,value,unit',
      '2026-08-03T08:00Z,measurement,,,weight,72,kg',
      '2026-10-12T08:00Z,measurement,,,calprotectin,240,µg/g',
      ...[10, 11, 12, 13, 14, 15].map((hour) => `2027-01-06T${hour}:00Z,bowel,6,obvious,,,`),
    ].join('\n'),
  );
  await openSetting(page, 'About me');
  await page.getByRole('textbox', { name: 'Phone number' }).pressSequentially('020 7946 0123');
  await goBack(page);

  await openSetting(page, 'Measurements');
  await add('st and lb');
  await field('Stone').fill('10');
  await field('Pounds').fill('7');
  await saveSheet(page);
  await expect(
    page.getByText(/Your weight fell by 7%, from 11\sst\s4.7\slb on 3 Aug 2026 to 10\sst\s7\slb/),
  ).toBeVisible();

  await add('Temperature');
  await field('Temperature in °C').fill('384');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByText('That cannot be right in °C.')).toBeVisible();
  await field('Temperature in °C').fill('38,4');
  await saveSheet(page);
  await expect(alert('Go to hospital now')).toBeVisible();
  await expect(button(page, 'Call your care team on 020 7946 0123')).toHaveCount(2);

  await add('Calprotectin', 'Above (>)');
  await field('Calprotectin in µg/g').fill('1800');
  await saveSheet(page);
  await add('Something else');
  await field('What do you call it?').fill('Ferritin');
  await field('Value').fill('<12');
  await field('Unit').fill('µg/L');
  expect(await violations(page)).toEqual([]);
  await saveSheet(page);

  await button(page, /^10\sst\s7\slb/).click();
  await field('Stone').fill('11');
  await saveSheet(page);
  await expect(page.getByText('Your weight fell')).toBeHidden();

  await goBack(page);
  await openTab(page, 'Statistics');
  for (const name of [
    /^Weight was 11\sst\s4.7\slb on 3 Aug 2026, and 11\sst\s7\slb on 6 Jan 2027/,
    /^Calprotectin was 240\sµg\/g on 12 Oct 2026, and >1800\sµg\/g/,
    /^Ferritin was <12\sµg\/L on 6 Jan/,
  ])
    await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Weight: 2 readings/ }).locator('canvas')).toBeVisible();

  await page.goto('/day/2027-01-06');
  await expect(alert('Go to hospital now')).toBeVisible();
  await button(page, /^Edit Temperature/).click();
  await button(sheet(page), 'Delete').click();
  await expect(alert('Go to hospital now')).toBeHidden();
  await expect(alert('Get hospital care today')).toBeVisible();
});
