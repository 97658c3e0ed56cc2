import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { throwawayPostgres } from '../../scripts/lib/throwawayPostgres.mjs';
import { RATE_LIMITS } from '../src/rateLimits';
import { eventually, groupWith } from './support/client';
import { buildCommand } from './support/command';

let command, postgres, env;
beforeAll(async () => {
  // One of its own, since it is crashed here.
  [command, postgres] = await Promise.all([buildCommand(`instances-${process.pid}`), throwawayPostgres()]);
  env = { NODE_ENV: 'production', DATABASE_URL: postgres.url, CONTACT_EMAIL: 'help@example.com' };
});
afterEach(() => command.stopAll());
afterAll(() => [command, postgres].forEach(({ remove }) => remove()));

/** Started together, so that the first pair also migrates at once. */
async function twoInstances() {
  const [a, b] = await Promise.all([command.serve(env), command.serve(env)]);
  const { id, owner, members } = await groupWith(a.origin, 'Fern');
  return { a, b, id, onA: owner, onB: members[0].at(b.origin) };
}

const heard = (live) => live.posts().map(({ body }) => body);

/** Posts from several members at once until the calls fail, and does `interrupt` part way. Gives the acknowledged ids. */
async function postThrough(id, posters, interrupt) {
  const acknowledged = [];
  const keepPosting = async (poster) => {
    for (;;) {
      const body = { id: randomUUID(), body: 'Acknowledged' };
      const answer = await poster.call('addPost', { id, body }).catch(() => null);
      if (answer?.status !== 201) return;
      if (acknowledged.push(body.id) === 40) await interrupt();
    }
  };
  await Promise.all(posters.map(keepPosting));
  expect(acknowledged.length).toBeGreaterThanOrEqual(40);
  return acknowledged;
}

async function storedIds(member, id) {
  const ids = [];
  for (let before; before !== null;) {
    const { posts, next } = await member.ok('listPosts', { id, query: { before } });
    ids.push(...posts.map((post) => post.id));
    before = next;
  }
  return ids;
}

test("two instances deliver each other's posts and removals", async () => {
  const { id, onA, onB } = await twoInstances();
  const [liveA, liveB] = [await onA.listen(id), await onB.listen(id)];
  await onA.post(id, 'From A');
  await onB.post(id, 'From B');
  await eventually(() => expect([heard(liveA), heard(liveB)]).toEqual(Array(2).fill(['From A', 'From B'])));
  await onA.ok('removeMember', { id, member_id: onB.member_id });
  expect(await liveB.closed).toBe(4403);
});

test('limits on posts and sockets hold across instances', async () => {
  const { b, id, onA } = await twoInstances();
  const both = [onA, onA.at(b.origin)];
  const post = (_, n) => both[n % 2].call('addPost', { id, body: { id: randomUUID(), body: 'Again' } });
  const answers = await Promise.all(Array.from({ length: RATE_LIMITS.posts.max + 5 }, post));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(5);
  const older = await both[0].listen(id);
  await both[1].listen(id);
  expect(await older.closed).toBe(4429);
});

test("the operator's ban ends a live feed on a running instance", async () => {
  const { id, onA, onB } = await twoInstances();
  const live = await onB.listen(id);
  await onA.ok('report', { id, body: { member_id: onB.member_id, reason: 'abuse' } });
  const [number] = (await command.run(env, 'moderate')).stdout.split('.');
  expect((await command.run(env, 'moderate', 'ban', number)).stdout).toContain('banned');
  expect(await live.closed).toBe(4403);
  expect((await command.run(env, 'moderate')).stdout).toBe('No open reports.\n');
});

test('both recover when the database crashes and restarts, with every acknowledged post', async () => {
  const { id, onA, onB } = await twoInstances();
  const before = await onB.listen(id);
  const acknowledged = await postThrough(id, [onA, onA, onB, onB], postgres.crash);
  expect(await before.closed).toBe(1012);
  expect((await onA.call('health')).status).toBe(503);

  postgres.start();
  await eventually(() => Promise.all([onA.ok('health'), onB.ok('health')]));
  const after = await onB.listen(id);
  await onA.post(id, 'Back again');
  await eventually(() => expect(heard(after)).toEqual(['Back again']));
  expect(await storedIds(onB, id)).toEqual(expect.arrayContaining(acknowledged));
});

test('kill -9 loses no acknowledged post', async () => {
  const { a, id, onA, onB } = await twoInstances();
  const acknowledged = await postThrough(id, [onA, onA, onA, onA], () => a.stop('SIGKILL'));
  expect(await storedIds(onB, id)).toEqual(expect.arrayContaining(acknowledged));
});
