import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from '../lib/shell.mjs';

export const read = (...path) => readFileSync(join(...path), 'utf8');

/** Paths relative to the folder, at any depth. */
export const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => pattern.test(path))
    .sort();

/** The languages that the screens have besides English. */
export const TRANSLATED = filesIn(join(ROOT, 'core/locales'), /\.po$/).map((name) => basename(name, '.po'));
