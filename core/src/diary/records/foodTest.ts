import * as z from 'zod';
import type { Day } from '../../time/day';
import { CHIP_LABEL_LIMIT, MAX_DIGESTION_HOURS } from './chip';
import { day, flag, id, level, record } from './fields';

/** The reaction that a test watches for above all. */
export const OUTCOMES = ['any', 'loose', 'gassy', 'hard'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const STOP_REASONS = ['symptoms', 'other'] as const;
export type StopReason = (typeof STOP_REASONS)[number];

/** A planned experiment with one food. Only its last three fields change once it is made. */
export const foodTestSchema = record('foodTest', {
  chipId: id,
  /** The chip's name when the safety questions were answered, so that renaming it changes no instruction. */
  food: z.string().trim().min(1).max(CHIP_LABEL_LIMIT),
  /** The portions contain wheat, barley or rye. */
  hasGluten: flag,
  /** The version of the design. A corrected analysis keeps the number, and judges finished tests too. */
  method: z.int().min(1).default(1),
  outcome: z.enum(OUTCOMES).default('any'),
  startDay: day,
  /** How long the food may take to act, from its chip when the plan was made. */
  delayHours: z.int().min(1).max(MAX_DIGESTION_HOURS),
  /** A letter for each period, as drawn: F with the food, N with none. */
  order: z.string().regex(/^([FN]{2}){1,50}$/),
  periodDays: z.int().min(1).max(7),
  /** Days without the food after every period. */
  restDays: z.int().min(0).max(7),
  /** The chances stated beforehand, in percent, of confirming a trigger and of clearing an innocent food. */
  confirmChance: level(0, 100),
  clearChance: level(0, 100),
  /** The last day of a test that was stopped early. */
  stoppedDay: day.nullable().default(null),
  stopReason: z.enum(STOP_REASONS).nullable().default(null),
  /** The days left out when the verdict was first shown. From then on the check-ins have no say. */
  leftOutDays: z.array(day).max(1400).nullable().default(null),
});

export type FoodTest = z.output<typeof foodTestSchema>;

/** The user's answer for one day of a test. A record a day, so that two devices never overwrite each other. */
export const foodTestDaySchema = record('foodTestDay', {
  testId: id,
  day,
  /** The day's instruction was followed. */
  followed: z.boolean(),
});

export type FoodTestDay = z.output<typeof foodTestDaySchema>;

export const foodTestDay = (testId: string, day: Day, followed: boolean): FoodTestDay => ({
  type: 'foodTestDay',
  id: `${testId}:${day}`,
  testId,
  day,
  followed,
});
