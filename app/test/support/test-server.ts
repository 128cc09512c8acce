import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { afterAll, beforeAll, expect } from '@jest/globals';
import { createTestClock } from '@stylist/server/test/support/test-clock';
import { waitFor } from '@testing-library/react-native';
import { pendingRequests } from '../native-mocks/fetch';

export function waitForNetworkIdle() {
  return waitFor(() => expect(pendingRequests.size).toBe(0));
}

/** Gives the test file a real server, which runs its jobs and whose clock stays at `TEST_START`. */
export function setUpTestServer() {
  const server = { origin: '', clock: { now: createTestClock().now } };
  let connection: Socket;

  beforeAll(async () => {
    connection = connect(Number(process.env.TEST_SERVER_HOST_PORT), '127.0.0.1');
    [server.origin] = await once(connection.setEncoding('utf8'), 'data');
  });
  afterAll(async () => {
    await waitForNetworkIdle();
    connection.end();
  });
  return server;
}

export type TestServer = ReturnType<typeof setUpTestServer>;
