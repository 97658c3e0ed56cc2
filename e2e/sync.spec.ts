import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { button, goBack, logStool, openApp, openSetting, saveSheet, sheet } from './support/app';
import { secretsOf } from './support/secrets';
import {
  chooseWebDav,
  deleteAll,
  enterCode,
  goHome,
  isEmpty,
  keepCode,
  now,
  restoreFrom,
  synced,
  test,
  today,
  turnOnSync,
  twoDevices,
} from './support/sync';
import { signIn } from './support/webdav';

const OTHER_CODE = 'Q5FP-7TPE-GEFK-QMT6-S722-RT4M-EQQV-2Z6C';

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
  expect(await secretsOf(page)).toEqual({});

  await expect(second.getByText(/^Delete all was used on another device/)).toBeVisible();
  await button(second, 'I understand').click();
  await expect(button(second, 'I understand')).toBeHidden();
  // The cloud holds no diary now, so the erased code is not asked for.
  await turnOnSync(page, webdav);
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
    expect(file).toMatch(/\/gut-diary\/v2-[0-9a-f]{16}-0-[0-9a-f]{32}$/);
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
  await expect(second.getByText('1 entry was added or updated.')).toBeVisible();
  await goHome(second);
  await expect(today(second, 'type 2, 2 stools')).toBeVisible();
});
