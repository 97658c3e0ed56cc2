import { parseEitherOrder } from '../cells/date';
import { isBlank, parseBristol } from '../cells/values';
import type { ColumnOption } from '../questions';
import { HEADER_SEARCH_ROWS, type Row, type Table } from '../table';
import { mentions } from '../words/match';
import { roleOf, type Role } from './roles';

export const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 200;

export interface Column extends ColumnOption {
  index: number;
  role: Role | null;
  /** Its first cells that are not blank. */
  sample: string[];
}

export function cellOf(row: Row, column: Column | null | undefined): string {
  const cell = (column && row.cells[column.index]) ?? '';
  return isBlank(cell) ? '' : cell;
}

export const withRole = <C extends Column>(columns: C[], role: Role['is']): C | undefined =>
  columns.find((column) => column.role?.is === role);

export const optionOf = ({ number, name, examples }: Column): ColumnOption => ({ number, name, examples });

export function mostly({ sample }: Column, test: (cell: string) => unknown): boolean {
  // Most columns repeat a few values, and are settled by half of their sample.
  const known = new Map<string, boolean>();
  let [passed, failed] = [0, 0];
  for (const cell of sample) {
    if (!known.has(cell)) known.set(cell, Boolean(test(cell)));
    if (known.get(cell) ? ++passed * 2 >= sample.length : ++failed * 2 > sample.length) break;
  }
  return passed > 0 && passed * 2 >= sample.length;
}

const isDated = ({ cells }: Row) => cells.some((cell) => parseEitherOrder(cell));

const isKnown = (name: string) => roleOf(name) || mentions(name, 'when', 'bristol', 'type', 'stool', 'stools');

/** Of the rows with no date near the top, the one that looks most like column names. */
export function splitHeader({ rows }: Table): { header: Row | null; rows: Row[] } {
  let [start, best] = [-1, 1];
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const filled = row.cells.filter(Boolean).slice(0, MAX_COLUMNS);
    // Export details can hold a date too, but never beside a type.
    if (isDated(row) && filled.some((cell) => parseBristol(cell))) break;
    const score = isDated(row) ? 0 : filled.length + filled.filter(isKnown).length;
    if (isDated(row) && start >= 0 && filled.length > 2) break;
    // A list of times has one name above it.
    const isWide = filled.length > 1 || (start < 0 && rows.slice(0, SAMPLE_ROWS).every(({ cells }) => !cells[1]));
    if (isWide && score > best) [start, best] = [index, score];
  }
  return { header: rows[start] ?? null, rows: rows.slice(start + 1) };
}

/** With the roles that their names suggest. */
export function columnsOf(header: Row | null, rows: Row[]): Column[] {
  const width = Math.max(header?.cells.length ?? 0, ...rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  const columns: Column[] = [];
  for (let index = 0; index < Math.min(width, MAX_COLUMNS); index++) {
    const sample: string[] = [];
    for (let at = 0; at < rows.length && sample.length < SAMPLE_ROWS; at++) {
      const cell = rows[at]?.cells[index];
      if (cell && !isBlank(cell)) sample.push(cell);
    }
    const name = header?.cells[index] ?? '';
    const examples = [...new Set(sample)].slice(0, 3);
    columns.push({ index, number: index + 1, name, role: roleOf(name), sample, examples });
  }
  return columns;
}
