import { refusals } from '../messages';
import { MAX_ROWS, Refusal } from '../problems';

/** In characters. A note of a thousand full lines takes a fifth. */
export const MAX_ROW_LENGTH = 500_000;

/** The empty ones too. */
export const MAX_CELLS = 8_000_000;

export const rowTooLong = (file: string, line: number): Refusal =>
  new Refusal(refusals.rowTooLong(file, line, MAX_ROW_LENGTH));

export type CountRow = (cells: number) => void;

/** Counts the rows of all the files of one import, and refuses the first that is past a limit. */
export function rowCounter(): CountRow {
  let [rows, allCells] = [0, 0];
  return (cells) => {
    if (++rows > MAX_ROWS) throw new Refusal(refusals.tooManyRows(MAX_ROWS));
    if ((allCells += cells) > MAX_CELLS) throw new Refusal(refusals.tooManyCells(MAX_CELLS));
  };
}
