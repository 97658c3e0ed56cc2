import { pathToFileURL } from 'node:url';
import { bundle } from '../../scripts/lib/bundle.mjs';

/** Imports a module of the project that holds messages, whose macros Playwright would not expand. */
export async function importBundled(path) {
  const outfile = `.build/e2e/${process.pid}-${path.replace(/\W/g, '-')}.mjs`;
  await bundle(path, { outfile });
  return import(pathToFileURL(outfile).href);
}
