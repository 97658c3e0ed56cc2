import { t } from '@lingui/core/macro';
import * as z from 'zod';
import { flag, level, moment, record } from './fields';

export const BUILT_IN_SYMPTOMS = ['bloating', 'pain', 'nausea', 'heartburn', 'vomiting', 'tiredness'] as const;
export type BuiltInSymptom = (typeof BUILT_IN_SYMPTOMS)[number];

export const SYMPTOM_NAME_LIMIT = 40;

export const isBuiltInSymptom = (name: string): name is BuiltInSymptom => BUILT_IN_SYMPTOMS.some((id) => id === name);

/** The same for every spelling of one name, and for a built-in symptom its id. */
export const symptomKey = (name: string): string => name.trim().toLowerCase();

/** One symptom at one time. Several at once are a record each. */
export const symptomSchema = record('symptom', {
  /** A built-in symptom's id, or the user's own word. */
  name: z.string().trim().min(1).max(SYMPTOM_NAME_LIMIT),
  ...moment,
  /** Only its day is known. */
  untimed: flag,
  /** Null where a file says only that it happened. */
  severity: level(1, 10),
  minutes: level(1, 7 * 24 * 60),
  note: z.string().default(''),
});

export type Symptom = z.output<typeof symptomSchema>;

/** As it reads inside a sentence. */
export function symptomName(name: string): string {
  const key = symptomKey(name);
  if (!isBuiltInSymptom(key)) return name;
  return {
    bloating: t`bloating`,
    pain: t`pain`,
    nausea: t`nausea`,
    heartburn: t`heartburn`,
    vomiting: t`vomiting`,
    tiredness: t`tiredness`,
  }[key];
}
