// Runs the `gut-diary` command from the checkout, first building what is stale.
import { pathToFileURL } from 'node:url';
import { buildCli, CLI } from './lib/buildCli.mjs';
import { buildWeb } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';

await install();
await buildCli();
if (process.argv[2] === 'serve') await buildWeb();
// npm moves to the project's root; paths are meant from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(CLI).href);
