import type { SalonSearchResult } from '@stylist/domain/search/schema';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { toTimeParams, type SearchFilters } from './filters';

export function useSalonSearch({ area, time }: SearchFilters): PagedQuery<SalonSearchResult> {
  const query = { ...area, ...toTimeParams(time) };
  return usePagedQuery(['/salons', query], (api, cursor) =>
    api.GET('/salons', { params: { query: { ...query, cursor } } }),
  );
}
