import type { DayLog } from '../diary/days';
import type { Medicine } from '../diary/records/medicine';
import { dayCount, type DayRange } from '../time/day';

export interface MedicineUse {
  medicine: Medicine;
  /** Doses logged one by one. */
  doses: number;
  /** Days with such a dose or, for a daily medicine, the days of `course`. */
  days: number;
  /** The part of the range in which it was taken daily. */
  course: DayRange | null;
}

/** The days of a range on which a daily medicine was taken, the stop day included. */
function courseWithin({ startDay, stopDay }: Medicine, range: DayRange): DayRange | null {
  if (!startDay) return null;
  const from = startDay > range.from ? startDay : range.from;
  const to = stopDay && stopDay < range.to ? stopDay : range.to;
  return from <= to ? { from, to } : null;
}

/** The medicines taken in a range, by name. */
export function medicineUse(medicines: readonly Medicine[], logs: readonly DayLog[], range: DayRange): MedicineUse[] {
  const dosed = logs.filter(({ doses }) => doses.length);
  return medicines
    .map((medicine) => {
      const counts = dosed.map(({ doses }) => doses.filter(({ medicineId }) => medicineId === medicine.id).length);
      const course = courseWithin(medicine, range);
      const doses = counts.reduce((sum, count) => sum + count, 0);
      return { medicine, doses, days: course ? dayCount(course) : counts.filter(Boolean).length, course };
    })
    .filter(({ days }) => days > 0)
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
}
