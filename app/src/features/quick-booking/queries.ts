import type { TimeSuggestions } from '@stylist/domain/search/schema';
import { skipToken, useQuery } from '@tanstack/react-query';
import { readData } from '../../core/api/create-api';
import { useRuntime } from '../../core/runtime';
import { isInArea, toTimeParams, type SearchFilters } from '../search/filters';

/** Lists other times at contracted salons. Empty unless `time` has both a start and a length. */
export function useTimeSuggestions(
  { area, time }: SearchFilters,
  isEnabled: boolean,
): TimeSuggestions[] {
  const { api } = useRuntime();
  const { date, start, slots } = toTimeParams(time);
  const query = isEnabled && date && start && slots ? { date, start, slots } : null;
  const { data } = useQuery({
    queryKey: ['get', '/time-suggestions', query],
    queryFn: query
      ? () => readData(api.GET('/time-suggestions', { params: { query } }))
      : skipToken,
  });
  return data?.items.filter(({ salon }) => isInArea(salon, area)) ?? [];
}
