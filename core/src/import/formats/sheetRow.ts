import type { Clock } from '../cells/clock';
import { isBlank, parseYesNo } from '../cells/values';
import type { EventFields } from '../collector';
import { notes } from '../messages';
import type { Row } from '../table';
import type { Column } from './columns';
import { ratingOf, type Role, type Scale } from './roles';
import { gradeOf, splitList, stressOf, symptomNamed, withDetail, type Rating } from './symptoms';

/** Commas between foods, but not in "1,5 l" or inside brackets. */
const BETWEEN_FOODS = /[|;\n]|,(?!\d)(?![^(]*\))/;

export interface UsedColumn extends Column {
  role: Role;
  scale: Scale | null;
}

/** What a spreadsheet's row says beside its time and its type. */
export interface RowContent {
  details: Partial<EventFields>;
  gas: EventFields | null;
  meals: { foods: string[]; mealtime: Clock | null }[];
  medicines: string[];
  period: boolean;
  /** Of the day. */
  ratings: Rating[];
  /** Notes, and the cells that fit nowhere else. */
  remarks: string[];
}

export function cellOf(row: Row, column: Column | null): string {
  const cell = (column && row.cells[column.index]) ?? '';
  return isBlank(cell) ? '' : cell;
}

/** False where the cell has found no place. */
function addRating(content: RowContent, cell: string, { role, scale }: UsedColumn, isStool: boolean): boolean {
  const rating = ratingOf(cell, scale);
  if (rating === null || role.is !== 'rating') return false;
  const { symptom, detail } = role;
  const share = rating === 'yes' ? null : rating;
  // On a scale from 1, the lowest mark may well mean none.
  const isPresent = share === null || share > (scale ? scale.low / scale.high : 0);
  if (detail && isPresent) Object.assign(content.details, withDetail(detail));

  if (symptom === 'gas') {
    if (rating) content.gas = { kind: 'gas', gasIntensity: share && gradeOf(share) };
  } else if (symptom === 'stress' && share !== null && isStool) content.details.stress = stressOf(share);
  // A plain "no" under Pain is about that stool, not the whole day.
  else if (symptom && share !== null && (share > 0 || scale || !detail)) content.ratings.push({ name: symptom, share });
  else return !isPresent || (detail !== undefined && isStool);
  return true;
}

export function contentOf(row: Row, columns: UsedColumn[], isStool: boolean): RowContent {
  const content: RowContent = {
    details: {},
    gas: null,
    meals: [],
    medicines: [],
    period: false,
    ratings: [],
    remarks: [],
  };
  for (const column of columns) {
    const { role, name } = column;
    const cell = cellOf(row, column);
    if (!cell) continue;
    const answer = parseYesNo(cell);
    const remark = () => content.remarks.push(notes.labelled(name, cell));

    if (role.is === 'note') content.remarks.push(cell);
    else if (role.is === 'rating') {
      if (!addRating(content, cell, column, isStool)) remark();
    } else if (role.is === 'kind') {
      if (!isStool && symptomNamed(cell) === 'gas') content.gas ??= { kind: 'gas' };
    } else if (answer === false) continue;
    else if (role.is === 'food') content.meals.push({ foods: splitList(cell, BETWEEN_FOODS), mealtime: role.mealtime });
    else if (role.is === 'medicine' && !answer) content.medicines.push(...splitList(cell, BETWEEN_FOODS));
    else if (role.is === 'period' && answer) content.period = true;
    else remark();
  }
  return content;
}
