import {
  addMonths,
  getJstDate,
  getLastDateOfMonth,
  getMonth,
  type EpochMs,
  type IsoDate,
  type YearMonth,
} from '../time/jst';
import type { Adjustment, InvoiceDraft, InvoiceStatus, InvoiceSummary } from './invoice-schema';

export const TAX_RATE_PERCENT = 10;
/** As a due day, it means the last day of any month. */
export const END_OF_MONTH = 31;

export function sumAmounts(lines: readonly { amountYen: number }[]): number {
  return lines.reduce((total, { amountYen }) => total + amountYen, 0);
}

/** Pass an invoice's total: a qualified invoice may round only once per tax rate, never per line. */
function calculateIncludedTaxYen(totalYen: number): number {
  return Math.floor((totalYen * TAX_RATE_PERCENT) / (100 + TAX_RATE_PERCENT));
}

export type InvoiceAmounts = Pick<InvoiceSummary, 'totalYen' | 'taxYen' | 'prepaidYen'>;

/** What is left to transfer. A negative balance is an overpayment, which the salon refunds. */
export function getBalanceYen({ totalYen, prepaidYen }: InvoiceAmounts): number {
  return totalYen - prepaidYen;
}

/** What the renter has transferred under an invoice and the ones that it corrects. */
export function getReceivedYen({
  paidAt,
  totalYen,
  prepaidYen,
}: InvoiceAmounts & Pick<InvoiceSummary, 'paidAt'>): number {
  return paidAt ? Math.max(totalYen, prepaidYen) : prepaidYen;
}

export type AdjustedDraft = InvoiceDraft & InvoiceAmounts & { adjustments: Adjustment[] };

/** Calculates the amounts of both the preview and the issued invoice. */
export function adjustDraft(draft: InvoiceDraft, adjustments: Adjustment[]): AdjustedDraft {
  const totalYen = sumAmounts([...draft.lines, ...adjustments]);
  return { ...draft, adjustments, totalYen, taxYen: calculateIncludedTaxYen(totalYen) };
}

export function getLastFinishedMonth(now: EpochMs): YearMonth {
  return addMonths(getMonth(getJstDate(now)), -1);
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
  invoice: Pick<InvoiceSummary, 'cancelledAt' | 'replacementId' | 'paidAt' | 'dueDate'>,
  now: EpochMs,
): InvoiceStatus {
  if (invoice.cancelledAt) return invoice.replacementId ? 'cancelled' : 'correcting';
  if (invoice.paidAt) return 'paid';
  return getJstDate(now) > invoice.dueDate ? 'overdue' : 'unpaid';
}
