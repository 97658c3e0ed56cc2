import { randomUUID } from 'node:crypto';
import { GROUPS_PER_MEMBER, MEMBERS_PER_GROUP } from '@gut-diary/core/groups/limits';
import { isRefusal, Refusal } from '@gut-diary/core/groups/refusal';
import type { Group } from '@gut-diary/core/groups/responses';
import { and, asc, eq, inArray, ne, sql } from 'drizzle-orm';
import { refuseAbuse } from '../abuse';
import { findMembership, isMembership, lockMember, type Membership } from '../access';
import { groups, memberships } from '../db/schema';
import type { Db } from '../db/store';
import { depart, replaceInviteCode, unusedInviteCode } from '../departure';
import { broadcast } from '../live/events';
import { refund, spend } from '../rateLimits';
import type { Handlers } from './handler';
import { blockedBy } from './safety';

type Place = Pick<Membership, 'group_id' | 'member_id'>;

const groupsOf = (db: Db, memberId: string, groupId?: string): Promise<Group[]> =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      invite_code: sql<string | null>`CASE WHEN ${memberships.role} = 'owner' THEN ${groups.invite_code} END`,
      created_at: groups.created_at,
      member_count: sql`(SELECT count(*) FROM memberships AS m WHERE m.group_id = ${groups.id})`.mapWith(Number),
      member_id: memberships.member_id,
      nickname: memberships.nickname,
      role: memberships.role,
      in_ranking: memberships.in_ranking,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.group_id))
    .where(groupId ? isMembership(groupId, memberId) : eq(memberships.member_id, memberId))
    .orderBy(asc(memberships.seq));

async function groupOf(db: Db, { group_id, member_id }: Place): Promise<Group> {
  const [group] = await groupsOf(db, member_id, group_id);
  if (!group) throw new Refusal('not_a_member');
  return group;
}

/** Nicknames that differ only in case, spacing or invisible characters count as the same. */
async function freeNickname(tx: Db, { group_id, member_id }: Place, nickname: string) {
  const nickname_key = nickname
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');
  refuseAbuse(nickname, 'abusive_nickname');
  const others = and(eq(memberships.group_id, group_id), ne(memberships.member_id, member_id));
  if (await tx.$count(memberships, and(others, eq(memberships.nickname_key, nickname_key))))
    throw new Refusal('nickname_taken');
  return { nickname, nickname_key };
}

async function admit(tx: Db, place: Place, nickname: string, role: Membership['role'], now: Date): Promise<void> {
  if ((await tx.$count(memberships, eq(memberships.member_id, place.member_id))) >= GROUPS_PER_MEMBER)
    throw new Refusal('too_many_groups');
  if ((await tx.$count(memberships, eq(memberships.group_id, place.group_id))) >= MEMBERS_PER_GROUP)
    throw new Refusal('group_full');
  const names = await freeNickname(tx, place, nickname);
  await tx.insert(memberships).values({ ...place, ...names, role, joined_at: now.toISOString() });
  await broadcast(tx, place.group_id, { type: 'members' });
}

/** A ban or an erasure may have come since the token was checked. */
const asMember = <T>(db: Db, memberId: string, work: (tx: Db) => Promise<T>) =>
  db.transaction(async (tx) => {
    const member = await lockMember(tx, memberId);
    if (!member || member.banned) throw new Refusal(member ? 'banned' : 'unauthorised');
    return work(tx);
  });

export const groupHandlers = {
  listGroups: async ({ db, me }) => ({ groups: await groupsOf(db, me.id) }),

  readGroup: ({ db, membership }) => groupOf(db, membership),

  createGroup: ({ db, me, body, now, repeated }) =>
    asMember(db, me.id, async (tx) => {
      refuseAbuse(body.name, 'abusive_text');
      const place = { group_id: body.id ?? randomUUID(), member_id: me.id };
      const invite_code = await unusedInviteCode(tx);
      const [made] = await tx
        .insert(groups)
        .values({ id: place.group_id, name: body.name, invite_code, created_at: now.toISOString() })
        .onConflictDoNothing({ target: groups.id })
        .returning();
      if (made) await admit(tx, place, body.nickname, 'owner', now);
      else if ((await findMembership(tx, place.group_id, me.id))?.role === 'owner') repeated();
      else throw new Refusal('id_taken');
      return groupOf(tx, place);
    }),

  async joinGroup({ db, me, body, network, now, repeated }) {
    // Each try is paid for first, so that many at once gain nothing, and paid back if the code was right.
    await spend(db, 'wrongCodes', me.id, now);
    await spend(db, 'wrongCodesByAddress', network, now);
    const payBack = () => Promise.all([refund(db, 'wrongCodes', me.id), refund(db, 'wrongCodesByAddress', network)]);
    try {
      const joined = await asMember(db, me.id, async (tx) => {
        const [group] = await tx.select().from(groups).where(eq(groups.invite_code, body.invite_code)).for('update');
        if (!group) throw new Refusal('unknown_code');
        const place = { group_id: group.id, member_id: me.id };
        if (await findMembership(tx, group.id, me.id)) repeated();
        else await admit(tx, place, body.nickname, 'member', now);
        return groupOf(tx, place);
      });
      await payBack();
      return joined;
    } catch (error) {
      if (!isRefusal(error, 'unknown_code')) await payBack();
      throw error;
    }
  },

  async rename({ db, me, path, membership, body }) {
    const names = await freeNickname(db, membership, body.nickname);
    await db.update(memberships).set(names).where(isMembership(path.id, me.id));
    await broadcast(db, path.id, { type: 'members' });
  },

  async leaveGroup({ db, me, path }) {
    await depart(db, path.id, me.id);
  },

  async replaceCode({ db, path, membership }) {
    await replaceInviteCode(db, path.id);
    return groupOf(db, membership);
  },

  listMembers: async ({ db, me, path }) => ({
    members: await db
      .select({
        member_id: memberships.member_id,
        nickname: memberships.nickname,
        role: memberships.role,
        joined_at: memberships.joined_at,
        blocked: inArray(memberships.member_id, blockedBy(db, me.id)).mapWith(Boolean),
      })
      .from(memberships)
      .where(eq(memberships.group_id, path.id))
      .orderBy(asc(memberships.seq)),
  }),

  async removeMember({ db, path }) {
    if (!(await depart(db, path.id, path.member_id))) throw new Refusal('not_found');
    // Anyone can register again under a new id, so only a new code keeps them out.
    await replaceInviteCode(db, path.id);
  },
} satisfies Partial<Handlers>;
