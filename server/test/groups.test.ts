import { randomUUID } from 'node:crypto';
import { GROUPS_PER_MEMBER } from '@gut-diary/core/groups/limits';
import { HOUR_MS } from '@gut-diary/core/time/moment';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { decide, openReports } from '../src/moderation';
import { RATE_LIMITS, spend } from '../src/rateLimits';
import { eventually, groupWith, subscriber } from './support/client';
import { startServer } from './support/server';

let server, origin;
beforeAll(async () => {
  server = await startServer();
  origin = server.origin;
});
beforeEach(() => void server.advance(HOUR_MS));
afterAll(() => server.close());

const month = '2025-02';

async function rank(member, id, bowel_count = 30) {
  await member.ok('joinRanking', { id });
  await member.ok('shareCounts', { id, month, body: { bowel_count, gas_count: 4 } });
}

describe('joining', () => {
  test('a code works in any case, and a nickname is taken whatever its case and spaces', async () => {
    const { id, invite_code } = await groupWith(origin, 'Zoë Lee');
    const newcomer = await subscriber(origin);
    const join = (nickname) =>
      newcomer.call('joinGroup', { body: { invite_code: invite_code.toLowerCase(), nickname } });
    expect(invite_code).toMatch(/^[A-Z2-9]{8}$/);
    for (const nickname of ['zoë lee', ' ZOË  LEE ', 'ZoëLee', 'Zoe\u0308 Lee', 'Zoë\u200bLee'])
      expect([nickname, (await join(nickname)).status]).toEqual([nickname, 409]);
    expect(await join('Fern')).toMatchObject({ status: 201, body: { id, member_count: 3, in_ranking: false } });
    expect(await join('Fern')).toMatchObject({ status: 200, body: { id, member_count: 3 } });
  });

  test('of several who ask for one nickname at once, one gets it', async () => {
    const { invite_code } = await groupWith(origin);
    const rivals = await Promise.all([1, 2, 3, 4].map(() => subscriber(origin)));
    const answers = await Promise.all(
      rivals.map(({ call }) => call('joinGroup', { body: { invite_code, nickname: 'Fern' } })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('a new nickname must be free, and shows on earlier posts', async () => {
    const { id, owner } = await groupWith(origin, 'Fern');
    await owner.post(id, 'Hello');
    expect((await owner.call('rename', { id, body: { nickname: 'fern' } })).status).toBe(409);
    await owner.ok('rename', { id, body: { nickname: 'OWNER' } });
    expect((await owner.ok('listPosts', { id })).posts[0].nickname).toBe('OWNER');
  });

  test("with no proxy named, a caller's word about its address counts for nothing", async () => {
    const { call } = await subscriber(origin);
    for (let used = 1; used < RATE_LIMITS.registrationsByAddress.max; used++)
      await spend(server.db, 'registrationsByAddress', '127.0.0.1', new Date(server.advance(0)));
    expect((await call('register', {}, { 'x-forwarded-for': '192.0.2.1' })).status).toBe(429);
  });

  test('the same id makes no second group, at once or later, and opens none to someone else', async () => {
    const [owner, other] = [await subscriber(origin), await subscriber(origin)];
    const body = { id: randomUUID(), name: 'Morning club', nickname: 'Fern' };
    const answers = await Promise.all([1, 2, 3].map(() => owner.call('createGroup', { body })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect((await owner.ok('listGroups')).groups).toEqual([await owner.ok('createGroup', { body })]);
    expect((await other.call('createGroup', { body })).body.error).toBe('id_taken');
    expect((await other.ok('listGroups')).groups).toEqual([]);
  });

  test('a member can be in only so many groups', async () => {
    const keen = await subscriber(origin);
    const create = () => keen.call('createGroup', { body: { name: 'One more', nickname: 'Fern' } });
    const answers = await Promise.all(Array.from({ length: GROUPS_PER_MEMBER + 1 }, create));
    expect(answers.flatMap(({ body }) => body.error ?? [])).toEqual(['too_many_groups']);
  });
});

describe('posts', () => {
  test('a post reaches its own group at once, as the specified row, and no other group', async () => {
    const [{ id, owner, members }, other] = [await groupWith(origin, 'Fern'), await groupWith(origin)];
    const [live, elsewhere] = [await members[0].listen(id), await other.owner.listen(other.id)];
    const body = {
      id: randomUUID(),
      body: 'Two good weeks!',
      summary: { bowelCount: 38, gasCount: 12, normalDaysPct: 71 },
    };
    const post = await owner.ok('addPost', { id, body });
    const created_at = new Date(server.advance(0)).toISOString();
    expect(post).toEqual({
      ...body,
      group_id: id,
      member_id: owner.member_id,
      nickname: 'Owner',
      created_at,
      removed: false,
    });
    await eventually(() => expect(live.frames.at(-1)).toEqual({ type: 'post', post }));
    await other.owner.post(other.id, 'Ours');
    await eventually(() => expect(elsewhere.posts().map(({ body }) => body)).toEqual(['Ours']));
  });

  test('any text of the greatest length arrives as it was written', async () => {
    const { id, owner } = await groupWith(origin);
    const live = await owner.listen(id);
    const texts = ['漢'.repeat(1000), '👩‍⚕️'.repeat(200), '"\\'.repeat(500), "'); DROP TABLE posts; --\n<b>$1</b>"];
    for (const text of texts) await owner.post(id, text);
    await eventually(() => expect(live.posts().map(({ body }) => body)).toEqual(texts));
    expect((await owner.feed(id)).reverse()).toEqual(texts);
  });

  test('the same id makes no second post: not at once, not after removal, and not for someone else', async () => {
    const { id, owner, members } = await groupWith(origin, 'Fern');
    const input = { id, body: { id: randomUUID(), body: 'Once' } };
    const answers = await Promise.all([1, 2, 3].map(() => members[0].call('addPost', input)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await owner.feed(id)).toEqual(['Once']);
    expect((await owner.call('addPost', input)).body.error).toBe('id_taken');
    await owner.ok('removePost', { id, post_id: input.body.id });
    expect(await members[0].ok('addPost', input)).toMatchObject({ removed: true, body: '' });
    expect(await owner.feed(id)).toEqual([]);
  });

  test('a post that is taken back stays away, whichever of the two calls arrives first', async () => {
    const { id, owner, members } = await groupWith(origin, 'Fern');
    const add = (post_id) => members[0].ok('addPost', { id, body: { id: post_id, body: 'Taken back' } });
    const remove = (post_id) => members[0].ok('removePost', { id, post_id });
    const overtaken = randomUUID();
    await remove(overtaken);
    expect(await add(overtaken)).toMatchObject({ removed: true, body: '' });
    await Promise.all(
      Array.from({ length: 10 }, () => randomUUID()).flatMap((post_id) => [add(post_id), remove(post_id)]),
    );
    expect(await owner.feed(id)).toEqual([]);
    expect(await server.dump()).not.toContain('Taken back');
  });

  test('pages give each post once, newest first, while more arrive', async () => {
    const { id, owner } = await groupWith(origin);
    for (const text of '123456') await owner.post(id, text);
    const pages = [];
    for (let before; before !== null;) {
      const { posts, next } = await owner.ok('listPosts', { id, query: { limit: 3, before } });
      pages.push(posts.map(({ body }) => body).join(''));
      before = next;
      await owner.post(id, 'new');
    }
    expect(pages).toEqual(['654', '321']);
  });

  test.each(['owner', 'author'])('a post that its %s removes is erased, for everyone', async (who) => {
    const { id, owner, members } = await groupWith(origin, 'Fern', 'Moss');
    const post = await members[0].post(id, 'Said in haste');
    const live = await members[1].listen(id);
    await (who === 'owner' ? owner : members[0]).ok('removePost', { id, post_id: post.id });
    await eventually(() => expect(live.posts()).toEqual([{ ...post, body: '', removed: true }]));
    expect(await members[1].feed(id)).toEqual([]);
    expect(await server.dump()).not.toContain('Said in haste');
  });

  test("owning one group gives no power over another's posts, nor a way to read them", async () => {
    const [mine, theirs] = [await groupWith(origin, 'Fern'), await groupWith(origin)];
    const post_id = (await theirs.owner.post(theirs.id, 'Theirs')).id;
    const report = { member_id: mine.members[0].member_id, post_id, reason: 'spam' };
    expect((await mine.owner.call('removePost', { id: mine.id, post_id })).status).toBe(404);
    expect((await mine.owner.call('report', { id: mine.id, body: report })).status).toBe(404);
    expect((await mine.owner.call('block', { id: mine.id, member_id: theirs.owner.member_id })).status).toBe(404);
    expect(await theirs.owner.feed(theirs.id)).toEqual(['Theirs']);
  });

  test('abuse is refused in posts, nicknames and names, and its words are named', async () => {
    const { id, owner } = await groupWith(origin);
    const answers = [
      await owner.call('addPost', { id, body: { id: randomUUID(), body: 'Go kill yourself' } }),
      await owner.call('rename', { id, body: { nickname: 'wh0re' } }),
      await owner.call('createGroup', { body: { name: 'Free porn', nickname: 'Fern' } }),
    ];
    expect(answers.map(({ status, body }) => [status, /“(.+)”/.exec(body.message)[1]])).toEqual([
      [422, 'kill yourself'],
      [422, 'wh0re'],
      [422, 'porn'],
    ]);
    expect(answers.map(({ body }) => body.words)).toEqual(['kill yourself', 'wh0re', 'porn']);
  });

  test('a refusal says in English what is wrong', async () => {
    const { id, owner } = await groupWith(origin);
    for (const nickname of ['ab', '\u200b\u200b\u200b'])
      expect((await owner.call('rename', { id, body: { nickname } })).body).toEqual({
        error: 'invalid',
        message: 'body/nickname A nickname has 3 to 20 characters.',
      });
    expect((await owner.call('leaveGroup', { id: randomUUID() })).body).toEqual({
      error: 'not_a_member',
      message: 'You are not in this group.',
    });
  });
});

describe('leaving', () => {
  test('a removed member loses the live feed at once, and the old code lets nobody in', async () => {
    const { id, invite_code, owner, members } = await groupWith(origin, 'Fern');
    const live = await members[0].listen(id);
    await owner.ok('removeMember', { id, member_id: members[0].member_id });
    await owner.post(id, 'Afterwards');
    expect(await live.closed).toBe(4403);
    expect(live.posts()).toEqual([]);
    for (const caller of [members[0], await subscriber(origin)])
      expect((await caller.call('joinGroup', { body: { invite_code, nickname: 'Back' } })).status).toBe(404);
  });

  test('a new code replaces the old one', async () => {
    const { id, invite_code: old, owner } = await groupWith(origin);
    const [{ invite_code }, newcomer] = [await owner.ok('replaceCode', { id }), await subscriber(origin)];
    expect((await newcomer.call('joinGroup', { body: { invite_code: old, nickname: 'Fern' } })).status).toBe(404);
    expect((await newcomer.call('joinGroup', { body: { invite_code, nickname: 'Fern' } })).status).toBe(201);
  });

  test('the longest-standing member takes over, and the last to leave takes the group with them', async () => {
    const { id, invite_code, owner, members } = await groupWith(origin, 'Moss', 'Fern');
    await owner.ok('leaveGroup', { id });
    expect(await members[0].ok('readGroup', { id })).toMatchObject({ role: 'owner', invite_code });
    expect(await members[1].ok('readGroup', { id })).toMatchObject({ role: 'member' });
    await Promise.all(members.map(({ ok }) => ok('eraseMe')));
    expect(await server.dump()).not.toContain(id);
  });

  test('erasing needs no subscription, and leaves no trace of the member once reports of them are closed', async () => {
    const { id, owner, members } = await groupWith(origin, 'Vanisher');
    const { member_id } = members[0];
    const post = await members[0].post(id, 'Soon gone');
    await rank(members[0], id);
    await owner.ok('report', { id, body: { member_id, post_id: post.id, reason: 'other' } });
    await owner.ok('block', { id, member_id });
    await members[0].ok('reportSubscription', { body: { premium_until: null } });
    await members[0].ok('eraseMe');
    expect(await server.dump()).not.toContain(member_id);
    const reports = await openReports(server.db);
    expect(reports).toMatchObject([{ member_id: null, nickname: 'Vanisher', body: 'Soon gone' }]);
    await decide(server.db, reports[0], 'remove');
    expect(await server.dump()).not.toMatch(new RegExp(`${member_id}|Vanisher|Soon gone`));
    expect((await members[0].call('listGroups')).status).toBe(401);
  });
});

describe('safety', () => {
  test('a block hides posts, live posts and figures from the blocker alone, until it is lifted', async () => {
    const { id, owner, members } = await groupWith(origin, 'Fern', 'Loud');
    const [fern, loud] = members;
    await loud.post(id, 'Before');
    await rank(loud, id);
    const stale = await fern.listen(id);
    await fern.ok('block', { id, member_id: loud.member_id });
    expect(await stale.closed).toBe(1012);
    const live = await fern.listen(id);
    await loud.post(id, 'After');
    await owner.post(id, 'Calm');
    await eventually(() => expect(live.posts().map(({ body }) => body)).toEqual(['Calm']));
    expect(await fern.feed(id)).toEqual(['Calm']);
    expect((await fern.ok('readRanking', { id, month })).entries).toEqual([]);
    expect((await fern.ok('listMembers', { id })).members.map(({ blocked }) => blocked)).toEqual([false, false, true]);
    expect((await fern.ok('listBlocks')).blocks).toEqual([{ member_id: loud.member_id, nickname: 'Loud' }]);
    expect(await owner.feed(id)).toHaveLength(3);
    await fern.ok('unblock', { member_id: loud.member_id });
    expect(await fern.feed(id)).toHaveLength(3);
  });

  test('the operator sees a reported post after its author deletes it, and a ban ends everything but erasing', async () => {
    const { id, invite_code, owner, members } = await groupWith(origin, 'Seller');
    const [seller] = members;
    const post = await seller.post(id, 'Buy my cure');
    const body = { member_id: seller.member_id, post_id: post.id, reason: 'spam' };
    await owner.ok('report', { id, body });
    await owner.ok('report', { id, body });
    await seller.ok('removePost', { id, post_id: post.id });
    await seller.post(id, 'Half price');
    const [live, reports] = [await seller.listen(id), await openReports(server.db)];
    expect(reports).toMatchObject([{ nickname: 'Seller', body: 'Buy my cure' }]);

    await decide(server.db, reports[0], 'ban');
    expect(await live.closed).toBe(4403);
    expect([await owner.feed(id), await openReports(server.db)]).toEqual([[], []]);
    expect((await owner.ok('readGroup', { id })).invite_code).not.toBe(invite_code);
    expect((await seller.call('createGroup', { body: { name: 'Cures', nickname: 'Seller' } })).body.error).toBe(
      'banned',
    );
    await seller.ok('eraseMe');
  });

  test.each(['leaveGroup', 'eraseMe'])('after %s, a ban still stops the member from coming back', async (wayOut) => {
    const { id, invite_code, owner, members } = await groupWith(origin, 'Seller');
    await owner.ok('report', { id, body: { member_id: members[0].member_id, reason: 'spam' } });
    await members[0].ok(wayOut, { id });
    await decide(server.db, (await openReports(server.db))[0], 'ban');
    const back = await (await subscriber(origin)).call('joinGroup', { body: { invite_code, nickname: 'Seller' } });
    expect([back.body.error, await openReports(server.db)]).toEqual(['unknown_code', []]);
  });
});

describe('ranking', () => {
  test('counts are taken only after opting in, can be corrected, and are erased by opting out', async () => {
    const { id, owner, members } = await groupWith(origin, 'Fern', 'Moss');
    const read = () => owner.ok('readRanking', { id, month });
    const early = await members[0].call('shareCounts', { id, month, body: { bowel_count: 1, gas_count: 1 } });
    expect(early.body.error).toBe('not_in_ranking');
    await rank(members[0], id, 29);
    await rank(members[0], id, 7777);
    await members[1].ok('joinRanking', { id });
    const entry = { member_id: members[0].member_id, nickname: 'Fern', bowel_count: 7777, gas_count: 4 };
    expect(await read()).toEqual({ entries: [entry], waiting: 1 });
    await members[0].ok('leaveRanking', { id });
    expect(await read()).toEqual({ entries: [], waiting: 1 });
    expect(await server.dump()).not.toContain('"bowel_count":7777');
  });

  test('a lapsed member keeps the counts that were given, and is not awaited for others', async () => {
    const { id, owner, members } = await groupWith(origin, 'Fern');
    await rank(members[0], id);
    await members[0].ok('reportSubscription', { body: { premium_until: null } });
    expect((await owner.ok('readRanking', { id, month })).entries).toHaveLength(1);
    expect(await owner.ok('readRanking', { id, month: '2025-03' })).toEqual({ entries: [], waiting: 0 });
  });

  test('old months do not build up', async () => {
    const { id, owner } = await groupWith(origin);
    await rank(owner, id);
    for (const next of ['2025-03', '2025-04'])
      await owner.ok('shareCounts', { id, month: next, body: { bowel_count: 1, gas_count: 1 } });
    expect((await owner.ok('readRanking', { id, month })).entries).toEqual([]);
    expect((await owner.ok('readRanking', { id, month: '2025-03' })).entries).toHaveLength(1);
  });
});
