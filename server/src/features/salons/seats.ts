import { Refusal, requireFound } from '@stylist/domain/refusals';
import type { Seat } from '@stylist/domain/salons/schema';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import { isConstraintViolation } from '../../core/db/errors';
import { isAnyOf } from '../../core/db/expressions';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';
import { assertPrintable } from '../../core/pdf/font';
import { publishSalonChange } from './publish-salon-change';

/**
 * Every write to a row of `seat_times` holds the lock of its seat. That prevents the deadlocks of
 * concurrent writes on an exclusion constraint, and orders bookings against deactivation.
 */
export function buildSeatLock(
  db: Database,
): SelectQueryBuilder<DB, 'seats', Pick<Seat, 'id' | 'salonId'>> {
  return db.selectFrom('seats').select(['id', 'salonId']).orderBy('id').forNoKeyUpdate('seats');
}

const lockMatchingSeats = precompileQuery(
  (db, { salonId, seatIds }: Placeholders<{ salonId?: string; seatIds?: string[] }>) => {
    let query = buildSeatLock(db).select(['label', 'active']);
    if (salonId) query = query.where('salonId', '=', salonId);
    if (seatIds) query = query.where(isAnyOf('id', seatIds));
    return query;
  },
);

export async function lockSeat(tx: Transaction, salonId: string, seatId: string): Promise<Seat> {
  const [seat] = await lockMatchingSeats(tx, { salonId, seatIds: [seatId] });
  return requireFound(seat);
}

export async function lockSeats(tx: Transaction, seatIds: string[]): Promise<void> {
  await lockMatchingSeats(tx, { seatIds });
}

export async function lockAllSeats(tx: Transaction, salonId: string): Promise<void> {
  await lockMatchingSeats(tx, { salonId });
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
