import type { BookingTerms } from '@stylist/domain/bookings/changes';
import { calculatePriceYen, getBookingCancelDeadline } from '@stylist/domain/bookings/rules';
import type { ExpectedTerms } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';

/** Refuses `terms` if they give another total, or an earlier deadline, than the user saw. */
export function assertExpectedTerms(
  { expectedPriceYen, expectedCancelDeadlineAt }: ExpectedTerms,
  terms: Pick<BookingTerms, 'pricePerSlotYen' | 'cancelCutoffHours' | 'isCutoffWaived'>,
  { start, slots }: { start: EpochMs; slots: number },
): void {
  const priceYen = calculatePriceYen(slots, terms.pricePerSlotYen);
  const deadline = getBookingCancelDeadline(start, terms);
  const details = { currentPriceYen: priceYen, currentCancelDeadlineAt: toInstant(deadline) };

  if (expectedPriceYen !== undefined && expectedPriceYen !== priceYen) {
    throw new Refusal('price_changed', details);
  }
  if (expectedCancelDeadlineAt !== undefined && deadline < Date.parse(expectedCancelDeadlineAt)) {
    throw new Refusal('cancel_deadline_changed', details);
  }
}
