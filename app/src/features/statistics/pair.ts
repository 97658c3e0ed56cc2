import type { MonthComparison, MonthSummary } from '@gut-diary/core/figures/months';
import { formatMonth, formatMonthName } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';

/** A month's figures, with the name that the screen calls it by. */
export interface NamedMonth extends MonthSummary {
  name: string;
}

export type MonthPair = readonly [NamedMonth, NamedMonth];

/** The year is left out where the other month makes it plain. */
export function named({ months: [month, against] }: MonthComparison): MonthPair {
  const nameOf = month.month.slice(5) === against.month.slice(5) ? formatMonth : formatMonthName;
  return [
    { ...month, name: nameOf(month.month) },
    { ...against, name: nameOf(against.month) },
  ];
}

/** A row or column as a screen reader says it. */
export const inMonths = (
  what: string,
  [{ name: month }, { name: against }]: MonthPair,
  [figure = '', other = '']: string[],
) => t`${what}: ${figure} in ${month}, ${other} in ${against}`;
