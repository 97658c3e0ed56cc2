import { observedBristol, observedGasIntensity } from '../../diary/bristol';
import { countUpTo } from '../../diary/foods';
import type { CheckIn } from '../../diary/records/checkIn';
import { nameKey } from '../../diary/records/chip';
import type { GutEvent } from '../../diary/records/event';
import type { Symptom } from '../../diary/records/symptom';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { dayOf, type Day } from '../../time/day';
import { HOUR_MS, type Moment } from '../../time/moment';
import type { Link } from '../counts/link';
import { follows, observationsOf, type Measure, type Window } from '../counts/observations';
import type { Catalogue } from '../foods/catalogue';
import { readSigns } from '../signs/read';
import { hasAnswers } from '../signs/signs';
import { UNTIMED_HOURS } from '../signs/sources';
import type { Tally } from '../stats/proportions';
import { sumOf } from '../stats/vectors';
import { hasClockTimes, whenOf } from '../study';
import { foodStudyOf, type FoodStudy } from './entries';
import { asMeals, isTimed } from './intakes';
import { entriesOfAnyKind } from './score';
import { mealsOf } from './suspects';

/** One time that a food was eaten, and the entries that followed. */
export interface Occasion extends Moment {
  day: Day;
  recalled: boolean;
  /** Its time is a guess. */
  approximate: boolean;
  /** Of the meal, if it was typed. */
  words: string | null;
  symptoms: Symptom[];
  /** A type or intensity that nobody observed is null. */
  events: GutEvent[];
  /** Of the days that the hours after it reach. `noStool` is false where a stool overrules it. */
  checkIns: CheckIn[];
}

/** A change by the time since eating, beside its level over the whole diary. */
export interface Course {
  /** Null counts abnormal entries. */
  measure: Measure | null;
  /** The tallies are entries in so many hours, and not shares. */
  isCount: boolean;
  unit: Window['unit'];
  usual: Tally;
  steps: (Tally & Window)[];
}

/** What lies behind one food's row. */
export interface FoodDetail {
  /** Null when the times are unknown. */
  course: Course | null;
  /** How long after each occasion its entries are listed. */
  hours: number;
  /** The user's own meals that held it, the commonest first. */
  meals: { words: string; times: number }[];
  /** The latest first. */
  occasions: Occasion[];
}

const HOURS = [0, 2, 4, 8, 12, 24, 48];
const STEPS: Record<Window['unit'], Window[]> = {
  hours: HOURS.slice(1).map((to, index) => ({ unit: 'hours', from: HOURS[index] ?? 0, to })),
  days: [0, 1, 2].map((day) => ({ unit: 'days', from: day, to: day })),
};

export function* foodDetail(
  slice: DiarySlice,
  foodId: string,
  link: Link | null,
  catalogue?: Catalogue,
): Job<FoodDetail> {
  const study = yield* stage(0, 0.5, foodStudyOf(slice, catalogue));
  const digestionHours = study.foods.find(({ id }) => id === foodId)?.digestionHours ?? 0;
  const delays = link?.flatMap(({ delay }) => delay ?? []) ?? [];
  const hours = Math.max(digestionHours, ...delays.map(({ unit, to }) => (unit === 'days' ? 24 * to : to)));
  const course = isTimed(study, foodId) ? yield* stage(0.5, 1, courseOf(study, foodId, link)) : null;
  const occasions = occasionsOf(study, foodId, hours);
  return { course, hours, meals: commonest(occasions), occasions };
}

function commonest(occasions: Occasion[]): FoodDetail['meals'] {
  const meals = new Map<string, FoodDetail['meals'][number]>();
  for (const { words } of occasions) {
    if (!words) continue;
    const meal = meals.get(nameKey(words)) ?? { words, times: 0 };
    meals.set(nameKey(words), { ...meal, times: meal.times + 1 });
  }
  return [...meals.values()].sort((a, b) => b.times - a.times);
}

/** The entries in so many hours after a meal. One with no clock time may have been among them. */
const after = <T extends { at: number; untimed: boolean }>(entries: T[], at: number, hours: number): T[] =>
  entries
    .slice(countUpTo(entries, at - (UNTIMED_HOURS / 2) * HOUR_MS - 1), countUpTo(entries, at + hours * HOUR_MS))
    .filter((entry) => entry.at >= at || entry.untimed);

function occasionsOf(study: FoodStudy, foodId: string, hours: number): Occasion[] {
  const events = study.entries.map(({ event }) => ({
    ...event,
    bristol: observedBristol(event),
    gasIntensity: observedGasIntensity(event),
  }));
  const symptoms = study.days.flatMap((log) => (log.used ? log.symptoms : []));
  return asMeals(study.byFood.get(foodId) ?? [])
    .filter((meal) => study.days[whenOf(study, meal).day]?.used)
    .map(({ at, offset, recalled, approximate, meal }) => {
      const [first, last] = [at, at + hours * HOUR_MS].map((at) => whenOf(study, { at, offset }).day);
      return {
        at,
        offset,
        recalled,
        approximate,
        day: dayOf({ at, offset }, study.slice.settings.dayStartHour),
        words: meal?.words ?? null,
        events: after(events, at, hours),
        symptoms: after(symptoms, at, hours),
        checkIns: study.days
          .slice(first, (last ?? 0) + 1)
          .filter((log) => log.used && hasAnswers(log))
          .flatMap(({ checkIn, stools }) =>
            checkIn ? { ...checkIn, noStool: checkIn.noStool && !stools.length } : [],
          ),
      };
    })
    .reverse();
}

function* courseOf(study: FoodStudy, foodId: string, link: Link | null): Job<Course> {
  const lead = link?.[0];
  const signs = lead ? yield* stage(0, 0.5, readSigns(study)) : [];
  const series = signs.find(({ sign }) => sign.rise === lead?.change || sign.fall === lead?.change);
  const measure = lead && series ? { change: lead.change, cut: lead.cut } : null;
  const observations =
    series && measure
      ? observationsOf(series, measure)
      : entriesOfAnyKind(study).flatMap((entry) =>
          entry.isWholeDay ? [] : { ...entry, hits: Number(entry.isBad), chances: 1 },
        );
  const tallyOf = (some: { hits: number; chances: number }[]): Tally => ({
    count: sumOf(some.map(({ hits }) => hits)),
    of: sumOf(some.map(({ chances }) => chances)),
  });

  const meals = mealsOf(study, foodId);
  const steps: Course['steps'] = [];
  const unit = lead?.delay?.unit ?? (hasClockTimes(study) ? 'hours' : 'days');
  for (const step of STEPS[unit]) {
    yield 0.5 + steps.length / 12;
    steps.push({ ...step, ...tallyOf(observations.filter(follows(step, meals))) });
  }
  return { measure, isCount: series?.timeline.kind === 'slots', unit, usual: tallyOf(observations), steps };
}
