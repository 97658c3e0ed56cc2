import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { workbook } from '../core/test/files/import/workbook';
import { button, goBack, newDevice, openApp, openSetting, sheet, watchRequests } from './support/app';
import { chooseFiles, confirmImport, csvFile, importCsv } from './support/import';

const SAMPLES = 'core/test/files/import/samples';
const NOW = '2026-03-30T10:00:00Z';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const openImport = (page, now = NOW) => openApp(page, { path: '/settings/import', now });

test('symptom: a mySymptoms export brings its meals and timed symptoms, and can be undone', async ({
  page,
  baseURL,
}) => {
  const requests = watchRequests(page, baseURL);
  await openImport(page);
  await chooseFiles(page, join(SAMPLES, 'mysymptoms.csv'));
  await expect(heading(page, '7 entries to add')).toBeVisible();
  await expect(page.getByText('It is read as the Bristol type')).toBeVisible();
  await expect(page.getByText('The stool has no Bristol typeLine 7')).toBeVisible();

  await confirmImport(page);
  await button(page, 'See the calendar').click();
  await expect(button(page, /^15 March, type 4/)).toBeVisible();
  await button(page, /^4 March, type 6/).click();
  await expect(button(page, /^Edit .*Lentil soup, Onion, Bread/)).toBeVisible();
  await expect(button(page, /^Edit .*Bloating/)).toBeVisible();
  await goBack(page);

  await openSetting(page, 'Import');
  await chooseFiles(page, join(SAMPLES, 'mysymptoms.csv'));
  await expect(heading(page, 'Nothing new to add')).toBeVisible();

  await page.reload();
  await button(page, 'Undo the import of mysymptoms.csv').click();
  await button(page, 'Undo import').click();
  await expect(heading(page, 'Earlier imports')).toBeHidden();
  await chooseFiles(page, join(SAMPLES, 'mysymptoms.csv'));
  await expect(heading(page, '7 entries to add')).toBeVisible();
  expect(requests).toEqual([]);
});

test('Cara Care’s three files are chosen together, after a wrong file is refused', async ({ page }) => {
  await openImport(page);
  await chooseFiles(page, csvFile('%PDF-1.7', 'report.pdf'));
  await expect(page.getByRole('alert')).toContainText('report.pdf is a PDF');
  const folder = join(SAMPLES, 'cara-care');
  await chooseFiles(
    page,
    readdirSync(folder).map((name) => join(folder, name)),
  );
  await expect(page.getByText('tracking_meal_items.tsv · Line 4')).toBeVisible();
  await confirmImport(page);
  await button(page, 'See the calendar').click();
  for (const day of [/^14 March, type 3.*gas/, /^15 March, type 6/, /^16 March, no (stool|bowel)/])
    await expect(button(page, day)).toBeVisible();
});

test('a workbook that cannot tell its time column or its date order asks', async ({ page }) => {
  const rows = [
    ['Typed', 'Happened', 'Bristol'],
    [new Date('2026-03-20T09:00Z'), '02/03/2026 8:30 PM', 'Type 6'],
  ];
  await openImport(page);
  await chooseFiles(page, csvFile(workbook({ Log: rows }), 'log.xlsx'));
  await button(page, /^Happened/).click();
  await button(page, 'Month first, 3 Feb 2026').click();
  await button(page, 'Dates, Month first').click();
  await button(page, 'Day first, 2 Mar 2026').click();
  await confirmImport(page);
  await button(page, 'See the calendar').click();
  await expect(button(page, /^2 March, type 6/)).toBeVisible();
});

test('taps: answering a question again, or cancelling it, keeps what was chosen in the preview', async ({ page }) => {
  await openApp(page, { now: NOW });
  await importCsv(page, 'time,kind,bristol\n2026-03-02T09:00Z,bowel,4');
  await openSetting(page, 'Import');
  await chooseFiles(page, csvFile('Date,Time,Bristol,Food\n02/03/2026,08:00,,Onion\n02/03/2026,09:00,5,'));
  await button(page, /^Day first/).click();
  const doubles = page.getByRole('switch', { name: /^Add 1 likely double/ });
  await doubles.click();

  for (const [dates, answer] of [
    ['Day first', /^Month first/],
    ['Month first', 'Cancel'],
    ['Month first', /^Day first/],
  ]) {
    await button(page, `Dates, ${dates}`).click();
    await button(page, answer).click();
  }
  await expect(doubles).toBeChecked();
  await confirmImport(page);
  await expect(heading(page, '2 entries added')).toBeVisible();
});

test('meal: the user says what each column holds and whose rows they are, and sees how words were read', async ({
  page,
}) => {
  async function say(column, use) {
    await button(page, new RegExp(`^${column}`)).click();
    await sheet(page).getByRole('radio', { name: use }).click();
    await expect(sheet(page)).toBeHidden();
  }
  const rows = ['Quand;Qui;Quoi;Remède', '2026-03-02 08:00;Zoé;zorblat glacé;no meds', '2026-03-02 09:00;Ben;kvxq;'];
  await openImport(page);
  await chooseFiles(page, csvFile(Buffer.from(rows.join('\n'), 'latin1')));
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('has no column that is read as');
  await say('Qui', 'Whose row');
  await say('Quoi', 'Foods');
  await button(page, 'Continue').click();
  await button(page, 'Zoé, 1 row').click();
  await expect(page.getByText('is read as Windows-1252')).toContainText('not imported: “Remède”');

  await button(page, /^Columns/).click();
  await say('Remède', 'Medicines');
  await button(page, 'Continue').click();
  await expect(page.getByText('Under “Remède”, read as none: “no meds”')).toBeVisible();
  await confirmImport(page);
  await button(page, 'See the calendar').click();
  await button(page, /^2 March/).click();
  await expect(button(page, /^Edit .*zorblat glacé/)).toBeVisible();
  await expect(page.getByText('kvxq')).toBeHidden();
});

test('an export moves the diary to another device, and adds nothing to its own', async ({ page, browser, baseURL }) => {
  async function exported(device) {
    await openSetting(device, 'Export CSV');
    const download = device.waitForEvent('download');
    await button(device, 'Save CSV file').click();
    return readFileSync(await (await download).path(), 'utf8');
  }
  await openApp(page, { now: NOW });
  await importCsv(page, readFileSync(join(SAMPLES, 'diary.csv'), 'utf8'));
  await expect(button(page, /^29 March, type 2/)).toBeVisible();
  const text = await exported(page);
  expect(text).toContain('Café trip went fine');
  await openImport(page);
  await chooseFiles(page, csvFile(text));
  await expect(heading(page, 'Nothing new to add')).toBeVisible();

  const other = await newDevice(browser, baseURL);
  await openApp(other, { now: NOW });
  await importCsv(other, text);
  expect((await exported(other)).split('\n').sort()).toEqual(text.split('\n').sort());
});

test('a crash in mid-import changes nothing', async ({ page }) => {
  // More than SQLite's cache holds, so that the unfinished import has reached the file.
  const rows = Array.from(
    { length: 1400 },
    (_, n) => `${new Date(1.76e12 + n * 6e6).toISOString()},bowel,7,${'x'.repeat(4000)}`,
  );
  const long = csvFile(['time,kind,bristol,note', ...rows].join('\n'));
  await openApp(page, { now: NOW });
  await importCsv(page, 'time,kind,bristol\n2026-03-29T08:00Z,bowel,4');
  await openSetting(page, 'Import');
  await chooseFiles(page, long);
  await expect(heading(page, '1,400 entries to add')).toBeVisible();

  const hung = page.evaluate(
    () =>
      new Promise((resolve) => {
        const post = Worker.prototype.postMessage;
        let hasRows = false;
        Worker.prototype.postMessage = function (message, ...rest) {
          hasRows ||= JSON.stringify(message).includes('x'.repeat(4000));
          if (hasRows && message?.data?.source === 'COMMIT') resolve(true);
          else post.call(this, message, ...rest);
        };
      }),
  );
  await button(page, /^Import 1,400/).click();
  await hung;
  await expect(page.getByRole('progressbar', { name: 'Adding to your diary' })).toBeVisible();

  await openApp(page);
  await expect(button(page, /^29 March, type 4/)).toBeVisible();
  await openSetting(page, 'Import');
  await chooseFiles(page, long);
  await expect(heading(page, '1,400 entries to add')).toBeVisible();
});

test('a real year of stools fills 2020 with 412 events on 323 days', async ({ page }) => {
  const folder = process.env.REAL_SAMPLES;
  test.skip(!folder, 'Set REAL_SAMPLES to a folder that holds year-of-stools.csv');
  await openImport(page, '2020-12-31T20:00:00Z');
  await chooseFiles(page, join(folder, 'year-of-stools.csv'));
  await button(page, /^When did the poo occur/).click();
  await confirmImport(page);
  await expect(heading(page, '412 entries added')).toBeVisible();
  await button(page, 'See the calendar').click();
  let days = 0;
  for (let month = 11; month >= 0; month--) {
    const name = new Date(2020, month).toLocaleString('en-GB', { month: 'long' });
    const filled = button(page, new RegExp(`^\\d+ ${name}, type`));
    await expect(filled.first()).toBeVisible();
    days += await filled.count();
    await button(page, 'Previous month').click();
  }
  expect(days).toBe(323);
});
