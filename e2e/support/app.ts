import { expect } from '@playwright/test';
import { PHONE } from './browser';

/** Opens the app at a path, with the clock stopped at `now` if one is given. */
export async function openApp(page, { path = '/', now = '' } = {}) {
  if (now) await page.clock.setFixedTime(new Date(now));
  await page.goto(path);
  await expect(page.getByRole('main').first()).toBeVisible();
}

/** Another device: a browser context has a database of its own. */
export async function newDevice(browser, baseURL, options = {}) {
  return (await browser.newContext({ ...PHONE, baseURL, ...options })).newPage();
}

/** A text name must match whole. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export async function openTab(page, name) {
  if (name === 'Settings') return openSettings(page);
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).waitFor();
}

/** Settings has no tab: it opens from Home. */
async function openSettings(page) {
  const settings = page.getByRole('heading', { name: 'Settings', exact: true });
  if (await settings.isVisible()) return;
  await openTab(page, 'Diary');
  await button(page, 'Settings').click();
  await settings.waitFor();
}

export async function goBack(page) {
  const back = button(page, 'Back');
  // The move to this screen may still be on its way.
  await back.waitFor();
  const left = page.url();
  await back.click();
  await expect(page).not.toHaveURL(left);
}

const IN_CARE = ['Doctor’s report', 'Medicines', 'Measurements', 'Food tests', 'Low-FODMAP programme', 'About me'];

/** Opens a row of Settings or of Care. */
export async function openSetting(page, name) {
  await openTab(page, IN_CARE.includes(name) ? 'Care' : 'Settings');
  await button(page, new RegExp(`^${name}`)).click();
}

export const sheet = (page) => page.getByRole('dialog');

export async function saveSheet(page) {
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toBeHidden();
}

/** Logs a bowel movement from Home or Day Detail, ticking the named foods. */
export async function logStool(page, type, foods = []) {
  await button(page, 'Log').click();
  await page.getByRole('radio', { name: new RegExp(`^Type ${type},`) }).click();
  for (const name of foods) await page.getByRole('checkbox', { name }).check();
  await saveSheet(page);
}

/** Puts a bin on each row of a day. */
export const showBins = (page) => button(page, 'Remove entries').click();

export async function openSample(page) {
  await openSetting(page, 'Sample diary');
  await expect(button(page, 'Leave sample')).toBeVisible();
}

/** Collects the address of every request that is not for one of the app's own files. */
export function watchRequests(page, baseURL) {
  const requests = [];
  page.context().on('request', (request) => {
    const url = request.url();
    const isOwnFile = request.method() === 'GET' && url.startsWith(baseURL) && !url.includes('/v1/');
    if (!isOwnFile && !/^(blob|data):/.test(url)) requests.push(url);
  });
  page.on('websocket', (socket) => requests.push(socket.url()));
  return requests;
}
