import { APP } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

await install();
run('expo', ['start', '--localhost', ...process.argv.slice(2)], { cwd: APP });
