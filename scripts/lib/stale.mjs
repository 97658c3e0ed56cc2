import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.mjs';

function* filesIn(path) {
  if (!statSync(path).isDirectory()) yield path;
  else for (const name of readdirSync(path).sort()) yield* filesIn(join(path, name));
}

/** Calls `build` unless `stamp` shows that it last ran on the same inputs and settings. */
export async function whenStale({ stamp, inputs, settings = '' }, build) {
  const hash = createHash('sha256').update(settings);
  for (const input of inputs) {
    for (const file of filesIn(join(ROOT, input))) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stampFile = join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  await build();
  writeFileSync(stampFile, digest);
}
