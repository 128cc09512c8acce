import { findBookableRange, type TimeFilter } from '@stylist/domain/bookings/availability';
import { calculatePriceYen, getCancelDeadline } from '@stylist/domain/bookings/rules';
import type { BookableTime } from '@stylist/domain/search/schema';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { serializeRange } from '@stylist/domain/time/ranges';
import type { Candidate } from './select-candidates';

/** Returns the earliest time on any active seat of `candidate` that matches `filter`, or null. */
export function findBookableTime(
  { occupancy, pricePerSlotYen }: Candidate,
  filter: TimeFilter,
  now: EpochMs,
): BookableTime | null {
  if (!occupancy) return null;
  const seats = occupancy.seats
    .filter((seat) => seat.active)
    .map((seat) => ({
      ...seat,
      taken: occupancy.takenTimes.filter(({ seatId }) => seatId === seat.id),
    }));
  const match = findBookableRange(occupancy.calendar, seats, filter, now);
  if (!match) return null;
  return {
    ...serializeRange(match.range),
    seatId: match.seat.id,
    seatLabel: match.seat.label,
    slots: filter.slots,
    priceYen: calculatePriceYen(filter.slots, pricePerSlotYen),
    cancelDeadlineAt: toInstant(getCancelDeadline(match.range.start, occupancy.cancelCutoffHours)),
  };
}
