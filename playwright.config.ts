import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/serveBuilds.ts',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    // Only the offline tests install one.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
  },
});
