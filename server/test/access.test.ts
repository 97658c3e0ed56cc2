import { randomUUID } from 'node:crypto';
import { ENDPOINTS, requestFor, routeOf } from '@gut-diary/core/groups/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gut-diary/core/time/moment';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { forgetEndedWindows, RATE_LIMITS, spend } from '../src/rateLimits';
import { SECRETS_A_LOOKUP, sharedLookup } from '../src/sharedLookup';
import { WRONG_SECRETS_A_MINUTE } from '../src/wrongSecrets';
import { clientOf, eventually, groupWith, openSocket, send, subscriber } from './support/client';
import { startServer } from './support/server';

let server, origin;
beforeAll(async () => {
  server = await startServer({ TRUST_PROXY: 'loopback', CORS_ORIGINS: 'https://app.example' });
  origin = server.origin;
});
beforeEach(() => void server.advance(HOUR_MS));
afterAll(() => server.close());

const [NOT_IN, OWNER, PAY] = ['403 not_a_member', '403 owner_only', '403 subscription_required'];

// What an outsider (a stranger or an ex-member), a member and a lapsed subscriber get. The order lets one person try all.
const EXPECTED = {
  listGroups: [200, 200, 200],
  createGroup: [201, 201, PAY],
  joinGroup: [201, 201, PAY],
  readGroup: [NOT_IN, 200, 200],
  rename: [NOT_IN, 200, 200],
  replaceCode: [NOT_IN, OWNER, OWNER],
  listMembers: [NOT_IN, 200, 200],
  removeMember: [NOT_IN, OWNER, OWNER],
  listPosts: [NOT_IN, 200, 200],
  addPost: [NOT_IN, 201, PAY],
  removePost: [NOT_IN, OWNER, OWNER],
  report: [NOT_IN, 201, 201],
  block: [NOT_IN, 200, 200],
  listBlocks: [200, 200, 200],
  unblock: [200, 200, 200],
  joinRanking: [NOT_IN, 200, PAY],
  shareCounts: [NOT_IN, 200, PAY],
  readRanking: [NOT_IN, 200, 200],
  leaveRanking: [NOT_IN, 200, 200],
  leaveGroup: [NOT_IN, 200, 200],
  reportSubscription: [200, 200, 200],
  eraseMe: [200, 200, 200],
};

async function scene() {
  const [group, other] = [await groupWith(origin, 'Fern'), await groupWith(origin)];
  const post = await group.owner.post(group.id, 'For members only');
  const bodies = {
    renewToken: { renewal_secret: group.members[0].renewal_secret },
    reportSubscription: { premium_until: null },
    createGroup: { name: 'Another', nickname: 'Fern' },
    joinGroup: { invite_code: other.invite_code, nickname: 'Fern' },
    rename: { nickname: 'Moss' },
    addPost: { id: randomUUID(), body: 'Hello' },
    report: { member_id: group.owner.member_id, post_id: post.id, reason: 'spam' },
    shareCounts: { bowel_count: 30, gas_count: 4 },
  };
  const path = { id: group.id, post_id: post.id, member_id: group.owner.member_id, month: '2025-02' };
  return { ...group, member: group.members[0], inputFor: (name) => ({ ...path, body: bodies[name] }) };
}

const outcome = ({ status, body }) => (status < 300 ? status : `${status} ${body.error}`);

describe('every route', () => {
  test('is in the table of who may call it', () => {
    const open = ['health', 'about', 'register', 'renewToken'];
    expect([...open, ...Object.keys(EXPECTED)].sort()).toEqual(Object.keys(ENDPOINTS).sort());
  });

  test.each([
    ['a stranger', 0, () => subscriber(origin)],
    ['one who left', 0, ({ id, member }) => member.ok('leaveGroup', { id }).then(() => member)],
    [
      'one who was removed',
      0,
      ({ id, owner, member }) => owner.ok('removeMember', { id, member_id: member.member_id }).then(() => member),
    ],
    ['a member', 1, ({ member }) => member],
    [
      'a lapsed subscriber',
      2,
      async ({ member }) => {
        const premium_until = new Date(server.advance(0) + MINUTE_MS).toISOString();
        await member.ok('reportSubscription', { body: { premium_until } });
        server.advance(MINUTE_MS);
        return member;
      },
    ],
  ])('gives %s what they are due, and no more', async (_who, column, become) => {
    const group = await scene();
    const caller = await become(group);
    const live = await caller.listen(group.id);
    expect(column === 0 ? await live.closed : live.frames[0]).toEqual(column === 0 ? 4403 : { type: 'ready' });

    for (const [name, expected] of Object.entries(EXPECTED)) {
      const answer = await caller.call(name, group.inputFor(name));
      expect([name, outcome(answer)]).toEqual([name, expected[column]]);
      if (column === 0) expect(JSON.stringify(answer.body)).not.toContain(group.id);
      expect(JSON.stringify(answer.body)).not.toContain(group.invite_code);
    }
    expect(await group.owner.feed(group.id)).toEqual(['For members only']);
  });

  test('refuses no token, a member id, and the renewal secret as a token', async () => {
    const { id, owner, inputFor } = await scene();
    for (const token of ['', owner.member_id, owner.renewal_secret]) {
      const caller = clientOf(origin, { token });
      for (const name of Object.keys(EXPECTED))
        expect([name, (await caller.call(name, inputFor(name))).status]).toEqual([name, 401]);
      if (token) expect(await (await caller.listen(id)).closed).toBe(4401);
    }
    for (const renewal_secret of [owner.member_id, owner.token])
      expect((await owner.call('renewToken', { body: { renewal_secret } })).status).toBe(401);
  });

  test('refuses an unknown field, so that a health record cannot be stored', async () => {
    const { id, owner, inputFor } = await scene();
    for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
      const input = inputFor(name);
      const extra =
        routeOf(endpoint).method === 'GET' ? { query: { bristol: 6 } } : { body: { ...input.body, bristol: 6 } };
      expect([name, outcome(await owner.call(name, { ...input, ...extra }))]).toEqual([name, '400 invalid']);
    }
    const summary = { bowelCount: 1, gasCount: 1, normalDaysPct: 1, events: [] };
    expect((await owner.call('addPost', { id, body: { id: randomUUID(), body: 'Hi', summary } })).status).toBe(400);
    const frame = { type: 'listen', token: owner.token, group_id: id, bristol: 6 };
    expect(await (await openSocket(origin, frame)).closed).toBe(4400);
  });

  test('is in the OpenAPI document, with the rules that the app uses', async () => {
    const { body } = await send(origin, { method: 'GET', url: '/v1/openapi.json' });
    const operations = Object.values(body.paths).flatMap((methods) => Object.values(methods));
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(ENDPOINTS).sort());
    expect(body.paths['/v1/groups/{id}/posts'].post.requestBody.content['application/json'].schema).toMatchObject({
      additionalProperties: false,
      properties: { body: { maxLength: 1000 } },
    });
  });
});

describe('secrets', () => {
  test('are stored only as hashes', async () => {
    const { member_id, token, renewal_secret } = await subscriber(origin);
    const stored = await server.dump();
    expect(stored).toContain(member_id);
    for (const secret of [token, renewal_secret, '127.0.0.1']) expect(stored).not.toContain(secret);
  });

  test('a token ends after 30 days, and renewing keeps the member and retires the old token', async () => {
    const { id, owner } = await groupWith(origin);
    const renew = async () =>
      clientOf(origin, await owner.ok('renewToken', { body: { renewal_secret: owner.renewal_secret } }));
    server.advance(30 * DAY_MS);
    expect((await owner.call('listGroups')).status).toBe(401);
    const [lost, renewed] = [await renew(), await renew()];
    expect((await lost.call('listGroups')).status).toBe(401);
    expect(await renewed.ok('readGroup', { id })).toMatchObject({ role: 'owner', member_id: owner.member_id });
  });

  test('a failed query puts neither the post nor the token in the log or the answer', async () => {
    const { id, owner } = await groupWith(origin);
    await server.db.execute(sql`ALTER TABLE posts ADD CONSTRAINT broken CHECK (false) NOT VALID`);
    const answer = await owner.call('addPost', { id, body: { id: randomUUID(), body: 'A private matter' } });
    await server.db.execute(sql`ALTER TABLE posts DROP CONSTRAINT broken`);
    expect(answer.status).toBe(503);
    expect(server.logged.join()).toContain('23514');
    expect(server.logged.join() + JSON.stringify(answer.body)).not.toMatch(new RegExp(`private matter|${owner.token}`));
  });

  test('other sites may call only if the operator lists them', async () => {
    const allowedFor = async (site) =>
      (await send(origin, requestFor('about', {}), { origin: site })).headers.get('access-control-allow-origin');
    expect(await allowedFor('https://app.example')).toBe('https://app.example');
    expect(await allowedFor('https://other.example')).toBeNull();
  });
});

describe('limits', () => {
  async function leaveOne(name, subject) {
    for (let used = 1; used < RATE_LIMITS[name].max; used++)
      await spend(server.db, name, subject, new Date(server.advance(0)));
  }
  const from = (address) => ({ 'x-forwarded-for': address });

  test('bad and oversized bodies and frames are refused, and the server carries on', async () => {
    const { id, owner } = await groupWith(origin);
    const raw = async (body) =>
      (
        await send(
          origin,
          { method: 'POST', url: `/v1/groups/${id}/posts`, body },
          { authorization: `Bearer ${owner.token}` },
        )
      ).status;
    expect(await raw('{"id":')).toBe(400);
    expect(await raw('['.repeat(8000) + ']'.repeat(8000))).toBe(400);
    expect(await raw(JSON.stringify({ id: randomUUID(), body: 'x'.repeat(20_000) }))).toBe(413);
    for (const body of ['', '  \n', 'x'.repeat(1001), 'a\0b'])
      expect(await raw(JSON.stringify({ id: randomUUID(), body }))).toBe(400);
    expect((await owner.call('readGroup', { id: 'one' })).status).toBe(400);
    expect(await (await openSocket(origin, 'not JSON')).closed).toBe(4400);
    expect(await (await openSocket(origin, 'x'.repeat(2000))).closed).toBeOneOf([1006, 1009]);
    expect(await owner.ok('health')).toEqual({ status: 'ok' });
  });

  test('posting too fast is refused until the minute is over', async () => {
    const { id, owner } = await groupWith(origin);
    await leaveOne('posts', owner.member_id);
    await owner.post(id, 'The last');
    const refused = await owner.call('addPost', { id, body: { id: randomUUID(), body: 'Too many' } });
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
    server.advance(MINUTE_MS);
    await owner.post(id, 'Again');
  });

  test('registrations count by the address that the proxy saw, and by /64 for IPv6', async () => {
    const register = async (address) => (await send(origin, requestFor('register', {}), from(address))).status;
    await leaveOne('registrationsByAddress', '32.1.13.184.0.0.0.1');
    expect(await register('2001:db8:0:1::1')).toBe(201);
    expect(await register('2001:db8:0:1::2')).toBe(429);
    expect(await register('192.0.2.99, 2001:db8:0:1::3')).toBe(429);
    expect(await register('2001:db8:0:2::1')).toBe(201);
  });

  test('ten wrong codes stop even a right one, however they are timed; right ones cost nothing', async () => {
    const [{ invite_code }, guesser] = [await groupWith(origin), await subscriber(origin)];
    const join = async (code, nickname) =>
      (await guesser.call('joinGroup', { body: { invite_code: code, nickname } })).status;
    for (let tries = 0; tries < 12; tries++) expect(await join(invite_code, 'Owner')).toBe(409);
    const statuses = await Promise.all(Array.from({ length: 15 }, () => join('00000000', 'Fern')));
    expect(statuses.filter((status) => status === 404)).toHaveLength(10);
    expect(await join(invite_code, 'Fern')).toBe(429);
  });

  test('registering afresh gives an address no more guesses', async () => {
    await leaveOne('wrongCodesByAddress', '192.0.2.1');
    const body = { invite_code: '00000000', nickname: 'Fern' };
    const guess = async () => (await (await subscriber(origin)).call('joinGroup', { body }, from('192.0.2.1'))).status;
    expect([await guess(), await guess()]).toEqual([404, 429]);
  });

  test('sockets are limited by address, by instance, and to the newest for a member and group', async () => {
    const { id, owner } = await groupWith(origin);
    const [older, newer] = [await owner.listen(id), await owner.listen(id)];
    expect(await older.closed).toBe(4429);
    expect(newer.frames).toEqual([{ type: 'ready' }]);

    await leaveOne('socketsByAddress', '192.0.2.2');
    await openSocket(origin, '', from('192.0.2.2'));
    await expect(openSocket(origin, '', from('192.0.2.2'))).rejects.toThrow('429');

    server.settings.maxSockets = 1;
    await expect(owner.listen(id)).rejects.toThrow('503');
    server.settings.maxSockets = 100;
  });

  test('an address holds only so many sockets open, however slowly it opens them', async () => {
    const { id, owner, members } = await groupWith(origin, 'Fern');
    const listen = ({ token }, address) => openSocket(origin, { type: 'listen', token, group_id: id }, from(address));
    server.settings.maxSocketsAnAddress = 1;
    const first = await listen(owner, '192.0.2.3');
    server.advance(HOUR_MS);
    expect(await (await listen(members[0], '192.0.2.3')).closed).toBe(4429);
    expect((await listen(members[0], '192.0.2.4')).frames).toEqual([{ type: 'ready' }]);
    first.socket.close();
    await eventually(async () => expect((await listen(owner, '192.0.2.3')).frames).toEqual([{ type: 'ready' }]));
    server.settings.maxSocketsAnAddress = 100;
  });

  test('wrong tokens and renewal secrets are limited by address and minute', async () => {
    const [member, stranger, address] = [await subscriber(origin), clientOf(origin, { token: 'old' }), '192.0.2.5'];
    const renew = () => stranger.call('renewToken', { body: { renewal_secret: 'old' } }, from(address));
    for (let tries = 1; tries < WRONG_SECRETS_A_MINUTE; tries++) await stranger.call('listGroups', {}, from(address));
    expect([(await renew()).status, (await renew()).status]).toEqual([401, 429]);
    expect((await stranger.call('listGroups', {}, from(address))).headers.get('retry-after')).toBe('60');
    expect((await member.call('health', {}, from(address))).status).toBe(200);
    expect((await stranger.call('listGroups', {}, from('192.0.2.6'))).status).toBe(401);
    server.advance(MINUTE_MS);
    expect((await stranger.call('listGroups', {}, from(address))).status).toBe(401);
  });

  test('members keep working behind an address that has sent too many wrong secrets', async () => {
    const address = '192.0.2.7';
    const away = await subscriber(origin);
    server.advance(31 * 24 * HOUR_MS);
    const [member, stranger] = [await subscriber(origin), clientOf(origin, { token: 'old' })];
    const statusOf = async (client) => (await client.call('listGroups', {}, from(address))).status;
    const renew = (renewal_secret) => stranger.call('renewToken', { body: { renewal_secret } }, from(address));
    for (let tries = 0; tries < WRONG_SECRETS_A_MINUTE; tries++) await statusOf(stranger);

    const misplaced = clientOf(origin, { token: member.renewal_secret });
    expect(await Promise.all([stranger, member, away, misplaced].map(statusOf))).toEqual([429, 200, 401, 429]);
    expect([(await renew(member.token)).status, (await renew({})).status]).toEqual([429, 429]);
    expect(await statusOf(clientOf(origin, (await renew(away.renewal_secret)).body))).toBe(200);
  });

  test('a flood of secrets costs one query, and those beyond its size are not looked up', async () => {
    const { token } = await subscriber(origin);
    const database = vi.fn(async () => server.db);
    const standingOf = sharedLookup({ database, now: () => new Date(server.advance(0)) });
    const guesses = Array.from({ length: SECRETS_A_LOOKUP }, (_, guess) => standingOf('token', `guess ${guess}`));

    expect(new Set(await Promise.all([...guesses, standingOf('token', token)]))).toEqual(new Set(['unknown']));
    expect(database).toHaveBeenCalledOnce();
    expect(await standingOf('token', token)).toBe('valid');
  });

  test('a member can renew a token only so often', async () => {
    const { call, renewal_secret } = await subscriber(origin);
    const renew = async () => (await call('renewToken', { body: { renewal_secret } })).status;
    await leaveOne('renewals', renewal_secret);
    expect([await renew(), await renew()]).toEqual([200, 429]);
  });

  test('counts are forgotten once their window has ended', async () => {
    await subscriber(origin);
    await forgetEndedWindows(server.db, new Date(server.advance(0)));
    expect(await server.dump()).not.toContain('["rate_windows",[]]');
    await forgetEndedWindows(server.db, new Date(server.advance(HOUR_MS)));
    expect(await server.dump()).toContain('["rate_windows",[]]');
  });
});
