import type { Medicine } from '../../diary/records/medicine';
import { treatmentsOf, type Treatment } from '../../diary/treatments';
import { addDays, dayNumber, type Day } from '../../time/day';

/** Changes closer together than this cannot be judged one by one, as those of a taper. */
const LEAST_DAYS_APART = 14;

/** A start, stop or change of dose. */
export interface Step {
  treatmentId: string;
  name: string;
  form: Medicine['form'];
  kind: 'start' | 'change' | 'stop';
  /** The first day on which it holds. */
  day: Day;
  /** From that day. */
  dose: string;
  /** Further changes of dose followed within days, and count as part of it. */
  hasLaterDoses: boolean;
  /** The days of the same treatment's steps before and after it. */
  previousDay: Day | null;
  nextDay: Day | null;
}

const daysBetween = (a: Day, b: Day) => dayNumber(b) - dayNumber(a);

function stepsOfOne({ id, name, courses }: Treatment): Step[] {
  const found: (Pick<Step, 'kind' | 'day' | 'dose' | 'hasLaterDoses'> & { latest: Day })[] = [];
  const scheduled = courses.flatMap(({ startDay, ...course }) => (startDay ? { ...course, startDay } : []));
  scheduled.forEach(({ startDay: day, stopDay, dose, everyDays }, place) => {
    const [before, next, last] = [scheduled[place - 1], scheduled[place + 1], found.at(-1)];
    const step = { day, dose, hasLaterDoses: false, latest: day };
    if (!before || !last || last.kind === 'stop') found.push({ ...step, kind: 'start' });
    else if (before.dose === dose && before.everyDays === everyDays) {
      // Only its next date was moved.
    } else if (daysBetween(last.latest, day) < LEAST_DAYS_APART)
      Object.assign(last, { hasLaterDoses: true, latest: day });
    else found.push({ ...step, kind: 'change' });
    if (stopDay && !(next && daysBetween(stopDay, next.startDay) <= 1))
      found.push({ ...step, kind: 'stop', day: addDays(stopDay, 1), dose: '' });
  });
  return found.map(({ kind, day, dose, hasLaterDoses }, place) => ({
    treatmentId: id,
    name,
    form: courses[0].form,
    kind,
    day,
    dose,
    hasLaterDoses,
    previousDay: found[place - 1]?.day ?? null,
    nextDay: found[place + 1]?.day ?? null,
  }));
}

/** Those that have happened, the latest first. */
export const stepsOf = (medicines: readonly Medicine[], today: Day): Step[] =>
  treatmentsOf(medicines)
    .flatMap(stepsOfOne)
    .filter(({ day }) => day <= today)
    .sort((a, b) => b.day.localeCompare(a.day));

/** Steps of other treatments within four weeks of this one, on either side. */
export const overlapping = (step: Step, all: readonly Step[]): Step[] =>
  all.filter(({ treatmentId, day }) => treatmentId !== step.treatmentId && Math.abs(daysBetween(step.day, day)) < 28);
