import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { button, goBack, logStool, newDevice, openApp, openSetting, openTab, saveSheet, sheet } from './support/app';
import { signIn, startWebDav } from './support/webdav';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async webdav({}, provide) {
    const webdav = await startWebDav();
    await provide(webdav);
    await webdav.stop();
  },
  async second({ browser, baseURL }, provide) {
    const second = await newDevice(browser, baseURL);
    await provide(second);
    await second.context().close();
  },
});

const now = '2027-01-06T12:00:00Z';
const OTHER_CODE = 'Q5FP-7TPE-GEFK-QMT6-S722-RT4M-EQQV-2Z6C';

const today = (page, words) => button(page, new RegExp(`^6 January, ${words}`));
const synced = (page) =>
  expect(page.getByRole('main', { name: 'Sync' }).getByText(/^Last synced today at/)).toBeVisible();

async function goHome(page) {
  await goBack(page);
  await openTab(page, 'Diary');
}

async function keepCode(page) {
  const code = await page.getByText(/^\w{4}(-\w{4}){7}$/).innerText();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('switch', { name: /^I have kept this code/ }).click();
  await button(page, 'Continue').click();
  return code;
}

async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await button(page, 'Unlock').click();
}

async function chooseWebDav(page, address) {
  await openSetting(page, 'Sync');
  await button(page, /^WebDAV/).click();
  await signIn(page, address);
}

/** From Home and back to it. Without a code it is the first device, and gives its code. */
async function turnOnSync(page, { address }, code = '') {
  await chooseWebDav(page, address);
  const kept = await (code ? enterCode(page, code) : keepCode(page));
  await synced(page);
  await goHome(page);
  return kept;
}

async function twoDevices(page, second, webdav) {
  await Promise.all([page, second].map((device) => openApp(device, { now })));
  await logStool(page, 4);
  await turnOnSync(second, webdav, await turnOnSync(page, webdav));
  await expect(today(second, 'type 4')).toBeVisible();
}

async function deleteAll(page) {
  await openSetting(page, 'Delete all');
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your diary has been deleted')).toBeVisible();
}

async function restoreFrom(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a backup').click();
  await (await chooser).setFiles(file);
}

const isEmpty = (page) => expect(today(page, 'nothing logged')).toBeVisible();

test('acceptance 12: Delete all empties this device, and the second device after sync', async ({
  page,
  second,
  webdav,
}) => {
  await twoDevices(page, second, webdav);
  await deleteAll(page);
  await expect(page.getByText(/^Nothing of it is left on this device or in your cloud/)).toBeVisible();
  await goHome(page);
  await isEmpty(page);
  await second.reload();
  await isEmpty(second);
  expect(webdav.files()).toHaveLength(1);
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('sync')))).toEqual([]);
});

test('sync: two diaries join with the recovery code, and the server holds nothing legible', async ({
  page,
  second,
  webdav,
}) => {
  await Promise.all([page, second].map((device) => openApp(device, { now })));
  await logStool(second, 6);
  const code = await turnOnSync(page, webdav);
  await button(page, 'Log').click();
  await page.getByRole('radio', { name: /^Type 6,/ }).click();
  await page.getByRole('checkbox', { name: 'coffee' }).check();
  await sheet(page).getByLabel('Note').fill('after the wedding curry');
  await saveSheet(page);
  await expect.poll(webdav.files).toHaveLength(2);

  await chooseWebDav(second, webdav.address);
  await enterCode(second, (code[0] === 'Q' ? 'P' : 'Q') + code.slice(1));
  await expect(second.getByRole('alert')).toContainText('typing mistake');
  await enterCode(second, OTHER_CODE);
  await expect(second.getByRole('alert')).toContainText('for another diary');
  expect(webdav.files()).toHaveLength(2);
  await enterCode(second, code.toLowerCase().replaceAll('-', ' '));
  await synced(second);
  await goHome(second);
  await page.reload();
  for (const device of [page, second]) await expect(today(device, 'type 6, 2 stools')).toBeVisible();

  for (const file of webdav.files()) {
    expect(file).toMatch(/\/gut-diary\/v1-[0-9a-f]{16}-0-[0-9a-f]{32}$/);
    const bytes = readFileSync(file);
    expect(bytes.toString('latin1')).not.toMatch(/wedding|coffee|bristol|bowel|event|2027-|179923|[ -~]{30}/);
    expect(bytes).toHaveLength(1024);
  }
});

test('sync: trouble with the cloud is told in plain words, and nothing is lost', async ({ page, webdav }) => {
  await openApp(page, { now });
  await chooseWebDav(page, webdav.addressWithoutCors);
  await expect(page.getByRole('alert')).toContainText('CORS');
  await signIn(page, webdav.address, 'wrong');
  await expect(page.getByRole('alert')).toContainText('did not accept the user name and password');
  await signIn(page, webdav.address);
  await keepCode(page);
  await synced(page);
  await goHome(page);

  webdav.full = true;
  await logStool(page, 3);
  await expect(today(page, 'type 3')).toBeVisible();
  await openSetting(page, 'Sync');
  await expect(page.getByText('Your cloud is full', { exact: true }).last()).toBeVisible();
  webdav.full = false;
  await button(page, 'Sync now').click();
  await expect(page.getByText(/^Free some space there/)).toBeHidden();
  expect(webdav.files()).toHaveLength(2);

  const [name] = webdav.files();
  const altered = name.replace(/.{32}$/, '0'.repeat(32));
  writeFileSync(altered, readFileSync(name).subarray(0, 600));
  await button(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('1 damaged file was refused');
  expect(statSync(altered).size).toBe(600);
});

test('sync: Delete all begun offline finishes later, and the other device asks about what it never sent', async ({
  page,
  second,
  webdav,
}) => {
  await twoDevices(page, second, webdav);
  webdav.down = true;
  await logStool(second, 7);
  await second.goto('about:blank');
  await deleteAll(page);
  await expect(button(page, 'See sync')).toBeVisible();
  expect(webdav.files()).toHaveLength(2);

  webdav.down = false;
  await page.reload();
  await expect.poll(webdav.files).toEqual([expect.stringMatching(/-1-[0-9a-f]{32}$/)]);
  await second.goto('/');
  await button(second, 'Decide').click();
  await button(second, 'Keep and sync').click();
  await expect.poll(webdav.files).toHaveLength(2);
  await goBack(second);
  await expect(today(second, 'type 7, 1 stool')).toBeVisible();
});

test('backup: one file and its code bring the diary to a new phone, merged with newer entries', async ({
  page,
  second,
}) => {
  await Promise.all([page, second].map((device) => openApp(device, { now })));
  await logStool(page, 2, ['gluten']);
  await logStool(second, 2);
  await page.clock.setFixedTime(new Date('2027-02-07T12:00:00Z'));
  await page.reload();
  await button(page, 'Back up').click();
  await button(page, 'Make a backup').click();
  const download = page.waitForEvent('download');
  const code = await keepCode(page);
  const buffer = readFileSync(await (await download).path());
  await expect(page.getByText('Last backup made on 7 Feb 2027.')).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Back up')).toBeHidden();

  const file = { name: 'copy.gutdiary', mimeType: 'application/octet-stream', buffer };
  await openSetting(second, 'Backup');
  await restoreFrom(second, { ...file, buffer: Buffer.from('date,time') });
  await expect(second.getByRole('alert')).toContainText('not a Gut Diary backup');
  await restoreFrom(second, { ...file, buffer: buffer.subarray(0, -100) });
  await enterCode(second, code);
  await expect(second.getByRole('alert')).toContainText('damaged or incomplete');
  await restoreFrom(second, file);
  await button(second, 'Restore').click();
  await expect(second.getByText('2 entries were added or updated.')).toBeVisible();
  await goHome(second);
  await expect(today(second, 'type 2, 2 stools')).toBeVisible();
});
