import type { ConflictCancellation } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { SalonActor } from '../../core/actor';
import type { Transaction } from '../../core/db/database';
import { toChangeAuthor } from '../bookings/booking-history';
import { cancelBookings } from '../bookings/cancel-booking';
import { toBooking, type BookingRow } from '../bookings/select-bookings';

/** Cancels `conflicts` if `cancellation` lists every one of them, and otherwise refuses with them. */
export async function resolveConflicts(
  tx: Transaction,
  actor: SalonActor,
  conflicts: BookingRow[],
  cancellation: ConflictCancellation | undefined,
  now: EpochMs,
): Promise<void> {
  if (conflicts.length === 0) return;
  if (conflicts.some(({ invoiceId }) => invoiceId)) throw new Refusal('booking_invoiced');
  const confirmedIds = new Set(cancellation?.bookingIds);
  if (!cancellation || conflicts.some(({ id }) => !confirmedIds.has(id))) {
    const bookings = conflicts.map((row) => toBooking(row, now));
    throw new Refusal('conflicting_bookings', { bookings });
  }
  await cancelBookings(tx, conflicts, cancellation.reason, toChangeAuthor(actor, now));
}
