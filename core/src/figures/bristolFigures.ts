import { bandOf, BRISTOL_TYPES, dominantType, observedBristol, type Band } from '../diary/bristol';
import type { DayLog } from '../diary/days';
import { ratio, sumOf } from './finding';

/** Doctors count type 5 as normal. */
export const clinicalBandOf = (bristol: number): Band => (bristol <= 2 ? 'hard' : bristol <= 5 ? 'normal' : 'loose');

export interface Portion {
  count: number;
  /** From 0 to 1, or null where there is nothing to take a share of. */
  share: number | null;
}

/** Only types that someone saw: one that a shortcut assumed is in none of these. */
export interface BristolFigures {
  observed: number;
  /** Types 1 to 7, at indexes 0 to 6. */
  types: (Portion & { type: number })[];
  /** 1-2, 3-4 and 5-7, as on the calendar. */
  bands: Record<Band, Portion>;
  /** 1-2, 3-5 and 6-7. */
  clinicalBands: Record<Band, Portion>;
  /** The most frequent type; a tie goes to the latest. */
  commonest: number | null;
  /** Days whose dominant type is 3 or 4, out of the days with an observed type. */
  normalDays: Portion & { outOf: number };
}

export function bristolFigures(logs: readonly DayLog[]): BristolFigures {
  const byDay = logs.map(({ stools }) => stools.filter((stool) => observedBristol(stool) !== null));
  const stools = byDay.flat();
  const portion = (count: number, outOf = stools.length) => ({ count, share: ratio(count, outOf) });
  const types = BRISTOL_TYPES.map((type) => ({
    type,
    ...portion(stools.filter(({ bristol }) => bristol === type).length),
  }));
  const split = (bandOfType: typeof bandOf) => {
    const of = (band: Band) => portion(sumOf(types, ({ type, count }) => (bandOfType(type) === band ? count : 0)));
    return { hard: of('hard'), normal: of('normal'), loose: of('loose') };
  };
  const dayTypes = byDay.flatMap((day) => dominantType(day) ?? []);
  const normalDays = dayTypes.filter((type) => bandOf(type) === 'normal').length;
  return {
    observed: stools.length,
    types,
    bands: split(bandOf),
    clinicalBands: split(clinicalBandOf),
    commonest: dominantType(stools),
    normalDays: { ...portion(normalDays, dayTypes.length), outOf: dayTypes.length },
  };
}
