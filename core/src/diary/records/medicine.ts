import * as z from 'zod';
import { day, flag, id, moment, record } from './fields';

export const MEDICINE_NAME_LIMIT = 60;

/** A medicine at one dose. A change of dose ends this course and starts another, so the past stays as it was. */
export const medicineSchema = record('medicine', {
  name: z.string().trim().min(1).max(MEDICINE_NAME_LIMIT),
  /** Free text, such as "2 mg". */
  dose: z.string().trim().default(''),
  /** Set for a medicine taken every day from that date, which needs no taps. */
  startDay: day.nullable().default(null),
  stopDay: day.nullable().default(null),
  /** The first course, where this one began as a change of dose. */
  follows: id.nullable().default(null),
  archived: flag,
});

export type Medicine = z.output<typeof medicineSchema>;

/** One taking of a medicine that is used as needed. */
export const doseSchema = record('dose', { medicineId: id, ...moment, amount: z.string().default('') });

export type Dose = z.output<typeof doseSchema>;
