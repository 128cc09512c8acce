import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { fetchBooking, requestException } from '../support/booking-requests';
import { createBooking, requestBooking, type TestSalon, type TestUser } from '../support/builders';
import { interleaveRequests } from '../support/interleave-requests';
import { test, updateSalon } from '../support/rental-fixtures';
import { getOutcome, matchFieldError, matchRefusal } from '../support/responses';
import { buildDailyHours } from '../support/sample-inputs';

const DATE = '2027-01-15';
const START = `${DATE} 10:00`;
const CLOSED = 'outside_opening_hours';

/** Books one slot at each key of `expected`, and compares the outcome with its value. */
async function checkBookingOutcomes(
  renter: TestUser,
  { seatId }: TestSalon,
  expected: Record<string, string>,
) {
  for (const [start, outcome] of Object.entries(expected)) {
    expect(getOutcome(await requestBooking(renter, seatId, start, 1)), start).toBe(outcome);
  }
}

function matchConflict({ id }: { id: string }) {
  return matchRefusal(409, 'conflicting_bookings', { bookings: [{ id }] });
}

test('one request closes a range of dates, both ends included', async ({ salon, renter }) => {
  await requestException(salon, DATE, { lastDate: '2027-01-17' });

  await checkBookingOutcomes(renter, salon, {
    '2027-01-14 20:45': 'success',
    '2027-01-15 09:00': CLOSED,
    '2027-01-17 20:45': CLOSED,
    '2027-01-18 09:00': 'success',
  });
});

test('ranges of different lengths share one prepared statement', async ({ server, salon }) => {
  await requireSuccess(requestException(salon, DATE));
  await requireSuccess(requestException(salon, DATE, { lastDate: '2027-01-16' }));

  // The pool hands out the connection that was released last.
  const { rows } = await sql`
    select from pg_prepared_statements
    where starts_with(statement, 'insert into "salon_exceptions"')`.execute(server.deps.db);
  expect(rows).toHaveLength(1);
});

test('staff get the exceptions of past dates to which they can still move a booking', async ({
  salon,
}) => {
  const exception = { date: '2026-12-31', hours: { open: '09:00', close: '03:00' } };
  await requireSuccess(requestException(salon, exception.date, { hours: exception.hours }));

  expect((await salon.staff.get(`/salons/${salon.id}`)).body.exceptions).toEqual([exception]);
});

test('other hours replace both the weekly hours and an earlier exception', async ({
  salon,
  renter,
}) => {
  await requestException(salon, DATE);
  await requestException(salon, DATE, { hours: { open: '06:00', close: '12:00' } });

  await checkBookingOutcomes(renter, salon, {
    '2027-01-15 06:00': 'success',
    '2027-01-15 12:00': CLOSED,
  });
});

test('removing an exception restores the weekly hours of its date only', async ({
  salon,
  renter,
}) => {
  await requestException(salon, DATE, { lastDate: '2027-01-16' });

  await salon.staff.delete(`/salons/${salon.id}/exceptions?firstDate=${DATE}&lastDate=${DATE}`);

  await checkBookingOutcomes(renter, salon, { [START]: 'success', '2027-01-16 10:00': CLOSED });
});

describe('on a booked date', () => {
  test('closing is refused with the bookings', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);

    expect(await requestException(salon, DATE)).toMatchObject(matchConflict(booking));
  });

  test('closing cancels the listed bookings with one reason', async ({ salon, renter }) => {
    const booking = await createBooking(renter, salon.seatId, START);

    await requestException(salon, DATE, {
      cancelBookings: { bookingIds: [booking.id], reason: '臨時休業' },
    });

    expect(await fetchBooking(renter, booking)).toMatchObject({
      status: 'cancelled_by_salon',
      cancelReason: '臨時休業',
    });
  });

  test('shorter hours keep the booking and report it to staff', async ({ salon, renter }) => {
    const { id } = await createBooking(renter, salon.seatId, START);

    await requestException(salon, DATE, { hours: { open: '12:00', close: '18:00' } });

    const { body } = await salon.staff.get(`/salons/${salon.id}/bookings-outside-hours`);
    expect(body.items).toMatchObject([{ id, status: 'confirmed' }]);
  });
});

test('a booking that arrives before a closure commits is refused', async ({
  server,
  salon,
  renter,
}) => {
  const outcomes = await interleaveRequests(server, {
    pauseAtTable: 'salon_exceptions',
    first: () => requestException(salon, DATE),
    second: () => requestBooking(renter, salon.seatId, START),
  });

  expect(outcomes).toEqual(['success', CLOSED]);
});

describe('with overnight hours', () => {
  const hours = buildDailyHours('18:00', '02:00');

  test('closing a date closes the window that opens on it', async ({ salon, renter }) => {
    await updateSalon(salon, { hours });
    await requestException(salon, DATE);

    await checkBookingOutcomes(renter, salon, {
      '2027-01-15 01:00': 'success',
      '2027-01-16 01:00': CLOSED,
    });
  });

  test('closing a date conflicts only with the bookings in that window', async ({
    salon,
    renter,
  }) => {
    await updateSalon(salon, { hours });
    await createBooking(renter, salon.seatId, '2027-01-15 01:00');
    const booking = await createBooking(renter, salon.seatId, '2027-01-16 01:00');

    expect(await requestException(salon, DATE)).toMatchObject(matchConflict(booking));
  });

  test.for([
    { open: '01:00', close: '12:00' },
    { open: '20:00', close: '19:00' },
  ])('%j overlaps an adjacent day and is refused', async (exceptionHours, { salon }) => {
    await updateSalon(salon, { hours });

    expect(await requestException(salon, DATE, { hours: exceptionHours })).toMatchObject(
      matchFieldError('hours.close', 'hours_overlap'),
    );
  });
});

test('at a 24-hour salon, a booking across midnight conflicts with both dates', async ({
  salon,
  renter,
}) => {
  await updateSalon(salon, { hours: buildDailyHours('00:00', '24:00') });
  const booking = await createBooking(renter, salon.seatId, '2027-01-15 23:00', 8);

  expect(await requestException(salon, '2027-01-15')).toMatchObject(matchConflict(booking));
  expect(await requestException(salon, '2027-01-16')).toMatchObject(matchConflict(booking));
});
