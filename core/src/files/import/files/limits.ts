import { MAX_ROWS, Refusal } from '../problems';

/** In characters. A note of a thousand full lines takes a fifth. */
export const MAX_ROW_LENGTH = 500_000;

/** The empty ones too. */
export const MAX_CELLS = 8_000_000;

export const rowTooLong = (file: string, line: number): Refusal =>
  new Refusal(`Line ${line} of ${file} has more than ${MAX_ROW_LENGTH / 1000} thousand characters. Shorten it.`);

const tooMany = (what: string) =>
  new Refusal(`The files hold more than ${what}, the most that one import takes. Export a shorter period.`);

export type CountRow = (cells: number) => void;

/** Counts the rows of all the files of one import, and refuses the first that is past a limit. */
export function rowCounter(): CountRow {
  let [rows, allCells] = [0, 0];
  return (cells) => {
    if (++rows > MAX_ROWS) throw tooMany(`${MAX_ROWS / 1000} thousand rows`);
    if ((allCells += cells) > MAX_CELLS) throw tooMany(`${MAX_CELLS / 1e6} million cells`);
  };
}
