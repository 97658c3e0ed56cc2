import { test as base, expect } from '@playwright/test';
import { button, goBack, logStool, newDevice, openApp, openSetting, openTab } from './app';
import { signIn, startWebDav } from './webdav';

export const test = base.extend({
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

export const now = '2027-01-06T12:00:00Z';

export const today = (page, words) => button(page, new RegExp(`^6 January, ${words}`));
export const synced = (page) =>
  expect(page.getByRole('main', { name: 'Sync' }).getByText(/^Last synced today at/)).toBeVisible();

export async function goHome(page) {
  await goBack(page);
  await openTab(page, 'Diary');
}

export async function keepCode(page) {
  const code = await page.getByText(/^\w{4}(-\w{4}){7}$/).innerText();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('switch', { name: /^I have kept this code/ }).click();
  await button(page, 'Continue').click();
  return code;
}

export async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await button(page, 'Unlock').click();
}

export async function chooseWebDav(page, address) {
  await openSetting(page, 'Sync');
  await button(page, /^WebDAV/).click();
  await signIn(page, address);
}

/** From Home and back to it. Without a code it is the first device, and gives its code. */
export async function turnOnSync(page, { address }, code = '') {
  await chooseWebDav(page, address);
  const kept = await (code ? enterCode(page, code) : keepCode(page));
  await synced(page);
  await goHome(page);
  return kept;
}

export async function twoDevices(page, second, webdav) {
  await Promise.all([page, second].map((device) => openApp(device, { now })));
  await logStool(page, 4);
  await turnOnSync(second, webdav, await turnOnSync(page, webdav));
  await expect(today(second, 'type 4')).toBeVisible();
}

export async function deleteAll(page) {
  await openSetting(page, 'Delete all');
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();
  await expect(page.getByText('Your diary has been deleted')).toBeVisible();
}

export async function restoreFrom(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a backup').click();
  await (await chooser).setFiles(file);
}

export const isEmpty = (page) => expect(today(page, 'nothing logged')).toBeVisible();
