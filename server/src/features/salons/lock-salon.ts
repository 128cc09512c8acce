import type { Selectable } from 'kysely';
import type { Transaction } from '../../core/db/database';
import type { Salons } from '../../core/db/db-types.gen';

/** Serializes changes to a salon and to the lists that it owns. Bookings do not wait for it. */
export function lockSalon(tx: Transaction, salonId: string): Promise<Selectable<Salons>> {
  return tx
    .selectFrom('salons')
    .selectAll()
    .where('id', '=', salonId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
