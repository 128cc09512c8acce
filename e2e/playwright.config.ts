import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  globalSetup: '../server/test/support/create-template-database.ts',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A zone far from JST exposes any use of the device's time zone.
    timezoneId: 'America/Los_Angeles',
    // Precaching would slow every test and hide requests from `page.route`. Offline tests opt in.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
