import { buildServer } from '@stylist/server/server';
import { test } from '@stylist/server/test/support/fixtures';
import type { TestServer } from '@stylist/server/test/support/test-server';
import { expect, onTestFinished } from 'vitest';
import { allowAppOrigin } from './cors';

async function getPreflightHeaders(server: TestServer, host: string, origin: string) {
  const api = await buildServer(server.deps);
  onTestFinished(() => api.close());
  await allowAppOrigin(api, 8081);
  const headers = { host, origin, 'access-control-request-method': 'PUT' };
  const response = await api.inject({ method: 'OPTIONS', url: '/api/v1/me/profile', headers });
  return response.headers;
}

test.for(['localhost', 'laptop.example.com'])(
  'the app on %s may call the API with credentials',
  async (hostname, { server }) => {
    const origin = `http://${hostname}:8081`;

    expect(await getPreflightHeaders(server, `${hostname}:3000`, origin)).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-credentials': 'true',
      'access-control-allow-methods': expect.stringContaining('PUT'),
      'access-control-expose-headers': 'server-time',
    });
  },
);

test.for(['http://example.com:8081', 'http://localhost:8082'])(
  'the origin %s is not allowed',
  async (origin, { server }) => {
    const headers = await getPreflightHeaders(server, 'localhost:3000', origin);

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  },
);
