// Sheets with a column such as "BMs", where one row stands for several stools.
import type { Job } from '../../../job';
import { meansNoStool, parseNumber } from '../cells/values';
import type { When } from '../cells/when';
import type { Collector } from '../collector';
import type { DayTotal } from '../dayTotals';
import { notices, reasons } from '../messages';
import { plain } from '../table';
import { anyOf } from '../words/match';
import type { Column } from './columns';

const MOST_A_DAY = 50;
const STEP_DAYS = 20;

const TIMES = new RegExp(`^x ?|[ -]?(x|time|${anyOf('howMany')})$`);

export function parseCount(cell: string): number | null {
  const count = meansNoStool(cell) ? 0 : parseNumber(plain(cell).replace(TIMES, ''));
  return count !== null && Number.isInteger(count) && count >= 0 && count <= MOST_A_DAY ? count : null;
}

/** Where no row has a type, a day's rows add up unless they always repeat its total or number its stools. */
function rowsAddUp(days: DayTotal[][]): boolean {
  const shared = days.filter((rows) => rows.length > 1).map((rows) => rows.map(({ count }) => count));
  const endInTotal = (counts: number[]) =>
    counts.every((count) => count === counts[0]) || counts.every((count, row) => count === row + 1);
  return shared.length > 0 && !(shared.every(endInTotal) && shared.flat().some((count) => count > 1));
}

function addTo<Row>(days: Map<number, Row[]>, midnight: number, row: Row): void {
  const rows = days.get(midnight) ?? [];
  rows.push(row);
  days.set(midnight, rows);
}

interface CountedRow {
  when: When;
  bristol: number;
  count: number | null;
}

/** Gathers the stools of a sheet by their dates, and then adds those that are only counted. */
export function stoolCounts(column: Column, collect: Collector) {
  const days = new Map<number, CountedRow[]>();
  const untypedDays = new Map<number, DayTotal[]>();
  const countsOf = (rows: CountedRow[]) => rows.flatMap(({ count }) => count ?? []);

  /** Neither the day's total on each row, nor the numbers of its stools. */
  function countsEachRow(rows: CountedRow[]): boolean {
    const counts = countsOf(rows);
    const highest = Math.max(...counts);
    return counts.length > 1 && highest !== rows.length && (highest < rows.length || Math.min(...counts) < highest);
  }

  /** The row's type is that of these stools only where it counts its own. Either way it is part of their ids. */
  function add({ when, bristol }: CountedRow, more: number, shareType: boolean): void {
    const untimed = { ...when, approximate: true };
    for (let added = 0; added < more; added++) {
      const id = collect.eventId(untimed, { kind: 'bowel', bristol });
      collect.event(untimed, { kind: 'bowel', bristol: shareType ? bristol : null }, id);
    }
  }

  function totalOf(midnight: number, untyped: DayTotal[], isPerRow: boolean): DayTotal {
    const combine = isPerRow ? (a: number, b: number) => a + b : Math.max;
    const total = untyped.reduce((sum, { count, details }) => ({
      when: sum.when,
      count: combine(sum.count, count),
      details: { ...sum.details, ...details },
    }));
    const typed = isPerRow ? (days.get(midnight) ?? []) : [];
    return { ...total, count: typed.reduce((sum, { count }) => sum + (count || 1), total.count) };
  }

  return {
    /** Null for an empty cell. */
    read(cell: string): number | null {
      const count = cell ? parseCount(cell) : null;
      if (cell && count === null) collect.skip(reasons.badCount(cell));
      return count;
    },

    note: (midnight: number, row: CountedRow): void => addTo(days, midnight, row),

    noteUntyped: (midnight: number, row: DayTotal): void => addTo(untypedDays, midnight, row),

    *addMissing(): Job<void> {
      const shared = [...days.values()].filter((rows) => rows.length > 1);
      const isPerRow = days.size
        ? shared.filter(countsEachRow).length * 2 > shared.length
        : rowsAddUp([...untypedDays.values()]);
      const perRowNotice = days.size ? notices.countPerRow : notices.countsAddUp;
      collect.notices.add((isPerRow ? perRowNotice : notices.countPerDay)(column.name));
      for (const [index, rows] of [...days.values()].entries()) {
        if (index % STEP_DAYS === 0) yield 1;
        if (isPerRow) for (const row of rows) add(row, (row.count ?? 1) - 1, true);
        else if (rows[0]) add(rows[0], Math.max(...countsOf(rows)) - rows.length, false);
      }
      for (const [index, [midnight, rows]] of [...untypedDays].entries()) {
        if (index % STEP_DAYS === 0) yield 1;
        collect.dayTotals.push(totalOf(midnight, rows, isPerRow));
      }
    },
  };
}
