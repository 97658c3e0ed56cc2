// Runs a TypeScript file: node scripts/run.mjs [--jitless] FILE [ARGUMENTS...]
import { join } from 'node:path';
import { bundle } from './lib/bundle.mjs';
import { install } from './lib/install.mjs';
import { ROOT, run } from './lib/shell.mjs';

const words = process.argv.slice(2);
const nodeFlags = words.splice(
  0,
  words.findIndex((word) => !word.startsWith('--')),
);
const [file, ...args] = words;
const outfile = join(ROOT, '.build', `${file.replace(/\W/g, '-')}.mjs`);

await install();
await bundle(file, { outfile, loader: { '.ttf': 'binary' } });
run(process.execPath, [...nodeFlags, outfile, ...args]);
