import { createRequire } from 'node:module';
import { defineConfig } from 'vitest/config';
import { expandMacros } from './scripts/lib/macros.mjs';

// Vite cannot bundle CommonJS into its own configuration.
const { catalogueModule } = createRequire(import.meta.url)('./scripts/lib/catalogue.cjs');

export default defineConfig({
  plugins: [
    { name: 'lingui', enforce: 'pre', transform: expandMacros },
    { name: 'catalogues', transform: (po, path) => (path.endsWith('.po') ? catalogueModule(po) : null) },
  ],
  test: {
    include: ['{core,server,cli}/test/**/*.test.ts'],
    // Far above any test's need: a slow machine must not fail one.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
