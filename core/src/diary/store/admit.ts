import { InvalidRecordError, validate, type Draft } from '../records/types';
import { upgraded } from '../records/upgrade';
import type { Database } from './database';
import { plainStamp } from './stamp';
import type { History } from './state';
import { VERSION_COLUMNS, type Version } from './version';

/**
 * Marks the stored type of a record that this version cannot read, most likely because a later one wrote it. No screen
 * reads that type. The record travels on unharmed, and is tried again whenever the diary is opened.
 */
const SET_ASIDE = '!';

export const ownType = (type: string): string => (type.startsWith(SET_ASIDE) ? type.slice(SET_ASIDE.length) : type);

/** Up to version 0.3.1, a check-in held the time of each answer, and under `saved` the time that those were true of. */
type Stored = Draft & { answeredAt?: Record<string, number> };

function historyOf({ saved, ...times }: Record<string, number>, updatedAt: number): string | null {
  if (saved !== updatedAt) return null;
  const fields = Object.fromEntries(Object.entries(times).map(([field, time]) => [field, plainStamp(time)]));
  return JSON.stringify({ base: plainStamp(0), fields } satisfies Partial<History>);
}

/** A version from elsewhere as the database is to hold it: in today's form, and set aside if it is not valid. */
export function admit(version: Omit<Version, 'body'>, stored: unknown): Version {
  const type = ownType(version.type);
  if (stored === null) return { ...version, type, body: null };
  const { answeredAt, ...rest } = stored as Stored;
  const record = upgraded(rest);
  if (!isValid(record, version.id, type)) return { ...version, type: SET_ASIDE + type, body: JSON.stringify(stored) };
  const history = answeredAt ? historyOf(answeredAt, version.updatedAt) : version.history;
  return { ...version, type, body: JSON.stringify(record), history };
}

export const admitAgain = (version: Version): Version => admit(version, JSON.parse(version.body ?? 'null'));

function isValid(record: Draft, id: string, type: string): boolean {
  try {
    return record.id === id && validate(record).type === type;
  } catch (error) {
    if (error instanceof InvalidRecordError) return false;
    throw error;
  }
}

/** The records that were set aside and that this version can read. */
export async function readableAgain(database: Database): Promise<Version[]> {
  const rows = await database.all<Version>(
    `SELECT ${VERSION_COLUMNS} FROM records WHERE body IS NOT NULL AND type GLOB '${SET_ASIDE}*'`,
    [],
  );
  return rows.map(admitAgain).filter(({ type }) => type === ownType(type));
}
