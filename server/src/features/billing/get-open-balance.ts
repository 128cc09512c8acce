import { getReceivedYen, sumAmounts } from '@stylist/domain/billing/rules';
import { toInstant, type EpochMs } from '@stylist/domain/time/jst';
import { sql } from 'kysely';
import type { PartyFilter } from '../../core/actor';
import type { Database } from '../../core/db/database';
import { TOTAL_PRICE_YEN } from './completed-bookings';
import { REPLACEMENT_ID } from './list-invoices';

/** What unfinished corrections add to their released bookings: adjustments minus payments. */
async function getCorrectionOffsetYen(db: Database, party: PartyFilter): Promise<number> {
  const invoices = await db
    .selectFrom('invoices')
    .selectAll()
    .where(party.column, '=', party.id)
    .where('cancelledAt', 'is not', null)
    .where(REPLACEMENT_ID, 'is', null)
    .execute();
  return invoices.reduce(
    (sum, invoice) => sum + sumAmounts(invoice.adjustments) - getReceivedYen(invoice),
    0,
  );
}

/** `unbilledYen` includes a booking in progress, which deleting an account does not cancel. */
export async function getOpenBalance(
  db: Database,
  party: PartyFilter,
  now: EpochMs,
): Promise<{ unbilledYen: number; unpaidYen: number }> {
  const { bookingsYen } = await db
    .selectFrom('seatTimes')
    .select(TOTAL_PRICE_YEN.as('bookingsYen'))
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
  const correctionOffsetYen = await getCorrectionOffsetYen(db, party);
  return { unbilledYen: Math.max(bookingsYen + correctionOffsetYen, 0), unpaidYen };
}
