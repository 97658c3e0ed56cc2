import { observedGasIntensity } from '../diary/bristol';
import { countsForRates, dayLogs, isConfirmedEmpty, isLogged, passings, type DayLog } from '../diary/days';
import { BLOOD_GRADES, type BloodGrade } from '../diary/records/event';
import type { DiarySlice } from '../diary/slice';
import { dayCount, type DayRange } from '../time/day';
import { bristolFigures, type BristolFigures } from './bristolFigures';
import { detailsIn, STOOL_DETAILS, type Detail, type StoolDetail } from './details';
import {
  findingOf,
  meanOf,
  ratio,
  scaleFindingOf,
  sumOf,
  type Finding,
  type ScaleFinding,
  type Status,
} from './finding';
import { longestGap, type Gap } from './gap';
import { medicineUse, type MedicineUse } from './medicines';

/** The figures for a range of days. A null is "not logged", never 0. */
export interface Summary {
  range: DayRange;
  days: {
    inRange: number;
    /** With any event, food or check-in. */
    logged: number;
    /** With an event or a confirmed none: what every rate a day is divided by. */
    forRates: number;
    confirmedEmpty: number;
  };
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
  bristol: BristolFigures;
  /** Episodes, out of `days.forRates`. */
  gas: Finding & {
    perDay: number | null;
    meanIntensity: number | null;
    /** Observed intensities 1 to 3, at indexes 0 to 2. */
    byIntensity: number[];
  };
  /** From 0 to 4, over the events that give a level. */
  stress: { status: Exclude<Status, 'none'>; mean: number | null; given: number; byLevel: number[] };
  /** Stools with each detail, out of all stools. Blood passed alone is counted on both sides. */
  details: Record<StoolDetail, Finding>;
  bloodGrades: Record<BloodGrade, number>;
  /** Days with pain, ticked on an event or above 0 in the check-in, out of the days with either kind of record. */
  painDays: Finding;
  /** The check-ins' worst pain of the day, from 0 to 10. */
  painScore: ScaleFinding;
  /** From 0 to 3. */
  bloating: ScaleFinding;
  nausea: ScaleFinding;
  /** Days, out of the logged days. */
  period: Finding;
  medicines: MedicineUse[];
}

export const hadPain = ({ timed, checkIn }: DayLog): boolean =>
  Boolean(checkIn?.pain) || timed.some((record) => record.type === 'event' && record.pain);

function spread(counts: number[]): Summary['stools']['daily'] {
  const sorted = counts.sort((a, b) => a - b);
  const median = meanOf(sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1));
  return median === null ? null : { fewest: Math.min(...sorted), median, most: Math.max(...sorted) };
}

const countEach = (levels: number[], values: number[]) =>
  levels.map((level) => values.filter((value) => value === level).length);

const recordOf = <Key extends string, T>(keys: readonly Key[], valueOf: (key: Key) => T) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, T>;

/** To tell "none" from "not recorded", pass the whole diary's details: `detailsEverUsed` or `detailsIn`. */
export function summarise(slice: DiarySlice, everUsed: readonly Detail[] = []): Summary {
  const used = new Set([...everUsed, ...detailsIn(slice.checkIns)]);
  const logs = dayLogs(slice);
  const logged = logs.filter(isLogged);
  const rated = logs.filter(countsForRates);
  const stools = rated.flatMap((log) => log.stools);
  const passed = rated.flatMap(passings);
  const stress = slice.events.flatMap((event) => event.stress ?? []);
  const intensities = slice.events.flatMap((event) => observedGasIntensity(event) ?? []);
  const gas = findingOf(rated, used.has('gas'), (log) => log.gas.length);
  const askedPain = logs.filter(
    (log) => passings(log).length || log.gas.length || typeof log.checkIn?.pain === 'number',
  );
  const painDays = findingOf(askedPain, used.has('pain'), (log) => Number(hadPain(log)));

  return {
    range: slice.range,
    days: {
      inRange: dayCount(slice.range),
      logged: logged.length,
      forRates: rated.length,
      confirmedEmpty: rated.filter(isConfirmedEmpty).length,
    },
    stools: {
      count: stools.length,
      assumed: sumOf(stools, ({ assumed }) => Number(assumed)),
      untyped: sumOf(stools, ({ bristol }) => Number(bristol === null)),
      days: rated.filter((log) => log.stools.length).length,
      perDay: ratio(stools.length, rated.length),
      daily: spread(rated.map((log) => log.stools.length)),
      longestGap: longestGap(rated, slice.settings.dayStartHour),
    },
    bristol: bristolFigures(rated),
    gas: {
      ...gas,
      perDay: gas.status === 'notRecorded' ? null : gas.share,
      meanIntensity: meanOf(intensities),
      byIntensity: countEach([1, 2, 3], intensities),
    },
    stress: {
      status: stress.length ? 'seen' : used.has('stress') ? 'notLogged' : 'notRecorded',
      mean: meanOf(stress),
      given: stress.length,
      byLevel: countEach([0, 1, 2, 3, 4], stress),
    },
    details: recordOf(STOOL_DETAILS, (detail) =>
      findingOf(
        rated,
        used.has(detail),
        (log) => sumOf(passings(log), (event) => (event[detail] ? 1 : 0)),
        passed.length,
      ),
    ),
    bloodGrades: recordOf(BLOOD_GRADES, (grade) => sumOf(passed, ({ blood }) => Number(blood === grade))),
    painDays,
    painScore: scaleFindingOf(logs, used.has('painScore'), 'pain'),
    bloating: scaleFindingOf(logs, used.has('bloating'), 'bloating'),
    nausea: scaleFindingOf(logs, used.has('nausea'), 'nausea'),
    period: findingOf(logged, used.has('period'), (log) => (log.checkIn?.period ? 1 : 0)),
    medicines: medicineUse(slice.medicines, logs, slice.range),
  };
}
