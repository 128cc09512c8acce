import { describe, expect } from 'vitest';
import {
  confirmReset,
  NEW_PASSWORD,
  receiveCode,
  receiveResetCode,
  requestSignIn,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import type { TestUser } from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { getOutcome, matchFieldError } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';
import type { TestServer } from '../support/test-server';
import { listMailSubjects, test } from './fixtures';

test.for([
  'PUT /me/password',
  'POST /me/email/change',
  'POST /me/sessions/end',
  'PUT /team/owner',
  'DELETE /me',
])('%s with a wrong password changes nothing', async (request, { server, salon: { staff } }) => {
  const [method, path] = request.split(' ');
  const body = {
    password: `${PASSWORD} `,
    newPassword: NEW_PASSWORD,
    email: 'new@example.com',
    userId: staff.id,
  };
  const tablesBefore = await snapshotTables(server);

  const response = await staff.send(method, path, body);

  expect(response).toMatchObject(matchFieldError('password', 'password_incorrect'));
  expect(await snapshotTables(server)).toEqual(tablesBefore);
});

describe('a password change', () => {
  function requestChange(user: TestUser, newPassword = NEW_PASSWORD) {
    return user.put('/me/password', { password: PASSWORD, newPassword });
  }

  test('replaces the password and keeps the current session', async ({ server, user }) => {
    await requireSuccess(requestChange(user));

    expect(getOutcome(await requestSignIn(server, user.email))).toBe('invalid_credentials');
    expect(getOutcome(await requestSignIn(server, user.email, NEW_PASSWORD))).toBe('success');
    expect(getOutcome(await user.get('/me'))).toBe('success');
  });

  test('mails an alert', async ({ server, user }) => {
    await requireSuccess(requestChange(user));

    expect(await listMailSubjects(server, user.email)).toEqual(['Your password was changed']);
  });

  test.for([
    ['too_short', 'kq7!vx2'],
    ['password_too_common', 'password'],
    ['password_too_common', 'Stylist-Booking2027!'],
  ])('gives %s for the new password %s', async ([code, newPassword], { user }) => {
    expect(await requestChange(user, newPassword)).toMatchObject(
      matchFieldError('newPassword', code),
    );
  });
});

test('a code confirms the current address', async ({ server, user }) => {
  const input = await receiveCode(server, user.post('/me/email/code'));
  expect((await user.get('/me')).body.isEmailConfirmed).toBe(false);

  const { body } = await user.post('/me/email/confirm', input);

  expect(body).toMatchObject({ email: user.email, isEmailConfirmed: true });
});

describe('an email change', () => {
  function receiveChangeCode(server: TestServer, user: TestUser, email = `new-${user.email}`) {
    return receiveCode(server, user.post('/me/email/change', { email, password: PASSWORD }));
  }

  test('takes effect only with the code sent to the new address', async ({ server, user }) => {
    const newEmail = `new-${user.email}`;
    const input = await receiveChangeCode(server, user, newEmail);
    expect(await listMailSubjects(server, newEmail)).toEqual(['Your email confirmation code']);
    expect((await user.get('/me')).body.email).toBe(user.email);

    await requireSuccess(user.post('/me/email/confirm', input));

    expect(getOutcome(await requestSignIn(server, newEmail))).toBe('success');
    expect(getOutcome(await requestSignIn(server, user.email))).toBe('invalid_credentials');
  });

  test('alerts the old address', async ({ server, user }) => {
    await requireSuccess(user.post('/me/email/confirm', await receiveChangeCode(server, user)));

    expect(await listMailSubjects(server, user.email)).toEqual(['Your email address was changed']);
  });

  test('names the contact page in the alert', async ({ server, user }) => {
    await requireSuccess(user.post('/me/email/confirm', await receiveChangeCode(server, user)));
    await server.runJobs();

    expect(server.sentMails.at(-1)?.text).toContain('Contact: https://example.com/support');
  });

  test('revokes a reset code sent to the old address', async ({ server, user }) => {
    const resetInput = await receiveResetCode(server, user.email);
    await requireSuccess(user.post('/me/email/confirm', await receiveChangeCode(server, user)));

    expect(getOutcome(await confirmReset(server, resetInput))).toBe('invalid_code');
  });

  test('reveals a taken address only to someone who has its code', async ({
    server,
    user,
    hairdresser,
  }) => {
    const input = await receiveChangeCode(server, user, hairdresser.email);

    expect(getOutcome(await user.post('/me/email/confirm', input))).toBe('email_taken');
  });
});
