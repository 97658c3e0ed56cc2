import { chipsFor } from '../../../food/chipsFor';
import { partOfDay, type Clock } from '../cells/clock';
import { parseNumber, parseSeverity, parseYesNo } from '../cells/values';
import { plain } from '../table';
import { detailNamed, symptomNamed, type Detail, type Symptom } from './symptoms';

/** What a spreadsheet's column is for, going by its name. */
export type Role =
  | { is: 'note' | 'medicine' | 'period' | 'kind' }
  | { is: 'food'; /** For a column such as "Lunch". */ mealtime: Clock | null }
  /** The column's name is a food, and its cells say whether, or how much. */
  | { is: 'tick' }
  | { is: 'rating'; symptom?: Symptom; detail?: Detail };

export function roleOf(heading: string): Role | null {
  const name = plain(heading)
    .replace(/_/g, ' ')
    .replace(/\s*[(?].*|[\s\d/-]+$/g, '')
    .replace(/^(any|had) /, '');
  if (/\b(notes?|comments?|remarks?|description|details|symptoms|notiz(en)?|bemerkung(en)?)\b/.test(name))
    return { is: 'note' };
  if (/^(kind|event|category|entry)( type)?$/.test(name)) return { is: 'kind' };
  if (/\b(time|type)\b/.test(name)) return null;
  if (/\b(foods?|meals?|ate|eat(en)?|drinks?|drank|diet|snacks?|breakfast|lunch|dinner|supper|essen)\b/.test(name))
    return { is: 'food', mealtime: partOfDay(name) };
  if (/^(medic(ine|ation)s?|meds?|supplements?)\b/.test(name)) return { is: 'medicine' };
  if (/^(period|menstruation)$/.test(name)) return { is: 'period' };
  if (/^no |\b(free|relief|killers?|thinners?|meds?|medic\w+|pills?|tablets?)\b/.test(name)) return null;
  const bare = name.replace(/ (level|score|scale|rating|intensity|severity)$/, '');
  const [symptom, detail] = [symptomNamed(bare), symptomNamed(bare) === 'pain' ? 'pain' : detailNamed(bare)] as const;
  return symptom || detail ? { is: 'rating', symptom, detail } : null;
}

const KINDS = [
  ['stool', /^(stool|bowel( movement)?|bm|poop?)$/],
  ['gas', /^(gas|wind|flatulence|fart)$/],
  ['food', /^(food|meal|breakfast|lunch|dinner|supper|snack|drink)$/],
  ['medicine', /^(medic(ine|ation)|meds?|supplement)$/],
] as const;

/** What a cell says that its row is. */
export const kindNamed = (cell: string) => KINDS.find(([, words]) => words.test(plain(cell)))?.[0];

/** As `roleOf`, for a column whose first cells are known too. */
export function roleWith(heading: string, sample: readonly string[]): Role | null {
  const role = roleOf(heading);
  if (!sample.length) return role;
  if (!role || role.is === 'food') {
    if (sample.every(kindNamed)) return { is: 'kind' };
    // A number may count cups under "Coffee", but not under "Blood sugar".
    const isTick = (cell: string) => parseYesNo(cell) !== null || (/^\d$/.test(cell) && !heading.includes(' '));
    if (sample.every(isTick) && chipsFor(heading)?.length) return { is: 'tick' };
  }
  return role;
}

export interface Scale {
  low: number;
  high: number;
  /** The column's name gives it, as in "Pain (0-10)". */
  stated: boolean;
}

const OWN_HIGH: Partial<Record<Symptom, number>> = { pain: 10, stress: 4 };

/** A stated scale, else the diary's own for that symptom, else the smallest usual one that holds the numbers. */
export function scaleOf(heading: string, cells: string[], symptom?: Symptom): Scale | null {
  const highest = cells.reduce((most, cell) => Math.max(most, parseNumber(cell) ?? -1), -1);
  const [, low, high, outOf] =
    /\b([01]) ?(?:-|–|to|=.*\D(?=\d+ ?=)) ?(\d+)|(?:\/|out of) ?(\d+)/.exec(plain(heading)) ?? [];
  if (Number(high ?? outOf) > 1) return { low: Number(low ?? 0), high: Number(high ?? outOf), stated: true };
  if (highest <= 1 && symptom !== 'stress') return null;
  const fitting = [(symptom && OWN_HIGH[symptom]) ?? 3, 5, 10, 100].find((top) => top >= highest);
  return highest >= 0 && fitting ? { low: 0, high: fitting, stated: false } : null;
}

/** A share of the worst from 0 to 1, "yes" where the cell says no more, or null where it cannot be read. */
export function ratingOf(cell: string, scale: Scale | null): number | 'yes' | null {
  const [, mark, outOf] = /^(\d+(?:\.\d)?) ?(?:\/|out of) ?(5|10)$/.exec(plain(cell)) ?? [];
  if (mark) return Number(mark) <= Number(outOf) ? Number(mark) / Number(outOf) : null;
  const number = parseNumber(cell);
  if (number !== null && scale) return number >= 0 && number <= scale.high ? number / scale.high : null;
  const answer = parseYesNo(cell);
  return answer === null ? parseSeverity(cell) : answer ? 'yes' : 0;
}
