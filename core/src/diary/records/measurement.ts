import * as z from 'zod';
import { flag, idOrWord, moment, record, wordKey } from './fields';

export const BUILT_IN_MEASURES = ['weight', 'temperature', 'calprotectin', 'crp'] as const;
export type BuiltInMeasure = (typeof BUILT_IN_MEASURES)[number];

export const MEASURE_NAME_LIMIT = 40;
export const UNIT_LIMIT = 20;
export const VALUE_LIMIT = 1e9;

export const isBuiltInMeasure = (name: string): name is BuiltInMeasure => BUILT_IN_MEASURES.some((id) => id === name);

export const measureKey = wordKey;

/** One reading, kept in the unit that it was given in. */
export const measurementSchema = record('measurement', {
  name: idOrWord(BUILT_IN_MEASURES, MEASURE_NAME_LIMIT),
  ...moment,
  /** Only its day is known. */
  untimed: flag,
  value: z.number().min(-VALUE_LIMIT).max(VALUE_LIMIT),
  /** Set where a laboratory gives only a limit, as in "<50". */
  bound: z.enum(['<', '>']).nullable().default(null),
  unit: z.string().trim().max(UNIT_LIMIT).default(''),
  note: z.string().default(''),
});

export type Measurement = z.output<typeof measurementSchema>;

export type Amount = Pick<Measurement, 'value' | 'bound' | 'unit'>;
