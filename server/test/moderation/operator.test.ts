import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { runOperatorCommand } from '../../src/features/moderation/run-operator-command';
import {
  confirmReset,
  listItems,
  NEW_PASSWORD,
  receiveResetCode,
  requestSignIn,
  sendChatMessage,
} from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createBooking, requestBooking } from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { test } from '../support/rental-fixtures';
import { getIds, getOutcome } from '../support/responses';
import { SAMPLE_PROFILE } from '../support/sample-inputs';
import { TODAY, toJst } from '../support/test-clock';

test('lists a report once, despite a retry, until it is resolved', async ({
  server: { deps },
  salon,
  hairdresser,
}) => {
  const report = {
    pairId: `${salon.id}:${hairdresser.id}`,
    category: 'fraud',
    details: '住所が実在しません',
  };
  await requireSuccess(hairdresser.post('/reports', report, { 'idempotency-key': 'key' }));
  await requireSuccess(hairdresser.post('/reports', report, { 'idempotency-key': 'key' }));

  const reports = JSON.parse(await runOperatorCommand(deps, ['reports']));
  expect(reports).toMatchObject([
    { reporterId: hairdresser.id, salonId: salon.id, category: 'fraud', details: report.details },
  ]);

  await runOperatorCommand(deps, ['resolve-report', reports[0].id]);
  expect(await runOperatorCommand(deps, ['reports'])).toBe('[]');
});

test.for([[[]], [['suspend-user']], [['suspend-user', 'not-an-id']], [['unknown', randomUUID()]]])(
  'prints the usage for %j',
  async ([commandArguments], { server }) => {
    await expect(runOperatorCommand(server.deps, commandArguments)).rejects.toThrow(/^Usage:/);
  },
);

test('reports an unknown id', async ({ server }) => {
  await expect(runOperatorCommand(server.deps, ['suspend-salon', randomUUID()])).rejects.toThrow(
    'does not exist',
  );
});

describe('a suspended salon', () => {
  test('leaves search until it is restored', async ({ server, salon, hairdresser }) => {
    await runOperatorCommand(server.deps, ['suspend-salon', salon.id]);
    expect(getIds(await listItems(hairdresser, '/salons'))).not.toContain(salon.id);

    await runOperatorCommand(server.deps, ['restore-salon', salon.id]);
    expect(getIds(await listItems(hairdresser, '/salons'))).toContain(salon.id);
  });

  test('has its staff refused at sign-in until it is restored', async ({ server, salon }) => {
    await runOperatorCommand(server.deps, ['suspend-salon', salon.id]);
    expect(getOutcome(await requestSignIn(server, salon.staff.email))).toBe('account_suspended');

    await runOperatorCommand(server.deps, ['restore-salon', salon.id]);
    expect(getOutcome(await requestSignIn(server, salon.staff.email))).toBe('success');
  });

  test('has its future bookings cancelled, with a notification', async ({
    server,
    salon,
    renter,
  }) => {
    const { id } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');

    await runOperatorCommand(server.deps, ['suspend-salon', salon.id]);

    expect((await renter.get(`/bookings/${id}`)).body.status).toBe('cancelled_by_salon');
    expect(await listNotificationKinds(server, renter, id)).toEqual(['booking_cancelled_by_salon']);
  });

  test('takes no bookings or messages', async ({ server, salon, renter }) => {
    await runOperatorCommand(server.deps, ['suspend-salon', salon.id]);

    expect(getOutcome(await requestBooking(renter, salon.seatId, '2027-01-15 10:00'))).toBe(
      'party_unavailable',
    );
    expect(await sendChatMessage(server, renter, `${salon.id}:${renter.id}`)).toBe(
      'contact_unavailable',
    );
  });
});

describe('a suspended hairdresser', () => {
  test('is refused at sign-in until restored', async ({ server, hairdresser: { id, email } }) => {
    await runOperatorCommand(server.deps, ['suspend-user', id]);
    expect(getOutcome(await requestSignIn(server, email))).toBe('account_suspended');

    await runOperatorCommand(server.deps, ['restore-user', id]);
    expect(getOutcome(await requestSignIn(server, email))).toBe('success');
  });

  test('is not revealed to someone without the password', async ({
    server,
    hairdresser: { id, email },
  }) => {
    await runOperatorCommand(server.deps, ['suspend-user', id]);

    expect(getOutcome(await requestSignIn(server, email, 'wrong'))).toBe('invalid_credentials');
  });

  test('stays suspended after a password reset', async ({ server, hairdresser: { id, email } }) => {
    await runOperatorCommand(server.deps, ['suspend-user', id]);
    const input = await receiveResetCode(server, email);
    await requireSuccess(confirmReset(server, { ...input, birthDate: SAMPLE_PROFILE.birthDate }));

    expect(getOutcome(await requestSignIn(server, email, NEW_PASSWORD))).toBe('account_suspended');
  });

  test('loses future bookings, even past their cutoff, but not one in progress', async ({
    server,
    salon,
    renter,
  }) => {
    const { staff, seatId } = salon;
    const started = await createBooking(renter, seatId, `${TODAY} 10:00`);
    const future = await createBooking(renter, seatId, `${TODAY} 12:00`);
    server.clock.setTime(toJst(`${TODAY} 10:30`));

    await runOperatorCommand(server.deps, ['suspend-user', renter.id]);

    expect((await staff.get(`/bookings/${started.id}`)).body.status).toBe('confirmed');
    expect((await staff.get(`/bookings/${future.id}`)).body.status).toBe(
      'cancelled_by_hairdresser',
    );
    expect(await listNotificationKinds(server, staff, future.id)).toContain(
      'booking_cancelled_by_hairdresser',
    );
  });

  test('has no calendar feed', async ({ server, hairdresser }) => {
    const { url } = await requireSuccess(hairdresser.post('/me/calendar-feed'));

    await runOperatorCommand(server.deps, ['suspend-user', hairdresser.id]);

    expect((await fetch(url)).status).toBe(404);
  });
});
