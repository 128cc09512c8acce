import type { SalonSearchResult } from '@stylist/domain/search/schema';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useWatchedSalons } from '../../core/realtime/use-watched-salons';
import { toTimeParams, type SearchFilters } from './filters';

export function useSalonSearch({
  area,
  time,
  isContractedOnly,
}: SearchFilters): PagedQuery<SalonSearchResult> {
  const contracted = isContractedOnly ? ('true' as const) : undefined;
  const query = { ...area, ...toTimeParams(time), contracted };
  const results = usePagedQuery(['/salons', query], (api, cursor) =>
    api.GET('/salons', { params: { query: { ...query, cursor } } }),
  );
  // Only a search by time shows availability.
  const watchedSalons = (time && results.data) ?? [];
  useWatchedSalons(
    watchedSalons.map(({ id }) => id),
    '/salons',
  );
  return results;
}
