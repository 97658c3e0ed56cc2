import * as z from 'zod';
import { day, instant, level, record } from './fields';
import { BUILT_IN_SYMPTOMS } from './symptom';

export const DIAGNOSES = ['ibs', 'crohns', 'colitis', 'coeliac', 'sibo', 'intolerance', 'other'] as const;
export type Diagnosis = (typeof DIAGNOSES)[number];

export const hasIbd = (diagnoses: readonly Diagnosis[]): boolean =>
  diagnoses.includes('crohns') || diagnoses.includes('colitis');

export const TROUBLES = [...BUILT_IN_SYMPTOMS, 'loose', 'constipation', 'gas', 'urgency', 'blood'] as const;
export type Trouble = (typeof TROUBLES)[number];

/** The settings that belong to the diary and sync with it. */
const settingsSchema = z.object({
  /** 0 is Sunday; null follows the locale. */
  firstWeekday: level(0, 6),
  dayStartHour: z.int().min(0).max(23).default(0),
  lastBristol: z.int().min(1).max(7).default(4),
  lastGasIntensity: z.int().min(1).max(3).default(2),
  nickname: z.string().default(''),
  diagnoses: z.array(z.enum(DIAGNOSES)).default([]),
  /** What the sheets, the trends and the review put first, in this order. */
  troubles: z.array(z.enum(TROUBLES)).default([]),
  /** When well. */
  usualStoolsADay: z.number().positive().max(30).nullable().default(null),
  /** As it was typed. */
  careTeamPhone: z.string().default(''),
  /** The last day that the latest report covered. */
  lastReportDay: day.nullable().default(null),
  /** When it was made. What came later that day is not in it. */
  lastReportAt: instant.nullable().default(null),
});

export type Settings = z.output<typeof settingsSchema>;

/** Each setting is a record of its own, so that settings merge by field. */
export const settingSchema = record('setting', { key: z.string(), value: z.json() });

export type Setting = z.output<typeof settingSchema>;

export const setting = <Key extends keyof Settings>(key: Key, value: Settings[Key]): Setting => ({
  type: 'setting',
  id: `setting:${key}`,
  key,
  value: settingsSchema.shape[key].parse(value),
});

export function settingsFrom(records: readonly Setting[]): Settings {
  const shape: Partial<Record<string, z.ZodType>> = settingsSchema.shape;
  // A newer version may sync a key or value that this one does not know; the default then applies.
  const known = records.filter(({ key, value }) => Object.hasOwn(shape, key) && shape[key]?.safeParse(value).success);
  return settingsSchema.parse(Object.fromEntries(known.map(({ key, value }) => [key, value])));
}
