import {
  findChangeViolation,
  type ChangeContext,
  type SeatRange,
} from '@stylist/domain/bookings/changes';
import type { Availability } from '@stylist/domain/bookings/grid-schema';
import type { Booking } from '@stylist/domain/bookings/schema';
import { overlapsRange, parseRange } from '@stylist/domain/time/ranges';
import { countSlots, MAX_SLOTS } from '@stylist/domain/time/slots';
import type { ExtensionLimit } from '../seat-grid/selection';

/** Returns what keeps `booking` from being extended to `target`, or null if the time is free. */
export function findExtensionLimit(
  booking: Booking,
  target: SeatRange,
  seats: Availability['seats'],
  context: ChangeContext,
): ExtensionLimit | null {
  if (countSlots(target.range) > MAX_SLOTS) return 'stopped_at_max_length';
  if (findChangeViolation(booking, target, context) === 'outside_opening_hours') {
    return 'stopped_at_closing';
  }
  const addedRange = { start: Date.parse(booking.endAt), end: target.range.end };
  const isTaken = seats
    .filter(({ id }) => id === booking.seatId)
    .flatMap(({ taken, ownBookings }) => [
      ...taken,
      ...ownBookings.filter(({ id }) => id !== booking.id),
    ])
    .some((time) => overlapsRange(parseRange(time), addedRange));
  return isTaken ? 'stopped_at_taken' : null;
}
