import { finish } from '../../../core/src/job';
import { button, openApp, openSample, openSetting, openTab } from '../app';
import { chooseFiles, confirmImport, csvFile } from '../import';
import { buyPremium } from '../premium';
import { guide, heading, radio, shown } from './guide';
import { importBundled } from '../core';

const { exportCsv } = await importBundled('core/src/files/export/csv.ts');
const { lactoseTest, ordinary, stoolsOf } = await importBundled('core/test/evidence/foodTests/fixtures.ts');

export async function sampleDiary({ page }, check) {
  const { stop, press, back, peek, setting } = guide(page, check);
  await openApp(page, { now: '2027-01-20T23:00Z' });
  await openSample(page);
  await stop('Full diary', button(page, /^Daily insight/));
  await peek('Food', 'Food sheet with repeats', page.getByRole('group', { name: 'Your meals' }));
  await button(page, /^\d+ January, type \d, [2-9]/)
    .first()
    .click();
  await stop('Full day', button(page, /^Edit Type/).first());
  await back();
  await openTab(page, 'Statistics');
  await stop('Statistics', page.locator('canvas').filter({ visible: true }).last());
  await press('Your week in review');
  await stop('Weekly review', button(page, 'How this is counted'));
  await back();
  await press('Export');
  await stop('Report', page.getByLabel('Your questions'));
  await back();
  await setting('Medicines', 'On a schedule', async () => {
    await press('Did it help');
    await stop('Did it help?', button(page, 'How this is counted'));
    await back();
  });
  await openTab(page, 'Insights');
  await stop('Insights', button(page, /^Lactose,/));
  for (const [opener, name, sight] of [
    ['Lactose,', 'A food’s evidence', heading(page, 'Each time, and what followed')],
    ['Days left out', 'Days left out', button(page, 'Leave out these days')],
    ['How', 'How it works', page.getByRole('main', { name: /^How/ }).getByRole('heading', { level: 2 }).last()],
  ]) {
    await press(opener);
    await stop(name, sight);
    await back();
  }
  await setting('Food tests', /^Affects you/, async () => {
    await press(/^Lactose, .*Affects you/);
    await stop('Food test result', button(page, /^\d+ \w+, With/).last());
    await back();
  });
  await setting('Import', 'This is the sample diary');
  await openTab(page, 'Groups');
  await page.getByRole('button', { name: /members/ }).click();
  await press('Ranking');
  await stop('Full ranking', heading(page, 'The Wind Farm'));
}

export async function foodTest({ page }, check) {
  const { stop, press, back, peek } = guide(page, check);
  await openApp(page, { now: '2027-01-06T12:00Z', path: '/settings/import' });
  const history = stoolsOf(lactoseTest({ startDay: '2026-12-09' }), ordinary);
  await chooseFiles(page, csvFile(finish(exportCsv(history))));
  await confirmImport(page);
  await press('See the calendar');
  await openTab(page, 'Insights');
  await stop('Offering the trial', button(page, 'Start 7-day trial'));
  await openSetting(page, 'Food tests');
  await press('Test a food');
  await stop('Food tests without Premium', heading(page, 'Try a food test free'));
  await press('See Premium');
  await stop('Paywall, as a page', button(page, /^Test purchase/));
  await buyPremium(page);

  await stop('Choosing a food to test', button(page, /^lactose$/i));
  await press(/^lactose$/i);
  await stop('Safety questions', page.getByRole('radiogroup', { name: /blood/ }));
  for (const no of await radio(page, 'No').all()) await no.click();
  await radio(page, 'Yes').first().click();
  await press('Continue');
  await stop('A test that is not safe', heading(page, 'This test is not for you'));
  await press('Change my answers');
  await radio(page, 'No').first().click();
  await press('Continue');
  await stop('Test plan', shown(page, /the chance of showing it/));
  await press('Start tomorrow');
  await button(page, 'Cancel the test').waitFor();
  await openApp(page, { now: '2027-01-08T09:00Z', path: new URL(page.url()).pathname });
  await stop('Running test', button(page, /^7 January/));
  await peek('7 January', 'A test day');
  await peek('Stop the test', 'Stopping a test');
  await back();
  await stop('Diary with a test', page.getByRole('region', { name: 'Food test' }));
}
