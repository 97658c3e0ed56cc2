// The figures that clinics ask for, week by week. They are never scored or given a label.
import { areMostKnown, dayLogs, passings, type DayLog } from '../diary/days';
import type { FirstUses } from '../diary/details';
import type { Settings } from '../diary/records/settings';
import { narrow, type DiarySlice } from '../diary/slice';
import { ratio, sumOf, type Finding } from '../figures/finding';
import { medicineUse } from '../figures/medicines';
import { summarise } from '../figures/summary';
import { addDays, dayCount, daysIn, lastDays, type Day, type DayRange } from '../time/day';
import { isLaxative } from './laxatives';

export type Clinic = 'colitis' | 'crohns' | 'constipation';

export const clinicsOf = ({ diagnoses, troubles }: Settings): Clinic[] =>
  (['colitis', 'crohns', 'constipation'] as const).filter((id) => [...diagnoses, ...troubles].includes(id));

/** As many as fit across a page. */
export const MOST_WEEKS = 13;

/** A week with fewer known days has no mean, as in trials. */
export const FEWEST_DAYS = 4;

/** Null where the diary cannot give the figure. */
export type Figures = ReturnType<typeof figuresOf>;

export interface Weeks {
  weeks: { to: Day; figures: Figures }[];
  /** The names of the medicines that were taken in them. */
  laxatives: string[];
  otherMedicines: string[];
}

/** The whole weeks that end a range, and the day before them, whose laxatives count. */
export const weeksRange = (range: DayRange): DayRange =>
  lastDays(7 * Math.min(MOST_WEEKS, Math.floor(dayCount(range) / 7)) + 1, range.to);

const isTracked = ({ status }: Finding) => status === 'seen' || status === 'none';

function figuresOf(slice: DiarySlice, firstUses: FirstUses, today: Day, laxativeDays: Set<Day>) {
  const [{ days, stools, bristol, signs }, logs] = [summarise(slice, firstUses, today), dayLogs(slice)];
  const perDay = days.forRates >= FEWEST_DAYS ? stools.perDay : null;
  const usual = slice.settings.usualStoolsADay;
  const isTyped = areMostKnown(bristol.observed, stools.count) && bristol.observed >= stools.count / 2;
  const hadMuchBlood = (log: DayLog) => passings(log).some(({ blood }) => blood === 'obvious' || blood === 'alone');
  const isOnlyUngraded =
    signs.blood.count > 0 && logs.flatMap(passings).every(({ blood }) => !blood || blood === 'ungraded');

  const unaided = logs.filter(({ day }) => !laxativeDays.has(day) && !laxativeDays.has(addDays(day, -1)));
  const complete = (among: DayLog[]) =>
    sumOf(among, (log) => log.stools.filter(({ incomplete }) => !incomplete).length);
  // Before the first tick of "not fully emptied", a stool without one says nothing.
  const knowsEmptying =
    days.forRates > 0 && logs.every((log) => !log.stools.length || log.day >= (firstUses.incomplete ?? 'z'));
  return {
    knownDays: days.forRates,
    perDay,
    aboveUsual: perDay === null || usual === null ? null : perDay - usual,
    bloodDays: isTracked(signs.blood) ? signs.blood.days : null,
    bloodShare: isTracked(signs.blood) && !signs.blood.since ? signs.blood.share : null,
    muchBloodDays: isTracked(signs.blood) && !isOnlyUngraded ? logs.filter(hadMuchBlood).length : null,
    liquidPerDay: perDay !== null && isTyped ? ratio(bristol.clinical['6–7'].count, days.forRates) : null,
    painDays: isTracked(signs.pain) ? signs.pain.days : null,
    meanPain: signs.painScore.outOf >= FEWEST_DAYS ? signs.painScore.mean : null,
    stools: days.forRates ? stools.count : null,
    spontaneous: days.forRates ? sumOf(unaided, (log) => log.stools.length) : null,
    complete: knowsEmptying ? complete(logs) : null,
    completeSpontaneous: knowsEmptying ? complete(unaided) : null,
    laxativeDays: daysIn(slice.range).filter((day) => laxativeDays.has(day)).length,
  };
}

/** Takes a slice of `weeksRange`. */
export function weeksOf(slice: DiarySlice, firstUses: FirstUses, today: Day): Weeks {
  const logs = dayLogs(slice);
  const uses = medicineUse(slice, logs).filter(({ medicine }) => medicine.form === 'medicine');
  const aids = uses.filter(({ medicine }) => isLaxative(medicine.name));
  const laxativeDays = new Set(
    aids.flatMap(({ medicine, course, due, missed }) =>
      course
        ? (medicine.everyDays > 1 ? due : daysIn(course)).filter((day) => !missed.includes(day))
        : logs.filter(({ doses }) => doses.some(({ medicineId }) => medicineId === medicine.id)).map(({ day }) => day),
    ),
  );
  const names = [...new Set(uses.map(({ medicine }) => medicine.name))];
  return {
    weeks: daysIn(slice.range)
      .filter((_, index) => index > 0 && index % 7 === 0)
      .map((to) => ({ to, figures: figuresOf(narrow(slice, lastDays(7, to)), firstUses, today, laxativeDays) })),
    laxatives: names.filter(isLaxative),
    otherMedicines: names.filter((name) => !isLaxative(name)),
  };
}
