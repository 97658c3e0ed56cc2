import { expect } from '@playwright/test';
import { button, sheet } from '../app';
import { composer, createGroup, openGroups, peer, post, posted } from '../groups';
import { guide, heading, shown } from './guide';

export const GROUP_NAME = 'Thursday evening colitis circle';

export async function groups({ page, context, request }, check) {
  const { stop, press, back, close, peek, setting } = guide(page, check);
  // The embedded database is made at its first use.
  await request.get('/v1/health', { timeout: 170_000 });
  await openGroups(page);
  await stop('No groups', heading(page, 'People who understand'));
  await peek('Create', 'Creating a group');
  await press('Join by code');
  await press(/^Join$/);
  await stop('Joining a group', sheet(page).getByRole('alert').first());
  await close();
  const code = await createGroup(page, GROUP_NAME, 'Marmalade');
  await stop('Empty group', heading(page, 'No posts yet'));

  const other = await peer(request);
  const group = await other.call('POST', '/memberships', { invite_code: code, nickname: 'Oatcake' });
  await other.post(group, 'A better week. Porridge helps, and so does going to bed on time.');
  await composer(page).fill('Glad to hear it.');
  await page.getByRole('checkbox', { name: /^Attach/ }).click();
  await stop('Attaching a summary', page.getByRole('group', { name: 'Summary to attach' }));
  await press(/^Post$/);
  await stop('Group rules', button(page, 'Accept and post'));
  await press('Accept and post');
  await expect(sheet(page)).toBeHidden();
  await stop('Feed', posted(page, 'Glad to hear it.'));
  await press('Options for post by Oatcake');
  await stop('Options for a post', button(page, 'Remove member'));
  await press('Report post');
  await stop('Reporting a post', button(page, 'Something else'));
  await close();
  await press('Ranking');
  await stop('Empty ranking', heading(page, 'The podium is empty'));
  await back();
  await press('Members');
  await stop('Members', button(page, 'Options for Oatcake'));
  await peek('New code', 'Replacing the invite code');
  await peek('Leave group', 'Leaving a group');
  await press('Options for Oatcake');
  await press('Block member');
  await stop('Blocking a member', sheet(page).getByRole('alert'));
  await press('Block member');
  await expect(sheet(page)).toBeHidden();
  await back();

  await context.setOffline(true);
  await post(page, 'From the train');
  await stop('Offline, with a draft', shown(page, 'Waiting to be sent'));
  await context.setOffline(false);
  await posted(page, 'From the train').waitFor();
  await back();
  await stop('Groups', button(page, /^Thursday/));
  await setting('Groups', 'Blocked members', () => peek('Leave all groups', 'Leaving all groups'));
  await page.goto('/groups/00000000-0000-4000-8000-000000000000');
  await stop('A group that is gone', heading(page, 'Group unavailable'));
}
