import { expect, test } from '@playwright/test';
import {
  button,
  goBack,
  newDevice,
  openApp,
  openSample,
  openSetting,
  openTab,
  sheet,
  watchRequests,
} from './support/app';
import {
  actOn,
  askToJoin,
  composer,
  createGroup,
  joinGroup,
  joinRanking,
  openGroups,
  peer,
  post,
  posted,
  shown,
} from './support/groups';
import { importCsv } from './support/import';
import { buyPremium, endPremium } from './support/premium';
import { secretsOf } from './support/secrets';

// The embedded database is made at its first use.
test.beforeAll(({ request }) => request.get('/v1/health', { timeout: 170_000 }));

test.afterEach(({ browser, context }) =>
  Promise.all(browser.contexts().map((other) => other !== context && other.close())),
);

/** In June 2026: thirty stools and four episodes of gas, with details that must stay private. */
const JUNE = [
  'time,kind,bristol,gas_intensity,stress,urgency,pain,foods,note',
  ...Array.from({ length: 30 }, (_, index) => {
    const day = `2026-06-${String(index + 1).padStart(2, '0')}`;
    const stool = `${day}T08:17:00+01:00,bowel,${index < 21 ? 4 : 6},,3,yes,yes,lactose,after the wedding`;
    return index < 4 ? `${stool}\n${day}T15:17:00+01:00,gas,,3,,,,,` : stool;
  }),
].join('\n');

async function openWithJune(page, now) {
  await openApp(page, { now });
  await importCsv(page, JUNE);
  await buyPremium(page);
}

test('acceptance 8: a post on one device shows on the other without a refresh, and only in its group', async ({
  page: a,
  browser,
  baseURL,
}) => {
  const b = await newDevice(browser, baseURL);
  await Promise.all([openGroups(a), openGroups(b)]);
  for (const name of ['Night owls', 'Morning club']) {
    await joinGroup(b, (await createGroup(a, name, 'Fern')).toLowerCase(), 'Moss');
    for (const device of [a, b]) {
      await joinRanking(device);
      await goBack(device);
    }
    if (name === 'Night owls') await Promise.all([goBack(a), goBack(b)]);
  }

  await post(a, 'First', { first: true });
  await expect(posted(b, 'First')).toBeVisible();
  // From here on only the socket can bring it.
  await b.route('**/v1/groups/*/posts', () => undefined);
  await post(a, 'Two good weeks!');
  await expect(posted(b, 'Two good weeks!')).toContainText('Fern');

  await b.unrouteAll({ behavior: 'ignoreErrors' });
  await goBack(b);
  await button(b, /^Night owls/).click();
  await expect(shown(b, 'No posts yet')).toBeVisible();
});

test('acceptance 9: a post that the owner removes disappears for all, and a removed member is shut out', async ({
  page: owner,
  browser,
  baseURL,
}) => {
  const member = await newDevice(browser, baseURL);
  await Promise.all([openGroups(owner), openGroups(member)]);
  const code = await createGroup(owner, 'Morning club', 'Fern');
  await askToJoin(member, code, ' f ERN');
  await expect(sheet(member).getByRole('alert')).toContainText('has that nickname');
  await sheet(member).getByLabel('Nickname').fill('Moss');
  await button(sheet(member), 'Join').click();
  await post(member, 'Buy my cure', { first: true });
  await expect(posted(member, 'Buy my cure')).toBeVisible();

  await actOn(owner, 'Buy my cure', 'Remove post');
  for (const device of [owner, member]) await expect(shown(device, 'No posts yet')).toBeVisible();

  await post(member, 'Half price');
  await actOn(owner, 'Half price', 'Remove member');
  await expect(shown(member, 'Group unavailable')).toBeVisible();
  await expect.poll(() => member.evaluate(() => JSON.stringify(localStorage))).not.toContain('Half price');
  await button(member, 'Back to groups').click();
  await askToJoin(member, code, 'Moss');
  await expect(sheet(member).getByRole('alert')).toContainText('No group has this code');
});

test('acceptance 10: when the month ends, 30 stools show as 6 kg and 75 m, until the member opts out', async ({
  page,
  browser,
  baseURL,
}) => {
  const other = await newDevice(browser, baseURL);
  await Promise.all([openWithJune(page, '2026-06-30T21:00:00+01:00'), openGroups(other, '2026-07-01T09:00:00+01:00')]);
  await joinGroup(other, await createGroup(page, 'Morning club', 'Fern'), 'Moss');
  await joinRanking(page);
  await button(other, 'Ranking').click();
  await expect(shown(other, '1 more member appears')).toBeVisible();

  await page.clock.setFixedTime(new Date('2026-07-01T09:00:00+01:00'));
  await page.reload();
  for (const device of [page, other]) {
    for (const figure of [/^6 kg$/, /^75 m$/, /^60 W$/, 'These figures are jokes'])
      await expect(shown(device, figure)).toBeVisible();
  }

  await page.getByRole('switch', { name: /^Take part/ }).click();
  await expect(shown(other, 'The podium is empty')).toBeVisible();
});

test('no request or socket frame of a full visit holds a health record', async ({ page, request }) => {
  const sent = [];
  page.context().on('request', (call) => {
    const { pathname, search } = new URL(call.url());
    if (call.method() !== 'GET' || pathname.startsWith('/v1'))
      sent.push({ to: `${call.method()} ${pathname}${search}`, body: call.postDataJSON() });
  });
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) =>
      sent.push({ to: `FRAME ${new URL(socket.url()).pathname}`, body: JSON.parse(String(payload)) }),
    ),
  );
  const other = await peer(request);
  const group = await other.create('Morning club');
  await other.post(group, 'Buy my cure');
  await openWithJune(page, '2026-06-30T21:00:00+01:00');
  await openTab(page, 'Groups');
  await expect(shown(page, 'People who understand')).toBeVisible();
  expect(sent).toEqual([]);

  await joinGroup(page, group.invite_code, 'Fern');
  await page.getByRole('checkbox', { name: 'Attach my month summary' }).click();
  const preview = await page.getByRole('group', { name: 'Summary to attach' }).innerText();
  await post(page, 'Two good weeks!', { first: true });
  await expect(posted(page, 'Two good weeks!').getByRole('group')).toHaveText(preview, { useInnerText: true });
  await actOn(page, 'Buy my cure', 'Report post', 'Spam or selling');
  await actOn(page, 'Buy my cure', 'Block member');
  await expect(posted(page, 'Buy my cure')).toBeHidden();
  await joinRanking(page);
  await expect(shown(page, 'so you have no place')).toBeVisible();
  await page.clock.setFixedTime(new Date('2026-07-01T09:00:00+01:00'));
  await page.reload();
  await expect(shown(page, /^6 kg$/)).toBeVisible();
  await page.goto('/settings/groups');
  await button(page, 'Unblock Oatcake').click();
  await expect(shown(page, 'Blocked members')).toBeHidden();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Bracken');
  await button(page, 'Save').click();
  await expect(shown(page, 'As Bracken')).toBeVisible();

  // Everything that left the device, whole, but for ids and secrets.
  const lines = sent.map(({ to, body }) =>
    `${to} ${body ? JSON.stringify(body) : ''}`
      .replace(/[0-9a-f-]{36}/g, 'ID')
      .replace(/"(token|premium_until|invite_code)":"[^"]+"/, '"$1":…')
      .trim(),
  );
  const reads = /^GET \/v1\/(about|me\/blocks|groups(\/ID\/(posts|ranking\/2026-0[56]))?)$/;
  expect(new Set(lines.filter((line) => !reads.test(line)))).toEqual(
    new Set([
      'POST /v1/members',
      'PUT /v1/me/subscription {"premium_until":…}',
      'POST /v1/memberships {"invite_code":…,"nickname":"Fern"}',
      'FRAME /v1/live {"type":"listen","token":…,"group_id":"ID"}',
      'POST /v1/groups/ID/posts {"id":"ID","body":"Two good weeks!","summary":{"bowelCount":30,"gasCount":4,"normalDaysPct":70}}',
      'POST /v1/groups/ID/reports {"member_id":"ID","post_id":"ID","reason":"spam"}',
      'PUT /v1/groups/ID/blocks/ID',
      'PUT /v1/groups/ID/ranking',
      'PUT /v1/groups/ID/ranking/2026-05 {"bowel_count":0,"gas_count":0}',
      'PUT /v1/groups/ID/ranking/2026-06 {"bowel_count":30,"gas_count":4}',
      'DELETE /v1/me/blocks/ID',
      'PUT /v1/groups/ID/nickname {"nickname":"Bracken"}',
    ]),
  );
});

test('offline, saved posts and one draft outlive a restart; on reconnecting it is sent once, and what was missed arrives', async ({
  page,
  request,
}) => {
  let isCut = false;
  await page.route('**/v1/**', (route) => (isCut ? route.abort() : route.continue()));
  await page.routeWebSocket('**/v1/live', (socket) => (isCut ? socket.close() : socket.connectToServer()));
  const other = await peer(request);
  const group = await other.create('Morning club');
  const regretted = await other.post(group, 'Said in haste');
  await openGroups(page);
  await joinGroup(page, group.invite_code, 'Fern');
  await expect(posted(page, 'Said in haste')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline — showing saved posts')).toBeVisible();
  await post(page, 'From the train', { first: true });
  await post(page, 'A second');
  await expect(shown(page, 'One post is waiting')).toBeVisible();

  await other.post(group, 'Missed');
  await other.call('DELETE', `/groups/${group.id}/posts/${regretted.id}`);
  isCut = true;
  await page.context().setOffline(false);
  await page.reload();
  for (const text of ['Offline — showing saved posts', 'Said in haste', 'Waiting to be sent'])
    await expect(shown(page, text)).toBeVisible();
  await expect(composer(page)).toHaveValue('A second');

  // The first sending reaches the server, and its answer is lost.
  const loseAnswer = async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await page.unroute('**/posts', loseAnswer);
    await route.abort().catch(() => undefined);
  };
  await page.route('**/posts', loseAnswer);
  isCut = false;
  await expect(page.getByRole('article')).toHaveText([/From the train/, /Missed/]);
  await expect(shown(page, 'Offline')).toBeHidden();
  await expect.poll(() => page.evaluate(() => localStorage['groups.outbox.v1'])).toContain('"draft":null');
  expect(await other.feed(group)).toEqual(['From the train', 'Missed']);
});

test('an old token is renewed unseen, a refused post goes back to the composer, and Delete all erases the member', async ({
  page,
  request,
}) => {
  await openGroups(page);
  await createGroup(page, 'Morning club', 'Fern');
  const { renewal_secret } = JSON.parse((await secretsOf(page))['groups.member.v1']);
  await expect(await request.post('/v1/tokens', { data: { renewal_secret } })).toBeOK();

  await post(page, 'Go kill yourself', { first: true });
  await expect(shown(page, 'The group rules do not allow “kill yourself”')).toBeVisible();
  await button(page, 'Edit draft').click();
  await expect(composer(page)).toHaveValue('Go kill yourself');
  await post(page, 'A shit week, with an anal fissure');
  await actOn(page, 'anal fissure', 'Delete post');
  await expect(shown(page, 'No posts yet')).toBeVisible();

  await goBack(page);
  await openSetting(page, 'Delete all');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();
  await expect.poll(() => secretsOf(page)).toEqual({});
  expect((await request.post('/v1/tokens', { data: { renewal_secret } })).status()).toBe(401);
});

test('leaving all groups needs no subscription, and is finished on the server later if offline', async ({
  page,
  request,
  baseURL,
}) => {
  const other = await peer(request);
  const group = await other.create('Morning club');
  await openGroups(page);
  await joinGroup(page, group.invite_code, 'Fern');
  await post(page, 'Soon gone', { first: true });
  await expect(posted(page, 'Soon gone')).toBeVisible();
  await endPremium(page);

  await page.route('**/v1/**', (route) => route.abort());
  await openSetting(page, 'Groups');
  await button(page, /^Leave all groups/).click();
  await button(sheet(page), 'Leave and erase').click();
  await expect(shown(page, 'erased from the server as soon as')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Soon gone|Morning club/);
  expect(await other.feed(group)).toEqual(['Soon gone']);

  await page.goto('/');
  await page.unrouteAll();
  await expect.poll(() => secretsOf(page)).toEqual({});
  expect([await other.feed(group), (await other.members(group)).length]).toEqual([[], 1]);

  const requests = watchRequests(page, baseURL);
  await page.goto('/settings/groups');
  await expect(button(page, /^Leave all groups/)).toBeVisible();
  expect(requests).toEqual([]);
});

test('the sample diary has a labelled example group and ranking, and sends nothing', async ({ page, baseURL }) => {
  const requests = watchRequests(page, baseURL);
  await openApp(page);
  await openSample(page);
  await openTab(page, 'Groups');
  await button(page, /^Example group/).click();
  await expect(shown(page, 'made-up members')).toBeVisible();
  await expect(posted(page, 'Two good weeks!')).toBeVisible();
  await post(page, 'Hello');
  await expect(shown(page, 'The example cannot be changed')).toBeVisible();
  await button(page, 'Ranking').click();
  await expect(shown(page, /^75 m$/)).toBeVisible();
  await page.getByRole('switch', { name: /^Take part/ }).click();
  await expect(shown(page, 'The example cannot be changed')).toBeVisible();
  expect(requests).toEqual([]);
});
