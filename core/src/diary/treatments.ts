// A treatment is its courses, each a record at one dose.
import { addDays, dayNumber, type Day } from '../time/day';
import type { Medicine, MissedDose } from './records/medicine';
import type { Profile } from './slice';

export interface Treatment {
  /** That of its first course. */
  id: string;
  name: string;
  /** In order. One that is taken as needed has no dates, and comes last. */
  courses: [Medicine, ...Medicine[]];
}

export const treatmentIdOf = ({ id, follows }: Medicine): string => follows ?? id;

/** By name, without those that were deleted. */
export function treatmentsOf(medicines: readonly Medicine[]): Treatment[] {
  const treatments = new Map<string, Treatment>();
  const byStart = (a: Medicine, b: Medicine) => (a.startDay ?? 'z').localeCompare(b.startDay ?? 'z');
  for (const course of medicines.filter(({ archived }) => !archived).sort(byStart)) {
    const id = treatmentIdOf(course);
    const known = treatments.get(id);
    if (known) known.courses.push(course);
    else treatments.set(id, { id, name: course.name, courses: [course] });
  }
  return [...treatments.values()].sort((a, b) => a.name.localeCompare(b.name));
}

export const runsOn = ({ startDay, stopDay }: Medicine, day: Day): boolean =>
  startDay !== null && startDay <= day && day <= (stopDay ?? day);

/** The one that runs, or else the next, or else the last. */
export const currentCourse = ({ courses }: Treatment, today: Day): Medicine =>
  courses.find(({ stopDay }) => (stopDay ?? today) >= today) ?? courses.at(-1) ?? courses[0];

/** The first day from `day` on which a dose of this course is due. */
export function nextDueDay({ startDay, stopDay, dueFrom, everyDays }: Medicine, day: Day): Day | null {
  if (!startDay) return null;
  const anchor = dueFrom ?? startDay;
  const waited = Math.max(0, dayNumber(day < startDay ? startDay : day) - dayNumber(anchor));
  const due = addDays(anchor, Math.ceil(waited / everyDays) * everyDays);
  return due <= (stopDay ?? due) ? due : null;
}

export function dueDays(course: Medicine, from: Day, to: Day): Day[] {
  const days: Day[] = [];
  for (let due = nextDueDay(course, from); due && due <= to; due = nextDueDay(course, addDays(due, 1))) days.push(due);
  return days;
}

/** The course of each treatment that is due on a day. */
export const dueOn = (medicines: readonly Medicine[], day: Day): Medicine[] =>
  treatmentsOf(medicines).flatMap(({ courses }) => courses.filter((course) => nextDueDay(course, day) === day));

/** The records that mark a course's days as missed. Two devices may each have made one. */
export const missesOf = (
  course: Medicine,
  { missedDoses, twins }: { missedDoses: readonly MissedDose[]; twins: Profile['twins'] },
): MissedDose[] =>
  missedDoses.filter(
    ({ medicineId, day }) =>
      (twins[medicineId] ?? medicineId) === treatmentIdOf(course) && nextDueDay(course, day) === day,
  );

/** The coming due days of which the user wants a reminder. */
export const daysToRemind = (medicines: readonly Medicine[], today: Day): Day[] =>
  [
    ...new Set(
      medicines
        .filter(({ remind, everyDays }) => remind && everyDays > 1)
        .flatMap((course) => dueDays(course, today, addDays(today, 400))),
    ),
  ].sort();
