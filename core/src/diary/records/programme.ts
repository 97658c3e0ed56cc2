import * as z from 'zod';
import { day, flag, id, record } from './fields';

/** What is challenged. Fructans are tried three ways, since people who react to one source often manage another. */
export const GROUPS = ['lactose', 'fructose', 'sorbitol', 'mannitol', 'gos', 'wheat', 'onion', 'garlic'] as const;
export type Group = (typeof GROUPS)[number];

export const [FEWEST_WEEKS, MOST_WEEKS] = [2, 6];

/** A low-FODMAP programme. Only its last field changes once it is made. */
export const programmeSchema = record('programme', {
  /** When it was set up. The days from this one to `startDay` are spent on the usual diet. */
  madeDay: day,
  /** The first day of the restriction. */
  startDay: day,
  weeks: z.int().min(FEWEST_WEEKS).max(MOST_WEEKS),
  /** In the order in which they are offered. */
  groups: z.array(z.enum(GROUPS)).min(1).max(GROUPS.length),
  isVegan: flag,
  endedDay: day.nullable().default(null),
});

export type Programme = z.output<typeof programmeSchema>;

export const INTERRUPTIONS = ['illness', 'slip', 'period', 'travel'] as const;
const STOP_REASONS = ['symptoms', ...INTERRUPTIONS] as const;
export type ChallengeStop = (typeof STOP_REASONS)[number];

/** One try of one group. Each portion that is eaten is an ordinary meal, whose id names the challenge. */
export const challengeSchema = record('challenge', {
  programmeId: id,
  group: z.enum(GROUPS),
  /** Of the catalogue. */
  food: id,
  startDay: day,
  /** The size of each portion, from 1 to 3. With a 0, which is a day without, they were drawn and keep their days. */
  portions: z.string().regex(/^[0-3]{1,14}$/),
  stoppedDay: day.nullable().default(null),
  stopReason: z.enum(STOP_REASONS).nullable().default(null),
});

export type Challenge = z.output<typeof challengeSchema>;
