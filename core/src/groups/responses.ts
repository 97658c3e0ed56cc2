// These objects drop fields that they do not know, so that an old app can read a newer server.
import * as z from 'zod';
import { counts, summary } from './requests';

const id = z.guid();
const instant = z.iso.datetime();
const role = z.enum(['owner', 'member']);

export const done = z.object({});
export const refusal = z.object({
  error: z.string(),
  message: z.string().describe('In English'),
  words: z.string().optional().describe('What the group rules do not allow, as it was typed'),
});
export const about = z.object({ contact: z.string() });
export const health = z.object({ status: z.literal('ok') });

export const renewed = z.object({ member_id: id, token: z.string() });
export const credentials = renewed.extend({ renewal_secret: z.string() });
export type Credentials = z.output<typeof credentials>;

/** A group as one member sees it. */
export const group = z.object({
  id,
  name: z.string(),
  invite_code: z.string().nullable().describe('Given to the owner alone'),
  created_at: instant,
  member_count: z.int(),
  member_id: id,
  nickname: z.string(),
  role,
  in_ranking: z.boolean(),
});
export type Group = z.output<typeof group>;
export const groups = z.object({ groups: z.array(group) });

const member = z.object({ member_id: id, nickname: z.string(), role, joined_at: instant, blocked: z.boolean() });
export type Member = z.output<typeof member>;
export const members = z.object({ members: z.array(member) });

export const blocks = z.object({ blocks: z.array(member.pick({ member_id: true, nickname: true })) });

export const post = z.object({
  id,
  group_id: id,
  member_id: id,
  nickname: z.string(),
  body: z.string(),
  summary: z.object(summary.shape).nullable(),
  created_at: instant,
  removed: z.boolean(),
});
export type Post = z.output<typeof post>;

export const postPage = z.object({ posts: z.array(post), next: z.string().nullable() });
export type PostPage = z.output<typeof postPage>;

const rankingEntry = z.object({ member_id: id, nickname: z.string(), ...counts.shape });
export type RankingEntry = z.output<typeof rankingEntry>;

export const ranking = z.object({
  entries: z.array(rankingEntry),
  waiting: z.int().describe('Subscribers who take part, and whose counts for the month have not arrived'),
});
