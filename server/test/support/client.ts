import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { requestFor } from '@gut-diary/core/groups/endpoints';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 10 });

export async function send(origin, { method, url, body }, headers = {}) {
  const response = await fetch(origin + url, {
    method,
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Opens the live socket, and collects what it is sent. */
export async function openSocket(origin, firstFrame, headers = {}) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/v1/live`, { headers });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(typeof firstFrame === 'string' ? firstFrame : JSON.stringify(firstFrame));
  // The first answer is "ready", or the end.
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, frames, closed, posts: () => frames.flatMap(({ post }) => post ?? []) };
}

export const clientOf = (origin, credentials) => {
  const call = (name, input = {}, headers = {}) =>
    send(origin, requestFor(name, input), { authorization: `Bearer ${credentials.token}`, ...headers });
  async function ok(name, input = {}) {
    const { status, body } = await call(name, input);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${body.message}`);
    return body;
  }
  return {
    ...credentials,
    call,
    ok,
    at: (other) => clientOf(other, credentials),
    post: (id, body) => ok('addPost', { id, body: { id: randomUUID(), body } }),
    feed: async (id) => (await ok('listPosts', { id })).posts.map(({ body }) => body),
    listen: (id) => openSocket(origin, { type: 'listen', token: credentials.token, group_id: id }),
  };
};

export async function subscriber(origin) {
  const client = clientOf(origin, (await send(origin, requestFor('register', {}))).body);
  await client.ok('reportSubscription', { body: { premium_until: '2999-01-01T00:00:00Z' } });
  return client;
}

/** A group with its owner, and a member for each nickname. */
export async function groupWith(origin, ...nicknames) {
  const owner = await subscriber(origin);
  const { id, invite_code } = await owner.ok('createGroup', { body: { name: 'Morning club', nickname: 'Owner' } });
  const members = [];
  for (const nickname of nicknames) {
    members.push(await subscriber(origin));
    await members.at(-1).ok('joinGroup', { body: { invite_code, nickname } });
  }
  return { id, invite_code, owner, members };
}
