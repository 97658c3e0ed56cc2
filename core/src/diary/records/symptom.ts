import * as z from 'zod';
import { capitalised } from '../../text/capitalised';
import { i18n } from '../../text/i18n';
import { flag, idOrWord, level, moment, record, wordKey } from './fields';

export const BUILT_IN_SYMPTOMS = ['bloating', 'pain', 'nausea', 'heartburn', 'vomiting', 'tiredness'] as const;
export type BuiltInSymptom = (typeof BUILT_IN_SYMPTOMS)[number];

export const PAIN_SITES = ['upper', 'middle', 'lower', 'lower-left', 'lower-right', 'all-over', 'rectum'] as const;
export type PainSite = (typeof PAIN_SITES)[number];

export const SYMPTOM_NAME_LIMIT = 40;

export const isBuiltInSymptom = (name: string): name is BuiltInSymptom => BUILT_IN_SYMPTOMS.some((id) => id === name);

export const symptomKey = wordKey;

/** One symptom at one time. Several at once are a record each. */
export const symptomSchema = record('symptom', {
  name: idOrWord(BUILT_IN_SYMPTOMS, SYMPTOM_NAME_LIMIT),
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

const NAMES = {
  bloating: /* i18n */ { id: 'symptom.bloating', message: 'bloating' },
  pain: /* i18n */ { id: 'symptom.pain', message: 'pain' },
  nausea: /* i18n */ { id: 'symptom.nausea', message: 'nausea' },
  heartburn: /* i18n */ { id: 'symptom.heartburn', message: 'heartburn' },
  vomiting: /* i18n */ { id: 'symptom.vomiting', message: 'vomiting' },
  tiredness: /* i18n */ { id: 'symptom.tiredness', message: 'tiredness' },
};

/** As it reads inside a sentence. */
export function symptomName(name: string): string {
  const key = symptomKey(name);
  return isBuiltInSymptom(key) ? i18n._(NAMES[key]) : name;
}

/** Where it stands alone. */
export const symptomLabel = (name: string): string => capitalised(symptomName(name));

const SITE_NAMES = {
  upper: /* i18n */ { id: 'painSite.upper', message: 'Upper belly' },
  middle: /* i18n */ { id: 'painSite.middle', message: 'Around the navel' },
  lower: /* i18n */ { id: 'painSite.lower', message: 'Lower belly' },
  'lower-left': /* i18n */ { id: 'painSite.lower-left', message: 'Lower left' },
  'lower-right': /* i18n */ { id: 'painSite.lower-right', message: 'Lower right' },
  'all-over': /* i18n */ { id: 'painSite.all-over', message: 'All over' },
  rectum: /* i18n */ { id: 'painSite.rectum', message: 'Back passage' },
};

export const siteName = (site: PainSite): string => i18n._(SITE_NAMES[site]);
