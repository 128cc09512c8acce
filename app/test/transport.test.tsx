import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { afterEach, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { createStorage } from '../src/adapters/storage';
import { NetworkError } from '../src/core/api/errors';
import { createTransport } from '../src/core/api/transport';
import { createServerClock } from '../src/core/clock/server-clock';
import { ExpoFetchModule } from './native-mocks/fetch';

const JSON_HEADERS = { 'content-type': 'application/json' };

let server: Server;
afterEach(() => void server.close());

async function sendRequest(handleRequest: RequestListener, init?: RequestInit) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const transport = createTransport(createServerClock(createStorage()));
  return transport(new Request(`http://127.0.0.1:${server.address().port}`, init));
}

test('Japanese text in a JSON response is decoded as UTF-8', async () => {
  const response = await sendRequest((_request, reply) =>
    reply.writeHead(200, JSON_HEADERS).end('{"name":"𠮷田 花子"}'),
  );

  expect(await response.json()).toEqual({ name: '𠮷田 花子' });
});

test('a binary response keeps its bytes', async () => {
  const content = Buffer.from([0x00, 0x80, 0xff]);
  const response = await sendRequest((_request, reply) => reply.end(content));

  expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
});

test('a connection lost during the body is a network error by the timeout', async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  const readBody = jest.spyOn(ExpoFetchModule.NativeResponse.prototype, 'readBody');

  const outcome = sendRequest((_request, reply) =>
    reply.writeHead(200, JSON_HEADERS).write('{"items":[', () => reply.destroy()),
  ).catch((error) => error);
  await waitFor(() => expect(readBody).toHaveBeenCalled());
  timeout.abort();

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test.each([
  ['application/json', 30_000],
  ['application/octet-stream', 120_000],
])('a request of type %s times out after %i ms', async (contentType, expectedTimeoutMs) => {
  const createTimeoutSignal = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(new AbortController().signal);

  await sendRequest((_request, reply) => reply.writeHead(204).end(), {
    method: 'POST',
    headers: { 'content-type': contentType },
    body: '{}',
  });

  expect(createTimeoutSignal).toHaveBeenLastCalledWith(expectedTimeoutMs);
});
