import { SLEEPS } from '../../../diary/records/checkIn';
import { MEAL_SIZES } from '../../../diary/records/meal';
import { PAIN_SITES } from '../../../diary/records/symptom';
import { reasons } from '../messages';
import { Unplaceable } from '../problems';
import { plain } from '../table';
import { anyOf, besides, fold, is, mentions, remembering, startsWith, type Term } from '../words/match';

/** What people type for "nothing to say". */
export const isBlank = (cell: string): boolean => cell === '' || /^(-+|–|—|n\/?a|null|\?)$/i.test(cell);

/** Takes a decimal comma too. */
export function parseNumber(cell: string): number | null {
  const text = plain(cell).replace(',', '.');
  return /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/.test(text) ? Number(text) : null;
}

export const parseYesNo = remembering((cell): boolean | null => {
  if (is(cell, 'no') || /^not( [a-z]+){1,2}$/.test(fold(cell))) return false;
  if (is(cell, 'yes')) return true;
  const number = parseNumber(cell);
  return number === 0 || number === 1 ? number === 1 : null;
});

export const SEVERITIES: Term[] = ['mild', 'moderate', 'severe', 'extreme'];

/** A word such as "moderate" as a share of the worst, from 0 to 1. */
export function parseSeverity(cell: string): number | null {
  const level = SEVERITIES.findIndex((term) => is(cell, term)) + 1;
  return level ? level / SEVERITIES.length : null;
}

/** In minutes: "2:00", "90 min" or "1.5 h". A bare number is in the unit that `heading` names, or else in minutes. */
export function parseDuration(cell: string, heading = ''): number | null {
  const [, number = '', minutes, unit = ''] = /^([\d.,]+)(?::(\d\d))? ?([a-z]*)$/.exec(fold(cell)) ?? [];
  const isHours = minutes !== undefined || mentions(unit || heading, 'hour');
  const total = Math.round((parseNumber(number) ?? 0) * (isHours ? 60 : 1)) + Number(minutes ?? 0);
  return total >= 1 && total <= 7 * 24 * 60 && (!unit || is(unit, 'hour', 'minute')) ? total : null;
}

/** "4", "Type 4" or "4 - smooth", but not "4-5", "3.5" or "2 times". */
const BRISTOL = new RegExp(
  `^((?:${anyOf('type', 'stool')}|bristol|scale|bss|[tb#: -]){0,9})([1-7])(?:\\s*([-–:(,.])\\D*|\\s+\\D*)?$`,
);

/** With `named`, only where the cell itself says that the number is a type. */
export function parseBristol(cell: string, named = false): number | null {
  const number = parseNumber(cell);
  if (number !== null) return !named && Number.isInteger(number) && number >= 1 && number <= 7 ? number : null;
  const text = plain(cell);
  const [, label, digit, mark] = BRISTOL.exec(text) ?? [];
  if (digit && mentions(text, 'twice')) return null;
  return digit && (/[a-z]/.test(label ?? '') || (mark && !named)) ? Number(digit) : null;
}

export function readBristol(cell: string): number {
  const bristol = parseBristol(cell);
  if (bristol === null) throw new Unplaceable(isBlank(cell) ? reasons.noType() : reasons.badType(cell));
  return bristol;
}

/** In the place of a type: there was no bowel movement. */
export const meansNoStool = remembering(
  (cell) =>
    /^(type )?0([.,]0+)?$/.test(fold(cell)) ||
    (cell.length > 1 && is(cell, 'no')) ||
    (startsWith(cell, 'not') && !/\d/.test(cell) && !besides(cell, 'not', 'stool', 'stools')),
);

export const splitList = (cell: string, separator: string | RegExp): string[] =>
  cell
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

export const parseSleep = (cell: string) => SLEEPS.find((sleep) => is(cell, sleep)) ?? null;

export const parseMealSize = (cell: string) => MEAL_SIZES.find((size) => is(cell, size)) ?? null;

export const parseSite = (cell: string) => PAIN_SITES.find((site) => site === plain(cell).replace(' ', '-')) ?? null;

/** A name such as "Milk, oat" must not fall apart in a list. */
export const listOf = (names: string[]): string => names.join(names.some((name) => name.includes(',')) ? '; ' : ', ');
