import {defineConfig} from '@playwright/test';
import {launchOptions} from './e2e/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A pass at the second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    // Nowhere near Seoul, so that a time in the phone's zone would show.
    timezoneId: 'America/Los_Angeles',
    // A worker's requests would pass by `page.route`. The offline stories allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
  },
});
