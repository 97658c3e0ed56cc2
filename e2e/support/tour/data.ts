import { readFileSync } from 'node:fs';
import { workbook } from '../../../core/test/files/import/workbook';
import { button, logStool, openApp, openSetting } from '../app';
import { chooseFiles, confirmImport, csvFile } from '../import';
import { signIn, startWebDav } from '../webdav';
import { guide, heading, NOW, shown } from './guide';

export async function importing({ page }, check) {
  const { stop, press, back, peek, setting } = guide(page, check);
  await openApp(page, { now: NOW, path: '/settings' });
  await setting('Export CSV', 'Nothing to export yet');
  await openSetting(page, 'Import');
  const rows = [
    ['Typed', 'Happened', 'Bristol'],
    [new Date('2026-03-20T09:00Z'), '02/03/2026 8:30 PM', 'Type 6'],
  ];
  await chooseFiles(page, csvFile(workbook({ Log: rows }), 'log.xlsx'));
  await stop('Asking for the time column', button(page, /^Happened/));
  await press('Happened');
  await stop('Asking for the date order', button(page, /^Month first/));
  await press('Month first');
  await stop('Import preview with answers', button(page, 'Dates, Month first'));
  await chooseFiles(page, 'core/test/files/import/samples/mysymptoms.csv');
  await stop('Import preview with skipped rows', shown(page, 'The stool has no Bristol type'));
  await chooseFiles(page, csvFile('Date,User,Food,Blood,Bristol\n2026-03-02,Sam,Zorblat,fresh,6\n2026-03-02,Jo,,,4'));
  await stop('Asking whose rows', button(page, /^Sam/));
  await press('Sam');
  await stop('Import preview with foods', heading(page, 'Foods not recognised'));
  await press('Columns');
  await stop('Saying what columns hold', button(page, /^Blood/));
  await peek('Blood', 'Saying what one column holds');
  await press('Continue');
  await confirmImport(page);
  await stop('Imported', button(page, 'See the calendar'));
  await peek('Undo this import', 'Undoing an import');
  await back();
  await openSetting(page, 'Import');
  await chooseFiles(page, csvFile('%PDF-1.7', 'report.pdf'));
  await stop('A refused file, and earlier imports', shown(page, 'Nothing was imported'));
  await back();
  await setting('Export CSV', 'The file is not encrypted');
}

/** A first device backs up and syncs; a second restores, joins, and is left to decide when the first deletes all. */
export async function backupAndSync({ page, newPage }, check) {
  const webdav = await startWebDav();
  try {
    const { code, buffer } = await firstDevice(page, check, webdav);
    const second = await newPage();
    await secondDevice(second, check, webdav, code, buffer);
    await deleting(page, second, check, webdav);
  } finally {
    await webdav.stop();
  }
}

const synced = (page) => page.getByRole('main', { name: 'Sync' }).getByText(/^Last synced/);

async function firstDevice(page, check, webdav) {
  const { stop, press, back, peek, setting } = guide(page, check);
  await openApp(page, { now: '2026-12-10T12:00Z' });
  await logStool(page, 4);
  await openApp(page, { now: NOW });
  await stop('Diary with a reminder to back up', button(page, 'Back up'));
  await press('Back up');
  await stop('Backup', button(page, 'Restore from a backup'));
  await press('Make a backup');
  await stop('Keeping a recovery code', button(page, 'Copy code'));
  const code = await page.getByText(/^\w{4}(-\w{4}){7}$/).innerText();
  await page.getByRole('switch', { name: /^I have kept this code/ }).click();
  const download = page.waitForEvent('download');
  await press('Continue');
  const buffer = readFileSync(await (await download).path());
  await peek('Show recovery code', 'Showing the recovery code');
  await back();
  await setting('Sync', 'Choose a cloud', async () => {
    await press('WebDAV');
    await press('Connect');
    await stop('WebDAV sign-in', page.getByRole('alert').first());
    await signIn(page, webdav.address);
    await stop('Synced', synced(page));
    await peek('Turn off sync', 'Turning sync off');
  });
  return { code, buffer };
}

async function secondDevice(page, check, webdav, code, buffer) {
  const { stop, press, back, peek } = guide(page, check);
  async function enter(typed) {
    await page.getByRole('textbox', { name: 'Recovery code' }).fill(typed);
    await press('Unlock');
  }
  await openApp(page, { now: NOW, path: '/settings' });
  await openSetting(page, 'Sync');
  await press('WebDAV');
  await signIn(page, webdav.address);
  await enter('1234');
  await stop('Entering a recovery code', page.getByRole('alert').first());
  await peek('I do not have the code', 'Syncing without the code');
  await enter(code);
  await synced(page).waitFor();
  await back();

  await openSetting(page, 'Backup');
  const chooser = page.waitForEvent('filechooser');
  await press('Restore from a backup');
  await (await chooser).setFiles({ name: 'copy.gutdiary', mimeType: 'application/octet-stream', buffer });
  await stop('What a backup holds', heading(page, 'In this backup'));
  await press(/^Restore$/);
  await stop('Restored', shown(page, 'Backup restored'));
  await back();
}

async function deleting(page, second, check, webdav) {
  const { stop, press, peek } = guide(page, check);
  webdav.down = true;
  await second.getByRole('tab', { name: 'Diary' }).click();
  await logStool(second, 7);
  await second.goto('about:blank');
  await openSetting(page, 'Delete all');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await stop('Delete all', shown(page, /Make a backup/));
  await press('Delete everything');
  await stop('Deleted', button(page, 'See sync'));
  await press('See sync');
  await stop('A cloud out of reach', button(page, 'Stop trying'));
  await peek('Stop trying', 'Leaving the copy in the cloud');
  webdav.down = false;
  await press('Try again');
  await heading(page, 'Choose a cloud').waitFor();

  const other = guide(second, check);
  await openApp(second);
  await other.stop('Diary deleted on another device', button(second, 'Decide'));
  await other.press('Decide');
  await other.stop('Deciding about unsent entries', button(second, 'Keep and sync'));
}
