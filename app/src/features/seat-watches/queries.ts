import type { Page } from '@stylist/domain/api';
import type { SeatWatch } from '@stylist/domain/bookings/change-schema';
import type { SeatTimeInput } from '@stylist/domain/bookings/schema';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { useRuntime } from '../../core/runtime';

export function useSeatWatches(): ApiQuery<Page<SeatWatch>> {
  const { api } = useRuntime();
  return useQuery(api.queryOptions('get', '/seat-watches'));
}

export function useCreateSeatWatch(): ApiMutation<SeatTimeInput, SeatWatch> {
  return useApiMutation(['bookings'], (api, body) => api.POST('/seat-watches', { body }));
}

export function useRemoveSeatWatch(): ApiMutation<string, unknown> {
  return useApiMutation(['bookings'], (api, id) =>
    api.DELETE('/seat-watches/{id}', { params: { path: { id } } }),
  );
}
