import type { ReactNode } from 'react';
import { MonthSwitcher } from '../../ui/dates/month-switcher';
import { useMonthParam } from '../../ui/dates/use-month-param';
import { QueryView } from '../../ui/feedback/query-view';
import { Screen } from '../../ui/layout/screen';
import { useUsageReport } from './queries';
import { RevenueSection } from './revenue-chart';
import { SeatUseSection } from './seat-use-chart';
import { useUsageTranslation } from './translations';

export function UsageScreen(): ReactNode {
  const t = useUsageTranslation();
  const selection = useMonthParam();
  const query = useUsageReport(selection.month);
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <MonthSwitcher {...selection} />
      <QueryView query={query}>
        {({ revenueByMonth, seatUse }) => (
          <>
            <RevenueSection months={revenueByMonth} />
            <SeatUseSection seatUse={seatUse} month={selection.month} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
