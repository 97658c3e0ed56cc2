import { Refusal } from '@gut-diary/core/groups/refusal';
import { addMonths } from '@gut-diary/core/time/month';
import { and, asc, eq, notInArray } from 'drizzle-orm';
import { isMembership, isSubscribed, type Membership } from '../access';
import { members, memberships, monthlyStats } from '../db/schema';
import { broadcast } from '../live/events';
import type { Handlers } from './handler';
import { blockedBy } from './safety';

const countsOf = ({ group_id, member_id }: Membership | typeof memberships) =>
  and(eq(monthlyStats.group_id, group_id), eq(monthlyStats.member_id, member_id));

export const rankingHandlers = {
  async joinRanking({ db, me, path }) {
    await db.update(memberships).set({ in_ranking: true }).where(isMembership(path.id, me.id));
  },

  async leaveRanking({ db, me, membership, path }) {
    await db.update(memberships).set({ in_ranking: false }).where(isMembership(path.id, me.id));
    await db.delete(monthlyStats).where(countsOf(membership));
    await broadcast(db, path.id, { type: 'ranking' });
  },

  // Whether a month is finished depends on a time zone and a day-start hour that only the device knows.
  async shareCounts({ db, me, membership, path: { id, month }, body }) {
    if (!membership.in_ranking) throw new Refusal('not_in_ranking');
    await db
      .insert(monthlyStats)
      .values({ group_id: id, member_id: me.id, month, ...body })
      .onConflictDoUpdate({ target: [monthlyStats.group_id, monthlyStats.member_id, monthlyStats.month], set: body });
    // No history builds up. A neighbouring month stays, for members whose day is behind or ahead.
    const kept = [addMonths(month, -1), month, addMonths(month, 1)];
    await db.delete(monthlyStats).where(and(countsOf(membership), notInArray(monthlyStats.month, kept)));
    await broadcast(db, id, { type: 'ranking' });
  },

  async readRanking({ db, me, path, now }) {
    const rows = await db
      .select({ nickname: memberships.nickname, counts: monthlyStats, premium_until: members.premium_until })
      .from(memberships)
      .innerJoin(members, eq(members.id, memberships.member_id))
      .leftJoin(monthlyStats, and(countsOf(memberships), eq(monthlyStats.month, path.month)))
      .where(
        and(
          eq(memberships.group_id, path.id),
          eq(memberships.in_ranking, true),
          notInArray(memberships.member_id, blockedBy(db, me.id)),
        ),
      )
      .orderBy(asc(memberships.seq));
    const entries = rows.flatMap(({ nickname, counts }) => (counts ? { ...counts, nickname } : []));
    // Without a subscription, no counts will come.
    return { entries, waiting: rows.filter((row) => !row.counts && isSubscribed(row, now)).length };
  },
} satisfies Partial<Handlers>;
