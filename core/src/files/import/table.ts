export interface Row {
  /** Where it starts in its file or sheet, from 1. */
  line: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
  /** A quotation mark was never closed, so its cells cannot be trusted. */
  broken?: boolean;
}

/** A CSV file, or one sheet of a workbook. */
export interface Table {
  name: string;
  rows: Row[];
  /** It came out of a workbook or an archive, which may well hold other things too. */
  packed: boolean;
}

/** Titles and export details can come before the column names. */
export const HEADER_SEARCH_ROWS = 30;

/** Lower case, with full-width letters and unusual spaces made plain. */
export const plain = (text: string): string => (/[^ -~]/.test(text) ? text.normalize('NFKC') : text).toLowerCase();

/** "Gas intensity" and "gas_intensity" are one name. */
export const keyOf = (text: string): string => plain(text).replace(/[^a-z0-9]/g, '');

/** A table whose columns are read by name. */
export interface NamedTable extends Table {
  header: Row;
  has(column: string): boolean;
  /** Empty where the table or the row lacks the column. */
  cell(row: Row, column: string): string;
}

/** The rows under the first row that has all these column names, or null without one. */
export function withColumns(table: Table, ...required: string[]): NamedTable | null {
  const start = table.rows.slice(0, HEADER_SEARCH_ROWS).findIndex(({ cells }) => {
    const names = cells.map(keyOf);
    return required.every((name) => names.includes(keyOf(name)));
  });
  const header = table.rows[start];
  if (!header) return null;
  const names = header.cells.map(keyOf);
  const indexes: Record<string, number> = {};
  const indexOf = (column: string) => (indexes[column] ??= names.indexOf(keyOf(column)));
  return {
    ...table,
    header,
    rows: table.rows.slice(start + 1),
    has: (column) => indexOf(column) >= 0,
    cell(row, column) {
      const index = indexOf(column);
      return index < 0 ? '' : (row.cells[index] ?? '');
    },
  };
}
