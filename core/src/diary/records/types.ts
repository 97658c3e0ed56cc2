import * as z from 'zod';
import { checkInSchema } from './checkIn';
import { chipSchema } from './chip';
import { consumptionSchema } from './consumption';
import { eventSchema } from './event';
import { foodTestDaySchema, foodTestSchema } from './foodTest';
import { doseSchema, medicineSchema } from './medicine';
import { settingSchema } from './settings';

const recordSchema = z.discriminatedUnion('type', [
  eventSchema,
  consumptionSchema,
  chipSchema,
  checkInSchema,
  medicineSchema,
  doseSchema,
  foodTestSchema,
  foodTestDaySchema,
  settingSchema,
]);

export type DiaryRecord = z.output<typeof recordSchema>;
export type RecordType = DiaryRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<DiaryRecord, { type: Type }>;

/** A record in which fields with a default may be left out. */
export type Draft = z.input<typeof recordSchema>;

/** Names the fields at fault and never their values, which are health data. */
export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
}

/** Checks a draft and fills in its defaults. */
export function validate<D extends Draft>(draft: D): RecordOf<D['type']> {
  const { data, error } = recordSchema.safeParse(draft);
  if (error)
    throw new InvalidRecordError(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
  return data as RecordOf<D['type']>;
}

const RECORD_TYPES: ReadonlySet<string> = new Set(recordSchema.options.map(({ shape }) => shape.type.value));

/** False for a type that a later version added. */
export const isRecordType = (type: string): type is RecordType => RECORD_TYPES.has(type);
