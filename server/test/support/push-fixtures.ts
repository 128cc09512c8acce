import { pino } from 'pino';
import { vi } from 'vitest';
import { startExpoPushMock } from './expo-push-mock';
import { test as baseTest } from './fixtures';
import { startTestServer } from './test-server';

const log = pino({ enabled: false });

/**
 * Connects the real push adapter to the Expo mock. Only one test file can use it, because Expo's
 * SDK reads `EXPO_BASE_URL` once per process, when it is imported.
 */
export const test = baseTest.extend({
  expoMock: [
    async ({}, use) => {
      const mock = await startExpoPushMock();
      await use(mock);
      mock.stop();
    },
    { scope: 'file' },
  ],
  push: [
    async ({ expoMock }, use) => {
      vi.stubEnv('EXPO_BASE_URL', expoMock.origin);
      const { createExpoPushSender } = await import('../../src/adapters/expo-push-sender');
      await use(createExpoPushSender(log));
      vi.unstubAllEnvs();
    },
    { scope: 'file' },
  ],
  fileServer: [
    async ({ push }, use) => {
      const server = await startTestServer({ push, log });
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  expo: ({ expoMock }, use) => use(expoMock.resetState()),
});
