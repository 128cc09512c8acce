import { expect } from 'vitest';
import { createLogger } from '../../src/core/logger';
import { buildServer } from '../../src/server';
import { test } from '../support/fixtures';

test('a response carries the id under which its request is logged', async ({ server }) => {
  const loggedIds = new Set();
  const log = createLogger('info', { write: (line) => loggedIds.add(JSON.parse(line).reqId) });
  const app = await buildServer({ ...server.deps, log });

  const response = await app.inject('/api/v1/me');
  await app.close();

  expect(response.headers['x-request-id']).toHaveLength(36);
  expect([...loggedIds]).toEqual([response.headers['x-request-id']]);
});
