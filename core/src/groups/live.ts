import * as z from 'zod';
import { id, secret } from './requests';
import { post } from './responses';

export const LIVE_PATH = '/live';

/** The only frame that the app sends. The token travels here, since addresses end up in logs. */
export const listenFrame = z.strictObject({ type: z.literal('listen'), token: secret, group_id: id });

export const liveFrame = z.discriminatedUnion('type', [
  /** Nothing is missed from here on, so this is the moment to read the feed. */
  z.object({ type: z.literal('ready') }),
  /** A new or removed post. */
  z.object({ type: z.literal('post'), post }),
  /** Members came, left or were renamed, or the code changed. */
  z.object({ type: z.literal('members') }),
  z.object({ type: z.literal('ranking') }),
  /** Apps cannot see WebSocket pings, and need to notice a dead connection too. */
  z.object({ type: z.literal('heartbeat') }),
]);
export type LiveFrame = z.output<typeof liveFrame>;

export const HEARTBEAT_MS = 25_000;

/** A refusal closes the socket with this plus its HTTP status. After any other code, connect again. */
export const REFUSED_CLOSE_BASE = 4000;
