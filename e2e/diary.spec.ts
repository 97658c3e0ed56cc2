import { expect, test } from '@playwright/test';
import {
  button,
  goBack,
  logStool,
  newDevice,
  openApp,
  openTab,
  saveSheet,
  sheet,
  showBins,
  watchRequests,
} from './support/app';
import { dragFinger, dragMouse } from './support/drag';

const NOW = '2027-01-06T09:00:00Z';
const day = (page, name) => button(page, new RegExp(`^${name}`));
const food = (page, name) => page.getByRole('checkbox', { name });

const colourOf = (tile) =>
  tile.evaluate((element) => {
    const [red, green, blue] = getComputedStyle(element).backgroundColor.match(/\d+/g).map(Number);
    return green > red && green > blue ? 'green' : red > green && green > blue ? 'amber' : 'other';
  });

async function recordFood(page, name) {
  await button(page, 'Food').click();
  await button(sheet(page), new RegExp(`^${name},`)).click();
  await expect(button(sheet(page), /Recorded/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(sheet(page)).toBeHidden();
}

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 1: with no network, type 4 with coffee turns today green and coffee active for 6 h', async ({
    page,
    context,
    baseURL,
  }) => {
    const requests = watchRequests(page, baseURL);
    await openApp(page, { now: NOW });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText('Your diary stays on this device')).toBeVisible();

    await logStool(page, 4, ['Coffee']);
    await expect(page.getByText('Saved: type 4')).toBeVisible();
    await expect.poll(() => colourOf(day(page, '6 January, type 4'))).toBe('green');
    await expect(button(page, 'Coffee, 6 h left')).toBeVisible();

    await page.reload();
    await expect(day(page, '6 January, type 4')).toBeVisible();
    expect(requests).toEqual([]);
  });
});

test('acceptance 2: editing to type 6 turns the day amber and updates the statistics', async ({ page, baseURL }) => {
  const requests = watchRequests(page, baseURL);
  await openApp(page, { now: NOW });
  await logStool(page, 4);
  await openTab(page, 'Statistics');
  await expect(page.getByRole('img', { name: /^Type 4: 1 in January/ })).toBeVisible();

  await openTab(page, 'Diary');
  await day(page, '6 January').click();
  await button(page, /^Edit Type 4/).click();
  await page.getByRole('radio', { name: /^Type 6,/ }).click();
  await saveSheet(page);
  await goBack(page);

  await expect.poll(() => colourOf(day(page, '6 January, type 6'))).toBe('amber');
  await openTab(page, 'Statistics');
  await expect(page.getByRole('img', { name: /^Type 6: 1 in January/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Type 4: 0 in January/ })).toBeVisible();
  expect(requests).toEqual([]);
});

test('acceptance 3: gluten is pre-selected after 23 h, and not after 25 h', async ({ page }) => {
  await openApp(page, { now: NOW });
  await recordFood(page, 'Gluten');

  await page.clock.setFixedTime(new Date('2027-01-07T08:00:00Z'));
  await button(page, 'Log').click();
  await expect(food(page, 'Gluten')).toBeChecked();
  await page.getByRole('radio', { name: /^Type 3,/ }).click();
  await saveSheet(page);

  await page.clock.setFixedTime(new Date('2027-01-07T10:00:00Z'));
  await button(page, 'Log').click();
  await expect(food(page, 'Gluten')).not.toBeChecked();
  // An hour and a bit earlier it was still active, which also shows that the foods have been read.
  await page.getByRole('radio', { name: 'Other date and time' }).click();
  await page.getByLabel('Time', { exact: true }).fill('08:59');
  await expect(food(page, 'Gluten')).toBeChecked();
  await page.getByRole('radio', { name: 'Now' }).click();
  await expect(food(page, 'Gluten')).not.toBeChecked();
});

test('the log sheet fits the screen, names each problem, and a double tap saves once', async ({ page }) => {
  await openApp(page, { now: NOW });
  await button(page, 'Log').click();
  const note = sheet(page).getByLabel('Note');
  await expect(sheet(page).getByRole('heading')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => {
      const [field, save] = await Promise.all([note.boundingBox(), button(page, 'Save').boundingBox()]);
      return save.y - field.y - field.height;
    })
    .toBeGreaterThan(0);

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a type to save this.');
  await page.getByRole('radio', { name: /^Type 5,/ }).click();

  await note.fill('x'.repeat(501));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/A note can have 500 characters/);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await note.fill('x'.repeat(500));

  await page.getByRole('radio', { name: 'Other date and time' }).click();
  await page.getByLabel('Time', { exact: true }).fill('09:06');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/in the future/);
  await page.getByLabel('Time', { exact: true }).fill('09:05');

  await button(page, 'Save').dblclick();
  await expect(sheet(page)).toBeHidden();
  await expect(day(page, '6 January, type 5, 1 stool')).toBeVisible();
});

test('a tap above a sheet closes it', async ({ page }) => {
  await openApp(page, { now: NOW });
  for (const name of ['Gas', /^January 2027/]) {
    await button(page, name).click();
    await button(sheet(page), 'Close').hover();
    await page.mouse.click(195, 4);
    await expect(sheet(page)).toBeHidden();
  }
});

test('a past day takes its own entries, and a swipe deletes with Undo', async ({ page }) => {
  await openApp(page, { now: NOW });
  await day(page, '3 January').click();
  await page.getByRole('main', { name: 'Sunday 3 January' }).waitFor();
  await logStool(page, 2);
  await button(page, 'Food').click();
  await sheet(page).getByLabel('Time', { exact: true }).fill('07:30');
  await button(sheet(page), /^Coffee,/).click();
  await button(page, 'Done').click();
  await expect(button(page, /^Edit (Coffee|Type)/)).toHaveText([/Coffee/, /Type 2.*After coffee/]);
  await expect(sheet(page)).toBeHidden();

  const row = await button(page, /^Edit Type 2/).boundingBox();
  await page.mouse.move(row.x + 280, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(row.x + 60, row.y + 20, { steps: 12 });
  await page.mouse.up();
  const action = await button(page, 'Delete').boundingBox();
  expect([action.y, action.height], 'it lies beside its own row alone').toEqual([row.y, row.height]);
  await button(page, 'Delete').click();
  await expect(button(page, /^Edit Type 2/)).toBeHidden();
  await button(page, 'Undo').click();
  await goBack(page);
  await expect(day(page, '3 January, type 2')).toBeVisible();
  await expect(day(page, '6 January, nothing logged')).toBeVisible();
});

for (const [pointer, drag] of Object.entries({ finger: dragFinger, mouse: dragMouse }))
  test(`with a ${pointer}, a row slides open and shut, and no swipe edits or deletes`, async ({ page }) => {
    // The row's animation needs a clock that runs.
    await openApp(page, { path: '/day/2026-01-03' });
    await logStool(page, 2);
    await showBins(page);
    const [row, edit] = [button(page, /^Edit Type 2/), button(page, 'Edit')];
    const shut = await row.boundingBox();
    const bin = await button(page, /^Delete Type 2/).boundingBox();
    const y = shut.y + shut.height / 2;
    async function restsAt(shift) {
      await expect.poll(async () => (await row.boundingBox()).x).toBe(shut.x + shift);
      await expect(edit).toHaveCount(shift ? 1 : 0);
      await expect(sheet(page)).toBeHidden();
    }
    async function swipe(x, by, shift) {
      await drag(page, { x, y }, by);
      await restsAt(shift);
    }

    await swipe(bin.x + bin.width - 4, -30, 0);
    await swipe(100, 120, 0);
    await swipe(280, -120, -152);
    await swipe(60, 120, 0);
    await swipe(bin.x + 20, -250, -152);
    await (pointer === 'mouse' ? page.mouse.click(100, y) : page.touchscreen.tap(100, y));
    await restsAt(0);

    await swipe(280, -120, -152);
    await edit.click();
    await page.getByRole('radio', { name: /^Type 5,/ }).click();
    await saveSheet(page);
    await expect(edit).toHaveCount(0);
    await button(page, /^Delete Type 5/).click();
    await expect(button(page, 'Undo')).toBeVisible();
  });

test('months change by swipe, by arrow and by a jump', async ({ page }) => {
  await openApp(page, { now: NOW });
  await day(page, '4 January').hover();
  const tile = await day(page, '4 January').boundingBox();
  await page.mouse.move(tile.x + 10, tile.y + 10);
  await page.mouse.down();
  await page.mouse.move(tile.x + 200, tile.y + 14, { steps: 8 });
  await page.mouse.up();
  await expect(day(page, '31 December')).toBeVisible();
  await button(page, 'Previous month').click();
  await button(page, 'November 2026, choose a month').click();
  await button(page, 'Decrease year').click();
  await page.getByRole('radio', { name: 'March 2025' }).click();
  await expect(day(page, '31 March')).toBeVisible();
});

test('left open overnight, Home moves to the new day and month', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-31T23:40:00Z') });
  await openApp(page);
  await expect(day(page, '31 January.*today')).toBeVisible();
  await page.clock.fastForward('30:00');
  await expect(day(page, '1 February.*today')).toBeVisible();
});

test('after a flight east, an evening entry stays on its day and at its time', async ({ browser, baseURL }) => {
  // Playwright's own time zone cannot be changed later.
  const page = await newDevice(browser, baseURL, { timezoneId: undefined });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await openApp(page, { now: '2027-01-05T23:30:00Z' });
  await logStool(page, 6);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.reload();
  await expect(day(page, '6 January, nothing logged, today')).toBeVisible();
  await day(page, '5 January, type 6').click();
  await expect(button(page, /^Edit Type 6.*23:30/)).toBeVisible();
});

test('a second tab waits, and takes over when the first closes', async ({ page, context }) => {
  await openApp(page, { now: NOW });
  await logStool(page, 4);
  const second = await context.newPage();
  await openApp(second, { now: NOW });
  await expect(second.getByText('Gut Diary is open in another tab')).toBeVisible();
  await page.close();
  await expect(day(second, '6 January, type 4')).toBeVisible();
});

test('a sheet opened just after another closed stays open', async ({ page }) => {
  await openApp(page, { now: NOW });
  await button(page, 'Gas').click();
  await button(page, 'Close').click();
  await button(page, 'Log').click();
  await page.getByRole('radio', { name: /^Type 2,/ }).click();
  await saveSheet(page);
  await expect(button(page, /^6 January, type 2/)).toBeVisible();
});

test('the whole screen follows a change to dark mode', async ({ page }) => {
  await openApp(page, { now: NOW });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(25, 23, 20)');
  await expect(page.getByText('January 2027')).toHaveCSS('color', 'rgb(242, 235, 221)');
});
