import type { Job } from '../../../job';
import { NOON, partOfDay, type Clock } from '../cells/clock';
import { parseEitherOrder, type WrittenDate } from '../cells/date';
import { inDeviceZone, readClock, readDate, whenAt, type When } from '../cells/when';
import { settleDateOrder, type Context } from '../context';
import { notices } from '../messages';
import type { Row } from '../table';
import { cellOf, withRole, type Column } from './columns';
import type { Layout } from './layout';

export interface RowTime {
  date: WrittenDate;
  clock: Clock | null;
  when: When;
  /** From the clock column that belongs to this column alone. */
  ownClock(column: Column): Clock | null;
}

/** Gives a function that reads the time of each row, in the sheet's order. */
export function* rowTimes(sheet: Layout, context: Context): Job<(row: Row) => RowTime> {
  const { collect } = context;
  const order = yield* settleDateOrder(sheet, (row) => cellOf(row, sheet.date), context);
  const stamps = sheet.clock ? [] : sheet.date.sample.flatMap((cell) => parseEitherOrder(cell)?.clock ?? []);
  const hasLabels = sheet.clock?.role?.is === 'kind';
  // Where every time is midnight, the column holds only dates.
  const hasTimes = sheet.clock !== null || stamps.some(({ sinceMidnight }) => sinceMidnight);
  const isUtc = hasTimes && stamps.length > 0 && stamps.every(({ offset }) => offset === 0);
  if (isUtc) collect.notices.add(notices.deviceZone());

  // A row with a time, a label or a food belongs to the day above it.
  const continuing = [sheet.clock, withRole(sheet.others, 'kind'), withRole(sheet.others, 'food')];
  let dateAbove: WrittenDate | null = null;
  function dateOf(row: Row): WrittenDate {
    const cell = cellOf(row, sheet.date);
    if (!cell && dateAbove && continuing.some((column) => cellOf(row, column))) {
      collect.notices.add(notices.carriedDates());
      return dateAbove;
    }
    dateAbove = null;
    return (dateAbove = readDate(cell, order));
  }

  const clocks = [sheet.clock, ...sheet.ownClocks.values()];
  const hasDottedClocks = clocks.some((column) => column?.sample.some((cell) => /^[1-9]\d?\.\d\d$/.test(cell)));
  function clockIn(row: Row, column: Column | null | undefined): Clock | null {
    const cell = cellOf(row, column);
    if (!cell || hasLabels) return cell ? partOfDay(cell) : null;
    const half = /[ap]/i.test(cell) ? '' : cellOf(row, sheet.half);
    // Under the name of a time, a bare number is an hour. Among times like 8.30, 0.25 is no fraction of a day.
    const text = cell.replace(/^\d\d?$/, '$&:00').replace(/^0\.(?=\d\d?$)/, hasDottedClocks ? '0:' : '$&');
    return readClock(`${text} ${half}`.trim());
  }

  return (row) => {
    const date = dateOf(row);
    const clock = sheet.clock ? clockIn(row, sheet.clock) : hasTimes ? date.clock : null;
    const when = isUtc && clock ? inDeviceZone(whenAt(date, clock)) : whenAt(date, clock ?? NOON);
    return { date, clock, when, ownClock: (column) => clockIn(row, sheet.ownClocks.get(column)) };
  };
}
