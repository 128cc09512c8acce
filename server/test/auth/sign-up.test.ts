import { expect } from 'vitest';
import { signUpUser } from '../support/builders';
import { test } from '../support/fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';
import { TEST_START } from '../support/test-clock';
import { requestSignUp } from './request-sign-up';

test.for(['hairdresser', 'salon_staff'])(
  'signs up as %s with no profile or salon',
  async (role, { server }) => {
    const { status, body } = await requestSignUp(server, { role });

    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      role,
      salonId: null,
      hasProfile: false,
      createdAt: TEST_START,
    });
    const me = await server.anonymous.get('/me', { authorization: `Bearer ${body.accessToken}` });
    expect(me.body).toEqual(body.user);
  },
);

test('trims and lowercases the email', async ({ server }) => {
  const { body } = await requestSignUp(server, { email: ' Mihon@Example.COM ' });

  expect(body.user.email).toBe('mihon@example.com');
});

test('refuses an email in use, whatever its case or role', async ({ server }) => {
  const { email } = await signUpUser(server, 'hairdresser');

  const response = await requestSignUp(server, { email: email.toUpperCase(), role: 'salon_staff' });

  expect(response).toMatchObject(matchRefusal(409, 'email_taken'));
});

test.for([
  ['8 lowercase letters', 'kqzvwxjm'],
  ['128 characters outside the BMP', `x${'𠮷'.repeat(127)}`],
])('accepts a password of %s', async ([, password], { server }) => {
  expect(await requestSignUp(server, { password })).toMatchObject({ status: 201 });
});

test.for([
  ['required', ''],
  ['too_short', 'kqzvwxj'],
  ['too_short', '𠮷😀𩸽🎉'],
  ['too_long', 'x'.padEnd(129, 'y')],
  ['password_too_common', 'password'],
  ['password_too_common', 'Password1'],
  ['password_too_common', '12345678'],
  ['password_too_common', '11111111'],
])('refuses a password as %s (%$)', async ([code, password], { server }) => {
  expect(await requestSignUp(server, { password })).toMatchObject(
    matchFieldError('password', code),
  );
});

test('stores equal passwords as different argon2id hashes', async ({ server }) => {
  const users = [await signUpUser(server, 'hairdresser'), await signUpUser(server, 'hairdresser')];

  const { rows } = await server.pool.query(
    'select distinct password_hash as hash from users where id = any($1)',
    [users.map(({ id }) => id)],
  );

  const expectedRow = { hash: expect.stringMatching(/^\$argon2id\$/) };
  expect(rows).toEqual([expectedRow, expectedRow]);
});
