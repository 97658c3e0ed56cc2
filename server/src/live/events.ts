import type { LiveFrame } from '@gut-diary/core/groups/live';
import { sql } from 'drizzle-orm';
import { CHANNEL, type Db } from '../db/store';

/** What instances tell each other. The longest post fits within NOTIFY's 8,000 bytes. */
export type GroupEvent =
  | { type: 'frame'; groupId: string; frame: LiveFrame }
  | { type: 'left'; groupId: string; memberId: string }
  | { type: 'opened'; groupId: string; memberId: string; socketId: string }
  | { type: 'blocksChanged'; memberId: string };

/** Every instance hears it, this one too, when the transaction commits, and all in the same order. */
export async function publish(db: Db, event: GroupEvent): Promise<void> {
  await db.execute(sql`SELECT pg_notify(${CHANNEL}, ${JSON.stringify(event)})`);
}

export const broadcast = (db: Db, groupId: string, frame: LiveFrame): Promise<void> =>
  publish(db, { type: 'frame', groupId, frame });
