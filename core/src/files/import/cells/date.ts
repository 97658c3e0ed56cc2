import { partsOf, type Job } from '../../../job';
import { DAY_MS } from '../../../time/moment';
import type { DateOrder } from '../questions';
import { anyOf, fold, monthNamed } from '../words/match';
import { clockOfFraction, parseClock, type Clock } from './clock';

export interface WrittenDate {
  /** The start of the day, as if it were in UTC. */
  midnight: number;
  clock: Clock | null;
}

/** "Mar" is Tuesday in "mar, 3 mar 2026", and the month in "Mar 3, 2026". */
const WEEKDAY = new RegExp(`^${anyOf('weekday')}(?![a-z])[.,]* ?(?! ?\\d\\d?(st|nd|rd|th)?([, ]+\\d|[-/.]\\d+( |$)))`);
const FILLER = new RegExp(` ${anyOf('dateFiller')} `, 'g');
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(\D.*)?$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)([^\d:].*)?$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,10})[-/., ]*(\d{4}|\d\d)([^\d:.].*)?$/;
const NAME_THEN_DAY = /^([a-z]{3,10})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)([^\d:.].*)?$/;
const BEFORE_CLOCK = /^(?:t|[-,@ ]*)/;

/** Days since 1899, as a spreadsheet shows a date that has lost its format: from 1995 to 2050. */
const SERIAL = /^(3[5-9]|4\d|5[0-4])\d{3}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

/** In seconds or milliseconds, from 2001 to 2033. */
const UNIX_TIME = /^1\d{9}(\d{3})?$/;

function dateOf(yearText: string, month: number, day: number, rest = ''): WrittenDate | null {
  const year = Number(yearText) + (yearText.length > 2 ? 0 : Number(yearText) < 70 ? 2000 : 1900);
  const midnight = Date.UTC(year, month - 1, day);
  const isReal = year > 1900 && month >= 1 && month <= 12 && day >= 1 && midnight < Date.UTC(year, month, 1);
  const clock = rest ? parseClock(rest.replace(BEFORE_CLOCK, '')) : null;
  return isReal && (clock || !rest) ? { midnight, clock } : null;
}

const tidy = (cell: string) => fold(cell).replace(WEEKDAY, '').replace(FILLER, ' ').replace(/ {2,}/g, ' ');

/** A date with or without a time. `order` matters only for dates such as 03/04/2026. */
export function parseDate(cell: string, order: DateOrder): WrittenDate | null {
  const text = tidy(cell);
  let match = YEAR_FIRST.exec(text);
  if (match) return dateOf(match[1] ?? '', Number(match[2]), Number(match[3]), match[4]);
  if ((match = YEAR_LAST.exec(text))) {
    if (order === 'ymd') return dateOf(match[1] ?? '', Number(match[3]), Number(match[4]), match[5]);
    const [day, month] = order === 'dmy' ? [match[1], match[3]] : [match[3], match[1]];
    return dateOf(match[4] ?? '', Number(month), Number(day), match[5]);
  }
  if ((match = DAY_THEN_NAME.exec(text)))
    return dateOf(match[3] ?? '', monthNamed(match[2] ?? ''), Number(match[1]), match[4]);
  if ((match = NAME_THEN_DAY.exec(text)))
    return dateOf(match[3] ?? '', monthNamed(match[1] ?? ''), Number(match[2]), match[4]);
  if ((match = /^(20\d\d)(\d\d)(\d\d)$/.exec(text))) return dateOf(match[1] ?? '', Number(match[2]), Number(match[3]));
  if (UNIX_TIME.test(text)) {
    const at = Number(text.padEnd(13, '0'));
    return { midnight: at - (at % DAY_MS), clock: { sinceMidnight: at % DAY_MS, offset: 0 } };
  }
  if (!(match = SERIAL.exec(text))) return null;
  const serial = Number(text.replace(',', '.'));
  return {
    midnight: (Math.floor(serial) - SERIAL_OF_1970) * DAY_MS,
    clock: match[2] ? clockOfFraction(serial % 1) : null,
  };
}

export const parseEitherOrder = (cell: string): WrittenDate | null => parseDate(cell, 'dmy') ?? parseDate(cell, 'mdy');

const STEP_CELLS = 500;

/** The order that a column's dates prove, or else one date that could be read both ways. */
export function* dateOrderOf<T>(rows: readonly T[], cellOf: (row: T) => string): Job<DateOrder | { unclear: string }> {
  const proofs = { dmy: 0, mdy: 0 };
  const [seen, firsts, lasts] = [new Set<string>(), new Set<number>(), new Set<number>()];
  let unclear: string | undefined;
  let isDotted = true;
  for (const [part] of partsOf(rows, STEP_CELLS)) {
    yield 0;
    for (const cell of part.map(cellOf)) {
      const match = !seen.has(cell) && YEAR_LAST.exec(tidy(cell));
      if (!match) continue;
      seen.add(cell);
      const [first, second] = [Number(match[1]), Number(match[3])];
      firsts.add(first);
      lasts.add(Number(match[4]));
      if (first > 12 && first <= 31 && second <= 12) proofs.dmy++;
      else if (second > 12 && second <= 31 && first <= 12) proofs.mdy++;
      else if (first !== second && first <= 12) unclear ??= cell;
      isDotted &&= match[2] === '.';
    }
  }
  // In 26-03-01, 26-03-02 and 26-03-14 it is the day that changes: nobody logs only the 26th, year after year.
  if (lasts.size > Math.max(2, firsts.size) && Math.min(...firsts) > 12 && Math.max(...lasts) <= 31) return 'ymd';
  // A few dates the other way round are slips, and are listed. More mean that the file mixes both orders.
  if (proofs.dmy > 10 * proofs.mdy) return 'dmy';
  if (proofs.mdy > 10 * proofs.dmy) return 'mdy';
  if (unclear === undefined) return proofs.mdy > proofs.dmy ? 'mdy' : 'dmy';
  // Where dates are written with dots, the day comes first.
  return isDotted && !proofs.mdy ? 'dmy' : { unclear };
}
