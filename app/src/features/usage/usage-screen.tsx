import type { UsageReport } from '@stylist/domain/billing/statement-schema';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { MonthSwitcher } from '../../ui/dates/month-switcher';
import { useMonthParam } from '../../ui/dates/use-month-param';
import { EmptyState } from '../../ui/feedback/empty-state';
import { QueryView } from '../../ui/feedback/query-view';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Screen } from '../../ui/layout/screen';
import { useUsageReport } from './queries';
import { RevenueSection } from './revenue-chart';
import { SeatUseSection } from './seat-use-chart';
import { useUsageTranslation } from './translations';

const CHART_SKELETON_HEIGHT = 220;

/** Revenue alone does not tell, because a seat may be free of charge. */
function hasCompletedBookings({ revenueByMonth, seatUse }: UsageReport): boolean {
  return (
    revenueByMonth.some(({ totalYen }) => totalYen > 0) ||
    seatUse.some(({ bookedSlots }) => bookedSlots > 0)
  );
}

export function UsageScreen(): ReactNode {
  const t = useUsageTranslation();
  const selection = useMonthParam();
  const query = useUsageReport(selection.month);
  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <MonthSwitcher {...selection} />
      <QueryView
        query={query}
        skeleton={<CardSkeleton cardCount={2} lineCount={1} photoHeight={CHART_SKELETON_HEIGHT} />}
      >
        {(report) =>
          hasCompletedBookings(report) ? (
            <>
              <RevenueSection months={report.revenueByMonth} />
              <SeatUseSection seatUse={report.seatUse} month={selection.month} />
            </>
          ) : (
            <EmptyState icon={ChartColumn} title={t('empty.title')} body={t('empty.body')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
