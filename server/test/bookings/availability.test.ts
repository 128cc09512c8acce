import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { createBooking, createRenter, type TestSalon, type TestUser } from '../support/builders';
import { requestBlock, test, updateSalon } from '../support/rental-fixtures';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst, TOMORROW } from '../support/test-clock';

function getGrid(user: TestUser, salon: TestSalon, date = TOMORROW) {
  return requireSuccess(user.get(`/salons/${salon.id}/availability?date=${date}`));
}

function buildRange(start: string, end: string) {
  return { startAt: toJst(`${TOMORROW} ${start}`), endAt: toJst(`${TOMORROW} ${end}`) };
}

test('gives the opening hours, price and cutoff', async ({ salon, hairdresser }) => {
  expect(await getGrid(hairdresser, salon)).toMatchObject({
    windows: [buildRange('09:00', '21:00')],
    pricePerSlotYen: 500,
    cancelCutoffHours: 24,
  });
});

test('shows own bookings, and other time only as taken, without names, ids or notes', async ({
  server,
  salon,
  renter,
}) => {
  const { id } = await createBooking(renter, salon.seatId, `${TOMORROW} 10:00`);
  await createBooking(await createRenter(server, salon), salon.seatId, `${TOMORROW} 11:00`);
  await requestBlock(salon, `${TOMORROW} 12:00`, { note: '点検' });

  const { seats } = await getGrid(renter, salon);

  expect(seats).toEqual([
    {
      id: salon.seatId,
      label: 'A',
      ownBookings: [{ id, ...buildRange('10:00', '11:00') }],
      taken: [buildRange('11:00', '13:00')],
    },
    { id: salon.seatIds[1], label: 'B', ownBookings: [], taken: [] },
  ]);
});

test.for([TOMORROW, '2027-01-09'])(
  'shows a 24-hour booking from 23:45 on %s',
  async (date, { salon, renter }) => {
    await updateSalon(salon, { hours: buildDailyHours('00:00', '24:00') });
    const { id, startAt, endAt } = await createBooking(
      renter,
      salon.seatId,
      `${TOMORROW} 23:45`,
      96,
    );

    const { seats } = await getGrid(renter, salon, date);

    expect(seats[0].ownBookings).toEqual([{ id, startAt, endAt }]);
  },
);
