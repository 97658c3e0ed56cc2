import { reasons } from '../messages';
import { Unplaceable } from '../problems';
import { plain } from '../table';

const word = (cell: string) => plain(cell).replace(/\.$/, '');

/** What people type for "nothing to say". */
export const isBlank = (cell: string): boolean => cell === '' || /^(-+|–|—|n\/?a|null|\?)$/i.test(cell);

/** Takes a decimal comma too. */
export function parseNumber(cell: string): number | null {
  const text = plain(cell).replace(',', '.');
  return /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/.test(text) ? Number(text) : null;
}

export function parseYesNo(cell: string): boolean | null {
  const text = word(cell);
  if (/^(no?|false|none|nil|nein|falsch|not( [a-z]+){1,2})$/.test(text)) return false;
  if (/^(y(es)?|true|x|✓|✔|ja?|wahr|(very )?urgent|painful)$/.test(text)) return true;
  const number = parseNumber(text);
  return number === 0 || number === 1 ? number === 1 : null;
}

const SEVERITIES = [
  /^(mild|slight|low|light|(a )?little|a bit|trace)$/,
  /^(moderate|medium|some)$/,
  /^(severe|strong|high|bad|heavy|a lot|lots)$/,
  /^(unbearable|extreme|very (severe|high|bad))$/,
];

/** A word such as "moderate" as a share of the worst, from 0 to 1. */
export function parseSeverity(cell: string): number | null {
  const level = SEVERITIES.findIndex((words) => words.test(word(cell))) + 1;
  return level ? level / SEVERITIES.length : null;
}

/** "4", "Type 4" or "4 - smooth", but not "4-5", "3.5" or "2 times". */
const BRISTOL = /^((?:bristol|stool|scale|type|typ|tipo|bss|[tb#: -])*)([1-7])(?:\s*([-–:(,.])\D*|\s+\D*)?$/;

/** With `named`, only where the cell itself says that the number is a type. */
export function parseBristol(cell: string, named = false): number | null {
  const number = parseNumber(cell);
  if (number !== null) return !named && Number.isInteger(number) && number >= 1 && number <= 7 ? number : null;
  const text = plain(cell);
  const [, label, digit, mark] = BRISTOL.exec(text) ?? [];
  if (/\b(twice|times)\b/.test(text)) return null;
  return digit && (/[a-z]/.test(label ?? '') || (mark && !named)) ? Number(digit) : null;
}

export function readBristol(cell: string): number {
  const bristol = parseBristol(cell);
  if (bristol === null) throw new Unplaceable(isBlank(cell) ? reasons.noType() : reasons.badType(cell));
  return bristol;
}

/** In the place of a type: there was no bowel movement. */
export const meansNoStool = (cell: string): boolean =>
  /^((type )?0([.,]0+)?|none|nothing|no (stools?|poop?|bm|bowel movements?))$/.test(word(cell));
