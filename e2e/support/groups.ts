import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { button, openApp, openTab, sheet } from './app';
import { buyPremium } from './premium';

/** Another member, who uses the server's calls directly: far quicker than a second browser. */
export async function peer(request) {
  const { token, member_id } = await (await request.post('/v1/members')).json();
  async function call(method, path, data) {
    const response = await request.fetch(`/v1${path}`, { method, data, headers: { authorization: `Bearer ${token}` } });
    await expect(response).toBeOK();
    return response.json();
  }
  await call('PUT', '/me/subscription', { premium_until: '2999-01-01T00:00:00Z' });
  return {
    member_id,
    call,
    create: (name, nickname = 'Oatcake') => call('POST', '/groups', { name, nickname }),
    post: ({ id }, body) => call('POST', `/groups/${id}/posts`, { id: randomUUID(), body }),
    feed: async ({ id }) => (await call('GET', `/groups/${id}/posts`)).posts.map(({ body }) => body),
    members: async ({ id }) => (await call('GET', `/groups/${id}/members`)).members,
  };
}

/** Ends on the Groups tab, with a subscription. */
export async function openGroups(page, now = '') {
  await openApp(page, { path: '/groups', now });
  await expect(button(page, 'Test purchase (no charge)')).toBeVisible();
  await buyPremium(page);
}

async function enter(page, [opener, label, submit], value, nickname) {
  await openTab(page, 'Groups');
  await button(page, opener).click();
  await sheet(page).getByLabel(label).fill(value);
  await sheet(page).getByLabel('Nickname').fill(nickname);
  await button(sheet(page), submit).click();
}

export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const composer = (page) => page.getByRole('textbox', { name: 'Write a post' });

/** Ends in the new group, and gives its invite code. */
export async function createGroup(page, name, nickname) {
  await enter(page, ['Create', 'Group name', 'Create group'], name, nickname);
  return page.getByTestId('invite-code').innerText();
}

export const askToJoin = (page, code, nickname) => enter(page, ['Join by code', 'Invite code', 'Join'], code, nickname);

export async function joinGroup(page, code, nickname) {
  await askToJoin(page, code, nickname);
  await expect(composer(page)).toBeVisible();
}

export async function post(page, text, { first = false } = {}) {
  await composer(page).fill(text);
  await button(page, 'Post').click();
  if (!first) return;
  await button(sheet(page), 'Accept and post').click();
  await expect(sheet(page)).toBeHidden();
}

export const posted = (page, text) => page.getByRole('article').filter({ hasText: text });

/** Picks an action on a post, and confirms it. */
export async function actOn(page, text, action, confirm = action) {
  await button(posted(page, text), /^Options/).click();
  await button(sheet(page), action).click();
  await expect(sheet(page).getByRole('alert')).toBeVisible();
  await button(sheet(page), confirm).click();
  await expect(sheet(page)).toBeHidden();
}

export async function joinRanking(page) {
  await button(page, 'Ranking').click();
  await page.getByRole('switch', { name: /^Take part/, checked: false }).click();
  await expect(page.getByRole('switch', { name: /^Take part/ })).toBeChecked();
}
