import type { CheckIn } from '../../../diary/records/checkIn';
import type { Meal } from '../../../diary/records/meal';
import {
  parseDuration,
  parseMealSize,
  parseNumber,
  parseSite,
  parseSleep,
  parseYesNo,
  SEVERITIES,
  splitList,
} from '../cells/values';
import type { EventFields } from '../collector';
import { unescapeXml } from '../files/xml';
import { detailNamed, symptomNamed, withDetail, type Detail, type Rating } from '../formats/symptoms';
import { stressOf } from '../levels';
import { notes, type WordReading } from '../messages';
import type { Row } from '../table';
import { anyOf, besides, is, mentions, remembering, startsWith } from '../words/match';
import { cellOf, withRole, type Column } from './columns';
import { kindIn, type Kind, type Role } from './roles';
import { ratingOf, type Scale } from './scales';

/** Commas between the items of a list, but not in "1,5 l" or inside brackets. */
export const BETWEEN_ITEMS = /[|;\n]|,(?!\d)(?![^(]{0,200}\))/;

const AND = new RegExp(` (?:${anyOf('and')}|[&+]) `, 'i');

/** A longer phrase, such as "less bloated than last week", is a note. */
const MOST_WORDS = 3;

export interface UsedColumn extends Column {
  role: Role;
  scale: Scale | null;
  /** How its cells that are words were read, for the preview. */
  words: Map<string, WordReading>;
}

/** What a spreadsheet's row says beside its time and its type. */
export interface RowContent {
  details: Partial<EventFields>;
  foods: UsedColumn[];
  size: Meal['size'];
  medicines: string[];
  dose: string;
  day: Partial<CheckIn>;
  /** Each with its column, which may have a time of its own. */
  ratings: (Rating & { column?: Column })[];
  /** Notes, and the cells that fit nowhere else. */
  remarks: string[];
}

const MOST_WORDS_SHOWN = 100;

function readAs({ words }: UsedColumn, cell: string, reading: WordReading): WordReading {
  if (words.size < MOST_WORDS_SHOWN) words.set(cell, reading);
  return reading;
}

/** What an answer in free words comes to. */
function readingOf(cell: string, detail?: Detail): WordReading {
  if (cell.includes('?') || mentions(cell, 'unsure')) return 'note';
  if (startsWith(cell, 'yes')) return 'yes';
  if (startsWith(cell, 'no', 'not') || is(cell, 'fine')) return /[,;]/.test(cell) ? 'note' : 'no';
  const isSeen = mentions(cell, ...SEVERITIES) || (detail === 'blood' && mentions(cell, 'bloodSeen'));
  return isSeen && !mentions(cell, 'not') ? 'yes' : 'note';
}

/** False where the cell says more than has found a place. */
function addRating(content: RowContent, cell: string, column: UsedColumn, isStool: boolean): boolean {
  const { role, scale } = column;
  if (role.is !== 'rating') return false;
  const { symptom, detail } = role;
  const read = ratingOf(cell, scale);
  const rating = read ?? (readAs(column, cell, readingOf(cell, detail)) === 'yes' ? 'yes' : null);
  if (rating === null) return false;
  const share = rating === 'yes' ? null : rating;
  const lowest = scale ? scale.low / scale.high : 0;
  // On a scale from 1, the lowest mark may well mean none.
  const isPresent = share === null || share > lowest;
  if (detail && isPresent) Object.assign(content.details, withDetail(detail));

  if (symptom === 'stress') {
    if (share === null) return false;
    // The diary's levels start at none, so a scale from 1 is moved down.
    const level = parseNumber(cell) === null ? share : Math.max(0, share - lowest) / (1 - lowest);
    if (isStool) content.details.stress = stressOf(level);
    else content.ratings.push({ name: symptom, share: level });
  }
  // A plain yes or no under Pain is about that stool.
  else if (symptom && !(detail && isStool && (share === null || (!scale && parseYesNo(cell) === false))))
    content.ratings.push({ name: symptom, share, column });
  else if (isPresent && !isStool) return false;
  return read !== null;
}

/** "Bad cramps" or "bloating 6/10" as its name and its strength. */
const symptomIn = remembering((item): Rating => {
  const [, number = '', outOf = '10'] = /\b(\d\d?)(?:\/(5|10))?\)?$/.exec(item) ?? [];
  const word = SEVERITIES.map((term) => mentions(item, term)).lastIndexOf(true) + 1;
  const share =
    number && Number(number) <= Number(outOf) ? Number(number) / Number(outOf) : word / SEVERITIES.length || null;
  const rest = besides(item, ...SEVERITIES);
  return { name: symptomNamed(rest) && share !== null ? rest : item, share };
});

type Told = Omit<RowContent['ratings'][number], 'name'>;

/** As `addRating`, for a cell that names symptoms. `told` is what the row's other cells say of them. */
function addSymptoms(content: RowContent, cell: string, isList: boolean, isStool: boolean, told: Told) {
  let isAll = true;
  // "No pain and bloating" stays whole, and is doubted.
  const items = splitList(cell, BETWEEN_ITEMS).flatMap((item) => (mentions(item, 'not') ? item : splitList(item, AND)));
  for (const item of items) {
    const { name, share } = symptomIn(item);
    const [symptom, detail] = [symptomNamed(name), detailNamed(name)];
    const isDoubted = mentions(item, 'not', 'unsure', 'notASymptom') || is(item, 'no', 'fine') || item.includes('?');
    const isName = !isDoubted && (isList || name.split(' ').length <= MOST_WORDS);
    const isRated = isName && (symptom ? symptom !== 'stress' || told.share !== null : isList && !(detail && isStool));
    if (isName && detail) Object.assign(content.details, withDetail(detail));
    if (isRated) content.ratings.push({ ...told, name, share: share ?? told.share });
    // A stool's note keeps the words as they are.
    isAll &&= isRated && !isStool && name === item;
  }
  return isAll;
}

function addMedicines(content: RowContent, cell: string, column: UsedColumn): boolean {
  const items = column.role.is === 'food' && column.role.isOneFood ? [cell] : splitList(cell, BETWEEN_ITEMS);
  const doses = items.filter((item) => {
    const isMissed = startsWith(item, 'no', 'not') || mentions(item, 'missed');
    const namesNone = is(item, 'taken') || !besides(item, 'yes', 'taken', 'medicine');
    return readAs(column, item, isMissed ? 'no' : namesNone ? 'note' : 'medicine') === 'medicine';
  });
  content.medicines = content.medicines.concat(doses);
  return doses.length === items.length;
}

/** What a row says that it is. A food logger files its supplements under a meal too. */
export function kindOf(row: Row, columns: UsedColumn[]): Kind | undefined {
  let found: Kind | undefined;
  for (const column of columns) {
    const { role } = column;
    const cell = role.is === 'kind' && cellOf(row, column);
    if (cell && (!found || found === 'food')) found = kindIn(cell, role) ?? found;
  }
  return found;
}

const ROLE_OF_KIND: Partial<Record<Kind, Role>> = {
  food: { is: 'food' },
  medicine: { is: 'medicine' },
  symptom: { is: 'symptoms', isList: true },
};

/** The column that names the food, medicine or symptom of a row of that kind, unless it has one of its own. */
function namingColumn(row: Row, columns: UsedColumn[], role: Role): UsedColumn | undefined {
  const filled = columns.filter((column) => cellOf(row, column));
  return withRole(filled, role.is) ? undefined : (withRole(filled, 'food') ?? withRole(filled, 'subject'));
}

/** What the columns of strength, duration and place say of the symptoms that a row names. */
function toldOf(row: Row, columns: UsedColumn[]): Told {
  const [severity, duration] = [withRole(columns, 'severity'), withRole(columns, 'duration')];
  const share = ratingOf(cellOf(row, severity), severity?.scale ?? null);
  return {
    share: share === 'yes' ? null : share,
    minutes: parseDuration(cellOf(row, duration), duration?.name),
    site: parseSite(cellOf(row, withRole(columns, 'site'))),
  };
}

/** "Cramps" under Symptoms and 5 under Pain are one pain. */
const isRatedElsewhere = ({ name, share }: Rating, ratings: RowContent['ratings']) =>
  share === null &&
  symptomNamed(name) !== 'other' &&
  ratings.some((it) => it.share && it.column?.role?.is === 'rating' && it.name === symptomNamed(name));

export function contentOf(row: Row, columns: UsedColumn[], kind: Kind | undefined, isStool: boolean): RowContent {
  const content: RowContent = {
    details: {},
    foods: [],
    size: null,
    medicines: [],
    dose: '',
    day: {},
    ratings: [],
    remarks: [],
  };
  const announced = isStool || !kind ? undefined : ROLE_OF_KIND[kind];
  const naming = announced && namingColumn(row, columns, announced);

  /** False where the cell should be kept in the note, under its column's name. */
  function add(cell: string, column: UsedColumn, role: Role): unknown {
    switch (role.is) {
      case 'note':
      case 'subject':
        return content.remarks.push(unescapeXml(cell));
      case 'rating':
        return addRating(content, cell, column, isStool);
      case 'symptoms':
        if (parseYesNo(cell) === false) return true;
        if (addSymptoms(content, cell, role.isList === true, isStool, { ...toldOf(row, columns), column })) return true;
        return content.remarks.push(unescapeXml(cell));
      case 'kind':
        if (!isStool && symptomNamed(cell)) addSymptoms(content, cell, true, isStool, toldOf(row, columns));
        return true;
      case 'severity':
        return toldOf(row, columns).share !== null && (!isStool || cellOf(row, withRole(columns, 'symptoms')));
      case 'duration':
        return !isStool && toldOf(row, columns).minutes !== null;
      case 'site':
        return !isStool && parseSite(cell);
      case 'size':
        // Beside a stool, it may be the stool's.
        return !isStool && ((content.size = parseMealSize(cell)) ?? is(cell, 'moderate', 'fine'));
      case 'sleep':
        return (content.day.sleep = parseSleep(cell));
      case 'tick':
      case 'food':
        return parseYesNo(cell) === false || content.foods.push(column);
      case 'medicine':
        return parseYesNo(cell) === false || addMedicines(content, cell, column);
      case 'stool':
        return parseYesNo(cell) !== null || parseNumber(cell) !== null;
      case 'period': {
        const answer = parseYesNo(cell);
        content.day.period = answer ?? readAs(column, cell, readingOf(cell, 'blood')) === 'yes';
        return answer !== null;
      }
      default:
        return true;
    }
  }

  for (const column of columns) {
    const cell = cellOf(row, column);
    if (cell && !add(cell, column, (column === naming && announced) || column.role))
      content.remarks.push(notes.labelled(column.name, unescapeXml(cell)));
  }
  // One dose cannot be that of several medicines.
  const dose = withRole(columns, 'dose');
  if (content.medicines.length === 1) content.dose = cellOf(row, dose);
  else if (dose && cellOf(row, dose)) content.remarks.push(notes.labelled(dose.name, cellOf(row, dose)));
  return { ...content, ratings: content.ratings.filter((it, _, all) => !isRatedElsewhere(it, all)) };
}
