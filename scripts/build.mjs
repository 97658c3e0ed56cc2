import { buildCli } from './lib/buildCli.mjs';
import { buildWeb } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';

await install();
await buildCli();
await buildWeb();
