import {
  getChangedBookingTerms,
  getNewBookingTerms,
  type SalonConditions,
} from '@stylist/domain/bookings/changes';
import { calculatePriceYen, getBookingCancelDeadline } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput } from '@stylist/domain/bookings/schema';
import type { Side } from '@stylist/domain/parties';
import { toInstant, type Instant } from '@stylist/domain/time/jst';
import { toSeatTimeInput, type Selection } from '../seat-grid/selection';

/** What confirming a selection sends, and until when the booking could be cancelled. */
export interface Quote {
  input: BookingInput & { expectedPriceYen: number };
  cancelDeadlineAt: Instant;
}

/** Quotes `selection` as the new time of `movedBooking`, or without one, as a new booking. */
export function createQuote(
  selection: Selection,
  conditions: SalonConditions,
  side: Side,
  movedBooking?: Booking,
): Quote {
  const terms = movedBooking
    ? getChangedBookingTerms(movedBooking, selection, conditions, side)
    : getNewBookingTerms(conditions, selection.range, side);
  const time = toSeatTimeInput(selection);
  return {
    input: { ...time, expectedPriceYen: calculatePriceYen(time.slots, terms.pricePerSlotYen) },
    cancelDeadlineAt: toInstant(getBookingCancelDeadline(selection.range.start, terms)),
  };
}
