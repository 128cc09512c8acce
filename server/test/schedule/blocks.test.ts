import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createBooking, requestBooking } from '../support/builders';
import { listNotificationKinds, snapshotTables } from '../support/database-state';
import { requestBlock, test } from '../support/rental-fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';

const NOON = '2027-01-08 12:00';

test('a block prevents bookings until it is removed', async ({ salon, renter }) => {
  const block = await requireSuccess(requestBlock(salon, NOON));
  const whileBlocked = await requestBooking(renter, salon.seatId, '2027-01-08 12:45');
  await salon.staff.delete(`/blocks/${block.id}`);
  const afterRemoval = await requestBooking(renter, salon.seatId, '2027-01-08 12:45');

  expect(whileBlocked).toMatchObject(matchRefusal(409, 'slot_taken'));
  expect(afterRemoval.status).toBe(201);
});

test('a booking cannot be removed as a block', async ({ salon, renter }) => {
  const { id } = await createBooking(renter, salon.seatId, NOON);

  expect(await salon.staff.delete(`/blocks/${id}`)).toMatchObject(matchRefusal(404, 'not_found'));
});

describe('a block over bookings', () => {
  test('is refused with exactly the bookings that it overlaps', async ({ salon, renter }) => {
    await createBooking(renter, salon.seatId, '2027-01-08 11:00');
    await createBooking(renter, salon.seatIds[1], NOON);
    const overlapping = await createBooking(renter, salon.seatId, '2027-01-08 12:45');

    expect(await requestBlock(salon, NOON)).toMatchObject(
      matchRefusal(409, 'conflicting_bookings', { bookings: [overlapping] }),
    );
  });

  test('cancels a listed booking with the reason and a notification', async ({
    server,
    salon,
    renter,
  }) => {
    const { id } = await createBooking(renter, salon.seatId, NOON);

    await requestBlock(salon, NOON, { cancelBookings: { bookingIds: [id], reason: '点検' } });

    const { body } = await renter.get(`/bookings/${id}`);
    expect(body).toMatchObject({ status: 'cancelled_by_salon', cancelReason: '点検' });
    expect(await listNotificationKinds(server, renter, id)).toEqual(['booking_cancelled_by_salon']);
  });

  test('keeps a listed booking that it does not overlap', async ({ salon, renter }) => {
    const overlapping = await createBooking(renter, salon.seatId, NOON);
    const later = await createBooking(renter, salon.seatId, '2027-01-08 15:00');
    const cancelBookings = { bookingIds: [overlapping.id, later.id], reason: '点検' };

    await requestBlock(salon, NOON, { cancelBookings });

    expect((await renter.get('/bookings')).body.items).toEqual([later]);
  });

  test('is refused again if a booking was made after staff saw the list', async ({
    salon,
    renter,
  }) => {
    const seen = await createBooking(renter, salon.seatId, NOON, 1);
    const unseen = await createBooking(renter, salon.seatId, '2027-01-08 12:30', 1);
    const cancelBookings = { bookingIds: [seen.id], reason: '点検' };

    expect(await requestBlock(salon, NOON, { cancelBookings })).toMatchObject(
      matchRefusal(409, 'conflicting_bookings', { bookings: [seen, unseen] }),
    );
  });

  test('needs a reason to cancel', async ({ salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, NOON);
    const cancelBookings = { bookingIds: [id], reason: '　' };

    expect(await requestBlock(salon, NOON, { cancelBookings })).toMatchObject(
      matchFieldError('cancelBookings.reason', 'required'),
    );
  });

  test('cancels nothing if it then overlaps another block', async ({ server, salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, NOON, 1);
    await requestBlock(salon, '2027-01-08 12:30');
    const cancelBookings = { bookingIds: [id], reason: '点検' };
    const tablesBefore = await snapshotTables(server);

    const response = await requestBlock(salon, NOON, { cancelBookings });

    expect(response).toMatchObject(matchRefusal(409, 'slot_taken'));
    expect(await snapshotTables(server)).toEqual(tablesBefore);
  });
});
