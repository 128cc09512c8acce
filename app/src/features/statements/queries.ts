import type {
  MonthlyStatements,
  MonthRange,
  Statement,
} from '@stylist/domain/billing/statement-schema';
import type { YearMonth } from '@stylist/domain/time/jst';
import { useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export type CsvKind = 'bookings' | 'invoices';

export function useMonthlyStatements(month: YearMonth): ApiQuery<MonthlyStatements> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/statements', { params: { query: { month } } }));
}

export function useStatement(pairId: string, month: YearMonth): ApiQuery<Statement> {
  const { api } = useRuntime();
  const params = { path: { id: pairId }, query: { month } };
  return useQuery(api.queryOptions('get', '/statements/{id}', { params }));
}

export function useCsvExport(kind: CsvKind): ApiMutation<MonthRange, void> {
  const { services } = useRuntime();
  return useApiMutation([], async (api, query) => {
    const content = await readData(
      api.GET(`/exports/${kind}.csv`, { params: { query }, parseAs: 'arrayBuffer' }),
    );
    const { firstMonth, lastMonth } = query;
    const period = firstMonth === lastMonth ? firstMonth : `${firstMonth}_${lastMonth}`;
    await services.exportFile({ name: `${kind}-${period}.csv`, mimeType: 'text/csv', content });
    return {};
  });
}
