import { formatInvoiceNumber, formatLineTimes } from '@stylist/domain/billing/format';
import type { BillingLine, StoredInvoice } from '@stylist/domain/billing/invoice-schema';
import { getBalanceYen, TAX_RATE_PERCENT } from '@stylist/domain/billing/rules';
import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import {
  formatDuration,
  formatFullDate,
  formatMonth,
  formatYen,
} from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import { SLOT_MINUTES } from '@stylist/domain/time/slots';
import {
  createFieldTable,
  type PdfAmount,
  type PdfDocument,
  type PdfLetterhead,
  type PdfTable,
  type PdfTotals,
} from '../../core/pdf/document';

function buildLetterhead(invoice: StoredInvoice): PdfLetterhead {
  const { issuer, recipient, replacesNumber } = invoice;
  return {
    type: 'letterhead',
    references: [
      `請求番号 / Number  ${formatInvoiceNumber(invoice.number)}`,
      `発行日 / Issued  ${formatFullDate(getJstDate(Date.parse(invoice.issuedAt)), 'ja')}`,
      ...(replacesNumber ? [`訂正対象 / Replaces  ${formatInvoiceNumber(replacesNumber)}`] : []),
    ],
    recipient: { name: `${recipient.legalName} 様`, details: [recipient.address] },
    sender: {
      name: issuer.legalName,
      details: [
        issuer.salonName,
        issuer.address,
        ...(issuer.registrationNo ? [`登録番号 ${issuer.registrationNo}`] : []),
      ],
    },
  };
}

/** After a payment, the prominent figure is the balance, so that nobody transfers the total twice. */
function buildAmountDue(invoice: StoredInvoice): PdfAmount {
  const balanceYen = getBalanceYen(invoice);
  const balanceLabel = balanceYen < 0 ? 'ご返金額 / Refund due' : '差引ご請求額 / Balance due';
  return {
    type: 'amount',
    label: invoice.prepaidYen > 0 ? balanceLabel : 'ご請求金額（税込） / Total due',
    amount: formatYen(Math.abs(balanceYen)),
  };
}

function buildPaymentTable({ issuer, dueDate }: StoredInvoice): PdfTable {
  const holderLine = issuer.accountHolder && `\n口座名義 ${issuer.accountHolder}`;
  return createFieldTable([
    ['お支払期限 / Due date', formatFullDate(dueDate, 'ja')],
    ['お振込先 / Bank account', formatBankAccount(issuer.bankAccount, 'ja') + holderLine],
  ]);
}

function toLineRow(line: BillingLine): string[] {
  const staffNote =
    line.staffAddedSlots > 0
      ? `（サロン追加 ${formatDuration(line.staffAddedSlots * SLOT_MINUTES, 'ja')}）`
      : '';
  return [
    formatFullDate(line.businessDate, 'ja'),
    `席利用料 ${formatLineTimes(line, 'ja')} ${line.seatLabel}${staffNote}`,
    formatDuration(line.slots * SLOT_MINUTES, 'ja'),
    formatYen(line.amountYen),
  ];
}

function buildLineTable({ lines, adjustments, month }: StoredInvoice): PdfTable {
  return {
    type: 'table',
    columns: [
      { widthRatio: 0.18 },
      { widthRatio: 0.52 },
      { widthRatio: 0.14, align: 'right' },
      { widthRatio: 0.16, align: 'right' },
    ],
    header: ['取引日 / Date', '内容 / Description', '時間 / Time', '税込 / Amount'],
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

function buildTotals(invoice: StoredInvoice): PdfTotals {
  const rate = `${TAX_RATE_PERCENT}%`;
  const total = formatYen(invoice.totalYen);
  const { label, amount } = buildAmountDue(invoice);
  const balanceRows = [
    { label: 'ご入金済み / Already paid', amount: formatYen(-invoice.prepaidYen) },
    { label, amount, isBold: true },
  ];
  return {
    type: 'totals',
    rows: [
      { label: '合計（税込） / Total', amount: total, isBold: true },
      { label: `${rate}対象（税込） / Taxed at ${rate}`, amount: total },
      { label: `うち消費税（${rate}） / Tax included`, amount: formatYen(invoice.taxYen) },
      ...(invoice.prepaidYen > 0 ? balanceRows : []),
    ],
  };
}

/** With a registration number, the document has every item that a qualified invoice requires. */
export function buildInvoiceDocument(invoice: StoredInvoice): PdfDocument {
  const isQualified = invoice.issuer.registrationNo !== null;
  const month = formatMonth(invoice.month, 'ja');
  return {
    title: isQualified ? '適格請求書' : '請求書',
    subtitle: isQualified ? 'Qualified Invoice' : 'Invoice',
    footer: formatInvoiceNumber(invoice.number),
    blocks: [
      buildLetterhead(invoice),
      { type: 'paragraph', text: `${month}分の席利用料等を、下記のとおりご請求申し上げます。` },
      buildAmountDue(invoice),
      ...(getBalanceYen(invoice) > 0 ? [buildPaymentTable(invoice)] : []),
      { type: 'heading', text: '明細 / Items' },
      buildLineTable(invoice),
      buildTotals(invoice),
    ],
  };
}
