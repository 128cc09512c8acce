import {
  addMonths,
  getJstDate,
  getLastDateOfMonth,
  getMonth,
  type EpochMs,
  type IsoDate,
  type YearMonth,
} from '../time/jst';
import type { InvoiceStatus, InvoiceSummary } from './invoice-schema';

export const TAX_RATE_PERCENT = 10;
/** As a due day, it means the last day of any month. */
export const END_OF_MONTH = 31;

export function sumAmounts(lines: readonly { amountYen: number }[]): number {
  return lines.reduce((total, { amountYen }) => total + amountYen, 0);
}

/** Pass an invoice's total: a qualified invoice may round only once per tax rate, never per line. */
export function calculateIncludedTaxYen(totalYen: number): number {
  return Math.floor((totalYen * TAX_RATE_PERCENT) / (100 + TAX_RATE_PERCENT));
}

export function isMonthFinished(month: YearMonth, now: EpochMs): boolean {
  return month < getMonth(getJstDate(now));
}

function getDayOfMonth(month: YearMonth, day: number): IsoDate {
  const date = `${month}-${String(day).padStart(2, '0')}`;
  const lastDate = getLastDateOfMonth(month);
  return date < lastDate ? date : lastDate;
}

/** Returns the first `dueDay` after `issueDate`. */
export function getDueDate(issueDate: IsoDate, dueDay: number): IsoDate {
  const month = getMonth(issueDate);
  const dueDate = getDayOfMonth(month, dueDay);
  return dueDate > issueDate ? dueDate : getDayOfMonth(addMonths(month, 1), dueDay);
}

export function getInvoiceStatus(
  { cancelledAt, paidAt, dueDate }: Pick<InvoiceSummary, 'cancelledAt' | 'paidAt' | 'dueDate'>,
  now: EpochMs,
): InvoiceStatus {
  if (cancelledAt) return 'cancelled';
  if (paidAt) return 'paid';
  return getJstDate(now) > dueDate ? 'overdue' : 'unpaid';
}

/** `No.000012` */
export function formatInvoiceNumber(number: number): string {
  return `No.${String(number).padStart(6, '0')}`;
}
