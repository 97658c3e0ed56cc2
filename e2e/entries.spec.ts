import { expect, test } from '@playwright/test';
import { button, logStool, openApp, openSetting, saveSheet, sheet, showBins } from './support/app';
import { settle } from './support/layout';

const NOW = '2027-01-08T12:00Z';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const tick = (page, name) => page.getByRole('checkbox', { name });
const field = (page, name) => sheet(page).getByLabel(name, { exact: true });
const toast = (page, text) => page.locator('[data-sonner-toast]').filter({ hasText: text });
const rows = (page) => button(page, /^Edit /);
const tapOutside = (page) => page.mouse.click(195, 4);

async function done(page) {
  // The footer grows to say what was recorded.
  await settle(page);
  await button(page, 'Done').click();
  await expect(sheet(page)).toBeHidden();
}

test('taps: a time chosen on a day’s page is in that day, and the toast names any other', async ({ page }) => {
  await openApp(page, { now: '2027-01-08T00:30Z' });
  await openSetting(page, 'Day starts at');
  await button(page, /^Increase/).click({ clickCount: 4 });
  await done(page);
  await expect(button(page, 'Day starts at, 4:00')).toBeVisible();

  async function gasAt(time) {
    await button(page, 'Gas').click();
    await radio(page, 'Other date and time').click();
    await field(page, 'Time').fill(time);
  }
  await openApp(page, { path: '/day/2027-01-06' });
  await gasAt('20:00');
  await saveSheet(page);
  await gasAt('02:00');
  await expect(sheet(page).getByText('2:00 on 7 Jan counts as 6 Jan')).toBeVisible();
  await saveSheet(page);
  await expect(rows(page)).toHaveText([/20:00/, /e0?2:00/]);

  await button(page, 'Gas').click();
  await radio(page, '15 min ago').click();
  await saveSheet(page);
  await expect(toast(page, 'Saved to 7 Jan: gas')).toBeVisible();

  await button(page, /^Next day/).click();
  await gasAt('20:00');
  await saveSheet(page);
  await expect(rows(page)).toHaveText([/20:00/, /0:15/]);

  await test.step('a year that cannot be is named, and nothing is saved', async () => {
    await gasAt('19:00');
    for (const date of ['1900-01-01', '9999-12-31', '0026-01-07']) {
      await field(page, 'Date').fill(date);
      await button(page, 'Save').press('Enter');
      await expect(sheet(page).getByRole('alert')).toHaveText('Enter a date from 1 Jan 1901 to 7 Jan 2027.');
    }
    await field(page, 'Date').fill('2026-12-31');
    await saveSheet(page);
    await expect(toast(page, 'Saved to 31 Dec 2026: gas')).toBeVisible();
    await expect(rows(page)).toHaveCount(2);
  });
});

test('taps: today’s page moves on at midnight, and the future takes no entries', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T23:40Z') });
  await openApp(page, { path: '/day/2027-01-06' });
  await page.clock.fastForward('30:00');
  await logStool(page, 4);
  await expect(page.getByRole('main', { name: 'Thursday 7 January' })).toContainText(/Type 4.*0:1\d/);

  await openApp(page, { path: '/day/2027-01-08' });
  await expect(page.getByText('Nothing can be added to this day.')).toBeVisible();
  await expect(button(page, /^(Check in|Log|Gas|Food)/)).toHaveCount(0);

  await button(page, 'Back').click();
  await expect(button(page, 'Next month')).toBeDisabled();
});

test('taps: food and its time can be chosen in either order, and a stopped food stays off', async ({ page }) => {
  await openApp(page, { now: NOW, path: '/day/2027-01-08' });
  await button(page, 'Food').click();
  await button(sheet(page), /^Gluten,/).click();
  await radio(page, '1 h ago').click();
  await expect(sheet(page).getByText('At 11:00: gluten')).toBeVisible();
  await expect(button(sheet(page), /^Gluten, Recorded/)).toBeVisible();

  await button(page, 'Another meal').click();
  await radio(page, 'Other date and time').click();
  await field(page, 'Time').fill('18:00');
  await button(sheet(page), /^Coffee,/).click();
  await expect(toast(page, 'in the future')).toBeVisible();
  await field(page, 'Time').fill('08:00');
  await button(sheet(page), /^Sugar,/).click();
  await field(page, 'Date').fill('2027-01-07');
  await expect(toast(page, 'Moved to 7 Jan')).toBeVisible();
  await done(page);
  await expect(rows(page)).toHaveText([/Gluten11:00/]);

  await button(page, 'Back').click();
  await button(page, /^Gluten,/).click();
  await button(page, 'Stop').click();
  await button(page, /^8 January/).click();
  await rows(page).click();
  await field(page, 'Time').fill('11:30');
  await saveSheet(page);
  await expect(rows(page)).toHaveText([/11:30Stopped early/]);
});

test('taps: a ticked food follows every correction of its entry', async ({ page }) => {
  await openApp(page, { now: NOW, path: '/day/2027-01-08' });
  await button(page, 'Log').click();
  await radio(page, /^Type 6,/).click();
  for (const name of ['Alcohol', 'Coffee']) await tick(page, name).click();
  await button(page, 'When?').click();
  await radio(page, '3 h before').first().click();
  await saveSheet(page);
  await expect(rows(page)).toHaveText([/Alcohol0?9:00/, /Coffee~12:00/, /After alcohol, coffee$/]);

  await test.step('its row opens the entry, where it is swapped for another and moved', async () => {
    await button(page, /^Edit Coffee/).click();
    await expect(radio(page, '3 h before').first()).toBeChecked();
    for (const name of ['Coffee', 'Spicy']) await tick(page, name).click();
    await field(page, 'Date').fill('2027-01-07');
    await saveSheet(page);
    await expect(rows(page)).toHaveCount(0);
    await button(page, /^Previous day/).click();
    await expect(rows(page)).toHaveText([/Alcohol0?9:00/, /Spicy~12:00/, /After alcohol, spicy$/]);
  });

  await test.step('it goes with its row or its entry, and returns with Undo', async () => {
    await showBins(page);
    await button(page, /^Delete Alcohol/).click();
    await expect(rows(page)).toHaveText([/Spicy/, /After spicy$/]);
    await button(page, /^Delete Type 6/).click();
    await expect(rows(page)).toHaveCount(0);
    for (const count of [2, 3]) {
      await button(page, 'Undo').click();
      await expect(rows(page)).toHaveCount(count);
    }
  });

  await test.step('the coffee that was unticked counts once it is really recorded', async () => {
    await button(page, 'Food').click();
    await field(page, 'Time').fill('11:00');
    await button(sheet(page), /^Coffee,/).click();
    await button(sheet(page), /^Coffee, Recorded/).waitFor();
    await done(page);
    await expect(button(page, /^Edit Type 6.*coffee/)).toBeVisible();
  });
});

test('taps: answers outlive a tap outside and a reload, until they are saved or discarded', async ({ page }) => {
  async function reload() {
    // Long enough for the last write, as no hand is quicker.
    await page.waitForTimeout(500);
    await page.reload();
    await expect(page.getByRole('main').first()).toBeAttached();
  }
  async function expectNoDraft() {
    await page.reload();
    await button(page, 'Gas').click();
    await expect(field(page, 'Note')).toHaveValue('');
    await button(sheet(page), 'Close').click();
    await expect(sheet(page)).toBeHidden();
  }

  await openApp(page, { now: NOW, path: '/day/2027-01-08' });
  await button(page, 'Log').click();
  await radio(page, /^Type 5,/).click();
  await field(page, 'Note').fill('Cramps since');
  await page.clock.setFixedTime(new Date('2027-01-08T15:00Z'));
  for (let times = 0; times < 2; times++) {
    await reload();
    await expect(field(page, 'Note')).toHaveValue('Cramps since');
  }
  await saveSheet(page);
  await expectNoDraft();
  await expect(rows(page)).toHaveText([/Type 5.*12:00.*Cramps since/]);

  await button(page, /^Check in/).click();
  await radio(page, 'Pain 3 of 10').click();
  await tapOutside(page);
  await button(page, 'Keep editing').click();
  await reload();
  await expect(radio(page, 'Pain 3 of 10')).toBeChecked();
  await button(sheet(page), 'Close').click();
  await button(page, 'Discard').click();
  await expect(sheet(page)).toBeHidden();
  await expectNoDraft();
  await expect(button(page, /^Check in/)).toBeVisible();
});

test('taps: a chip is merged only into a chosen one, separated under a free name, and undeleted', async ({ page }) => {
  const save = () => button(page, 'Save').click();
  async function addMilk() {
    await button(page, 'New food').click();
    await field(page, 'Name').fill('Milk');
    await saveSheet(page);
  }
  await openApp(page, { now: NOW, path: '/settings/chips' });
  await addMilk();
  await button(page, 'Edit Milk').click();
  await button(page, 'Merge into another food').click();
  await save();
  await expect(sheet(page).getByRole('alert')).toHaveText('Choose the food to merge it into.');
  await radio(page, 'Lactose').click();
  await saveSheet(page);

  await addMilk();
  await button(page, 'Separate Milk').click();
  await save();
  await expect(sheet(page).getByRole('alert')).toHaveText('Another food has that name.');
  await field(page, 'Name').fill('Cream');
  await saveSheet(page);

  await button(page, 'Edit Cream').click();
  await button(page, /^Delete food/).click();
  await expect(button(page, 'Edit Cream')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^Edit (Cream|Milk)$/)).toHaveCount(2);
});

test.describe('in Iran', () => {
  test.use({ locale: 'fa-IR' });

  test('taps: every date is Gregorian, and a quick link is read in any case', async ({ page }) => {
    await openApp(page, { now: NOW, path: '/quick?kind=Gas' });
    await button(page, 'Log gas').click();
    await expect(button(page, /^January 2027/)).toBeVisible();
    await button(page, /^8 January, no stool logged, gas/).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/January 8|8 January/);
    await openApp(page, { path: '/quick?kind=wind' });
    await expect(page).toHaveURL('/');
  });
});
