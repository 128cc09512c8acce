import type { Page } from '@stylist/domain/api';
import type { Booking, BookingQuery, CancelInput } from '@stylist/domain/bookings/schema';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { ApiQuery } from '../../core/query/api-query';
import { useApiMutation, type ApiMutation } from '../../core/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '../../core/query/use-paged-query';
import { useRuntime } from '../../core/runtime';

export type BookingPeriod = NonNullable<BookingQuery['period']>;

export function useBookings(period: BookingPeriod): PagedQuery<Booking> {
  return usePagedQuery(['/bookings', { period }], (api, cursor) =>
    api.GET('/bookings', { params: { query: { period, cursor } } }),
  );
}

function findListedBooking(queryClient: QueryClient, bookingId: string): Booking | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Booking>>>({ queryKey: ['get', '/bookings'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === bookingId);
}

/** Starts from the copy in a cached list, so that a listed booking opens at once, also offline. */
export function useBooking(bookingId: string): ApiQuery<Booking> {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  return useQuery({
    ...api.queryOptions('get', '/bookings/{id}', { params: { path: { id: bookingId } } }),
    initialData: () => findListedBooking(queryClient, bookingId),
  });
}

export function useCancelBooking(bookingId: string): ApiMutation<CancelInput, Booking> {
  return useApiMutation(['bookings'], (api, body) =>
    api.POST('/bookings/{id}/cancel', { params: { path: { id: bookingId } }, body }),
  );
}
