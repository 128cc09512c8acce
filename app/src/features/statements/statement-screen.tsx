import type { Statement } from '@stylist/domain/billing/statement-schema';
import { formatYen } from '@stylist/domain/text/format';
import type { YearMonth } from '@stylist/domain/time/jst';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { Button } from '../../ui/controls/button';
import { MonthSwitcher } from '../../ui/dates/month-switcher';
import { useMonthParam } from '../../ui/dates/use-month-param';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryView } from '../../ui/feedback/query-view';
import { ListSkeleton } from '../../ui/feedback/skeleton';
import { Card, CardList } from '../../ui/layout/card';
import { Column } from '../../ui/layout/flex';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { BillingLineRow } from './billing-line-row';
import { useStatement } from './queries';
import { useStatementsTranslation } from './translations';
import { UsageText } from './usage-text';

export function StatementScreen({ pairId }: { pairId: string }): ReactNode {
  const t = useStatementsTranslation();
  const isHairdresser = useCurrentUser().role === 'hairdresser';
  const selection = useMonthParam();
  const query = useStatement(pairId, selection.month);
  return (
    <Screen
      title={query.data?.[isHairdresser ? 'salonName' : 'hairdresserName'] ?? t('title')}
      onRefresh={query.refetch}
    >
      <MonthSwitcher {...selection} />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(statement) => <StatementContent statement={statement} month={selection.month} />}
      </QueryView>
    </Screen>
  );
}

function StatementContent({
  statement,
  month,
}: {
  statement: Statement;
  month: YearMonth;
}): ReactNode {
  const t = useStatementsTranslation();
  if (statement.lines.length === 0)
    return <EmptyState icon={ReceiptText} title={t('empty.title')} body={t('empty.body')} />;

  const invoiceIds = [...new Set(statement.lines.flatMap(({ invoiceId }) => invoiceId ?? []))];
  return (
    <>
      <Card>
        <Column>
          <Text variant="support" color="muted">
            {t('monthTotal')}
          </Text>
          <Text variant="title">{formatYen(statement.totalYen)}</Text>
          <UsageText statement={statement} />
        </Column>
        {invoiceIds.map((invoiceId, index) => (
          <Button
            key={invoiceId}
            icon={FileText}
            label={t(index === 0 ? 'openInvoice' : 'openOtherInvoice')}
            onPress={() => router.push(`/invoices/${invoiceId}`)}
          />
        ))}
      </Card>
      <CardList>
        {statement.lines.map((line) => (
          <BillingLineRow
            key={line.bookingId}
            line={line}
            month={month}
            isUnbilled={invoiceIds.length > 0 && line.invoiceId === null}
          />
        ))}
      </CardList>
      <Text variant="support" color="muted">
        {t('completedOnly')}
      </Text>
    </>
  );
}
