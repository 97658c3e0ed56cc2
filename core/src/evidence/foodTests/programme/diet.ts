import { medicineSchema, type Medicine } from '../../../diary/records/medicine';
import type { DiarySlice } from '../../../diary/slice';
import { earliest, endOf, lastPlannedDay } from './course';
import { programmeTitle } from './messages';

/** The weeks on the diet, challenges included, as courses for Trends and the report. They are never stored. */
export const dietCourses = (slice: DiarySlice): Medicine[] =>
  slice.programmes.map((programme) => {
    const { id, startDay, endedDay } = programme;
    const end = endOf(programme, slice);
    const stopDay = endedDay ?? (end > slice.range.to ? null : earliest(end, lastPlannedDay(programme, slice)));
    return medicineSchema.parse({ type: 'medicine', id, name: programmeTitle(), form: 'diet', startDay, stopDay });
  });
