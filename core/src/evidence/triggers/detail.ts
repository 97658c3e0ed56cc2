import type { GutEvent } from '../../diary/records/event';
import { countUpTo } from '../../diary/foods';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { tally, type Tally } from '../stats/proportions';
import { dayOf, type Day } from '../../time/day';
import { HOUR_MS, type Moment } from '../../time/moment';
import { asMeals, loggedWhenEaten, showsDelay } from './intakes';
import { follows, observationsOf } from './measures';
import { outcomesOf } from './outcomes';
import type { Link, Measure } from './result';
import { studyOf, UNTIMED_HOURS } from './study';

/** One time that a food was eaten, and the entries that followed. */
export interface Occasion extends Moment {
  day: Day;
  recalled: boolean;
  /** Its time is a guess. */
  approximate: boolean;
  /** A type or intensity that nobody observed is null. */
  events: GutEvent[];
}

/** What lies behind one food's row. */
export interface FoodDetail {
  /** A symptom by hours since eating, beside its level over the whole diary. Null when the times are unknown. */
  course: { counted: Measure; usual: Tally; steps: (Tally & { fromHours: number; toHours: number })[] } | null;
  /** How long after each occasion its entries are listed. */
  hours: number;
  /** The latest first. */
  occasions: Occasion[];
}

const STEPS = [0, 2, 4, 8, 12, 24, 48];

export function* foodDetail(slice: DiarySlice, chipId: string, link: Link | null): Job<FoodDetail> {
  const study = yield* stage(0, 0.7, studyOf(slice));
  const all = study.byChip.get(chipId) ?? [];
  const { dayStartHour } = slice.settings;

  const digestionHours = slice.chips.find(({ id }) => id === chipId)?.digestionHours ?? 0;
  const hours = Math.max(digestionHours, link?.delay?.toHours ?? 0);
  const events = study.entries.map(({ event }) =>
    event.assumed ? { ...event, bristol: null, gasIntensity: null } : event,
  );
  const used = new Set(study.days.flatMap(({ day, used }) => (used ? [day] : [])));
  const occasions = asMeals(all)
    .map(({ at, offset, recalled, approximate }) => ({
      at,
      offset,
      recalled,
      approximate,
      day: dayOf({ at, offset }, dayStartHour),
      events: events
        .slice(countUpTo(events, at - (UNTIMED_HOURS / 2) * HOUR_MS - 1), countUpTo(events, at + hours * HOUR_MS - 1))
        .filter((event) => event.at >= at || event.untimed),
    }))
    .filter(({ day }) => used.has(day))
    .reverse();
  if (!showsDelay(study, chipId)) return { course: null, hours, occasions };

  yield 0.8;
  const counted = link?.counted ?? 'abnormal';
  const observations = observationsOf(study, yield* stage(0.8, 0.9, outcomesOf(study)), counted);
  const meals = loggedWhenEaten(all);
  const steps = [];
  for (const [index, toHours] of STEPS.slice(1).entries()) {
    yield 0.9;
    const fromHours = STEPS[index] ?? 0;
    const within = observations.filter(({ at }) => follows(meals, at, fromHours, toHours));
    steps.push({ fromHours, toHours, ...tally(within, ({ hit }) => hit) });
  }
  return { course: { counted, usual: tally(observations, ({ hit }) => hit), steps }, hours, occasions };
}
