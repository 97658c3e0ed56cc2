// How far a challenge has got, which follows from the meals that its portions were logged as.
import { periodOn } from '../../../diary/periods';
import type { Meal } from '../../../diary/records/meal';
import type { Challenge } from '../../../diary/records/programme';
import type { DiarySlice } from '../../../diary/slice';
import { addDays, dayNumber, dayOf, type Day } from '../../../time/day';
import { isBarred, isDrawn, limitOf, WATCHED_DAYS } from './course';
import { isSlow } from './foods';

export type Size = 1 | 2 | 3;

export interface Portion {
  /** In the challenge's `portions`. */
  place: number;
  size: Size;
}

export interface Eaten extends Portion {
  day: Day;
  meal: Meal;
}

/** The same on every device, so that a portion is logged once. */
export const mealIdOf = ({ id }: Challenge, place: number): string => `${id}:${place}`;

export const portionsOf = ({ portions }: Challenge): Portion[] =>
  [...portions].flatMap((size, place) => (size === '0' ? [] : { place, size: Number(size) as Size }));

export const eatenIn = (challenge: Challenge, { meals, settings }: DiarySlice): Eaten[] =>
  portionsOf(challenge).flatMap((portion) => {
    const id = mealIdOf(challenge, portion.place);
    const meal = meals.find((each) => each.id === id);
    return meal ? { ...portion, meal, day: dayOf(meal, settings.dayStartHour) } : [];
  });

/** The first day on which it has been watched for long enough, and the next may begin. */
export function restedDay(challenge: Challenge, slice: DiarySlice): Day {
  const eaten = eatenIn(challenge, slice);
  const last = eaten.at(-1)?.day;
  const isComplete = !isDrawn(challenge) && eaten.length === challenge.portions.length;
  const over = isComplete && last ? last : limitOf(challenge);
  if (!last) return addDays(over, challenge.stoppedDay ? 0 : 1);
  // Symptoms may come the day after the last portion, and then need as long again.
  const rested =
    challenge.stopReason === 'symptoms'
      ? addDays(limitOf(challenge), WATCHED_DAYS + 1)
      : addDays(last, (isSlow(challenge.group) ? WATCHED_DAYS : 1) + 1);
  return rested > over ? rested : addDays(over, 1);
}

/** Blood or black stool, from the first portion to the day after the last. It is for a doctor, and not a result. */
export function hadBlood(eaten: readonly Eaten[], { events, settings }: DiarySlice): boolean {
  const [first, last] = [eaten[0], eaten.at(-1)];
  if (!first || !last) return false;
  return events.some(
    (event) =>
      (event.kind === 'blood' || event.blood || event.black) &&
      event.at >= first.meal.at &&
      dayOf(event, settings.dayStartHour) <= addDays(last.day, 1),
  );
}

export type Pause = 'leftOut' | 'period' | 'blood';

/** Symptoms on such a day would say nothing of a food. */
export function pauseOn(day: Day, { checkIns, periods }: DiarySlice): Pause | null {
  if (checkIns.some((checkIn) => checkIn.day === day && checkIn.leftOut)) return 'leftOut';
  return periodOn(periods, day) ? 'period' : null;
}

export type Task =
  | { kind: 'eat'; portion: Portion; isDone: boolean }
  | { kind: 'paused'; pause: Pause }
  /** A drawn day without the food. */
  | { kind: 'without' }
  | { kind: 'rest'; until: Day }
  | { kind: 'over' };

/** Takes a slice from the challenge's first day. */
export function taskOn(today: Day, challenge: Challenge, slice: DiarySlice): Task {
  const until = restedDay(challenge, slice);
  if (today >= until || isBarred(challenge.group, slice)) return { kind: 'over' };
  if (challenge.stoppedDay || today > limitOf(challenge)) return { kind: 'rest', until };

  const eaten = eatenIn(challenge, slice);
  const done = eaten.find(({ day }) => day === today);
  if (done) return { kind: 'eat', portion: done, isDone: true };
  const left = portionsOf(challenge).filter(({ place }) => !eaten.some((each) => each.place === place));
  const index = dayNumber(today) - dayNumber(challenge.startDay);
  const portion = isDrawn(challenge) ? left.find(({ place }) => place === index) : left[0];
  if (!portion) return isDrawn(challenge) ? { kind: 'without' } : { kind: 'rest', until };
  const pause = hadBlood(eaten, slice) ? 'blood' : pauseOn(today, slice);
  return pause ? { kind: 'paused', pause } : { kind: 'eat', portion, isDone: false };
}
