import type { Page } from '@stylist/domain/api';
import {
  BillingDetailsInput,
  type BillingDetails,
  type DraftScope,
  type Invoice,
  type InvoiceDraft,
  type InvoiceSummary,
  type IssueInput,
} from '@stylist/domain/billing/invoice-schema';
import { useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import { isRefusal } from '../../core/api/errors';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useRuntime } from '../../core/runtime';

export type InvoiceFilter = 'outstanding' | 'all';

export function useInvoices(filter: InvoiceFilter): PagedQuery<InvoiceSummary> {
  const outstanding = filter === 'outstanding' ? 'true' : 'false';
  return usePagedQuery(['/invoices', { outstanding }], (api, cursor) =>
    api.GET('/invoices', { params: { query: { outstanding, cursor } } }),
  );
}

export function useInvoice(id: string): ApiQuery<Invoice> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/invoices/{id}', { params: { path: { id } } }));
}

export function useInvoiceDrafts(query: DraftScope): ApiQuery<Page<InvoiceDraft>> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/invoice-drafts', { params: { query } }));
}

export function useIssueInvoices(): ApiMutation<IssueInput, Page<InvoiceSummary>> {
  return useApiMutation(['billing'], (api, body, headers) =>
    api.POST('/invoices', { body, headers }),
  );
}

export function useSetInvoicePaid(id: string): ApiMutation<boolean, Invoice> {
  return useApiMutation(['billing'], (api, isPaid) =>
    api.PUT('/invoices/{id}/payment', { params: { path: { id } }, body: { isPaid } }),
  );
}

export function useCancelInvoice(id: string): ApiMutation<void, Invoice> {
  return useApiMutation(['billing'], (api) =>
    api.POST('/invoices/{id}/cancel', { params: { path: { id } } }),
  );
}

/** The data is null until the first save. */
export function useBillingDetails(): ApiQuery<BillingDetails | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['get', '/billing-details'],
    queryFn: () =>
      readData(api.GET('/billing-details')).catch((error: unknown) => {
        if (isRefusal(error, 'not_found')) return null;
        throw error;
      }),
  });
}

export function useSaveBillingDetails(): ApiMutation<BillingDetailsInput, BillingDetails> {
  return useApiMutation(['billing'], (api, body) => api.PUT('/billing-details', { body }));
}
