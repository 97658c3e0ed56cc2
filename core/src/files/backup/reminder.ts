import type { Reader } from '../../diary/store/reader';
import { isStuck, readSyncState } from '../../sync/state';
import { DAY_MS } from '../../time/moment';

export const BACKED_UP_KEY = 'backup.madeAt';

/** When the reminder was last put off, by the user, a restore or a first import. */
export const REMINDED_KEY = 'backup.remindedAt';

const MONTH_MS = 30 * DAY_MS;

/** How long sync may fail before Home mentions it. */
const PATIENCE_MS = 7 * DAY_MS;

export type Reminder = 'undecided' | 'emptied' | 'syncStalled' | 'backUp' | null;

/** What Home should say, if anything, about the diary's only copy being on this device. */
export async function dueReminder(reader: Reader, now: number): Promise<Reminder> {
  const sync = await readSyncState(reader);
  const syncing = sync?.mode === 'on';
  if (syncing && sync.undecided.length) return 'undecided';
  if (sync?.wasEmptied) return 'emptied';
  const isFailing = syncing && sync.problem && now - (sync.syncedAt ?? 0) >= PATIENCE_MS;
  if (syncing && !isFailing && !isStuck(sync, now, PATIENCE_MS)) return null;

  const [first] = await reader.database.all<{ updatedAt: number }>(
    `SELECT updatedAt FROM records NOT INDEXED WHERE body IS NOT NULL AND type != 'setting' ORDER BY rowid LIMIT 1`,
    [],
  );
  if (!first) return null;
  const times = [first.updatedAt, await reader.local<number>(BACKED_UP_KEY), await reader.local<number>(REMINDED_KEY)];
  // A time far ahead came from a wrong clock, and must not silence it for years.
  if (times.some((time) => time !== null && Math.abs(now - time) < MONTH_MS)) return null;
  return syncing ? 'syncStalled' : 'backUp';
}
