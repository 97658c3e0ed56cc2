import { t } from '@lingui/core/macro';
import * as z from 'zod';
import { capitalised } from '../../text/capitalised';
import { flag, level, moment, record } from './fields';

export const BUILT_IN_SYMPTOMS = ['bloating', 'pain', 'nausea', 'heartburn', 'vomiting', 'tiredness'] as const;
export type BuiltInSymptom = (typeof BUILT_IN_SYMPTOMS)[number];

export const PAIN_SITES = ['upper', 'middle', 'lower', 'lower-left', 'lower-right', 'all-over', 'rectum'] as const;
export type PainSite = (typeof PAIN_SITES)[number];

export const SYMPTOM_NAME_LIMIT = 40;

export const isBuiltInSymptom = (name: string): name is BuiltInSymptom => BUILT_IN_SYMPTOMS.some((id) => id === name);

/** The same for every spelling of one name, and for a built-in symptom its id. */
export const symptomKey = (name: string): string => name.trim().toLowerCase();

/** One symptom at one time. Several at once are a record each. */
export const symptomSchema = record('symptom', {
  /** A built-in symptom's id, or the user's own word. */
  name: z
    .string()
    .trim()
    .min(1)
    .max(SYMPTOM_NAME_LIMIT)
    .overwrite((name) => (isBuiltInSymptom(symptomKey(name)) ? symptomKey(name) : name)),
  ...moment,
  /** Only its day is known. */
  untimed: flag,
  /** Null where a file says only that it happened. */
  severity: level(1, 10),
  minutes: level(1, 7 * 24 * 60),
  /** Where the pain is. */
  site: z.enum(PAIN_SITES).nullable().default(null),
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

/** Where it stands alone. */
export const symptomLabel = (name: string): string => capitalised(symptomName(name));

export const siteName = (site: PainSite): string =>
  ({
    upper: t`Upper belly`,
    middle: t`Around the navel`,
    lower: t`Lower belly`,
    'lower-left': t({ message: 'Lower left', comment: 'Of the belly' }),
    'lower-right': t({ message: 'Lower right', comment: 'Of the belly' }),
    'all-over': t({ message: 'All over', comment: 'The whole belly' }),
    rectum: t({ message: 'Back passage', comment: 'The rectum, in everyday words' }),
  })[site];
