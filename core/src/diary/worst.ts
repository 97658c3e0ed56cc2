// A day's worst is the worse of its symptoms and its check-in, so nobody answers twice.
import type { DayLog } from './days';
import { symptomKey } from './records/symptom';
import { gradeOf, strengthOf } from './strength';

/** 0 is an answer of "none". Null means that it happened, and no strength was given. */
export type Strength = number | null;

export interface Worst {
  /** For `symptomName`. */
  name: string;
  strength: Strength;
}

/** Something that happened is worse than none, and any strength says more than that. */
export const rankOf = (strength: Strength): number => strength ?? 0.5;

/** Each symptom of which the day says anything, the worst first. Pain that was ticked on an entry has no strength. */
export function worstsOn({ symptoms, checkIn, stools, gas, bloodAlone }: DayLog): Worst[] {
  const worsts = new Map<string, Worst>();
  function add(name: string, strength: Strength) {
    const known = worsts.get(symptomKey(name));
    if (!known || rankOf(strength) > rankOf(known.strength)) worsts.set(symptomKey(name), { name, strength });
  }
  for (const { name, severity } of symptoms) add(name, severity);
  if ([stools, gas, bloodAlone].some((events) => events.some(({ pain }) => pain))) add('pain', null);
  if (typeof checkIn?.pain === 'number') add('pain', checkIn.pain);
  for (const name of ['bloating', 'nausea'] as const) {
    const [grade, timed] = [checkIn?.[name], worsts.get(name)?.strength];
    // "Severe" agrees with a 7, and must not make it an 8.
    if (typeof grade === 'number' && !(timed && gradeOf(timed) === grade)) add(name, strengthOf(grade));
  }
  return [...worsts.values()].sort((a, b) => rankOf(b.strength) - rankOf(a.strength));
}

/** Of one symptom, or with no name of them all. Undefined where the day says nothing of it. */
export const worstOn = (log: DayLog, name?: string): Worst | undefined =>
  worstsOn(log).find((worst) => name === undefined || symptomKey(worst.name) === symptomKey(name));

export const isFelt = (worst: Worst | undefined): worst is Worst => worst !== undefined && worst.strength !== 0;
