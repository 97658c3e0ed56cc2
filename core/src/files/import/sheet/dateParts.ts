// Sheets that give the year, the month and the day a column each, and perhaps the hour and the minute.
import { partsOf, type Job } from '../../../job';
import { parseEitherOrder } from '../cells/date';
import { parseNumber } from '../cells/values';
import { plain, type Row } from '../table';
import { is } from '../words/match';
import { mostly, type Column } from './columns';

const STEP_ROWS = 500;

const PARTS = [
  ['year', /^(\d\d){1,2}$/],
  ['month', /^(\d\d?|\p{L}{3,10}\.?)$/u],
  ['day', /^\d\d?(st|nd|rd|th)?$/],
  ['hour', /^\d\d?$/],
  ['minute', /^\d\d?$/],
] as const;

const whole = (cell = '') => String(parseNumber(cell) ?? plain(cell));

function dateText(year: string, month: string, day: string): string {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return /^\d/.test(month)
    ? `${fullYear}-${month}-${day.replace(/\D+$/, '')}`
    : `${day} ${month || '?'} ${fullYear || '?'}`;
}

/** A year or a month that is written once holds for the rows under it, for as long as their dates go forward. */
function datesInTurn() {
  let above = { year: '', month: '', midnight: -Infinity };
  return (year: string, month: string, day: string): string => {
    const carried = { year: year || above.year, month: month || above.month };
    const text = day && dateText(carried.year, carried.month, day);
    const midnight = parseEitherOrder(text)?.midnight ?? above.midnight;
    const goesBack = midnight < above.midnight;
    above = { ...(goesBack ? { year, month } : carried), midnight };
    return goesBack ? dateText(year, month, day) : text;
  };
}

/** The rows with each whole date in the column of its day, and each time in that of its hour. Null for other sheets. */
export function* withWholeDates(rows: readonly Row[], columns: Column[]): Job<Row[] | null> {
  const [year, month, day, hour, minute] = PARTS.map(
    ([term, value]) => columns.find((it) => is(it.name, term) && mostly(it, (cell) => value.test(whole(cell))))?.index,
  );
  if (year === undefined || month === undefined || day === undefined) return null;

  const joined: Row[] = [];
  const dateOf = datesInTurn();
  for (const [part] of partsOf(rows, STEP_ROWS)) {
    yield 0;
    for (const row of part) {
      const cells = [...row.cells];
      cells[day] = dateOf(whole(cells[year]), whole(cells[month]), whole(cells[day]));
      cells[year] = cells[month] = '';
      if (hour !== undefined && minute === hour + 1 && cells[hour]) {
        cells[hour] = `${whole(cells[hour])}:${whole(cells[minute]).padStart(2, '0')}`;
        cells[minute] = '';
      }
      if (cells.some(Boolean)) joined.push({ ...row, cells });
    }
  }
  return joined;
}
