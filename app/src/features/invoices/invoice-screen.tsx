import type { Invoice } from '@stylist/domain/billing/invoice-schema';
import { getBalanceYen } from '@stylist/domain/billing/rules';
import { formatMonth } from '@stylist/domain/text/format';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { QueryScreen } from '../../ui/layout/query-screen';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { AmountRow } from './amounts-summary';
import { InvoiceActions } from './invoice-actions';
import { InvoiceNotice, TransferSection, ItemsSection, RecordSection } from './invoice-sections';
import { InvoiceStatusBadge, InvoiceStatusDate, InvoiceTotal } from './invoice-status';
import { useInvoice } from './queries';
import { useInvoicesTranslation } from './translations';

export function InvoiceScreen({ invoiceId }: { invoiceId: string }): ReactNode {
  const t = useInvoicesTranslation();
  const language = useLanguage();
  const isStaff = useCurrentUser().role === 'salon_staff';
  const query = useInvoice(invoiceId);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(invoice) => (
        <Screen
          title={t('invoiceTitle', { month: formatMonth(invoice.month, language) })}
          subtitle={isStaff ? invoice.recipient.legalName : invoice.issuer.salonName}
          footer={isStaff && invoice.status !== 'cancelled' && <InvoiceActions invoice={invoice} />}
          onRefresh={query.refetch}
        >
          <InvoiceNotice invoice={invoice} />
          <TotalCard invoice={invoice} />
          {invoice.paidAt === null && invoice.cancelledAt === null && (
            <TransferSection invoice={invoice} />
          )}
          <ItemsSection invoice={invoice} />
          <RecordSection invoice={invoice} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function TotalCard({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useInvoicesTranslation();
  const { id, replacementId } = invoice;
  const balanceYen = getBalanceYen(invoice);
  return (
    <Card>
      <Column>
        <Row gap="sm">
          <Text variant="support" color="muted" fill>
            {t('amounts.total')}
          </Text>
          <InvoiceStatusBadge status={invoice.status} />
        </Row>
        <InvoiceTotal invoice={invoice} variant="title" />
        <InvoiceStatusDate invoice={invoice} />
      </Column>
      {invoice.prepaidYen > 0 && invoice.paidAt === null && (
        <AmountRow label={t('amounts.balance')} amountYen={balanceYen} isBold />
      )}
      {replacementId !== null && (
        <Button
          variant="filled"
          label={t('openReplacement')}
          onPress={() => router.push(`/invoices/${replacementId}`)}
        />
      )}
      <Button
        icon={FileText}
        label={t('pdf.open')}
        onPress={() => router.push(`/invoices/${id}/pdf`)}
      />
    </Card>
  );
}
