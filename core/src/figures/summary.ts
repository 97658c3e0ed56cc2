import { observedGasIntensity } from '../diary/bristol';
import { countsForRates, dayLogs, isLogged, passings } from '../diary/days';
import { firstUsesIn, type FirstUses } from '../diary/details';
import { periodDays } from '../diary/periods';
import { BLOOD_GRADES, type BloodGrade } from '../diary/records/event';
import type { DiarySlice } from '../diary/slice';
import type { Day, DayRange } from '../time/day';
import { bristolFigures, normalDaysOf, type BristolFigures, type Portion } from './bristolFigures';
import { findingOf, meanOf, ratio, sumOf, type Finding, type Status } from './finding';
import { longestGap, type Gap } from './gap';
import { daysOf, knownAmong, type Days } from './knownDays';
import { medicineUse, type MedicineUse } from './medicines';
import { signsOf, type Signs } from './signs';

/** The figures for a range of days. A null is a figure that the diary cannot support, never 0. */
export interface Summary {
  range: DayRange;
  days: Days;
  stools: {
    /** Those with no observed type too. */
    count: number;
    /** A shortcut supplied the type. */
    assumed: number;
    /** A spreadsheet only counted them. */
    untyped: number;
    /** Days with any. */
    days: number;
    perDay: number | null;
    daily: { fewest: number; median: number; most: number } | null;
    longestGap: Gap | null;
  };
  /** How often blood was passed with no stool. */
  bloodAlone: number;
  bloodGrades: Record<BloodGrade, number>;
  bristol: BristolFigures & { normalDays: Portion & { outOf: number } };
  /** Episodes, out of the days with an event or a confirmed none. */
  gas: Finding & {
    perDay: number | null;
    /** Observed intensities 1 to 3, at indexes 0 to 2. */
    byIntensity: number[];
  };
  /** From 0 to 4, over the events that give a level. */
  stress: { status: Exclude<Status, 'none'>; mean: number | null; given: number; byLevel: number[] };
  signs: Signs;
  medicines: MedicineUse[];
}

function spread(counts: number[]): Summary['stools']['daily'] {
  const sorted = counts.sort((a, b) => a - b);
  const median = meanOf(sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1));
  return median === null ? null : { fewest: Math.min(...sorted), median, most: Math.max(...sorted) };
}

const countEach = (levels: number[], values: number[]) =>
  levels.map((level) => values.filter((value) => value === level).length);

/** What a later period first used was not yet recorded in this one. */
function usedBy({ events, symptoms, checkIns, range, settings }: DiarySlice, inDiary: FirstUses): FirstUses {
  const firstUses = firstUsesIn([...events, ...symptoms, ...checkIns], settings.dayStartHour, inDiary);
  return Object.fromEntries(Object.entries(firstUses).filter(([, day]) => day <= range.to));
}

/** Without the whole diary's first uses and `today`, the diary is taken to be no more than the slice's entries. */
export function summarise(slice: DiarySlice, inDiary: FirstUses = {}, today?: Day): Summary {
  const { range, events } = slice;
  const firstUses = usedBy(slice, inDiary);
  const logs = dayLogs(slice);
  const days = daysOf(logs, range, firstUses, today);
  const known = knownAmong(logs, days);
  const stools = known.flatMap((log) => log.stools);
  const grades = logs.flatMap(passings).flatMap(({ blood }) => blood ?? []);
  const stress = events.flatMap((event) => event.stress ?? []);
  const intensities = events.flatMap((event) => observedGasIntensity(event) ?? []);
  const gas = findingOf(logs, firstUses.gas, (log) => log.gas.length, countsForRates);

  return {
    range,
    days,
    stools: {
      count: stools.length,
      assumed: sumOf(stools, ({ assumed }) => Number(assumed)),
      untyped: sumOf(stools, ({ bristol }) => Number(bristol === null)),
      days: days.forRates - days.noStool,
      perDay: days.isPatchy ? null : ratio(stools.length, known.length),
      daily: days.isPatchy ? null : spread(known.map((log) => log.stools.length)),
      // Else the only gaps seen would be the shortest.
      longestGap: days.isPatchy && !days.noStool ? null : longestGap(known, slice.settings.dayStartHour),
    },
    bloodAlone: sumOf(logs, (log) => log.bloodAlone.length),
    bloodGrades: Object.fromEntries(
      BLOOD_GRADES.map((grade) => [grade, grades.filter((each) => each === grade).length]),
    ) as Summary['bloodGrades'],
    bristol: { ...bristolFigures(known), normalDays: normalDaysOf(known, days.isPatchy) },
    gas: { ...gas, perDay: days.isPatchy ? null : gas.share, byIntensity: countEach([1, 2, 3], intensities) },
    stress: {
      status: stress.length ? 'seen' : firstUses.stress ? 'notLogged' : 'notRecorded',
      mean: meanOf(stress),
      given: stress.length,
      byLevel: countEach([0, 1, 2, 3, 4], stress),
    },
    signs: signsOf(logs.filter(isLogged), firstUses, periodDays(slice.periods, range, today)),
    medicines: medicineUse(slice, logs),
  };
}
