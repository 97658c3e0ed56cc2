import { BUILT_IN_CHIPS, type Chip } from '../../diary/records/chip';
import type { Day } from '../../time/day';
import { cycleDays, type Plan, type Shape } from './plan';

const LENGTHS = [28, 56] as const;
export type Length = (typeof LENGTHS)[number];

/** Periods are drawn a block at a time, half of each with the food, so that no bad week falls to one side. */
export const BLOCK_PERIODS = 4;

/** With fewer, there are too few possible orders for any result to stand out from chance. */
const FEWEST_PERIODS = 10;

/** Coffee moves the bowel within two hours, long before it is digested. A user's own figure is respected. */
export function delayOf({ id, digestionHours }: Pick<Chip, 'id' | 'digestionHours'>): number {
  const isUnedited = BUILT_IN_CHIPS.some((chip) => chip.id === id && chip.digestionHours === digestionHours);
  return id === 'coffee' && isUnedited ? 2 : digestionHours;
}

/** A slower food gets longer to act, and to wear off. For a quick one the night is rest enough. */
export function shapeFor(delayHours: number): Shape {
  if (delayHours <= 18) return { periodDays: 1, restDays: 0 };
  if (delayHours <= 30) return { periodDays: 2, restDays: 0 };
  return { periodDays: 2, restDays: delayHours <= 48 ? 1 : 2 };
}

/** The even number of periods that fits in so many days. */
export const periodsIn = (days: number, shape: Shape): number => 2 * Math.floor(days / (2 * cycleDays(shape)));

export const lengthsFor = (delayHours: number): Length[] =>
  LENGTHS.filter((length) => periodsIn(length, shapeFor(delayHours)) >= FEWEST_PERIODS);

/** 1 for a period with the food, -1 for one without. Every balanced order of a block is equally likely. */
export function drawSides(periods: number, unit: () => number): number[] {
  const sides: number[] = [];
  for (let start = 0; start < periods; start += BLOCK_PERIODS) {
    const size = Math.min(BLOCK_PERIODS, periods - start);
    for (let left = size, foodLeft = size / 2; left > 0; left--) {
      const withFood = unit() * left < foodLeft;
      if (withFood) foodLeft--;
      sides.push(withFood ? 1 : -1);
    }
  }
  return sides;
}

export const sidesOf = ({ order }: Plan): number[] => [...order].map((letter) => (letter === 'F' ? 1 : -1));

/** `unit` gives random numbers from 0 up to 1. */
export function drawPlan(delayHours: number, days: number, startDay: Day, unit: () => number): Plan {
  const shape = shapeFor(delayHours);
  const sides = drawSides(periodsIn(days, shape), unit);
  return { ...shape, delayHours, startDay, order: sides.map((side) => (side > 0 ? 'F' : 'N')).join('') };
}
