import { defineConfig } from 'vitest/config';
import { expandMacros } from './scripts/lib/macros.mjs';

export default defineConfig({
  plugins: [{ name: 'lingui', enforce: 'pre', transform: expandMacros }],
  test: {
    include: ['{core,server,cli}/test/**/*.test.ts'],
    // Far above any test's need: a slow machine must not fail one.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
