import { expect, test } from '@playwright/test';
import { button, goBack, logStool, openApp, openSetting, openTab, sheet } from './support/app';
import { doubleTap } from './support/doubleTap';
import { composer, createGroup, joinGroup, joinRanking, openGroups, peer, post, posted, shown } from './support/groups';
import { importCsv } from './support/import';
import { settle } from './support/layout';
import { buyPremium, endPremium, paywall } from './support/premium';

// The embedded database is made at its first use.
test.beforeAll(({ request }) => request.get('/v1/health', { timeout: 170_000 }));

async function inGroup(page, request) {
  const other = await peer(request);
  const group = await other.create('Morning club');
  await openGroups(page);
  await joinGroup(page, group.invite_code, 'Fern');
  await post(page, 'Hello', { first: true });
  await expect(posted(page, 'Hello')).toBeVisible();
  return { other, group };
}

/** Holds up the next post on its way to the server. Gives the way to let it through. */
async function holdPost(page) {
  let held;
  await page.route('**/posts', (route) =>
    !held && route.request().method() === 'POST' ? (held = route) : route.fallback(),
  );
  return async () => {
    await expect.poll(() => Boolean(held)).toBe(true);
    await held.fulfill({ response: await held.fetch() });
  };
}

const cut = (page) => page.route('**/v1/**', (route) => route.abort());
const attach = (page) => page.getByRole('checkbox', { name: 'Attach my month summary' });

test('taps: a post that is discarded or edited while it is being sent is not published', async ({ page, request }) => {
  const { other, group } = await inGroup(page, request);
  const feed = () => other.feed(group);

  let letThrough = await holdPost(page);
  await post(page, 'Said in haste');
  await expect(shown(page, 'Sending')).toBeVisible();
  await button(page, 'Discard draft').click();
  await letThrough();
  await expect.configure({ soft: true }).poll(feed).toEqual(['Hello']);

  letThrough = await holdPost(page);
  await post(page, 'Frist version');
  await button(page, 'Edit draft').click();
  await post(page, 'First version');
  await letThrough();
  await expect(posted(page, 'First version')).toBeVisible();
  await expect.soft(page.getByRole('article')).toHaveText([/First version/, /Hello/]);

  await test.step('nor does one stay that had arrived unanswered, even across a restart', async () => {
    await page.routeWebSocket('**/v1/live', (socket) => socket.close());
    await page.reload();
    await expect(posted(page, 'Hello')).toBeVisible();
    await page.route('**/v1/**', async (route) => {
      if (route.request().url().endsWith('/posts') && route.request().method() === 'POST') await route.fetch();
      else if (route.request().method() === 'PUT') return route.fallback();
      await route.abort();
    });
    await post(page, 'From a tunnel');
    await expect.poll(feed).toContain('From a tunnel');
    await button(page, 'Discard draft').click();
    await page.goto('/');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await expect.poll(feed).toEqual(['First version', 'Hello']);
  });
});

test('taps: "One post is waiting" shows only while one is in the way', async ({ page, request }) => {
  await inGroup(page, request);
  const letThrough = await holdPost(page);
  await composer(page).fill('Slow');
  await doubleTap(button(page, 'Post'));
  await button(page, 'Post').click();
  await expect.soft(page.getByRole('alert')).toBeHidden();

  await post(page, 'Next');
  await expect(shown(page, 'One post is waiting')).toBeVisible();
  await letThrough();
  await expect(posted(page, 'Slow')).toBeVisible();
  await expect(shown(page, 'One post is waiting')).toBeHidden();
  await expect(composer(page)).toHaveValue('Next');
});

test('taps: Edit opens a draft in its own group with its summary, and a refusal names the word', async ({
  page,
  request,
}) => {
  const { other, group } = await inGroup(page, request);
  const work = await other.create('Work friends');
  await attach(page).click();
  await post(page, 'My white cell cunt is up');
  await expect(shown(page, 'Not posted')).toBeVisible();
  await expect.soft(page.getByRole('alert')).toContainText('“cunt”');
  await goBack(page);
  await joinGroup(page, work.invite_code, 'Fern');
  await expect(shown(page, 'For Morning club')).toBeVisible();

  await button(page, 'Edit draft').click();
  await expect.soft(page.getByRole('heading', { name: 'Morning club' })).toBeVisible();
  await page.reload();
  await expect(composer(page)).toHaveValue('My white cell cunt is up');
  await expect.soft(attach(page)).toBeChecked();
  await post(page, 'Loperamide 2 mg PRN works for me. Dr Abeed is my gastro');
  await expect(posted(page, 'Dr Abeed')).toContainText('My month so far');
  expect([(await other.feed(group)).length, await other.feed(work)]).toEqual([2, []]);
  await expect(attach(page)).not.toBeChecked();
});

test('taps: a nickname is saved only once it is accepted, and leaves one chosen for a group alone', async ({
  page,
  request,
}) => {
  await inGroup(page, request);
  await goBack(page);
  await createGroup(page, 'Work friends', 'Anon');
  await page.goto('/settings/groups');
  const field = page.getByRole('textbox', { name: 'Nickname' });
  const inGroups = shown(page, /^As \w+$/);
  async function save(nickname, answer) {
    await field.fill(nickname);
    await button(page, 'Save').click();
    await expect(shown(page, answer).first()).toBeVisible();
  }

  await expect(inGroups).toHaveCount(2);
  await save('Fern', 'Nickname saved');
  await expect.soft(inGroups).toHaveText(['As Fern', 'As Anon']);

  await save('Oatcake', 'has that nickname');
  await page.reload();
  await expect.soft(field).toHaveValue('Fern');

  await expect(inGroups).toHaveCount(2);
  await cut(page);
  await save('Bracken', 'cannot be reached');
  await page.unrouteAll();
  await page.reload();
  await expect.soft(field).toHaveValue('Fern');

  await save('Bracken', 'Nickname saved');
  await expect(inGroups).toHaveText(['As Bracken', 'As Anon']);
  await page.getByRole('checkbox', { name: 'Work friends' }).click();
  await button(page, 'Save').click();
  await expect(inGroups).toHaveText(['As Bracken', 'As Bracken']);
});

test('taps: Delete all says that posts are still on the server, until they are not', async ({ page, request }) => {
  const { other, group } = await inGroup(page, request);
  await page.goto('/settings');
  await openSetting(page, 'Delete all');
  await cut(page);
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'still on the group server')).toBeVisible();
  expect(await other.feed(group)).toEqual(['Hello']);

  await page.unrouteAll();
  await expect(shown(page, 'have been erased from the group server')).toBeVisible();
  await expect(shown(page, 'still on the group server')).toBeHidden();
  expect(await other.feed(group)).toEqual([]);
});

test('taps: nothing logged wins no place, and a lapsed member is not awaited', async ({ page, request }) => {
  const { other, group } = await inGroup(page, request);
  await joinRanking(page);
  await expect.soft(shown(page, 'so you have no place')).toBeVisible();
  await expect.soft(shown(page, 'The podium is empty')).toBeVisible();
  await expect.soft(shown(page, /^0 (kg|m|W)$/)).toHaveCount(0);

  const waiting = async () => (await other.call('GET', `/groups/${group.id}/ranking/2999-01`)).waiting;
  expect(await waiting()).toBe(1);
  await endPremium(page);
  await expect.poll(waiting).toBe(0);
});

test('taps: a banned member is told so, and can write to the operator or be erased', async ({ page, request }) => {
  const { other, group } = await inGroup(page, request);
  // The server's own tests cover the ban, which the embedded database allows only while it is stopped.
  await page.route(/\/v1\/(groups|me\/)/, (route) =>
    route.fulfill({ status: 403, json: { error: 'banned', message: 'Banned' } }),
  );
  await page.goto('/groups');
  await expect(shown(page, 'You have been banned from groups')).toBeVisible();
  await expect(button(page, /^Contact the operator/)).toContainText('groups@example.com');
  await expect(button(page, /^(Try again|Create|Join by code)$/)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Hello');

  await button(page, /^Leave all groups/).click();
  await button(sheet(page), 'Leave and erase').click();
  await expect.poll(() => other.members(group)).toHaveLength(1);
  await expect(shown(page, 'People who understand')).toBeVisible();
});

test('taps: a second tap does not confirm "Delete post" or "Remove member"', async ({ page, request }) => {
  await openGroups(page);
  const invite_code = await createGroup(page, 'Morning club', 'Fern');
  const other = await peer(request);
  const group = await other.call('POST', '/memberships', { invite_code, nickname: 'Oatcake' });
  await other.post(group, 'Theirs');
  await post(page, 'Mine', { first: true });
  for (const [text, action] of [
    ['Mine', 'Delete post'],
    ['Theirs', 'Remove member'],
  ]) {
    await button(posted(page, text), /^Options/).click();
    await settle(page);
    await doubleTap(button(sheet(page), action));
    // Long enough for the sheet to have closed, had the second tap counted.
    await page.waitForTimeout(800);
    await expect(sheet(page).getByRole('alert')).toContainText('erased');
    await button(sheet(page), 'Cancel').click();
    await expect(sheet(page)).toBeHidden();
  }
  expect(await other.feed(group)).toEqual(['Mine', 'Theirs']);
});

test('taps: the paywall lists food tests, and "No subscription was found" goes on buying', async ({ page }) => {
  await openApp(page, { path: '/settings/subscription' });
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'No subscription was found')).toBeVisible();
  await button(page, 'See Premium').click();
  await expect.soft(paywall(page).getByText('Food tests', { exact: true })).toBeVisible();
  await buyPremium(page);
  await expect(page.getByRole('heading', { name: 'Premium, by test purchase' })).toBeVisible();
  await expect(shown(page, 'No subscription was found')).toBeHidden();
});

for (const wrong of ['2026-03-25', '2031-04-20']) {
  test(`taps: a trial started with the clock at ${wrong} lasts seven days once it is put right`, async ({ page }) => {
    const at = (day, path) => openApp(page, { now: `${day}T12:00Z`, path });
    const rows = Array.from({ length: 40 }, (_, ago) => {
      const time = new Date(Date.parse('2026-04-20T08:00Z') - ago * 86_400_000);
      return `${time.toISOString()},bowel,4`;
    });
    await at('2026-04-20', '/');
    await importCsv(page, ['time,kind,bristol', ...rows].join('\n'));
    await openTab(page, 'Insights');
    const start = button(page, 'Start 7-day trial');
    await start.waitFor();
    await page.clock.setFixedTime(new Date(`${wrong}T12:00Z`));
    await start.click();
    await expect(start).toBeHidden();

    await at('2026-04-20', '/insights');
    await expect(shown(page, 'Free trial: 7 days left')).toBeVisible();
    // Writes take turns, so after this one the clock has been noted.
    await openTab(page, 'Diary');
    await logStool(page, 4);
    await at('2026-04-27', '/insights');
    await expect(shown(page, 'Your trial has ended')).toBeVisible();
  });
}
