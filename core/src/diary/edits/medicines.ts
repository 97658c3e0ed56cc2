import { addDays, type Day } from '../../time/day';
import type { Medicine } from '../records/medicine';
import type { Writer } from '../store/writer';
import { isSameMedicine } from '../twins';
import { amend } from './amend';

export const DOSE_LIMIT = 40;

export type MedicineProblem = 'noName' | 'duplicate' | 'stopsBeforeStart';

/** A medicine may be listed twice for a second course or another dose. */
export function medicineProblem(medicine: Medicine, all: readonly Medicine[]): MedicineProblem | null {
  const { id, name, startDay, stopDay } = medicine;
  if (!name.trim()) return 'noName';
  if (startDay && stopDay && stopDay < startDay) return 'stopsBeforeStart';
  return all.some((other) => other.id !== id && isSameMedicine(other, medicine)) ? 'duplicate' : null;
}

/** Whether an edit changes how a daily medicine is taken, and so needs the day from which it holds. */
export const needsDate = (seen: Medicine, edited: Medicine): boolean =>
  seen.startDay !== null && (edited.startDay === null || edited.dose.trim() !== seen.dose);

/** The course as it ends before `from`, and the one that begins then. From its first day, a change is a correction. */
export function coursesAfter(seen: Medicine, edited: Medicine, from: Day): [Medicine, Medicine?] {
  const startDay = edited.startDay ?? seen.startDay;
  if (!needsDate(seen, edited) || !startDay || from <= startDay) return [edited];
  const follows = seen.follows ?? seen.id;
  const lastDay = addDays(from, -1);
  return [
    { ...seen, name: edited.name, startDay, stopDay: seen.stopDay && seen.stopDay < from ? seen.stopDay : lastDay },
    // Two devices that record the same change make one course of it.
    { ...edited, id: `${follows}:${from}`, follows, startDay: edited.startDay && from },
  ];
}

/** A new name is that of every course of the medicine. */
export async function saveMedicine(writer: Writer, seen: Medicine, edited: Medicine, from: Day): Promise<void> {
  const [course, next] = coursesAfter(seen, edited, from);
  const isRelated = ({ id, follows }: Medicine) => id !== seen.id && (follows ?? id) === (seen.follows ?? seen.id);
  for (const other of (await writer.profile()).medicines.filter(isRelated))
    await amend(writer, { ...other, name: seen.name }, { ...other, name: edited.name });
  await amend(writer, seen, course);
  if (next) await writer.put([next]);
}

export type Regimen = 'asNeeded' | 'daily' | 'stopped';

export const regimenOf = ({ startDay, stopDay }: Medicine, today: Day): Regimen =>
  !startDay ? 'asNeeded' : stopDay && stopDay < today ? 'stopped' : 'daily';

/** Logged doses keep its name. A daily course goes: one that was taken gets a stop date instead. */
export const deleted = (medicine: Medicine): Medicine => ({
  ...medicine,
  archived: true,
  startDay: null,
  stopDay: null,
});
