import { expect, test } from '@playwright/test';
import { finish } from '../core/src/job';
import { lactoseTest } from '../core/test/evidence/foodTests/fixtures';
import { checkIn, stool } from '../core/test/support/diary';
import { button, openApp, saveSheet, sheet, showBins } from './support/app';
import { importBundled } from './support/core';
import { doubleTap } from './support/doubleTap';
import { composer, createGroup, openGroups, peer, post, posted } from './support/groups';
import { importCsv } from './support/import';
import { isInView, settle } from './support/layout';
import { buyPremium } from './support/premium';

const { exportCsv } = await importBundled('core/src/files/export/csv.ts');

const NOW = '2027-01-08T12:00Z';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function openWith(page, records) {
  await openApp(page, { now: NOW });
  await importCsv(page, Buffer.from(finish(exportCsv(records))).toString());
}

const expectInView = (element) => expect.poll(() => isInView(element)).toBe(true);

test('taps: a double tap on Gas, Save or a warning counts once, and one on a month’s arrow twice', async ({ page }) => {
  await openApp(page, { now: NOW });
  await doubleTap(button(page, 'Gas'), { position: { x: 40, y: 50 } });
  await expect(button(page, 'Save')).toBeVisible();
  // By then the sheet has gone, and the Insights tab is there.
  await doubleTap(button(page, 'Save'), { gapMs: 350 });
  await expect(button(page, /^8 January, no stool logged, gas/)).toBeVisible();
  await expect(page).toHaveURL('/');

  await button(page, 'Log').click();
  await radio(page, /^Type 4,/).click();
  await button(page, 'More').click();
  await page.getByRole('checkbox', { name: 'Black stool' }).click();
  await radio(page, 'Blood alone').click();
  await saveSheet(page);
  const warnings = button(page, /^I have read this/);
  await expect(warnings).toHaveCount(2);
  await doubleTap(warnings.first());
  await expect(warnings).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(warnings).toHaveCount(2);

  await doubleTap(button(page, 'Previous month'));
  await expect(button(page, /^November 2026/)).toBeVisible();
});

test('taps: a tap elsewhere counts at once, however soon after the last', async ({ page }) => {
  await openApp(page, { now: NOW });
  await button(page, 'Log').click();
  await button(page, 'Save').hover();
  await settle(page);
  const controls = [radio(page, /^Type 3,/), radio(page, /^Type 4,/), button(page, 'Save')];
  for (const { x, y, width, height } of await Promise.all(controls.map((control) => control.boundingBox())))
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(button(page, /^8 January, type 4/)).toBeVisible();
});

test('taps: a double tap marks a test day, puts back one run of days, and exports the report', async ({ page }) => {
  const leftOut = ['2027-01-02', '2027-01-05'].map((day) => checkIn(day, { leftOut: 'travel' }));
  await openWith(page, [lactoseTest(), stool('2027-01-07T09:00', 4), ...leftOut]);
  await buyPremium(page);
  const done = radio(page.getByRole('radiogroup', { name: /8 January/ }), 'Done');
  await doubleTap(done);
  await expect(done).toBeChecked();

  await openApp(page, { path: '/insights/left-out' });
  const runs = button(page, /^Put back/);
  await expect(runs).toHaveCount(2);
  await doubleTap(runs.first());
  await expect(runs).toHaveCount(1);

  await openApp(page, { path: '/report' });
  const download = page.waitForEvent('download');
  const { width } = await button(page, 'Export PDF').boundingBox();
  // Where Cancel comes.
  await doubleTap(button(page, 'Export PDF'), { position: { x: width - 30, y: 12 } });
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('taps: a double tap posts once, and passes no confirmation', async ({ page, request }) => {
  await openGroups(page);
  const code = await createGroup(page, 'Morning club', 'Fern');
  await post(page, 'Hello', { first: true });
  await expect(posted(page, 'Hello')).toBeVisible();
  await composer(page).fill('A better week');
  await doubleTap(button(page, 'Post'));
  await expect(posted(page, 'A better week')).toHaveCount(1);
  await expect(page.getByRole('alert')).toBeHidden();

  const member = await peer(request);
  const group = await member.call('POST', '/memberships', { invite_code: code, nickname: 'Moss' });
  await member.post(group, 'Half price');
  for (const [text, action] of [
    ['Hello', 'Delete post'],
    ['Half price', 'Remove member'],
  ]) {
    await button(posted(page, text), /^Options/).click();
    await doubleTap(button(sheet(page), action));
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await button(sheet(page), 'Cancel').click();
    await expect(sheet(page)).toBeHidden();
  }
  expect(await member.feed(group)).toEqual(['Half price', 'A better week', 'Hello']);
});

test('taps: each of several quick deletions can be undone, and a double tap deletes one', async ({ page }) => {
  await openWith(
    page,
    [3, 4, 5, 6].map((type) => stool(`2027-01-05T0${type}:00`, type)),
  );
  await button(page, /^5 January/).click();
  const entries = button(page, /^Edit Type/);
  await showBins(page);
  await doubleTap(button(page, /^Delete Type 3/));
  await expect(entries).toHaveCount(3);
  for (const type of [6, 5]) await button(page, new RegExp(`^Delete Type ${type}`)).click();
  await expect(page.getByText('2 more can be undone')).toBeVisible();

  for (const left of [
    [4, 5],
    [4, 5, 6],
    [3, 4, 5, 6],
  ]) {
    await button(page, 'Undo').click();
    await expect(entries).toHaveText(left.map((type) => new RegExp(`Type ${type}`)));
  }
  await expect(button(page, 'Undo')).toBeHidden();
});

test('taps: a refused Save brings its error into view, from above or below', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 520 });
  await openApp(page, { now: NOW });
  await button(page, 'Log').click();
  await radio(page, /^Type 4,/).click();
  const [error, note] = [page.getByRole('alert'), sheet(page).getByLabel('Note')];
  const time = sheet(page).getByLabel('Time', { exact: true });
  async function saveAfterScrollingTo(element) {
    await settle(page);
    await element.evaluate((shown) => shown.scrollIntoView());
    await expect(error).not.toBeInViewport();
    await button(page, 'Save').click();
    await expectInView(error);
  }

  await radio(page, 'Other date and time').click();
  await time.fill('18:00');
  await saveAfterScrollingTo(sheet(page).getByRole('heading'));
  await time.fill('11:00');

  await note.fill('x'.repeat(501));
  await expectInView(error);
  await saveAfterScrollingTo(sheet(page).getByRole('heading'));
});

test('taps: the toast lies below the status bar', async ({ page, context }) => {
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } });
  await openApp(page, { now: NOW });
  await button(page, 'Gas').click();
  await button(page, 'Save').click();
  const toast = page.locator('[data-sonner-toast]');
  await expect.poll(async () => (await toast.boundingBox()).y, { intervals: [100] }).toBeGreaterThan(59);
});
