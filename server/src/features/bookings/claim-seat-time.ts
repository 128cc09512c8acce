// The exclusion constraint decides whether time is free. Callers hold the locks of the seats.
import { Refusal } from '@stylist/domain/refusals';
import type { Insertable, Updateable } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { SeatTimes } from '../../core/db/db-types.gen';
import { isConstraintViolation } from '../../core/db/errors';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';

const insertSeatTime = precompileQuery((db, values: Placeholders<Insertable<SeatTimes>>) =>
  db
    .insertInto('seatTimes')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

/** Inserts a booking or block and returns its id. */
export async function claimSeatTime(
  tx: Transaction,
  seatTime: Insertable<SeatTimes>,
): Promise<string> {
  const [row] = await insertSeatTime(tx, seatTime);
  if (!row) throw new Refusal('slot_taken');
  return row.id;
}

/** Changes a booking in one statement, so that it cannot clash with its own previous time. */
export async function updateSeatTime(
  tx: Transaction,
  id: string,
  changes: Updateable<SeatTimes>,
): Promise<void> {
  try {
    await tx.updateTable('seatTimes').set(changes).where('id', '=', id).execute();
  } catch (error) {
    throw isConstraintViolation(error, 'seat_times_no_overlap') ? new Refusal('slot_taken') : error;
  }
}
