import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { Seat } from '@stylist/domain/salons/schema';
import type { Transaction } from '../../core/db/database';
import { isConstraintViolation } from '../../core/db/errors';
import { assertPrintable } from '../../core/pdf/font';
import { publishSalonChange } from './publish-salon-change';

/**
 * Every write that takes time on a seat holds this lock. It prevents the deadlocks that
 * concurrent writes cause on an exclusion constraint, and orders bookings against deactivation.
 */
export function lockSeat(tx: Transaction, salonId: string, seatId: string): Promise<Seat> {
  return tx
    .selectFrom('seats')
    .select(['id', 'salonId', 'label', 'active'])
    .where((eb) => eb.and({ id: seatId, salonId }))
    .forNoKeyUpdate()
    .executeTakeFirst()
    .then(requireFound);
}

/** Inserts `seat`, or updates its label and active flag. */
export async function saveSeat(tx: Transaction, seat: Seat): Promise<void> {
  const { label, active } = seat;
  assertPrintable({ label });
  try {
    await tx
      .insertInto('seats')
      .values(seat)
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ label, active }))
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, 'seats_label')) throw error;
    throw new Refusal('validation_failed', { errors: [{ field: 'label', code: 'duplicate' }] });
  }
  await publishSalonChange(tx, seat.salonId);
}
