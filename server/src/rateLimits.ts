import { Refusal } from '@gut-diary/core/groups/refusal';
import { HOUR_MS, MINUTE_MS } from '@gut-diary/core/time/moment';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { prepared } from './db/prepared';
import { rateWindows } from './db/schema';
import type { Db } from './db/store';
import { hashOf } from './secrets';

/** Those by address are high, since a whole hospital or mobile network can share one. */
export const RATE_LIMITS = {
  registrationsByAddress: { max: 300, windowMs: HOUR_MS },
  socketsByAddress: { max: 600, windowMs: MINUTE_MS },
  wrongCodesByAddress: { max: 100, windowMs: HOUR_MS },
  wrongCodes: { max: 10, windowMs: 15 * MINUTE_MS },
  renewals: { max: 60, windowMs: MINUTE_MS },
  posts: { max: 60, windowMs: MINUTE_MS },
  reports: { max: 20, windowMs: HOUR_MS },
  calls: { max: 600, windowMs: MINUTE_MS },
};

export type LimitName = keyof typeof RATE_LIMITS;

export class TooOften extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super('too_often');
  }
}

/** One IPv6 customer has a whole /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address.replace(/:\d+$/, '');
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv6' ? parsed.toByteArray().slice(0, 8).join('.') : parsed.toString();
}

const keyOf = (name: LimitName, subject: string) => hashOf(`${name} ${subject}`);

const isOver = lte(rateWindows.ends_at, sql.placeholder('now'));

const countOne = prepared((db) =>
  db
    .insert(rateWindows)
    .values({ key: sql.placeholder('key'), used: 1, ends_at: sql.placeholder('endsAt') })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        used: sql`CASE WHEN ${isOver} THEN 1 ELSE ${rateWindows.used} + 1 END`,
        ends_at: sql`CASE WHEN ${isOver} THEN excluded.ends_at ELSE ${rateWindows.ends_at} END`,
      },
    })
    .returning()
    .prepare('count_one'),
);

/** Counts in the database, so that all instances share one count. Call it outside transactions, which may roll back. */
export async function spend(db: Db, name: LimitName, subject: string, now: Date): Promise<void> {
  const { max, windowMs } = RATE_LIMITS[name];
  const endsAt = new Date(now.getTime() + windowMs).toISOString();
  const [window] = await countOne(db).execute({ key: keyOf(name, subject), now: now.toISOString(), endsAt });
  if (window && window.used > max) throw new TooOften(Math.ceil((Date.parse(window.ends_at) - now.getTime()) / 1000));
}

export async function refund(db: Db, name: LimitName, subject: string): Promise<void> {
  await db
    .update(rateWindows)
    .set({ used: sql`${rateWindows.used} - 1` })
    .where(and(eq(rateWindows.key, keyOf(name, subject)), gt(rateWindows.used, 0)));
}

export async function forgetEndedWindows(db: Db, now: Date): Promise<void> {
  await db.delete(rateWindows).where(lte(rateWindows.ends_at, now.toISOString()));
}
