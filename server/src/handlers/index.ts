import { Refusal } from '@gut-diary/core/groups/refusal';
import { sql } from 'drizzle-orm';
import { groupHandlers } from './groups';
import type { Handlers } from './handler';
import { memberHandlers } from './members';
import { postHandlers } from './posts';
import { rankingHandlers } from './ranking';
import { safetyHandlers } from './safety';

export const handlers: Handlers = {
  async health({ db, hub }) {
    await db.execute(sql`SELECT 1`);
    if (!hub.listening) throw new Refusal('unavailable');
    return { status: 'ok' };
  },
  about: async ({ settings }) => ({ contact: settings.contact }),
  ...memberHandlers,
  ...groupHandlers,
  ...postHandlers,
  ...rankingHandlers,
  ...safetyHandlers,
};
