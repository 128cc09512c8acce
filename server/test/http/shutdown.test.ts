import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { buildServer } from '../../src/server';
import { test } from '../support/fixtures';
import type { TestServer } from '../support/test-server';

/** Opens a connection, starts the shutdown, and returns the response to `requestLines`. */
async function requestDuringShutdown({ deps }: TestServer, requestLines: string[]) {
  const app = await buildServer(deps);
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.addresses()[0].port, '127.0.0.1');
  await once(app.server, 'connection');

  const closed = app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  socket.write([...requestLines, 'host: localhost', '\r\n'].join('\r\n'));
  const [response] = await Promise.all([text(socket), closed]);
  return response;
}

test('a request in progress is answered, and its connection is then closed', async ({ server }) => {
  const app = await buildServer(server.deps);
  // Without a keep-alive timeout, only the shutdown can close the connection.
  app.server.keepAliveTimeout = 0;
  app.get('/slow', async () => {
    void app.close();
    await expect.poll(() => app.server.listening).toBe(false);
    return 'finished';
  });
  await app.listen({ host: '127.0.0.1', port: 0 });

  const socket = connect(app.addresses()[0].port, '127.0.0.1');
  socket.write('GET /slow HTTP/1.1\r\nhost: localhost\r\n\r\n');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 .*finished$/s);
});

test('a request that arrives on an open connection is served', async ({ server }) => {
  const response = await requestDuringShutdown(server, ['GET /readyz HTTP/1.1']);

  expect(response).toMatch(/^HTTP\/1.1 200 /);
});

test('a WebSocket upgrade on an open connection is refused', async ({ server }) => {
  const response = await requestDuringShutdown(server, [
    'GET /api/v1/socket HTTP/1.1',
    'connection: upgrade',
    'upgrade: websocket',
    'sec-websocket-version: 13',
    `sec-websocket-key: ${Buffer.alloc(16).toString('base64')}`,
  ]);

  expect(response).toMatch(/^HTTP\/1.1 404 /);
});
