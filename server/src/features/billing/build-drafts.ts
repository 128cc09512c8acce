import type { InvoiceDraft } from '@stylist/domain/billing/invoice-schema';
import { isMonthFinished } from '@stylist/domain/billing/rules';
import { Refusal } from '@stylist/domain/refusals';
import { getLastDateOfMonth, type EpochMs, type YearMonth } from '@stylist/domain/time/jst';
import type { NotNull } from 'kysely';
import type { Database } from '../../core/db/database';
import { selectBookings } from '../bookings/select-bookings';
import { groupBookings, isCompletedBooking, toBillingLine } from './completed-bookings';

export type Draft = InvoiceDraft & { contractId: string };

/**
 * Builds one draft per renter with unbilled bookings through `month`. A renter who has a live
 * invoice for `month` gets none: their late bookings wait for the next month's.
 */
export async function buildDrafts(
  db: Database,
  salonId: string,
  month: YearMonth,
  now: EpochMs,
): Promise<Draft[]> {
  if (!isMonthFinished(month, now)) throw new Refusal('month_not_finished');
  const bookings = await selectBookings(db)
    .where('salonId', '=', salonId)
    .where('invoiceId', 'is', null)
    .where('businessDate', '<=', getLastDateOfMonth(month))
    .where(isCompletedBooking(now))
    .orderBy('startAt')
    .execute();
  const contracts = await db
    .selectFrom('contracts')
    .distinctOn('hairdresserId')
    .select(['id', 'hairdresserId', 'detailsSnapshot', 'sortOrder'])
    .where('salonId', '=', salonId)
    .where('signedAt', 'is not', null)
    .orderBy('hairdresserId')
    .orderBy('sortOrder', 'desc')
    .$narrowType<{ detailsSnapshot: NotNull }>()
    .execute();
  const invoices = await db
    .selectFrom('invoices')
    .select(['hairdresserId', 'number', 'adjustments', 'cancelledAt'])
    .where((eb) => eb.and({ salonId, month }))
    .orderBy('number', 'desc')
    .execute();

  const bookingsByRenter = groupBookings(bookings, (booking) => booking.hairdresserId);
  return contracts
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .flatMap(({ id, hairdresserId, detailsSnapshot: { legalName, address } }) => {
      const lines = bookingsByRenter.get(hairdresserId)?.map(toBillingLine);
      const previous = invoices.find((invoice) => invoice.hairdresserId === hairdresserId);
      if (!lines || previous?.cancelledAt === null) return [];
      return {
        hairdresserId,
        contractId: id,
        recipient: { legalName, address },
        lines,
        replacesNumber: previous?.number ?? null,
        previousAdjustments: previous?.adjustments ?? [],
      };
    });
}
