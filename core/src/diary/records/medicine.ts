import * as z from 'zod';
import type { Day } from '../../time/day';
import { day, flag, id, moment, record } from './fields';

export const MEDICINE_NAME_LIMIT = 60;
export const LONGEST_INTERVAL = 364;

/** A treatment at one dose. A change of dose ends this course and starts another, so the past stays as it was. */
export const medicineSchema = record('medicine', {
  name: z.string().trim().min(1).max(MEDICINE_NAME_LIMIT),
  /** A diet is any habit that is tried as a treatment, such as "no coffee". */
  form: z.enum(['medicine', 'diet']).default('medicine'),
  /** Free text, such as "2 mg". */
  dose: z.string().trim().default(''),
  /** Set for a medicine taken on a schedule from that date, which needs no taps. */
  startDay: day.nullable().default(null),
  stopDay: day.nullable().default(null),
  everyDays: z.int().min(1).max(LONGEST_INTERVAL).default(1),
  /** The day from which `everyDays` counts, where that is not the first day. */
  dueFrom: day.nullable().default(null),
  /** Of each due day, for one that is not daily. */
  remind: flag,
  /** The first course, where this one began as a change of dose. */
  follows: id.nullable().default(null),
  archived: flag,
});

export type Medicine = z.output<typeof medicineSchema>;

/** One taking of a medicine that is used as needed. */
export const doseSchema = record('dose', { medicineId: id, ...moment, amount: z.string().default('') });

export type Dose = z.output<typeof doseSchema>;

/** A scheduled dose that was not taken, or a day on which a diet was not kept. */
export const missedDoseSchema = record('missedDose', { medicineId: id, day });

export type MissedDose = z.output<typeof missedDoseSchema>;

/** Takes a treatment's first course. One id a day, so that two devices agree. */
export const missedDose = (medicineId: string, day: Day): MissedDose => ({
  type: 'missedDose',
  id: `missed:${medicineId}:${day}`,
  medicineId,
  day,
});
