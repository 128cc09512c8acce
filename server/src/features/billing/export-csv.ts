import { formatInvoiceNumber, INVOICE_STATUS_NAMES } from '@stylist/domain/billing/format';
import { getInvoiceStatus } from '@stylist/domain/billing/rules';
import type { MonthRange } from '@stylist/domain/billing/statement-schema';
import { calculatePriceYen } from '@stylist/domain/bookings/rules';
import { formatMonth } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import {
  getJstDate,
  getJstTimeOfDay,
  type Instant,
  type YearMonth,
} from '@stylist/domain/time/jst';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import { stringify } from 'csv-stringify/sync';
import type { PartyActor } from '../../core/actor';
import type { Deps } from '../../core/deps';
import { getUser } from '../auth/get-user';
import { selectInvoiceSummaries } from './list-invoices';
import { listCompletedBookings } from './statements';

interface CsvColumn<Row> extends Record<Language, string> {
  getValue: (row: Row) => string | number | null;
}

function formatCsvDateTime(instant: Instant): string {
  const time = Date.parse(instant);
  return `${getJstDate(time)} ${getJstTimeOfDay(time)}`;
}

/** Excel parses a bare month as a date and displays `Dec-26`. The affix keeps the cell as text. */
function formatCsvMonth(month: YearMonth, language: Language): string {
  const monthName = formatMonth(month, language);
  return language === 'ja' ? `${monthName}分` : `For ${monthName}`;
}

function renderCsv<Row>(rows: Row[], language: Language, columns: CsvColumn<Row>[]): Buffer {
  const header = columns.map((column) => column[language]);
  const records = rows.map((row) => columns.map((column) => column.getValue(row)));
  // Without the BOM, Japanese Excel reads the file as Shift_JIS.
  return Buffer.from(
    stringify([header, ...records], {
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
    }),
  );
}

/** Lists completed bookings only, so that the amounts sum to the statements. */
export async function exportBookingsCsv(
  deps: Deps,
  actor: PartyActor,
  months: MonthRange,
): Promise<Buffer> {
  const { language } = await getUser(deps.db, actor.userId);
  return renderCsv(await listCompletedBookings(deps, actor, months), language, [
    { ja: '営業日', en: 'Business date', getValue: (row) => row.businessDate },
    { ja: '開始', en: 'Start', getValue: (row) => formatCsvDateTime(row.startAt) },
    { ja: '終了', en: 'End', getValue: (row) => formatCsvDateTime(row.endAt) },
    { ja: 'サロン', en: 'Salon', getValue: (row) => row.salonName },
    { ja: '席', en: 'Seat', getValue: (row) => row.seatLabel },
    { ja: '美容師', en: 'Hairdresser', getValue: (row) => row.hairdresserName },
    { ja: '利用時間（分）', en: 'Minutes', getValue: (row) => row.slots * SLOT_MINUTES },
    {
      ja: 'うちサロン追加（分）',
      en: 'Minutes added by the salon',
      getValue: (row) => row.staffAddedSlots * SLOT_MINUTES,
    },
    { ja: '15分単価', en: 'Price per 15 minutes', getValue: (row) => row.pricePerSlotYen },
    {
      ja: '金額（税込）',
      en: 'Amount',
      getValue: (row) => calculatePriceYen(row.slots, row.pricePerSlotYen),
    },
    { ja: '予約ID', en: 'Booking ID', getValue: (row) => row.id },
  ]);
}

/** A cancelled invoice's total has a column of its own, so that summing the amounts is correct. */
export async function exportInvoicesCsv(
  { db, clock }: Deps,
  actor: PartyActor,
  { firstMonth, lastMonth }: MonthRange,
): Promise<Buffer> {
  const { language } = await getUser(db, actor.userId);
  const invoices = await selectInvoiceSummaries(db, actor)
    .where((eb) => eb.between('month', firstMonth, lastMonth))
    .orderBy('sortOrder')
    .execute();
  return renderCsv(invoices, language, [
    { ja: '請求番号', en: 'Number', getValue: (row) => formatInvoiceNumber(row.number) },
    { ja: '対象月', en: 'Month', getValue: (row) => formatCsvMonth(row.month, language) },
    { ja: '発行日', en: 'Issued', getValue: (row) => getJstDate(Date.parse(row.issuedAt)) },
    { ja: '支払期限', en: 'Due date', getValue: (row) => row.dueDate },
    { ja: 'サロン', en: 'Salon', getValue: (row) => row.issuer.salonName },
    { ja: '発行者', en: 'Issuer', getValue: (row) => row.issuer.legalName },
    { ja: '登録番号', en: 'Registration number', getValue: (row) => row.issuer.registrationNo },
    { ja: '請求先', en: 'Recipient', getValue: (row) => row.recipient.legalName },
    {
      ja: '状態',
      en: 'Status',
      getValue: (row) => INVOICE_STATUS_NAMES[language][getInvoiceStatus(row, clock.now())],
    },
    { ja: '金額（税込）', en: 'Amount', getValue: (row) => (row.cancelledAt ? 0 : row.totalYen) },
    { ja: 'うち消費税', en: 'Tax included', getValue: (row) => (row.cancelledAt ? 0 : row.taxYen) },
    {
      ja: '取消額',
      en: 'Cancelled amount',
      getValue: (row) => (row.cancelledAt ? row.totalYen : 0),
    },
    {
      ja: '入金確認日',
      en: 'Marked paid',
      getValue: (row) => row.paidAt && getJstDate(Date.parse(row.paidAt)),
    },
  ]);
}
