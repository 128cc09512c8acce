import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], isolate: false } },
      // App modules without React Native imports. Jest runs the `.test.tsx` files.
      { test: { name: 'app', include: ['app/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts', 'dev/**/*.test.ts'],
          globalSetup: 'server/test/support/create-template-database.ts',
          // Files share imported modules, which take longer to load than most files take to run.
          // Each file still has its own server and database.
          isolate: false,
          // A zone that is neither JST nor UTC exposes any use of the process time zone.
          env: { TZ: 'America/Los_Angeles' },
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
