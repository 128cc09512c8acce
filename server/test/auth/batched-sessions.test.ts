import { expect } from 'vitest';
import { authenticateToken } from '../../src/features/auth/authenticate';
import { signUpUser } from '../support/builders';
import { test } from '../support/fixtures';

test('tokens that share one query each get the result of their own session', async ({ server }) => {
  const hairdresser = await signUpUser(server, 'hairdresser');
  const signedOut = await signUpUser(server, 'hairdresser');
  const staff = await signUpUser(server, 'salon_staff');
  await signedOut.post('/auth/sign-out');
  const users = [staff, signedOut, hairdresser, staff];
  const tokens = await Promise.all(users.map((user) => user.getAccessToken()));

  const results = await Promise.allSettled(
    tokens.map((token) => authenticateToken(server.deps, token)),
  );

  expect(results).toMatchObject([
    { value: { userId: staff.id, role: 'salon_staff' } },
    { reason: { problem: { code: 'unauthenticated' } } },
    { value: { userId: hairdresser.id, role: 'hairdresser' } },
    { value: { userId: staff.id, role: 'salon_staff' } },
  ]);
});
