import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../support/chromium.js';

// Each worker's server holds database connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 6;

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../../build/journeys',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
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
