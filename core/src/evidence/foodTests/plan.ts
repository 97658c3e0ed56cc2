import type { Chip } from '../../diary/records/chip';
import type { FoodTest } from '../../diary/records/foodTest';
import type { Profile } from '../../diary/slice';
import { addDays, dayNumber, type Day, type DayRange } from '../../time/day';

/** A rest is spent without the food too, and lets the period before it run its course. */
export type Instruction = 'eat' | 'avoid' | 'rest';

export type Stage = 'waiting' | 'running' | 'finished' | 'stopped';

export type Shape = Pick<FoodTest, 'periodDays' | 'restDays'>;
export type Plan = Shape & Pick<FoodTest, 'delayHours' | 'order' | 'startDay'>;

/** From the start of one period to the start of the next. */
export const cycleDays = ({ periodDays, restDays }: Shape): number => periodDays + restDays;

export const plannedDays = (plan: Plan): number => plan.order.length * cycleDays(plan);

export const plannedRange = (plan: Plan): DayRange => ({
  from: plan.startDay,
  to: addDays(plan.startDay, plannedDays(plan) - 1),
});

/** The days that the verdict reads. */
export function rangeOf(test: FoodTest): DayRange {
  const { from, to } = plannedRange(test);
  return { from, to: test.stoppedDay !== null && test.stoppedDay < to ? test.stoppedDay : to };
}

/** Counts from 0. */
export const dayIndex = (plan: Plan, day: Day): number => dayNumber(day) - dayNumber(plan.startDay);

export const periodOn = (plan: Plan, day: Day): number => Math.floor(dayIndex(plan, day) / cycleDays(plan));

/** Breakfast and lunch, so that most of a reaction falls in the waking hours of the same day. */
export const portionHours = (dayStartHour: number): number[] =>
  [0, 5].map((later) => Math.max(8, dayStartHour + 2) + later);

/** Null outside the plan. */
export function instructionOn(plan: Plan, day: Day): Instruction | null {
  const letter = plan.order[periodOn(plan, day)];
  if (!letter) return null;
  if (dayIndex(plan, day) % cycleDays(plan) >= plan.periodDays) return 'rest';
  return letter === 'F' ? 'eat' : 'avoid';
}

export function stageOf(test: FoodTest, today: Day): Stage {
  if (test.stoppedDay !== null) return 'stopped';
  if (today < test.startDay) return 'waiting';
  return today > plannedRange(test).to ? 'finished' : 'running';
}

export const hasEnded = (test: FoodTest, today: Day): boolean => ['finished', 'stopped'].includes(stageOf(test, today));

export const newestFirst = (tests: readonly FoodTest[]): FoodTest[] =>
  [...tests].sort((a, b) => dayNumber(b.startDay) - dayNumber(a.startDay) || (a.id < b.id ? -1 : 1));

/** More than one only when two devices each started a test before they synced. */
export const openTests = (tests: readonly FoodTest[], today: Day): FoodTest[] =>
  newestFirst(tests).filter((test) => !hasEnded(test, today));

/** Those that have a verdict, newest first. */
export const endedTests = (tests: readonly FoodTest[], today: Day): FoodTest[] =>
  newestFirst(tests).filter((test) => hasEnded(test, today));

/** The chip that a test now belongs to: a merged chip's tests go to the chip that it joined. */
export const chipIdOf = ({ chipId }: FoodTest, chips: readonly Chip[]): string =>
  chips.find(({ id }) => id === chipId)?.mergedInto ?? chipId;

/** The latest test of each chip. */
export const latestTests = ({ chips, foodTests }: Profile): Map<string, FoodTest> =>
  new Map(
    newestFirst(foodTests)
      .reverse()
      .map((test) => [chipIdOf(test, chips), test]),
  );
