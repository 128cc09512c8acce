import {
  findBookableRange,
  findNearestRanges,
  type SeatMatch,
  type TimeFilter,
} from '@stylist/domain/bookings/availability';
import { calculatePriceYen, getCancelDeadline } from '@stylist/domain/bookings/rules';
import type { Seat } from '@stylist/domain/salons/schema';
import type { BookableTime } from '@stylist/domain/search/schema';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { serializeRange, type TimeRange } from '@stylist/domain/time/ranges';
import { countSlots } from '@stylist/domain/time/slots';
import type { Candidate, SalonOccupancy } from './select-candidates';

function listActiveSeats({ seats, takenTimes }: SalonOccupancy): (Seat & { taken: TimeRange[] })[] {
  return seats
    .filter((seat) => seat.active)
    .map((seat) => ({ taken: takenTimes.filter(({ seatId }) => seatId === seat.id), ...seat }));
}

function toBookableTime(
  { seat, range }: SeatMatch<Seat>,
  pricePerSlotYen: number,
  { cancelCutoffHours }: SalonOccupancy,
): BookableTime {
  const slots = countSlots(range);
  return {
    seatId: seat.id,
    seatLabel: seat.label,
    slots,
    priceYen: calculatePriceYen(slots, pricePerSlotYen),
    cancelDeadlineAt: toInstant(getCancelDeadline(range.start, cancelCutoffHours)),
    ...serializeRange(range),
  };
}

/** Returns the earliest time on any active seat of the candidate that matches `filter`, or null. */
export function findBookableTime(
  { occupancy, pricePerSlotYen }: Candidate,
  filter: TimeFilter,
  now: EpochMs,
): BookableTime | null {
  const match =
    occupancy && findBookableRange(occupancy.calendar, listActiveSeats(occupancy), filter, now);
  return match && toBookableTime(match, pricePerSlotYen, occupancy);
}

export function findNearestTimes(
  { occupancy, pricePerSlotYen }: Candidate,
  search: { target: TimeRange; bounds: TimeRange },
  now: EpochMs,
): BookableTime[] {
  if (!occupancy) return [];
  const matches = findNearestRanges(occupancy.calendar, listActiveSeats(occupancy), search, now);
  return matches.map((match) => toBookableTime(match, pricePerSlotYen, occupancy));
}
