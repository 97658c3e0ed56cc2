import { DAY_MS, HOUR_MS, MINUTE_MS, type Moment } from './moment';

/** A calendar day, "YYYY-MM-DD". Days sort as text. */
export type Day = string;

/** The days that a user can choose. Files and wrong clocks can bring entries beyond them. */
export const [FIRST_DAY, LAST_DAY] = ['1901-01-01', '2099-12-31'] as const;

/** Both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Days since 1 January 1970: cheaper than text in loops over many entries. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const dayFromNumber = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const dayNumberOf = ({ at, offset }: Moment, dayStartHour: number): number =>
  Math.floor((at + offset * MINUTE_MS - dayStartHour * HOUR_MS) / DAY_MS);

/** The day follows from the clock where the entry was made, so travel never moves it. */
export const dayOf = (moment: Moment, dayStartHour: number): Day => dayFromNumber(dayNumberOf(moment, dayStartHour));

export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

export const dayCount = ({ from, to }: DayRange): number => dayNumber(to) - dayNumber(from) + 1;

export const daysIn = (range: DayRange): Day[] =>
  Array.from({ length: Math.max(0, dayCount(range)) }, (_, index) => addDays(range.from, index));

/** The days that are in both. Where there are none, it ends before it starts. */
export const overlapOf = (a: DayRange, b: DayRange): DayRange => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

/** The `count` days that end with `to`. */
export const lastDays = (count: number, to: Day): DayRange => ({ from: addDays(to, 1 - count), to });

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();
