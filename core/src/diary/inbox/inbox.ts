/** A folder with one file for each quick log that the diary has not taken in yet. */
export interface Inbox {
  /** The names of finished files. */
  list(): string[];
  read(name: string): Promise<string>;
  /** The file appears whole or not at all. */
  add(name: string, text: string): void;
  remove(name: string): void;
  /** Keeps a damaged file, where `list` no longer sees it. */
  setAside(name: string): void;
  countSetAside(): number;
}
