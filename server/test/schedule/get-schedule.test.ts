import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createBooking, type TestSalon } from '../support/builders';
import { requestBlock, test, updateSalon } from '../support/rental-fixtures';
import { getIds } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst, TOMORROW } from '../support/test-clock';

function getSchedule({ id, staff }: TestSalon, date = TOMORROW) {
  return requireSuccess(staff.get(`/salons/${id}/schedule?date=${date}`));
}

test('shows the bookings of the date with names, and its blocks with notes', async ({
  salon,
  renter,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await createBooking(renter, salon.seatId, '2027-01-09 10:00');
  await requestBlock(salon, `${TOMORROW} 12:00`, { note: '点検' });

  expect(await getSchedule(salon)).toMatchObject({
    seats: [{ label: 'A' }, { label: 'B' }],
    bookings: [{ hairdresserName: '見本 花子', startAt: toJst(`${TOMORROW} 10:00`) }],
    blocks: [{ note: '点検', endAt: toJst(`${TOMORROW} 13:00`) }],
  });
});

test('omits cancelled bookings', async ({ salon, renter }) => {
  const { id } = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);

  await renter.post(`/bookings/${id}/cancel`);

  expect((await getSchedule(salon)).bookings).toEqual([]);
});

test('shows on the next date a booking that crosses midnight, but not one that ends at it', async ({
  salon,
  renter,
}) => {
  await updateSalon(salon, { hours: buildDailyHours('18:00', '02:00') });
  const ending = await createBooking(renter, salon.seatIds[0], `${TOMORROW} 23:00`);
  const crossing = await createBooking(renter, salon.seatIds[1], `${TOMORROW} 23:15`);

  expect((await getSchedule(salon)).bookings).toEqual([ending, crossing]);
  expect((await getSchedule(salon, '2027-01-09')).bookings).toEqual([crossing]);
});

test('keeps the column of a deactivated seat on dates when it was used', async ({
  server,
  salon,
  renter,
}) => {
  await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  server.clock.setTime(toJst('2027-01-09 09:00'));

  await salon.staff.patch(`/seats/${salon.seatId}`, { active: false });

  expect(getIds((await getSchedule(salon)).seats)).toEqual(salon.seatIds);
  expect(getIds((await getSchedule(salon, '2027-01-09')).seats)).toEqual([salon.seatIds[1]]);
});

describe('after the hours are shortened', () => {
  test('staff are told which bookings lie outside them', async ({ salon, renter }) => {
    await createBooking(renter, salon.seatIds[0], `${TOMORROW} 17:00`);
    const outside = await createBooking(renter, salon.seatIds[1], `${TOMORROW} 17:15`);

    await updateSalon(salon, { hours: buildDailyHours('09:00', '18:00') });

    const { body } = await salon.staff.get(`/salons/${salon.id}/bookings-outside-hours`);
    expect(body.items).toEqual([outside]);
  });

  test('a booking on a day that is now closed stays confirmed and visible', async ({
    salon,
    renter,
  }) => {
    const booking = await createBooking(renter, salon.seatId, `${TOMORROW} 20:00`);

    await updateSalon(salon, { hours: [] });

    const grid = await renter.get(`/salons/${salon.id}/availability?date=${TOMORROW}`);
    expect((await getSchedule(salon)).bookings).toEqual([booking]);
    expect(getIds(grid.body.seats[0].ownBookings)).toEqual([booking.id]);
  });
});
