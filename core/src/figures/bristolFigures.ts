import { bandOf, BRISTOL_TYPES, observedBristol, type Band } from '../diary/bristol';
import { areMostKnown, type DayLog } from '../diary/days';
import { ratio, sumOf } from './finding';

/** Doctors count type 5 with 3 and 4. These are shown as numbers alone, so that "loose" has one meaning. */
export const CLINICAL_GROUPS = ['1–2', '3–5', '6–7'] as const;
export type ClinicalGroup = (typeof CLINICAL_GROUPS)[number];

export const clinicalGroupOf = (bristol: number): ClinicalGroup =>
  bristol <= 2 ? '1–2' : bristol <= 5 ? '3–5' : '6–7';

export interface Portion {
  count: number;
  /** From 0 to 1, or null where the diary cannot give it. */
  share: number | null;
}

/** Only types that someone saw: one that a shortcut assumed is in none of these. */
export interface BristolFigures {
  observed: number;
  /** Types 1 to 7, at indexes 0 to 6. */
  types: (Portion & { type: number })[];
  /** 1-2, 3-4 and 5-7, as on the calendar. */
  bands: Record<Band, Portion>;
  clinical: Record<ClinicalGroup, Portion>;
  /** Null on a tie too. */
  commonest: number | null;
}

export const typesOn = ({ stools }: DayLog): number[] => stools.flatMap((stool) => observedBristol(stool) ?? []);

export function bristolFigures(logs: readonly DayLog[]): BristolFigures {
  const observed = logs.flatMap(typesOn);
  const portion = (count: number) => ({ count, share: ratio(count, observed.length) });
  const types = BRISTOL_TYPES.map((type) => ({ type, ...portion(observed.filter((each) => each === type).length) }));
  const split = <Name extends string>(nameOf: (type: number) => Name) =>
    Object.fromEntries(
      BRISTOL_TYPES.map(nameOf).map((name) => [
        name,
        portion(sumOf(types, ({ type, count }) => (nameOf(type) === name ? count : 0))),
      ]),
    ) as Record<Name, Portion>;
  const [first, second] = [...types].sort((a, b) => b.count - a.count);
  return {
    observed: observed.length,
    types,
    bands: split(bandOf),
    clinical: split(clinicalGroupOf),
    commonest: first && first.count !== second?.count ? first.type : null,
  };
}

/** More than half of its observed stools are type 3 or 4. A day with no stool is not normal. */
export function isNormalDay(log: DayLog): boolean {
  const types = typesOn(log);
  return types.filter((type) => bandOf(type) === 'normal').length > types.length / 2;
}

/** Takes the days whose stools are known. Those with stools but no observed type cannot be judged. */
export function normalDaysOf(known: readonly DayLog[], isPatchy: boolean): Portion & { outOf: number } {
  const [typed, empty] = [known.filter((log) => typesOn(log).length), known.filter(({ stools }) => !stools.length)];
  const [count, outOf] = [typed.filter(isNormalDay).length, typed.length + empty.length];
  const isSupported = !isPatchy && areMostKnown(outOf, known.length) && (typed.length > 0 || outOf === known.length);
  return { count, outOf, share: isSupported ? ratio(count, outOf) : null };
}
