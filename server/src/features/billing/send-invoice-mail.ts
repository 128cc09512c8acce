import { formatInvoiceNumber } from '@stylist/domain/billing/format';
import type { StoredInvoice } from '@stylist/domain/billing/invoice-schema';
import { getBalanceYen } from '@stylist/domain/billing/rules';
import { requireFound } from '@stylist/domain/refusals';
import { formatFullDate, formatMonth, formatYen } from '@stylist/domain/text/format';
import type { Language } from '@stylist/domain/text/language';
import type { NotNull } from 'kysely';
import type { Job } from '../../core/jobs/job';
import { MAIL_MAX_ATTEMPTS, sendMail, type MailContent } from '../../core/mail/send-mail';
import { findUser } from '../auth/get-user';

function describeBalance(invoice: StoredInvoice, language: Language): string {
  const balanceYen = getBalanceYen(invoice);
  const amount = formatYen(Math.abs(balanceYen));
  const dueDate = formatFullDate(invoice.dueDate, language);
  const sentences = {
    ja: {
      due: `${dueDate}までに ${amount} をお振り込みください。`,
      settled: 'お振り込みは不要です。',
      refund: `お振り込みは不要です。差額の ${amount} はサロンから返金されます。`,
    },
    en: {
      due: `Please transfer ${amount} by ${dueDate}.`,
      settled: 'There is nothing to transfer.',
      refund: `There is nothing to transfer. The salon owes you a refund of ${amount}.`,
    },
  }[language];
  if (balanceYen === 0) return sentences.settled;
  return balanceYen > 0 ? sentences.due : sentences.refund;
}

function buildInvoiceMail(invoice: StoredInvoice, language: Language): MailContent {
  const { salonName } = invoice.issuer;
  const month = formatMonth(invoice.month, language);
  const total = formatYen(invoice.totalYen);
  const replaced =
    invoice.replacesNumber === null ? null : formatInvoiceNumber(invoice.replacesNumber);
  const prepaid = invoice.prepaidYen > 0 ? formatYen(invoice.prepaidYen) : null;
  const balanceText = describeBalance(invoice, language);
  const path = `/invoices/${invoice.id}/pdf`;
  return {
    ja: {
      subject: `【ご請求】${salonName} ${month}分`,
      paragraphs: [
        `${salonName} から${month}分の請求書が届きました。`,
        `ご請求金額は ${total}（税込）です。`,
        ...(replaced ? [`この請求書は ${replaced} を訂正するものです。`] : []),
        ...(prepaid ? [`${prepaid} はご入金済みです。`] : []),
        balanceText,
      ],
      link: { label: '請求書を開く', path },
    },
    en: {
      subject: `Invoice from ${salonName} for ${month}`,
      paragraphs: [
        `${salonName} has sent you an invoice for ${month}.`,
        `The total is ${total} including tax.`,
        ...(replaced ? [`It replaces invoice ${replaced}.`] : []),
        ...(prepaid ? [`You have already paid ${prepaid}.`] : []),
        balanceText,
      ],
      link: { label: 'Open the invoice', path },
    },
  }[language];
}

export const sendInvoiceMailJob: Job<{ invoiceId: string }> = {
  name: 'send_invoice_mail',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(deps, { invoiceId }) {
    const invoice = await deps.db
      .selectFrom('invoices')
      .innerJoin('contracts', 'contracts.id', 'contractId')
      .innerJoin('users', 'users.id', 'invoices.hairdresserId')
      .selectAll('invoices')
      .select(['signerEmail', 'language'])
      .where('invoices.id', '=', invoiceId)
      .$narrowType<{ signerEmail: NotNull; pdfFileId: NotNull }>()
      .executeTakeFirstOrThrow();
    if (invoice.cancelledAt) return;
    const { language } = invoice;
    const mail = buildInvoiceMail(invoice, language);

    const user = await findUser(deps.db, invoice.hairdresserId);
    if (user) {
      await sendMail(deps, user, mail);
    } else {
      // A deleted renter cannot sign in to follow the link.
      const content = requireFound(await deps.files.read(deps.db, invoice.pdfFileId));
      const attachments = [{ filename: `invoice-${invoice.number}.pdf`, content }];
      await sendMail(
        deps,
        { email: invoice.signerEmail, language },
        { ...mail, link: undefined, attachments },
      );
    }
  },
};
