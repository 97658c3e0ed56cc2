// npm runs this before it packs the project or installs it from git, and also after a plain install.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { markInstalled } from './lib/install.mjs';
import { ROOT } from './lib/shell.mjs';

const command = process.env.npm_command;
if ((command === 'ci' || command === 'install') && existsSync(join(ROOT, 'node_modules/expo'))) await markInstalled();
if (command !== 'ci') await import('./build.mjs');
