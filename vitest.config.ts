import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,cli}/test/**/*.test.ts'],
    // Far above any test's need: a slow machine must not fail one.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
