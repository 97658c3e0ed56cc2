import type { MonthComparison, MonthSummary } from '@gut-diary/core/figures/months';
import { formatMonth, formatMonthName } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';

/** A month's figures, with the name that the screen calls it by. */
export interface NamedMonth extends MonthSummary {
  name: string;
}

/** In a diary's first month, there is no other to hold it against. */
export type MonthPair = readonly [month: NamedMonth, ...against: NamedMonth[]];

/** The year is left out where the other month makes it plain. */
export function named({ months: [month, against] }: MonthComparison): MonthPair {
  const nameOf = month.month.slice(5) === against?.month.slice(5) ? formatMonth : formatMonthName;
  const withName = (each: MonthSummary) => ({ ...each, name: nameOf(each.month) });
  return against ? [withName(month), withName(against)] : [withName(month)];
}

/** A row or column as a screen reader says it. */
export function inMonths(what: string, pair: MonthPair, [figure = '', other = '']: string[]): string {
  const [month, against] = [pair[0].name, pair[1]?.name];
  return against ? t`${what}: ${figure} in ${month}, ${other} in ${against}` : t`${what}: ${figure} in ${month}`;
}
