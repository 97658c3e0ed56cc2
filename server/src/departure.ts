import { asc, eq } from 'drizzle-orm';
import { isMembership, lockGroup, lockMember } from './access';
import { groups, memberships } from './db/schema';
import type { Db } from './db/store';
import { publish } from './live/events';
import { randomInviteCode } from './secrets';

export async function unusedInviteCode(db: Db): Promise<string> {
  for (;;) {
    const code = randomInviteCode();
    if (!(await db.$count(groups, eq(groups.invite_code, code)))) return code;
  }
}

export async function replaceInviteCode(tx: Db, groupId: string): Promise<void> {
  await tx
    .update(groups)
    .set({ invite_code: await unusedInviteCode(tx) })
    .where(eq(groups.id, groupId));
}

/** Ends a membership in a locked group, and with it the member's posts and counts there. Gives false if there was none. */
export async function depart(tx: Db, groupId: string, memberId: string): Promise<boolean> {
  const [left] = await tx.delete(memberships).where(isMembership(groupId, memberId)).returning();
  if (!left) return false;
  if (left.role === 'owner') {
    const [heir] = await tx
      .select()
      .from(memberships)
      .where(eq(memberships.group_id, groupId))
      .orderBy(asc(memberships.seq))
      .limit(1);
    if (heir) await tx.update(memberships).set({ role: 'owner' }).where(isMembership(groupId, heir.member_id));
    else await tx.delete(groups).where(eq(groups.id, groupId));
  }
  await publish(tx, { type: 'left', groupId, memberId });
  return true;
}

/** Returns the groups that the member was in. */
export async function departAll(tx: Db, memberId: string): Promise<string[]> {
  await lockMember(tx, memberId);
  // In one order, so that two members who leave at once cannot wait for each other.
  const joined = await tx
    .select()
    .from(memberships)
    .where(eq(memberships.member_id, memberId))
    .orderBy(asc(memberships.group_id));
  for (const { group_id } of joined) {
    await lockGroup(tx, group_id);
    await depart(tx, group_id, memberId);
  }
  return joined.map(({ group_id }) => group_id);
}
