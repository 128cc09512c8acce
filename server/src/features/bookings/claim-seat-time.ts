import { Refusal } from '@stylist/domain/refusals';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { SeatTimes } from '../../core/db/db-types.gen';

/**
 * Inserts a booking or block and returns its id. The exclusion constraint decides whether the
 * time is free. The caller holds the seat's lock.
 */
export async function claimSeatTime(
  tx: Transaction,
  seatTime: Insertable<SeatTimes>,
): Promise<string> {
  const row = await tx
    .insertInto('seatTimes')
    .values(seatTime)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) throw new Refusal('slot_taken');
  return row.id;
}
