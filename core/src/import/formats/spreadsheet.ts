import type { Job } from '../../job';
import { NOON, type Clock } from '../cells/clock';
import { parseEitherOrder, type WrittenDate } from '../cells/date';
import { isBlank, meansNoStool, parseYesNo, readBristol } from '../cells/values';
import { exactly, inDeviceZone, readClock, readDate, whenAt, type When } from '../cells/when';
import type { EventFields } from '../collector';
import { settleDateOrder, type Context } from '../context';
import { notes, notices, reasons } from '../messages';
import type { Row } from '../table';
import type { Column } from './columns';
import type { Layout } from './layout';
import { ratingOf, scaleOf } from './roles';
import { gradeOf, rate, splitList, stressOf, symptomNamed, withDetail } from './symptoms';

/** Commas between foods, but not in "1,5 l" or inside brackets. */
const BETWEEN_FOODS = /[|;\n]|,(?!\d)(?![^(]*\))/;

const cellOf = (row: Row, column: Column | null) => {
  const cell = (column && row.cells[column.index]) ?? '';
  return isBlank(cell) ? '' : cell;
};

export function* readSpreadsheet(sheet: Layout, context: Context): Job<void> {
  const { collect } = context;
  const order = settleDateOrder(sheet, (row) => cellOf(row, sheet.date), context);
  const stamps = sheet.clock ? [] : sheet.date.sample.flatMap((cell) => parseEitherOrder(cell)?.clock ?? []);
  // Where every time is midnight, the column holds only dates.
  const hasTimes = sheet.clock !== null || stamps.some(({ sinceMidnight }) => sinceMidnight);
  const isUtc = hasTimes && stamps.length > 0 && stamps.every(({ offset }) => offset === 0);
  if (isUtc) collect.notices.add(notices.deviceZone);
  const unused = sheet.others.filter(({ role }) => !role).map(({ name }) => name);
  if (unused.length) collect.notices.add(notices.unusedColumns(unused));
  const columns = sheet.others.flatMap((column) => {
    const { role, name } = column;
    const cells = role?.is === 'rating' ? sheet.rows.map((row) => cellOf(row, column)) : [];
    const scale = role?.is === 'rating' ? scaleOf(name, [...new Set(cells)], role.symptom) : null;
    if (scale && !scale.stated) collect.notices.add(notices.scale(name, scale.low, scale.high));
    return role ? { ...column, role, scale } : [];
  });

  const kinds = columns.filter(({ role }) => role.is === 'kind');

  let dateAbove: WrittenDate | null = null;
  function dateOf(row: Row): WrittenDate {
    const cell = cellOf(row, sheet.date);
    if (!cell && dateAbove && cellOf(row, sheet.clock)) {
      collect.notices.add(notices.carriedDates);
      return dateAbove;
    }
    dateAbove = null;
    return (dateAbove = readDate(cell, order));
  }

  function clockOf(row: Row, date: WrittenDate): Clock | null {
    if (!sheet.clock) return hasTimes ? date.clock : null;
    const cell = cellOf(row, sheet.clock);
    const half = /[ap]/i.test(cell) ? '' : cellOf(row, sheet.half);
    // Under the name of a time, a bare number is an hour.
    return readClock(`${cell.replace(/^\d\d?$/, '$&:00')} ${half}`.trim());
  }

  yield* collect.eachRow(sheet, (row) => {
    const date = dateOf(row);
    const clock = clockOf(row, date);
    const when = isUtc && clock ? inDeviceZone(whenAt(date, clock)) : whenAt(date, clock ?? NOON);
    const timed = (): When => (hasTimes && !clock ? exactly(when) : when);
    const isGas = (column: Column | null) => symptomNamed(cellOf(row, column)) === 'gas';
    const type = isGas(sheet.bristol) ? '' : cellOf(row, sheet.bristol);
    const isStool = type !== '' && !meansNoStool(type);
    const details: Partial<EventFields> = {};
    const remarks: string[] = [];
    // Put off until the stool has proved readable, so that a listed row leaves nothing behind.
    const rest: (() => void)[] = [];
    let gas: EventFields | null = !type && [sheet.bristol, ...kinds].some(isGas) ? { kind: 'gas' } : null;

    for (const column of columns) {
      const { role, name, scale } = column;
      const cell = cellOf(row, column);
      if (!cell || role.is === 'kind' || (role.is !== 'rating' && role.is !== 'note' && parseYesNo(cell) === false))
        continue;
      if (role.is === 'food') {
        const recalled = isStool && clock !== null && !role.mealtime;
        const eaten = role.mealtime && (isStool || !clock) ? whenAt(date, role.mealtime) : when;
        rest.push(() => collect.meal(eaten, splitList(cell, BETWEEN_FOODS), { recalled }));
      } else if (role.is === 'medicine' && parseYesNo(cell) === null)
        rest.push(() => splitList(cell, BETWEEN_FOODS).forEach((medicine) => collect.dose(when, medicine, '')));
      else if (role.is === 'period' && parseYesNo(cell)) rest.push(() => collect.checkIn(when, { period: true }));
      else if (role.is !== 'rating') remarks.push(role.is === 'note' ? cell : notes.labelled(name, cell));
      else {
        const rating = ratingOf(cell, scale);
        const share = typeof rating === 'number' ? rating : null;
        const detail = role.symptom === 'pain' ? 'pain' : role.detail;
        // On a scale from 1, the lowest mark may well mean none.
        const isPresent = rating === 'yes' || (share ?? 0) > (scale ? scale.low / scale.high : 0);
        if (detail && isPresent) Object.assign(details, withDetail(detail));
        if (role.symptom === 'gas' && rating) gas = { kind: 'gas', gasIntensity: share && gradeOf(share) };
        else if (role.symptom === 'stress' && share !== null && isStool) details.stress = stressOf(share);
        else if (role.symptom && role.symptom !== 'gas' && share !== null && (share > 0 || scale || !detail))
          rest.push(() => rate(collect, when, { name: role.symptom ?? name, share }));
        else if (rating === null || (rating && !(detail && isStool))) remarks.push(notes.labelled(name, cell));
      }
    }

    const note = remarks.join('\n');
    if (isStool) collect.event(timed(), { ...details, kind: 'bowel', bristol: readBristol(type), note });
    else if (!type && !gas && !rest.length) return collect.skip(sheet.bristol ? reasons.noType : reasons.noFood);
    else if (gas && !type) gas.note = note;
    else if (type || note) collect.checkIn(when, { noStool: type !== '', note });
    if (gas) collect.event(timed(), gas);
    for (const step of rest) step();
  });
}
