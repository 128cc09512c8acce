import { formatInvoiceNumber } from '@stylist/domain/billing/format';
import type { InvoiceSummary } from '@stylist/domain/billing/invoice-schema';
import { getLastFinishedMonth } from '@stylist/domain/billing/rules';
import { formatMonth } from '@stylist/domain/text/format';
import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { useLanguage } from '../../core/i18n/language';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { ListDetail } from '../../ui/layout/list-detail';
import { PagedList } from '../../ui/layout/paged-list';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { CsvExportButton } from '../statements/csv-export-button';
import { InvoiceScreen } from './invoice-screen';
import { InvoiceStatusBadge, InvoiceStatusDate, InvoiceTotal } from './invoice-status';
import { useIssuingTranslation } from './issuing-translations';
import { useInvoices, type InvoiceFilter } from './queries';
import { useInvoicesTranslation } from './translations';

const FILTERS: InvoiceFilter[] = ['outstanding', 'all'];

export function InvoicesScreen(): ReactNode {
  const t = useInvoicesTranslation();
  const tIssuing = useIssuingTranslation();
  const isStaff = useCurrentUser().role === 'salon_staff';
  const lastFinishedMonth = getLastFinishedMonth(useNow());
  const [filter, setFilter] = useState<InvoiceFilter>('outstanding');
  const query = useInvoices(filter);
  const showAllAction = { label: t('showAll'), onPress: () => setFilter('all') };
  return (
    <ListDetail
      getDetailPath={(id) => `/invoices/${id}`}
      renderDetail={(id) => <InvoiceScreen invoiceId={id} />}
    >
      {({ selectedId, openItem }) => (
        <Screen
          layout="fixed"
          title={t('title')}
          actions={<CsvExportButton kind="invoices" initialMonth={lastFinishedMonth} />}
          footer={
            isStaff && (
              <Button
                variant={selectedId ? 'tonal' : 'filled'}
                icon={FilePlus}
                label={tIssuing('title')}
                onPress={() => router.push('/invoices/issue')}
              />
            )
          }
        >
          <View style={styles.filters}>
            <SegmentedControl
              label={t('filter')}
              options={FILTERS.map((value) => ({ value, label: t(`${value}.label`) }))}
              value={filter}
              onChange={setFilter}
            />
          </View>
          <PagedList
            key={filter}
            query={query}
            skeleton={<CardSkeleton lineCount={3} />}
            renderItem={(invoice) => (
              <Card highlighted={invoice.id === selectedId} onPress={() => openItem(invoice.id)}>
                <InvoiceCardContent invoice={invoice} isStaff={isStaff} />
              </Card>
            )}
            emptyState={
              <EmptyState
                icon={FileText}
                title={t(`${filter}.emptyTitle`)}
                body={t(`${filter}.emptyBody`)}
                action={filter === 'outstanding' ? showAllAction : undefined}
              />
            }
          />
        </Screen>
      )}
    </ListDetail>
  );
}

function InvoiceCardContent({
  invoice,
  isStaff,
}: {
  invoice: InvoiceSummary;
  isStaff: boolean;
}): ReactNode {
  const t = useInvoicesTranslation();
  const month = formatMonth(invoice.month, useLanguage());
  return (
    <>
      <Column>
        <Row gap="xs" justify="space-between" wrap>
          <Text bold>{isStaff ? invoice.recipient.legalName : invoice.issuer.salonName}</Text>
          <InvoiceStatusBadge status={invoice.status} />
        </Row>
        <Text variant="support" color="muted">
          {t('monthAndNumber', { month, number: formatInvoiceNumber(invoice.number) })}
        </Text>
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <InvoiceStatusDate invoice={invoice} />
        <InvoiceTotal invoice={invoice} variant="heading" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.lg },
});
