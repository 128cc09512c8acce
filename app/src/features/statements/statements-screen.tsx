import type { MonthlyStatements, StatementSummary } from '@stylist/domain/billing/statement-schema';
import { formatYen } from '@stylist/domain/text/format';
import { getDateParts, type YearMonth } from '@stylist/domain/time/jst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session/user-scope';
import { MonthSwitcher } from '../../ui/dates/month-switcher';
import { useMonthParam } from '../../ui/dates/use-month-param';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryView } from '../../ui/feedback/query-view';
import { Icon } from '../../ui/icon';
import { Card, CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { ListDetail, type ListDetailControls } from '../../ui/layout/list-detail';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { InvoicesRow } from '../invoices/invoices-row';
import { CsvExportButton } from './csv-export-button';
import { useMonthlyStatements } from './queries';
import { StatementScreen } from './statement-screen';
import { useStatementsTranslation } from './translations';
import { UsageText } from './usage-text';

export function StatementsScreen(): ReactNode {
  const t = useStatementsTranslation();
  const selection = useMonthParam();
  const { month } = selection;
  const query = useMonthlyStatements(month);
  return (
    <ListDetail
      getDetailPath={(id) => `/statements/${id}?month=${month}`}
      renderDetail={(id) => <StatementScreen pairId={id} />}
    >
      {(controls) => (
        <Screen
          title={t('title')}
          actions={<CsvExportButton kind="bookings" initialMonth={month} />}
          onRefresh={query.refetch}
        >
          <MonthSwitcher {...selection} />
          <QueryView query={query}>
            {(monthly) => (
              <>
                <TotalsCard monthly={monthly} month={month} />
                <StatementList statements={monthly.statements} {...controls} />
              </>
            )}
          </QueryView>
        </Screen>
      )}
    </ListDetail>
  );
}

function TotalsCard({
  monthly,
  month,
}: {
  monthly: MonthlyStatements;
  month: YearMonth;
}): ReactNode {
  const t = useStatementsTranslation();
  return (
    <CardList>
      <Column padding="lg">
        <Text variant="support" color="muted">
          {t('monthTotal')}
        </Text>
        <Text variant="title">{formatYen(monthly.totalYen)}</Text>
      </Column>
      <ListRow
        label={t('yearTotal', { year: getDateParts(month).year })}
        accessory={<Text bold>{formatYen(monthly.yearTotalYen)}</Text>}
      />
      <InvoicesRow />
    </CardList>
  );
}

function StatementList({
  statements,
  selectedId,
  openItem,
}: ListDetailControls & { statements: StatementSummary[] }): ReactNode {
  const t = useStatementsTranslation();
  const isHairdresser = useCurrentUser().role === 'hairdresser';
  if (statements.length === 0)
    return <EmptyState icon={ReceiptText} title={t('empty.title')} body={t('empty.body')} />;
  return (
    <Column gap="md">
      {statements.map((statement) => (
        <Card
          key={statement.id}
          highlighted={statement.id === selectedId}
          onPress={() => openItem(statement.id)}
        >
          <Row gap="md">
            <Column fill>
              <Text bold>{isHairdresser ? statement.salonName : statement.hairdresserName}</Text>
              <Row justify="space-between" wrap>
                <UsageText statement={statement} />
                <Text bold>{formatYen(statement.totalYen)}</Text>
              </Row>
            </Column>
            <Icon icon={ChevronRight} color="muted" size={18} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}
