import type { DayLog } from '../diary/days';
import type { Medicine } from '../diary/records/medicine';
import type { DiarySlice } from '../diary/slice';
import { dueDays, missesOf, treatmentIdOf } from '../diary/treatments';
import { dietCourses } from '../evidence/foodTests/programme/diet';
import { dayCount, overlapOf, type Day, type DayRange } from '../time/day';

/** One medicine at one dose, either as a scheduled course or logged one by one. */
export interface MedicineUse {
  medicine: Medicine;
  /** The same for all of a medicine's courses, whatever their doses. */
  treatmentId: string;
  /** As it was at the time: a daily course's own, or what was logged. */
  dose: string;
  /** Doses logged. */
  doses: number;
  /** Days with such a dose or, for a scheduled medicine, the days of `course`. */
  days: number;
  /** The part of the range in which it was taken on a schedule. */
  course: DayRange | null;
  /** For a course that is not daily: the days of the range on which a dose was due. */
  due: Day[];
  missed: Day[];
}

function scheduledUse(medicine: Medicine, slice: DiarySlice) {
  const { range } = slice;
  const { startDay, stopDay, dose } = medicine;
  if (!startDay) return [];
  const course = overlapOf(range, { from: startDay, to: stopDay ?? range.to });
  if (course.from > course.to) return [];
  const due = medicine.everyDays > 1 ? dueDays(medicine, course.from, course.to) : [];
  const missed = [...new Set(missesOf(medicine, slice).map(({ day }) => day))];
  return [{ dose, doses: 0, days: dayCount(course), course, due, missed }];
}

function loggedUses({ id }: Medicine, dosed: readonly DayLog[]) {
  const taken = dosed.flatMap(({ day, doses }) =>
    doses.flatMap(({ medicineId, amount }) => (medicineId === id ? { day, amount } : [])),
  );
  return [...new Set(taken.map(({ amount }) => amount))].map((dose) => {
    const days = taken.filter(({ amount }) => amount === dose).map(({ day }) => day);
    return { dose, doses: days.length, days: new Set(days).size, course: null, due: [], missed: [] };
  });
}

/** The medicines taken in a range, by name. */
export function medicineUse(slice: DiarySlice, logs: readonly DayLog[]): MedicineUse[] {
  const dosed = logs.filter(({ doses }) => doses.length);
  return [...slice.medicines, ...dietCourses(slice)]
    .flatMap((medicine) =>
      [...scheduledUse(medicine, slice), ...loggedUses(medicine, dosed)].map((use) => ({
        medicine,
        treatmentId: treatmentIdOf(medicine),
        ...use,
      })),
    )
    .sort((a, b) => a.medicine.name.localeCompare(b.medicine.name));
}
