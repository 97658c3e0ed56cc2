import * as z from 'zod';
import { MAX_DIGESTION_HOURS } from './chip';
import { flag, id, instant, level, moment, record } from './fields';

export const BLOOD_GRADES = ['streaks', 'obvious', 'alone', 'ungraded'] as const;
export type BloodGrade = (typeof BLOOD_GRADES)[number];

/** The yes-or-no details under "More" on the log sheet. */
export const DETAIL_FLAGS = ['black', 'mucus', 'night', 'straining', 'incomplete', 'accident'] as const;
export type DetailFlag = (typeof DETAIL_FLAGS)[number];

/** "blood" is blood passed with no stool. */
export const EVENT_KINDS = ['bowel', 'gas', 'blood'] as const;

export const MAX_HOURS_BEFORE = 12;

/** What is known of a food that was ticked on an entry. */
const tickSchema = z.object({
  chipId: id,
  /** The chip's digestion hours when it was ticked. */
  hours: z.int().min(1).max(MAX_DIGESTION_HOURS),
  /** The answer to "When?". */
  hoursBefore: z.number().min(0).max(MAX_HOURS_BEFORE).nullable(),
  stoppedAt: instant.nullable(),
});

export type Tick = z.output<typeof tickSchema>;

/** A bowel movement, an episode of gas, or blood alone. */
export const eventSchema = record('event', {
  kind: z.enum(EVENT_KINDS),
  ...moment,
  /** Only its day is known, and `at` is no more than a place within that day. */
  untimed: flag,
  /** Null too for a stool that a spreadsheet counted without giving its type. */
  bristol: level(1, 7),
  gasIntensity: level(1, 3),
  /** A shortcut supplied the type or intensity, and the user has not confirmed it. */
  assumed: flag,
  stress: level(0, 4),
  urgency: flag,
  pain: flag,
  /** "ungraded" comes from files that record blood as yes or no, and from saving blood and urgency in one tap. */
  blood: z.enum(BLOOD_GRADES).nullable().default(null),
  black: flag,
  mucus: flag,
  night: flag,
  straining: flag,
  incomplete: flag,
  accident: flag,
  note: z.string().default(''),
  /** Chips added to, and taken from, those active at the time: see `foodsOf`. */
  ticked: z.array(id).default([]),
  unticked: z.array(id).default([]),
  /** Unless this is null, as up to version 0.3.1, each ticked food is read as an intake: see `withTickedIntakes`. */
  ticks: z.array(tickSchema).nullable().default(null),
  source: z.enum(['app', 'shortcut', 'import']).default('app'),
  createdAt: instant.optional(),
  /** The type that version 0.3.1 demanded with blood alone. It is kept, and never shown or counted. */
  formerBristol: z.int().optional(),
}).refine(({ kind, bristol }) => kind === 'bowel' || bristol === null, {
  path: ['bristol'],
  error: 'Only a bowel movement has a Bristol type',
});

export type GutEvent = z.output<typeof eventSchema>;
