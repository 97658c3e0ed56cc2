// Until someone first uses a detail, its absence says nothing: they may not have known that it can be logged.
import { dayFromNumber, dayNumber, dayNumberOf, type Day } from '../time/day';
import type { DiaryRecord, RecordOf, TypeIn } from './records/types';

type DatedType = TypeIn<'moment' | 'day'>;

/** A record of this type with `value` in this field or, with no value named, anything but null and false. */
export interface Use {
  type: DatedType;
  field: string;
  value?: string;
}

const use = <Type extends DatedType>(type: Type, field: keyof RecordOf<Type> & string, value?: string): Use => ({
  type,
  field,
  value,
});

/** A line here is all that a new detail needs: the database indexes it when it next opens. */
const USES = {
  stool: [use('event', 'kind', 'bowel'), use('checkIn', 'noStool')],
  gas: [use('event', 'kind', 'gas')],
  stress: [use('event', 'stress')],
  blood: [use('event', 'blood')],
  black: [use('event', 'black')],
  mucus: [use('event', 'mucus')],
  night: [use('event', 'night')],
  straining: [use('event', 'straining')],
  incomplete: [use('event', 'incomplete')],
  accident: [use('event', 'accident')],
  urgency: [use('event', 'urgency')],
  symptom: [use('symptom', 'name')],
  pain: [use('event', 'pain'), use('checkIn', 'pain'), use('symptom', 'name', 'pain')],
  painScore: [use('checkIn', 'pain'), use('symptom', 'name', 'pain')],
  bloating: [use('checkIn', 'bloating'), use('symptom', 'name', 'bloating')],
  nausea: [use('checkIn', 'nausea'), use('symptom', 'name', 'nausea')],
  period: [use('checkIn', 'period')],
};

export type Detail = keyof typeof USES;

export const ALL_USES: readonly Use[] = Object.values(USES).flat();

/** The day on which each detail was first used. One that never was is left out. */
export type FirstUses = Partial<Record<Detail, Day>>;

function isUse(record: DiaryRecord, { type, field, value }: Use): record is RecordOf<DatedType> {
  if (record.type !== type) return false;
  const given: unknown = record[field as keyof DiaryRecord];
  return value === undefined ? given !== null && given !== false : given === value;
}

/** Among these records and what is `known` of others. For a stored diary, see `storedFirstUses`. */
export function firstUsesIn(records: readonly DiaryRecord[], dayStartHour: number, known: FirstUses = {}): FirstUses {
  const firstUses: FirstUses = {};
  for (const [detail, uses] of Object.entries(USES) as [Detail, Use[]][]) {
    let first = known[detail] ? dayNumber(known[detail]) : Infinity;
    for (const each of uses)
      for (const record of records)
        if (isUse(record, each))
          first = Math.min(first, 'day' in record ? dayNumber(record.day) : dayNumberOf(record, dayStartHour));
    if (first < Infinity) firstUses[detail] = dayFromNumber(first);
  }
  return firstUses;
}
