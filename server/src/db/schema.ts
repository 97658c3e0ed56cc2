import type { MonthSummary, ReportReason } from '@gut-diary/core/groups/requests';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  customType,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

/** ISO text in code, as on the wire. */
const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Rises with each row, which times need not do. */
const order = () => bigserial({ mode: 'number' }).notNull();

export const members = pgTable('members', {
  id: uuid().primaryKey().defaultRandom(),
  token_hash: text().notNull().unique(),
  token_expires_at: instant().notNull(),
  renewal_hash: text().notNull().unique(),
  premium_until: instant(),
  banned: boolean().notNull().default(false),
});

const memberId = () =>
  uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });

export const groups = pgTable('groups', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  invite_code: text().notNull().unique(),
  created_at: instant().notNull(),
});

export const memberships = pgTable(
  'memberships',
  {
    group_id: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    member_id: memberId(),
    seq: order(),
    nickname: text().notNull(),
    nickname_key: text().notNull(),
    role: text().$type<'owner' | 'member'>().notNull(),
    in_ranking: boolean().notNull().default(false),
    joined_at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.group_id, table.member_id] }),
    index().on(table.member_id),
    uniqueIndex().on(table.group_id, table.nickname_key),
    uniqueIndex('memberships_one_owner')
      .on(table.group_id)
      .where(sql`role = 'owner'`),
  ],
);

/** What a member shared in a group goes when the membership does. */
const ofMembership = (name: string, table: { group_id: AnyPgColumn; member_id: AnyPgColumn }) =>
  foreignKey({
    name,
    columns: [table.group_id, table.member_id],
    foreignColumns: [memberships.group_id, memberships.member_id],
  }).onDelete('cascade');

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    seq: order(),
    group_id: uuid().notNull(),
    member_id: uuid().notNull(),
    body: text().notNull(),
    summary: jsonb().$type<MonthSummary>(),
    created_at: instant().notNull(),
    /** The content is erased, and the row stays so that sending its id again posts nothing. */
    removed: boolean().notNull().default(false),
  },
  (table) => [
    ofMembership('posts_membership', table),
    index().on(table.group_id, table.seq),
    index().on(table.member_id, table.group_id),
  ],
);

export const monthlyStats = pgTable(
  'monthly_stats',
  {
    group_id: uuid().notNull(),
    member_id: uuid().notNull(),
    month: text().notNull(),
    bowel_count: integer().notNull(),
    gas_count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.group_id, table.member_id, table.month] }),
    ofMembership('monthly_stats_membership', table),
  ],
);

export const blocks = pgTable(
  'blocks',
  { member_id: memberId(), blocked_id: memberId(), nickname: text().notNull() },
  (table) => [primaryKey({ columns: [table.member_id, table.blocked_id] }), index().on(table.blocked_id)],
);

/** Open reports only. Each holds a copy of the words, so that erasing the post or its author does not hide it. */
export const reports = pgTable(
  'reports',
  {
    id: order().primaryKey(),
    reporter_id: uuid().references(() => members.id, { onDelete: 'set null' }),
    member_id: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** Null in a report that was made before groups were noted. */
    group_id: uuid(),
    post_id: uuid(),
    reason: text().$type<ReportReason>().notNull(),
    group_name: text().notNull(),
    nickname: text().notNull(),
    body: text(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.member_id), uniqueIndex().on(table.reporter_id, table.member_id, table.post_id)],
);

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  used: integer().notNull(),
  ends_at: instant().notNull(),
});
