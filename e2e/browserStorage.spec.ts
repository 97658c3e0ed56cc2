import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, expect } from '@playwright/test';
import sqlite from 'node-sqlite3-wasm';
import { button, logStool, openApp, openSetting, saveSheet, sheet } from './support/app';
import { launchOptions, PHONE } from './support/browser';
import { secretsOf } from './support/secrets';
import { now, synced, test, today, turnOnSync } from './support/sync';

/** A page of the site on which the app does not run. */
const STILL = '/manifest.webmanifest';

const scratch = () => mkdtempSync(join(tmpdir(), 'gut-diary-'));

/** A browser with its storage on disk, as a user's is. */
async function browserIn(folder, baseURL) {
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions,
    ...PHONE,
    baseURL,
    serviceWorkers: 'block',
  });
  const [page] = context.pages();
  return { context, page, cdp: await context.newCDPSession(page) };
}

async function integrityOf(page) {
  await page.goto(STILL);
  const stored = await page.evaluate(async () => {
    for await (const handle of (
      await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite')
    ).values()) {
      const file = await handle.getFile();
      if ((await file.slice(0, 512).text()).includes('diary.db\0'))
        return [...new Uint8Array(await file.slice(4096).arrayBuffer())];
    }
  });
  const path = join(scratch(), 'diary.db');
  writeFileSync(path, Buffer.from(stored));
  return new sqlite.Database(path).all('PRAGMA integrity_check');
}

test('nothing lost: wherever in a save the storage fills, it works once there is room and damages nothing', async ({
  page,
}) => {
  await openApp(page, { now });
  await logStool(page, 4);
  const [worker] = page.workers();
  await worker.evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (...args) {
      if (--self.writesLeft < 0) throw new DOMException('Full', 'QuotaExceededError');
      return write.apply(this, args);
    };
  });

  let stools = 1;
  for (let [writes, hasFailed] = [0, true]; hasFailed; writes += 3) {
    await button(page, 'Log').click();
    await page.getByRole('radio', { name: /^Type 4,/ }).click();
    await worker.evaluate((count) => (self.writesLeft = count), writes);
    await button(sheet(page), 'Save').click();
    await expect
      .poll(async () => (await sheet(page).isHidden()) || (await worker.evaluate(() => self.writesLeft < 0)))
      .toBe(true);
    // Longer than the rollback, and than a double tap.
    await page.waitForTimeout(700);
    hasFailed = await worker.evaluate(() => [self.writesLeft < 0, (self.writesLeft = Infinity)][0]);
    if (hasFailed) await saveSheet(page);
    await expect(today(page, `type 4, ${++stools} stools`)).toBeVisible();
  }
  expect(stools).toBeGreaterThan(5);
  expect(await integrityOf(page)).toEqual([{ integrity_check: 'ok' }]);
});

test('nothing lost: a first launch that failed, or was cut short, does not spoil the next', async ({ baseURL }) => {
  const { context, page, cdp } = await browserIn(scratch(), baseURL);
  await page.goto(STILL);
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await openApp(page, { now });
  await expect(page.getByText('Your diary could not be read')).toBeVisible();
  await cdp.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Try again').click();
  await logStool(page, 4);
  await expect(today(page, 'type 4')).toBeVisible();
  await context.close();
});

test('nothing lost: a browser killed just after joining sync still has its key, and no secret in plain text', async ({
  baseURL,
  webdav,
}) => {
  const folder = scratch();
  const first = await browserIn(folder, baseURL);
  await openApp(first.page, { now });
  await turnOnSync(first.page, webdav);
  const secrets = await secretsOf(first.page);
  expect(await first.page.evaluate(() => localStorage.length)).toBe(0);
  const browser = await first.context.browser().newBrowserCDPSession();
  const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
  for (const { id } of processInfo) process.kill(id, 'SIGKILL');
  await first.context.waitForEvent('close');

  const { context, page } = await browserIn(folder, baseURL);
  const syncs = async () => {
    await Promise.all([page.waitForResponse(`${webdav.address}**`), openApp(page, { now })]);
    await openSetting(page, 'Sync');
    await synced(page);
  };
  await syncs();

  // As version 0.3.1 left them.
  await page.goto(STILL);
  await page.evaluate(async (plain) => {
    for (const [name, value] of Object.entries(plain)) localStorage.setItem(`secret.${name}`, value);
    await new Promise((deleted) => (indexedDB.deleteDatabase('secrets').onsuccess = deleted));
  }, secrets);
  await syncs();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
  expect(await secretsOf(page)).toEqual(secrets);
  await context.close();
});
