import { parseNumber, parseSeverity, parseYesNo } from '../cells/values';
import { anyOf, fold } from '../words/match';

export interface Scale {
  low: number;
  high: number;
  /** The column's name gives it, as in "Pain (0-10)". */
  stated: boolean;
}

const OWN_HIGH: Partial<Record<string, number>> = { pain: 10, stress: 4, severity: 10 };

const STATED = new RegExp(
  `\\b([01]) ?(?:-|–|${anyOf('outOf')}|=.*\\D(?=\\d+ ?=)) ?(\\d+)|(?:/|\\b${anyOf('outOf')}) ?(\\d+)\\b(?! ?(?:-|–|${anyOf('outOf')}))`,
);
const MARK = new RegExp(`^(\\d+(?:\\.\\d)?) ?(?:/|${anyOf('outOf')}) ?(5|10)$`);

/** A stated scale, else the diary's own for what is rated, else the smallest usual one that holds the numbers. */
export function scaleOf(heading: string, cells: string[], rated = ''): Scale | null {
  const highest = cells.reduce((most, cell) => Math.max(most, parseNumber(cell) ?? -1), -1);
  const [, low, high, outOf] = STATED.exec(fold(heading)) ?? [];
  if (Number(high ?? outOf) > 1) return { low: Number(low ?? 0), high: Number(high ?? outOf), stated: true };
  if (highest <= 1 && rated !== 'stress' && rated !== 'severity') return null;
  const fitting = [OWN_HIGH[rated] ?? 3, 5, 10, 100].find((top) => top >= highest);
  return highest >= 0 && fitting ? { low: 0, high: fitting, stated: false } : null;
}

/** A share of the worst from 0 to 1, "yes" where the cell says no more, or null where it cannot be read. */
export function ratingOf(cell: string, scale: Scale | null): number | 'yes' | null {
  const number = parseNumber(cell);
  if (number !== null && scale) return number >= 0 && number <= scale.high ? number / scale.high : null;
  const [, mark, outOf] = MARK.exec(fold(cell)) ?? [];
  if (mark) return Number(mark) <= Number(outOf) ? Number(mark) / Number(outOf) : null;
  const answer = parseYesNo(cell);
  return answer === null ? parseSeverity(cell) : answer ? 'yes' : 0;
}
