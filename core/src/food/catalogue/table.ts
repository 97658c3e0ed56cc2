/** The cells of each line of a data file. Empty lines and headings (#) are left out. */
export const rowsOf = (table: string): string[][] =>
  table
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('|').map((cell) => cell.trim()));

export const idsIn = (cell = ''): string[] => (cell ? cell.split(' ') : []);

export const listIn = (cell = ''): string[] => (cell ? cell.split(',').map((entry) => entry.trim()) : []);

/** "a>b" */
export function sidesOf(arrow: string): [from: string, to: string] {
  const [from = '', to = ''] = arrow.split('>');
  return [from.trim(), to.trim()];
}

/** An id and the signs around it. Each table's header says what they mean there. */
export interface Marked {
  id: string;
  isBracketed: boolean;
  sign: string;
}

export const markedIn = (cell?: string): Marked[] =>
  idsIn(cell).map((entry) => {
    if (entry.startsWith('(')) return { id: entry.slice(1, -1), isBracketed: true, sign: '' };
    const sign = '!?*'.includes(entry.slice(-1)) ? entry.slice(-1) : '';
    return { id: sign ? entry.slice(0, -1) : entry, isBracketed: false, sign };
  });

/** Tables are read on first use, never on import. */
export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}
