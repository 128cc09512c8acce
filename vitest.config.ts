import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const PUSH_TEST = 'server/test/notifications/push.test.ts';

const DATABASE_TEST_OPTIONS = {
  globalSetup: 'server/test/support/create-template-database.ts',
  setupFiles: 'server/test/support/reduce-hash-cost.ts',
  // A zone that is neither JST nor UTC exposes any use of the process time zone.
  env: { TZ: 'America/Los_Angeles' },
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    // The default leaves one core unused, which is half of a two-core machine.
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], isolate: false } },
      // App modules without React Native imports. Jest runs the `.test.tsx` files.
      { test: { name: 'app', include: ['app/src/**/*.test.ts'], isolate: false } },
      {
        test: {
          ...DATABASE_TEST_OPTIONS,
          name: 'server',
          include: ['server/test/**/*.test.ts', 'app/test/**/*.test.ts', 'dev/**/*.test.ts'],
          exclude: [PUSH_TEST, '**/node_modules/**'],
          // Files share imported modules, which take longer to load than most files take to run.
          // Each file still has its own server and database.
          isolate: false,
        },
      },
      // Expo's SDK reads its base URL on import, so this file must not share imported modules.
      { test: { ...DATABASE_TEST_OPTIONS, name: 'push', include: [PUSH_TEST] } },
    ],
  },
});
