/** Sizes that the app's forms and the server both hold to. */
export const NICKNAME_LENGTH = { min: 3, max: 20 } as const;
export const GROUP_NAME_LENGTH = { min: 3, max: 40 } as const;
export const INVITE_CODE_LENGTH = 8;
export const POST_LENGTH = 1000;
export const PAGE_POSTS = { usual: 50, max: 100 } as const;
export const GROUPS_PER_MEMBER = 20;
export const MEMBERS_PER_GROUP = 500;

/** More than 300 a day. */
export const MONTHLY_COUNT = 10_000;
