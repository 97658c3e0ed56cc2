import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import { HEARTBEAT_MS, listenFrame, LIVE_PATH, type LiveFrame } from '@gut-diary/core/groups/live';
import { Refusal } from '@gut-diary/core/groups/refusal';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { callerWith, requireMembership } from '../access';
import { logFailure } from '../errors';
import type { Services } from '../handlers/handler';
import { blockedBy } from '../handlers/safety';
import { networkOf, spend } from '../rateLimits';
import { publish } from './events';
import { CONNECT_AGAIN, refuse, type Subscriber } from './hub';

const MAX_FRAME_BYTES = 1024;
const SIGN_IN_MS = 10_000;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' } satisfies LiveFrame);

function parseListenFrame(text: string) {
  try {
    return listenFrame.parse(JSON.parse(text));
  } catch {
    throw new Refusal('invalid');
  }
}

async function subscribe({ database, hub, now }: Services, socket: WebSocket, text: string): Promise<void> {
  const { token, group_id: groupId } = parseListenFrame(text);
  const db = await database();
  const { id: memberId } = await callerWith(db, token, now());
  if (socket.readyState !== socket.OPEN) return;
  if (!hub.listening) return socket.close(CONNECT_AGAIN);

  // In the hub before the checks, so that a removal or a block that overtakes them still closes it.
  const subscriber: Subscriber = { id: randomUUID(), socket, groupId, memberId, blocked: new Set(), ready: false };
  hub.add(subscriber);
  await requireMembership(db, groupId, memberId);
  subscriber.blocked = new Set((await blockedBy(db, memberId)).map(({ id }) => id));
  await publish(db, { type: 'opened', groupId, memberId, socketId: subscriber.id });
}

/** Each socket keeps its own time, which spreads the work. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    socket.send(HEARTBEAT);
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(timer));
}

export async function liveFeed(server: FastifyInstance, services: Services): Promise<void> {
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: 2000 };
  await server.register(websocket, { options, errorHandler: (_error, socket) => socket.terminate() });

  const openByNetwork = new Map<string, number>();
  function countOpen(network: string, change: 1 | -1): number {
    const open = (openByNetwork.get(network) ?? 0) + change;
    if (open) openByNetwork.set(network, open);
    else openByNetwork.delete(network);
    return open;
  }

  server.get(
    LIVE_PATH,
    {
      websocket: true,
      async onRequest(request) {
        if (server.websocketServer.clients.size >= services.settings.maxSockets) throw new Refusal('unavailable');
        await spend(await services.database(), 'socketsByAddress', networkOf(request.ip), services.now());
      },
    },
    (socket, request) => {
      const network = networkOf(request.ip);
      socket.once('close', () => countOpen(network, -1));
      if (countOpen(network, 1) > services.settings.maxSocketsAnAddress)
        return refuse(socket, new Refusal('too_often'));

      const deadline = setTimeout(() => socket.close(CONNECT_AGAIN), SIGN_IN_MS);
      socket.once('close', () => clearTimeout(deadline));
      socket.once('message', (data) => {
        clearTimeout(deadline);
        socket.on('message', () => refuse(socket, new Refusal('invalid')));
        keepAlive(socket);
        subscribe(services, socket, String(data)).catch((error: unknown) => {
          if (error instanceof Refusal) return refuse(socket, error);
          logFailure(request, error);
          socket.close(CONNECT_AGAIN);
        });
      });
    },
  );
}
