import type {
  DraftScope,
  InvoiceDraft,
  StoredInvoice,
} from '@stylist/domain/billing/invoice-schema';
import { getLastFinishedMonth, getReceivedYen } from '@stylist/domain/billing/rules';
import { Refusal } from '@stylist/domain/refusals';
import { getLastDateOfMonth, type EpochMs } from '@stylist/domain/time/jst';
import type { NotNull } from 'kysely';
import type { Database } from '../../core/db/database';
import { selectBookings } from '../bookings/select-bookings';
import { isCompletedBooking, listBillingRows, toBillingLine } from './completed-bookings';
import { REPLACEMENT_ID } from './list-invoices';

export type Draft = InvoiceDraft & { contractId: string };

/** Returns what a draft inherits from the `cancelled` invoice that it replaces, if any. */
function getCorrectionFields(
  cancelled: StoredInvoice | undefined,
): Pick<Draft, 'replacesNumber' | 'previousAdjustments' | 'prepaidYen'> {
  if (!cancelled) return { replacesNumber: null, previousAdjustments: [], prepaidYen: 0 };
  return {
    replacesNumber: cancelled.number,
    previousAdjustments: cancelled.adjustments,
    prepaidYen: getReceivedYen(cancelled),
  };
}

/**
 * Builds one draft per renter with unbilled bookings through `month`, or with an unfinished
 * correction for it. A renter who has a live invoice for `month` gets none: their late bookings
 * wait for the next month's.
 */
export async function buildDrafts(
  db: Database,
  salonId: string,
  scope: DraftScope,
  now: EpochMs,
): Promise<Draft[]> {
  const { month } = scope;
  if (month > getLastFinishedMonth(now)) throw new Refusal('month_not_finished');
  // `eb.and` ignores an undefined `hairdresserId`.
  const parties = { salonId, hairdresserId: scope.hairdresserId };
  const unbilledBookings = selectBookings(db)
    .where((eb) => eb.and(parties))
    .where('invoiceId', 'is', null)
    .where('businessDate', '<=', getLastDateOfMonth(month))
    .where(isCompletedBooking(now));
  const bookings = await listBillingRows(db, unbilledBookings);
  const contracts = await db
    .selectFrom('contracts')
    .distinctOn('hairdresserId')
    .select(['id', 'hairdresserId', 'detailsSnapshot', 'sortOrder'])
    .where((eb) => eb.and(parties))
    .where('signedAt', 'is not', null)
    .orderBy('hairdresserId')
    .orderBy('sortOrder', 'desc')
    .$narrowType<{ detailsSnapshot: NotNull }>()
    .execute();
  const unreplacedInvoices = await db
    .selectFrom('invoices')
    .selectAll()
    .where((eb) => eb.and(parties))
    .where((eb) => eb('month', '=', month).or('cancelledAt', 'is not', null))
    .where(REPLACEMENT_ID, 'is', null)
    .execute();

  // These belong to another month's unfinished correction, and may have been paid already.
  const reservedBookingIds = new Set(
    unreplacedInvoices
      .filter((invoice) => invoice.month !== month)
      .flatMap(({ lines }) => lines.map(({ bookingId }) => bookingId)),
  );
  const billableBookings = bookings.filter(({ id }) => !reservedBookingIds.has(id));
  return contracts
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .flatMap(({ id, hairdresserId, detailsSnapshot: { legalName, address } }) => {
      const lines = billableBookings
        .filter((booking) => booking.hairdresserId === hairdresserId)
        .map(toBillingLine);
      const previous = unreplacedInvoices.find(
        (invoice) => invoice.hairdresserId === hairdresserId && invoice.month === month,
      );
      const needsInvoice = previous ? previous.cancelledAt !== null : lines.length > 0;
      if (!needsInvoice) return [];
      return {
        hairdresserId,
        contractId: id,
        recipient: { legalName, address },
        lines,
        ...getCorrectionFields(previous),
      };
    });
}
