import { expect } from '@playwright/test';
import { exportCsv } from '../../core/src/export/csv';
import { finish } from '../../core/src/job';
import { lactoseTest, ordinary, stoolsOf } from '../../core/test/foodTest/fixtures';
import { button, openApp, openSample, openSetting, openTab, saveSheet, sheet } from './app';
import { composer, createGroup, peer, posted } from './groups';
import { chooseFiles, confirmImport, csvFile } from './import';
import { buyPremium } from './premium';
import { signIn, startWebDav } from './webdav';

const NOW = '2027-01-20T12:00Z';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name }).first();
const starting = (words) => new RegExp(`^${words}`);

/** Moves through the app, and calls `check(name)` at each stop, once what it is there to see has been drawn. */
function guide(page, check) {
  async function stop(name, sight = page.getByRole('main').last()) {
    await expect(sight).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await check(name);
  }
  const press = (words, scope = page) => button(scope, typeof words === 'string' ? starting(words) : words).click();
  const back = () => button(page, 'Back').click();
  async function close() {
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toBeHidden();
  }
  /** Opens a sheet, stops there, and closes it. */
  async function peek(opener, name) {
    await press(opener);
    await stop(name, sheet(page));
    await close();
  }
  async function setting(row, more = async () => {}) {
    await openSetting(page, row);
    await stop(row, button(page, 'Back'));
    await more();
    await back();
  }
  return { stop, press, back, close, peek, setting };
}

async function firstDay({ page }, check) {
  const { stop, press, back, close, peek } = guide(page, check);
  await openApp(page, { now: NOW });
  await stop('Empty diary', heading(page, 'Tap Log'));
  await peek('January 2027', 'Month sheet');
  await peek('Gas', 'Gas sheet');
  for (const tab of ['Statistics', 'Insights', 'Groups']) {
    await openTab(page, tab);
    await stop(`Empty ${tab}`, page.getByRole('main', { name: tab === 'Groups' ? 'Premium' : tab }));
  }
  await openTab(page, 'Diary');
  await press('20 January');
  await stop('Empty day', heading(page, 'Nothing logged'));
  await peek('Check in', 'Check-in sheet');

  await press('Food');
  await press('Coffee', sheet(page));
  await page.getByLabel('Which chip is this?').fill('hummus');
  await stop('Food sheet', page.getByRole('checkbox', { name: /^Record/ }));
  await close();
  await peek(/^Edit Coffee/, 'Editing a food');

  await press(/^Log$/);
  await stop('Log sheet', sheet(page));
  await press('More', sheet(page));
  await radio(page, /other/i).click();
  await radio(page.getByRole('radiogroup', { name: 'Blood' }), /streak/i).click();
  await page.getByLabel('Note').fill('After a long walk, and later than usual');
  await press('Save');
  await stop('Log sheet, unfolded', page.getByText('Choose a type to save this.'));
  await page.keyboard.press('Escape');
  await stop('Asking before discarding', button(page, 'Discard'));
  await press('Keep editing');
  await radio(page, /^Type 6,/).click();
  await saveSheet(page);
  await press('Gas');
  await saveSheet(page);
  await press('Delete Gas');
  await stop('A day with a warning and Undo', button(page, 'Undo'));
  await back();
  await peek('Coffee', 'Active food');

  await openApp(page, { path: '/quick' });
  await stop('Quick log');
  await press('Log');
  await stop('Diary with a warning and a question', button(page, /^Change/));
  await openApp(page, { path: '/nowhere' });
  await stop('Not found');
}

async function settings({ page }, check) {
  const { stop, press, close, peek, setting } = guide(page, check);
  await openApp(page, { now: NOW, path: '/settings' });
  await stop('Settings');
  await peek('Week starts on', 'Week start');
  await peek('Day starts at', 'Day start');
  await setting('Food chips', () => peek('Edit gluten', 'Chip sheet'));
  await setting('Medicines', async () => {
    await press('Add a medicine');
    await radio(page, 'Every day').click();
    await press('Save');
    await stop('Medicine sheet', page.getByText('Enter the medicine’s name.'));
    await close();
  });
  const plain = ['About me', 'Food tests', 'Doctor’s report', 'Quick logging', 'Lock and reminder', 'Backup'];
  for (const row of [...plain, 'Export CSV', 'Delete all', 'Subscription', 'Privacy policy', 'Terms'])
    await setting(row);
  await setting('Import', async () => {
    await chooseFiles(page, 'core/test/import/samples/mysymptoms.csv');
    await stop('Import preview', heading(page, 'entries to add'));
    await peek('Onion', 'Imported food');
    await confirmImport(page);
    await stop('Imported');
  });
  const webdav = await startWebDav();
  await setting('Sync', async () => {
    await press('WebDAV');
    await press('Connect');
    await stop('WebDAV sign-in', page.getByRole('alert').first());
    await signIn(page, webdav.address);
    await stop('Recovery code', button(page, 'Continue'));
    await page.getByRole('switch', { name: /^I have kept this code/ }).click();
    await press('Continue');
    await stop('Synced', page.getByRole('main', { name: 'Sync' }).getByText(/^Last synced/));
  }).finally(webdav.stop);
}

async function sampleDiary({ page }, check) {
  const { stop, press, back, setting } = guide(page, check);
  await openApp(page, { now: NOW });
  await openSample(page);
  await stop('Full diary', button(page, /^Daily insight/));
  await button(page, /^\d+ January, type \d, [2-9]/)
    .first()
    .click();
  await stop('Full day', button(page, /^Edit Type/).first());
  await back();
  await openTab(page, 'Statistics');
  await stop('Statistics', page.locator('canvas').first());
  await press('Export');
  await stop('Report', button(page, /^Export/));
  await back();
  await openTab(page, 'Insights');
  await stop('Insights', button(page, /^Lactose,/));
  for (const [opener, name] of [
    ['Lactose,', 'A food’s evidence'],
    ['Days left out', 'Days left out'],
    ['How', 'How it works'],
  ]) {
    await press(opener);
    await stop(name, button(page, 'Back'));
    await back();
  }
  await setting('Food tests', async () => {
    await press(/^lactose, Affects you/i);
    await stop('Food test result', heading(page, 'Lactose affected you'));
    await back();
  });
  await openTab(page, 'Groups');
  await page.getByRole('button', { name: /members/ }).click();
  await press('Ranking');
  await stop('Full ranking', heading(page, 'Throne Awards'));
}

async function foodTest({ page }, check) {
  const { stop, press, peek } = guide(page, check);
  await openApp(page, { now: '2027-01-06T12:00Z', path: '/settings/import' });
  const history = stoolsOf(lactoseTest({ startDay: '2026-12-09' }), ordinary);
  await chooseFiles(page, csvFile(finish(exportCsv(history))));
  await confirmImport(page);
  await buyPremium(page);
  await openApp(page, { path: '/food-test/new' });
  await stop('Choosing a food to test', button(page, /^lactose$/i));
  await press(/^lactose$/i);
  await stop('Safety questions', heading(page, 'Is a test safe for you?'));
  for (const no of await radio(page, 'No').all()) await no.click();
  await press('Continue');
  await stop('Test plan', button(page, 'Start tomorrow'));
  await press('Start tomorrow');
  await expect(button(page, 'Cancel the test')).toBeVisible();
  const running = new URL(page.url()).pathname;
  await openApp(page, { now: '2027-01-08T09:00Z' });
  await stop('Diary with a test', page.getByRole('region', { name: 'Food test' }));
  await openApp(page, { path: running });
  await stop('Running test', button(page, /^7 January/));
  await peek('7 January', 'A test day');
  await peek('Stop the test', 'Stopping a test');
}

async function groups({ page, request }, check) {
  const { stop, press, back, peek, setting } = guide(page, check);
  await openApp(page, { path: '/groups' });
  await expect(button(page, /^Test purchase/)).toBeVisible();
  await buyPremium(page);
  await stop('No groups', heading(page, 'People who understand'));
  await peek('Join by code', 'Joining a group');
  const code = await createGroup(page, 'Thursday evening colitis circle', 'Marmalade');
  await stop('Empty group', heading(page, 'No posts yet'));

  const other = await peer(request);
  const group = await other.call('POST', '/memberships', { invite_code: code, nickname: 'Oatcake' });
  await other.post(group, 'A better week. Porridge helps, and so does going to bed on time.');
  await composer(page).fill('Glad to hear it.');
  await page.getByRole('checkbox', { name: /^Attach/ }).click();
  await press(/^Post$/);
  await stop('Group rules', sheet(page));
  await press('Accept and post');
  await expect(sheet(page)).toBeHidden();
  await stop('Feed', posted(page, 'Glad to hear it.'));
  await peek('Options for post by Oatcake', 'Options for a post');
  await press('Ranking');
  await stop('Empty ranking', heading(page, 'The podium is empty'));
  await back();
  await press('Members');
  await stop('Members', button(page, 'Options for Oatcake'));
  await peek('Leave group', 'Leaving a group');
  await back();
  await back();
  await stop('Groups', button(page, /^Thursday/));
  await setting('Groups');
}

/** Every screen and sheet, in legs that each start from a new diary. */
export const TOUR = { firstDay, settings, sampleDiary, foodTest, groups };
