import {
  RECORD_TYPES,
  typesIn,
  withDefaults,
  type DiaryRecord,
  type RecordOf,
  type RecordType,
  type TypeIn,
} from '../records/types';
import { marksRange, periodsIn } from '../periods';
import type { CheckIn } from '../records/checkIn';
import type { GutEvent } from '../records/event';
import { FOOD_LOOKBACK_DAYS, profileOf, sliceOf, type DiarySlice, type Profile } from '../slice';
import { dayNumber, dayOf, type DayRange } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import type { Database, SqlValue } from './database';
import { VERSION_COLUMNS, type Version } from './version';

const sqlList = (types: readonly RecordType[]) => `('${types.join("', '")}')`;

const DATED_TYPES = sqlList(typesIn('moment', 'day'));
const PROFILE_TYPES = sqlList(typesIn('profile'));

/** How far an instant can lie from its day's midnight in UTC, given offsets and the day-start hour. */
const MARGIN_DAYS = 2;

/** Long ranges are fetched in parts, so that parsing never holds up the screen. */
const PAGE_ROWS = 1000;

const NEAR_RANGE = `type IN ${DATED_TYPES} AND at BETWEEN ? AND ?`;

const boundsOf = (range: DayRange) => [
  (dayNumber(range.from) - FOOD_LOOKBACK_DAYS - MARGIN_DAYS) * DAY_MS,
  (dayNumber(range.to) + 1 + MARGIN_DAYS) * DAY_MS,
];

export type Reader = ReturnType<typeof createReader>;

/** The profile is kept in `memory`, if that is given, until its owner clears it. */
export function createReader(database: Database, memory?: { profile: Profile | null }) {
  async function records<T extends DiaryRecord>(where: string, params: SqlValue[] = []): Promise<T[]> {
    // One text crosses from SQLite's thread far more cheaply than many rows do.
    const [row] = await database.all<{ bodies: string | null }>(
      `SELECT group_concat(body) AS bodies FROM (SELECT body FROM records WHERE body IS NOT NULL AND ${where})`,
      params,
    );
    return (JSON.parse(`[${row?.bodies ?? ''}]`) as T[]).map(withDefaults);
  }

  async function inPages(where: string, params: SqlValue[] = []): Promise<DiaryRecord[]> {
    const found: DiaryRecord[] = [];
    for (let more = true; more;) {
      const page = await records(`${where} ORDER BY type, at, rowid LIMIT ? OFFSET ?`, [
        ...params,
        PAGE_ROWS,
        found.length,
      ]);
      found.push(...page);
      more = page.length === PAGE_ROWS;
    }
    return found;
  }

  const readProfile = async () => profileOf(await records(`type IN ${PROFILE_TYPES}`));
  const profile = async (): Promise<Profile> => (memory ? (memory.profile ??= await readProfile()) : readProfile());

  async function periodsAround(range: DayRange) {
    const bounds = marksRange(range).map((day) => day * DAY_MS);
    return periodsIn(await records<CheckIn>(`type = 'checkIn' AND at BETWEEN ? AND ? AND body ->> 'period'`, bounds));
  }

  return {
    /** For queries that have no method here. */
    database,
    profile,

    /** The records, as stored, that meet a condition on the table `records`. */
    where: records,

    /** As stored, with the history of merged chips still their own. */
    all: (): Promise<DiaryRecord[]> => inPages(`type IN ${sqlList(RECORD_TYPES)}`),

    slice: async (range: DayRange): Promise<DiarySlice> =>
      sliceOf(await inPages(NEAR_RANGE, boundsOf(range)), range, await profile(), await periodsAround(range)),

    /** Changes whenever the dated records of that slice do, and is far cheaper to get. */
    async fingerprint(range: DayRange): Promise<string> {
      // An edit always moves a record's time, a merge its time or history, and a deletion lowers the count.
      const sums = await database.all(
        `SELECT count(*), total(updatedAt % 1000000007), total(length(history)) FROM records
         WHERE body IS NOT NULL AND ${NEAR_RANGE}`,
        boundsOf(range),
      );
      return Object.values(sums[0] ?? {}).join();
    },

    record: async <Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | null> =>
      (await records<RecordOf<Type>>('id = ? AND type = ?', [id, type]))[0] ?? null,

    /** The latest bowel movement up to an instant. */
    lastStool: async (upTo: number): Promise<GutEvent | null> =>
      (
        await records<GutEvent>(`type = 'event' AND at <= ? AND body ->> 'kind' = 'bowel' ORDER BY at DESC LIMIT 1`, [
          upTo,
        ])
      )[0] ?? null,

    /** From the first day with a record to the last, or null for an empty diary. */
    async span(): Promise<DayRange | null> {
      const { dayStartHour } = (await profile()).settings;
      const ends = await records<RecordOf<TypeIn<'moment' | 'day'>>>(
        `rowid IN (${['ASC', 'DESC']
          .map(
            (order) =>
              `SELECT (SELECT records.rowid FROM records WHERE body IS NOT NULL AND records.type = types.value ORDER BY at ${order} LIMIT 1) FROM json_each(?1) AS types`,
          )
          .join(' UNION ')})`,
        [JSON.stringify([...typesIn('moment'), 'checkIn'])],
      );
      const days = ends.map((end) => ('day' in end ? end.day : dayOf(end, dayStartHour))).sort();
      const [from, to] = [days[0], days.at(-1)];
      return from && to ? { from, to } : null;
    },

    /** What is stored under these ids, tombstones included. */
    async versions(ids: readonly string[]): Promise<Map<string, Version>> {
      const rows = await database.all<Version>(
        `SELECT ${VERSION_COLUMNS} FROM records WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
      );
      return new Map(rows.map((row) => [row.id, row]));
    },

    /** A value that stays on this device: it is never synced, backed up or exported. */
    async local<T>(key: string): Promise<T | null> {
      const [row] = await database.all<{ value: string }>('SELECT value FROM local WHERE key = ?', [key]);
      return row ? (JSON.parse(row.value) as T) : null;
    },
  };
}
