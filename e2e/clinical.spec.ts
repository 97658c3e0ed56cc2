import { expect, test } from '@playwright/test';
import {
  button,
  goBack,
  logStool,
  openApp,
  openSetting,
  openTab,
  saveSheet,
  sheet,
  watchRequests,
} from './support/app';
import { barsIn } from './support/chart';
import { importCsv } from './support/import';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const figure = (page, name) => page.getByRole('img', { name, exact: true });

/** The heights of the seven types' bars for each of the two months, as shares of the tallest, to the nearest 5%. */
async function typeBars(page) {
  const total = page.getByRole('img', { name: /^Type 1: / });
  const canvas = page
    .locator('div')
    .filter({ has: total })
    .filter({ has: page.locator('canvas') })
    .last()
    .locator('canvas');
  const bars = await barsIn(canvas);
  const { x } = await canvas.boundingBox();
  const tallest = Math.max(...bars.map(({ height }) => height));
  const months = [[], []];
  for (const each of await page.getByRole('img', { name: /^Type \d: / }).all()) {
    const box = await each.boundingBox();
    // A month's bar stands just to one side of the middle of its total.
    for (const [month, aside] of [-5, 5].entries()) {
      const place = box.x + box.width / 2 + aside - x;
      const height = bars.find(({ left, right }) => left < place && place < right)?.height ?? 0;
      months[month].push(Math.round((20 * height) / tallest) / 20);
    }
  }
  return months;
}

/** Relaunches the app at another time. */
const at = (page, now) => openApp(page, { now });

/** Details that were used lately unfold by themselves. */
async function logDetail(page, role, name, { folded = false } = {}) {
  await button(page, 'Log').click();
  await page.getByRole('radio', { name: /^Type 4,/ }).click();
  if (folded) await button(sheet(page), 'More').click();
  await sheet(page).getByRole(role, { name, exact: true }).click();
  await saveSheet(page);
}

test('Statistics offers the sample, draws its bars with no outside request, and compares any two months', async ({
  page,
  baseURL,
}) => {
  const requests = watchRequests(page, baseURL);
  await openApp(page, { path: '/statistics', now: '2027-01-20T12:00Z' });
  await button(page, 'See a sample diary').click();
  await expect(page.getByRole('heading', { name: /of days were in the normal range in January/ })).toBeVisible();

  await expect.poll(async () => Math.max(...(await typeBars(page)).flat())).toBe(1);

  await button(page, /^Compare with/).click();
  await button(sheet(page), 'Increase year').click();
  await expect(radio(page, 'February 2027')).toBeDisabled();
  await button(sheet(page), 'Decrease year').click();
  await expect(radio(page, 'January 2026')).toBeDisabled();
  await radio(page, 'November 2026').click();
  await expect(figure(page, /^Type 4: \d+ in January, \d+ in November$/)).toBeVisible();

  await openTab(page, 'Diary');
  await expect(button(page, /^Daily insight: /)).toBeVisible();
  await openTab(page, 'Statistics');
  await expect.poll(async () => Math.max(...(await typeBars(page)).flat())).toBe(1);
  expect(requests).toEqual([]);
});

test('a bar is as tall as its type’s count per logged day, and stands over its total', async ({ page }) => {
  const december = [6, 4, 4, 4].map((type, day) => `2026-12-${28 + day}T08:00:00Z,bowel,${type}`);
  const january = ['01T08:00:00Z,bowel,4', '02T07:00:00Z,bowel,4', '02T08:00:00Z,bowel,1'].map(
    (row) => `2027-01-${row}`,
  );
  await at(page, '2027-01-02T09:00Z');
  await importCsv(page, ['time,kind,bristol', ...december, ...january].join('\n'));
  await openTab(page, 'Statistics');

  const perDay = [
    [0.5, 0, 0, 1, 0, 0, 0],
    [0, 0, 0, 0.75, 0, 0.25, 0],
  ];
  await expect.poll(() => typeBars(page)).toEqual(perDay);
});

test('the figures keep none, not logged and not recorded apart', async ({ page }) => {
  await at(page, '2026-12-30T09:00Z');
  await logDetail(page, 'checkbox', 'Mucus', { folded: true });
  await at(page, '2027-01-02T09:00Z');
  await logStool(page, 6);

  await openTab(page, 'Statistics');
  await expect(figure(page, 'Type 6: 1 in January, 0 in December')).toBeVisible();
  await expect(figure(page, 'Mucus: None in January, 1 of 1 (100% of stools) in December')).toBeVisible();
  await expect(page.getByText(/^Not recorded: Blood, Black stool, Night stools.*, Gas, Stress\./)).toBeVisible();
});

test('the focus returns from a check-in that was slow to open', async ({ page }) => {
  await at(page, '2027-01-06T10:00Z');
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...message) {
      setTimeout(() => postMessage.apply(this, message), 150);
    };
  });
  await button(page, /^6 January/).click();
  await button(page, /^Check in/).press('Enter');
  await expect(sheet(page).locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(button(page, /^Check in/)).toBeFocused();
});

test('empty days, a check-in, medicines and About me all reach Statistics', async ({ page }) => {
  await at(page, '2027-01-03T09:00Z');
  await logStool(page, 2);
  await at(page, '2027-01-06T10:00Z');
  await expect(page.getByText('No bowel movement on Monday or yesterday?')).toBeVisible();
  await button(page, 'Confirm none').click();

  await button(page, /^6 January/).click();
  await button(page, /^Check in/).click();
  await radio(page, 'Pain 4 of 10').click();
  await radio(page.getByRole('radiogroup', { name: 'Bloating' }), 'Moderate').click();
  await radio(page, 'Travel').click();
  await saveSheet(page);
  await expect(page.getByText('Pain 4 of 10 · Moderate bloating · Left out of the analysis (travel)')).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'no bowel movement for 3 days' })).toBeVisible();
  await goBack(page);

  await openSetting(page, 'Medicines');
  await button(page, 'Add a medicine').click();
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByText('Enter the medicine’s name.')).toBeVisible();
  await sheet(page).getByLabel('Name').fill('Mesalazine');
  await page.getByLabel('Dose (optional)').fill('2 g');
  await radio(page, 'Every day').click();
  await page.getByLabel('First day').fill('2026-12-20');
  await page.getByRole('checkbox', { name: 'Has a stop date' }).click();
  await page.getByLabel('Last day').fill('2026-12-01');
  await expect(sheet(page).getByText('The last day is before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill('2027-01-04');
  await saveSheet(page);
  await button(page, /^Mesalazine, 2 g, 20 Dec 2026 to 4 Jan 2027/).click();
  await button(sheet(page), 'Delete').click();
  await expect(page.getByText('No medicines yet')).toBeVisible();
  await button(page, 'Undo').click();
  await goBack(page);

  await openSetting(page, 'About me');
  await page.getByRole('checkbox', { name: 'Ulcerative colitis' }).click();
  await radio(page, '2 stools a day').click();
  await goBack(page);

  await openTab(page, 'Statistics');
  await expect(figure(page, /^Days with no stool: 2 of 3 in January/)).toBeVisible();
  await expect(figure(page, /^Worst daily pain: 4 of 10 /)).toBeVisible();
  await expect(figure(page, 'Mesalazine, 2 g: Daily (for 4 days) in January')).toBeVisible();
  await expect(page.getByText('Your usual when well is 2 stools a day.')).toBeVisible();
  await expect(page.getByText('Your diagnoses: Ulcerative colitis.')).toBeVisible();
});

test('blood warns once and not daily, and a black stool warns every time', async ({ page }) => {
  const dismiss = button(page, /^I have read this/);
  await at(page, '2027-01-05T09:00Z');
  await logDetail(page, 'radio', 'Streaks', { folded: true });
  await expect(page.getByText('Book a doctor’s appointment this week')).toBeVisible();
  await expect(page.getByText(/^Source: NHS/)).toBeVisible();
  await dismiss.click();
  await expect(dismiss).toBeHidden();

  await at(page, '2027-01-06T09:00Z');
  await logDetail(page, 'radio', 'Streaks');
  for (let times = 0; times < 2; times++) {
    await logDetail(page, 'checkbox', 'Black stool');
    await expect(page.getByText(/^You logged a black stool on 6 Jan/)).toBeVisible();
    await expect(dismiss).toHaveCount(1);
    await dismiss.click();
    await expect(dismiss).toBeHidden();
  }
});

test('an imported flare brings no warning, and Statistics opens on its month', async ({ page }) => {
  await at(page, '2027-01-06T09:00Z');
  const flare = [1, 2, 3, 4, 5, 6].map((hour) => `2026-11-20T0${hour}:00:00Z,bowel,7,obvious,yes`);
  await importCsv(page, ['time,kind,bristol,blood,black', ...flare].join('\n'));

  await openTab(page, 'Statistics');
  await expect(figure(page, 'Blood: 6 of 6 (last on 20 Nov) in November, Not logged in December')).toBeVisible();
  await openTab(page, 'Diary');
  await logStool(page, 4);
  await expect(button(page, /^Daily insight: 1 logged day/)).toBeVisible();
  await expect(button(page, /^I have read this/)).toHaveCount(0);
});
