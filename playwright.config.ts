import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

const port = process.env.E2E_PORT ?? '8765';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 30_000,
    launchOptions,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dist/cli/main.mjs serve',
    url: `http://127.0.0.1:${port}`,
    timeout: 180_000,
    env: { PORT: port, DATA_DIR: mkdtempSync(join(tmpdir(), 'gut-diary-e2e-')) },
  },
});
