import { getFreeRanges } from '@stylist/domain/bookings/availability';
import type { Availability } from '@stylist/domain/bookings/grid-schema';
import { getAllowedStartRange } from '@stylist/domain/bookings/rules';
import type { EpochMs } from '@stylist/domain/time/jst';
import {
  mergeRanges,
  overlapsRange,
  parseRange,
  type TimeRange,
} from '@stylist/domain/time/ranges';
import type { GridDay, GridEntry } from '../seat-grid/grid-day';

function listBookingRanges(
  seats: Availability['seats'],
  bookingId: string | undefined,
): TimeRange[] {
  return seats
    .flatMap(({ ownBookings }) => ownBookings)
    .filter(({ id }) => id === bookingId)
    .map(parseRange);
}

/** The time of `movedBookingId` is selectable, even within the lead time or outside the hours. */
export function buildPickerDay(
  availability: Availability,
  now: EpochMs,
  titles: { taken: string; ownBooking: string },
  movedBookingId?: string,
): GridDay {
  const windows = availability.windows.map(parseRange);
  return {
    date: availability.date,
    end: Date.parse(availability.dayEndAt),
    windows: mergeRanges([...windows, ...listBookingRanges(availability.seats, movedBookingId)]),
    allowedStarts: getAllowedStartRange(now),
    seats: availability.seats.map((seat) => {
      const { id: seatId, label, taken } = seat;
      const ownBookings = seat.ownBookings.filter(({ id }) => id !== movedBookingId);
      const entries = [
        ...taken.map((time): GridEntry => ({
          id: time.startAt,
          kind: 'taken',
          seatId,
          range: parseRange(time),
          title: titles.taken,
        })),
        ...ownBookings.map((booking): GridEntry => ({
          id: booking.id,
          kind: 'booking',
          seatId,
          range: parseRange(booking),
          title: titles.ownBooking,
        })),
      ];
      const occupiedRanges = entries.map(({ range }) => range);
      return {
        id: seatId,
        label,
        entries,
        freeRanges: mergeRanges([
          ...getFreeRanges(windows, occupiedRanges, now),
          ...listBookingRanges([seat], movedBookingId),
        ]),
      };
    }),
  };
}

/** Lists the user's bookings that overlap `range`, on any seat. */
export function listOwnBookings(day: GridDay, range: TimeRange): GridEntry[] {
  return day.seats
    .flatMap(({ entries }) => entries)
    .filter((entry) => entry.kind === 'booking' && overlapsRange(entry.range, range));
}
