import { refusals } from './messages';

export const MAX_MEGABYTES = 30;
export const MAX_ROWS = 250_000;

/** A row can hold many: fifty counted stools, or a list of foods. */
const MAX_ENTRIES = 300_000;

/** The files cannot be imported. The message is for the user, and names the cause. */
export class Refusal extends Error {}

/** One row cannot be placed. The message is the reason listed beside its line. */
export class Unplaceable extends Error {}

export function checkSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 2 ** 20) throw new Refusal(refusals.tooLarge(MAX_MEGABYTES));
}

export function checkEntries(count: number): void {
  if (count > MAX_ENTRIES) throw new Refusal(refusals.tooManyEntries(MAX_ENTRIES));
}
