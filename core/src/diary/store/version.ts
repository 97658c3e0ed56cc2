/** One state of a record, as the database holds it and as sync and backups carry it. */
export interface Version {
  id: string;
  /** Any text: a newer app may add types. */
  type: string;
  /** The time of its latest edit. */
  updatedAt: number;
  /** The record as JSON, or null where it has no content. */
  body: string | null;
  /** Its `History` as JSON. Null where all of it was written at `updatedAt`. */
  history: string | null;
}

export const VERSION_COLUMNS = 'id, type, updatedAt, body, history';

export const isSameVersion = (a: Version, b: Version): boolean =>
  a.updatedAt === b.updatedAt && a.body === b.body && a.history === b.history;

/** An edit always outranks the version that it replaces, whatever the clock says. */
export const nextTime = (now: number, previous: Version | undefined): number =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);

/**
 * For what a file brings. Another device may have had the same entry for long and edited or deleted it, so the time
 * must lose to every real one. Seconds read as January 1970, and still keep imports in order. An entry that is brought
 * back outranks its deletion, and no more.
 */
export const importTime = (now: number, previous: Version | undefined): number =>
  nextTime(Math.floor(now / 1000), previous);

/** Times before this, in 1973, are those of imports. */
export const FIRST_REAL_TIME = 1e11;
