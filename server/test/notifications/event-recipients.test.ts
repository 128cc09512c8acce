import { expect } from 'vitest';
import {
  applyToSalon,
  createBooking,
  createOffer,
  type TestSalon,
  type TestUser,
} from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { test } from '../support/rental-fixtures';
import type { TestServer } from '../support/test-server';

const START = '2027-01-15 10:00';

async function listKindsBySide(
  server: TestServer,
  salon: TestSalon,
  hairdresser: TestUser,
  subjectId: string,
) {
  return {
    salon: await listNotificationKinds(server, salon.staff, subjectId),
    hairdresser: await listNotificationKinds(server, hairdresser, subjectId),
  };
}

test('an application and its withdrawal notify the salon', async ({
  server,
  salon,
  hairdresser,
}) => {
  const id = await applyToSalon(hairdresser, salon);
  await hairdresser.post(`/applications/${id}/withdraw`);

  expect(await listKindsBySide(server, salon, hairdresser, id)).toEqual({
    salon: ['application_received', 'application_withdrawn'],
    hairdresser: [],
  });
});

test('a decline notifies the hairdresser', async ({ server, salon, hairdresser }) => {
  const id = await applyToSalon(hairdresser, salon);
  await salon.staff.post(`/applications/${id}/decline`);

  expect(await listKindsBySide(server, salon, hairdresser, id)).toEqual({
    salon: ['application_received'],
    hairdresser: ['application_declined'],
  });
});

test('an offer and its retraction notify the hairdresser', async ({
  server,
  salon,
  hairdresser,
}) => {
  const { id } = await createOffer(hairdresser, salon);
  await salon.staff.post(`/contracts/${id}/void`);

  expect(await listKindsBySide(server, salon, hairdresser, id)).toEqual({
    salon: [],
    hairdresser: ['contract_offered', 'contract_voided'],
  });
});

test('a signature notifies the salon, and its void the hairdresser', async ({
  server,
  salon,
  renter,
}) => {
  await salon.staff.post(`/contracts/${renter.contractId}/void`);

  expect(await listKindsBySide(server, salon, renter, renter.contractId)).toEqual({
    salon: ['contract_signed'],
    hairdresser: ['contract_offered', 'contract_voided'],
  });
});

test.for(['hairdresser', 'salon'])(
  'a cancellation by the %s notifies both sides',
  async (side, { server, salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, START);
    const user = side === 'salon' ? salon.staff : renter;
    await user.post(`/bookings/${id}/cancel`, { reason: '都合により' });

    expect(await listKindsBySide(server, salon, renter, id)).toEqual({
      salon: ['booking_created', `booking_cancelled_by_${side}`],
      hairdresser: [`booking_cancelled_by_${side}`],
    });
  },
);

test('a booking notifies the staff of its salon and nobody else', async ({
  server,
  salon,
  renter,
  hairdresser,
}) => {
  await applyToSalon(hairdresser, salon);
  const { id } = await createBooking(renter, salon.seatId, START);

  const { rows } = await server.pool.query(
    'select user_id from notifications where subject_id = $1',
    [id],
  );

  expect(rows).toEqual([{ user_id: salon.staff.id }]);
});
