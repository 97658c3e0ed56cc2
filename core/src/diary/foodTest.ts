import type * as z from 'zod';
import { day, id, record } from './fields';

/** A planned experiment with one food. */
export const foodTestSchema = record('foodTest', { chipId: id, startDay: day });

export type FoodTest = z.output<typeof foodTestSchema>;

/** The user's answer for one day of a test. A record a day, so that two devices never overwrite each other. */
export const foodTestDaySchema = record('foodTestDay', { testId: id, day });

export type FoodTestDay = z.output<typeof foodTestDaySchema>;
