import type { BillingLine } from '@stylist/domain/billing/invoice-schema';
import type { MonthRange } from '@stylist/domain/billing/statement-schema';
import { calculatePriceYen } from '@stylist/domain/bookings/rules';
import {
  getLastDateOfMonth,
  toInstant,
  type EpochMs,
  type YearMonth,
} from '@stylist/domain/time/jst';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/db/database';
import type { DB } from '../../core/db/db-types.gen';
import type { BookingRow } from '../bookings/select-bookings';

export const TOTAL_PRICE_YEN = sql<number>`coalesce(sum(slots * price_per_slot_yen), 0)`;

/** The one definition of a billable booking, shared by statements, invoices, CSV and charts. */
export function isCompletedBooking(now: EpochMs): RawBuilder<boolean> {
  return sql`(kind = 'booking' and status = 'confirmed' and end_at <= ${toInstant(now)})`;
}

export function toMonthRange(month: YearMonth): MonthRange {
  return { firstMonth: month, lastMonth: month };
}

/** The bounds on `start_at` are redundant; they let the btrees skip every other month. */
export function isInBusinessMonths({ firstMonth, lastMonth }: MonthRange): RawBuilder<boolean> {
  const firstDate = sql`${`${firstMonth}-01`}::date`;
  const lastDate = sql`${getLastDateOfMonth(lastMonth)}::date`;
  return sql`(business_date between ${firstDate} and ${lastDate}
    and start_at between ${firstDate}::timestamptz and (${lastDate} + 3)::timestamptz)`;
}

/** `seat_times_salon` and `seat_times_unbilled` cover these, so the table itself is not read. */
const BILLING_COLUMNS = [
  'id',
  'hairdresserId',
  'hairdresserName',
  'salonName',
  'seatLabel',
  'businessDate',
  'startAt',
  'endAt',
  'slots',
  'staffAddedSlots',
  'pricePerSlotYen',
] as const;

export type BillingRow = Pick<BookingRow, (typeof BILLING_COLUMNS)[number]>;

export function listBillingRows(
  db: Database,
  bookings: SelectQueryBuilder<DB, 'seatTimes', BookingRow>,
): Promise<BillingRow[]> {
  return db
    .selectFrom(bookings.as('bookings'))
    .select(BILLING_COLUMNS)
    .orderBy('startAt')
    .execute();
}

export function toBillingLine(booking: BillingRow): BillingLine {
  const { id, businessDate, startAt, endAt, seatLabel, slots, staffAddedSlots } = booking;
  const amountYen = calculatePriceYen(slots, booking.pricePerSlotYen);
  return {
    bookingId: id,
    businessDate,
    startAt,
    endAt,
    seatLabel,
    slots,
    staffAddedSlots,
    amountYen,
  };
}
