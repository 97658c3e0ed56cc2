import type { DiaryRecord } from './records/types';
import { dayFromNumber, dayNumber, dayNumberOf, type DayRange } from '../time/day';

export interface Tally {
  bowel: number;
  gas: number;
  blood: number;
  /** Foods that share a time are one meal. */
  meals: number;
  symptoms: number;
  doses: number;
  measurements: number;
  checkIns: number;
  /** All of those: what every screen means by a number of entries. */
  total: number;
  /** Foods, medicines, tests and settings, which are no entries. */
  other: number;
  /** From the first day with an entry to the last, or null without one. */
  span: DayRange | null;
}

type Kind = Exclude<keyof Tally, 'total' | 'span'>;

/** Records with the same key are one entry. */
function countedAs(record: DiaryRecord): [kind: Kind, key: string | number] {
  switch (record.type) {
    case 'event':
      return [record.kind, record.id];
    case 'consumption':
      // A food that was ticked is part of the entry that it was ticked on.
      return record.recalled && !record.words ? ['other', ''] : ['meals', record.at];
    case 'meal':
      return ['meals', record.id];
    case 'symptom':
      return ['symptoms', record.id];
    case 'dose':
    case 'missedDose':
      return ['doses', record.id];
    case 'measurement':
      return ['measurements', record.id];
    case 'checkIn':
      return ['checkIns', record.day];
    case 'chip':
    case 'correction':
    case 'favourite':
    case 'medicine':
    case 'foodTest':
    case 'foodTestDay':
    case 'programme':
    case 'challenge':
    case 'setting':
      return ['other', record.id];
  }
}

export function tally(records: Iterable<DiaryRecord>, dayStartHour = 0): Tally {
  const keys = new Map<Kind, Set<string | number>>();
  let [first, last] = [Infinity, -Infinity];
  for (const record of records) {
    const [kind, key] = countedAs(record);
    if (key !== '') keys.set(kind, (keys.get(kind) ?? new Set()).add(key));
    if (kind === 'other') continue;
    const day = 'at' in record ? dayNumberOf(record, dayStartHour) : 'day' in record ? dayNumber(record.day) : NaN;
    if (day < first) first = day;
    if (day > last) last = day;
  }
  const count = (kind: Kind) => keys.get(kind)?.size ?? 0;
  return {
    bowel: count('bowel'),
    gas: count('gas'),
    blood: count('blood'),
    meals: count('meals'),
    symptoms: count('symptoms'),
    doses: count('doses'),
    measurements: count('measurements'),
    checkIns: count('checkIns'),
    total: [...keys.keys()].reduce((sum, kind) => (kind === 'other' ? sum : sum + count(kind)), 0),
    other: count('other'),
    span: first > last ? null : { from: dayFromNumber(first), to: dayFromNumber(last) },
  };
}
