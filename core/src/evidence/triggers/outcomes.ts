import { observedBristol, observedGasIntensity } from '../../diary/bristol';
import type { CheckIn } from '../../diary/records/checkIn';
import { countsForRates } from '../../diary/days';
import type { GutEvent } from '../../diary/records/event';
import type { Job } from '../../job';
import { countScale, gradeScale, type Scale } from '../stats/scales';
import { addAt, zeros } from '../stats/vectors';
import { hourOfDay } from '../../time/moment';
import { hoursAt, UNTIMED_HOURS, type Entry, type Study } from './study';

export type OutcomeName =
  'form' | 'stoolRate' | 'urgency' | 'pain' | 'gasIntensity' | 'gasRate' | 'dailyPain' | 'dailyBloating';

/** A moment or a stretch of time in which something was observed. */
export interface Point {
  /** Its middle, in elapsed hours. */
  time: number;
  clockHour: number;
  day: number;
  entry?: Entry;
}

/** Points in time order, each `width` hours long. Outcomes that share one share the work on it. */
export interface Timeline {
  points: Point[];
  width: number;
  /** Those of its events that have no clock time, each as a stretch around the guess, and their places in `points`. */
  untimed?: Timeline & { rows: number[] };
}

/** One thing that a food might change. */
export interface Outcome {
  name: OutcomeName;
  timeline: Timeline;
  values: number[];
  scale: Scale;
  isCount: boolean;
}

/** Events are counted in slots of this many hours. */
export const SLOT_HOURS = 2;

/** With fewer observations than this an outcome says nothing. */
const FEWEST = 5;

/** The outcomes that this diary has, and that vary in it. */
export function* outcomesOf(study: Study): Job<Outcome[]> {
  const stools = eventTimeline(study, observedBristol);
  const gas = eventTimeline(study, observedGasIntensity);
  yield 0;
  const slots = slotTimeline(study);
  const events = (name: OutcomeName, timeline: Timeline, grade: (event: GutEvent) => number | boolean | null) =>
    graded(name, timeline, ({ entry }) => Number(entry && grade(entry.event)));
  const makers = [
    () => events('form', stools, ({ bristol }) => bristol),
    () => events('pain', stools, ({ pain }) => pain),
    () => events('urgency', stools, ({ urgency }) => urgency),
    () => events('gasIntensity', gas, ({ gasIntensity }) => gasIntensity),
    () => counted('stoolRate', study, slots, 'stools'),
    () => counted('gasRate', study, slots, 'gas'),
    () => daily('dailyPain', study, ({ pain }) => pain),
    () => daily('dailyBloating', study, ({ bloating }) => bloating),
  ];
  const outcomes: Outcome[] = [];
  for (const [index, make] of makers.entries()) {
    yield index / makers.length;
    const outcome = make();
    if (outcome) outcomes.push(outcome);
  }
  return outcomes;
}

/** The events whose grade somebody saw: a shortcut assumes one, and an import may bring gas with none. */
function eventTimeline({ entries }: Study, observedGrade: (event: GutEvent) => number | null): Timeline {
  const observed = entries.filter(({ event }) => observedGrade(event) !== null);
  const pointOf = (entry: Entry): Point => ({
    time: hoursAt(entry.event),
    clockHour: hourOfDay(entry.event),
    day: entry.day,
    entry,
  });
  const rows = observed.flatMap(({ event }, row) => (event.untimed ? row : []));
  const untimed = observed.filter(({ event }) => event.untimed).map(pointOf);
  return {
    width: 0,
    points: observed.map(pointOf),
    ...(rows.length && { untimed: { width: UNTIMED_HOURS, points: untimed, rows } }),
  };
}

/** Slots with less than this share of a person's events, mostly their nights, would cost time and say nothing. */
const QUIET = 0.015;

function slotTimeline({ days, slice, entries }: Study): Timeline {
  const { dayStartHour } = slice.settings;
  const busy = zeros(24 / SLOT_HOURS);
  for (const { event } of entries)
    addAt(busy, Math.floor(((hourOfDay(event) - dayStartHour + 24) % 24) / SLOT_HOURS), 1);
  // The last day may not be over, and its empty hours are then no evidence of calm.
  const end = Math.max(hoursAt(slice.events.at(-1) ?? { at: 0 }), hoursAt(slice.consumptions.at(-1) ?? { at: 0 }));
  const points: Point[] = [];
  for (const [day, log] of days.entries()) {
    if (
      !log.used ||
      !countsForRates(log) ||
      log.stools.some(({ untimed }) => untimed) ||
      log.gas.some(({ untimed }) => untimed)
    )
      continue;
    for (let hour = 0; hour < 24 && log.start + hour <= end; hour += SLOT_HOURS) {
      if ((busy[hour / SLOT_HOURS] ?? 0) <= QUIET * entries.length) continue;
      const middle = hour + SLOT_HOURS / 2;
      points.push({ time: log.start + middle, clockHour: (dayStartHour + middle) % 24, day });
    }
  }
  return { width: SLOT_HOURS, points: points.sort((a, b) => a.time - b.time) };
}

function graded(name: OutcomeName, timeline: Timeline, grade: (point: Point) => number): Outcome | null {
  const values = timeline.points.map(grade);
  if (values.length < FEWEST || new Set(values).size < 2) return null;
  return { name, timeline, values, scale: gradeScale(values), isCount: false };
}

function counted(name: OutcomeName, { days }: Study, timeline: Timeline, kind: 'stools' | 'gas'): Outcome | null {
  const [events, slots] = [zeros(24), zeros(24)];
  const values = timeline.points.map(({ day, clockHour }) => {
    let count = 0;
    for (const event of days[day]?.[kind] ?? [])
      if ((hourOfDay(event) - clockHour + SLOT_HOURS / 2 + 24) % 24 < SLOT_HOURS) count++;
    addAt(events, Math.floor(clockHour), count);
    addAt(slots, Math.floor(clockHour), 1);
    return count;
  });
  if (values.filter(Boolean).length < FEWEST) return null;
  // Half an event is added, so that an hour in which nothing has happened yet is rare and not impossible.
  const rates = events.map((count, hour) => (count + 0.5) / ((slots[hour] ?? 0) + 1));
  const usual = timeline.points.map(({ clockHour }) => rates[Math.floor(clockHour)] ?? 0);
  return { name, timeline, values, scale: countScale(values, usual), isCount: true };
}

/** A check-in speaks for the waking day, taken as 7:00 to 23:00. */
function daily(name: OutcomeName, { days, slice }: Study, grade: (checkIn: CheckIn) => number | null): Outcome | null {
  const grades = days.map(({ used, checkIn }) => (used && checkIn ? grade(checkIn) : null));
  const middle = (15 - slice.settings.dayStartHour + 24) % 24;
  const points = days.flatMap(({ start }, day) =>
    grades[day] === null ? [] : [{ time: start + middle, clockHour: 15, day }],
  );
  return graded(name, { points, width: 16 }, ({ day }) => grades[day] ?? 0);
}
