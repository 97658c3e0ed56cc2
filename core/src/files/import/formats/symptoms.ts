import type { When } from '../cells/when';
import type { Collector, EventFields } from '../collector';
import { notes, reasons } from '../messages';
import { plain } from '../table';

export type Symptom = 'gas' | 'bloating' | 'nausea' | 'pain' | 'stress';

const NAMES: [Symptom, RegExp][] = [
  ['gas', /\b(gas|gassy|gassiness|wind|flatulence|flatus|fart(s|ing)?)\b(?! pain)/],
  ['bloating', /bloat|distension|distention/],
  ['nausea', /nause/],
  ['stress', /^stress/],
  [
    'pain',
    /^(pain|cramps?|cramping)$|(abdom|stomach|belly|tummy|gut|bowel|intestin|gas\b).*(pain|cramp|ache|discomfort)|(pain|cramp).*(abdom|stomach)/,
  ],
];

export function symptomNamed(name: string): Symptom | undefined {
  const text = plain(name);
  // Wind that is trapped, or comes up, is not the gas that the diary counts.
  if (/trapped (wind|gas)/.test(text)) return 'bloating';
  return /burp|belch/.test(text) ? undefined : NAMES.find(([, pattern]) => pattern.test(text))?.[0];
}

/** From none (0) to severe (3). */
export const gradeOf = (share: number): number => Math.ceil(share * 3);

export const stressOf = (share: number): number => Math.round(share * 4);

export interface Rating {
  name: string;
  /** Of the source's worst, from 0 to 1. Null where the source gives none. */
  share: number | null;
  note?: string;
}

/** Puts a rated symptom where the diary keeps it, or lists it. */
export function rate(collect: Collector, when: When, { name, share, note = '' }: Rating): void {
  const symptom = symptomNamed(name);
  if (!symptom) return collect.skip(reasons.noPlace(name));
  if (symptom === 'gas' && share !== 0)
    return collect.event(when, { kind: 'gas', gasIntensity: share && gradeOf(share), note });
  if (share === null) return collect.skip(reasons.noRating(name));
  if (note) collect.checkIn(when, { note: notes.labelled(name, note) });
  if (symptom === 'gas') collect.skip(reasons.noPlace(notes.labelled(name, '0')));
  else if (symptom === 'stress') collect.stress(when, stressOf(share));
  else collect.checkIn(when, { [symptom]: symptom === 'pain' ? Math.round(share * 10) : gradeOf(share) });
}

export type Detail =
  'urgency' | 'pain' | 'blood' | 'black' | 'mucus' | 'night' | 'straining' | 'incomplete' | 'accident';

const DETAILS: [Detail, RegExp][] = [
  ['urgency', /^(very )?urgen(t|cy)\b/],
  ['pain', /^pain(ful)?\b/],
  ['blood', /^(blood|bloody|bleeding)\b(?! (pressure|sugar|glucose|test))/],
  ['black', /^(black|tarry)( stool)?$/],
  ['mucus', /^(mucus|mucous|slimy)\b/],
  ['night', /^(nocturnal|woke (me|up))\b/],
  ['straining', /^strain(ed|ing)?\b/],
  ['incomplete', /^(incomplete|partial evacuation)\b/],
  ['accident', /^(accident|incontinence)\b/],
];

export const detailNamed = (name: string): Detail | undefined =>
  DETAILS.find(([, pattern]) => pattern.test(plain(name)))?.[0];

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

export const splitList = (cell: string, separator: string | RegExp): string[] =>
  cell
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
