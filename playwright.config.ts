import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: 'build/browser-tests',
  globalSetup: './tests/browser/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The timeouts detect a hang, and are far above the durations on a loaded machine.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // Each worker reads this file after the global setup has set PREVIEW_URL.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
