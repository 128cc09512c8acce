import { describe, expect } from 'vitest';
import { createBooking, requestBooking, type TestSalon } from '../support/builders';
import { snapshotTables } from '../support/database-state';
import { test } from '../support/rental-fixtures';
import { getIds, matchFieldError, matchRefusal } from '../support/responses';
import { toJst } from '../support/test-clock';

function requestSeatChange({ staff, seatId }: TestSalon, patch: object) {
  return staff.patch(`/seats/${seatId}`, patch);
}

test('a renamed seat keeps its position', async ({ salon }) => {
  await requestSeatChange(salon, { label: '窓側' });

  const { body } = await salon.staff.get(`/salons/${salon.id}`);

  expect(body.seats).toMatchObject([{ label: '窓側', active: true }, { label: 'B' }]);
});

test('refuses a label that another seat has', async ({ salon }) => {
  const added = await salon.staff.post(`/salons/${salon.id}/seats`, { label: ' B ' });
  const renamed = await requestSeatChange(salon, { label: 'B' });

  expect(added).toMatchObject(matchFieldError('label', 'duplicate'));
  expect(renamed).toMatchObject(matchFieldError('label', 'duplicate'));
});

test('refuses the 101st seat', async ({ server, salon }) => {
  await server.pool.query('insert into seats (salon_id, label) select $1, generate_series(3, 99)', [
    salon.id,
  ]);
  const path = `/salons/${salon.id}/seats`;

  expect(await salon.staff.post(path, { label: '100' })).toMatchObject({ status: 201 });
  expect(await salon.staff.post(path, { label: '101' })).toMatchObject(
    matchRefusal(409, 'seat_limit_reached'),
  );
});

describe('deactivation', () => {
  test('hides the seat from hairdressers but not from staff', async ({ salon, hairdresser }) => {
    await requestSeatChange(salon, { active: false });

    const path = `/salons/${salon.id}`;
    const grid = await hairdresser.get(`${path}/availability?date=2027-01-08`);
    expect(getIds(grid.body.seats)).toEqual([salon.seatIds[1]]);
    expect(getIds((await hairdresser.get(path)).body.seats)).toEqual([salon.seatIds[1]]);
    expect(getIds((await salon.staff.get(path)).body.seats)).toEqual(salon.seatIds);
  });

  test('prevents bookings until the seat is reactivated', async ({ salon, renter }) => {
    await requestSeatChange(salon, { active: false });
    const whileInactive = await requestBooking(renter, salon.seatId, '2027-01-08 10:00');
    await requestSeatChange(salon, { active: true });
    const whileActive = await requestBooking(renter, salon.seatId, '2027-01-08 10:00');

    expect(whileInactive).toMatchObject(matchRefusal(409, 'seat_inactive'));
    expect(whileActive.status).toBe(201);
  });

  test('is refused with the bookings on the seat that have not ended', async ({
    server,
    salon,
    renter,
  }) => {
    await createBooking(renter, salon.seatId, '2027-01-07 10:00');
    const inProgress = await createBooking(renter, salon.seatId, '2027-01-07 11:00');
    const future = await createBooking(renter, salon.seatId, '2027-03-01 10:00');
    await createBooking(renter, salon.seatIds[1], '2027-03-01 10:00');
    server.clock.setTime(toJst('2027-01-07 11:30'));
    await salon.staff.getAccessToken();
    const tablesBefore = await snapshotTables(server);

    const response = await requestSeatChange(salon, { active: false, label: '故障中' });

    expect(response).toMatchObject(
      matchRefusal(409, 'conflicting_bookings', { bookings: [inProgress, future] }),
    );
    expect(await snapshotTables(server)).toEqual(tablesBefore);
  });

  test('cancels the listed bookings with one reason', async ({ salon, renter }) => {
    const bookingIds = getIds([
      await createBooking(renter, salon.seatId, '2027-01-08 10:00'),
      await createBooking(renter, salon.seatId, '2027-01-09 10:00'),
    ]);

    const response = await requestSeatChange(salon, {
      active: false,
      cancelBookings: { bookingIds, reason: '故障' },
    });

    const cancelled = { status: 'cancelled_by_salon', cancelReason: '故障' };
    expect(response.body.active).toBe(false);
    expect((await renter.get('/bookings?period=past')).body.items).toMatchObject([
      cancelled,
      cancelled,
    ]);
  });
});
