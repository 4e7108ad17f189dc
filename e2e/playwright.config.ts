import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // A small phone, set to a zone far from India's so that code which leans on the device's zone fails.
  use: {
    viewport: { width: 360, height: 640 },
    timezoneId: 'America/Los_Angeles',
    // Each test would copy the whole app into a new profile. Those about installing allow it.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    // A test's page lives for seconds, so optimising its code costs more than it gains.
    launchOptions: launchOptions('--js-flags=--no-turbofan --no-maglev'),
  },
});
