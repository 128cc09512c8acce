import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { issueInvoices, saveBillingDetails } from '../support/billing-builders';
import { requestCancellation, requestChange, requestStaffEntry } from '../support/booking-requests';
import { createBooking, createColleague, createSalon } from '../support/builders';
import { listNotificationKinds } from '../support/database-state';
import { requestBlock, test } from '../support/rental-fixtures';
import { countOutcomes, getOutcome } from '../support/responses';
import { TEST_START, toJst } from '../support/test-clock';

const START = '2027-01-15 10:00';

test('the renter is notified of an entry, a move and an extension', async ({
  server,
  salon,
  renter,
}) => {
  const booking = await requireSuccess(requestStaffEntry(salon, renter, START));
  await requestChange(salon.staff, booking, { start: '2027-01-15 12:00' });
  await requestChange(salon.staff, booking, { slots: 5 });

  expect(await listNotificationKinds(server, renter, booking.id)).toEqual([
    'booking_entered_by_salon',
    'booking_moved',
    'booking_extended',
  ]);
});

test.for([
  ['10:00:00', 'success'],
  ['10:00:01', 'cancel_deadline_passed'],
])(
  'cancelling a staff entry for 10:00 at %s gets %s',
  async ([time, expected], { server, salon, renter }) => {
    const booking = await requireSuccess(requestStaffEntry(salon, renter, START));
    server.clock.setTime(toJst(`2027-01-15 ${time}`));

    expect(getOutcome(await requestCancellation(renter, booking))).toBe(expected);
  },
);

test.for([{ start: '2027-01-15 12:00' }, { slots: 5 }, { slots: 3 }])(
  'a staff change of %j waives the cutoff',
  async (patch, { server, salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);
    server.clock.setTime(toJst('2027-01-15 09:59'));
    await requireSuccess(requestChange(salon.staff, booking, patch));

    expect(getOutcome(await requestCancellation(renter, booking))).toBe('success');
  },
);

test.for([
  ['2026-11-07 10:00', 'start_too_old'],
  ['2026-11-08 10:00', 'success'],
  ['2027-01-07 20:15', 'outside_opening_hours'],
  ['2027-03-09 10:00', 'start_too_far'],
])('an entry at %s gets %s', async ([start, expected], { salon, renter }) => {
  expect(getOutcome(await requestStaffEntry(salon, renter, start))).toBe(expected);
});

test('an entry needs a contract', async ({ salon, hairdresser }) => {
  expect(getOutcome(await requestStaffEntry(salon, hairdresser, START))).toBe('contract_required');
});

test("staff cannot enter a booking on another salon's seat", async ({ server, salon, renter }) => {
  const { staff } = await createSalon(server);

  expect(getOutcome(await requestStaffEntry({ ...salon, staff }, renter, START))).toBe('not_found');
});

test('an overrun past closing time can be recorded the next day', async ({
  server,
  salon,
  renter,
}) => {
  const booking = await createBooking(renter, salon.seatId, '2027-01-15 20:00');
  server.clock.setTime(toJst('2027-01-16 09:00'));

  const { body } = await requestChange(salon.staff, booking, { slots: 6 });

  expect(body).toMatchObject({
    status: 'completed',
    endAt: toJst('2027-01-15 21:30'),
    priceYen: 3000,
    staffAddedSlots: 2,
  });
});

test('an overrun cannot overlap the next booking', async ({ server, salon, renter }) => {
  const booking = await createBooking(renter, salon.seatId, START);
  await createBooking(renter, salon.seatId, '2027-01-15 11:00');
  server.clock.setTime(toJst('2027-01-15 18:00'));

  expect(getOutcome(await requestChange(salon.staff, booking, { slots: 5 }))).toBe('slot_taken');
});

test('an invoiced booking cannot be changed, cancelled or blocked over', async ({
  server,
  salon,
  renter,
}) => {
  const { staff } = salon;
  const booking = await createBooking(renter, salon.seatId, START);
  server.clock.setTime(toJst('2027-02-01 09:00'));
  await saveBillingDetails(salon);
  await issueInvoices(salon, { month: '2027-01' });

  const responses = [
    await requestChange(staff, booking, { slots: 5 }),
    await requestCancellation(staff, booking, { reason: '点検' }),
    await requestBlock(salon, START, {
      cancelBookings: { bookingIds: [booking.id], reason: '点検' },
    }),
  ];

  expect(countOutcomes(responses)).toEqual({ booking_invoiced: 3 });
});

test('both sides see who changed what, and when', async ({ server, salon, renter }) => {
  const colleague = await createColleague(server, salon, '受付 見本');
  const booking = await createBooking(renter, salon.seatId, START);
  const changedAt = toJst('2027-01-08 12:34');
  server.clock.setTime(changedAt);
  await requestChange(colleague, booking, { seatId: salon.seatIds[1], start: '2027-01-15 13:00' });
  await requestChange(renter, booking, { slots: 6 });
  await requestChange(renter, booking, { slots: 2 });
  await requestCancellation(renter, booking);

  const { items } = await requireSuccess(renter.get(`/bookings/${booking.id}/history`));

  expect(items).toMatchObject([
    {
      kind: 'created',
      side: 'hairdresser',
      staffName: null,
      seatLabel: 'A',
      createdAt: TEST_START,
    },
    { kind: 'moved', side: 'salon', staffName: '受付 見本', seatLabel: 'B', createdAt: changedAt },
    { kind: 'extended', endAt: toJst('2027-01-15 14:30'), priceYen: 3000 },
    { kind: 'shortened', endAt: toJst('2027-01-15 13:30'), priceYen: 1000 },
    { kind: 'cancelled', side: 'hairdresser' },
  ]);
  expect((await salon.staff.get(`/bookings/${booking.id}/history`)).body.items).toEqual(items);
});
