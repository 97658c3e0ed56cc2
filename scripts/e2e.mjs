import { run } from './lib/shell.mjs';

await import('./build.mjs');
run('playwright', ['test', ...process.argv.slice(2)]);
