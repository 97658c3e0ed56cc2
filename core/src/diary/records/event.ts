import * as z from 'zod';
import { flag, id, instant, level, moment, record } from './fields';

export const BLOOD_GRADES = ['streaks', 'obvious', 'alone', 'ungraded'] as const;
export type BloodGrade = (typeof BLOOD_GRADES)[number];

/** The yes-or-no details under "More" on the log sheet. */
export const DETAIL_FLAGS = ['black', 'mucus', 'night', 'straining', 'incomplete', 'accident'] as const;
export type DetailFlag = (typeof DETAIL_FLAGS)[number];

/** A bowel movement or an episode of gas. */
export const eventSchema = record('event', {
  kind: z.enum(['bowel', 'gas']),
  ...moment,
  bristol: level(1, 7),
  gasIntensity: level(1, 3),
  /** A shortcut or an import supplied the type or intensity, and the user has not confirmed it. */
  assumed: flag,
  stress: level(0, 4),
  urgency: flag,
  pain: flag,
  /** "ungraded" comes only from files that record blood as yes or no. */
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
  source: z.enum(['app', 'shortcut', 'import']).default('app'),
  createdAt: instant.optional(),
}).refine((event) => (event.kind === 'bowel') === (event.bristol !== null), {
  path: ['bristol'],
  error: 'A bowel movement needs a Bristol type, and gas has none',
});

export type GutEvent = z.output<typeof eventSchema>;

/** A stool that a spreadsheet counted without giving its type. What it holds as one means nothing. */
export const isOnlyCounted = ({ kind, assumed, source }: GutEvent): boolean =>
  assumed && source === 'import' && kind === 'bowel';

/** An import adds this to the note of an event that had no clock time. The user who corrects the time takes it out. */
export const UNTIMED_NOTE = 'Time not recorded';

export const isUntimed = ({ note }: GutEvent): boolean => note.includes(UNTIMED_NOTE);
