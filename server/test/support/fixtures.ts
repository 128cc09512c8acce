import { test as baseTest } from 'vitest';
import { TEST_START } from './test-clock';
import { startTestServer, type TestServer } from './test-server';

async function provideServer({}, use: (server: TestServer) => Promise<void>) {
  const server = await startTestServer();
  await use(server);
  await server.stop();
}

export const test = baseTest.extend<{
  fileServer: TestServer;
  /** Shared by the tests of a file, which create their own users. The clock is reset for each. */
  server: TestServer;
  /** A server with an empty database, for a test that reads across users or replaces a dependency. */
  isolatedServer: TestServer;
}>({
  fileServer: [provideServer, { scope: 'file' }],
  async server({ fileServer }, use) {
    fileServer.clock.setTime(TEST_START);
    await use(fileServer);
  },
  isolatedServer: provideServer,
});
