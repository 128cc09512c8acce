import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  fetchBooking,
  requestCancellation,
  requestChange,
  requestException,
} from '../support/booking-requests';
import { createBooking, type TestUser } from '../support/builders';
import { requestBlock, test } from '../support/rental-fixtures';
import { countOutcomes } from '../support/responses';
import { toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';
const MEMO = '見本様 カラー 8トーン';

function saveMemo(renter: TestUser, booking: { id: string }, memo: string) {
  return requireSuccess(renter.put(`/bookings/${booking.id}/memo`, { memo }));
}

test("a memo is in the renter's list, also after staff move the booking", async ({
  salon,
  renter,
}) => {
  const booking = await createBooking(renter, salon.seatId, START);
  await saveMemo(renter, booking, MEMO);
  await requireSuccess(requestChange(salon.staff, booking, { start: '2027-01-16 10:00' }));

  expect((await renter.get('/bookings')).body.items).toMatchObject([{ memo: MEMO }]);
});

test('an empty memo removes the previous one', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, START);
  await saveMemo(renter, booking, MEMO);

  await saveMemo(renter, booking, '');

  expect((await fetchBooking(renter, booking)).memo).toBeNull();
});

test('a memo changes nothing in the booking that staff see', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, START);

  await saveMemo(renter, booking, MEMO);

  expect(await fetchBooking(salon.staff, booking)).toEqual(booking);
});

test('no response or refusal to staff contains the memo', async ({ server, salon, renter }) => {
  const { staff } = salon;
  const booking = await createBooking(renter, salon.seatId, START);
  await saveMemo(renter, booking, MEMO);

  const responses = [
    await staff.get('/bookings'),
    await staff.get(`/bookings/${booking.id}/history`),
    await staff.get(`/salons/${salon.id}/schedule?date=2027-01-15`),
    await staff.get(`/salons/${salon.id}/availability?date=2027-01-15`),
    await requestChange(staff, booking, { slots: 5 }),
    await requestBlock(salon, START),
    await requestException(salon, '2027-01-15'),
    await staff.patch(`/seats/${salon.seatId}`, { active: false }),
    await requestException(salon, '2027-01-15', { hours: { open: '12:00', close: '18:00' } }),
    await staff.get(`/salons/${salon.id}/bookings-outside-hours`),
  ];
  server.clock.setTime(toJst('2027-02-01 09:00'));
  responses.push(
    await staff.get('/bookings?period=past'),
    await staff.get('/roster'),
    await staff.get(`/statements/${salon.id}:${renter.id}?month=2027-01`),
    await staff.get('/exports/bookings.csv?firstMonth=2027-01&lastMonth=2027-01'),
    await requestCancellation(staff, booking, { reason: '点検' }),
    await staff.get('/notifications'),
    await staff.get('/me/export'),
  );

  expect(countOutcomes(responses)).toEqual({ success: 14, conflicting_bookings: 3 });
  for (const { body } of responses) {
    expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toContain(MEMO);
  }
});
