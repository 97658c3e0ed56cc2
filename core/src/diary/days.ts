import { dayFromNumber, dayNumber, dayNumberOf, type Day } from '../time/day';
import { cycleDayOf, periodOn, type Period } from './periods';
import { saysSomething, type CheckIn } from './records/checkIn';
import type { Consumption } from './records/consumption';
import type { GutEvent } from './records/event';
import type { Meal } from './records/meal';
import type { Measurement } from './records/measurement';
import type { Dose } from './records/medicine';
import type { Symptom } from './records/symptom';
import type { TimedRecord } from './records/types';
import { timedRecords, type DiarySlice } from './slice';

/** Everything recorded on one day, in time order. */
export interface DayLog {
  day: Day;
  /** All of the lists below, together. */
  timed: TimedRecord[];
  stools: GutEvent[];
  gas: GutEvent[];
  /** Blood passed with no stool. */
  bloodAlone: GutEvent[];
  consumptions: Consumption[];
  meals: Meal[];
  symptoms: Symptom[];
  doses: Dose[];
  measurements: Measurement[];
  checkIn: CheckIn | null;
  isPeriod: boolean;
  /** See `cycleDayOf`. */
  cycleDay: number | null;
}

export const emptyDayLog = (day: Day, periods: readonly Period[] = []): DayLog => ({
  day,
  timed: [],
  stools: [],
  gas: [],
  bloodAlone: [],
  consumptions: [],
  meals: [],
  symptoms: [],
  doses: [],
  measurements: [],
  checkIn: null,
  isPeriod: periodOn(periods, day) !== undefined,
  cycleDay: cycleDayOf(periods, day),
});

const EVENT_LISTS = { bowel: 'stools', gas: 'gas', blood: 'bloodAlone' } as const;

function listFor(log: DayLog, record: TimedRecord): TimedRecord[] {
  switch (record.type) {
    case 'event':
      return log[EVENT_LISTS[record.kind]];
    case 'consumption':
      return log.consumptions;
    case 'meal':
      return log.meals;
    case 'symptom':
      return log.symptoms;
    case 'dose':
      return log.doses;
    case 'measurement':
      return log.measurements;
  }
}

/** The days of the slice on which something is recorded, in order. */
export function dayLogs(slice: DiarySlice): DayLog[] {
  const { dayStartHour } = slice.settings;
  const logs = new Map<number, DayLog>();
  const on = (number: number) => {
    const log = logs.get(number) ?? emptyDayLog(dayFromNumber(number), slice.periods);
    logs.set(number, log);
    return log;
  };
  for (const record of timedRecords(slice)) {
    const log = on(dayNumberOf(record, dayStartHour));
    log.timed.push(record);
    listFor(log, record).push(record);
  }
  for (const checkIn of slice.checkIns) on(dayNumber(checkIn.day)).checkIn = checkIn;
  return [...logs.values()].filter(({ day }) => day >= slice.range.from).sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** Stools, and blood passed without one. */
export const passings = (log: DayLog): GutEvent[] => log.stools.concat(log.bloodAlone);

export const isConfirmedEmpty = (log: DayLog): boolean => log.stools.length === 0 && log.checkIn?.noStool === true;

/** Stool rates count only these days: an unlogged day is not a day with none. */
export const countsForRates = (log: DayLog): boolean =>
  log.stools.length + log.gas.length + log.bloodAlone.length > 0 || isConfirmedEmpty(log);

/**
 * Whether a rate over the known days can speak for them all: one day, or one in five, may be missing.
 * Someone who logs only their rare stools has one on every known day.
 */
export const areMostKnown = (knownDays: number, days: number): boolean => days - knownDays <= Math.max(1, days / 5);

/** A logged day has any event, symptom, food or check-in. */
export const isLogged = (log: DayLog): boolean =>
  countsForRates(log) ||
  log.consumptions.length + log.meals.length + log.symptoms.length > 0 ||
  (log.checkIn !== null && saysSomething(log.checkIn));
