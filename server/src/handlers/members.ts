import { Refusal } from '@gut-diary/core/groups/refusal';
import { DAY_MS } from '@gut-diary/core/time/moment';
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { members } from '../db/schema';
import { departAll } from '../departure';
import { spend } from '../rateLimits';
import { hashOf, newSecret } from '../secrets';
import type { Handlers } from './handler';

const TOKEN_DAYS = 30;

const LAST_INSTANT = Date.UTC(9999, 0);

const storedToken = (token: string, now: Date) => ({
  token_hash: hashOf(token),
  token_expires_at: new Date(now.getTime() + TOKEN_DAYS * DAY_MS).toISOString(),
});

export const memberHandlers = {
  async register({ db, network, now }) {
    await spend(db, 'registrationsByAddress', network, now);
    const [id, token, renewal_secret] = [randomUUID(), newSecret(), newSecret()];
    await db.insert(members).values({ id, ...storedToken(token, now), renewal_hash: hashOf(renewal_secret) });
    return { member_id: id, token, renewal_secret };
  },

  // The renewal secret stays the same, so that an answer lost on the way locks nobody out.
  async renewToken({ db, body, now }) {
    await spend(db, 'renewals', body.renewal_secret, now);
    const token = newSecret();
    const [member] = await db
      .update(members)
      .set(storedToken(token, now))
      .where(eq(members.renewal_hash, hashOf(body.renewal_secret)))
      .returning();
    if (!member) throw new Refusal('unauthorised');
    return { member_id: member.id, token };
  },

  async reportSubscription({ db, me, body, now }) {
    const until = Math.min(body.premium_until ? Date.parse(body.premium_until) : 0, LAST_INSTANT);
    await db
      .update(members)
      .set({ premium_until: until > now.getTime() ? new Date(until).toISOString() : null })
      .where(eq(members.id, me.id));
  },

  eraseMe: ({ db, me }) =>
    db.transaction(async (tx) => {
      await departAll(tx, me.id);
      await tx.delete(members).where(eq(members.id, me.id));
    }),
} satisfies Partial<Handlers>;
