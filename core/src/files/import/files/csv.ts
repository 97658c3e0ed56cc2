import Papa from 'papaparse';
import type { Job } from '../../../job';
import { refusals } from '../messages';
import { MAX_ROWS, Refusal } from '../problems';
import type { Row } from '../table';

/** Characters that the parser is given at a time, and so the longest that a row can be. */
const WINDOW = 2 ** 16;

/** Characters parsed between two pauses. */
const STEP = 2 ** 13;

/** Each costs a search through a whole window. */
const MAX_BROKEN_ROWS = 200;

const QUOTED = '"[^"]*(?:""[^"]*)*"';

/** The separator found on most lines. Counting lines is not misled by titles, or by commas between semicolons. */
function separatorOf(text: string): string {
  const lines = text.slice(0, WINDOW).replace(new RegExp(QUOTED, 'g'), '').split('\n');
  const count = (separator: string) => lines.filter((line) => line.includes(separator)).length;
  return ['\t', ';', ',', '|'].reduce((best, next) => (count(next) > count(best) ? next : best));
}

/** As `text.replace`, a window at a time. */
function* replaced(text: string, pattern: RegExp, replacement: (match: RegExpExecArray) => string): Job<string> {
  let [result, end, pausedAt] = ['', 0, 0];
  for (const match of text.matchAll(pattern)) {
    result += text.slice(end, match.index) + replacement(match);
    end = match.index + match[0].length;
    if (end - pausedAt < WINDOW) continue;
    pausedAt = end;
    yield 0;
  }
  return result + text.slice(end);
}

/** Some apps put a space after each comma, which would keep a quotation mark from opening its cell. */
function* closeUpQuotes(text: string, separator: string): Job<string> {
  for (let start = 0; start < text.length; start += WINDOW) {
    if (text.slice(start, start + WINDOW + 2).includes(`${separator} "`))
      return yield* replaced(
        text,
        new RegExp(`(^|[${separator}]) *(${QUOTED})`, 'gm'),
        ([, before, cell]) => `${before}${cell}`,
      );
    yield 0;
  }
  return text;
}

const lineEndAfter = (text: string, index: number) => text.indexOf('\n', index) + 1 || text.length;

export function* readCsv(name: string, source: string): Job<Row[]> {
  const unified = source.includes('\r') ? yield* replaced(source, /\r\n?/g, () => '\n') : source;
  yield 0;
  const delimiter = separatorOf(unified);
  yield 0;
  const text = yield* closeUpQuotes(unified, delimiter);
  const rows: Row[] = [];
  let [start, line, broken] = [0, 1, 0];

  while (start < text.length) {
    const window = text.slice(start, lineEndAfter(text, start + WINDOW));
    let done = 0;
    Papa.parse<string[]>(window, {
      delimiter,
      newline: '\n',
      // That mode would split the whole window at each step.
      fastMode: false,
      step({ data, errors, meta: { cursor } }, parser) {
        const firstLineEnd = lineEndAfter(window, done);
        if (errors.length && (cursor > firstLineEnd || errors.some(({ code }) => code === 'MissingQuotes'))) {
          // The window may have cut a long cell: it gets one more try, at the start of the next.
          if (done === 0) {
            rows.push({ line: line++, cells: [window.slice(0, firstLineEnd).trim()], broken: true });
            done = firstLineEnd;
            broken++;
          }
          return parser.abort();
        }
        const cells = data.map((cell) => cell.trim());
        if (cells.some(Boolean)) rows.push({ line, cells });
        for (; done < cursor; line++) done = lineEndAfter(window, done);
        if (done >= STEP) parser.abort();
      },
    });
    if (broken > MAX_BROKEN_ROWS) throw new Refusal(refusals.openQuotes(name));
    if (rows.length > MAX_ROWS) throw new Refusal(refusals.tooManyRows(name, MAX_ROWS / 1000));
    start += done || window.length;
    yield start / text.length;
  }
  return rows;
}
