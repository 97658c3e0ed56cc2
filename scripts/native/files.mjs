import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const read = (...path) => readFileSync(join(...path), 'utf8');

/** Paths relative to the folder, at any depth. */
export const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => pattern.test(path))
    .sort();
