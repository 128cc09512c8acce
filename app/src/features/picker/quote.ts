import {
  getChangedBookingTerms,
  getNewBookingTerms,
  type SalonConditions,
} from '@stylist/domain/bookings/changes';
import { calculatePriceYen, getBookingCancelDeadline } from '@stylist/domain/bookings/rules';
import type { Booking, BookingInput, ExpectedTerms } from '@stylist/domain/bookings/schema';
import type { Side } from '@stylist/domain/parties';
import { toInstant } from '@stylist/domain/time/jst';
import { getProblem } from '../../core/api/errors';
import { toSeatTimeInput, type Selection } from '../seat-grid/selection';

/** What confirming a selection sends, including the total and the deadline that are displayed. */
export type Quote = BookingInput & Required<ExpectedTerms>;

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
    ...time,
    expectedPriceYen: calculatePriceYen(time.slots, terms.pricePerSlotYen),
    expectedCancelDeadlineAt: toInstant(getBookingCancelDeadline(selection.range.start, terms)),
  };
}

/** Returns `quote` with the current terms that `error` reports, if it reports any. */
export function applyCurrentTerms(quote: Quote, error: unknown): Quote {
  const problem = getProblem(error);
  return {
    ...quote,
    expectedPriceYen: problem?.currentPriceYen ?? quote.expectedPriceYen,
    expectedCancelDeadlineAt: problem?.currentCancelDeadlineAt ?? quote.expectedCancelDeadlineAt,
  };
}
