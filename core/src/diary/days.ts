import { dayFromNumber, dayNumber, dayNumberOf, type Day } from '../time/day';
import { saysSomething, type CheckIn } from './records/checkIn';
import type { Consumption } from './records/consumption';
import type { GutEvent } from './records/event';
import type { Dose } from './records/medicine';
import type { DiarySlice } from './slice';

/** Everything recorded on one day, in time order. */
export interface DayLog {
  day: Day;
  stools: GutEvent[];
  gas: GutEvent[];
  consumptions: Consumption[];
  doses: Dose[];
  checkIn: CheckIn | null;
}

export const emptyDayLog = (day: Day): DayLog => ({
  day,
  stools: [],
  gas: [],
  consumptions: [],
  doses: [],
  checkIn: null,
});

/** The days of the slice on which something is recorded, in order. */
export function dayLogs(slice: DiarySlice): DayLog[] {
  const { dayStartHour } = slice.settings;
  const logs = new Map<number, DayLog>();
  const on = (number: number) => {
    const log = logs.get(number) ?? emptyDayLog(dayFromNumber(number));
    logs.set(number, log);
    return log;
  };
  for (const event of slice.events)
    on(dayNumberOf(event, dayStartHour))[event.kind === 'bowel' ? 'stools' : 'gas'].push(event);
  for (const food of slice.consumptions) on(dayNumberOf(food, dayStartHour)).consumptions.push(food);
  for (const dose of slice.doses) on(dayNumberOf(dose, dayStartHour)).doses.push(dose);
  for (const checkIn of slice.checkIns) on(dayNumber(checkIn.day)).checkIn = checkIn;
  return [...logs.values()].filter(({ day }) => day >= slice.range.from).sort((a, b) => (a.day < b.day ? -1 : 1));
}

export const isConfirmedEmpty = (log: DayLog): boolean => log.stools.length === 0 && log.checkIn?.noStool === true;

/** Stool rates count only these days: an unlogged day is not a day with none. */
export const countsForRates = (log: DayLog): boolean =>
  log.stools.length > 0 || log.gas.length > 0 || isConfirmedEmpty(log);

/**
 * Whether a rate over the known days can speak for them all: one day, or one in five, may be missing.
 * Someone who logs only their rare stools has one on every known day.
 */
export const areMostKnown = (knownDays: number, days: number): boolean => days - knownDays <= Math.max(1, days / 5);

/** A logged day has any event, food or check-in. */
export const isLogged = (log: DayLog): boolean =>
  countsForRates(log) || log.consumptions.length > 0 || (log.checkIn !== null && saysSomething(log.checkIn));
