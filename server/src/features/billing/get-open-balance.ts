import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { PartyFilter } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { TOTAL_PRICE_YEN } from './completed-bookings';

/** `unbilledYen` includes a booking in progress, which deleting an account does not cancel. */
export async function getOpenBalance(
  db: Database,
  party: PartyFilter,
  now: EpochMs,
): Promise<{ unbilledYen: number; unpaidYen: number }> {
  const { unbilledYen } = await db
    .selectFrom('seatTimes')
    .select(TOTAL_PRICE_YEN.as('unbilledYen'))
    .where(party.column, '=', party.id)
    .where('status', '=', 'confirmed')
    .where('invoiceId', 'is', null)
    .where('startAt', '<=', toInstant(now))
    .executeTakeFirstOrThrow();
  const { unpaidYen } = await db
    .selectFrom('invoices')
    .select(sql<number>`coalesce(sum(total_yen - prepaid_yen), 0)::bigint`.as('unpaidYen'))
    .where(party.column, '=', party.id)
    .where('paidAt', 'is', null)
    .where('cancelledAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { unbilledYen, unpaidYen };
}
