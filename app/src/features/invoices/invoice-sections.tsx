import { formatInvoiceNumber } from '@stylist/domain/billing/format';
import type { Invoice } from '@stylist/domain/billing/invoice-schema';
import { getBalanceYen } from '@stylist/domain/billing/rules';
import { formatBankAccount } from '@stylist/domain/profiles/bank-account';
import { formatFullDate, formatYen } from '@stylist/domain/text/format';
import { getJstDate } from '@stylist/domain/time/jst';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Notice } from '../../ui/feedback/notice';
import { Card, CardList } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { LabeledValue, Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { BillingLineRow } from '../statements/billing-line-row';
import { AmountsSummary } from './amounts-summary';
import { useInvoicesTranslation } from './translations';

interface InvoiceProps {
  invoice: Invoice;
}

export function InvoiceNotice({ invoice }: InvoiceProps): ReactNode {
  const t = useInvoicesTranslation();
  const { status } = invoice;
  if (status !== 'paid' && status !== 'unpaid')
    return (
      <Notice tone={status === 'overdue' ? 'danger' : 'warn'} message={t(`notices.${status}`)} />
    );
  const refundYen = -getBalanceYen(invoice);
  return (
    refundYen > 0 && <Notice message={t('notices.refund', { amount: formatYen(refundYen) })} />
  );
}

export function TransferSection({ invoice }: InvoiceProps): ReactNode {
  const t = useInvoicesTranslation();
  const language = useLanguage();
  const { bankAccount, accountHolder } = invoice.issuer;
  return (
    <Section title={t('transfer.title')}>
      <Card>
        <LabeledValue
          label={t('transfer.account')}
          value={formatBankAccount(bankAccount, language)}
        />
        {accountHolder !== '' && (
          <LabeledValue label={t('transfer.holder')} value={accountHolder} />
        )}
        <LabeledValue label={t('transfer.amount')} value={formatYen(getBalanceYen(invoice))} />
      </Card>
    </Section>
  );
}

export function ItemsSection({ invoice }: InvoiceProps): ReactNode {
  const t = useInvoicesTranslation();
  return (
    <Section title={t('items')}>
      <CardList>
        {invoice.lines.map((line) => (
          <BillingLineRow key={line.bookingId} line={line} month={invoice.month} />
        ))}
        {invoice.adjustments.map(({ description, amountYen }, index) => (
          <ListRow
            key={index}
            label={description}
            accessory={<Text>{formatYen(amountYen)}</Text>}
          />
        ))}
        <AmountsSummary amounts={invoice} />
      </CardList>
    </Section>
  );
}

export function RecordSection({ invoice }: InvoiceProps): ReactNode {
  const t = useInvoicesTranslation();
  const language = useLanguage();
  const { issuer, replacesNumber } = invoice;
  const issueDate = getJstDate(Date.parse(invoice.issuedAt));
  return (
    <Section title={t('record.title')}>
      <Card>
        <LabeledValue label={t('record.number')} value={formatInvoiceNumber(invoice.number)} />
        {replacesNumber !== null && (
          <LabeledValue label={t('record.replaces')} value={formatInvoiceNumber(replacesNumber)} />
        )}
        <LabeledValue label={t('record.issuedOn')} value={formatFullDate(issueDate, language)} />
        <LabeledValue label={t('record.issuer')} value={issuer.legalName} />
        {issuer.registrationNo !== null && (
          <LabeledValue label={t('record.registrationNo')} value={issuer.registrationNo} />
        )}
        <LabeledValue label={t('record.recipient')} value={invoice.recipient.legalName} />
      </Card>
    </Section>
  );
}
