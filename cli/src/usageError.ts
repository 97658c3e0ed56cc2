/** A problem that the user can put right. It is printed without a stack. */
export class UsageError extends Error {}
