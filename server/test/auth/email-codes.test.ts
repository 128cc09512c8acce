import { MINUTE_MS, SECOND_MS } from '@stylist/domain/time/jst';
import { describe, expect } from 'vitest';
import {
  confirmReset,
  NEW_PASSWORD,
  receiveCode,
  receiveResetCode,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { signUpUser, type TestUser } from '../support/builders';
import { findTablesContaining } from '../support/database-rows';
import { countOutcomes, getOutcome } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';
import { test } from './fixtures';

const FLOWS = [
  {
    purpose: 'password reset',
    getCode: (server: TestServer, user: TestUser) => receiveResetCode(server, user.email),
    submitCode: (server: TestServer, _user: TestUser, input: object) => confirmReset(server, input),
  },
  {
    purpose: 'email confirmation',
    getCode: (server: TestServer, user: TestUser) =>
      receiveCode(server, user.post('/me/email/code')),
    submitCode: (_server: TestServer, user: TestUser, input: object) =>
      user.post('/me/email/confirm', input),
  },
];

function buildWrongGuess({ challengeId, code }: { challengeId: string; code: string }) {
  return { challengeId, code: code === '00000000' ? '00000001' : '00000000' };
}

describe.for(FLOWS)('a code for $purpose', ({ getCode, submitCode }) => {
  test.for([
    [10 * MINUTE_MS - SECOND_MS, 'success'],
    [10 * MINUTE_MS + SECOND_MS, 'invalid_code'],
  ] as const)('after %i ms gives %s', async ([ageMs, outcome], { server, user }) => {
    const input = await getCode(server, user);

    server.clock.advanceBy(ageMs);

    expect(getOutcome(await submitCode(server, user, input))).toBe(outcome);
  });

  test.for([
    [4, 'success'],
    [5, 'invalid_code'],
  ] as const)(
    'after %i concurrent wrong guesses gives %s',
    async ([guessCount, outcome], { server, user }) => {
      const input = await getCode(server, user);

      const guesses = await Promise.all(
        Array.from({ length: guessCount }, () => submitCode(server, user, buildWrongGuess(input))),
      );

      expect(countOutcomes(guesses)).toEqual({ invalid_code: guessCount });
      expect(getOutcome(await submitCode(server, user, input))).toBe(outcome);
    },
  );

  test('cannot be reused', async ({ server, user }) => {
    const input = await getCode(server, user);
    await requireSuccess(submitCode(server, user, input));

    expect(getOutcome(await submitCode(server, user, input))).toBe('invalid_code');
  });

  test('succeeds once when submitted concurrently', async ({ server, user }) => {
    const input = await getCode(server, user);

    const responses = await Promise.all([1, 2, 3].map(() => submitCode(server, user, input)));

    expect(countOutcomes(responses)).toEqual({ success: 1, invalid_code: 2 });
  });

  test('is not stored in plain text', async ({ server, user }) => {
    const { code } = await getCode(server, user);

    expect(await findTablesContaining(server, code)).toEqual([]);
  });

  test('is revoked by a password change', async ({ server, user }) => {
    const input = await getCode(server, user);
    await requireSuccess(
      user.put('/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD }),
    );

    expect(getOutcome(await submitCode(server, user, input))).toBe('invalid_code');
  });
});

test('a code sent to a new address cannot reset the password', async ({ server, user }) => {
  const change = { email: 'new@example.com', password: PASSWORD };
  const input = await receiveCode(server, user.post('/me/email/change', change));

  expect(getOutcome(await confirmReset(server, input))).toBe('invalid_code');
});

test('a confirmation code does not work for another user', async ({ server, user }) => {
  const input = await receiveCode(server, user.post('/me/email/code'));
  const otherUser = await signUpUser(server, 'hairdresser');

  expect(getOutcome(await otherUser.post('/me/email/confirm', input))).toBe('invalid_code');
});

test('a stranger who requests and exhausts a reset code does not invalidate that of the user', async ({
  server,
  user,
}) => {
  const input = await receiveResetCode(server, user.email);
  const guess = buildWrongGuess(await receiveResetCode(server, user.email));
  await Promise.all(Array.from({ length: 5 }, () => confirmReset(server, guess)));

  expect(getOutcome(await confirmReset(server, input))).toBe('success');
});
