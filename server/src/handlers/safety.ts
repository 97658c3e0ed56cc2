import { Refusal } from '@gut-diary/core/groups/refusal';
import { and, asc, eq } from 'drizzle-orm';
import { findMembership } from '../access';
import { blocks, groups, posts, reports } from '../db/schema';
import type { Db } from '../db/store';
import { publish } from '../live/events';
import type { Handlers } from './handler';

export const blockedBy = (db: Db, memberId: string) =>
  db.select({ id: blocks.blocked_id }).from(blocks).where(eq(blocks.member_id, memberId));

/** Only someone in the same group can be named, so a member id alone tells nothing. */
async function fellowMember(db: Db, groupId: string, myId: string, memberId: string) {
  const fellow = memberId === myId ? undefined : await findMembership(db, groupId, memberId);
  if (!fellow) throw new Refusal('not_found');
  return fellow;
}

export const safetyHandlers = {
  async report({ db, me, path, body, now }) {
    const { nickname } = await fellowMember(db, path.id, me.id, body.member_id);
    const byThem = and(eq(posts.group_id, path.id), eq(posts.member_id, body.member_id), eq(posts.removed, false));
    const [post] = body.post_id
      ? await db
          .select()
          .from(posts)
          .where(and(eq(posts.id, body.post_id), byThem))
      : [];
    const [group] = await db.select().from(groups).where(eq(groups.id, path.id));
    if (!group || (body.post_id && !post)) throw new Refusal('not_found');
    const evidence = { group_id: group.id, group_name: group.name, nickname, body: post?.body };
    await db
      .insert(reports)
      .values({ ...body, ...evidence, reporter_id: me.id, created_at: now.toISOString() })
      .onConflictDoNothing();
  },

  async block({ db, me, path }) {
    const { nickname } = await fellowMember(db, path.id, me.id, path.member_id);
    await db.insert(blocks).values({ member_id: me.id, blocked_id: path.member_id, nickname }).onConflictDoNothing();
    await publish(db, { type: 'blocksChanged', memberId: me.id });
  },

  listBlocks: async ({ db, me }) => ({
    blocks: await db
      .select({ member_id: blocks.blocked_id, nickname: blocks.nickname })
      .from(blocks)
      .where(eq(blocks.member_id, me.id))
      .orderBy(asc(blocks.nickname)),
  }),

  async unblock({ db, me, path }) {
    await db.delete(blocks).where(and(eq(blocks.member_id, me.id), eq(blocks.blocked_id, path.member_id)));
    await publish(db, { type: 'blocksChanged', memberId: me.id });
  },
} satisfies Partial<Handlers>;
