import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { groupWith } from './support/client';
import { buildCommand } from './support/command';
import { emptyDatabase } from './support/server';

let command, database;
beforeAll(async () => {
  [command, database] = await Promise.all([buildCommand(`command-${process.pid}`), emptyDatabase()]);
});
afterEach(() => command.stopAll());
afterAll(() => [command, database].forEach(({ remove }) => remove()));

test.each([
  [{ NODE_ENV: 'production', CONTACT_EMAIL: 'help@example.com' }, 'Production needs DATABASE_URL'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: expected addresses'],
  [{ PORT: 'eighty' }, 'PORT:'],
])('a wrong setting is named, without a stack: %j', async (env, message) => {
  const { code, stderr } = await command.run({ DATA_DIR: database.env.DATA_DIR, ...env }, 'serve');
  expect(code).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toContain('    at ');
});

test('the server stops cleanly, the operator acts on a report, and the rest is there after a restart', async () => {
  const first = await command.serve(database.env);
  expect(first.origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const { id, owner, members } = await groupWith(first.origin, 'Seller');
  await owner.post(id, 'Kept');
  const post = await members[0].post(id, 'Buy my cure');
  await owner.ok('report', { id, body: { member_id: post.member_id, post_id: post.id, reason: 'spam' } });
  const live = await owner.listen(id);
  expect(await first.stop('SIGTERM')).toBe(0);
  expect(await live.closed).not.toBe(1006);

  const listed = await command.run(database.env, 'moderate');
  expect(listed.stdout).toMatch(/^1\. .* spam {2}"Seller" in "Morning club"\n {3}"Buy my cure"/);
  expect((await command.run(database.env, 'moderate', 'remove', '1')).stdout).toContain('The post is removed');

  const second = await command.serve(database.env);
  expect(await owner.at(second.origin).feed(id)).toEqual(['Kept']);
  await second.stop('SIGTERM');
});

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a folder serves one server at a time, and after kill -9 is free again with every acknowledged post',
  async () => {
    const first = await command.serve(database.env);
    await expect(command.serve(database.env)).rejects.toThrow('Another Gut Diary server is using');
    const { id, owner } = await groupWith(first.origin);
    await owner.post(id, 'Acknowledged');
    await first.stop('SIGKILL');
    const second = await command.serve(database.env);
    expect(await owner.at(second.origin).feed(id)).toEqual(['Acknowledged']);
  },
);
