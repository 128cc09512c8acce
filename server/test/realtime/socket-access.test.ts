import { CLOSE_CODES } from '@stylist/domain/realtime/frames';
import { DAY_MS } from '@stylist/domain/time/jst';
import { expect } from 'vitest';
import { signUpUser } from '../support/builders';
import { test } from '../support/fixtures';
import { openSocket } from '../support/socket-client';

test.for([
  ['a request before authentication', 'ping', {}],
  ['an invalid token', 'authenticate', { accessToken: 'invalid' }],
])('%s is refused and closes the socket', async ([, type, data], { server }) => {
  const client = await openSocket(server.origin);

  const reply = await client.sendRequest(type, data);

  expect(reply.problem.code).toBe('unauthenticated');
  expect(await client.closeCode).toBe(CLOSE_CODES.unauthenticated);
});

test('an expired token is refused', async ({ server }) => {
  const accessToken = await (await signUpUser(server, 'hairdresser')).getAccessToken();
  const client = await openSocket(server.origin);
  server.clock.advanceBy(DAY_MS);

  const reply = await client.sendRequest('authenticate', { accessToken });

  expect(reply.problem.code).toBe('unauthenticated');
});
