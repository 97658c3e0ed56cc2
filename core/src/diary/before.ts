// What the diary holds for the day and a half before a bad entry. It describes, and ranks nothing.
import { addDays, dayOf, type Day, type DayRange } from '../time/day';
import { HOUR_MS, hourOfDay } from '../time/moment';
import { bandOf, observedBristol, observedGasIntensity } from './bristol';
import type { Sleep } from './records/checkIn';
import type { Consumption } from './records/consumption';
import type { Meal } from './records/meal';
import type { Dose } from './records/medicine';
import type { TimedRecord } from './records/types';
import { isOutcome, timedRecords, type DiarySlice, type Outcome } from './slice';

export type Intake = Consumption | Meal | Dose;

/** Any symptom, a stool outside types 3 and 4, strong gas, or an entry with pain, urgency or bleeding. */
export function isBad(record: TimedRecord): record is Outcome {
  if (record.type !== 'event') return record.type === 'symptom';
  const bristol = observedBristol(record);
  const { pain, urgency, blood, black, accident } = record;
  return (
    (bristol !== null && bandOf(bristol) !== 'normal') ||
    observedGasIntensity(record) === 3 ||
    [pain, urgency, blood, black, accident].some(Boolean)
  );
}

const LOOK_BACK_MS = 36 * HOUR_MS;

/** A day and a half back from an entry before this hour reaches into the night before last. */
const NIGHT_BEFORE_LAST_UNTIL = 19;

export interface Before {
  /** Those of one time together, the latest first. */
  intakes: [Intake, ...Intake[]][];
  /** Each by the day that followed it, the latest first. */
  nights: { day: Day; sleep: Sleep }[];
  /** The highest level on any entry, this one included. */
  stress: number | null;
}

export function beforeRange(entry: Outcome, dayStartHour: number): DayRange {
  const day = dayOf(entry, dayStartHour);
  return { from: addDays(day, -2), to: day };
}

/** Takes a slice of `beforeRange`. For an entry with no time, it gives the whole of its day and the day before. */
export function whatCameBefore(entry: Outcome, slice: DiarySlice): Before {
  const { dayStartHour } = slice.settings;
  const day = dayOf(entry, dayStartHour);
  const twoDays = [day, addDays(day, -1)];
  const records = timedRecords(slice).filter((record) =>
    entry.untimed
      ? twoDays.includes(dayOf(record, dayStartHour))
      : record.at <= entry.at && record.at >= entry.at - LOOK_BACK_MS,
  );

  const intakes: Before['intakes'] = [];
  for (const record of records) {
    if (isOutcome(record) || record.type === 'measurement') continue;
    if (intakes[0]?.[0].at === record.at) intakes[0].push(record);
    else intakes.unshift([record]);
  }
  const mornings = entry.untimed || hourOfDay(entry) < NIGHT_BEFORE_LAST_UNTIL ? twoDays : [day];
  const levels = records.flatMap((record) => (record.type === 'event' ? (record.stress ?? []) : []));
  return {
    intakes,
    nights: mornings.flatMap((morning) => {
      const sleep = slice.checkIns.find((checkIn) => checkIn.day === morning)?.sleep;
      return sleep ? { day: morning, sleep } : [];
    }),
    stress: levels.length ? Math.max(...levels) : null,
  };
}
