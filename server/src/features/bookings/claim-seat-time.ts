// The exclusion constraint decides whether time is free. Callers hold the locks of the seats.
import { Refusal } from '@stylist/domain/refusals';
import type { Insertable, InsertQueryBuilder, InsertResult, Updateable } from 'kysely';
import type { Database, Transaction } from '../../core/db/database';
import type { DB, SeatTimes } from '../../core/db/db-types.gen';
import { isConstraintViolation } from '../../core/db/errors';
import { precompileQuery, type Placeholders } from '../../core/db/precompile-query';

/** The statement inserts no row if the time is taken. */
export function buildSeatTimeInsert(
  db: Database,
  values: Placeholders<Insertable<SeatTimes>>,
): InsertQueryBuilder<DB, 'seatTimes', InsertResult> {
  return db
    .insertInto('seatTimes')
    .values(values)
    .onConflict((conflict) => conflict.doNothing());
}

/** Returns the row that a `buildSeatTimeInsert` statement inserted, or throws `slot_taken`. */
export function requireClaimed<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal('slot_taken');
  return row;
}

const insertSeatTime = precompileQuery((db, values: Placeholders<Insertable<SeatTimes>>) =>
  buildSeatTimeInsert(db, values).returning('id'),
);

/** Inserts `seatTime`, or throws `slot_taken`. */
export async function claimSeatTime(
  tx: Transaction,
  seatTime: Insertable<SeatTimes>,
): Promise<void> {
  requireClaimed(await insertSeatTime(tx, seatTime));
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
