import { Refusal } from '@gut-diary/core/groups/refusal';
import type { Post } from '@gut-diary/core/groups/responses';
import { and, desc, eq, getTableColumns, lt, notInArray, sql } from 'drizzle-orm';
import { refuseAbuse } from '../abuse';
import { prepared } from '../db/prepared';
import { memberships, posts } from '../db/schema';
import type { Db } from '../db/store';
import { broadcast } from '../live/events';
import type { Handlers } from './handler';
import { blockedBy } from './safety';

const withAuthors = (db: Db) =>
  db
    .select({ ...getTableColumns(posts), nickname: memberships.nickname })
    .from(posts)
    .innerJoin(memberships, and(eq(memberships.group_id, posts.group_id), eq(memberships.member_id, posts.member_id)));

export async function findPost(db: Db, id: string) {
  const [post] = await withAuthors(db).where(eq(posts.id, id));
  return post;
}

type StoredPost = Post & { seq: number };

const announce = (db: Db, { seq, ...post }: StoredPost) => broadcast(db, post.group_id, { type: 'post', post });

const ERASED = { body: '', summary: null, removed: true };

export async function erasePost(tx: Db, post: StoredPost): Promise<void> {
  await tx.update(posts).set(ERASED).where(eq(posts.id, post.id));
  await announce(tx, { ...post, ...ERASED });
}

const insertPost = prepared((db) =>
  db
    .insert(posts)
    .values({
      id: sql.placeholder('id'),
      group_id: sql.placeholder('group_id'),
      member_id: sql.placeholder('member_id'),
      body: sql.placeholder('body'),
      summary: sql.placeholder('summary'),
      created_at: sql.placeholder('created_at'),
    })
    .onConflictDoNothing()
    .returning()
    .prepare('insert_post'),
);

export const postHandlers = {
  async listPosts({ db, me, path, query: { before, limit } }) {
    const found = await withAuthors(db)
      .where(
        and(
          eq(posts.group_id, path.id),
          before === undefined ? undefined : lt(posts.seq, Number(before)),
          eq(posts.removed, false),
          notInArray(posts.member_id, blockedBy(db, me.id)),
        ),
      )
      .orderBy(desc(posts.seq))
      .limit(limit + 1);
    return { posts: found.slice(0, limit), next: found.length > limit ? String(found[limit - 1]?.seq) : null };
  },

  async addPost({ db, membership: { group_id, member_id, nickname }, body, now, repeated }) {
    refuseAbuse(body.body, 'abusive_text');
    const row = { summary: null, ...body, group_id, member_id, created_at: now.toISOString() };
    const [added] = await insertPost(db).execute(row);
    const post = added ? { ...added, nickname } : await findPost(db, body.id);
    if (post?.group_id !== group_id || post.member_id !== member_id) throw new Refusal('id_taken');
    if (!added) repeated();
    // After the commit, since transactions that notify wait for the disk one at a time. A crash in between leaves the
    // post unanswered, so it is sent again and announced then.
    await announce(db, post);
    return post;
  },

  async removePost({ db, me, membership, path, now }) {
    // The author may be taking back a post that is still on its way. With its id used up, it can never appear.
    const unsent = { id: path.post_id, group_id: path.id, member_id: me.id, created_at: now.toISOString() };
    const [usedUp] = await db
      .insert(posts)
      .values({ ...unsent, ...ERASED })
      .onConflictDoNothing()
      .returning();
    if (usedUp) return;
    const post = await findPost(db, path.post_id);
    if (post?.group_id !== path.id) throw new Refusal('not_found');
    if (post.member_id !== me.id && membership.role !== 'owner') throw new Refusal('owner_only');
    await erasePost(db, post);
  },
} satisfies Partial<Handlers>;
