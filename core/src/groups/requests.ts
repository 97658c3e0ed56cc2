// All that the app can send. Every object is strict, so a health record is refused even if sent by mistake.
import * as z from 'zod';
import {
  GROUP_NAME_LENGTH,
  INVITE_CODE_LENGTH,
  MONTHLY_COUNT,
  NICKNAME_LENGTH,
  PAGE_POSTS,
  POST_LENGTH,
} from './limits';

/** What can be wrong with typed text. The rules give these in place of sentences, for the app and the server to word. */
export type InputFault = 'nickname' | 'groupName' | 'inviteCode' | 'longPost' | 'emptyPost' | 'controlCharacter';

const fault = (name: InputFault) => name;

export const id = z.guid().toLowerCase();
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const secret = z.string().min(1).max(100);

const count = z.int().min(0).max(MONTHLY_COUNT);

// Direction overrides would let a name turn the text around it backwards.
const isPlain = (text: string) => !/[\p{Cc}\u202a-\u202e]/u.test(text.replace(/[\t\n\r]/g, ''));

const isVisible = (text: string) => !/^[\s\p{Default_Ignorable_Code_Point}]+$/u.test(text);

const name = ({ min, max }: { min: number; max: number }, wrongLength: InputFault) =>
  z
    .string()
    .overwrite((text) => text.normalize().replace(/\s+/g, ' ').trim())
    .min(min, wrongLength)
    .max(max, wrongLength)
    .refine(isPlain, fault('controlCharacter'));

export const nickname = name(NICKNAME_LENGTH, 'nickname').refine(isVisible, fault('nickname'));
export const groupName = name(GROUP_NAME_LENGTH, 'groupName');

export const inviteCode = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Za-z0-9]{${INVITE_CODE_LENGTH}}$`), fault('inviteCode'));

export const summary = z.strictObject({
  bowelCount: count,
  gasCount: count,
  /** Null when no day had a stool of known type. */
  normalDaysPct: z.number().min(0).max(100).nullable(),
});
export type MonthSummary = z.output<typeof summary>;

export const nothing = z.strictObject({}).nullish();
export const renewal = z.strictObject({ renewal_secret: secret });
export const subscription = z.strictObject({ premium_until: z.iso.datetime({ offset: true }).nullable() });
export const newGroup = z.strictObject({ id: id.optional(), name: groupName, nickname });
export const newMembership = z.strictObject({ invite_code: inviteCode, nickname });
export const newNickname = z.strictObject({ nickname });
export const counts = z.strictObject({ bowel_count: count, gas_count: count });

export const newPost = z
  .strictObject({
    id,
    body: z.string().trim().max(POST_LENGTH, fault('longPost')).refine(isPlain, fault('controlCharacter')),
    summary: summary.nullish(),
  })
  .refine((post) => post.body !== '' || Boolean(post.summary), { path: ['body'], error: fault('emptyPost') });
export type NewPost = z.output<typeof newPost>;

export const REPORT_REASONS = ['abuse', 'dangerous', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const newReport = z.strictObject({ member_id: id, post_id: id.optional(), reason: z.enum(REPORT_REASONS) });

export const page = z.strictObject({
  before: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe('The `next` of the page before'),
  limit: z.coerce.number<number>().int().min(1).max(PAGE_POSTS.max).default(PAGE_POSTS.usual),
});
