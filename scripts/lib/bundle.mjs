import { ROOT } from './shell.mjs';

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
