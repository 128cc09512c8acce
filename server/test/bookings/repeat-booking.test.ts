import type { RepeatOption } from '@stylist/domain/bookings/change-schema';
import type { Booking } from '@stylist/domain/bookings/schema';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import {
  fetchBooking,
  requestCancellation,
  requestChange,
  requestException,
  requestRepeats,
} from '../support/booking-requests';
import { createBooking, type TestUser } from '../support/builders';
import { interleaveRequests } from '../support/interleave-requests';
import { requestBlock, test, updateSalon } from '../support/rental-fixtures';
import { getOutcome } from '../support/responses';
import { toJst } from '../support/test-clock';

const STARTS = ['2027-01-15 10:00', '2027-01-22 10:00', '2027-01-29 10:00', '2027-02-05 10:00'];
const [FIRST_START, ...LATER_STARTS] = STARTS;

async function listUpcomingStarts(renter: TestUser) {
  const { items } = await requireSuccess(renter.get('/bookings'));
  return items.map(({ startAt }: { startAt: string }) => startAt);
}

test('the preview gives the status and current price of each week inside 60 days', async ({
  salon,
  renter,
}) => {
  const { id } = await createBooking(renter, salon.seatId, '2027-02-05 10:00');
  await requestBlock(salon, '2027-02-12 10:45');
  await requestException(salon, '2027-02-19');
  await createBooking(renter, salon.seatId, '2027-02-26 10:00');
  await updateSalon(salon, { pricePerSlotYen: 600 });

  const { items } = await requireSuccess(renter.get(`/bookings/${id}/repeats`));

  expect(
    items.map(({ startAt, status, priceYen }: RepeatOption) => [startAt, status, priceYen]),
  ).toEqual([
    [toJst('2027-02-12 10:00'), 'taken', 2400],
    [toJst('2027-02-19 10:00'), 'closed', 2400],
    [toJst('2027-02-26 10:00'), 'booked', 2400],
    [toJst('2027-03-05 10:00'), 'free', 2400],
  ]);
});

test('the chosen weeks are booked at the current total', async ({ salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, FIRST_START);
  await updateSalon(salon, { pricePerSlotYen: 600 });

  await requireSuccess(requestRepeats(renter, booking, LATER_STARTS, { expectedPriceYen: 7200 }));

  expect(await listUpcomingStarts(renter)).toEqual(STARTS.map(toJst));
});

test.for([
  { starts: LATER_STARTS, expectedPriceYen: 6000, expected: 'slot_taken' },
  { starts: ['2027-01-22 10:00'], expectedPriceYen: 1000, expected: 'price_changed' },
  { starts: ['2027-01-23 10:00'], expectedPriceYen: 2000, expected: 'validation_failed' },
])(
  'no week is booked after $expected',
  async ({ starts, expectedPriceYen, expected }, { salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, FIRST_START);
    await requestBlock(salon, STARTS[3]);

    expect(getOutcome(await requestRepeats(renter, booking, starts, { expectedPriceYen }))).toBe(
      expected,
    );
    expect(await listUpcomingStarts(renter)).toEqual([booking.startAt]);
  },
);

test.for([
  { includeLaterRepeats: false, expected: [STARTS[0], STARTS[2], STARTS[3]] },
  { includeLaterRepeats: true, expected: [STARTS[0]] },
])(
  'cancelling the second week with includeLaterRepeats=$includeLaterRepeats',
  async ({ includeLaterRepeats, expected }, { salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, FIRST_START);
    const { items } = await requireSuccess(requestRepeats(renter, booking, LATER_STARTS));

    await requestCancellation(renter, items[0], { includeLaterRepeats });

    expect(await listUpcomingStarts(renter)).toEqual(expected.map(toJst));
  },
);

test('cancelling the rest from a past week keeps the repeats that have started', async ({
  server,
  salon,
  renter,
}) => {
  const booking = await createBooking(renter, salon.seatId, FIRST_START);
  const { items } = await requireSuccess(requestRepeats(renter, booking, LATER_STARTS));
  server.clock.setTime(toJst(STARTS[2]));

  await requestCancellation(salon.staff, booking, { reason: '点検', includeLaterRepeats: true });

  const repeats = await Promise.all(items.map((item: Booking) => fetchBooking(renter, item)));
  expect(repeats.map(({ status }) => status)).toEqual([
    'completed',
    'confirmed',
    'cancelled_by_salon',
  ]);
});

test('cancelling the rest skips a repeat that is being cancelled concurrently', async ({
  server,
  salon,
  renter,
}) => {
  const booking = await createBooking(renter, salon.seatId, FIRST_START);
  const { items } = await requireSuccess(requestRepeats(renter, booking, LATER_STARTS));

  await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => requestCancellation(salon.staff, items[1], { reason: '点検' }),
    second: () => requestCancellation(renter, booking, { includeLaterRepeats: true }),
  });

  expect(await listUpcomingStarts(renter)).toEqual([]);
});

test('a booking that is being moved is not repeated on its previous seat', async ({
  server,
  salon,
  renter,
}) => {
  const booking = await createBooking(renter, salon.seatId, FIRST_START);

  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'notifications',
    first: () => requestChange(salon.staff, booking, { seatId: salon.seatIds[1] }),
    second: () => requestRepeats(renter, booking, LATER_STARTS),
  });

  expect(outcomes).toEqual(['success', 'booking_changed']);
});

test.for([
  { cancelCutoffHours: 24, expected: 'success' },
  { cancelCutoffHours: 48, expected: 'cancel_deadline_changed' },
])(
  'repeats previewed with a 24-hour cutoff give $expected at $cancelCutoffHours hours',
  async ({ cancelCutoffHours, expected }, { salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, FIRST_START);
    await updateSalon(salon, { cancelCutoffHours });

    const response = await requestRepeats(renter, booking, LATER_STARTS, {
      expectedCancelDeadlineAt: toJst('2027-01-21 10:00'),
    });

    expect(getOutcome(response)).toBe(expected);
  },
);
