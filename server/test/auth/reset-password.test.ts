import { describe, expect } from 'vitest';
import {
  confirmReset,
  NEW_PASSWORD,
  receiveCode,
  receiveResetCode,
  requestSignIn,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { getOutcome, matchFieldError } from '../support/responses';
import { listMailSubjects, test } from './fixtures';

test('replaces the password', async ({ server, user }) => {
  await requireSuccess(confirmReset(server, await receiveResetCode(server, user.email)));

  expect(getOutcome(await requestSignIn(server, user.email))).toBe('invalid_credentials');
  expect(getOutcome(await requestSignIn(server, user.email, NEW_PASSWORD))).toBe('success');
});

test('mails the code, then an alert, in the language of the user', async ({ server, user }) => {
  await requireSuccess(confirmReset(server, await receiveResetCode(server, user.email)));

  expect(await listMailSubjects(server, user.email)).toEqual([
    'Your password reset code',
    'Your password was changed',
  ]);
});

test('answers both steps alike whether or not the address has an account', async ({
  server,
  user,
}) => {
  async function attemptReset(email: string) {
    const { status, body } = await server.anonymous.post('/auth/password-reset', { email });
    const confirmation = await confirmReset(server, { ...body, code: '00000000' });
    return [status, JSON.stringify(body).length, confirmation.body];
  }

  expect(await attemptReset('unknown@example.com')).toEqual(await attemptReset(user.email));
  expect(await listMailSubjects(server, 'unknown@example.com')).toEqual([]);
});

test('refuses a common password and keeps the code valid', async ({ server, user }) => {
  const input = await receiveResetCode(server, user.email);

  const response = await confirmReset(server, { ...input, newPassword: 'password' });

  expect(response).toMatchObject(matchFieldError('newPassword', 'password_too_common'));
  expect(getOutcome(await confirmReset(server, input))).toBe('success');
});

describe('for an unconfirmed address', () => {
  test.for([
    [undefined, 'birth_date_required'],
    ['1994-04-02', 'recovery_fact_mismatch'],
    ['平成6年4月1日', 'success'],
  ])('the birth date %s gives %s', async ([birthDate, outcome], { server, hairdresser }) => {
    const input = await receiveResetCode(server, hairdresser.email);

    expect(getOutcome(await confirmReset(server, { ...input, birthDate }))).toBe(outcome);
  });

  test.for([
    [undefined, 'salon_name_required'],
    ['別のサロン', 'recovery_fact_mismatch'],
    ['サンプルサロン表参道', 'success'],
  ])('the salon name %s gives %s', async ([salonName, outcome], { server, salon }) => {
    const input = await receiveResetCode(server, salon.staff.email);

    expect(getOutcome(await confirmReset(server, { ...input, salonName }))).toBe(outcome);
  });

  test('five wrong birth dates exhaust the code', async ({ server, hairdresser }) => {
    const input = await receiveResetCode(server, hairdresser.email);
    await Promise.all(
      [2, 3, 4, 5, 6].map((day) => confirmReset(server, { ...input, birthDate: `1994/4/${day}` })),
    );

    const response = await confirmReset(server, { ...input, birthDate: '1994/4/1' });

    expect(getOutcome(response)).toBe('invalid_code');
  });
});

test('needs no birth date for a confirmed address', async ({ server, hairdresser }) => {
  const confirmation = await receiveCode(server, hairdresser.post('/me/email/code'));
  await requireSuccess(hairdresser.post('/me/email/confirm', confirmation));

  const response = await confirmReset(server, await receiveResetCode(server, hairdresser.email));

  expect(getOutcome(response)).toBe('success');
});
