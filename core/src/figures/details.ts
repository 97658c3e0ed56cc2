import { DETAIL_FLAGS, type GutEvent } from '../diary/records/event';
import type { DiaryRecord, RecordType } from '../diary/records/types';
import type { Reader } from '../diary/store/reader';

export const STOOL_DETAILS = ['blood', ...DETAIL_FLAGS, 'urgency'] as const;
export type StoolDetail = (typeof STOOL_DETAILS)[number];

export const SCALES = ['pain', 'bloating', 'nausea'] as const;
export type Scale = (typeof SCALES)[number];

/** What a user may never have recorded at all, and which then must not be reported as "none". */
export type Detail = StoolDetail | Scale | 'painScore' | 'period' | 'gas' | 'stress';

const EVENT_DETAILS = [...STOOL_DETAILS, 'pain'] as const satisfies (keyof GutEvent)[];

/** The details that these records use. Answering 0 on a scale is using it. */
export function detailsIn(records: readonly DiaryRecord[]): Detail[] {
  const used = new Set<Detail>();
  for (const record of records) {
    if (record.type === 'event') {
      if (record.kind === 'gas') used.add('gas');
      if (record.stress !== null) used.add('stress');
      for (const detail of EVENT_DETAILS) if (record[detail]) used.add(detail);
    } else if (record.type === 'checkIn') {
      if (record.period) used.add('period');
      if (record.pain !== null) used.add('painScore');
      for (const scale of SCALES) if (record[scale] !== null) used.add(scale);
    }
  }
  return [...used];
}

/** With the index named, SQLite refuses the query rather than read every record. */
const everGiven = (detail: Detail, type: RecordType, field: string) =>
  `SELECT '${detail}' WHERE (SELECT 1 FROM records INDEXED BY records_with_${field}
     WHERE type = '${type}' AND body ->> '${field}' IS NOT NULL LIMIT 1)`;

const EVER_USED = [
  `SELECT DISTINCT details FROM records WHERE details <> ''`,
  everGiven('stress', 'event', 'stress'),
  everGiven('painScore', 'checkIn', 'pain'),
].join(' UNION ALL ');

/** `detailsIn` for the whole stored diary, from indexes alone. */
export async function detailsEverUsed({ database }: Reader): Promise<Detail[]> {
  const rows = await database.all<{ details: string }>(EVER_USED, []);
  return [...new Set(rows.flatMap(({ details }) => details.trim().split(' ') as Detail[]))];
}
