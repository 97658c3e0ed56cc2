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

async function ban(tx: Db, { member_id }: Report): Promise<void> {
  // New codes, since the member could otherwise register again and come straight back.
  for (const groupId of await departAll(tx, member_id)) await replaceInviteCode(tx, groupId);
  await tx.update(members).set({ banned: true }).where(eq(members.id, member_id));
  await tx.delete(reports).where(eq(reports.member_id, member_id));
}

const DECISIONS = { dismiss: async () => undefined, remove: removeReportedPost, ban };

export type Decision = keyof typeof DECISIONS;

/** Closes the report, and any others that the decision answers. */
export const decide = (db: Db, report: Report, decision: Decision): Promise<void> =>
  db.transaction(async (tx) => {
    await DECISIONS[decision](tx, report);
    await tx.delete(reports).where(eq(reports.id, report.id));
  });
