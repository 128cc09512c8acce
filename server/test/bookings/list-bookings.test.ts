import { expect } from 'vitest';
import { createBooking, createRenter } from '../support/builders';
import { requestBlock, test } from '../support/rental-fixtures';
import { getIds } from '../support/responses';
import { toJst } from '../support/test-clock';

test.for([
  ['10:59:59', [{ status: 'confirmed' }], []],
  ['11:00:00', [], [{ status: 'completed' }]],
] as const)(
  'at %s, lists a booking that ends at 11:00 by the clock alone',
  async ([time, upcoming, past], { server, salon, renter }) => {
    await createBooking(renter, salon.seatId, '2027-01-08 10:00');

    server.clock.setTime(toJst(`2027-01-08 ${time}`));

    expect((await renter.get('/bookings?period=upcoming')).body.items).toMatchObject(upcoming);
    expect((await renter.get('/bookings?period=past')).body.items).toMatchObject(past);
  },
);

test('moves a cancelled booking to the past list', async ({ salon, renter }) => {
  const { id } = await createBooking(renter, salon.seatId, '2027-01-15 10:00');

  await renter.post(`/bookings/${id}/cancel`);

  expect((await renter.get('/bookings')).body.items).toEqual([]);
  expect(getIds((await renter.get('/bookings?period=past')).body.items)).toEqual([id]);
});

test('lists own bookings for a hairdresser, and all but blocks for staff', async ({
  server,
  salon,
  renter,
}) => {
  const otherRenter = await createRenter(server, salon);
  const own = await createBooking(renter, salon.seatId, '2027-01-09 10:00');
  const other = await createBooking(otherRenter, salon.seatId, '2027-01-08 10:00');
  await requestBlock(salon, '2027-01-08 12:00');

  expect((await renter.get('/bookings')).body.items).toEqual([own]);
  expect((await salon.staff.get('/bookings')).body.items).toEqual([other, own]);
});
