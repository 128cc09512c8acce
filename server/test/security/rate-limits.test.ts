import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createSession,
  requestSignIn,
  SAMPLE_JPEG,
  sendChatMessage,
} from '../support/account-requests';
import type { ApiClient } from '../support/api-client';
import { createSalon, signUpUser } from '../support/builders';
import { test } from '../support/rental-fixtures';
import { countOutcomes, getOutcome } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';
import { enableRateLimits, setUseCount, startPeerServer } from './rate-limit-setup';

const SIGN_IN_LIMIT = 15;

function guessPassword(client: ApiClient, forwardedFor: string, email = 'unknown@example.com') {
  return client.post(
    '/auth/sign-in',
    { email, password: 'wrong' },
    { 'x-forwarded-for': forwardedFor },
  );
}

const ID = randomUUID();
const EMAIL = { email: 'limited@example.com' };
const CODE = { challengeId: ID, code: '00000000' };
const MONTHS = 'firstMonth=2027-01&lastMonth=2027-01';

test.for([
  [
    'POST /auth/sign-up',
    60,
    'signUpPerAddress',
    { ...EMAIL, password: PASSWORD, role: 'hairdresser' },
  ],
  ['POST /auth/sign-in', 300, 'signInPerAddress', { ...EMAIL, password: 'wrong' }],
  ['POST /auth/sign-in', 15, 'signInPerAddressAndEmail', { ...EMAIL, password: 'wrong' }],
  ['POST /auth/password-reset', 100, 'resetPerAddress', EMAIL],
  ['POST /auth/password-reset', 5, 'resetPerAddressAndEmail', EMAIL],
  ['POST /auth/password-reset/confirm', 100, 'resetPerAddress', { ...CODE, newPassword: PASSWORD }],
  ['DELETE /me', 15, 'passwordCheckPerSession', { password: 'wrong' }],
  ['POST /me/email/code', 20, 'codePerUser', undefined],
  ['POST /me/email/change', 20, 'codePerUser', { ...EMAIL, password: PASSWORD }],
  ['POST /me/email/confirm', 20, 'codePerUser', CODE],
  ['POST /team/invitations', 20, 'codePerUser', undefined],
  ['POST /team/join', 20, 'codePerUser', { code: '2222-2222-2222', displayName: '見本' }],
  ['POST /applications', 30, 'applyPerUser', { salonIds: [ID] }],
  ['POST /resume-photos', 60, 'uploadPerUser', SAMPLE_JPEG],
  ['POST /salon-photos', 60, 'uploadPerUser', SAMPLE_JPEG],
  ['POST /reports', 20, 'reportPerUser', { pairId: `${ID}:${ID}`, category: 'spam', details: '' }],
  ['GET /me/export', 30, 'exportPerUser', undefined],
  [`GET /exports/bookings.csv?${MONTHS}`, 30, 'exportPerUser', undefined],
  [`GET /exports/invoices.csv?${MONTHS}`, 30, 'exportPerUser', undefined],
] as const)(
  '%s is refused after %i uses of %s',
  async ([request, limit, limitName, body], { server }) => {
    const [method, path] = request.split(' ');
    const isStaffRoute = /^\/(team|salon)/.test(path);
    const user = isStaffRoute
      ? (await createSalon(server)).staff
      : await signUpUser(server, 'hairdresser');
    await enableRateLimits(server);
    await user.send(method, path, body);
    await setUseCount(server, limitName, limit - 1);

    expect(getOutcome(await user.send(method, path, body))).not.toBe('rate_limited');
    expect(getOutcome(await user.send(method, path, body))).toBe('rate_limited');
  },
);

test('the 121st message of a user is refused, while the other party can still write', async ({
  server,
  salon,
  hairdresser,
}) => {
  const threadId = `${salon.id}:${hairdresser.id}`;
  await enableRateLimits(server);
  await sendChatMessage(server, hairdresser, threadId);
  await setUseCount(server, 'messagePerUser', 119);

  expect(await sendChatMessage(server, hairdresser, threadId)).toBe('success');
  expect(await sendChatMessage(server, hairdresser, threadId)).toBe('rate_limited');
  expect(await sendChatMessage(server, salon.staff, threadId)).toBe('success');
});

test('two servers share one count under concurrent requests', async ({ server }) => {
  const clients = [server.anonymous, await startPeerServer(server)];
  await enableRateLimits(server);

  const responses = await Promise.all(
    Array.from({ length: 10 }, (_value, index) =>
      clients[index % 2].post('/auth/password-reset', EMAIL),
    ),
  );

  expect(countOutcomes(responses)).toEqual({ success: 5, rate_limited: 5 });
});

test('a session that has exhausted its password checks can be ended from another', async ({
  server,
  hairdresser,
}) => {
  const stolenSession = await createSession(server, hairdresser);
  await enableRateLimits(server);
  await stolenSession.delete('/me', { password: 'wrong' });
  await setUseCount(server, 'passwordCheckPerSession', 15);

  expect(getOutcome(await hairdresser.post('/me/sessions/end', { password: PASSWORD }))).toBe(
    'success',
  );
});

describe('once an address has exhausted its guesses for an email', () => {
  async function exhaustGuesses(
    server: TestServer,
    client: ApiClient,
    forwardedFor: string,
    email?: string,
  ) {
    await enableRateLimits(server);
    await guessPassword(client, forwardedFor, email);
    await setUseCount(server, 'signInPerAddressAndEmail', SIGN_IN_LIMIT);
  }

  test('the refusal says when to retry', async ({ server }) => {
    await exhaustGuesses(server, server.anonymous, '192.0.2.1');

    const { status, headers, body } = await guessPassword(server.anonymous, '192.0.2.1');

    expect(status).toBe(429);
    expect(body.retryAfterSeconds).toBeGreaterThan(0);
    expect(headers.get('retry-after')).toBe(String(body.retryAfterSeconds));
  });

  test('it may guess again after the window has expired', async ({ server }) => {
    await exhaustGuesses(server, server.anonymous, '192.0.2.1');

    await server.pool.query('update rate_limits set expire = expire - 15 * 60 * 1000');

    expect(getOutcome(await guessPassword(server.anonymous, '192.0.2.1'))).toBe(
      'invalid_credentials',
    );
  });

  test('the user still signs in from another address', async ({
    server,
    hairdresser: { email },
  }) => {
    await exhaustGuesses(server, server.anonymous, '192.0.2.1', email);

    const response = await requestSignIn(server, email, PASSWORD, {
      'x-forwarded-for': '192.0.2.2',
    });

    expect(getOutcome(response)).toBe('success');
  });

  test.for([
    [' Unknown@Example.COM ', 'rate_limited'],
    ['colleague@example.com', 'invalid_credentials'],
  ])('a guess for %j gives %s', async ([email, outcome], { server }) => {
    await exhaustGuesses(server, server.anonymous, '192.0.2.1');

    expect(getOutcome(await guessPassword(server.anonymous, '192.0.2.1', email))).toBe(outcome);
  });

  test.for([
    ['192.0.2.1', '198.51.100.1, 192.0.2.1', 'rate_limited'],
    ['192.0.2.1', '::ffff:192.0.2.1', 'rate_limited'],
    ['192.0.2.1:50000', '192.0.2.1:50001', 'rate_limited'],
    ['2001:db8::1', '[2001:db8::2]:50000', 'rate_limited'],
    ['2001:db8::1', '2001:db8:0:1::1', 'invalid_credentials'],
  ])(
    'after %s, a trusted proxy forwarding %s gives %s',
    async ([first, second, outcome], { server }) => {
      await exhaustGuesses(server, server.anonymous, first);

      expect(getOutcome(await guessPassword(server.anonymous, second))).toBe(outcome);
    },
  );

  test('an untrusted peer gains nothing from another X-Forwarded-For', async ({ server }) => {
    const client = await startPeerServer(server, { trustedProxies: [] });
    await exhaustGuesses(server, client, '192.0.2.1');

    expect(getOutcome(await guessPassword(client, '192.0.2.2'))).toBe('rate_limited');
  });

  test('the counters hold neither the address nor the email', async ({ server }) => {
    await exhaustGuesses(server, server.anonymous, '192.0.2.1');

    const { rows } = await server.pool.query('select key from rate_limits');

    expect(JSON.stringify(rows)).not.toMatch(/192\.0\.2\.1|example\.com/);
  });
});
