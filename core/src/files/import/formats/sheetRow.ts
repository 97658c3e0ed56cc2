import type { Clock } from '../cells/clock';
import { isBlank, parseNumber, parseYesNo } from '../cells/values';
import type { EventFields } from '../collector';
import { notes } from '../messages';
import { plain, type Row } from '../table';
import type { Column } from './columns';
import { kindNamed, ratingOf, type Role, type Scale } from './roles';
import { gradeOf, splitList, stressOf, symptomNamed, withDetail, type Detail, type Rating } from './symptoms';

/** Commas between foods, but not in "1,5 l" or inside brackets. */
const BETWEEN_FOODS = /[|;\n]|,(?!\d)(?![^(]*\))/;

/** How people describe blood that they saw. */
const BLOOD_SEEN = /\b(streak|spot|speck|smear|trace|drop|clot|red\b|paper|wip|small|tiny)/;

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

/** Words that say yes, and more that only the note can keep. */
function describes(cell: string, detail: Detail): boolean {
  const text = plain(cell);
  if (/^yes\b/.test(text)) return true;
  return detail === 'blood' && BLOOD_SEEN.test(text) && !/\b(no|not|none|maybe)\b|\?/.test(text);
}

/** False where the cell has found no place. */
function addRating(content: RowContent, cell: string, { role, scale }: UsedColumn, isStool: boolean): boolean {
  const rating = ratingOf(cell, scale);
  if (role.is !== 'rating') return false;
  const { symptom, detail } = role;
  if (rating === null) {
    if (detail && describes(cell, detail)) Object.assign(content.details, withDetail(detail));
    return false;
  }
  const share = rating === 'yes' ? null : rating;
  const lowest = scale ? scale.low / scale.high : 0;
  // On a scale from 1, the lowest mark may well mean none.
  const isPresent = share === null || share > lowest;
  if (detail && isPresent) Object.assign(content.details, withDetail(detail));

  if (symptom === 'gas') {
    if (rating) content.gas = { kind: 'gas', gasIntensity: share && gradeOf(share) };
  } else if (symptom === 'stress' && share !== null) {
    // The diary's levels start at none, so a scale from 1 is moved down.
    const level = parseNumber(cell) === null ? share : Math.max(0, share - lowest) / (1 - lowest);
    if (isStool) content.details.stress = stressOf(level);
    else content.ratings.push({ name: symptom, share: level });
  }
  // A plain "no" under Pain is about that stool, not the whole day.
  else if (symptom && share !== null && (parseYesNo(cell) === null || scale || !detail))
    content.ratings.push({ name: symptom, share });
  else return !isPresent || (detail !== undefined && isStool);
  return true;
}

/** What a row says that it is, where the sheet has a column for that. */
export const kindOf = (row: Row, columns: UsedColumn[]) =>
  kindNamed(cellOf(row, columns.find(({ role }) => role.is === 'kind') ?? null));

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
  // With no column of its own, the food or medicine of a row of that kind is in the first column of text.
  const kind = isStool ? undefined : kindOf(row, columns);
  const withRole = (is: string) => columns.find(({ role }) => role.is === is);
  const naming = (kind === 'food' || kind === 'medicine') && !withRole(kind) && withRole('note');

  for (const column of columns) {
    const { name } = column;
    const role: Role =
      column !== naming ? column.role : kind === 'food' ? { is: 'food', mealtime: null } : { is: 'medicine' };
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
    else if (role.is === 'tick') content.meals.push({ foods: [name], mealtime: null });
    else if (role.is === 'food') content.meals.push({ foods: splitList(cell, BETWEEN_FOODS), mealtime: role.mealtime });
    else if (role.is === 'medicine' && !answer) content.medicines.push(...splitList(cell, BETWEEN_FOODS));
    else if (role.is === 'period' && answer) content.period = true;
    else remark();
  }
  return content;
}
