import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

// The file names here do not match the default pattern, so `npm test` runs without coturn.
export default defineConfig(baseConfig, {
  globalSetup: '../../server/test/support/create-template-database.ts',
  testMatch: '*.turn.ts',
  workers: 1,
});
