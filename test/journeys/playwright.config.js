import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../support/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../../build/journeys',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
