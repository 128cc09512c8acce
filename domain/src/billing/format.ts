import { formatTimeOnDate } from '../text/format';
import type { Language } from '../text/language';
import type { BillingLine, InvoiceStatus } from './invoice-schema';

export const INVOICE_STATUS_NAMES: Record<Language, Record<InvoiceStatus, string>> = {
  ja: {
    unpaid: '未入金',
    overdue: '期限超過',
    paid: '入金済み',
    correcting: '訂正中',
    cancelled: '取消済み',
  },
  en: {
    unpaid: 'Unpaid',
    overdue: 'Overdue',
    paid: 'Paid',
    correcting: 'Being corrected',
    cancelled: 'Cancelled',
  },
};

/** `No.000012` */
export function formatInvoiceNumber(number: number): string {
  return `No.${String(number).padStart(6, '0')}`;
}

/** Both times are relative to the business date: `23:00–翌1:00`, or `翌0:30–翌1:30`. */
export function formatLineTimes(line: BillingLine, language: Language): string {
  return [line.startAt, line.endAt]
    .map((instant) => formatTimeOnDate(Date.parse(instant), line.businessDate, language))
    .join('–');
}
