import type { SalonSearchResult } from '@stylist/domain/search/schema';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useWatchedSalons } from '../../core/realtime/use-watched-salons';
import { toTimeParams, type SearchFilters } from './filters';

export function useSalonSearch({ area, time }: SearchFilters): PagedQuery<SalonSearchResult> {
  const query = { ...area, ...toTimeParams(time) };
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
