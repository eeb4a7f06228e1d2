import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { viewport: { width: 390, height: 844 }, timezoneId: 'Asia/Tokyo', launchOptions: getLaunchOptions() },
});
