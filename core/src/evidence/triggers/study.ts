import type { Consumption } from '../../diary/records/consumption';
import { dayLogs, emptyDayLog, isLogged, type DayLog } from '../../diary/days';
import type { GutEvent } from '../../diary/records/event';
import { countUpTo, foodsOf } from '../../diary/foods';
import type { DiarySlice } from '../../diary/slice';
import { withTestPortions } from '../foodTests/portions';
import { stage, type Job } from '../../job';
import { dayNumber, daysIn } from '../../time/day';
import { HOUR_MS } from '../../time/moment';

/** The model's times are elapsed hours since 1970. */
export const hoursAt = ({ at }: { at: number }): number => at / HOUR_MS;

/** An event with no clock time is spread over this many hours around the guess. */
export const UNTIMED_HOURS = 16;

export interface StudyDay extends DayLog {
  /** When it began, in elapsed hours. */
  start: number;
  /** Logged, and not left out. Food eaten on other days still counts towards the next. */
  used: boolean;
}

export interface Entry {
  event: GutEvent;
  /** Its place among the study's days. */
  day: number;
  foods: string[];
}

/** A diary, laid out for analysis. */
export interface Study {
  slice: DiarySlice;
  /** Every day from the first logged one to the last. */
  days: StudyDay[];
  /** The events of the days that are used, in time order. */
  entries: Entry[];
  /** How many of them have no clock time. */
  untimedEntries: number;
  byChip: Map<string, Consumption[]>;
}

export function* studyOf(stored: DiarySlice): Job<Study> {
  const slice = withTestPortions(stored);
  yield 0;
  const logs = dayLogs(slice).filter(isLogged);
  yield 0.1;
  const days = everyDay(logs, slice.settings.dayStartHour);
  const byChip = new Map<string, Consumption[]>();
  for (const consumption of slice.consumptions) {
    const { chipId } = consumption;
    if (!chipId) continue;
    if (!byChip.has(chipId)) byChip.set(chipId, []);
    byChip.get(chipId)?.push(consumption);
  }
  yield 0.2;
  const entries = yield* stage(0.2, 1, entriesOf(days, slice.consumptions));
  return { slice, days, byChip, entries, untimedEntries: entries.filter(({ event }) => event.untimed).length };
}

function everyDay(logs: DayLog[], dayStartHour: number): StudyDay[] {
  const [first, last] = [logs[0], logs.at(-1)];
  if (!first || !last) return [];
  const byDay = new Map(logs.map((log) => [log.day, log]));
  let offset = logs.map(offsetOn).find((known) => known !== undefined) ?? 0;
  return daysIn({ from: first.day, to: last.day }).map((day) => {
    const log = byDay.get(day) ?? emptyDayLog(day);
    offset = offsetOn(log) ?? offset;
    const start = dayNumber(day) * 24 + dayStartHour - offset / 60;
    return { ...log, start, used: byDay.has(day) && !log.checkIn?.leftOut };
  });
}

const offsetOn = ({ stools, gas, consumptions }: DayLog) => (stools[0] ?? gas[0] ?? consumptions[0])?.offset;

/** An event with no clock time may also have followed what was eaten a little after the guess. */
function foodsAround(event: GutEvent, consumptions: Consumption[]): string[] {
  if (!event.untimed) return foodsOf(event, consumptions);
  const latest = event.at + (UNTIMED_HOURS / 2) * HOUR_MS;
  const later = consumptions.slice(countUpTo(consumptions, event.at), countUpTo(consumptions, latest));
  return foodsOf({ ...event, ticked: [...event.ticked, ...later.flatMap(({ chipId }) => chipId ?? [])] }, consumptions);
}

function* entriesOf(days: StudyDay[], consumptions: Consumption[]): Job<Entry[]> {
  const entries: Entry[] = [];
  for (const [day, { used, stools, gas }] of days.entries()) {
    if (used)
      for (const event of [...stools, ...gas]) entries.push({ event, day, foods: foodsAround(event, consumptions) });
    if (day % 10 === 0) yield day / days.length;
  }
  return entries.sort((a, b) => a.event.at - b.event.at);
}
