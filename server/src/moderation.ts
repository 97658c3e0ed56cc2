import { asc, eq } from 'drizzle-orm';
import { lockGroup } from './access';
import { members, reports } from './db/schema';
import type { Db } from './db/store';
import { departAll, replaceInviteCode } from './departure';
import { erasePost, findPost } from './handlers/posts';

export type Report = typeof reports.$inferSelect;

export const openReports = (db: Db): Promise<Report[]> => db.select().from(reports).orderBy(asc(reports.id));

async function removeReportedPost(tx: Db, { post_id }: Report): Promise<void> {
  if (!post_id) return;
  const post = await findPost(tx, post_id);
  if (post) {
    await lockGroup(tx, post.group_id);
    await erasePost(tx, post);
  }
  await tx.delete(reports).where(eq(reports.post_id, post_id));
}

/** Returns the groups that the member was in, or was reported in. */
async function expel(tx: Db, memberId: string): Promise<(string | null)[]> {
  const joined = await departAll(tx, memberId);
  await tx.update(members).set({ banned: true }).where(eq(members.id, memberId));
  const closed = await tx.delete(reports).where(eq(reports.member_id, memberId)).returning();
  return [...joined, ...closed.map(({ group_id }) => group_id)];
}

/** New codes, since even a member who has left or is erased could otherwise register again and come straight back. */
async function ban(tx: Db, { member_id, group_id }: Report): Promise<void> {
  for (const groupId of new Set(member_id ? await expel(tx, member_id) : [group_id]))
    if (groupId) await replaceInviteCode(tx, groupId);
}

const DECISIONS = { dismiss: async () => undefined, remove: removeReportedPost, ban };

export type Decision = keyof typeof DECISIONS;

/** Closes the report, and any others that the decision answers. */
export const decide = (db: Db, report: Report, decision: Decision): Promise<void> =>
  db.transaction(async (tx) => {
    await DECISIONS[decision](tx, report);
    await tx.delete(reports).where(eq(reports.id, report.id));
  });
