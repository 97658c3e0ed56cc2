import * as z from 'zod';
import { HOUR_MS, type Moment } from '../../time/moment';
import { MAX_DIGESTION_HOURS, type Chip } from './chip';
import { flag, id, instant, moment, record } from './fields';

/** One intake of one food. */
export const consumptionSchema = record('consumption', {
  /** Null for imported words that match no chip. */
  chipId: id.nullable(),
  ...moment,
  /** The chip's digestion hours when it was eaten. */
  hours: z.int().min(1).max(MAX_DIGESTION_HOURS),
  /** When the user switched it off. Earlier events keep the food. */
  stoppedAt: instant.nullable().default(null),
  /** Ticked on the log sheet, after the symptom was known. */
  recalled: flag,
  /** The time is a guess: a meal imported without a clock time, or a recalled food with no "when?". */
  approximate: flag,
  /** The food in the words of the file that it came from. */
  words: z.string().default(''),
});

export type Consumption = z.output<typeof consumptionSchema> & {
  /** Only in a slice: the entry that this food was ticked on, through which alone it is changed. */
  tickedOn?: string;
  /** Only after `withMealIntakes`: the meal that implies it. Lists and counts take that meal, and skip this. */
  inMeal?: string;
};

export const activeUntil = ({ at, hours, stoppedAt }: Consumption): number =>
  Math.min(at + hours * HOUR_MS, stoppedAt ?? Infinity);

export const consume = (id: string, chip: Chip, { at, offset }: Moment): Consumption =>
  consumptionSchema.parse({ type: 'consumption', id, chipId: chip.id, at, offset, hours: chip.digestionHours });
