import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { fetchBooking, requestChange } from '../support/booking-requests';
import {
  createBooking,
  createSalon,
  createSignedContract,
  requestBooking,
} from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { requestBlock, test, updateSalon } from '../support/rental-fixtures';
import { getOutcome, matchRefusal } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';
import { toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';
const NEW_TERMS = { pricePerSlotYen: 800, cancelCutoffHours: 48 };

describe('extending', () => {
  test.for([
    ['after the cutoff', '07:00', 'success'],
    ['one second before the end', '10:59:59', 'success'],
    ['at the end', '11:00', 'booking_ended'],
  ])('%s (%s) gets %s', async ([, time, expected], { server, salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    server.clock.setTime(toJst(`2027-01-15 ${time}`));

    expect(getOutcome(await requestChange(renter, booking, { slots: 5 }))).toBe(expected);
  });

  test("uses the booking's own slot price", async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    await updateSalon(salon, NEW_TERMS);

    const { body } = await requestChange(renter, booking, { slots: 5 });

    expect(body).toMatchObject({ endAt: toJst('2027-01-15 11:15'), priceYen: 2500 });
  });

  test('past closing time is refused', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, '2027-01-15 20:00');

    expect(getOutcome(await requestChange(renter, booking, { slots: 5 }))).toBe(
      'outside_opening_hours',
    );
  });

  test('is applied and notified once when the request is retried', async ({
    server,
    salon,
    renter,
  }) => {
    const { id, version } = await createBooking(renter, salon.seatId, START);
    const headers = { 'idempotency-key': randomUUID() };
    const sendPatch = () => renter.send('PATCH', `/bookings/${id}`, { slots: 5, version }, headers);
    const first = await sendPatch();

    expect(await sendPatch()).toMatchObject({ status: 200, body: first.body });
    expect(await listNotificationKinds(server, salon.staff, id)).toEqual([
      'booking_created',
      'booking_extended',
    ]);
  });
});

describe('moving', () => {
  test.for([
    ['over its own time', '2027-01-15 10:15', 2000, '2027-01-14 10:15'],
    ['within its day', '2027-01-15 18:00', 2000, '2027-01-14 18:00'],
    ['to another day', '2027-01-16 10:00', 3200, '2027-01-14 10:00'],
  ] as const)(
    '%s (%s) after a price increase costs ¥%i',
    async ([, start, priceYen, deadline], { salon, renter }) => {
      const booking = await createBooking(renter, salon.seatId, START);
      await updateSalon(salon, NEW_TERMS);

      const { body } = await requestChange(renter, booking, { start });

      expect(body).toMatchObject({
        id: booking.id,
        startAt: toJst(start),
        priceYen,
        cancelDeadlineAt: toJst(deadline),
      });
    },
  );

  test('past midnight within overnight hours keeps the price', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    await updateSalon(salon, { ...NEW_TERMS, hours: buildDailyHours('09:00', '02:00') });

    const { body } = await requestChange(renter, booking, { start: '2027-01-16 01:00' });

    expect(body).toMatchObject({ priceYen: 2000, businessDate: '2027-01-15' });
  });

  test('to another seat frees the first seat', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);

    await requestChange(renter, booking, { seatId: salon.seatIds[1] });

    expect(getOutcome(await requestBooking(renter, salon.seatIds[0], START))).toBe('success');
    expect(getOutcome(await requestBooking(renter, salon.seatIds[1], START))).toBe('slot_taken');
  });

  test('to another contracted salon is refused', async ({ server, salon, renter }) => {
    const otherSalon = await createSalon(server);
    await createSignedContract(renter, otherSalon);
    const booking = await createBooking(renter, salon.seatId, START);

    const response = await requestChange(renter, booking, { seatId: otherSalon.seatId });

    expect(response).toMatchObject(matchRefusal(404, 'not_found'));
  });
});

test('shortening lowers the total at the same slot price', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, START);
  await updateSalon(salon, NEW_TERMS);

  const { body } = await requestChange(renter, booking, { slots: 2 });

  expect(body).toMatchObject({ endAt: toJst('2027-01-15 10:30'), priceYen: 1000 });
});

test.for([
  [{ slots: 5 }, 'slot_taken'],
  [{ start: '2027-01-15 11:30' }, 'slot_taken'],
  [{ start: '2027-01-15 08:45' }, 'outside_opening_hours'],
  [{ start: '2027-01-16 10:00', expectedPriceYen: 1999 }, 'price_changed'],
  [
    { start: '2027-01-16 10:00', expectedCancelDeadlineAt: toJst('2027-01-16 09:00') },
    'cancel_deadline_changed',
  ],
  [{ slots: 2, version: 0 }, 'booking_changed'],
] as const)(
  '%j is refused with %s and keeps the original',
  async ([patch, expected], { salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    await requestBlock(salon, '2027-01-15 11:00');

    expect(getOutcome(await requestChange(renter, booking, patch))).toBe(expected);
    expect(await fetchBooking(renter, booking)).toEqual(booking);
  },
);
