import type { Job } from '../../../job';
import { NOON, type Clock } from '../cells/clock';
import { parseEitherOrder, type WrittenDate } from '../cells/date';
import { meansNoStool, readBristol } from '../cells/values';
import { exactly, inDeviceZone, readClock, readDate, whenAt } from '../cells/when';
import { settleDateOrder, type Context } from '../context';
import { columnName, notes, notices, reasons } from '../messages';
import type { Row } from '../table';
import type { Layout } from './layout';
import { scaleOf } from './roles';
import { cellOf, contentOf, kindOf, type UsedColumn } from './sheetRow';
import { stoolCounts } from './stoolCounts';
import { rate, symptomNamed } from './symptoms';

export function* readSpreadsheet(sheet: Layout, context: Context): Job<void> {
  const { collect } = context;
  const order = yield* settleDateOrder(sheet, (row) => cellOf(row, sheet.date), context);
  const stamps = sheet.clock ? [] : sheet.date.sample.flatMap((cell) => parseEitherOrder(cell)?.clock ?? []);
  // Where every time is midnight, the column holds only dates.
  const hasTimes = sheet.clock !== null || stamps.some(({ sinceMidnight }) => sinceMidnight);
  const isUtc = hasTimes && stamps.length > 0 && stamps.every(({ offset }) => offset === 0);
  if (isUtc) collect.notices.add(notices.deviceZone());
  const unused = sheet.others.filter(({ role }) => !role).map(columnName);
  if (unused.length) collect.notices.add(notices.unusedColumns(unused));
  const columns: UsedColumn[] = [];
  for (const column of sheet.others) {
    const { role, name, index } = column;
    const cells = new Set(role?.is === 'rating' ? sheet.rows.map((row) => row.cells[index] ?? '') : []);
    const scale = role?.is === 'rating' ? scaleOf(name, [...cells], role.symptom) : null;
    if (scale && !scale.stated) collect.notices.add(notices.scale(name, scale.low, scale.high));
    if (role) columns.push({ ...column, role, scale });
  }
  const counts = sheet.count && stoolCounts(sheet.count, collect);

  let dateAbove: WrittenDate | null = null;
  function dateOf(row: Row): WrittenDate {
    const cell = cellOf(row, sheet.date);
    if (!cell && dateAbove && cellOf(row, sheet.clock)) {
      collect.notices.add(notices.carriedDates());
      return dateAbove;
    }
    dateAbove = null;
    return (dateAbove = readDate(cell, order));
  }

  const hasDottedClocks = sheet.clock?.sample.some((cell) => /^[1-9]\d?\.\d\d$/.test(cell));
  function clockOf(row: Row, date: WrittenDate): Clock | null {
    if (!sheet.clock) return hasTimes ? date.clock : null;
    const cell = cellOf(row, sheet.clock);
    const half = /[ap]/i.test(cell) ? '' : cellOf(row, sheet.half);
    // Under the name of a time, a bare number is an hour. Among times like 8.30, 0.25 is no fraction of a day.
    const text = cell.replace(/^\d\d?$/, '$&:00').replace(/^0\.(?=\d\d?$)/, hasDottedClocks ? '0:' : '$&');
    return readClock(`${text} ${half}`.trim());
  }

  function skipEmpty(row: Row): void {
    if (sheet.bristol) collect.skip(reasons.noType());
    else if (!sheet.count) collect.skip(reasons.noFood());
    // A count that cannot be read is listed already.
    else if (!cellOf(row, sheet.count)) collect.skip(reasons.noCount());
  }

  yield* collect.eachRow(sheet, (row) => {
    const date = dateOf(row);
    const clock = clockOf(row, date);
    const when = isUtc && clock ? inDeviceZone(whenAt(date, clock)) : whenAt(date, clock ?? NOON);
    const timed = () => (hasTimes && !clock ? exactly(when) : when);
    const typeCell = cellOf(row, sheet.bristol);
    const kind = kindOf(row, columns) ?? 'stool';
    const isGasRow = kind === 'gas';
    const saysGas = isGasRow || symptomNamed(typeCell) === 'gas';
    const count = counts?.read(cellOf(row, sheet.count)) ?? null;
    const type = saysGas ? '' : typeCell || (count === 0 ? '0' : '');
    const isStool = type !== '' && !meansNoStool(type);
    const { details, meals, medicines, period, ratings, remarks, ...content } = contentOf(row, columns, isStool);
    const gas = content.gas ?? (saysGas ? ({ kind: 'gas' } as const) : null);
    if (isGasRow && typeCell && sheet.bristol) remarks.push(notes.labelled(sheet.bristol.name, typeCell));
    const note = remarks.join('\n');

    if (count !== null && !typeCell && kind === 'stool')
      counts?.noteUntyped(date.midnight, { when: collect.dated(when), count, details });
    else if (!type && !gas && !meals.length && !medicines.length) {
      if (!period && !ratings.length) return skipEmpty(row);
      // It may be a stool whose type was forgotten.
      if (sheet.bristol && (hasTimes || count)) collect.skip(reasons.onlyRatings());
    } else if (!type && count && !saysGas) collect.skip(reasons.noType());
    // The events first: if one cannot be read, the row is listed and leaves nothing behind.
    if (isStool) collect.event(timed(), { ...details, kind: 'bowel', bristol: readBristol(type), note });
    if (isStool) counts?.note(date.midnight, { when, bristol: readBristol(type), count });
    if (gas) collect.event(timed(), { ...gas, note: type ? '' : note });
    if (!isStool && (type || (note && !gas))) collect.checkIn(when, { noStool: type !== '', note });
    if (period) collect.checkIn(when, { period });
    for (const rating of ratings) rate(collect, when, rating);
    for (const medicine of medicines) collect.dose(when, medicine, '');
    for (const { foods, mealtime } of meals) {
      const eaten = mealtime && (isStool || !clock) ? whenAt(date, mealtime) : when;
      collect.meal(eaten, foods, { recalled: isStool && clock !== null && !mealtime });
    }
  });
  if (counts) yield* counts.addMissing();
}
