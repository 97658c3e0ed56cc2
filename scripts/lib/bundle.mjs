import { readFileSync } from 'node:fs';
import { expandMacros } from './macros.mjs';
import { ROOT } from './shell.mjs';

const lingui = {
  name: 'lingui',
  setup(build) {
    build.onLoad({ filter: /\.po$/ }, async ({ path }) => {
      // Not at the top: this file is loaded before the packages are installed.
      const { catalogueModule } = await import('./catalogue.cjs');
      return { contents: catalogueModule(readFileSync(path, 'utf8')) };
    });
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const contents = await expandMacros(readFileSync(path, 'utf8'), path);
      return contents && { contents, loader: 'ts' };
    });
  },
};

/** Bundles TypeScript for plain Node, which cannot load it, and under --jitless cannot run a loader either. */
export async function bundle(entry, options) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    plugins: [lingui],
    logLevel: 'warning',
    outExtension: { '.js': '.mjs' },
    // These find files of their own at run time.
    external: ['@electric-sql/pglite', 'node-sqlite3-wasm', '@playwright/test', 'pg-native'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    ...options,
  });
}
