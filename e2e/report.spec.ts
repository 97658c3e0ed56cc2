import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { readPdf } from '../core/test/support/pdf';
import { button, goBack, logStool, newDevice, openApp, openSetting, openTab, watchRequests } from './support/app';
import { importCsv } from './support/import';
import { buyPremium, endPremium, paywall } from './support/premium';

const NOW = '2026-03-30T22:00:00+01:00';
const PRINT_WORKER = /\/printWorker-\w+\.js$/;

/** March 1 to 30 without the 15th: two stools a day, the first loose on the 12 days with milk. One more in February. */
function march() {
  const rows = ['time,kind,bristol,gas_intensity,stress,urgency,pain,foods,note', '2026-02-28T12:00:00Z,bowel,1,,,,,,'];
  for (let date = 1; date <= 30; date++) {
    if (date === 15) continue;
    const day = `2026-03-${String(date).padStart(2, '0')}`;
    const hadMilk = date <= 24 && [1, 4, 5].includes(date % 6);
    if (hadMilk) rows.push(`${day}T08:00:00Z,food,,,,,,lactose,`);
    rows.push(`${day}T11:00:00Z,bowel,${hadMilk ? 6 : 3},,,${hadMilk ? 'yes' : 'no'},no,,`);
    rows.push(`${day}T20:00:00Z,bowel,4,,,no,no,,${date === 2 ? '"Crème brûlée, πόνος, боль"' : ''}`);
  }
  return rows.join('\n');
}

async function exportPdf(page) {
  const downloading = page.waitForEvent('download', { timeout: 120_000 });
  await button(page, 'Export PDF').click();
  const download = await downloading;
  return { name: download.suggestedFilename(), ...(await readPdf(readFileSync(await download.path()))) };
}

async function tapExport(page) {
  await openTab(page, 'Statistics');
  await button(page, 'Export').click();
}

test('acceptance 6: a free user who taps Export meets the paywall, and can still log', async ({ page, baseURL }) => {
  const requests = watchRequests(page, baseURL);
  await openApp(page, { now: NOW });
  await tapExport(page);
  await expect(paywall(page)).toContainText('Reports are part of Premium');
  await expect(button(page, 'Export PDF')).toBeHidden();
  await button(page, 'Restore').click();
  await expect(page.getByRole('alert').filter({ hasText: 'No subscription was found' })).toBeVisible();

  await goBack(page);
  await openTab(page, 'Diary');
  await logStool(page, 4);
  await expect(button(page, /^30 March, type 4/)).toBeVisible();
  expect(requests).toEqual([]);
});

test('acceptance 7: a premium user exports the last 30 days with calendar, Bristol chart and triggers', async ({
  page,
  baseURL,
}) => {
  const requests = watchRequests(page, baseURL);
  await openApp(page, { now: NOW });
  await importCsv(page, march());
  await openApp(page);
  await tapExport(page);
  await expect(paywall(page)).toBeVisible();
  await buyPremium(page);
  await expect(page.getByRole('radio', { name: 'Last 30 days' })).toBeChecked();
  await page.getByLabel('Your name').fill('Zoë Example');
  await page.getByLabel('Your questions').fill('Should I have a breath test?');

  const { name, pages, text } = await exportPdf(page);
  expect(name).toBe('gut-diary-2026-03-01-to-2026-03-30.pdf');
  expect(Math.round(pages[0].width)).toBe(595);
  for (const expected of [
    'Zoë Example',
    'In the last 7 days the patient had 2.0 stools a day',
    'Whole period 29 of 30 2.0 58 stools in 29 days',
    'Before 1 of 30',
    'Bristol type, 58 stools 0% 0 1 0% 0 2 29% 17 3 50% 29 4 0% 0 5 21% 12 6 0% 0 7',
    'Urgency None 12 of 58 stools (21%) 23 Mar',
    'Should I have a breath test?',
  ])
    expect(pages[0].text).toContain(expected);
  expect(pages[1].text).toMatch(/Calendar .* March 2026 .* Possible food triggers/);
  expect(pages[1].text).toMatch(/Lactose (Likely|Possible) \+0\.98 \S+ to \S+ 12 47/);
  expect(text).toContain('Crème brûlée, πόνος, боль');
  expect(requests).toEqual([]);

  await button(page, 'Mark as sent').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await openApp(page, { now: '2026-03-30T23:00:00+01:00' });
  await logStool(page, 7);
  await openApp(page, { now: '2026-04-05T12:00:00+01:00' });
  await logStool(page, 4);
  await openApp(page, { path: '/report' });
  expect((await exportPdf(page)).text).not.toContain('breath test');

  // That one was a trial, and moved nothing.
  await openApp(page, { path: '/report', now: '2026-04-09T12:00:00+01:00' });
  await button(page, 'Ask last time’s questions again').click();
  await page.getByRole('radio', { name: 'Since my last report' }).click();
  await page.getByRole('switch', { name: 'Every entry' }).click();
  const next = await exportPdf(page);
  expect(next.name).toBe('gut-diary-2026-03-31-to-2026-04-09.pdf');
  expect(next.text).toMatch(/not counted in this period: 1 stool\..*Whole period 1 of 10.*breath test/);
  expect(next.text).not.toContain('Stool, type');
});

test('treatment: a dietitian’s report has the days’ meals and the date of birth, which are remembered', async ({
  page,
}) => {
  await openApp(page, { now: NOW });
  await importCsv(page, march());
  await openApp(page);
  await buyPremium(page);
  await openSetting(page, 'Doctor’s report');
  await page.getByRole('radio', { name: 'Dietitian' }).click();
  await button(page, 'Add date of birth').click();
  await page.getByLabel('Date of birth', { exact: true }).fill('2062-04-09');
  await expect(page.getByText('The date of birth is in the future.')).toBeVisible();
  await page.getByLabel('Date of birth', { exact: true }).fill('1962-04-09');
  const { name, text } = await exportPdf(page);
  expect(name).toContain('gut-diary-meals-');
  expect(text).toMatch(
    /Food and symptom diary.*Date of birth: 9 Apr 1962.*last 7 days.*Meals and what followed.*\(after 3 h\) · Stool, type 6/s,
  );

  await openApp(page, { path: '/report' });
  await expect(page.getByRole('radio', { name: 'Dietitian' })).toBeChecked();
  await expect(page.getByLabel('Date of birth', { exact: true })).toHaveValue('1962-04-09');
  await button(page, 'Remove date of birth').click();
  await page.getByRole('radio', { name: 'Doctor' }).click();
  expect((await exportPdf(page)).text).not.toMatch(/Date of birth|what followed/);
});

test('a future or empty period is explained, and a lapse locks the report but keeps the diary', async ({ page }) => {
  await openApp(page, { now: NOW });
  await logStool(page, 6);
  await buyPremium(page);
  await openSetting(page, 'Doctor’s report');
  await page.getByLabel('To', { exact: true }).fill('2026-03-31');
  await button(page, 'Export PDF').click();
  await expect(page.getByText('A report cannot go past today.')).toBeInViewport();
  await expect(page.getByText('Making your report')).toBeHidden();
  await page.getByLabel('To', { exact: true }).fill('2026-03-10');
  await expect(page.getByText('Your diary runs from 30 Mar 2026')).toBeVisible();
  await button(page, 'Export PDF').click();
  await expect(page.getByText('Nothing is logged for 1 Mar 2026 to 10 Mar 2026')).toBeVisible();

  await endPremium(page);
  await expect(button(page, /^30 March, type 6/)).toBeVisible();
  await tapExport(page);
  await expect(paywall(page)).toBeVisible();
});

test('the sample diary opens the report, which says that it is a sample, and unlocks nothing else', async ({
  browser,
  baseURL,
}) => {
  const page = await newDevice(browser, baseURL, { locale: 'en-US' });
  await openApp(page, { path: '/report', now: NOW });
  await button(page, 'Try it in the sample diary').click();
  const { pages } = await exportPdf(page);
  expect(pages[0].width).toBe(612);
  for (const { text } of pages) expect(text).toContain('Sample diary');

  await button(page, 'Leave sample').click();
  await openApp(page, { path: '/settings/subscription' });
  await expect(page.getByRole('heading', { name: 'Free' })).toBeVisible();
  await expect(page.getByText('Seven days, once there are results')).toBeVisible();
  await page.context().close();
});

async function openSampleReport(page) {
  await openApp(page, { path: '/report', now: NOW });
  await button(page, 'Try it in the sample diary').click();
  await expect(button(page, 'Export PDF')).toBeVisible();
}

const printWorkers = (page) => page.workers().filter((worker) => PRINT_WORKER.test(worker.url()));

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a first report can be made offline', async ({ page, context }) => {
    await openApp(page, { now: NOW });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await openSampleReport(page);
    expect((await exportPdf(page)).text).toContain('Bowel diary report');
  });
});

test('the PDF code is fetched only on export, and a failure to fetch it is shown and can be retried', async ({
  page,
}) => {
  let fetches = 0;
  await page.context().route(PRINT_WORKER, (route) => (fetches++ ? route.continue() : route.abort()));
  await openSampleReport(page);
  expect(fetches).toBe(0);
  await button(page, 'Export PDF').click();
  await expect(page.getByText('The report could not be made or shared')).toBeVisible();
  expect((await exportPdf(page)).text).toContain('Bowel diary report');
  await expect.poll(() => printWorkers(page)).toHaveLength(0);
});

test('after Cancel, no worker is left and nothing is downloaded', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await page.context().route(PRINT_WORKER, async (route) => {
    await button(page, 'Cancel').click();
    await route.continue();
  });
  await openSampleReport(page);
  const started = page.waitForEvent('worker', (worker) => PRINT_WORKER.test(worker.url()));
  await button(page, 'Export PDF').click();
  await started;
  await expect.poll(() => printWorkers(page)).toHaveLength(0);
  await expect(button(page, 'Export PDF')).toBeVisible();
  expect(downloads).toEqual([]);
});
