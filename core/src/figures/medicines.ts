import type { DayLog } from '../diary/days';
import type { Medicine } from '../diary/records/medicine';
import { dayCount, type DayRange } from '../time/day';

/** One medicine at one dose, either as a daily course or logged one by one. */
export interface MedicineUse {
  medicine: Medicine;
  /** The same for all of a medicine's courses, whatever their doses. */
  treatmentId: string;
  /** As it was at the time: a daily course's own, or what was logged. */
  dose: string;
  /** Doses logged. */
  doses: number;
  /** Days with such a dose or, for a daily medicine, the days of `course`. */
  days: number;
  /** The part of the range in which it was taken daily. */
  course: DayRange | null;
}

function dailyUse(medicine: Medicine, range: DayRange) {
  const { startDay, stopDay, dose } = medicine;
  if (!startDay) return [];
  const course = {
    from: startDay > range.from ? startDay : range.from,
    to: stopDay && stopDay < range.to ? stopDay : range.to,
  };
  return course.from <= course.to ? [{ dose, doses: 0, days: dayCount(course), course }] : [];
}

function loggedUses({ id }: Medicine, dosed: readonly DayLog[]) {
  const taken = dosed.flatMap(({ day, doses }) =>
    doses.flatMap(({ medicineId, amount }) => (medicineId === id ? { day, amount } : [])),
  );
  return [...new Set(taken.map(({ amount }) => amount))].map((dose) => {
    const days = taken.filter(({ amount }) => amount === dose).map(({ day }) => day);
    return { dose, doses: days.length, days: new Set(days).size, course: null };
  });
}

/** The medicines taken in a range, by name. */
export function medicineUse(medicines: readonly Medicine[], logs: readonly DayLog[], range: DayRange): MedicineUse[] {
  const dosed = logs.filter(({ doses }) => doses.length);
  return medicines
    .flatMap((medicine) =>
      [...dailyUse(medicine, range), ...loggedUses(medicine, dosed)].map((use) => ({
        medicine,
        treatmentId: medicine.follows ?? medicine.id,
        ...use,
      })),
    )
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
}
