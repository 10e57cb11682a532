import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium.js';
import { TIME_ZONE } from './support/dates.js';

export default defineConfig({
  testDir: '.',
  testIgnore: 'e2e/gallery/**',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
