import { addDays, dayNumber, type Day } from '../../time/day';
import type { Medicine } from '../records/medicine';
import type { Writer } from '../store/writer';
import { nextDueDay, treatmentIdOf } from '../treatments';
import { isSameMedicine } from '../twins';
import { amend } from './amend';
import type { Undo } from './ticks';

export const DOSE_LIMIT = 40;

export type MedicineProblem = 'noName' | 'duplicate' | 'stopsBeforeStart';

/** A medicine may be listed twice for a second course or another dose. */
export function medicineProblem(medicine: Medicine, all: readonly Medicine[]): MedicineProblem | null {
  const { id, name, startDay, stopDay } = medicine;
  if (!name.trim()) return 'noName';
  if (startDay && stopDay && stopDay < startDay) return 'stopsBeforeStart';
  return all.some((other) => other.id !== id && isSameMedicine(other, medicine)) ? 'duplicate' : null;
}

/** Whether an edit changes how a scheduled medicine is taken, and so needs the day from which it holds. */
export const needsDate = (seen: Medicine, edited: Medicine): boolean =>
  seen.startDay !== null &&
  (edited.startDay === null ||
    edited.dose.trim() !== seen.dose ||
    edited.everyDays !== seen.everyDays ||
    edited.dueFrom !== seen.dueFrom);

/** The course as it ends before `from`, and the one that begins then. From its first day, a change is a correction. */
export function coursesAfter(seen: Medicine, edited: Medicine, from: Day): [Medicine, Medicine?] {
  const startDay = edited.startDay ?? seen.startDay;
  if (!needsDate(seen, edited) || !startDay || from <= startDay) return [edited];
  const follows = treatmentIdOf(seen);
  // A new dose keeps the rhythm of the old.
  const dueFrom = edited.everyDays > 1 ? nextDueDay(edited, from) : null;
  const lastDay = addDays(from, -1);
  return [
    { ...seen, name: edited.name, startDay, stopDay: seen.stopDay && seen.stopDay < from ? seen.stopDay : lastDay },
    // Two devices that record the same change make one course of it.
    { ...edited, id: `${follows}:${from}`, follows, startDay: edited.startDay && from, dueFrom },
  ];
}

const coursesWith = async (writer: Writer, course: Medicine) =>
  (await writer.profile()).medicines.filter((other) => treatmentIdOf(other) === treatmentIdOf(course));

/** A new name is that of every course. Steps that are still to come follow a step that is made longer or shorter. */
export async function saveMedicine(writer: Writer, seen: Medicine, edited: Medicine, from: Day, today: Day) {
  const [course, next] = coursesAfter(seen, edited, from);
  const moved = seen.stopDay && edited.stopDay ? dayNumber(edited.stopDay) - dayNumber(seen.stopDay) : 0;
  const later = (day: Day | null) => day && addDays(day, moved);
  for (const other of (await coursesWith(writer, seen)).filter(({ id }) => id !== seen.id)) {
    const isToCome = seen.stopDay && seen.stopDay >= today && other.startDay && other.startDay > seen.stopDay;
    const dates = isToCome && { startDay: later(other.startDay), stopDay: later(other.stopDay) };
    await amend(writer, { ...other, name: seen.name }, { ...other, ...dates, name: edited.name });
  }
  await amend(writer, seen, course);
  if (next) await writer.put([next]);
}

async function amendCourses(writer: Writer, course: Medicine, edit: (each: Medicine) => Medicine): Promise<Undo> {
  const courses = await coursesWith(writer, course);
  for (const each of courses) await amend(writer, each, edit(each));
  return async (later) => {
    for (const each of courses) await amend(later, edit(each), each);
  };
}

/** Logged doses keep its name. A scheduled course goes: one that was taken gets a stop date instead. */
const deleted = (medicine: Medicine): Medicine => ({ ...medicine, archived: true, startDay: null, stopDay: null });

export const deleteTreatment = (writer: Writer, course: Medicine): Promise<Undo> =>
  amendCourses(writer, course, deleted);

/** Steps that would have begun later go. */
export const stopTreatment = (writer: Writer, course: Medicine, lastDay: Day): Promise<Undo> =>
  amendCourses(writer, course, (each) => {
    if (!each.startDay || (each.stopDay && each.stopDay <= lastDay)) return each;
    return each.startDay > lastDay ? deleted(each) : { ...each, stopDay: lastDay };
  });

export type Regimen = 'asNeeded' | 'scheduled' | 'stopped';

export const regimenOf = ({ startDay, stopDay }: Medicine, today: Day): Regimen =>
  !startDay ? 'asNeeded' : stopDay && stopDay < today ? 'stopped' : 'scheduled';
