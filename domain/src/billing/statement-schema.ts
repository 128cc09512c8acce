import { type } from 'arktype';
import { addMonths } from '../time/jst';
import { rejectField } from '../validation/field-errors';
import { YearMonthField } from '../validation/time-fields';
import { BillingLine } from './invoice-schema';

export const MonthQuery = type({ month: YearMonthField });

/** Up to 12 months, both ends included. */
export const MonthRangeQuery = type({ firstMonth: YearMonthField, lastMonth: YearMonthField }).pipe(
  (range, traversal) => {
    if (range.lastMonth < range.firstMonth)
      return rejectField(traversal, { code: 'end_before_start' }, ['lastMonth']);
    return range.lastMonth < addMonths(range.firstMonth, 12)
      ? range
      : rejectField(traversal, { code: 'range_too_long', max: 366 }, ['lastMonth']);
  },
);
export type MonthRange = typeof MonthRangeQuery.infer;

/** The completed bookings of one salon and renter whose business date is in one month. */
const StatementSummary = type({
  /** The pair's id. */
  id: 'string',
  salonName: 'string',
  hairdresserName: 'string',
  bookingCount: 'number.integer',
  slots: 'number.integer',
  totalYen: 'number.integer',
});
export type StatementSummary = typeof StatementSummary.infer;

export const Statement = StatementSummary.merge({
  lines: BillingLine.merge({ invoiceId: 'string | null' }).array(),
});
export type Statement = typeof Statement.infer;

export const MonthlyStatements = type({
  statements: StatementSummary.array(),
  totalYen: 'number.integer',
  /** For the whole calendar year of the month. */
  yearTotalYen: 'number.integer',
});
export type MonthlyStatements = typeof MonthlyStatements.infer;

export const UsageReport = type({
  /** The 12 months through the requested one, without invoice adjustments. */
  revenueByMonth: type({ month: 'string', totalYen: 'number.integer' }).array(),
  /** For the requested month, by JST weekday and hour. Hours never open or booked are omitted. */
  seatUse: type({
    weekday: 'number.integer',
    hour: 'number.integer',
    bookedSlots: 'number.integer',
    /** Elapsed open slots times seats, by the current weekly hours and active seats. */
    capacitySlots: 'number.integer',
  }).array(),
});
export type UsageReport = typeof UsageReport.infer;
