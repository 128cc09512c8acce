import openapiToTypeScript from 'openapi-typescript';
import { expect } from 'vitest';
import { test } from '../support/fixtures';
import type { TestServer } from '../support/test-server';

async function fetchDocument({ origin }: TestServer) {
  return (await fetch(`${origin}/api/openapi.json`)).json();
}

test('serves a valid document, without authentication, from which a client can be generated', async ({
  server,
}) => {
  const document = await fetchDocument(server);

  expect(document).toMatchObject({
    openapi: '3.1.0',
    servers: [{ url: expect.stringMatching(/\/api\/v1$/) }],
  });
  expect(await openapiToTypeScript(document)).not.toHaveLength(0);
});

test.for([
  'GET /me',
  'PUT /me/profile',
  'GET /salons',
  'POST /salons',
  'PATCH /salons/{id}',
  'POST /salons/{id}/seats',
  'PATCH /seats/{id}',
  'GET /salons/{id}/availability',
  'GET /salons/{id}/schedule',
  'POST /applications',
  'POST /applications/{id}/contract',
  'POST /contracts/{id}/sign',
  'GET /contracts/{id}/pdf',
  'POST /bookings',
  'POST /bookings/{id}/cancel',
  'POST /blocks',
])(
  'documents %s with bearer authentication and a problem response',
  async (request, { server }) => {
    const [method, path] = request.split(' ');

    const { paths } = await fetchDocument(server);

    const { security, responses } = paths[path][method.toLowerCase()];
    expect(security).toEqual([{ bearerAuth: [] }]);
    expect(responses.default.content).toHaveProperty(['application/problem+json']);
  },
);

test('documents the body and the idempotency header of a booking', async ({ server }) => {
  const { requestBody, parameters } = (await fetchDocument(server)).paths['/bookings'].post;

  expect(parameters).toMatchObject([{ in: 'header', name: 'Idempotency-Key' }]);
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['seatId', 'slots', 'startAt'],
    properties: { slots: { type: 'integer', minimum: 1, maximum: 96 } },
  });
});

test.for(['/healthz', '/readyz'])(
  'serves %s outside the documented API',
  async (path, { server }) => {
    expect((await fetch(server.origin + path)).status).toBe(200);
    expect((await fetchDocument(server)).paths).not.toHaveProperty([path]);
  },
);
