import { Refusal } from '@stylist/domain/refusals';
import { describe, expect, vi } from 'vitest';
import { listItems, requestDeletion } from '../support/account-requests';
import { requireSuccess } from '../support/api-client';
import { createBooking, createColleague, createOffer, signUpUser } from '../support/builders';
import { listNotificationKinds, snapshotTables } from '../support/database-state';
import { createInterview } from '../support/interview-builders';
import { createPopulatedSalon } from '../support/populated-salon';
import { test } from '../support/rental-fixtures';
import { getIds, getOutcome } from '../support/responses';
import { connectSocket } from '../support/socket-client';

test('both roles see the money owed and what would be cancelled', async ({ server }) => {
  const { renter, staff, colleague } = await createPopulatedSalon(server);
  await requireSuccess(requestDeletion(colleague));
  const expected = {
    requiresHandover: false,
    futureBookingCount: 1,
    pendingApplicationCount: 0,
    signedContractCount: 1,
    unbilledYen: 3000,
    unpaidYen: 2000,
  };

  expect((await renter.get('/me/deletion-preview')).body).toEqual({
    ...expected,
    closesSalon: false,
  });
  expect((await staff.get('/me/deletion-preview')).body).toEqual({
    ...expected,
    closesSalon: true,
  });
});

describe('a hairdresser', () => {
  test('has an open application withdrawn and its interview cancelled', async ({
    server,
    salon,
    hairdresser,
  }) => {
    const { id, applicationId } = await createInterview(hairdresser, salon);

    await requireSuccess(requestDeletion(hairdresser));

    expect((await salon.staff.get(`/applications/${applicationId}`)).body).toMatchObject({
      status: 'withdrawn',
      resumeSnapshot: null,
    });
    expect((await salon.staff.get(`/interviews/${id}`)).body.status).toBe('cancelled');
    expect(await listNotificationKinds(server, salon.staff, applicationId)).toContain(
      'application_withdrawn',
    );
  });

  test('can sign up again with the email, and inherits nothing', async ({
    server,
    salon,
    renter,
  }) => {
    await createBooking(renter, salon.seatId, '2027-01-15 10:00');
    await requireSuccess(requestDeletion(renter));

    const user = await signUpUser(server, 'hairdresser', { email: renter.email });

    for (const path of ['/applications', '/bookings', '/notifications'])
      expect(await listItems(user, path)).toEqual([]);
    expect((await user.get('/me')).body.hasProfile).toBe(false);
    expect(getOutcome(await user.get(`/contracts/${renter.contractId}`))).toBe('not_found');
  });

  test('keeps everything if the last step fails', async ({
    server,
    salon,
    renter,
    onTestFinished,
  }) => {
    await createBooking(renter, salon.seatId, '2027-01-15 10:00');
    vi.spyOn(server.deps.files, 'remove').mockRejectedValue(new Refusal('service_unavailable'));
    vi.spyOn(server.deps.log, 'error').mockReturnValue();
    onTestFinished(() => void vi.restoreAllMocks());
    const tablesBefore = await snapshotTables(server);

    expect(getOutcome(await requestDeletion(renter))).toBe('service_unavailable');
    expect(await snapshotTables(server)).toEqual(tablesBefore);
  });
});

describe('staff', () => {
  test('an owner with a colleague must hand over first', async ({ server, salon }) => {
    await createColleague(server, salon);

    expect(getOutcome(await requestDeletion(salon.staff))).toBe('handover_required');
    expect((await salon.staff.get('/me/deletion-preview')).body.requiresHandover).toBe(true);
  });

  test('the deletion of a colleague leaves the salon and its bookings intact', async ({
    server,
    salon,
    renter,
  }) => {
    const { id } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');

    await requireSuccess(requestDeletion(await createColleague(server, salon)));

    expect((await renter.get(`/salons/${salon.id}`)).body.active).toBe(true);
    expect((await renter.get(`/bookings/${id}`)).body.status).toBe('confirmed');
  });

  test('the deletion of a colleague refreshes the team of the owner', async ({ server, salon }) => {
    const colleague = await createColleague(server, salon);
    const { waitForFrame } = await connectSocket(server, salon.staff);

    await requireSuccess(requestDeletion(colleague));

    expect(await waitForFrame(({ type }) => type === 'changed')).toMatchObject({
      topics: ['account'],
    });
    expect(getIds((await salon.staff.get('/team')).body.members)).toEqual([salon.staff.id]);
  });

  test('the deletion of the last member declines an application and voids its offer', async ({
    server,
    salon,
    hairdresser,
  }) => {
    const { id, applicationId } = await createOffer(hairdresser, salon);

    await requireSuccess(requestDeletion(salon.staff));

    expect((await hairdresser.get(`/contracts/${id}`)).body.status).toBe('void');
    expect(await listNotificationKinds(server, hairdresser, applicationId)).toEqual([
      'application_declined',
    ]);
  });
});
