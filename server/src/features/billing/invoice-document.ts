import type { BillingLine, Invoice } from '@stylist/domain/billing/invoice-schema';
import { formatInvoiceNumber, TAX_RATE_PERCENT } from '@stylist/domain/billing/rules';
import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import {
  formatDuration,
  formatFullDate,
  formatMonth,
  formatTimeOnDate,
  formatYen,
} from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import { createFieldTable, type PdfDocument, type PdfTable } from '../../core/pdf/document';

type IssuedInvoice = Omit<Invoice, 'status'>;

function toLineRow(line: BillingLine): string[] {
  const timeText = [line.startAt, line.endAt]
    .map((instant) => formatTimeOnDate(Date.parse(instant), line.businessDate, 'ja'))
    .join('–');
  const staffNote =
    line.staffAddedSlots > 0
      ? `（サロン追加 ${formatDuration(line.staffAddedSlots * SLOT_MINUTES, 'ja')}）`
      : '';
  return [
    formatFullDate(line.businessDate, 'ja'),
    `席利用料 ${timeText} ${line.seatLabel}${staffNote}`,
    String(line.slots),
    formatYen(line.amountYen),
  ];
}

function buildLineTable({ lines, adjustments, month }: IssuedInvoice): PdfTable {
  return {
    type: 'table',
    columns: [
      { widthRatio: 0.2 },
      { widthRatio: 0.48 },
      { widthRatio: 0.13, align: 'right' },
      { widthRatio: 0.19, align: 'right' },
    ],
    header: ['取引日 / Date', '内容 / Description', '枠 / Slots', '税込 / Amount'],
    rows: [
      ...lines.map(toLineRow),
      ...adjustments.map(({ description, amountYen }) => [
        `${formatMonth(month, 'ja')}分`,
        description,
        '',
        formatYen(amountYen),
      ]),
    ],
  };
}

function toOptionalRow(label: string, value: string | null): [string, string][] {
  return value === null ? [] : [[label, value]];
}

/** With a registration number, the document has every item that a qualified invoice requires. */
export function buildInvoiceDocument(invoice: IssuedInvoice): PdfDocument {
  const { issuer, recipient, replacesNumber } = invoice;
  const number = formatInvoiceNumber(invoice.number);
  const totalRow: [string, string] = [
    'ご請求金額 / Total due',
    `${formatYen(invoice.totalYen)}（税込）`,
  ];
  return {
    title: issuer.registrationNo ? '適格請求書' : '請求書',
    subtitle: issuer.registrationNo ? 'Qualified Invoice' : 'Invoice',
    footer: number,
    blocks: [
      { type: 'heading', text: `${recipient.legalName} 様` },
      createFieldTable([
        ['ご住所 / Address', recipient.address],
        ['請求番号 / Number', number],
        ...toOptionalRow(
          '訂正対象 / Replaces',
          replacesNumber === null ? null : formatInvoiceNumber(replacesNumber),
        ),
        ['発行日 / Issued', formatFullDate(getJstDate(Date.parse(invoice.issuedAt)), 'ja')],
        ['対象月 / Month', formatMonth(invoice.month, 'ja')],
      ]),
      { type: 'heading', text: 'お支払い / Payment' },
      createFieldTable([
        totalRow,
        [`${TAX_RATE_PERCENT}%対象 / Taxed at ${TAX_RATE_PERCENT}%`, formatYen(invoice.totalYen)],
        ['うち消費税 / Tax included', formatYen(invoice.taxYen)],
        ['お支払期限 / Due date', formatFullDate(invoice.dueDate, 'ja')],
        ['お振込先 / Bank account', formatBankAccount(issuer.bankAccount, 'ja')],
      ]),
      { type: 'heading', text: '発行者 / Issuer' },
      createFieldTable([
        ['名称 / Name', issuer.legalName],
        ...toOptionalRow('登録番号 / Registration', issuer.registrationNo),
        ['サロン / Salon', `${issuer.salonName}\n${issuer.address}`],
      ]),
      { type: 'heading', text: '明細 / Items' },
      buildLineTable(invoice),
      createFieldTable([totalRow]),
    ],
  };
}
