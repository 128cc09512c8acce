import { isCancelledStatus } from '@stylist/domain/bookings/rules';
import type { Booking } from '@stylist/domain/bookings/schema';
import { Refusal } from '@stylist/domain/refusals';
import type { EpochMs } from '@stylist/domain/time/jst';
import type { Transaction } from '../../core/db/database';
import { selectBookings, toBooking } from './select-bookings';

/**
 * Locks a booking that the actor is known to have access to, and refuses one that can no longer be
 * changed or whose version is not `expectedVersion`.
 */
export async function lockChangeableBooking(
  tx: Transaction,
  bookingId: string,
  expectedVersion: number | undefined,
  now: EpochMs,
): Promise<Booking> {
  const row = await selectBookings(tx)
    .where('id', '=', bookingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (isCancelledStatus(row.status)) throw new Refusal('booking_already_cancelled');
  if (row.invoiceId) throw new Refusal('booking_invoiced');
  if (expectedVersion !== undefined && expectedVersion !== row.version)
    throw new Refusal('booking_changed');
  return toBooking(row, now);
}
