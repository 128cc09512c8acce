import { getNewBookingTerms } from '@stylist/domain/bookings/changes';
import { findBookingTimeViolation } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant } from '@stylist/domain/time/jst';
import { serializeRange, type TimeRange } from '@stylist/domain/time/ranges';
import { sql, type Insertable } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { SeatTimes } from '../../core/db/db-types.gen';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { buildEventInsert, type ChangeAuthor, type EventValues } from './booking-history';
import { buildSeatTimeInsert, requireClaimed } from './claim-seat-time';
import { assertCanTakeTime, type Rental } from './lock-rental';
import { getReminderTime } from './remind-of-deadlines';
import { selectBookings, toBooking, type BookingRow } from './select-bookings';

interface NewBooking {
  id?: string;
  seriesId?: string;
  range: TimeRange;
}

type BookingValues = Insertable<SeatTimes> & EventValues;

// The CTE is named after the table, so the two queries that follow it read only the new row.
const insertBookingWithEvent = precompileQuery(
  (db, { side, actorId, ...row }: Placeholders<BookingValues>) => sql<BookingRow>`
    with seat_times as (${buildSeatTimeInsert(db, row).returningAll()}),
      event as (${buildEventInsert(sql`true`, 'created', { side, actorId, createdAt: row.createdAt })})
    ${selectBookings(db)}`,
);

/** Checks the rules for a new booking, and stores it with the first event of its history. */
export async function insertBooking(
  tx: Transaction,
  rental: Rental,
  { id, seriesId, range }: NewBooking,
  { side, userId, now }: ChangeAuthor,
): Promise<Booking> {
  const { salonId, seatId, hairdresserId, contractId } = rental;
  assertCanTakeTime(rental);
  const violation = findBookingTimeViolation(rental.calendar, range, now, side);
  if (violation) throw new Refusal(violation);

  const terms = getNewBookingTerms(rental, range, side);
  const rows = await insertBookingWithEvent(tx, {
    id,
    kind: 'booking',
    salonId,
    seatId,
    hairdresserId,
    contractId,
    seriesId,
    remindAt: getReminderTime(range.start, terms, now),
    createdAt: toInstant(now),
    side,
    actorId: userId,
    ...terms,
    ...serializeRange(range),
  });
  return toBooking(requireClaimed(rows), now);
}
