import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

// The file names here do not match the default pattern, so `npm test` writes no screenshots.
export default defineConfig(baseConfig, {
  globalSetup: '../../server/test/support/create-template-database.ts',
  timeout: 20 * 60_000,
  projects: [
    { name: 'docs', testMatch: 'docs.screenshots.ts' },
    { name: 'audit', testMatch: 'audit.screenshots.ts' },
  ],
});
