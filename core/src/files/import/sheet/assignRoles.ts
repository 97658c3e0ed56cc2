// A column's name is only a start: its cells, its neighbours and the user have their say too.
import { isLabel, MEALS, partOfDayIn } from '../cells/clock';
import { parseBristol, parseMealSize, parseNumber, parseSleep, parseYesNo } from '../cells/values';
import type { Context } from '../context';
import { symptomNamed } from '../formats/symptoms';
import { columnName } from '../messages';
import type { ColumnUse, ColumnUses } from '../questions';
import { besides, is, mentions } from '../words/match';
import { mostly, withRole, type Column } from './columns';
import { bareName, kindIn, kindNamed, type Role } from './roles';
import { ratingOf } from './scales';

type ReadFood = Context['readFood'];

const CELLS_TRIED = 20;
const UNIT = /[([_](m?g|[µμu]g|mcg|k?cal|kj|iu|ml|%)([)\]]|$)/i;

/** These mean something only beside one of the others. */
const DESCRIBES: Partial<Record<Role['is'], Role['is'][]>> = {
  severity: ['symptoms', 'kind'],
  duration: ['symptoms', 'kind'],
  site: ['symptoms', 'kind'],
  size: ['food'],
  dose: ['medicine', 'kind'],
};

const isNumber = (cell: string) => /^[+-]?\d[\d.,]*$/.test(cell);

/** Leaving aside the cells that say "none", it is not mostly numbers and ticks. */
export function hasWords(column: Column): boolean {
  const sample = column.sample.filter((cell) => parseYesNo(cell) !== false);
  return sample.length > 0 && !mostly({ ...column, sample }, (cell) => parseYesNo(cell) || isNumber(cell));
}

export const isNutrient = ({ name }: Column): boolean => UNIT.test(name) || mentions(name, 'nutrient');

/** The share of its cells in which the catalogue finds a food. */
function shareOfFoods({ sample }: Column, readFood: ReadFood): number {
  const cells = [...new Set(sample)].slice(0, CELLS_TRIED);
  return cells.filter((cell) => readFood(cell).items.length).length / cells.length;
}

function isTicked({ name, sample }: Column, readFood: ReadFood): boolean {
  if (!sample.every((cell) => parseYesNo(cell) !== null || /^\d$/.test(cell))) return false;
  const { items, unknown, chips } = readFood(bareName(name));
  // A number counts cups under "Coffee", but under "Water" it is nothing to keep.
  return items.length > 0 && !unknown.length && (chips.length > 0 || !sample.some((cell) => Number(cell) > 1));
}

function roleByCells(column: Column, hasNutrients: boolean, readFood: ReadFood): Role | null {
  const { name, role, sample } = column;
  if (role?.is === 'kind') return sample.some((cell) => kindNamed(cell) ?? symptomNamed(cell)) ? role : null;
  if (role?.is === 'symptoms' && !hasWords(column)) return null;
  if (role && role.is !== 'food') return role;
  if (mentions(name, 'sleep') && mostly(column, parseSleep)) return { is: 'sleep' };
  if (mentions(name, 'size') && !besides(name, 'size', 'food') && sample.some(parseMealSize)) return { is: 'size' };
  if (mostly(column, kindNamed) && !sample.some((cell) => parseBristol(cell))) return { is: 'kind' };
  if (mentions(name, 'food') && sample.every((cell) => is(cell, 'foodCode', 'medicineCode')))
    return { is: 'kind', hasCodes: true };
  const isAmount = isNutrient(column) || (hasNutrients && is(name, 'foodOrNutrient'));
  if (isAmount && mostly(column, isNumber)) return { is: 'amount' };
  if (mentions(name, 'amount') && !besides(name, 'amount', 'food', 'measure')) return { is: 'amount' };
  if (isTicked(column, readFood)) return { is: 'tick' };
  if (!role || !hasWords(column) || mentions(name, 'number', 'measure')) return null;
  return { is: 'food', isOneFood: mentions(name, 'oneFood') || (hasNutrients && !mentions(name, ...MEALS)) };
}

const kindsIn = ({ role, sample }: Column) =>
  role?.is === 'kind'
    ? sample.flatMap((cell) => (isLabel(cell) ? [] : (kindIn(cell, role) ?? (symptomNamed(cell) ? 'symptom' : []))))
    : [];

const isOfGut = ({ name, role }: Column) =>
  role ? role.is === 'rating' || role.is === 'symptoms' : mentions(name, 'bristol', 'type', 'stool', 'stools');

/** Where no name says so, finds the columns that hold the foods, or else whatever each row's kind announces. */
function findSubject(columns: Column[], hasNutrients: boolean, readFood: ReadFood): void {
  const texts = columns.filter((column) => (!column.role || column.role.is === 'note') && hasWords(column));
  const items = texts.filter(({ name, role }) => !role && mentions(name, 'item'));
  const kinds = new Set(columns.flatMap(kindsIn));
  const isMixed = kinds.has('stool') || kinds.has('gas') || kinds.has('symptom');

  if (!isMixed && !withRole(columns, 'food')) {
    // Beside stools and symptoms, a note, a colour or a person's name may well read as a food.
    const tried = columns.some(isOfGut) ? items.filter(({ name }) => !is(name, 'name')) : [...items, ...texts];
    const holdsFoods = (it: Column) => shareOfFoods(it, readFood) >= (it.role ? 0.7 : hasNutrients ? 0.25 : 0.5);
    const found = tried.find(holdsFoods);
    for (const column of tried.filter((it) => it === found || (partOfDayIn(it.name) && holdsFoods(it))))
      column.role = { is: 'food', isOneFood: hasNutrients && !mentions(column.name, 'note') };
    if (found) return;
  }
  const subject = items.find(({ name }) => !is(name, 'name')) ?? withRole(texts, 'note') ?? items[0];
  if (subject && !hasNutrients && (isMixed || kinds.has('food') || kinds.has('medicine')))
    subject.role = { is: 'subject' };
}

function roleOfUse(use: ColumnUse, column: Column, hasNutrients: boolean): Role {
  if (use === 'food') return hasWords(column) ? { is: 'food', isOneFood: hasNutrients } : { is: 'tick' };
  if (use === 'kind') return { is: 'kind', hasCodes: true };
  if (use !== 'symptom') return { is: use };
  const isRated = mostly(column, (cell) => parseNumber(cell) !== null || ratingOf(cell, null) !== null);
  return isRated
    ? { is: 'rating', symptom: bareName(column.name) || columnName(column) }
    : { is: 'symptoms', isList: true };
}

export function shownUse(role: Role | null): ColumnUse | 'detail' {
  switch (role?.is) {
    case undefined:
    case 'amount':
      return 'unused';
    case 'tick':
    case 'subject':
      return 'food';
    case 'symptoms':
      return 'symptom';
    case 'rating':
      return role.symptom ? 'symptom' : 'detail';
    case 'period':
    case 'sleep':
    case 'duration':
    case 'site':
    case 'size':
    case 'dose':
    case 'deleted':
      return 'detail';
    default:
      return role?.is ?? 'unused';
  }
}

/** Settles the role of each column that is neither empty nor a date or time. */
export function assignRoles(columns: Column[], uses: ColumnUses['uses'], readFood: ReadFood): void {
  const hasNutrients = columns.some((column) => isNutrient(column) && mostly(column, isNumber));
  for (const column of columns) column.role = roleByCells(column, hasNutrients, readFood);

  // "Meal" holds labels, in whatever words, where it names no food and the sheet has more to say of each.
  const foods = columns.filter(({ role }) => role?.is === 'food');
  for (const column of foods)
    if (mentions(column.name, 'meal') && (hasNutrients || foods.length > 1) && !besides(column.name, 'meal', 'name'))
      if (!shareOfFoods(column, readFood)) column.role = { is: 'kind' };

  for (const column of columns) {
    const use = uses[column.number];
    if (use && (use === 'unused' || use !== shownUse(column.role))) column.role = roleOfUse(use, column, hasNutrients);
  }
  findSubject(
    columns.filter(({ number, role }) => !uses[number] || role?.is !== 'note'),
    hasNutrients,
    readFood,
  );

  for (const column of columns) {
    const { name, role } = column;
    if (!role && is(name, 'name') && withRole(columns, 'person') === undefined) column.role = { is: 'person' };
    if (role?.is === 'symptoms' && withRole(columns, 'severity')) role.isList = true;
    if (role && DESCRIBES[role.is]?.every((other) => !withRole(columns, other))) column.role = null;
  }
}
