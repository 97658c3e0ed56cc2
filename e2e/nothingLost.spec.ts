import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { button, goBack, logStool, openApp, openSetting, saveSheet, sheet } from './support/app';
import { chooseFiles, confirmImport, csvFile } from './support/import';
import { chooseWebDav, deleteAll, goHome, now, synced, test, today, turnOnSync, twoDevices } from './support/sync';

/** From Home and back to it. Each device's sync has ended when this has. */
async function syncInOrder(...devices) {
  for (const page of devices) {
    const listed = page.waitForResponse((response) => response.request().method() === 'PROPFIND');
    await openSetting(page, 'Sync');
    await button(page, 'Sync now').click();
    await listed;
    await synced(page);
    await goHome(page);
  }
}

async function addMedicine(page, name, dose, firstDay = '') {
  await openSetting(page, 'Medicines');
  await button(page, 'Add a medicine').click();
  await sheet(page).getByLabel('Name').fill(name);
  await sheet(page).getByLabel(/^Dose/).fill(dose);
  if (firstDay) {
    await page.getByRole('radio', { name: 'Every day' }).click();
    await sheet(page).getByLabel('First day').fill(firstDay);
  }
  await saveSheet(page);
}

test('nothing lost: undoing the import of another device’s export takes nothing from that device', async ({
  page,
  second,
  webdav,
}) => {
  await Promise.all([page, second].map((device) => openApp(device, { now })));
  await logStool(page, 4, ['coffee']);
  const code = await turnOnSync(page, webdav);
  await openSetting(page, 'Export CSV');
  const download = page.waitForEvent('download');
  await button(page, 'Save CSV file').click();

  await openSetting(second, 'Import');
  await chooseFiles(second, csvFile(readFileSync(await (await download).path())));
  await confirmImport(second);
  await button(second, 'Undo this import').click();
  await button(second, 'Undo import').click();
  await expect(sheet(second)).toBeHidden();
  await goHome(second);
  await expect(today(second, 'nothing logged')).toBeVisible();
  await turnOnSync(second, webdav, code);
  await goHome(page);
  await syncInOrder(page);
  for (const device of [page, second]) await expect(today(device, 'type 4, 1 stool')).toBeVisible();
});

test('nothing lost: a device whose sync was off is asked before another’s Delete all reaches it', async ({
  page,
  second,
  webdav,
}) => {
  await twoDevices(page, second, webdav);
  await openSetting(second, 'Sync');
  await button(second, 'Turn off sync').click();
  await button(second, 'Turn off').click();
  await expect(sheet(second)).toBeHidden();
  await goHome(second);
  await deleteAll(page);
  await expect.poll(webdav.files).toEqual([expect.stringMatching(/-deleted$/)]);

  await chooseWebDav(second, webdav.address);
  await expect(second.getByText(/^Sync was off here.* holds 1 entry/)).toBeVisible();
  await button(second, 'Keep and sync').click();
  await expect.poll(webdav.files).toHaveLength(2);
  await goHome(second);
  await expect(today(second, 'type 4')).toBeVisible();
});

test('nothing lost: Delete all made offline leaves the other device to ask about what it synced since', async ({
  page,
  second,
  webdav,
}) => {
  await twoDevices(page, second, webdav);
  await page.route(`${webdav.address}**`, (route) => route.abort());
  await deleteAll(page);
  await expect(button(page, 'See sync')).toBeVisible();
  await logStool(second, 7);
  await expect.poll(webdav.files).toHaveLength(3);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(webdav.files).toEqual([expect.stringMatching(/-deleted$/)]);
  await second.reload();
  await button(second, 'Decide').click();
  await expect(second.getByText(/still holds 1 entry that it had not seen/)).toBeVisible();
  await button(second, 'Keep and sync').click();
  await expect.poll(webdav.files).toHaveLength(2);
  await goBack(second);
  await expect(today(second, 'type 7, 1 stool')).toBeVisible();
});

test('nothing lost: edits made apart merge by field, and what both devices add is one', async ({
  page,
  second,
  webdav,
}) => {
  await twoDevices(page, second, webdav);
  webdav.down = true;
  const edits = [
    [page, () => sheet(page).getByLabel('Note').fill('after the run'), 'cramps at noon'],
    [second, () => second.getByRole('radio', { name: /^Type 6,/ }).click(), 'slept badly'],
  ];
  for (const [device, edit, note] of edits) {
    await addMedicine(device, 'Loperamide', '2 mg');
    await goHome(device);
    await today(device, 'type 4').click();
    await button(device, /^Edit Type 4/).click();
    await edit();
    await saveSheet(device);
    await button(device, /^Check in/).click();
    await sheet(device).getByLabel('Note').fill(note);
    await saveSheet(device);
    await goBack(device);
  }
  webdav.down = false;
  await syncInOrder(page, second, page);

  for (const device of [page, second]) {
    await today(device, 'type 6').click();
    for (const text of ['after the run', 'cramps at noon', 'slept badly'])
      await expect(device.getByText(text)).toBeVisible();
    await button(device, 'Food').click();
    await expect(sheet(device).getByText('Loperamide')).toHaveCount(1);
  }
});

test('nothing lost: a change of dose leaves the past, and blood alone needs no type', async ({ page }) => {
  await openApp(page, { now });
  await addMedicine(page, 'Prednisolone', '40 mg', '2026-12-01');
  await button(page, /^Prednisolone/).click();
  await sheet(page).getByLabel(/^Dose/).fill('10 mg');
  await expect(sheet(page).getByLabel('Changed from')).toHaveValue('2027-01-06');
  await saveSheet(page);
  await expect(page.getByText('40 mg, 1 Dec 2026 to 5 Jan 2027')).toBeVisible();
  await expect(page.getByText('10 mg, from 6 Jan 2027')).toBeVisible();
  await goHome(page);

  await button(page, 'Log').click();
  await button(sheet(page), 'More').click();
  await page.getByRole('radio', { name: 'Blood alone' }).click();
  await saveSheet(page);
  await expect(today(page, 'no stool logged, blood')).toBeVisible();
  await expect(page.getByText('No stool logged today')).toBeVisible();
});

test('nothing lost: an import points out a likely double, and adds it only when asked', async ({ page }) => {
  await openApp(page, { now });
  await logStool(page, 4);
  await openSetting(page, 'Import');
  await chooseFiles(page, csvFile('Time,Bristol\n2027-01-06T12:00Z,5\n2027-01-05T09:00Z,3'));
  const double = page.getByRole('switch', { name: /^Add 1 likely double/ });
  await double.click();
  await expect(button(page, 'Import 2 entries')).toBeVisible();
  await double.click();
  await confirmImport(page);
  await button(page, 'See the calendar').click();
  await expect(today(page, 'type 4, 1 stool')).toBeVisible();
});

test('nothing lost: Cancel stops a slow Connect, and a cloud that hangs or asks for a wait is reported', async ({
  page,
  second,
  webdav,
}) => {
  await twoDevices(page, second, webdav);
  await openSetting(second, 'Sync');
  await button(second, 'Turn off sync').click();
  await button(second, 'Turn off').click();
  await expect(sheet(second)).toBeHidden();
  await goHome(second);
  let answer;
  webdav.held = new Promise((resolve) => (answer = resolve));
  await chooseWebDav(second, webdav.address);
  await button(second, 'Cancel').click();
  const listed = second.waitForResponse((response) => response.request().method() === 'PROPFIND');
  answer();
  await listed;
  await goHome(second);
  await openSetting(second, 'Sync');
  await expect(second.getByText('Choose a cloud')).toBeVisible();

  webdav.held = new Promise((resolve) => (answer = resolve));
  await Promise.all([page.waitForRequest(`${webdav.address}**`), page.reload()]);
  await page.clock.setFixedTime(new Date('2027-02-16T12:00:00Z'));
  await page.reload();
  await button(page, 'See why').click();
  await expect(page.getByText(/^Your cloud is slow or does not answer/)).toBeVisible();
  webdav.busy = true;
  answer();
  await expect(page.getByText(/^It asked us to wait, so the next try is at \d+:10/)).toBeVisible();
});
