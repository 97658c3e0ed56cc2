/** One state of a record, as the database holds it and as sync and backups carry it. */
export interface Version {
  id: string;
  /** Any text: a newer app may add types. */
  type: string;
  updatedAt: number;
  /** The record as JSON, or null for a tombstone. */
  body: string | null;
}

/** The last stamp wins. Ties go to a deletion, then to the greater text, so that all devices agree. */
export function supersedes(candidate: Version, current: Version): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return current.body !== null && (candidate.body === null || candidate.body > current.body);
}

/** An edit always outranks the version that it replaces, whatever the clock says. */
export const nextStamp = (now: number, previous: Version | undefined): number =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);

/**
 * For what a file brings. Another device may have had the same entry for long and edited or deleted it, so the stamp
 * must lose to every real one. Seconds read as January 1970, and still keep imports in order.
 */
export function importStamp(now: number, previous: Version | undefined): number {
  if (!previous) return Math.floor(now / 1000);
  // Bringing an entry back is the user's choice, and outranks its deletion everywhere. Filling gaps outranks no edit.
  return nextStamp(previous.body ? 0 : now, previous);
}
