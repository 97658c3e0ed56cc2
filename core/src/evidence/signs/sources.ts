import type { DayLog } from '../../diary/days';
import { hourOfDay, type Moment } from '../../time/moment';
import { timelineOf, type Point, type Series, type Timeline } from '../model/series';
import { hoursAt, type Study } from '../study';

/** An entry with no clock time is spread over this many hours around the guess. */
export const UNTIMED_HOURS = 16;

/** Entries are counted in slots of so many hours. A long diary has evidence to spare, and wider slots halve its work. */
const slotHoursFor = (days: number) => (days > 200 ? 4 : 2);

/** Anything that is logged with a time. */
type Entry = Moment & { id: string; untimed: boolean };

/** Reads one sign from a diary. */
export type Source = (study: Study, timelines: Timelines) => Omit<Series, 'sign'>;

/** The timelines made so far, each under the function that makes it or lists its entries. */
export type Timelines = Map<unknown, Timeline>;

function shared(timelines: Timelines, key: unknown, make: () => Timeline): Timeline {
  const timeline = timelines.get(key) ?? make();
  timelines.set(key, timeline);
  return timeline;
}

function pointOf(entry: Entry, day: number): Point {
  const [time, blur] = [hoursAt(entry), entry.untimed ? UNTIMED_HOURS / 2 : 0];
  return { from: time - blur, to: time + blur, day, clockHour: hourOfDay(entry), id: entry.id };
}

/** Something that each entry has more or less of. */
export const graded =
  <Kind extends Entry>(entriesOf: (log: DayLog) => Kind[], grade: (entry: Kind) => number | null): Source =>
  ({ days }, timelines) => {
    const timeline = shared(timelines, entriesOf, () =>
      timelineOf(
        'entries',
        days.flatMap((log, day) => (log.used ? entriesOf(log).map((each) => pointOf(each, day)) : [])),
      ),
    );
    const grades = new Map(days.flatMap(entriesOf).map((entry) => [entry.id, grade(entry)]));
    return { timeline, values: timeline.points.map(({ id }) => grades.get(id ?? '') ?? null), counted: [] };
  };

const wholeDay = (start: number, day: number): Point => ({ from: start, to: start + 24, day, clockHour: 12, id: null });

/** Something said of a whole day. */
export const daily =
  (answerOn: (log: DayLog) => number | null): Source =>
  ({ days }, timelines) => {
    const timeline = shared(timelines, daily, () =>
      timelineOf(
        'days',
        days.flatMap(({ used, start }, day) => (used ? wholeDay(start, day) : [])),
      ),
    );
    const answers = days.map(answerOn);
    return { timeline, values: timeline.points.map(({ day }) => answers[day] ?? null), counted: [] };
  };

/** How many entries there are, on the days that `isKnown`: a day not logged is not a day with none. */
export const counted =
  (entriesOf: (log: DayLog) => Entry[], isKnown: (log: DayLog) => boolean): Source =>
  (study, timelines) => {
    const timeline = shared(timelines, counted, () => slotsOf(study));
    const byDay = study.days.map((log) => (isKnown(log) ? entriesOf(log) : null));
    const found: Point[] = [];
    const values = timeline.points.map(({ from, to, day, clockHour }) => {
      const [entries, before] = [byDay[day], found.length];
      if (!entries) return null;
      // By the clock, as the day may have changed its time zone.
      for (const entry of entries)
        if ((hourOfDay(entry) - clockHour + (to - from) / 2 + 24) % 24 < to - from) found.push(pointOf(entry, day));
      return found.length - before;
    });
    return { timeline, values, counted: found };
  };

function slotsOf({ days, slice }: Study): Timeline {
  const width = slotHoursFor(days.length);
  const hours = Array.from({ length: 24 / width }, (_, slot) => slot * width);
  // The last day may not be over, and its empty hours are then no evidence of calm.
  const end = Math.max(...[slice.events, slice.symptoms].map((entries) => hoursAt(entries.at(-1) ?? { at: 0 })));
  const points = days.flatMap(({ used, start, timed }, day) => {
    if (!used) return [];
    if (timed.some((record) => 'untimed' in record && record.untimed)) return wholeDay(start, day);
    return hours
      .filter((hour) => day < days.length - 1 || start + hour <= end)
      .map((hour) => {
        const clockHour = (slice.settings.dayStartHour + hour + width / 2) % 24;
        return { from: start + hour, to: start + hour + width, day, clockHour, id: null };
      });
  });
  return timelineOf('slots', points);
}
