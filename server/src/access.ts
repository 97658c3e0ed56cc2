import { Refusal } from '@gut-diary/core/groups/refusal';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { prepared } from './db/prepared';
import { groups, members, memberships } from './db/schema';
import type { Db } from './db/store';
import { hashOf } from './secrets';

export type Caller = typeof members.$inferSelect;
export type Membership = typeof memberships.$inferSelect;

export const tokenOf = ({ headers }: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

const selectCaller = prepared((db) =>
  db
    .select()
    .from(members)
    .where(eq(members.token_hash, sql.placeholder('hash')))
    .prepare('select_caller'),
);

export async function callerWith(db: Db, token: string, now: Date): Promise<Caller> {
  const [caller] = await selectCaller(db).execute({ hash: hashOf(token) });
  if (!caller || caller.token_expires_at <= now.toISOString()) throw new Refusal('unauthorised');
  return caller;
}

export const isSubscribed = ({ premium_until }: Pick<Caller, 'premium_until'>, now: Date): boolean =>
  (premium_until ?? '') > now.toISOString();

export const isMembership = (groupId: string | Placeholder, memberId: string | Placeholder) =>
  and(eq(memberships.group_id, groupId), eq(memberships.member_id, memberId));

const selectMembership = prepared((db) =>
  db
    .select()
    .from(memberships)
    .where(isMembership(sql.placeholder('groupId'), sql.placeholder('memberId')))
    .prepare('select_membership'),
);

export async function findMembership(db: Db, groupId: string, memberId: string): Promise<Membership | undefined> {
  const [membership] = await selectMembership(db).execute({ groupId, memberId });
  return membership;
}

/** A group that does not exist gets the same answer as one that is closed to the caller. */
export async function requireMembership(db: Db, groupId: string, memberId: string): Promise<Membership> {
  const membership = await findMembership(db, groupId, memberId);
  if (!membership) throw new Refusal('not_a_member');
  return membership;
}

/** Makes changes to one group take turns, on every instance. Read memberships only after it. */
export async function lockGroup(tx: Db, groupId: string): Promise<void> {
  await tx.select({ id: groups.id }).from(groups).where(eq(groups.id, groupId)).for('update');
}

/** Makes joining, erasing and banning take turns. Always taken before a group's lock. */
export async function lockMember(tx: Db, memberId: string): Promise<Caller | undefined> {
  const [member] = await tx.select().from(members).where(eq(members.id, memberId)).for('no key update');
  return member;
}
