import { Refusal } from '@gut-diary/core/groups/refusal';
import { and, eq } from 'drizzle-orm';
import { groups, members, memberships } from './db/schema';
import type { Db } from './db/store';
import { hashOf } from './secrets';

export type Caller = typeof members.$inferSelect;
export type Membership = typeof memberships.$inferSelect;

export async function callerWith(db: Db, token: string, now: Date): Promise<Caller> {
  const [caller] = await db
    .select()
    .from(members)
    .where(eq(members.token_hash, hashOf(token)));
  if (!caller || caller.token_expires_at <= now.toISOString()) throw new Refusal('unauthorised');
  return caller;
}

export const isMembership = (groupId: string, memberId: string) =>
  and(eq(memberships.group_id, groupId), eq(memberships.member_id, memberId));

export async function findMembership(db: Db, groupId: string, memberId: string): Promise<Membership | undefined> {
  const [membership] = await db.select().from(memberships).where(isMembership(groupId, memberId));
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
