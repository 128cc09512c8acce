import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { runOperatorCommand } from '../../src/features/moderation/run-operator-command';
import { receiveCode } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createBooking, createColleague, signUpUser, type TestUser } from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { runWithWritesBlocked, waitForBlockedQueries } from '../support/interleave-requests';
import { test } from '../support/rental-fixtures';
import { getOutcome } from '../support/responses';
import type { TestServer } from '../support/test-server';

async function confirmEmail(server: TestServer, user: TestUser) {
  const input = await receiveCode(server, user.post('/me/email/code'));
  await requireSuccess(user.post('/me/email/confirm', input));
}

async function showUser({ deps }: TestServer, email: string) {
  return JSON.parse(await runOperatorCommand(deps, ['show-user', email]));
}

function deleteUnconfirmedUser({ deps }: TestServer, userId: string) {
  return runOperatorCommand(deps, ['delete-unconfirmed-user', userId]);
}

describe('show-user', () => {
  test('normalizes the email', async ({ server, hairdresser: { id, email } }) => {
    expect(await showUser(server, ` ${email.toUpperCase()} `)).toMatchObject({
      id,
      role: 'hairdresser',
    });
  });

  test('prints whether the email is confirmed', async ({ server, hairdresser }) => {
    expect((await showUser(server, hairdresser.email)).isEmailConfirmed).toBe(false);

    await confirmEmail(server, hairdresser);

    expect((await showUser(server, hairdresser.email)).isEmailConfirmed).toBe(true);
  });

  test('prints what a deletion would cancel', async ({ server, salon, renter }) => {
    await createBooking(renter, salon.seatId, '2027-01-15 10:00');

    expect((await showUser(server, renter.email)).deletion).toMatchObject({
      futureBookingCount: 1,
      signedContractCount: 1,
    });
  });

  test('lists the colleagues of a staff member', async ({ server, salon }) => {
    const { id } = await createColleague(server, salon);

    expect((await showUser(server, salon.staff.email)).colleagues).toMatchObject([{ id }]);
  });

  test('reports an email without an account', async ({ server }) => {
    await expect(showUser(server, 'nobody@example.com')).rejects.toThrow('does not exist');
  });

  test.for([[['show-user']], [['show-user', 'not-an-email']]])(
    'prints the usage for %j',
    async ([commandArguments], { server }) => {
      await expect(runOperatorCommand(server.deps, commandArguments)).rejects.toThrow(/^Usage:/);
    },
  );
});

describe('delete-unconfirmed-user', () => {
  test('frees the email for a new account that inherits nothing', async ({
    server,
    hairdresser,
  }) => {
    await deleteUnconfirmedUser(server, hairdresser.id);

    const newUser = await signUpUser(server, 'hairdresser', { email: hairdresser.email });
    expect((await newUser.get('/me')).body).toMatchObject({
      email: hairdresser.email,
      hasProfile: false,
    });
  });

  test('ends the sessions of the deleted user', async ({ server, hairdresser }) => {
    await deleteUnconfirmedUser(server, hairdresser.id);

    expect(getOutcome(await hairdresser.get('/me'))).toBe('unauthenticated');
  });

  test('cancels future bookings, with a notification', async ({ server, salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');

    await deleteUnconfirmedUser(server, renter.id);

    expect((await salon.staff.get(`/bookings/${id}`)).body.status).toBe('cancelled_by_hairdresser');
    expect(await listNotificationKinds(server, salon.staff, id)).toContain(
      'booking_cancelled_by_hairdresser',
    );
  });

  test('closes the salon of its last staff member', async ({ server, salon, hairdresser }) => {
    await deleteUnconfirmedUser(server, salon.staff.id);

    const { body } = await hairdresser.post('/applications', { salonIds: [salon.id] });
    expect(body.items).toMatchObject([{ outcome: 'salon_unavailable' }]);
  });

  test('refuses a confirmed user, who stays signed in', async ({ server, hairdresser }) => {
    await confirmEmail(server, hairdresser);

    await expect(deleteUnconfirmedUser(server, hairdresser.id)).rejects.toThrow(
      'the email was confirmed',
    );
    expect(getOutcome(await hairdresser.get('/me'))).toBe('success');
  });

  test('refuses a user whose confirmation is in progress', async ({ server, hairdresser }) => {
    const input = await receiveCode(server, hairdresser.post('/me/email/code'));

    const { results } = await runWithWritesBlocked(server, 'users', async () => {
      const confirmation = requireSuccess(hairdresser.post('/me/email/confirm', input));
      await waitForBlockedQueries(server, 1);
      const deletion = deleteUnconfirmedUser(server, hairdresser.id);
      await waitForBlockedQueries(server, 2);
      return { results: Promise.allSettled([confirmation, deletion]) };
    });

    expect(await results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { message: expect.stringContaining('the email was confirmed') } },
    ]);
  });

  test('refuses an owner until a colleague has taken over', async ({ server, salon }) => {
    const colleague = await createColleague(server, salon);
    await expect(deleteUnconfirmedUser(server, salon.staff.id)).rejects.toThrow(
      'hand the salon over',
    );

    await runOperatorCommand(server.deps, ['make-owner', colleague.id]);
    await deleteUnconfirmedUser(server, salon.staff.id);

    expect((await colleague.get('/team')).body.members).toMatchObject([
      { id: colleague.id, isOwner: true },
    ]);
  });

  test('reports an unknown id', async ({ server }) => {
    await expect(deleteUnconfirmedUser(server, randomUUID())).rejects.toThrow('does not exist');
  });
});

test('make-owner refuses a user without a salon', async ({ server, hairdresser }) => {
  await expect(runOperatorCommand(server.deps, ['make-owner', hairdresser.id])).rejects.toThrow(
    'belongs to no salon',
  );
});
