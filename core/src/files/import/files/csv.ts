import Papa from 'papaparse';
import type { Job } from '../../../job';
import { refusals } from '../messages';
import { Refusal } from '../problems';
import type { Row } from '../table';
import { MAX_ROW_LENGTH, rowTooLong, type CountRow } from './limits';

/** Characters parsed between two pauses. */
const STEP = 2 ** 15;

/** Each costs a search as long as the longest row. */
const MAX_BROKEN_ROWS = 200;

const lineEndAfter = (text: string, index: number) => text.indexOf('\n', index) + 1 || text.length;

/**
 * The one with which Papa Parse finds the fewest rows of a single cell. Its own guess looks at ten rows, and is misled
 * by titles and by commas between semicolons.
 */
function separatorOf(head: string): string {
  const unsplit = (delimiter: string) =>
    Papa.parse<string[]>(head, { delimiter, newline: '\n', skipEmptyLines: true })
      .data.filter((cells) => cells.length === 1)
      .reduce((lines, [cell = '']) => lines + cell.split('\n').length, 0);
  return ['\t', ';', ',', '|'].reduce((best, next) => (unsplit(next) < unsplit(best) ? next : best));
}

/** Some apps put a space after each comma, which would keep a quotation mark from opening its cell. */
const closeUpQuotes = (text: string, separator: string): string =>
  text.includes(`${separator} "`)
    ? text.replace(new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')
    : text;

export function* readCsv(name: string, source: string, count: CountRow): Job<Row[]> {
  const unified = source.replace(/\r\n?/g, '\n');
  const delimiter = separatorOf(unified.slice(0, STEP));
  const text = closeUpQuotes(unified, delimiter);
  const rows: Row[] = [];
  let [start, line, broken] = [0, 1, 0];

  while (start < text.length) {
    const part = text.slice(start, start + STEP + MAX_ROW_LENGTH + 1);
    let done = 0;
    Papa.parse<string[]>(part, {
      delimiter,
      newline: '\n',
      // That mode would split the whole part at each step.
      fastMode: false,
      step({ data, errors, meta: { cursor } }, parser) {
        const lineEnd = lineEndAfter(part, done);
        // A quotation that is never closed costs only its own line: parsing starts again on the next.
        const isOpen = errors.some(({ code }) => code === 'MissingQuotes' || cursor > lineEnd);
        const end = isOpen ? lineEnd : cursor;
        if (end - done > MAX_ROW_LENGTH) throw rowTooLong(name, line);
        if (isOpen && ++broken > MAX_BROKEN_ROWS) throw new Refusal(refusals.openQuotes(name));
        const cells = (isOpen ? [part.slice(done, end)] : data).map((cell) => cell.trim());
        if (cells.some(Boolean)) {
          count(cells.length);
          rows.push(isOpen ? { line, cells, broken: true } : { line, cells });
        }
        for (; done < end; line++) done = lineEndAfter(part, done);
        if (isOpen || done >= STEP) parser.abort();
      },
    });
    start += done || part.length;
    yield start / text.length;
  }
  return rows;
}
