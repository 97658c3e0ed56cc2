import type { Medicine } from '../records/medicine';
import type { Day } from '../../time/day';

export const DOSE_LIMIT = 40;

export type MedicineProblem = 'noName' | 'duplicate' | 'stopsBeforeStart';

const plain = (text: string) => text.trim().toLowerCase();

/** A daily medicine may be listed twice, for a second course or another dose. Two like chips would only confuse. */
export function medicineProblem(medicine: Medicine, all: readonly Medicine[]): MedicineProblem | null {
  const { id, name, dose, startDay, stopDay } = medicine;
  if (!plain(name)) return 'noName';
  if (startDay) return stopDay && stopDay < startDay ? 'stopsBeforeStart' : null;
  const others = all.filter((other) => other.id !== id && !other.archived && !other.startDay);
  return others.some((other) => plain(other.name) === plain(name) && plain(other.dose) === plain(dose))
    ? 'duplicate'
    : null;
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
