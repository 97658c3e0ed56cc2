// An entry that was corrected in the file, or was also logged in the app, has another id than the diary's.
import { measureKey } from '../../diary/records/measurement';
import { symptomKey } from '../../diary/records/symptom';
import type { DiaryRecord, TimedRecord } from '../../diary/records/types';
import { shownIds, timedRecords, type DiarySlice } from '../../diary/slice';
import { dayNumberOf, dayOf } from '../../time/day';
import { MINUTE_MS } from '../../time/moment';
import { isDerived } from './ids';
import { gradeOf, isDayLevel } from './levels';
import type { Entry } from './reading';
import { plain } from './table';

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
    case 'measurement':
      return `measurement ${measureKey(record.name)} ${record.value}`;
    case 'dose':
      return `dose ${shown(record.medicineId)}`;
  }
}

const isUntimed = (record: TimedRecord) =>
  ('untimed' in record && record.untimed) || ('approximate' in record && record.approximate && !record.recalled);

/** By the instant or by the clock, since a file seldom says in which time zone it was kept. */
const atSameMinute = (a: TimedRecord, b: TimedRecord) =>
  [0, a.offset - b.offset].includes(Math.floor(b.at / MINUTE_MS) - Math.floor(a.at / MINUTE_MS));

const wordsIn = (text: string) => plain(text).match(/\p{L}{4,}/gu) ?? [plain(text)];

/** A day has many meals, so its day alone does not make one a double. */
const mayBeSame = (a: TimedRecord, b: TimedRecord) =>
  (isUntimed(a) || isUntimed(b)) &&
  (a.type !== 'meal' || b.type !== 'meal' || wordsIn(a.words).some((word) => plain(b.words).includes(word)));

/** Version 0.3.1 kept only each day's worst rating, in its check-in. These are the symptoms that one stands for. */
function inCheckIns(fresh: readonly Entry[], { checkIns, settings }: DiarySlice): Entry[] {
  const byDay = new Map(checkIns.map((checkIn) => [checkIn.day, checkIn]));
  const rated = new Map<string, { entries: Entry[]; worst: number; isKept: boolean }>();
  for (const entry of byDay.size ? fresh : []) {
    const [symptom] = entry;
    if (symptom.type !== 'symptom' || !symptom.severity || !isDayLevel(symptom.name) || !isDerived(symptom.id))
      continue;
    const { name, severity, untimed } = symptom;
    const checkIn = byDay.get(dayOf(symptom, untimed ? 0 : settings.dayStartHour));
    const level = checkIn?.[name];
    if (!level) continue;
    const day = rated.get(checkIn.day + name) ?? { entries: [], worst: 0, isKept: false };
    day.entries.push(entry);
    // See `severityOf` for why pain can be one less.
    const isKept = name === 'pain' ? [0, 1].includes(level - severity) : level === gradeOf(severity / 10);
    rated.set(checkIn.day + name, severity > day.worst ? { ...day, worst: severity, isKept } : day);
  }
  return [...rated.values()].flatMap(({ entries, isKept }) => (isKept ? entries : []));
}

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

  function takeMatch(record: DiaryRecord, matches: typeof atSameMinute): boolean {
    if (!('at' in record)) return false;
    const candidates = unmatched.get(keyOf(record)) ?? [];
    const index = candidates.findIndex((other) => matches(other, record));
    return index >= 0 && candidates.splice(index, 1).length > 0;
  }
  const doubles = new Set(inCheckIns(fresh, diary));
  for (const matches of unmatched.size ? [atSameMinute, mayBeSame] : [])
    for (const entry of fresh) if (!doubles.has(entry) && takeMatch(entry[0], matches)) doubles.add(entry);
  return doubles;
}
