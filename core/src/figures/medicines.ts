import type { DayLog } from '../diary/days';
import type { Medicine } from '../diary/records/medicine';
import { dayCount, type DayRange } from '../time/day';

export interface MedicineUse {
  medicine: Medicine;
  /** As it was in the range: a daily course's own, or what was logged with the doses. */
  dose: string;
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
      const taken = dosed.map(({ doses }) => doses.filter(({ medicineId }) => medicineId === medicine.id));
      const course = courseWithin(medicine, range);
      const amounts = [...new Set(taken.flat().flatMap(({ amount }) => amount || []))];
      return {
        medicine,
        dose: course ? medicine.dose : amounts.join(', '),
        doses: taken.flat().length,
        days: course ? dayCount(course) : taken.filter((doses) => doses.length).length,
        course,
      };
    })
    .filter(({ days }) => days > 0)
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
}
