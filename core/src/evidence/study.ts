import { dayLogs, emptyDayLog, isLogged, type DayLog } from '../diary/days';
import type { DiarySlice } from '../diary/slice';
import { dayNumber, dayNumberOf, daysIn } from '../time/day';
import { HOUR_MS, type Moment } from '../time/moment';
import type { When } from './counts/observations';

/** The model's times are elapsed hours since 1970. */
export const hoursAt = ({ at }: { at: number }): number => at / HOUR_MS;

export interface StudyDay extends DayLog {
  /** When it began, in elapsed hours. */
  start: number;
  /** Logged, and not left out. Food eaten on other days still counts towards the next. */
  used: boolean;
}

/** A diary, laid out for analysis. */
export interface Study {
  slice: DiarySlice;
  /** Every day from the first logged one to the last. */
  days: StudyDay[];
  /** The first one's number. */
  firstDay: number;
  /** It is a test, in which symptoms are watched from the first day, even if none comes for a week. */
  isPlanned?: boolean;
}

export function studyOf(slice: DiarySlice): Study {
  const logs = dayLogs(slice).filter(isLogged);
  const [first, last] = [logs[0], logs.at(-1)];
  if (!first || !last) return { slice, days: [], firstDay: 0 };
  const byDay = new Map(logs.map((log) => [log.day, log]));
  let offset = logs.map(offsetOn).find((known) => known !== undefined) ?? 0;
  const days = daysIn({ from: first.day, to: last.day }).map((day) => {
    const log = byDay.get(day) ?? emptyDayLog(day, slice.periods);
    offset = offsetOn(log) ?? offset;
    const start = dayNumber(day) * 24 + slice.settings.dayStartHour - offset / 60;
    return { ...log, start, used: byDay.has(day) && !log.checkIn?.leftOut };
  });
  return { slice, days, firstDay: dayNumber(first.day) };
}

const offsetOn = ({ timed }: DayLog) => timed[0]?.offset;

/** Its day may be before the study's first. */
export const whenOf = ({ slice, firstDay }: Study, moment: Moment): When => ({
  time: hoursAt(moment),
  day: dayNumberOf(moment, slice.settings.dayStartHour) - firstDay,
});

/** Hours since eating mean something only where most entries have clock times. */
export function hasClockTimes({ slice: { events, symptoms } }: Study): boolean {
  const entries = [...events, ...symptoms];
  return entries.filter(({ untimed }) => untimed).length < entries.length / 2;
}
