import * as z from 'zod';
import { flag, id, instant, moment, record } from './fields';

export const MEAL_SIZES = ['small', 'large'] as const;

/** A meal or drink in the user's words. What it holds is worked out on reading, so a better catalogue helps old ones. */
export const mealSchema = record('meal', {
  words: z.string().regex(/\S/),
  ...moment,
  /** Only its part of the day, or only its day, is known. */
  approximate: flag,
  /** Written down beside a symptom, and so after it. */
  recalled: flag,
  size: z.enum(MEAL_SIZES).nullable().default(null),
  /** The words are a food logger's names of foods, so only a semicolon parts two. */
  isOneFood: flag,
  /** The corrections made up to this instant hold for it, even if it is backdated. Null for those up to its time. */
  asOf: instant.nullable().default(null),
  /** When the user switched off a chip that it holds, by the chip's id. */
  stops: z.record(id, instant).nullable().default(null),
});

export type Meal = z.output<typeof mealSchema>;

/** Meals whose words differ only in case or spacing are the same meal. */
export const wordsKey = (words: string): string => words.normalize().toLowerCase().replace(/\s+/g, ' ').trim();

/** The user's word that a dish does, or does not, hold a food. A record each, so that two devices never collide. */
export const correctionSchema = record('correction', {
  /** As the reader of meals names it. */
  dish: z.string().min(1),
  /** Of the catalogue, or one of the user's own. */
  foodId: id,
  holds: z.boolean(),
  /** It is true of meals recorded from this instant on. Null for all of them. */
  from: instant.nullable().default(null),
});

export type DishCorrection = z.output<typeof correctionSchema>;

/** A meal that the food sheet always offers. It outlives the meal that it was made from. */
export const favouriteSchema = record('favourite', { words: mealSchema.shape.words, isOneFood: flag });

export type Favourite = z.output<typeof favouriteSchema>;
