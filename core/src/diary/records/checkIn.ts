import * as z from 'zod';
import type { Day } from '../../time/day';
import { day, flag, level, record } from './fields';

/** What the user says of a whole day. Null is "not logged", which differs from 0, "none". */
export const checkInSchema = record('checkIn', {
  day,
  /** Confirms that there was no bowel movement. A stool logged that day overrules it. */
  noStool: flag,
  /** The day's worst. */
  pain: level(0, 10),
  /** None, mild, moderate, severe. */
  bloating: level(0, 3),
  nausea: level(0, 3),
  period: flag,
  /** Why the day is left out of the trigger analysis. */
  leftOut: z.enum(['illness', 'travel', 'other']).nullable().default(null),
  note: z.string().default(''),
});

export type CheckIn = z.output<typeof checkInSchema>;

/** One id a day, so that two devices never hold two check-ins for it. */
export const checkInId = (day: Day): string => `checkIn:${day}`;

export const blankCheckIn = (day: Day): CheckIn => checkInSchema.parse({ type: 'checkIn', id: checkInId(day), day });

/** Leaving a day out says nothing about the gut, so that alone does not make it a logged day. */
export const saysSomething = ({ noStool, pain, bloating, nausea, period, note }: CheckIn): boolean =>
  noStool || period || pain !== null || bloating !== null || nausea !== null || note !== '';
