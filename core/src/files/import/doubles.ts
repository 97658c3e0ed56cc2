// An entry that was corrected in the file, or was also logged in the app, has another id than the diary's.
import { symptomKey } from '../../diary/records/symptom';
import type { DiaryRecord, TimedRecord } from '../../diary/records/types';
import { shownIds, timedRecords, type DiarySlice } from '../../diary/slice';
import { dayNumberOf } from '../../time/day';
import { MINUTE_MS } from '../../time/moment';
import type { Entry } from './reading';

function subjectOf(record: TimedRecord, shown: (id: string) => string): string {
  switch (record.type) {
    case 'event':
      return record.kind;
    case 'consumption':
      return `food ${record.chipId && shown(record.chipId)}`;
    case 'meal':
      return 'meal';
    case 'symptom':
      return `symptom ${symptomKey(record.name)}`;
    case 'dose':
      return `dose ${shown(record.medicineId)}`;
  }
}

const isUntimed = (record: TimedRecord) =>
  ('untimed' in record && record.untimed) || ('approximate' in record && record.approximate && !record.recalled);

/** By the instant or by the clock, since a file seldom says in which time zone it was kept. */
const atSameMinute = (a: TimedRecord, b: TimedRecord) =>
  [0, a.offset - b.offset].includes(Math.floor(b.at / MINUTE_MS) - Math.floor(a.at / MINUTE_MS));

/**
 * The new entries that the diary most likely has already: the same thing at the same minute, or on the same day where
 * either has no time. Each of the diary's records stands for one at most, and for none if the file holds it too.
 */
export function likelyDoubles(fresh: readonly Entry[], inFile: ReadonlySet<string>, diary: DiarySlice): Set<Entry> {
  const shown = shownIds(diary);
  const keyOf = (record: TimedRecord) => `${dayNumberOf(record, 0)} ${subjectOf(record, shown)}`;
  const unmatched = new Map<string, TimedRecord[]>();
  for (const record of timedRecords(diary).filter(({ id }) => !inFile.has(id)))
    unmatched.set(keyOf(record), [...(unmatched.get(keyOf(record)) ?? []), record]);

  const doubles = new Set<Entry>();
  function takeMatch(record: DiaryRecord, matches: typeof atSameMinute): boolean {
    if (!('at' in record)) return false;
    const candidates = unmatched.get(keyOf(record)) ?? [];
    const index = candidates.findIndex((other) => matches(other, record));
    return index >= 0 && candidates.splice(index, 1).length > 0;
  }
  for (const matches of unmatched.size
    ? [atSameMinute, (a: TimedRecord, b: TimedRecord) => isUntimed(a) || isUntimed(b)]
    : [])
    for (const entry of fresh) {
      const [first] = entry;
      const parts = entry.filter(({ type }) => type === first.type);
      if (!doubles.has(entry) && parts.some((record) => takeMatch(record, matches))) doubles.add(entry);
    }
  return doubles;
}
