import { SYMPTOM_NAME_LIMIT, type BuiltInSymptom, type PainSite } from '../../../diary/records/symptom';
import { isWholeDay, type When } from '../cells/when';
import type { Collector, EventFields } from '../collector';
import { dayLevelOf, gradeOf, isDayLevel, severityOf, stressOf } from '../levels';
import { notes, reasons } from '../messages';
import { is, mentions, remembering, startsWith, type Term } from '../words/match';

/** An `other` symptom is kept under the name that the file gives it. */
export type Rated = BuiltInSymptom | 'gas' | 'stress' | 'other';

export const symptomNamed = remembering((name): Rated | undefined => {
  // Wind that is trapped, or comes up, is not the gas that the diary counts.
  if (mentions(name, 'burping')) return 'other';
  if (mentions(name, 'bloating')) return 'bloating';
  if (is(name, 'pain') || (mentions(name, 'belly') && mentions(name, 'ache'))) return 'pain';
  if (startsWith(name, 'stress')) return 'stress';
  const named = (['gas', 'nausea', 'heartburn', 'vomiting', 'tiredness'] as const).find((it) => mentions(name, it));
  return named ?? (mentions(name, 'otherSymptom') ? 'other' : undefined);
});

export interface Rating {
  name: string;
  /** Of the source's worst, from 0 to 1. Null where the source says only that it happened. */
  share: number | null;
  minutes?: number | null;
  site?: PainSite | null;
  note?: string;
}

/** Puts a symptom where the diary keeps it. A check-in takes what is said of a whole day, and a "none". */
export function rate(collect: Collector, when: When, { name, share, minutes, site, note = '' }: Rating): void {
  const symptom = symptomNamed(name) ?? 'other';
  if (!name || (symptom === 'stress' && share === null)) return collect.skip(reasons.noRating(name));
  const isOfDay = share !== null && (share === 0 || symptom === 'stress' || (isDayLevel(symptom) && isWholeDay(when)));
  if (isOfDay) {
    if (note) collect.checkIn(when, { note: notes.labelled(name, note) });
    if (symptom === 'stress') collect.stress(when, stressOf(share));
    else if (isDayLevel(symptom)) collect.checkIn(when, { [symptom]: dayLevelOf(symptom, share) });
  } else if (symptom === 'gas') collect.event(when, { kind: 'gas', gasIntensity: share && gradeOf(share), note });
  else {
    const stored = symptom === 'other' ? name.slice(0, SYMPTOM_NAME_LIMIT) : symptom;
    collect.symptom(when, { name: stored, severity: share && severityOf(share), minutes, site, note });
  }
}

const DETAILS = {
  urgency: 'urgency',
  pain: 'painful',
  blood: 'blood',
  black: 'black',
  mucus: 'mucus',
  night: 'nocturnal',
  straining: 'straining',
  incomplete: 'incomplete',
  accident: 'accident',
} satisfies Record<string, Term>;

export type Detail = keyof typeof DETAILS;

export const detailNamed = remembering((name): Detail | undefined => {
  if (mentions(name, 'notASymptom')) return undefined;
  // "Black coffee" is no black stool.
  const named = (detail: Detail) => (detail === 'black' ? is : startsWith)(name, DETAILS[detail]);
  return (Object.keys(DETAILS) as Detail[]).find(named);
});

export const withDetail = (detail: Detail): Partial<EventFields> => ({
  [detail]: detail === 'blood' ? 'ungraded' : true,
});

/** A stool's tags as its details. The others go into its note. */
export function detailsOf(tags: string[], note: string): Partial<EventFields> {
  const others = tags.filter((tag) => !detailNamed(tag));
  const details = tags.flatMap((tag) => detailNamed(tag) ?? []).map(withDetail);
  return Object.assign(
    { note: [note, others.join(', ')].filter(Boolean).join('\n') },
    ...details,
  ) as Partial<EventFields>;
}
