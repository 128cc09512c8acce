import type { UsageReport } from '@stylist/domain/billing/statement-schema';
import type { YearMonth } from '@stylist/domain/time/jst';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useRuntime } from '../../core/runtime';

export function useUsageReport(month: YearMonth): ApiQuery<UsageReport> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/usage-report', { params: { query: { month } } }));
}
